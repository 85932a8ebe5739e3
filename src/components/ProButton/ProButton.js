import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.pill,
    },
    owned: {backgroundColor: colors.accent},
});

/** Outlined until Pro is bought, and filled afterwards. */
export const ProButton = ({isPro, onPress}) => {
    const {styles} = useAppTheme(createStyles);
    const {isNarrow} = useWindowClass();
    const color = isPro ? 'onAccent' : 'accent';

    return (
        <Touchable aria-label="Pro" onPress={onPress} style={styles.target}>
            <View style={[styles.pill, isPro && styles.owned]}>
                {!isNarrow && <Icon name="star-four-points" size={12} color={color} />}
                <Text variant="label" color={color}>
                    Pro
                </Text>
            </View>
        </Touchable>
    );
};
