import base64Codec from 'base64-js';
import {SHADE_COLORS, STRIP_WIDTH} from '../../lib/printer/paper.js';
import {encodePalettePngInSteps} from '../picture/palettePng.js';

const EXPORT_SCALE = 4;

function* encodeStripInSteps(shades, rowCount) {
    const width = STRIP_WIDTH * EXPORT_SCALE;
    const height = rowCount * EXPORT_SCALE;
    const indexes = new Uint8Array(width * height);

    for (let y = 0; y < height; y++) {
        const sourceOffset = Math.floor(y / EXPORT_SCALE) * STRIP_WIDTH;

        for (let x = 0; x < width; x++) {
            indexes[y * width + x] = shades[sourceOffset + Math.floor(x / EXPORT_SCALE)];
        }

        yield;
    }

    return base64Codec.fromByteArray(yield* encodePalettePngInSteps({width, height, palette: SHADE_COLORS, indexes}));
}

/** Encodes strips as PNGs a few steps at a time, and hands them to the app in order. */
export const createStripWriter = (session) => {
    const {getTime} = session.host;
    const queue = [];
    let pendingCount = 0;

    function* writeStripInSteps(gameId, {shades, replacesPrevious}) {
        const rowCount = shades.length / STRIP_WIDTH;
        const base64 = yield* encodeStripInSteps(shades, rowCount);

        session
            .callApp('storeStrip', {gameId, base64, rowCount, replacesPrevious})
            .catch(({message}) => session.notifyApp('printFailure', {message}))
            .finally(() => pendingCount--);
    }

    const addStrip = (strip) => {
        pendingCount++;
        queue.push(writeStripInSteps(session.game.id, strip));
    };

    const runSteps = (durationMs) => {
        const deadline = getTime() + durationMs;

        while (queue.length > 0 && getTime() < deadline) {
            if (queue[0].next().done) {
                queue.shift();
            }
        }
    };

    return {addStrip, runSteps, flush: () => runSteps(Infinity), getPendingCount: () => pendingCount};
};
