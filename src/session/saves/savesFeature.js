import {encodeBatteryFile} from '../../database/batteryFile.js';
import {AUTOSAVE_KEY, SAVE_REASON, getSlotKey} from '../../database/saveEntry.js';
import {decodeStateFile} from '../../database/stateFile.js';
import {SESSION_STATE, isPlayingState} from '../sessionState.js';
import {captureState} from './stateCapture.js';

// Encoding and writing take time, and slot 0 must never be older than the interval.
const AUTOSAVE_LEAD_MS = 1000;

const WARM_UP_BYTE_LENGTH = 128 * 1024;

/** The encoders are several times slower on their first run. Running them while the game loads keeps that cost out of its first save. */
const warmUpEncoders = (session) => {
    encodeBatteryFile(session.game.rom.subarray(0, WARM_UP_BYTE_LENGTH));

    return captureState(session);
};

/** Autosave, and the commands that save and load states. */
export const createSavesFeature = (session) => {
    let playTimeSinceAutosaveMs = 0;
    let autosavedRevision = 0;
    let latestAutosave = null;
    let latestArchive = null;
    let undoPoint = null;

    const reportFailure = (error) => session.notifyApp('saveFailure', {message: error.message});

    const writeAutosave = async (options) => {
        const {game} = session;
        const {revision} = game;

        const writeState = async () => {
            const save = await captureState(session, options);

            // An incremental capture can finish after a later, immediate one.
            if (autosavedRevision === revision) {
                await game.storage.writeSave(AUTOSAVE_KEY, save);
            }
        };

        autosavedRevision = revision;

        try {
            // Neither write waits for the other's reply, which Android withholds while the app is in the background.
            await Promise.all([game.batteryWriter.flush(), writeState()]);
        } catch (error) {
            autosavedRevision = null;
            throw error;
        }
    };

    /** Resolves once the battery save and slot 0 hold the present moment. A session in error keeps its earlier saves. */
    const autosave = async (options) => {
        const state = session.getState();

        playTimeSinceAutosaveMs = 0;

        if (state === SESSION_STATE.LOADING || state === SESSION_STATE.ERROR) {
            return;
        }

        if (session.game.revision !== autosavedRevision) {
            latestAutosave = writeAutosave(options);
        }

        await Promise.all([latestAutosave, latestArchive]);
    };

    const saveSlot = async (slot) => {
        const {game} = session;
        const [, save] = await Promise.all([game.batteryWriter.flush(), captureState(session)]);

        return game.storage.writeSave(getSlotKey(slot), save);
    };

    /** Resolves to the history entry that holds the present moment. */
    const archiveState = async (reason, options) => {
        const {game} = session;
        const [, save] = await Promise.all([game.batteryWriter.flush(), captureState(session, options)]);

        return game.storage.addHistoryEntry(AUTOSAVE_KEY, save, reason);
    };

    /** The moment before goes to the history in the background, so that the restored picture is not kept waiting. */
    const replaceState = (snapshot, intendedBatteryContentId) => {
        session.assertTimelineUnlocked();

        const {core, batteryWriter, rewindBuffer} = session.game;

        latestArchive = archiveState(SAVE_REASON.BEFORE_LOAD, {isIncremental: true}).catch(reportFailure);
        undoPoint = {snapshot: core.saveState(), batteryContentId: batteryWriter.getLineage()[0]};
        session.restoreSnapshot(snapshot);
        batteryWriter.markRestored(SAVE_REASON.BEFORE_LOAD, intendedBatteryContentId);
        rewindBuffer.reset();
    };

    session.on('gameLoad', () => {
        playTimeSinceAutosaveMs = 0;
        autosavedRevision = session.game.revision;
        latestAutosave = null;
        warmUpEncoders(session).catch(reportFailure);
    });

    session.on('tickEnd', (elapsedMs) => {
        const state = session.getState();

        if (session.game && state !== SESSION_STATE.ERROR && session.game.batteryWriter.isDue()) {
            session.game.batteryWriter.flush().catch(reportFailure);
        }

        playTimeSinceAutosaveMs += isPlayingState(state) ? elapsedMs : 0;

        if (playTimeSinceAutosaveMs >= session.settings.autosaveSeconds * 1000 - AUTOSAVE_LEAD_MS) {
            autosave({isIncremental: true}).catch(reportFailure);
        }
    });

    session.on('stateChange', (state, previousState) => {
        if (state === SESSION_STATE.PAUSED) {
            // Not incremental: a page that pauses because it is hidden may run no further task.
            autosave().catch(reportFailure);
        }

        if (state === SESSION_STATE.REWINDING) {
            session.game.batteryWriter.flushBeforeRewind().catch(reportFailure);
        }

        if (previousState === SESSION_STATE.REWINDING) {
            session.game?.batteryWriter.markRestored(SAVE_REASON.BEFORE_REWIND);
        }
    });

    return {
        autosave,
        saveSlot,
        archiveState,
        loadState: (base64) => replaceState(decodeStateFile(session.game.core, base64).snapshot),
        undoLoadState: () => undoPoint && replaceState(undoPoint.snapshot, undoPoint.batteryContentId),
    };
};
