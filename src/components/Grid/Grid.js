import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({grid: {flexDirection: 'row', flexWrap: 'wrap'}});

/** Equal-width cells for a short list. A child with `flexGrow: 1` fills the height of its row. */
export const Grid = ({columnCount, gap = SPACING.md, children, ...viewProps}) => (
    <View style={[styles.grid, {margin: -gap / 2}]} {...viewProps}>
        {Children.toArray(children).map((child) => (
            <View key={child.key} style={{width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2}}>
                {child}
            </View>
        ))}
    </View>
);
