import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {SessionView as StandInSessionView, terminateSessionPage} from '../../../dev/standIns/SessionView.js';
import {SessionView} from '../../../platform/SessionView.js';
import {webViewCommands, WEB_VIEW_TEST_ID} from '../doubles/webView.js';

jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => require('../doubles/webView.js').nativeComponentModule);

const TERMINATION_EVENT_NAME = Platform.select({ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone'});

const createProps = () => ({ref: createRef(), onMessage: jest.fn(), onTerminate: jest.fn()});
const getNativeProps = () => screen.getByTestId(WEB_VIEW_TEST_ID).props;

const renderStandIn = (props, onPageMessage) => {
    const frameWindow = {postMessage: (text) => onPageMessage(text)};
    const eventTarget = new EventTarget();

    Object.assign(window, {addEventListener: eventTarget.addEventListener.bind(eventTarget), dispatchEvent: eventTarget.dispatchEvent.bind(eventTarget)});
    render(<StandInSessionView {...props} />, {createNodeMock: () => ({contentWindow: frameWindow})});

    return {
        html: screen.root.props.srcDoc,
        postMessage: (data) => window.dispatchEvent(Object.assign(new Event('message'), {data, source: frameWindow})),
        terminate: terminateSessionPage,
    };
};

const renderAdapter = (props, onPageMessage) => {
    webViewCommands.postMessage.mockImplementation((_view, text) => onPageMessage(text));
    render(<SessionView {...props} />);

    return {
        html: getNativeProps().newSource.html,
        postMessage: (data) => getNativeProps().onMessage({nativeEvent: {data}}),
        terminate: () => act(() => getNativeProps()[TERMINATION_EVENT_NAME]({nativeEvent: {}})),
    };
};

describe.each([
    ['stand-in', renderStandIn],
    [`adapter on ${Platform.OS}`, renderAdapter],
])('SessionView %s', (_name, renderSubject) => {
    let props;
    let onPageMessage;
    let page;

    beforeEach(() => {
        props = createProps();
        onPageMessage = jest.fn();
        page = renderSubject(props, onPageMessage);
    });

    test('loads the session page, whose policy forbids the network', () => {
        expect(page.html).toContain("default-src 'none'");
    });

    test("passes the page's messages to onMessage", () => {
        page.postMessage('from page');

        expect(props.onMessage.mock.calls).toEqual([['from page']]);
    });

    test('posts messages to the page', () => {
        props.ref.current.postMessage('from app');

        expect(onPageMessage.mock.calls).toEqual([['from app']]);
    });

    test("calls onTerminate when the page's process dies", () => {
        page.terminate();

        expect(props.onTerminate).toHaveBeenCalledTimes(1);
    });
});

test('the adapter forwards requestFocus to the native view', () => {
    const props = createProps();

    render(<SessionView {...props} />);
    props.ref.current.requestFocus();

    expect(webViewCommands.requestFocus).toHaveBeenCalledTimes(1);
});

test.each([
    ['leaves the status bar to the app', {autoManageStatusBarEnabled: false}],
    ['makes no Safe Browsing lookup', {fraudulentWebsiteWarningEnabled: false}],
    ['plays sound without a tap', {mediaPlaybackRequiresUserAction: false}],
])('the native view %s', (_name, expectedProps) => {
    render(<SessionView {...createProps()} />);

    expect(getNativeProps()).toMatchObject(expectedProps);
});
