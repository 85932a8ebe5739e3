import {StyleSheet, View} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({
    stack: {gap: SPACING.xl},
    row: {flexDirection: 'row', alignItems: 'flex-start'},
    column: {flex: 1},
});

/** Lays `start` and `end` side by side in a wide window, and stacks them in a narrow one. */
export const Columns = ({start, end}) => {
    const {isWide} = useWindowClass();

    return (
        <View style={[styles.stack, isWide && styles.row]}>
            <View style={[styles.stack, isWide && styles.column]}>{start}</View>
            <View style={[styles.stack, isWide && styles.column]}>{end}</View>
        </View>
    );
};
