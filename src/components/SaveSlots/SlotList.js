import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {AUTOSAVE_SLOT} from '../../database/saveEntry.js';
import {useCardColumns} from '../../hooks/useCardColumns.js';
import {useLoadState} from '../../hooks/useLoadState.js';
import {MANUAL_SLOTS, isSlotWritable} from '../../lib/pro/limits.js';
import {formatDateTime, formatSeconds} from '../../lib/text/formatTime.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectIsGameLoaded, selectSession} from '../../reducers/session.js';
import {selectSettings} from '../../reducers/settings.js';
import {Button} from '../Button/Button.js';
import {Card} from '../Card/Card.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {Grid} from '../Grid/Grid.js';
import {SaveRow} from '../SaveRow/SaveRow.js';
import {Section} from '../Section/Section.js';
import {EmptySlotCard, FilledSlotCard} from './SlotCard.js';
import {SlotSheet} from './SlotSheet.js';
import {useSlotActions} from './useSlotActions.js';

export const SlotList = ({game, states}) => {
    const navigation = useNavigation();
    const {columnCount} = useCardColumns();
    const isPro = useSelector(selectIsPro);
    const isGameLoaded = useSelector((state) => selectIsGameLoaded(state, game.id));
    const {isLinked} = useSelector(selectSession);
    const {autosaveSeconds} = useSelector(selectSettings);
    const loadState = useLoadState(game.id);
    const {saveToSlot, clearSlot, exportSlot, importToSlot} = useSlotActions(game);
    // `prompt` is 'actions', 'damaged' or null. The state stays selected while its prompt animates out.
    const [{prompt, saveState: selectedState}, setSelection] = useState({prompt: null, saveState: null});

    const findState = (slot) => states.find((saveState) => saveState.slot === slot);
    const closePrompt = () => setSelection({prompt: null, saveState: selectedState});
    const loadStateOrShowError = (saveState) => loadState(saveState.statePath).catch(() => setSelection({prompt: 'damaged', saveState}));
    const autosave = findState(AUTOSAVE_SLOT);
    const freeSlot = MANUAL_SLOTS.find((slot) => isSlotWritable(slot, isPro) && !findState(slot));

    const runAction = (actionName) => {
        const actions = {load: () => loadStateOrShowError(selectedState), overwrite: saveToSlot, export: exportSlot, delete: clearSlot};

        closePrompt();
        actions[actionName](selectedState.slot);
    };

    const renderSlot = (slot) => {
        const saveState = findState(slot);
        const isWritable = isSlotWritable(slot, isPro);

        if (saveState) {
            return (
                <FilledSlotCard
                    key={slot}
                    system={game.system}
                    saveState={saveState}
                    isWritable={isWritable}
                    onPress={() => setSelection({prompt: 'actions', saveState})}
                />
            );
        }

        if (!isWritable) {
            return <EmptySlotCard key={slot} slot={slot} status="locked" onPress={() => navigation.navigate('Pro')} />;
        }

        return isGameLoaded ? (
            <EmptySlotCard key={slot} slot={slot} status="available" onPress={() => saveToSlot(slot)} />
        ) : (
            <EmptySlotCard key={slot} slot={slot} status="idle" />
        );
    };

    return (
        <>
            <Section title="Autosave">
                <Card>
                    <SaveRow
                        system={game.system}
                        screenshotPath={autosave?.screenshotPath}
                        title={autosave ? formatDateTime(autosave.createdAt) : 'Nothing yet'}
                        description={`Every ${formatSeconds(autosaveSeconds)} of play`}>
                        {autosave && (
                            <Button
                                variant="secondary"
                                isCompact
                                label="Load"
                                aria-label="Load autosave"
                                disabled={isLinked}
                                onPress={() => loadStateOrShowError(autosave)}
                            />
                        )}
                    </SaveRow>
                </Card>
            </Section>
            <Section title="Slots">
                <Grid columnCount={columnCount}>{MANUAL_SLOTS.map(renderSlot)}</Grid>
            </Section>
            {freeSlot && <Button variant="plain" isCompact icon="tray-arrow-down" label="Import an exported state" onPress={() => importToSlot(freeSlot)} />}
            {selectedState && (
                <SlotSheet
                    isVisible={prompt === 'actions'}
                    system={game.system}
                    saveState={selectedState}
                    isWritable={isSlotWritable(selectedState.slot, isPro)}
                    canOverwrite={isGameLoaded}
                    canLoad={!isLinked}
                    onAction={runAction}
                    onClose={closePrompt}
                />
            )}
            <ConfirmationDialog
                isVisible={prompt === 'damaged'}
                title="State can't be loaded"
                message="Its file is damaged. Your game and your other saves are unchanged."
                confirmLabel="Delete"
                cancelLabel="Keep"
                isDestructive
                onConfirm={() => runAction('delete')}
                onCancel={closePrompt}
            />
        </>
    );
};
