import {useState} from 'react';
import {useSelector} from 'react-redux';
import {BATTERY_KEY} from '../../database/saveEntry.js';
import {useGameSaves} from '../../hooks/useGameSaves.js';
import {describeHistoryEntry} from '../../lib/saves/describeHistoryEntry.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {selectGame} from '../../reducers/games.js';
import {selectSession} from '../../reducers/session.js';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {ListGroup} from '../ListGroup/ListGroup.js';
import {ListRow} from '../ListRow/ListRow.js';
import {LoadingState} from '../LoadingState/LoadingState.js';
import {RestoreDialog} from '../RestoreDialog/RestoreDialog.js';
import {SaveRow} from '../SaveRow/SaveRow.js';
import {Screen} from '../Screen/Screen.js';
import {Section} from '../Section/Section.js';

export const SaveHistoryScreen = ({route}) => {
    const {gameId} = route.params;
    const game = useSelector((state) => selectGame(state, gameId));
    const {isLinked} = useSelector(selectSession);
    const saves = useGameSaves(gameId);
    const [{entry: selectedEntry, isConfirming}, setSelection] = useState({entry: null, isConfirming: false});
    const entries = [...(saves?.history ?? [])].sort((first, second) => second.updatedAt - first.updatedAt);
    const batteryEntries = entries.filter(({key}) => key === BATTERY_KEY);
    const stateEntries = entries.filter(({key}) => key !== BATTERY_KEY);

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
            {selectedEntry && (
                <RestoreDialog
                    gameId={gameId}
                    entry={selectedEntry}
                    isVisible={isConfirming}
                    onClose={() => setSelection({entry: selectedEntry, isConfirming: false})}
                />
            )}
        </Screen>
    );
};
