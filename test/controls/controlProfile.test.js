import {configureStore} from '@reduxjs/toolkit';
import {
    controlProfileReducer,
    resetCustomPositions,
    saveCustomPositions,
    selectEffectiveProfile,
    updateControlProfile,
} from '../../src/reducers/controlProfile.js';
import {entitlementReducer, entitlementVerified} from '../../src/reducers/entitlement.js';

const grantPro = () => entitlementVerified({pro: true, purchaseToken: 'token'});
const revokePro = () => entitlementVerified({pro: false, purchaseToken: ''});
const chooseProOptions = () => updateControlProfile({skinId: 5, layout: 'spacious'});

const getProfileAfter = (...actions) => {
    const store = configureStore({reducer: {controlProfile: controlProfileReducer, entitlement: entitlementReducer}});

    actions.forEach((action) => store.dispatch(action));

    return selectEffectiveProfile(store.getState());
};

test('the second skin is free', () => {
    expect(getProfileAfter(updateControlProfile({skinId: 2})).skinId).toBe(2);
});

test('locked choices fall back to free ones when Pro ends', () => {
    expect(getProfileAfter(grantPro(), chooseProOptions(), revokePro())).toMatchObject({skinId: 1, layout: 'classic'});
});

test('locked choices return when Pro is restored', () => {
    const profile = getProfileAfter(grantPro(), chooseProOptions(), revokePro(), updateControlProfile({opacity: 60}), grantPro());

    expect(profile).toMatchObject({skinId: 5, layout: 'spacious'});
});

test('arranging a system with no shoulder buttons keeps their positions', () => {
    const profile = getProfileAfter(
        saveCustomPositions({orientation: 'portrait', positions: {a: {x: 0.1, y: 0.1}, l: {x: 0.2, y: 0.2}}}),
        saveCustomPositions({orientation: 'portrait', positions: {a: {x: 0.9, y: 0.9}}}),
    );

    expect(profile.customPositions.portrait).toEqual({a: {x: 0.9, y: 0.9}, l: {x: 0.2, y: 0.2}});
});

test('Reset clears only one orientation', () => {
    const positions = {a: {x: 0.5, y: 0.5}};
    const profile = getProfileAfter(
        saveCustomPositions({orientation: 'portrait', positions}),
        saveCustomPositions({orientation: 'landscape', positions}),
        resetCustomPositions('portrait'),
    );

    expect(profile.customPositions).toEqual({portrait: {}, landscape: positions});
});
