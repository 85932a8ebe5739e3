import {useMemo} from 'react';
import {ThemeProvider} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppStateChange} from '../../hooks/useAppStateChange.js';
import {selectEffectiveThemeId} from '../../reducers/settings.js';
import {createPaperTheme} from '../../theme/paperTheme.js';
import {ImportSheet} from '../ImportSheet/ImportSheet.js';
import {OverlayHost} from '../Overlay/OverlayHost.js';
import {ToastHost} from '../Toast/ToastHost.js';
import {AppNavigator} from './AppNavigator.js';

export const AppShell = () => {
    const themeId = useSelector(selectEffectiveThemeId);
    const theme = useMemo(() => createPaperTheme(themeId), [themeId]);
    const {syncScheduler} = useServices();

    useAppStateChange((isActive) => isActive && syncScheduler.requestPassWithoutBackoff());

    return (
        <ThemeProvider theme={theme}>
            <OverlayHost>
                <AppNavigator />
                <ImportSheet />
            </OverlayHost>
            <ToastHost />
        </ThemeProvider>
    );
};
