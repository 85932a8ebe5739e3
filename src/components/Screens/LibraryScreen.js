import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {useCurrentTime} from '../../hooks/useCurrentTime.js';
import {arrangeGames} from '../../lib/library/arrangeGames.js';
import {formatCount, formatLastPlayed} from '../../lib/library/formatting.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectAllGames} from '../../reducers/games.js';
import {pickAndImportFiles} from '../../reducers/imports.js';
import {selectSettings, updateSettings} from '../../reducers/settings.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ChoiceChips} from '../ChoiceChips/ChoiceChips.js';
import {ContinueCard} from '../ContinueCard/ContinueCard.js';
import {EmptyLibrary} from '../EmptyLibrary/EmptyLibrary.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {GameGrid} from '../GameGrid/GameGrid.js';
import {Heading} from '../Heading/Heading.js';
import {IconButton} from '../IconButton/IconButton.js';
import {ProButton} from '../ProButton/ProButton.js';
import {Screen} from '../Screen/Screen.js';
import {SearchBar} from '../SearchBar/SearchBar.js';
import {Section} from '../Section/Section.js';

const SORT_OPTIONS = [
    {value: 'recent', label: 'Recent'},
    {value: 'name', label: 'Name'},
    {value: 'system', label: 'System'},
];

const styles = StyleSheet.create({
    continueSection: {marginTop: SPACING.sm, marginBottom: SPACING.md},
    sortRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', marginBottom: SPACING.xs},
    importButton: {position: 'absolute', right: SPACING.edge, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.45)'},
});

/** The Continue card, the sort choices and the grid, for the games that match `query`. */
const LibraryGames = ({games, query}) => {
    const dispatch = useDispatch();
    const now = useCurrentTime();
    const sortOrder = useSelector((state) => selectSettings(state).librarySortOrder);
    const {continueGame, gridGames} = useMemo(() => arrangeGames(games, {sortOrder, query}), [games, sortOrder, query]);

    const header = (
        <>
            {continueGame && (
                <Section title="Continue" style={styles.continueSection}>
                    <ContinueCard game={continueGame} lastPlayedText={formatLastPlayed(continueGame.lastPlayedAt, now)} />
                </Section>
            )}
            {gridGames.length > 0 && (
                <View style={styles.sortRow}>
                    <Heading>{query ? formatCount(gridGames.length, 'game') : 'Library'}</Heading>
                    <ChoiceChips
                        label="Sort by"
                        isOutlined={false}
                        options={SORT_OPTIONS}
                        value={sortOrder}
                        onChange={(librarySortOrder) => dispatch(updateSettings({librarySortOrder}))}
                    />
                </View>
            )}
        </>
    );
    const emptyState = query ? <EmptyState icon="magnify" title="No matches" message={`No game has “${query}” in its name. Try fewer letters.`} /> : null;

    return <GameGrid games={gridGames} now={now} header={header} emptyState={emptyState} />;
};

export const LibraryScreen = ({navigation}) => {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const games = useSelector(selectAllGames);
    const isPro = useSelector(selectIsPro);
    // null while the search bar is closed.
    const [query, setQuery] = useState(null);
    const deferredQuery = useDeferredValue(query?.trim() ?? '');
    const handleImport = () => dispatch(pickAndImportFiles());

    const actions = (
        <>
            <ProButton isPro={isPro} onPress={() => navigation.navigate('Pro')} />
            {games.length > 1 && query === null && <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />}
            <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
    );

    return (
        <Screen title="Cartwheel" actions={actions} isRoot isWide isScrollable={false}>
            {games.length === 0 ? (
                <EmptyLibrary onImport={handleImport} />
            ) : (
                <>
                    {query !== null && <SearchBar label="Search your games" query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />}
                    <LibraryGames games={games} query={deferredQuery} />
                    {query === null && (
                        <Button icon="plus" label="Import" onPress={handleImport} style={[styles.importButton, {bottom: insets.bottom + SPACING.edge}]} />
                    )}
                </>
            )}
        </Screen>
    );
};
