import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {createMemoryStore} from '../../dev/standIns/keyValueStores.js';
import {createPurchasesStandIn} from '../../dev/standIns/purchases.js';
import {createPurchases} from '../../platform/purchases.js';
import {PURCHASE_STATUS} from '../../src/interfaces/purchases.js';
import {createStoreKitDouble} from './doubles/storeKit.js';

jest.mock('expo', () => ({requireNativeModule: jest.fn()}));

const ASYNC_METHOD_NAMES = ['getPrice', 'getEntitlement', 'buyPro', 'restore'];
const FREE_ENTITLEMENT = {pro: false, purchaseToken: ''};
const PRO_ENTITLEMENT = {pro: true, purchaseToken: expect.stringMatching(/./)};

const createStandInSubject = () => {
    const accountStore = createMemoryStore();
    const purchases = createPurchasesStandIn({accountStore});
    const otherDevice = createPurchasesStandIn({accountStore, deviceName: 'tablet'});

    return {purchases, store: {...purchases, setOptions: purchases.options.set, purchaseOnOtherDevice: otherDevice.buyPro}};
};

const createAdapterSubject = () => {
    const {nativeModule, store} = createStoreKitDouble();

    requireNativeModule.mockReturnValueOnce(nativeModule);

    return {purchases: createPurchases(), store};
};

describe.each([
    ['stand-in', createStandInSubject],
    ['adapter on iOS', createAdapterSubject],
])('purchases %s', (_name, createSubject) => {
    let purchases;
    let store;

    const waitForEntitlement = () => new Promise((resolve) => purchases.subscribe(resolve));

    beforeEach(() => {
        ({purchases, store} = createSubject());
    });

    test('reports the localized price', async () => {
        expect(await purchases.getPrice()).toBe('£4.99');
    });

    test('reports a free entitlement before any purchase', async () => {
        expect(await purchases.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    test('grants Pro with the token of a completed purchase', async () => {
        const purchase = await purchases.buyPro();
        const entitlement = await purchases.getEntitlement();

        expect(entitlement).toEqual(PRO_ENTITLEMENT);
        expect(purchase).toEqual({status: PURCHASE_STATUS.PURCHASED, purchaseToken: entitlement.purchaseToken});
    });

    test.each([PURCHASE_STATUS.CANCELLED, PURCHASE_STATUS.PENDING])('grants nothing for a %s purchase', async (status) => {
        store.setOptions({nextOutcome: status});

        expect(await purchases.buyPro()).toEqual({status, purchaseToken: ''});
        expect(await purchases.getEntitlement()).toEqual(FREE_ENTITLEMENT);
    });

    test('restores a purchase made on another device', async () => {
        await store.purchaseOnOtherDevice();

        expect(await purchases.restore()).toEqual(PRO_ENTITLEMENT);
    });

    test('notifies subscribers of an approval', async () => {
        const entitlement = waitForEntitlement();

        await store.approvePurchase();

        expect(await entitlement).toEqual(PRO_ENTITLEMENT);
    });

    test('notifies subscribers of a refund', async () => {
        const entitlement = waitForEntitlement();

        await purchases.buyPro();
        await store.refundPurchase();

        expect(await entitlement).toEqual(FREE_ENTITLEMENT);
    });

    test('does not notify a listener that has unsubscribed', async () => {
        const listener = jest.fn();
        const unsubscribe = purchases.subscribe(listener);

        unsubscribe();
        await store.approvePurchase();
        await yieldToEventLoop();

        expect(listener).not.toHaveBeenCalled();
    });

    test.each(ASYNC_METHOD_NAMES)('%s rejects when the store is unreachable', async (methodName) => {
        store.setOptions({isStoreReachable: false});

        await expect(purchases[methodName]()).rejects.toThrow();
    });
});

describe('purchases adapter on Android', () => {
    afterEach(() => jest.restoreAllMocks());

    test.each(ASYNC_METHOD_NAMES)('%s rejects', async (methodName) => {
        jest.replaceProperty(Platform, 'OS', 'android');

        await expect(createPurchases()[methodName]()).rejects.toThrow('Google Play billing is unavailable');
    });
});
