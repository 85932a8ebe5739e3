import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import {PURCHASE_STATUS} from '../interfaces/purchases.js';

const entitlementSlice = createSlice({
    name: 'entitlement',
    initialState: {pro: false, purchaseToken: '', verifiedAt: null},
    reducers: {
        entitlementVerified: {
            prepare: ({pro, purchaseToken}) => ({payload: {pro, purchaseToken, verifiedAt: Date.now()}}),
            reducer: (_state, {payload}) => payload,
        },
    },
});

export const {entitlementVerified} = entitlementSlice.actions;
export const entitlementReducer = entitlementSlice.reducer;

export const selectIsPro = (state) => state.entitlement.pro;

// A store error rejects each thunk before it dispatches, so being offline never revokes Pro.
export const refreshEntitlement = createAsyncThunk('entitlement/refresh', async (_argument, {dispatch, extra: {purchases}}) => {
    dispatch(entitlementVerified(await purchases.getEntitlement()));
});

export const buyPro = createAsyncThunk('entitlement/buy', async (_argument, {dispatch, extra: {purchases}}) => {
    const {status, purchaseToken} = await purchases.buyPro();

    if (status === PURCHASE_STATUS.PURCHASED) {
        dispatch(entitlementVerified({pro: true, purchaseToken}));
    }

    return status;
});

export const restorePurchase = createAsyncThunk('entitlement/restore', async (_argument, {dispatch, extra: {purchases}}) => {
    const entitlement = await purchases.restore();

    dispatch(entitlementVerified(entitlement));

    return entitlement.pro;
});
