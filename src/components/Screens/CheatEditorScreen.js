import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {MAX_NAME_LENGTH} from '../../lib/cheats/validateCheat.js';
import {addCheat, updateCheat} from '../../reducers/cheatChanges.js';
import {cheatRemoved, selectGameCheats} from '../../reducers/cheats.js';
import {selectGame} from '../../reducers/games.js';
import {Button} from '../Button/Button.js';
import {CheatCodeField} from '../CheatEditor/CheatCodeField.js';
import {CheatExplanation} from '../CheatEditor/CheatExplanation.js';
import {FormatPicker} from '../CheatEditor/FormatPicker.js';
import {useCheatForm} from '../CheatEditor/useCheatForm.js';
import {Columns} from '../Columns/Columns.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Screen} from '../Screen/Screen.js';
import {TextField} from '../TextField/TextField.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

export const CheatEditorScreen = ({navigation, route}) => {
    const {gameId, cheatId} = route.params;
    const dispatch = useDispatch();
    const {title, system} = useSelector((state) => selectGame(state, gameId));
    const cheats = useSelector((state) => selectGameCheats(state, gameId));
    const cheat = cheats.find(({id}) => id === cheatId);
    const form = useCheatForm(system, cheats, cheat);
    const scrollViewRef = useRef(null);
    const formRef = useRef(null);
    const codeInputRef = useRef(null);
    const [isSaving, setIsSaving] = useState(false);
    const [isFinished, setIsFinished] = useState(false);
    // 'discard', 'delete' or null.
    const [openDialog, setOpenDialog] = useState(null);

    usePreventRemove(form.isChanged && !isFinished, () => setOpenDialog('discard'));

    useEffect(() => {
        if (isFinished) {
            navigation.goBack();
        }
    }, [isFinished, navigation]);

    const closeDialog = () => setOpenDialog(null);

    const closeEditor = () => {
        closeDialog();
        setIsFinished(true);
    };

    const saveCheat = async () => {
        const fields = form.submitForm();

        Keyboard.dismiss();

        if (!fields) {
            scrollViewRef.current?.scrollTo({y: 0});

            return;
        }

        setIsSaving(true);
        await runAndReportFailure("This cheat couldn't be saved", async () => {
            await dispatch(cheatId ? updateCheat({gameId, id: cheatId, changes: fields}) : addCheat({gameId, ...fields})).unwrap();
            closeEditor();
        });
        setIsSaving(false);
    };

    const deleteCheat = () => {
        dispatch(cheatRemoved({gameId, id: cheatId}));
        closeEditor();
    };

    return (
        <Screen
            title={cheatId ? 'Edit cheat' : 'New cheat'}
            subtitle={`${system.toUpperCase()} · ${title}`}
            isWide
            scrollViewRef={scrollViewRef}
            actions={<Button isCompact icon="check" label="Save" isBusy={isSaving} onPress={saveCheat} />}>
            <View ref={formRef} collapsable={false}>
                <Columns
                    start={
                        <>
                            <TextField
                                label="Name"
                                value={form.name}
                                error={form.nameError}
                                placeholder="Such as Infinite lives"
                                maxLength={MAX_NAME_LENGTH}
                                returnKeyType="next"
                                submitBehavior="submit"
                                onChangeText={form.changeName}
                                onSubmitEditing={() => codeInputRef.current.focus()}
                            />
                            <FormatPicker value={form.format} onChange={form.changeFormat} />
                        </>
                    }
                    end={
                        <>
                            <CheatCodeField system={system} form={form} inputRef={codeInputRef} formRef={formRef} scrollViewRef={scrollViewRef} />
                            <CheatExplanation validation={form.validation} />
                            {cheatId && (
                                <ListGroup>
                                    <ListRow
                                        icon="trash-can-outline"
                                        title="Delete cheat"
                                        isDestructive
                                        trailing={null}
                                        onPress={() => setOpenDialog('delete')}
                                    />
                                </ListGroup>
                            )}
                        </>
                    }
                />
            </View>
            <ConfirmationDialog
                isVisible={openDialog === 'discard'}
                title="Discard your changes?"
                message="What you typed hasn't been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                isDestructive
                onConfirm={closeEditor}
                onCancel={closeDialog}
            />
            <ConfirmationDialog
                isVisible={openDialog === 'delete'}
                title="Delete this cheat?"
                message="It stops running, and its code is removed from this game's list."
                confirmLabel="Delete"
                isDestructive
                onConfirm={deleteCheat}
                onCancel={closeDialog}
            />
        </Screen>
    );
};
