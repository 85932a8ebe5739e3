import {useDispatch} from 'react-redux';
import {restartGame} from '../../reducers/session.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

export const RestartDialog = ({gameId, isVisible, onClose}) => {
    const dispatch = useDispatch();

    const confirmRestart = async () => {
        await runAndReportFailure("The game wasn't restarted", () => dispatch(restartGame(gameId)));
        onClose();
    };

    return (
        <ConfirmationDialog
            isVisible={isVisible}
            title="Restart the game?"
            message="It starts as if switched off and on. Your in-game save stays, and this moment goes to Save history."
            confirmLabel="Restart"
            onConfirm={confirmRestart}
            onCancel={onClose}
        />
    );
};
