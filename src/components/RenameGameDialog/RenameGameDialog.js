import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch} from 'react-redux';
import {updateGame} from '../../reducers/games.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {TextField} from '../TextField/TextField.js';

const MAX_TITLE_LENGTH = 200;

export const RenameGameDialog = ({game, isVisible, onClose}) => {
    const dispatch = useDispatch();
    // null until the player types.
    const [draft, setDraft] = useState(null);
    const text = draft ?? game.title;
    const title = text.trim();

    const handleClose = () => {
        setDraft(null);
        onClose();
    };

    const handleConfirm = () => {
        if (title) {
            dispatch(updateGame({id: game.id, changes: {title}}));
            handleClose();
        }
    };

    return (
        <ConfirmationDialog
            isVisible={isVisible}
            title="Rename game"
            confirmLabel="Save"
            onConfirm={handleConfirm}
            onCancel={handleClose}
            onBackdropPress={draft === null ? handleClose : Keyboard.dismiss}>
            <TextField
                label="Name"
                value={text}
                error={title ? null : 'Give the game a name.'}
                onChangeText={setDraft}
                onSubmitEditing={handleConfirm}
                maxLength={MAX_TITLE_LENGTH}
                autoFocus
                autoCapitalize="words"
                autoCorrect={false}
                selectTextOnFocus
                enterKeyHint="done"
            />
        </ConfirmationDialog>
    );
};
