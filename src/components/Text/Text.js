import {Text as NativeText} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../theme/tokens.js';

/** `variant` is a key of TYPOGRAPHY, and `color` a key of the theme's colours. */
export const Text = ({variant = 'body', color = 'text', align, style, ...textProps}) => {
    const {colors} = useAppTheme();

    return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[TYPOGRAPHY[variant], {color: colors[color], textAlign: align}, style]} {...textProps} />;
};
