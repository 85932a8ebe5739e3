import {AUTOSAVE_KEY, SAVE_REASON, getSlotKey} from '../../database/saveEntry.js';
import {decodeStateFile} from '../../database/stateFile.js';
import {runAllSteps} from '../../lib/steps/runSteps.js';
import {SESSION_STATE, isPlayingState} from '../sessionState.js';
import {captureState} from './stateCapture.js';

// Encoding and writing take time, and slot 0 must never be older than the interval.
const MIN_AUTOSAVE_LEAD_MS = 1000;
const AUTOSAVE_LEAD_SHARE = 0.1;

const getAutosavePeriodMs = (intervalMs) => intervalMs - Math.max(MIN_AUTOSAVE_LEAD_MS, intervalMs * AUTOSAVE_LEAD_SHARE);

/** Autosave, and the commands that save and load states. */
export const createSavesFeature = (session) => {
    let playTimeSinceAutosaveMs = 0;
    let autosavedRevision = 0;
    let latestAutosave = null;
    let latestArchive = null;
    let undoPoint = null;

    // How an autosave encodes its two parts.
    const immediateRunners = {runBatterySteps: runAllSteps, runStateSteps: runAllSteps};
    const idleRunners = {runBatterySteps: session.idleQueue.addUrgentTask, runStateSteps: session.idleQueue.addTask};

    const reportFailure = (error) => session.notifyApp('saveFailure', {message: error.message});

    const writeAutosave = async ({runBatterySteps, runStateSteps}) => {
        const {game} = session;
        const {revision} = game;

        const writeState = async () => {
            const save = await runStateSteps(captureState(session));

            // A capture that is encoded in idle time can finish after a later, immediate one.
            if (autosavedRevision === revision) {
                await game.storage.writeSave(AUTOSAVE_KEY, save);
            }
        };

        autosavedRevision = revision;

        try {
            // Neither write waits for the other's reply, which Android withholds while the app is in the background.
            await Promise.all([game.batteryWriter.flush(runBatterySteps), writeState()]);
        } catch (error) {
            autosavedRevision = null;
            throw error;
        }
    };

    /** Resolves once the battery save and slot 0 hold the present moment. A session in error keeps its earlier saves. */
    const autosave = async (runners) => {
        const state = session.getState();

        playTimeSinceAutosaveMs = 0;

        if (state === SESSION_STATE.LOADING || state === SESSION_STATE.ERROR) {
            return;
        }

        if (session.game.revision !== autosavedRevision) {
            latestAutosave = writeAutosave(runners);
        }

        await Promise.all([latestAutosave, latestArchive]);
    };

    /** Resolves to the present moment as a save, once the battery save that it goes with is stored. */
    const encodeState = async (runSteps, snapshot) => {
        const [, save] = await Promise.all([session.game.batteryWriter.flush(), runSteps(captureState(session, snapshot))]);

        return save;
    };

    const saveSlot = async (slot) => {
        const {storage} = session.game;

        return storage.writeSave(getSlotKey(slot), await encodeState(runAllSteps));
    };

    /** Resolves to the history entry that holds the present moment. */
    const archiveState = async (reason, runSteps = runAllSteps, snapshot) => {
        const {storage} = session.game;

        return storage.addHistoryEntry(AUTOSAVE_KEY, await encodeState(runSteps, snapshot), reason);
    };

    /** The moment before goes to the history in idle time, so that the restored picture is not kept waiting. */
    const replaceState = (snapshot, intendedBatteryContentId) => {
        session.assertTimelineUnlocked();

        const {core, batteryWriter, rewindBuffer} = session.game;
        const previousSnapshot = core.saveState();

        latestArchive = archiveState(SAVE_REASON.BEFORE_LOAD, session.idleQueue.addTask, previousSnapshot).catch(reportFailure);
        undoPoint = {snapshot: previousSnapshot, batteryContentId: batteryWriter.getLineage()[0]};
        session.restoreSnapshot(snapshot);
        batteryWriter.markRestored(SAVE_REASON.BEFORE_LOAD, intendedBatteryContentId);
        rewindBuffer.reset();
    };

    session.on('gameLoad', () => {
        playTimeSinceAutosaveMs = 0;
        autosavedRevision = session.game.revision;
        latestAutosave = null;
    });

    session.on('tickEnd', (elapsedMs) => {
        const state = session.getState();

        if (session.game && state !== SESSION_STATE.ERROR && session.game.batteryWriter.isDue()) {
            session.game.batteryWriter.flush(idleRunners.runBatterySteps).catch(reportFailure);
        }

        playTimeSinceAutosaveMs += isPlayingState(state) ? elapsedMs : 0;

        if (playTimeSinceAutosaveMs >= getAutosavePeriodMs(session.settings.autosaveSeconds * 1000)) {
            autosave(idleRunners).catch(reportFailure);
        }
    });

    session.on('stateChange', (state, previousState) => {
        if (state === SESSION_STATE.PAUSED) {
            // Not in idle time: a page that pauses because it is hidden may run no further task.
            autosave(immediateRunners).catch(reportFailure);
        }

        if (state === SESSION_STATE.REWINDING) {
            session.game.batteryWriter.flushBeforeRewind().catch(reportFailure);
        }

        if (previousState === SESSION_STATE.REWINDING) {
            session.game?.batteryWriter.markRestored(SAVE_REASON.BEFORE_REWIND);
        }
    });

    const autosaveNow = () => {
        session.idleQueue.flush();

        return autosave(immediateRunners);
    };

    return {
        autosave: autosaveNow,
        saveSlot,
        archiveState,
        loadState: (base64) => replaceState(decodeStateFile(session.game.core, base64).snapshot),
        undoLoadState: () => undoPoint && replaceState(undoPoint.snapshot, undoPoint.batteryContentId),
    };
};
