import {configureStore} from '@reduxjs/toolkit';
import {createPurchasesStandIn} from '../../dev/standIns/purchases.js';
import {buyPro, entitlementReducer, refreshEntitlement, restorePurchase, selectIsPro} from '../../src/reducers/entitlement.js';

let purchases;
let store;

beforeEach(() => {
    purchases = createPurchasesStandIn();
    store = configureStore({
        reducer: {entitlement: entitlementReducer},
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({thunk: {extraArgument: {purchases}}}),
    });
});

test.each([
    ['purchased', true],
    ['cancelled', false],
    ['pending', false],
])('a purchase that ends as %s gives Pro: %s', async (nextOutcome, expectedIsPro) => {
    purchases.options.set({nextOutcome});
    await store.dispatch(buyPro());

    expect(selectIsPro(store.getState())).toBe(expectedIsPro);
});

test('an unreachable store never revokes Pro', async () => {
    await store.dispatch(buyPro());
    purchases.options.set({isStoreReachable: false});
    await store.dispatch(refreshEntitlement());
    await store.dispatch(restorePurchase());

    expect(selectIsPro(store.getState())).toBe(true);
});

test('a refund made while the app was closed is found at the next refresh', async () => {
    await store.dispatch(buyPro());
    await purchases.refundPurchase();
    await store.dispatch(refreshEntitlement());

    expect(selectIsPro(store.getState())).toBe(false);
});
