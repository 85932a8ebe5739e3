import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {createNavigationTheme} from '../../theme/paperTheme.js';
import {AiPlayScreen} from '../Screens/AiPlayScreen.js';
import {CheatEditorScreen} from '../Screens/CheatEditorScreen.js';
import {CheatsScreen} from '../Screens/CheatsScreen.js';
import {ControlsScreen} from '../Screens/ControlsScreen.js';
import {GameDetailScreen} from '../Screens/GameDetailScreen.js';
import {CustomLayoutScreen} from '../Screens/CustomLayoutScreen.js';
import {LibraryScreen} from '../Screens/LibraryScreen.js';
import {LinkScreen} from '../Screens/LinkScreen.js';
import {PlayerScreen} from '../Screens/PlayerScreen.js';
import {PrintsScreen} from '../Screens/PrintsScreen.js';
import {ProScreen} from '../Screens/ProScreen.js';
import {SaveHistoryScreen} from '../Screens/SaveHistoryScreen.js';
import {SaveStatesScreen} from '../Screens/SaveStatesScreen.js';
import {SettingsScreen} from '../Screens/SettingsScreen.js';
import {WatchScreen} from '../Screens/WatchScreen.js';

const Stack = createNativeStackNavigator();

// An edge swipe would intercept touches on the D-pad's Left.
const CONTROLS_SURFACE_OPTIONS = {gestureEnabled: false, animation: 'fade', autoHideHomeIndicator: true};

// A covered card leaves the window, which hides the session page and stops its frames. Under a transparent modal it stays.
const ABOVE_PLAYER_OPTIONS = {presentation: 'containedTransparentModal', animation: 'fade'};

const getScreenOptions = ({navigation, route}) => {
    const routes = navigation.getState()?.routes ?? [];
    const playerIndex = routes.findIndex(({name}) => name === 'Player');
    const isAbovePlayer = playerIndex >= 0 && !routes.slice(0, playerIndex + 1).some(({key}) => key === route.key);

    return {headerShown: false, ...(isAbovePlayer && ABOVE_PLAYER_OPTIONS)};
};

export const AppNavigator = () => {
    const {colors} = useAppTheme();
    const theme = useMemo(() => createNavigationTheme(colors), [colors]);

    return (
        <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
            <Stack.Navigator screenOptions={getScreenOptions}>
                <Stack.Screen name="Library" component={LibraryScreen} />
                <Stack.Screen name="GameDetail" component={GameDetailScreen} />
                <Stack.Screen name="Player" component={PlayerScreen} options={CONTROLS_SURFACE_OPTIONS} />
                <Stack.Screen name="SaveStates" component={SaveStatesScreen} />
                <Stack.Screen name="SaveHistory" component={SaveHistoryScreen} />
                <Stack.Screen name="Prints" component={PrintsScreen} />
                <Stack.Screen name="Cheats" component={CheatsScreen} />
                <Stack.Screen name="CheatEditor" component={CheatEditorScreen} />
                <Stack.Screen name="Controls" component={ControlsScreen} />
                <Stack.Screen name="CustomLayout" component={CustomLayoutScreen} options={CONTROLS_SURFACE_OPTIONS} />
                <Stack.Screen name="Link" component={LinkScreen} />
                <Stack.Screen name="Watch" component={WatchScreen} />
                <Stack.Screen name="AiPlay" component={AiPlayScreen} />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="Pro" component={ProScreen} />
            </Stack.Navigator>
        </NavigationContainer>
    );
};
