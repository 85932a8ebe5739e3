import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {describeStorageError} from '../../lib/text/describeStorageError.js';
import {pauseAndSave} from '../../reducers/session.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';

/** Leaving the Player destroys the page, so every way out waits here for the autosave. */
export const QuitGuard = ({isEnabled, isQuitting, onQuittingChange}) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const [failure, setFailure] = useState(null);

    usePreventRemove(isEnabled, async ({data: {action}}) => {
        if (isQuitting) {
            return;
        }

        onQuittingChange(true);

        try {
            await dispatch(pauseAndSave());
            navigation.dispatch(action);
        } catch (error) {
            setFailure({action, message: describeStorageError(error)});
        }
    });

    const cancelQuit = () => {
        setFailure(null);
        onQuittingChange(false);
    };

    return (
        <ConfirmationDialog
            isVisible={failure !== null}
            title="Your game couldn't be saved"
            message={failure && `${failure.message} If you quit now, you lose what you played since the last save.`}
            confirmLabel="Quit anyway"
            cancelLabel="Stay"
            isDestructive
            onConfirm={() => navigation.dispatch(failure.action)}
            onCancel={cancelQuit}
        />
    );
};
