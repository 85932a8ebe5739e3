import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {getBottom, getFrameStyle} from '../../lib/controls/geometry.js';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    start: {flexDirection: 'row', pointerEvents: 'box-none'},
    end: {flexDirection: 'row-reverse', pointerEvents: 'box-none'},
    target: {justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingBottom: 2},
    chip: {
        minHeight: 22,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.xs,
        paddingHorizontal: SPACING.sm,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.raised,
    },
});

/** A chip at the `side`, start or end, of the Player's status strip. Its touch target extends up over the picture, away from the controls. */
export const StatusChip = ({statusRect, side, icon, color = 'secondAccent', label, ...containerProps}) => {
    const {styles} = useAppTheme(createStyles);
    const Container = containerProps.onPress ? Touchable : View;

    return (
        <View style={[getFrameStyle({...statusRect, y: getBottom(statusRect) - MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE}), styles[side]]}>
            <Container style={styles.target} {...containerProps}>
                <View style={styles.chip}>
                    <Icon name={icon} size={16} color={color} />
                    <Text variant="label">{label}</Text>
                </View>
            </Container>
        </View>
    );
};
