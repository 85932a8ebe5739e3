import {useDispatch} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {AUTOSAVE_SLOT} from '../../database/saveEntry.js';
import {STATE_IMPORT_RESULT, exportState, importState} from '../../lib/saves/stateTransfer.js';
import {deleteSlot, restoreHistoryEntry} from '../../reducers/saves.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';
import {showToast} from '../Toast/showToast.js';

const IMPORT_TOASTS = {
    [STATE_IMPORT_RESULT.IMPORTED]: {tone: 'success', title: 'State imported'},
    [STATE_IMPORT_RESULT.NOT_A_STATE]: {
        tone: 'error',
        title: 'Not a Cartwheel state',
        message: "The file is damaged or from another emulator. To bring progress across, import the game's .sav instead.",
    },
    [STATE_IMPORT_RESULT.OTHER_GAME]: {tone: 'error', title: 'That state is from another game'},
};

/** What the player can do to a slot of `game`. Each action reports its own outcome. */
export const useSlotActions = (game) => {
    const dispatch = useDispatch();
    const services = useServices();

    const createUndoAction = (entry) => ({
        label: 'Undo',
        onPress: () => runAndReportFailure("That couldn't be undone", () => dispatch(restoreHistoryEntry({gameId: game.id, entry}))),
    });

    const saveToSlot = (slot) =>
        runAndReportFailure("The state couldn't be saved", async () => {
            const {archivedEntry} = await services.session.call('saveSlot', slot);

            showToast({tone: 'success', title: `Saved to slot ${slot}`, action: archivedEntry && createUndoAction(archivedEntry)});
        });

    const clearSlot = (slot) =>
        runAndReportFailure("The state couldn't be deleted", async () => {
            const entry = await dispatch(deleteSlot({gameId: game.id, slot}));

            showToast({tone: 'success', title: slot === AUTOSAVE_SLOT ? 'Autosave deleted' : `Slot ${slot} deleted`, action: entry && createUndoAction(entry)});
        });

    const exportSlot = (slot) => runAndReportFailure("The state couldn't be exported", () => exportState(services, game, slot));

    const importToSlot = (slot) =>
        runAndReportFailure("The state couldn't be imported", async () => {
            const [source] = await services.picker.pickFiles({allowMultiple: false});

            if (source) {
                showToast(IMPORT_TOASTS[await importState(services, game, slot, source)]);
            }
        });

    return {saveToSlot, clearSlot, exportSlot, importToSlot};
};
