import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {CaptionedTitle} from '../CaptionedTitle/CaptionedTitle.js';
import {Card} from '../Card/Card.js';
import {Icon} from '../Icon/Icon.js';
import {Screenshot} from '../Screenshot/Screenshot.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    card: {flexGrow: 1},
    emptyCard: {
        flexGrow: 1,
        minHeight: 136,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        padding: SPACING.md,
        borderStyle: 'dashed',
        backgroundColor: colors.transparent,
    },
    caption: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md},
    texts: {flex: 1},
    tag: {
        position: 'absolute',
        top: SPACING.sm,
        left: SPACING.sm,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
        borderRadius: RADIUS.small,
        backgroundColor: colors.accent,
    },
});

export const FilledSlotCard = ({system, saveState, isWritable, onPress}) => {
    const {styles} = useAppTheme(createStyles);
    const {slot, createdAt, screenshotPath, isConflict} = saveState;
    const label = [`Slot ${slot}`, formatDateTime(createdAt), isConflict && 'conflict', !isWritable && 'read-only'].filter(Boolean).join(', ');

    return (
        <Card aria-label={label} onPress={onPress} style={styles.card}>
            <Screenshot system={system} path={screenshotPath} label={`Screenshot of slot ${slot}`} />
            <View style={styles.caption}>
                <CaptionedTitle title={`Slot ${slot}`} caption={formatDateTime(createdAt)} style={styles.texts} />
                {!isWritable && <Icon name="lock-outline" size={18} color="accent" />}
            </View>
            {isConflict && (
                <View style={styles.tag}>
                    <Text variant="label" color="onAccent">
                        Conflict
                    </Text>
                </View>
            )}
        </Card>
    );
};

const EMPTY_SLOT_VARIANTS = {
    locked: {icon: 'lock-outline', color: 'accent', hint: 'Unlock with Pro'},
    available: {icon: 'plus-circle-outline', color: 'secondAccent', hint: 'Tap to save'},
    idle: {icon: 'circle-off-outline', color: 'muted', hint: 'Save here while playing'},
};

/** `status` is locked, available, or idle when the game is not running. */
export const EmptySlotCard = ({slot, status, onPress}) => {
    const {styles} = useAppTheme(createStyles);
    const {icon, color, hint} = EMPTY_SLOT_VARIANTS[status];

    return (
        <Card aria-label={onPress && `Slot ${slot}, ${hint}`} onPress={onPress} style={styles.emptyCard}>
            <Icon name={icon} size={28} color={color} />
            <Text variant="strong">Slot {slot}</Text>
            <Text variant="caption" color="muted" align="center">
                {hint}
            </Text>
        </Card>
    );
};
