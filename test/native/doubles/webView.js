// The native side of react-native-webview. The library's own JavaScript runs above it.
import {jest} from '@jest/globals';
import {createElement, useImperativeHandle} from 'react';

export const WEB_VIEW_TEST_ID = 'native-web-view';

export const webViewCommands = {postMessage: jest.fn(), requestFocus: jest.fn()};

const NativeWebView = ({ref, ...props}) => {
    useImperativeHandle(ref, () => ({}), []);

    return createElement('RNCWebView', {...props, testID: WEB_VIEW_TEST_ID});
};

export const nativeComponentModule = {__esModule: true, default: NativeWebView, Commands: webViewCommands};
