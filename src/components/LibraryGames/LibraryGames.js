import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useCurrentTime} from '../../hooks/useCurrentTime.js';
import {arrangeGames} from '../../lib/library/arrangeGames.js';
import {formatLastPlayed} from '../../lib/library/formatLastPlayed.js';
import {formatCount} from '../../lib/text/formatNumber.js';
import {selectSettings, updateSettings} from '../../reducers/settings.js';
import {SPACING} from '../../theme/tokens.js';
import {ChoiceChips} from '../ChoiceChips/ChoiceChips.js';
import {ContinueCard} from '../ContinueCard/ContinueCard.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {GameGrid} from '../GameGrid/GameGrid.js';
import {Heading} from '../Heading/Heading.js';
import {Section} from '../Section/Section.js';

const SORT_OPTIONS = [
    {value: 'recent', label: 'Recent'},
    {value: 'name', label: 'Name'},
    {value: 'system', label: 'System'},
];

const styles = StyleSheet.create({
    continueSection: {marginTop: SPACING.sm, marginBottom: SPACING.md},
    sortRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', marginBottom: SPACING.xs},
});

/** The Continue card, the sort choices and the grid, for the games that match `query`. */
export const LibraryGames = ({games, query}) => {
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
