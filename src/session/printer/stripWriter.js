import {SHADE_COLORS, STRIP_WIDTH} from '../../lib/printer/paper.js';
import {encodeEnlargedPngInSteps} from '../picture/enlargedPng.js';

const EXPORT_SCALE = 4;

/** Encodes strips as PNGs in idle time, and hands them to the app in order. */
export const createStripWriter = (session) => {
    let pendingCount = 0;

    const writeStrip = async (gameId, {shades, replacesPrevious}) => {
        const rowCount = shades.length / STRIP_WIDTH;
        const picture = {width: STRIP_WIDTH, height: rowCount, palette: SHADE_COLORS, indexes: shades};
        const base64 = await session.idleQueue.addTask(encodeEnlargedPngInSteps(picture, EXPORT_SCALE));

        await session.callApp('storeStrip', {gameId, base64, rowCount, replacesPrevious});
    };

    const addStrip = (strip) => {
        pendingCount++;
        writeStrip(session.game.id, strip)
            .catch(({message}) => session.notifyApp('printFailure', {message}))
            .finally(() => pendingCount--);
    };

    return {addStrip, getPendingCount: () => pendingCount};
};
