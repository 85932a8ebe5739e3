import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useAppTheme} from '../../hooks/useAppTheme.js';

/** Decorative: the control around it carries the label. `color` is a key of the theme's colours or a literal colour. */
export const Icon = ({name, size = 22, color = 'text', style}) => {
    const {colors} = useAppTheme();

    return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
};
