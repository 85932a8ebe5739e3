import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MIN_TOUCH_SIZE, RADIUS} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface,
    },
});

export const IconButton = ({icon, label, color, style, ...touchableProps}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
};
