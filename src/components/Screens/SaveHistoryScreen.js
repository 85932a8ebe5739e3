import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {BATTERY_KEY, getKeySlot} from '../../database/saveEntry.js';
import {useGameSaves} from '../../hooks/useGameSaves.js';
import {useLoadState} from '../../hooks/useLoadState.js';
import {isSlotWritable} from '../../lib/pro/limits.js';
import {describeHistoryEntry, isManualSlotEntry} from '../../lib/saves/describeHistoryEntry.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectGame} from '../../reducers/games.js';
import {restoreHistoryEntry} from '../../reducers/saves.js';
import {selectSession} from '../../reducers/session.js';
import {Button} from '../Button/Button.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {LoadingState} from '../LoadingState/LoadingState.js';
import {SaveRow} from '../SaveRow/SaveRow.js';
import {Screen} from '../Screen/Screen.js';
import {Section} from '../Section/Section.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';
import {showToast} from '../Toast/showToast.js';

export const SaveHistoryScreen = ({route}) => {
    const {gameId} = route.params;
    const dispatch = useDispatch();
    const game = useSelector((state) => selectGame(state, gameId));
    const isPro = useSelector(selectIsPro);
    const {isLinked} = useSelector(selectSession);
    const loadState = useLoadState(gameId);
    const saves = useGameSaves(gameId);
    const [{entry: selectedEntry, isConfirming}, setSelection] = useState({entry: null, isConfirming: false});
    const entries = [...(saves?.history ?? [])].sort((first, second) => second.updatedAt - first.updatedAt);
    const batteryEntries = entries.filter(({key}) => key === BATTERY_KEY);
    const stateEntries = entries.filter(({key}) => key !== BATTERY_KEY);

    const isRestorableToSlot = (entry) => isManualSlotEntry(entry) && isSlotWritable(getKeySlot(entry.key), isPro);
    const closeDialog = () => setSelection({entry: selectedEntry, isConfirming: false});

    const describeRestore = (entry) => {
        if (entry.key === BATTERY_KEY) {
            return 'The game starts again from this in-game save. Your current one is kept here.';
        }

        return isRestorableToSlot(entry)
            ? `This state goes back to slot ${getKeySlot(entry.key)}. Anything there now is kept here.`
            : 'You play on from this moment. Where you are now is kept here.';
    };

    const restoreSelectedEntry = async () => {
        closeDialog();

        if (selectedEntry.key === BATTERY_KEY || isRestorableToSlot(selectedEntry)) {
            await dispatch(restoreHistoryEntry({gameId, entry: selectedEntry}));
            showToast({tone: 'success', title: 'Save restored'});
        } else {
            await loadState(selectedEntry.path);
        }
    };

    const renderRestoreButton = (entry) => (
        <Button
            variant="secondary"
            isCompact
            label="Restore"
            aria-label={`Restore: ${describeHistoryEntry(entry)}, ${formatDateTime(entry.updatedAt)}`}
            disabled={isLinked}
            onPress={() => setSelection({entry, isConfirming: true})}
        />
    );

    return (
        <Screen title="Save history" subtitle={game.title}>
            {!saves && <LoadingState label="Loading saves" />}
            {saves && entries.length === 0 && (
                <EmptyState
                    icon="history"
                    title="Nothing here yet"
                    message="Whenever a save is replaced, deleted or loaded over, Cartwheel keeps the earlier one here."
                />
            )}
            {batteryEntries.length > 0 && (
                <Section title="In-game saves">
                    <ListGroup>
                        {batteryEntries.map((entry) => (
                            <ListRow
                                key={entry.id}
                                icon="sd"
                                title={formatDateTime(entry.updatedAt)}
                                description={describeHistoryEntry(entry)}
                                trailing={renderRestoreButton(entry)}
                            />
                        ))}
                    </ListGroup>
                </Section>
            )}
            {stateEntries.length > 0 && (
                <Section title="States" footnote="Older copies thin out over time, so the history stays small.">
                    <ListGroup>
                        {stateEntries.map((entry) => (
                            <SaveRow
                                key={entry.id}
                                system={game.system}
                                screenshotPath={entry.screenshotPath}
                                title={formatDateTime(entry.updatedAt)}
                                description={describeHistoryEntry(entry)}>
                                {renderRestoreButton(entry)}
                            </SaveRow>
                        ))}
                    </ListGroup>
                </Section>
            )}
            <ConfirmationDialog
                isVisible={isConfirming}
                title="Restore this save?"
                message={selectedEntry && describeRestore(selectedEntry)}
                confirmLabel="Restore"
                onConfirm={() => runAndReportFailure("The save couldn't be restored", restoreSelectedEntry)}
                onCancel={closeDialog}
            />
        </Screen>
    );
};
