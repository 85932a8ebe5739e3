import {useDispatch} from 'react-redux';

import {useSaveExport} from '../../hooks/useSaveExport.js';
import {deleteGame} from '../../reducers/games.js';
import {Button} from '../Button/Button.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';
import {showToast} from '../Toast/showToast.js';

export const DeleteGameDialog = ({game, hasBatterySave, isVisible, onClose}) => {
    const dispatch = useDispatch();
    const exportSave = useSaveExport(game.id);

    const handleConfirm = () => {
        onClose();
        runAndReportFailure("Couldn't delete the game", async () => {
            await dispatch(deleteGame(game.id)).unwrap();
            showToast({tone: 'success', title: `Deleted ${game.title}`});
        });
    };

    return (
        <ConfirmationDialog
            isVisible={isVisible}
            isDestructive
            title={`Delete ${game.title}?`}
            message="This removes the game from this device, with its saves, states, save history and cheats. It can't be undone. Copies in your cloud stay."
            confirmLabel="Delete"
            onConfirm={handleConfirm}
            onCancel={onClose}>
            {hasBatterySave && <Button icon="tray-arrow-up" label="Export save first" onPress={exportSave} />}
        </ConfirmationDialog>
    );
};
