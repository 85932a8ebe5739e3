import {SCREEN_SIZES} from '../../interfaces/core.js';
import {blendPixels, convertPixels, createColorTable} from './colorTable.js';
import {encodeScreenshotInSteps} from './screenshot.js';

/** Colours the core's pixels by the player's settings and hands them to `display`. */
export const createPicture = (display) => {
    let current = null;
    let colorTableKey = '';
    let colorTable = null;
    let isBlending = false;

    const presentPixels = (pixels, {canBlend = false} = {}) => {
        if (isBlending && canBlend) {
            blendPixels(pixels, current.pixels, colorTable, current.rgbaPixels);
        } else {
            convertPixels(pixels, colorTable, current.rgbaPixels);
        }

        current.pixels.set(pixels);
        current.revision++;
        display.draw(current);
    };

    const configure = (system, settings) => {
        const {width, height} = SCREEN_SIZES[system];
        const key = [system, settings.monochromePalette, settings.colorCorrection].join();

        if (current?.width !== width) {
            current = {width, height, pixels: new Uint16Array(width * height), rgbaPixels: new Uint32Array(width * height), revision: 0};
        }

        if (key !== colorTableKey) {
            colorTable = createColorTable(system, settings);
            colorTableKey = key;
        }

        isBlending = settings.frameBlending && !settings.performanceMode;
        display.configure({width, height, integerScaling: settings.integerScaling, lcdGrid: settings.lcdGrid && !settings.performanceMode});
        presentPixels(current.pixels);
    };

    return {
        configure,
        presentPixels,
        /** The picture on show: `{width, height, pixels, rgbaPixels, revision}`. Its buffers are reused. */
        getCurrent: () => current,
        /** Copies the picture now, and returns a generator whose result is its PNG as base64. */
        captureScreenshot: () => encodeScreenshotInSteps({...current, rgbaPixels: current.rgbaPixels.slice()}),
    };
};
