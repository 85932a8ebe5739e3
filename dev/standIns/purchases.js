import {createNanoEvents} from 'nanoevents';
import {PURCHASE_STATUS} from '../../src/interfaces/purchases.js';
import {createMemoryStore} from './keyValueStores.js';
import {createOptions} from './options.js';

const TOKEN_KEY = 'purchaseToken';

/**
 * Devices that share `accountStore` are signed in to the same store account.
 * As with a real store, a device knows of a purchase made elsewhere only after Restore.
 */
export const createPurchasesStandIn = ({accountStore = createMemoryStore(), deviceName = 'phone'} = {}) => {
    const options = createOptions({nextOutcome: PURCHASE_STATUS.PURCHASED, isStoreReachable: true});
    const emitter = createNanoEvents();
    const receiptKey = `receipt/${deviceName}`;

    const assertReachable = () => {
        if (!options.get().isStoreReachable) {
            throw new Error('The store is unreachable');
        }
    };

    const getEntitlement = async () => {
        assertReachable();

        const purchaseToken = ((await accountStore.get(receiptKey)) && (await accountStore.get(TOKEN_KEY))) ?? '';

        return {pro: purchaseToken !== '', purchaseToken};
    };

    const restore = async () => {
        assertReachable();
        await accountStore.put(receiptKey, true);

        return getEntitlement();
    };

    const completePurchase = async () => {
        await accountStore.put(TOKEN_KEY, crypto.randomUUID());

        return restore();
    };

    const buyPro = async () => {
        assertReachable();

        const status = options.get().nextOutcome;

        return {status, purchaseToken: status === PURCHASE_STATUS.PURCHASED ? (await completePurchase()).purchaseToken : ''};
    };

    const getPrice = async () => {
        assertReachable();

        return '£4.99';
    };

    const refundPurchase = async () => {
        await accountStore.delete(TOKEN_KEY);
        emitter.emit('change', await getEntitlement());
    };

    return {
        getPrice,
        getEntitlement,
        buyPro,
        restore,
        subscribe: (listener) => emitter.on('change', listener),
        options,
        approvePurchase: async () => emitter.emit('change', await completePurchase()),
        refundPurchase,
    };
};
