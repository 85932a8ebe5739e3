import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {Icon} from '../Icon/Icon.js';
import {TitleWithAction} from '../TitleWithAction/TitleWithAction.js';

export const TONES = {
    info: {icon: 'information-outline', color: 'secondAccent'},
    success: {icon: 'check-circle-outline', color: 'secondAccent'},
    warning: {icon: 'alert-outline', color: 'accent'},
    error: {icon: 'alert-circle-outline', color: 'danger'},
};

const createStyles = (colors) => ({
    banner: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.card,
        backgroundColor: colors.raised,
    },
    action: {margin: -SPACING.sm, paddingHorizontal: SPACING.sm},
});

/** `tone` is info, success, warning or error. `action` is `{label, onPress}`. */
export const Banner = ({tone = 'info', icon, title, message, action, style}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.banner, style]}>
            <Icon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
            <TitleWithAction title={title} caption={message}>
                {action && <Button variant="plain" isCompact label={action.label} onPress={action.onPress} style={styles.action} />}
            </TitleWithAction>
        </View>
    );
};
