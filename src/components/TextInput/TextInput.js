import {TextInput as NativeTextInput} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {FONT, MAX_FONT_SCALE, TYPOGRAPHY} from '../../theme/tokens.js';

const createStyles = (colors) => ({
    input: {color: colors.text, fontFamily: FONT.regular, fontSize: TYPOGRAPHY.strong.fontSize, outlineStyle: 'solid', outlineWidth: 0},
});

/** A text input in the theme's font and colours. It has no focus outline, so the caller draws a border. */
export const TextInput = ({style, ...inputProps}) => {
    const {colors, styles} = useAppTheme(createStyles);

    return (
        <NativeTextInput
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
};
