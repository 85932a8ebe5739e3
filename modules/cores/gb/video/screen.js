import {MAX_LINE_WRITES, SCREEN_HEIGHT, SCREEN_WIDTH} from './geometry.js';
import {WHITE} from './palettes.js';

const createPicture = () => new Uint16Array(SCREEN_WIDTH * SCREEN_HEIGHT).fill(WHITE);

/** The output side of the video unit. None of it is machine state. */
export const createScreen = () => ({
    frontPixels: createPicture(),
    backPixels: createPicture(),
    isBlank: true,
    lineWrites: new Int32Array(MAX_LINE_WRITES),
    writeCount: 0,
});

export const presentPicture = (screen) => {
    const {frontPixels} = screen;

    screen.frontPixels = screen.backPixels;
    screen.backPixels = frontPixels;
    screen.isBlank = false;
};

export const clearPicture = (screen) => {
    if (!screen.isBlank) {
        screen.frontPixels.fill(WHITE);
        screen.isBlank = true;
    }
};
