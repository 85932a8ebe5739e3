import {SCREEN_SIZES} from '../../interfaces/core.js';
import {arePixelsEqual} from './arePixelsEqual.js';
import {createColorTable} from './colorTable.js';
import {createPixelConverter} from './pixelConverter.js';
import {encodeScreenshotInSteps} from './screenshot.js';

/** Colours the core's pixels by the player's settings and hands them to `display`. */
export const createPicture = (display) => {
    const converter = createPixelConverter();
    let current = null;
    let colorTableKey = '';
    let isBlending = false;

    const presentPixels = (pixels) => {
        converter.convertPixels(pixels);
        display.draw(current);
    };

    /** Presents the frame that follows the one on show. A still picture is not drawn again, which spares the web view a whole repaint. */
    const presentNextFrame = (pixels) => {
        if (isBlending) {
            converter.blendPixels(pixels);
            display.draw(current);
        } else if (!arePixelsEqual(pixels, current.pixels)) {
            presentPixels(pixels);
        }
    };

    const configure = (system, settings) => {
        const {width, height} = SCREEN_SIZES[system];
        const key = [system, settings.monochromePalette, settings.colorCorrection].join();

        if (current?.width !== width) {
            current = {width, height, ...converter.startBlank(width * height)};
        }

        if (key !== colorTableKey) {
            converter.setColorTable(createColorTable(system, settings));
            colorTableKey = key;
        }

        isBlending = settings.frameBlending && !settings.performanceMode;
        display.configure({width, height, integerScaling: settings.integerScaling, lcdGrid: settings.lcdGrid && !settings.performanceMode});
        presentPixels(current.pixels);
    };

    return {
        configure,
        presentPixels,
        presentNextFrame,
        /** The picture on show: `{width, height, pixels, rgbaPixels}`. Its buffers are reused. */
        getCurrent: () => current,
        /** Copies the picture now, and returns a generator whose result is its PNG as base64. */
        captureScreenshot: () => encodeScreenshotInSteps({...current, rgbaPixels: current.rgbaPixels.slice()}),
    };
};
