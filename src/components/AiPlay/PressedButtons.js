import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {BUTTON} from '../../lib/controls/buttons.js';
import {selectAiPlay} from '../../reducers/aiPlay.js';
import {getActions} from '../../session/agent/actions.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const INDICATOR_SIZE = 36;

const INDICATORS = [
    {button: BUTTON.L, label: 'L'},
    {button: BUTTON.LEFT, label: 'Left', icon: 'arrow-left-bold'},
    {button: BUTTON.UP, label: 'Up', icon: 'arrow-up-bold'},
    {button: BUTTON.DOWN, label: 'Down', icon: 'arrow-down-bold'},
    {button: BUTTON.RIGHT, label: 'Right', icon: 'arrow-right-bold'},
    {button: BUTTON.START, label: 'Start', isWide: true},
    {button: BUTTON.B, label: 'B'},
    {button: BUTTON.A, label: 'A'},
    {button: BUTTON.R, label: 'R'},
];

const createStyles = (colors) => ({
    row: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs},
    indicator: {
        flexShrink: 1,
        width: INDICATOR_SIZE,
        height: INDICATOR_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface,
    },
    direction: {borderRadius: RADIUS.small},
    wide: {flexShrink: 0, width: 'auto', paddingHorizontal: SPACING.md},
    pressed: {backgroundColor: colors.secondAccent},
});

/** Lights the buttons that the agent is holding. */
export const PressedButtons = ({system}) => {
    const {styles} = useAppTheme(createStyles);
    const buttons = useSelector((state) => selectAiPlay(state).buttons);
    const indicators = INDICATORS.filter(({button}) => getActions(system).includes(button));
    const pressedLabels = indicators.filter(({button}) => buttons & button).map(({label}) => label);

    return (
        <View accessible role="img" aria-label={`The AI is pressing ${pressedLabels.join(' and ') || 'nothing'}`} style={styles.row}>
            {indicators.map(({label, icon, isWide}) => {
                const isPressed = pressedLabels.includes(label);
                const color = isPressed ? 'onAccent' : 'muted';

                return (
                    <View key={label} style={[styles.indicator, icon && styles.direction, isWide && styles.wide, isPressed && styles.pressed]}>
                        {icon ? (
                            <Icon name={icon} size={18} color={color} />
                        ) : (
                            <Text variant="label" color={color}>
                                {label}
                            </Text>
                        )}
                    </View>
                );
            })}
        </View>
    );
};
