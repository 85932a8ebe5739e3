import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppStateChange} from '../../hooks/useAppStateChange.js';

const PING_TIMEOUT_MS = 5000;

// Not 'none': on iOS that disables interaction for the subtree, and the web view must become first responder to see gamepads.
const styles = StyleSheet.create({page: {pointerEvents: 'box-only'}});

/** Hosts a session page for `client`, and replaces the page if its process dies or stops answering. */
export const SessionPage = ({client, style}) => {
    const {SessionView} = useServices();
    const [generation, setGeneration] = useState(0);
    const viewRef = useRef(null);
    const connectionRef = useRef(null);
    const pingTimerRef = useRef(null);

    const replacePage = () => setGeneration((current) => (current === generation ? current + 1 : current));

    useEffect(() => {
        connectionRef.current = client.connect({
            postMessage: (text) => viewRef.current?.postMessage(text),
            requestFocus: () => viewRef.current?.requestFocus(),
        });

        return connectionRef.current.disconnect;
    }, [client, generation]);

    // After a long time in the background a web view's process can end with no termination event.
    useAppStateChange((isActive) => {
        const cancelTimer = () => clearTimeout(pingTimerRef.current);

        // A timer that is suspended in the background would fire on return, before the page can answer.
        cancelTimer();

        if (isActive && client.isConnected()) {
            pingTimerRef.current = setTimeout(replacePage, PING_TIMEOUT_MS);
            client.call('getDiagnostics').then(cancelTimer, cancelTimer);
        }
    });

    return (
        <View style={[styles.page, style]}>
            <SessionView key={generation} ref={viewRef} onMessage={(text) => connectionRef.current.receiveMessage(text)} onTerminate={replacePage} />
        </View>
    );
};
