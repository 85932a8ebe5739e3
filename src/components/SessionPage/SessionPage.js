import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppStateChange} from '../../hooks/useAppStateChange.js';

const PING_TIMEOUT_MS = 5000;

const styles = StyleSheet.create({page: {pointerEvents: 'none'}});

/** Hosts a session page for `client`, and replaces the page if its process dies or stops answering. */
export const SessionPage = ({client, style}) => {
    const {SessionView} = useServices();
    const [generation, setGeneration] = useState(0);
    const viewRef = useRef(null);
    const connectionRef = useRef(null);

    const replacePage = () => setGeneration((current) => (current === generation ? current + 1 : current));

    useEffect(() => {
        connectionRef.current = client.connect({
            postMessage: (text) => viewRef.current?.postMessage(text),
            requestFocus: () => viewRef.current?.requestFocus(),
        });

        return connectionRef.current.disconnect;
    }, [client, generation]);

    // After a long time in the background a web view can be dead without having said so.
    useAppStateChange((isActive) => {
        if (isActive && client.isConnected()) {
            const timer = setTimeout(replacePage, PING_TIMEOUT_MS);
            const cancelTimer = () => clearTimeout(timer);

            client.call('getDiagnostics').then(cancelTimer, cancelTimer);
        }
    });

    return (
        <View style={[styles.page, style]}>
            <SessionView key={generation} ref={viewRef} onMessage={(text) => connectionRef.current.receiveMessage(text)} onTerminate={replacePage} />
        </View>
    );
};
