import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/tokens.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    group: {flexDirection: 'row', flexWrap: 'wrap'},
    outlinedGroup: {columnGap: SPACING.sm},
    target: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center'},
    chip: {paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: RADIUS.pill},
    outlinedChip: {paddingVertical: SPACING.sm, borderWidth: 1, borderColor: colors.line},
    selected: {backgroundColor: colors.raised, borderColor: colors.accent},
});

/** A single choice among `options`, each `{value, label}`. */
export const ChoiceChips = ({label, options, value, onChange, isOutlined = true, style}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View role="radiogroup" aria-label={label} style={[styles.group, isOutlined && styles.outlinedGroup, style]}>
            {options.map((option) => (
                <Touchable
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    style={styles.target}>
                    <View style={[styles.chip, isOutlined && styles.outlinedChip, option.value === value && styles.selected]}>
                        <Text variant="label" align="center" color={option.value === value ? 'text' : 'muted'}>
                            {option.label}
                        </Text>
                    </View>
                </Touchable>
            ))}
        </View>
    );
};
