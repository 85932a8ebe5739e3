import {ActivityIndicator} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const CONTENT_COLORS = {primary: 'onAccent', secondary: 'text', danger: 'danger', plain: 'accent'};

const createStyles = (colors) => ({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xl,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    compact: {minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg},
    primary: {backgroundColor: colors.accent},
    secondary: {backgroundColor: colors.raised},
    danger: {backgroundColor: colors.raised},
    label: {flexShrink: 1},
});

/** `variant` is primary, secondary, danger or plain. */
export const Button = ({label, icon, variant = 'primary', isCompact = false, isBusy = false, disabled = false, style, ...touchableProps}) => {
    const {colors, styles} = useAppTheme(createStyles);
    const color = CONTENT_COLORS[variant];

    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={disabled || isBusy}
            style={[styles.button, styles[variant], isCompact && styles.compact, style]}
            {...touchableProps}>
            {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
            {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={color} />}
            <Text variant={isCompact ? 'label' : 'strong'} color={color} align="center" style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
};
