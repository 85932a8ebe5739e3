import {useDispatch, useSelector} from 'react-redux';
import {BATTERY_KEY, getKeySlot} from '../../database/saveEntry.js';
import {useLoadState} from '../../hooks/useLoadState.js';
import {isSlotWritable} from '../../lib/pro/limits.js';
import {isManualSlotEntry} from '../../lib/saves/describeHistoryEntry.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {restoreHistoryEntry} from '../../reducers/saves.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';
import {showToast} from '../Toast/showToast.js';

const describeRestore = (entry, isRestorableToSlot) => {
    if (entry.key === BATTERY_KEY) {
        return 'The game starts again from this in-game save. Your current one is kept here.';
    }

    return isRestorableToSlot
        ? `This state goes back to slot ${getKeySlot(entry.key)}. Anything there now is kept here.`
        : 'You play on from this moment. Where you are now is kept here.';
};

/** Restores the history `entry` to where it came from. A state with no writable slot is loaded instead. */
export const RestoreDialog = ({gameId, entry, isVisible, onClose}) => {
    const dispatch = useDispatch();
    const isPro = useSelector(selectIsPro);
    const loadState = useLoadState(gameId);
    const isRestorableToSlot = isManualSlotEntry(entry) && isSlotWritable(getKeySlot(entry.key), isPro);

    const restoreEntry = async () => {
        onClose();

        if (entry.key === BATTERY_KEY || isRestorableToSlot) {
            await dispatch(restoreHistoryEntry({gameId, entry}));
            showToast({tone: 'success', title: 'Save restored'});
        } else {
            await loadState(entry.path);
        }
    };

    return (
        <ConfirmationDialog
            isVisible={isVisible}
            title="Restore this save?"
            message={describeRestore(entry, isRestorableToSlot)}
            confirmLabel="Restore"
            onConfirm={() => runAndReportFailure("The save couldn't be restored", restoreEntry)}
            onCancel={onClose}
        />
    );
};
