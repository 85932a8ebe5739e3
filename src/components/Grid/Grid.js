import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText.js';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({grid: {flexDirection: 'row', flexWrap: 'wrap'}});

/** Equal-width cells for a short list. A child with `flexGrow: 1` fills the height of its row. */
export const Grid = ({columnCount, largeTextColumnCount = columnCount, gap = SPACING.md, children, ...viewProps}) => {
    const hasLargeText = useHasLargeText();
    const cellPercent = Math.floor(10000 / (hasLargeText ? largeTextColumnCount : columnCount)) / 100;

    return (
        <View style={[styles.grid, {margin: -gap / 2}]} {...viewProps}>
            {Children.toArray(children).map((child) => (
                <View key={child.key} style={{width: `${cellPercent}%`, padding: gap / 2}}>
                    {child}
                </View>
            ))}
        </View>
    );
};
