import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import {SESSION_PAGE_HTML} from '../modules/session-page/build/sessionPage.js';
import {SESSION_VIEW_LABEL} from '../src/interfaces/sessionView.js';

// A changed source reloads the page, so it is a constant. The base URL makes the page a secure context, which the Gamepad API needs.
const SOURCE = {html: SESSION_PAGE_HTML, baseUrl: 'https://localhost'};

const styles = StyleSheet.create({view: {backgroundColor: 'transparent'}});

export const SessionView = ({ref, onMessage, onTerminate}) => (
    <WebView
        ref={ref}
        source={SOURCE}
        accessibilityLabel={SESSION_VIEW_LABEL}
        onMessage={(event) => onMessage(event.nativeEvent.data)}
        onContentProcessDidTerminate={onTerminate}
        onRenderProcessGone={onTerminate}
        mediaPlaybackRequiresUserAction={false}
        allowsInlineMediaPlayback
        automaticallyAdjustContentInsets={false}
        // Otherwise iOS restores the status bar to its state at mount whenever any window closes, the keyboard's included.
        autoManageStatusBarEnabled={false}
        fraudulentWebsiteWarningEnabled={false}
        scrollEnabled={false}
        overScrollMode="never"
        style={styles.view}
    />
);
