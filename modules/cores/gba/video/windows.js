import {BUFFER, PIXEL_MASK} from './lineBuffers.js';
import {DISPCNT, REGISTER, SCREEN_WIDTH} from './registers.js';
import {WINDOW_PLANE} from './spriteLayer.js';

// A control value enables BG0-BG3 (bits 0-3), sprites (bit 4) and color effects (bit 5).
const CONTROL_MASK = 0x3f;

/** Computes the window control value of each pixel of a line. */
export const createWindows = (io, latches, {pixels}, spriteLayer) => {
    const controls = new Uint16Array(SCREEN_WIDTH);
    let enabledEverywhere = 0;
    let enabledAnywhere = 0;

    const includeControl = (control) => {
        enabledEverywhere &= control;
        enabledAnywhere |= control;
    };

    const isWholeLine = (control) => enabledEverywhere === control && enabledAnywhere === control;

    const fillLine = (control) => {
        if (!isWholeLine(control)) {
            controls.fill(control);
            enabledEverywhere = control;
            enabledAnywhere = control;
        }
    };

    const fillSpan = (control, left, right) => {
        if (left === 0 && right >= SCREEN_WIDTH) {
            fillLine(control);
        } else if (left < right && left < SCREEN_WIDTH) {
            controls.fill(control, left, right);
            includeControl(control);
        }
    };

    const applyRectangle = (windowIndex) => {
        const control = (io[REGISTER.WININ] >> (windowIndex * 8)) & CONTROL_MASK;
        const left = io[REGISTER.WIN0H + windowIndex] >> 8;
        const right = io[REGISTER.WIN0H + windowIndex] & 0xff;

        if (left <= right) {
            fillSpan(control, left, right);
        } else {
            fillSpan(control, 0, right);
            fillSpan(control, left, SCREEN_WIDTH);
        }
    };

    const applySpriteWindow = (line) => {
        const control = (io[REGISTER.WINOUT] >> 8) & CONTROL_MASK;
        const scratch = BUFFER.SCRATCH;
        const right = spriteLayer.getPlaneRight(WINDOW_PLANE);

        if (isWholeLine(control)) {
            return;
        }

        spriteLayer.paintPlane(WINDOW_PLANE, line, scratch, PIXEL_MASK.FLAGGED);
        includeControl(control);

        for (let x = spriteLayer.getPlaneLeft(WINDOW_PLANE); x < right; x++) {
            if (pixels[scratch + x] !== 0) {
                pixels[scratch + x] = 0;
                controls[x] = control;
            }
        }
    };

    const computeLine = (line, displayControl, spritePlanes) => {
        fillLine(displayControl & DISPCNT.WINDOWS ? io[REGISTER.WINOUT] & CONTROL_MASK : CONTROL_MASK);

        if (displayControl & DISPCNT.SPRITE_WINDOW && spritePlanes & (1 << WINDOW_PLANE)) {
            applySpriteWindow(line);
        }

        for (let windowIndex = 1; windowIndex >= 0; windowIndex--) {
            if (displayControl & (DISPCNT.WINDOW_0 << windowIndex) && latches.isWindowActive(windowIndex)) {
                applyRectangle(windowIndex);
            }
        }
    };

    return {
        controlPairs: new Int32Array(controls.buffer),
        computeLine,
        getEnabledEverywhere: () => enabledEverywhere,
        getEnabledAnywhere: () => enabledAnywhere,
    };
};
