import {configureStore} from '@reduxjs/toolkit';
import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {createSessionClient} from '../../src/lib/session/sessionClient.js';
import {describeWatch} from '../../src/lib/watch/describeWatch.js';
import {entitlementReducer, entitlementVerified} from '../../src/reducers/entitlement.js';
import {sessionClosed} from '../../src/reducers/session.js';
import {selectIsStreaming, startStreaming, watchReducer} from '../../src/reducers/watch.js';

const tryStreaming = (pro) => {
    const store = configureStore({
        reducer: {entitlement: entitlementReducer, watch: watchReducer},
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({thunk: {extraArgument: {session: createSessionClient()}}}),
    });

    store.dispatch(entitlementVerified({pro}));
    store.dispatch(startStreaming());

    return store;
};

test.each([true, false])('streaming starts only with Pro (pro: %s)', (pro) => {
    expect(selectIsStreaming(tryStreaming(pro).getState())).toBe(pro);
});

test.each([
    ['a refund', entitlementVerified({pro: false})],
    ['quitting the game', sessionClosed()],
])('%s stops streaming', (_name, action) => {
    const store = tryStreaming(true);

    store.dispatch(action);

    expect(selectIsStreaming(store.getState())).toBe(false);
});

test.each([
    [{status: null}, 'Looking for your watch'],
    [{status: WATCH_STATUS.OUT_OF_REACH, isStreaming: true}, 'Waiting for your watch'],
    [{status: WATCH_STATUS.NOT_INSTALLED, isStreaming: true}, "Cartwheel isn't on your watch"],
    [{status: WATCH_STATUS.OUT_OF_REACH, isStreaming: true, report: {isConnected: true}}, 'Streaming to your watch'],
])('%j reads "%s"', (state, expectedTitle) => {
    expect(describeWatch(state).title).toBe(expectedTitle);
});
