import {useEffectEvent, useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {SESSION_PAGE_HTML} from '../../modules/session-page/build/sessionPage.js';
import {SESSION_VIEW_LABEL} from '../../src/interfaces/sessionView.js';

const TERMINATE_EVENT = 'cartwheel-terminate-page';

// The object that react-native-webview injects before a page's scripts run.
const BRIDGE_SCRIPT = '<script>window.ReactNativeWebView = {postMessage: (text) => parent.postMessage(text, "*")};</script>';
const PAGE_SOURCE = SESSION_PAGE_HTML.replace('</head>', `${BRIDGE_SCRIPT}</head>`);
const FRAME_STYLE = {width: '100%', height: '100%', border: 0, pointerEvents: 'none'};

/** Acts as the system killing the web view's process. */
export const terminateSessionPage = () => window.dispatchEvent(new Event(TERMINATE_EVENT));

/** The browser keeps focus in the app, so its keys are passed on to the page. */
const forwardKey = (event, frameWindow) => {
    const isConsumed = !event.target.matches?.('input, textarea') && !frameWindow.dispatchEvent(new frameWindow.KeyboardEvent(event.type, event));

    if (isConsumed) {
        event.preventDefault();
        event.stopPropagation();
    }
};

export const SessionView = ({ref, onMessage, onTerminate}) => {
    const frameRef = useRef(null);
    const handleMessage = useEffectEvent(onMessage);
    const handleTerminate = useEffectEvent(onTerminate);

    useImperativeHandle(ref, () => ({postMessage: (text) => frameRef.current.contentWindow.postMessage(text, '*'), requestFocus: () => {}}), []);

    // A layout effect, so that the listeners are removed together with the iframe.
    useLayoutEffect(() => {
        const frameWindow = frameRef.current.contentWindow;
        const controller = new AbortController();
        const listenerOptions = {signal: controller.signal, capture: true};

        window.addEventListener('message', (event) => event.source === frameWindow && handleMessage(event.data), listenerOptions);
        window.addEventListener('keydown', (event) => forwardKey(event, frameWindow), listenerOptions);
        window.addEventListener('keyup', (event) => forwardKey(event, frameWindow), listenerOptions);
        window.addEventListener(TERMINATE_EVENT, () => handleTerminate(), listenerOptions);

        return () => controller.abort();
    }, []);

    return <iframe ref={frameRef} title={SESSION_VIEW_LABEL} srcDoc={PAGE_SOURCE} allow="autoplay; gamepad" tabIndex={-1} style={FRAME_STYLE} />;
};
