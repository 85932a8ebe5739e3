// modules/store-kit-purchases over one App Store account, with StoreKit 2's documented behavior.
import {createNanoEvents} from 'nanoevents';
import {PURCHASE_STATUS} from '../../../src/interfaces/purchases.js';

/** Returns the native module, and the `store` through which a test acts as the App Store. */
export const createStoreKitDouble = () => {
    const emitter = createNanoEvents();
    const options = {nextOutcome: PURCHASE_STATUS.PURCHASED, isStoreReachable: true};
    let accountTransaction = null;
    let cachedTransaction = null;

    const assertReachable = () => {
        if (!options.isStoreReachable) {
            throw new Error('StoreKitError.networkError');
        }
    };

    const purchaseOnAccount = () => {
        accountTransaction = {id: '2000000000000001', isRevoked: false};
    };

    const deliverUpdate = () => {
        cachedTransaction = accountTransaction;
        emitter.emit('onTransactionUpdate');
    };

    const nativeModule = {
        addListener: (eventName, listener) => ({remove: emitter.on(eventName, listener)}),

        // It reads the device's cache, so it also resolves offline.
        getLatestTransaction: async () => cachedTransaction,

        getDisplayPrice: async () => {
            assertReachable();

            return '£4.99';
        },

        purchaseProduct: async () => {
            assertReachable();

            if (options.nextOutcome !== PURCHASE_STATUS.PURCHASED) {
                return {status: options.nextOutcome};
            }

            purchaseOnAccount();
            cachedTransaction = accountTransaction;

            return {status: PURCHASE_STATUS.PURCHASED, transaction: cachedTransaction};
        },

        syncTransactions: async () => {
            assertReachable();
            cachedTransaction = accountTransaction;
        },
    };

    const store = {
        setOptions: (changes) => Object.assign(options, changes),
        purchaseOnOtherDevice: purchaseOnAccount,

        approvePurchase: () => {
            purchaseOnAccount();
            deliverUpdate();
        },

        refundPurchase: () => {
            accountTransaction = {...accountTransaction, isRevoked: true};
            deliverUpdate();
        },
    };

    return {nativeModule, store};
};
