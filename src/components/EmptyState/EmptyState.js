import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.edge},
    shortContainer: {paddingVertical: 0},
    tile: {
        width: 88,
        height: 88,
        marginBottom: SPACING.md,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
    shortTile: {width: 56, height: 56, marginBottom: 0, borderRadius: RADIUS.card},
    message: {maxWidth: 340},
    shortMessage: {maxWidth: 520},
    actions: {gap: SPACING.sm, marginTop: SPACING.lg, minWidth: 200},
});

/** An empty, error or locked state. Its children are the buttons that lead on. */
export const EmptyState = ({icon, iconColor = 'secondAccent', title, message, children}) => {
    const {styles} = useAppTheme(createStyles);
    const {isShort} = useWindowClass();

    return (
        <View style={[styles.container, isShort && styles.shortContainer]}>
            <View style={[styles.tile, isShort && styles.shortTile]}>
                <Icon name={icon} size={isShort ? 28 : 40} color={iconColor} />
            </View>
            <Text role="heading" aria-level={2} variant="title" align="center">
                {title}
            </Text>
            <Text color="muted" align="center" style={isShort ? styles.shortMessage : styles.message}>
                {message}
            </Text>
            {children && <View style={styles.actions}>{children}</View>}
        </View>
    );
};
