import {DarkTheme} from '@react-navigation/native';
import {MD3DarkTheme, configureFonts} from 'react-native-paper';
import {getTheme} from './themes.js';
import {FONT} from './tokens.js';

/** A Paper theme whose Material roles derive from the app's palette, which it carries as `palette`. */
export const createPaperTheme = (themeId) => {
    const palette = getTheme(themeId).colors;

    return {
        ...MD3DarkTheme,
        palette,
        fonts: configureFonts({config: {fontFamily: FONT.regular}}),
        colors: {
            ...MD3DarkTheme.colors,
            primary: palette.accent,
            onPrimary: palette.onAccent,
            secondary: palette.secondAccent,
            onSecondary: palette.onAccent,
            background: palette.background,
            onBackground: palette.text,
            surface: palette.surface,
            onSurface: palette.text,
            surfaceVariant: palette.raised,
            onSurfaceVariant: palette.muted,
            outline: palette.line,
            outlineVariant: palette.line,
            error: palette.danger,
        },
    };
};

export const createNavigationTheme = (palette) => ({
    ...DarkTheme,
    colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.line,
        notification: palette.accent,
    },
});
