import {LATE_TICK_MS} from './pacer.js';
import {isPlayingState} from './sessionState.js';

/** Read-only commands through which tests and benchmarks observe the real page. */
export const createDiagnosticsFeature = (session) => {
    const counters = {frameCount: 0, tickCount: 0, lateTickCount: 0, workMs: 0};

    session.on('frame', () => counters.frameCount++);

    session.on('tickEnd', (elapsedMs, {startTime}) => {
        if (isPlayingState(session.getState())) {
            counters.tickCount++;
            counters.lateTickCount += elapsedMs > LATE_TICK_MS ? 1 : 0;
            counters.workMs += session.host.getTime() - startTime;
        }
    });

    const getDiagnostics = () => ({
        ...counters,
        time: session.host.getTime(),
        state: session.getState(),
        audioUnderrunCount: session.audio.getUnderrunCount(),
        rewind: session.game?.rewindBuffer.getUsage(),
        translatedRegionCount: session.game?.core.inspect().translatedRegionCount,
    });

    const readMemory = (address, length) => {
        const {peek} = session.game.core.inspect();

        return Array.from({length}, (_, offset) => peek(address + offset));
    };

    return {getDiagnostics, readMemory};
};
