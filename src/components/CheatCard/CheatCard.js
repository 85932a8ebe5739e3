import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {isMasterCode, usesCheatButton} from '../../lib/cheats/describeCheat.js';
import {FORMAT_LABELS} from '../../lib/cheats/formats.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {CODE_FONT} from '../CheatEditor/codeFont.js';
import {Icon} from '../Icon/Icon.js';
import {SwitchIndicator} from '../SwitchIndicator/SwitchIndicator.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    card: {flexGrow: 1, flexDirection: 'row'},
    details: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.sm,
        paddingVertical: SPACING.md,
    },
    texts: {flex: 1, gap: 2},
    code: {fontFamily: CODE_FONT},
    note: {flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs},
    noteText: {flex: 1},
    divider: {width: 1, marginVertical: SPACING.lg, backgroundColor: colors.line},
    toggle: {justifyContent: 'center', paddingHorizontal: SPACING.lg},
});

const getCheatNote = ({isRunnable, operations}) => {
    if (!isRunnable) {
        return {icon: 'alert-outline', color: 'accent', text: "Won't run. Tap to see why."};
    }

    if (isMasterCode(operations)) {
        return {icon: 'key-variant', color: 'secondAccent', text: 'Master code: works on or off'};
    }

    return usesCheatButton(operations) ? {icon: 'gesture-tap-button', color: 'secondAccent', text: 'Uses the cheat button, shown here during play'} : null;
};

/** `decoded` is the cheat's result from `decodeCheats`. */
export const CheatCard = ({cheat, decoded, onEdit, onToggle}) => {
    const {styles} = useAppTheme(createStyles);
    const {name, format, lines, enabled} = cheat;
    const note = getCheatNote(decoded);

    return (
        <Card style={styles.card}>
            <Touchable aria-label={`Edit ${name}`} accessibilityHint={note?.text} onPress={onEdit} style={styles.details}>
                <View style={styles.texts}>
                    <Text variant="strong" numberOfLines={2}>
                        {name}
                    </Text>
                    <Text variant="caption" color="muted">
                        {lines.length > 1 ? `${FORMAT_LABELS[format]} · ${lines.length} lines` : FORMAT_LABELS[format]}
                    </Text>
                    <Text variant="caption" color="muted" numberOfLines={1} style={styles.code}>
                        {lines.length > 1 ? `${lines[0]}…` : lines[0]}
                    </Text>
                    {note && (
                        <View style={styles.note}>
                            <Icon name={note.icon} size={16} color={note.color} />
                            <Text variant="caption" color={note.color} style={styles.noteText}>
                                {note.text}
                            </Text>
                        </View>
                    )}
                </View>
                <Icon name="chevron-right" color="muted" />
            </Touchable>
            <View style={styles.divider} />
            <Touchable role="switch" aria-label={name} aria-checked={enabled} onPress={onToggle} style={styles.toggle}>
                <SwitchIndicator isOn={enabled} />
            </Touchable>
        </Card>
    );
};
