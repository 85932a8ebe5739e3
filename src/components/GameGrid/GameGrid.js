import {memo, useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CARD_GAP, useCardColumns} from '../../hooks/useCardColumns.js';
import {formatLastPlayed} from '../../lib/library/formatLastPlayed.js';
import {SPACING} from '../../theme/tokens.js';
import {GameCard} from '../GameCard/GameCard.js';

const INITIAL_ROW_COUNT = 5;

// Room for the floating Import button under the last row.
const BOTTOM_PADDING = 96;

const styles = StyleSheet.create({
    content: {flexGrow: 1, paddingHorizontal: SPACING.edge},
    row: {flexDirection: 'row', gap: CARD_GAP, paddingBottom: CARD_GAP},
});

const splitIntoRows = (games, columnCount) =>
    Array.from({length: Math.ceil(games.length / columnCount)}, (_, index) => games.slice(index * columnCount, (index + 1) * columnCount));

// FlatList's own numColumns would render every mounted row again each time that scrolling mounts another.
const GameRow = memo(({games, now, cardWidth}) => (
    <View style={styles.row}>
        {games.map((game) => (
            <GameCard key={game.id} game={game} lastPlayedText={formatLastPlayed(game.lastPlayedAt, now)} width={cardWidth} />
        ))}
    </View>
));

/** A virtualised grid of game cards, with as many columns as fit. `now` is the time that last-played times are relative to. */
export const GameGrid = ({games, now, header, emptyState}) => {
    const insets = useSafeAreaInsets();
    const {columnCount, cardWidth} = useCardColumns();
    const rows = useMemo(() => splitIntoRows(games, columnCount), [games, columnCount]);

    return (
        <FlatList
            testID="game-grid"
            data={rows}
            keyExtractor={(_row, index) => String(index)}
            renderItem={({item}) => <GameRow games={item} now={now} cardWidth={cardWidth} />}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            initialNumToRender={INITIAL_ROW_COUNT}
            maxToRenderPerBatch={2}
            windowSize={7}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + BOTTOM_PADDING}]}
        />
    );
};
