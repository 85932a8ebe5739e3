import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {CARD_GAP, useCardColumns} from '../../hooks/useCardColumns.js';
import {selectGame} from '../../reducers/games.js';
import {selectGamePrintOuts, selectIsPrintStorageFull} from '../../reducers/printOuts.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {PrintCard} from '../Printer/PrintCard.js';
import {PrinterOutput} from '../Printer/PrinterOutput.js';
import {Screen} from '../Screen/Screen.js';

const CELL_PADDING = CARD_GAP / 2;

const styles = StyleSheet.create({
    list: {flexGrow: 1, paddingHorizontal: SPACING.edge - CELL_PADDING},
    cell: {padding: CELL_PADDING},
    banner: {margin: CELL_PADDING},
});

const OutOfPaperBanner = () => (
    <Banner
        tone="warning"
        icon="printer-alert"
        title="Out of paper"
        message="This game can't keep any more prints. Discard some to print again."
        style={styles.banner}
    />
);

const NoPrints = () => (
    <EmptyState
        icon="printer-outline"
        title="No prints yet"
        message="A printer is always plugged in. Choose Print in a game that has it, and the strip is kept here."
    />
);

export const PrintsScreen = ({route}) => {
    const {gameId} = route.params;
    const {columnCount} = useCardColumns();
    const insets = useSafeAreaInsets();
    const game = useSelector((state) => selectGame(state, gameId));
    const printOuts = useSelector((state) => selectGamePrintOuts(state, gameId));
    const isStorageFull = useSelector((state) => selectIsPrintStorageFull(state, gameId));
    const [shownIndex, setShownIndex] = useState(0);
    const [isOutputOpen, setIsOutputOpen] = useState(false);

    const openOutput = (index) => {
        setShownIndex(index);
        setIsOutputOpen(true);
    };

    return (
        <Screen title="Prints" subtitle={game.title} isWide isScrollable={false}>
            <FlatList
                key={columnCount}
                data={printOuts}
                numColumns={columnCount}
                contentContainerStyle={[styles.list, {paddingBottom: insets.bottom + SPACING.lg}]}
                ListHeaderComponent={isStorageFull ? OutOfPaperBanner : null}
                ListEmptyComponent={NoPrints}
                renderItem={({item, index}) => (
                    <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
                        <PrintCard printOut={item} onPress={() => openOutput(index)} />
                    </View>
                )}
            />
            <PrinterOutput
                printOuts={printOuts}
                index={shownIndex}
                isVisible={isOutputOpen}
                onIndexChange={setShownIndex}
                onClose={() => setIsOutputOpen(false)}
            />
        </Screen>
    );
};
