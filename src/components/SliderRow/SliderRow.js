import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens.js';
import {ListRow} from '../ListRow/ListRow.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    row: {minHeight: 0, paddingBottom: 0},
    slider: {height: MIN_TOUCH_SIZE, marginHorizontal: SPACING.lg, marginBottom: SPACING.xs},
});

export const SliderRow = ({icon, title, value, valueLabel, min, max, step = 1, onValueChange}) => {
    const {colors} = useAppTheme();

    return (
        <View>
            <ListRow
                icon={icon}
                title={title}
                style={styles.row}
                trailing={
                    <Text variant="strong" color="accent">
                        {valueLabel}
                    </Text>
                }
            />
            <Slider
                // The native slider reads only these two; React Native converts aria props for its core components alone.
                accessibilityLabel={title}
                accessibilityValue={{text: valueLabel}}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                aria-valuetext={valueLabel}
                value={value}
                minimumValue={min}
                maximumValue={max}
                step={step}
                tapToSeek
                onValueChange={onValueChange}
                minimumTrackTintColor={colors.accent}
                maximumTrackTintColor={colors.line}
                thumbTintColor={colors.accent}
                style={styles.slider}
            />
        </View>
    );
};
