import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {resetAgent, selectAiPlay} from '../../reducers/aiPlay.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {IconButton} from '../IconButton/IconButton.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

export const ResetProgressButton = ({gameId}) => {
    const dispatch = useDispatch();
    const hasProgress = useSelector((state) => selectAiPlay(state).stepCount > 0);
    const [isConfirming, setIsConfirming] = useState(false);

    const confirmReset = () => {
        setIsConfirming(false);
        runAndReportFailure("The AI wasn't reset", () => dispatch(resetAgent(gameId)));
    };

    return (
        <>
            <IconButton icon="restore" label="Reset the AI" color="muted" disabled={!hasProgress} onPress={() => setIsConfirming(true)} />
            <ConfirmationDialog
                isVisible={isConfirming}
                title="Reset the AI?"
                message="It forgets all that it has learned in this game. Your own saves stay as they are."
                confirmLabel="Reset"
                isDestructive
                onConfirm={confirmReset}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
};
