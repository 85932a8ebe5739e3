import {useState} from 'react';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Icon} from '../../src/components/Icon/Icon.js';
import {IconButton} from '../../src/components/IconButton/IconButton.js';
import {Text} from '../../src/components/Text/Text.js';
import {Touchable} from '../../src/components/Touchable/Touchable.js';
import {ServicesContext} from '../../src/contexts/ServicesContext.js';
import {FREE_THEME_ID} from '../../src/lib/pro/limits.js';
import {createPaperTheme} from '../../src/theme/paperTheme.js';
import {RADIUS, SPACING} from '../../src/theme/tokens.js';
import {AccessoriesPanel} from './AccessoriesPanel.js';
import {CartridgesPanel} from './CartridgesPanel.js';
import {CloudPanel} from './CloudPanel.js';
import {DevicePanel} from './DevicePanel.js';
import {GamepadPanel} from './GamepadPanel.js';
import {KeyboardPanel} from './KeyboardPanel.js';
import {LinkPanel} from './LinkPanel.js';
import {StorePanel} from './StorePanel.js';
import {WatchDock} from './WatchDock.js';
import {WatchPanel} from './WatchPanel.js';

const PANEL_WIDTH = 330;
const DOCKED_MIN_WINDOW_WIDTH = 1200;

const theme = createPaperTheme(FREE_THEME_ID);

const styles = StyleSheet.create({
    layout: {flex: 1, flexDirection: 'row'},
    portraitLayout: {flexDirection: 'column'},
    app: {flex: 1, overflow: 'hidden'},
    panel: {flexGrow: 0, width: PANEL_WIDTH, borderLeftWidth: 1, borderColor: theme.palette.line, backgroundColor: '#03121A'},
    floatingPanel: {position: 'absolute', top: 0, right: 0, bottom: 0},
    content: {gap: SPACING.xl, padding: SPACING.lg},
    header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    openButton: {position: 'absolute', left: 0, bottom: 0, padding: 6, borderTopRightRadius: RADIUS.small, backgroundColor: theme.palette.raised},
});

/** Shows the developer panel beside the app, or behind a small button in a narrow window. */
export const PanelLayout = ({services, deviceName, children}) => {
    const {width, height} = useWindowDimensions();
    const isDocked = width >= DOCKED_MIN_WINDOW_WIDTH;
    const [isOpen, setIsOpen] = useState(false);

    return (
        <View style={[styles.layout, !isDocked && width < height && styles.portraitLayout]}>
            <View style={styles.app}>{children}</View>
            <ThemeProvider theme={theme}>
                <ServicesContext value={services}>
                    <WatchDock />
                    {isDocked || isOpen ? (
                        <ScrollView style={[styles.panel, !isDocked && styles.floatingPanel]} contentContainerStyle={styles.content}>
                            <View style={styles.header}>
                                <Text variant="title">Developer panel</Text>
                                {!isDocked && <IconButton icon="close" label="Close developer panel" onPress={() => setIsOpen(false)} />}
                            </View>
                            <CartridgesPanel onAdded={() => setIsOpen(false)} />
                            <KeyboardPanel />
                            <GamepadPanel />
                            <AccessoriesPanel />
                            <StorePanel />
                            <CloudPanel />
                            <WatchPanel />
                            <LinkPanel />
                            <DevicePanel deviceName={deviceName} />
                        </ScrollView>
                    ) : (
                        <Touchable aria-label="Developer panel" onPress={() => setIsOpen(true)} style={styles.openButton}>
                            <Icon name="wrench-outline" size={16} color="muted" />
                        </Touchable>
                    )}
                </ServicesContext>
            </ThemeProvider>
        </View>
    );
};
