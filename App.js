import {loadAsync as loadFonts} from 'expo-font';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AppShell} from './src/components/AppShell/AppShell.js';
import {StartupFailure} from './src/components/AppShell/StartupFailure.js';
import {showToast} from './src/components/Toast/showToast.js';
import {ServicesContext} from './src/contexts/ServicesContext.js';
import {startRuntime} from './src/runtime.js';
import {FONT_ASSETS} from './src/theme/fontAssets.js';

// The system can remount the root while JavaScript lives on, and two runtimes would write the same files.
const runtimePromises = new WeakMap();

const startApp = async (services) => {
    if (!runtimePromises.has(services)) {
        runtimePromises.set(
            services,
            loadFonts(FONT_ASSETS).then(() => startRuntime({...services, notify: showToast})),
        );
    }

    try {
        return {runtime: await runtimePromises.get(services)};
    } catch (error) {
        runtimePromises.delete(services);

        return {error};
    }
};

/** `onReady` gets `{runtime}` or `{error}` once there is something to show. */
export const App = ({services, onReady}) => {
    const [startup, setStartup] = useState(null);

    useEffect(() => {
        if (startup) {
            onReady(startup);
        } else {
            startApp(services).then(setStartup);
        }
    }, [onReady, services, startup]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar barStyle="light-content" />
                {startup?.error && <StartupFailure error={startup.error} onRetry={() => setStartup(null)} />}
                {startup?.runtime && (
                    <ServicesContext value={startup.runtime.services}>
                        <StoreProvider store={startup.runtime.store}>
                            <AppShell />
                        </StoreProvider>
                    </ServicesContext>
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};
