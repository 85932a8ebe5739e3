import {createPrinter} from '../../lib/printer/printer.js';
import {isPlayingState} from '../sessionState.js';
import {createStripWriter} from './stripWriter.js';

/** Bounds the memory of a game that prints faster than its strips can be stored. */
const MAX_PENDING_STRIP_COUNT = 16;

/** Plugs the printer into GB and GBC games. `printerActivity` is true from a job's first data until its strips are stored. */
export const createPrinterFeature = (session) => {
    let isStorageFull = false;
    let isActive = false;

    const writer = createStripWriter(session);
    const printer = createPrinter({onStrip: writer.addStrip, hasPaper: () => !isStorageFull && writer.getPendingCount() < MAX_PENDING_STRIP_COUNT});

    session.hooks.getAccessoryPeer = () => (session.game.system === 'gba' ? null : printer);
    session.on('frame', printer.advanceFrame);
    session.on('snapshotRestore', printer.reset);
    session.on('gameUnload', printer.reset);

    // A page that stops playing may be destroyed before its next tick.
    session.on('stateChange', (state) => {
        if (!isPlayingState(state)) {
            printer.flushStrip();
        }
    });

    session.on('tickEnd', () => {
        const wasActive = isActive;

        isActive = printer.isJobActive() || writer.getPendingCount() > 0;

        if (isActive !== wasActive) {
            session.notifyApp('printerActivity', isActive);
        }
    });

    const setPrintStorageFull = (value) => {
        isStorageFull = value;
    };

    return {setPrintStorageFull};
};
