import {requireNativeModule} from 'expo';
import {Platform} from 'react-native';
import {PURCHASE_STATUS} from '../src/interfaces/purchases.js';

/** A non-consumable product in App Store Connect. */
const PRO_PRODUCT_ID = 'app.cartwheel.pro';

const FREE_ENTITLEMENT = {pro: false, purchaseToken: ''};

// The next launch reads the entitlement again.
const ignoreStoreError = () => {};

const createStoreKitPurchases = () => {
    const storeKit = requireNativeModule('StoreKitPurchases');

    const getPrice = () => storeKit.getDisplayPrice(PRO_PRODUCT_ID);

    const getEntitlement = async () => {
        const transaction = await storeKit.getLatestTransaction(PRO_PRODUCT_ID);

        if (!transaction) {
            // StoreKit also reports no transaction when it is offline with an empty cache. The price request rejects in that case.
            await getPrice();

            return FREE_ENTITLEMENT;
        }

        return transaction.isRevoked ? FREE_ENTITLEMENT : {pro: true, purchaseToken: transaction.id};
    };

    const buyPro = async () => {
        const {status, transaction} = await storeKit.purchaseProduct(PRO_PRODUCT_ID);

        return {status, purchaseToken: status === PURCHASE_STATUS.PURCHASED ? transaction.id : ''};
    };

    const restore = async () => {
        await storeKit.syncTransactions();

        return getEntitlement();
    };

    const subscribe = (listener) => {
        const subscription = storeKit.addListener('onTransactionUpdate', () => getEntitlement().then(listener, ignoreStoreError));

        return () => subscription.remove();
    };

    return {getPrice, getEntitlement, buyPro, restore, subscribe};
};

const createUnavailablePurchases = () => {
    const rejectCall = () => Promise.reject(new Error('Google Play billing is unavailable: the app does not include the Play Billing Library'));

    return {getPrice: rejectCall, getEntitlement: rejectCall, buyPro: rejectCall, restore: rejectCall, subscribe: () => () => {}};
};

export const createPurchases = () => (Platform.OS === 'ios' ? createStoreKitPurchases() : createUnavailablePurchases());
