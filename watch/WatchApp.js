import {useFonts} from 'expo-font';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeProvider} from 'react-native-paper';
import {ServicesContext} from '../src/contexts/ServicesContext.js';
import {FREE_THEME_ID} from '../src/lib/pro/limits.js';
import {FONT_ASSETS} from '../src/theme/fontAssets.js';
import {createPaperTheme} from '../src/theme/paperTheme.js';
import {WatchFace} from './face/WatchFace.js';

const theme = createPaperTheme(FREE_THEME_ID);

const styles = StyleSheet.create({root: {flex: 1, backgroundColor: theme.palette.scrim}});

/**
 * The Wear OS app. `services` is `{phone, device, haptics}`, and `screen` is `{width, height, scale, isRound}`.
 * `isActive` is false while the wrist is lowered. The face is then unmounted, which releases its buttons and stops it answering the phone.
 */
export const WatchApp = ({services, screen, isActive}) => {
    const [areFontsLoaded] = useFonts(FONT_ASSETS);

    return (
        <GestureHandlerRootView style={styles.root}>
            <ServicesContext value={services}>
                <ThemeProvider theme={theme}>{areFontsLoaded && isActive && <WatchFace {...screen} />}</ThemeProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
};
