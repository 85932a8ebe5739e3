import {createSelector, createSlice} from '@reduxjs/toolkit';
import {bindInput} from '../lib/controls/gamepad/bindings.js';
import {DEFAULT_CONTROL_PROFILE} from '../lib/controls/profile.js';
import {isLayoutUnlocked, isSkinUnlocked} from '../lib/pro/limits.js';
import {selectIsPro} from './entitlement.js';

const controlProfileSlice = createSlice({
    name: 'controlProfile',
    initialState: DEFAULT_CONTROL_PROFILE,
    reducers: {
        updateControlProfile: (state, {payload: changes}) => {
            Object.assign(state, changes);
        },
        saveCustomPositions: (state, {payload: {orientation, positions}}) => {
            Object.assign(state.customPositions[orientation], positions);
        },
        resetCustomPositions: (state, {payload: orientation}) => {
            state.customPositions[orientation] = {};
        },
        bindGamepadInput: (state, {payload: {actionId, inputId}}) => {
            state.gamepadMap = bindInput(state.gamepadMap, actionId, inputId);
        },
        resetGamepadMap: (state) => {
            state.gamepadMap = {};
        },
    },
});

export const {updateControlProfile, saveCustomPositions, resetCustomPositions, bindGamepadInput, resetGamepadMap} = controlProfileSlice.actions;

export const controlProfileReducer = controlProfileSlice.reducer;

const selectControlProfile = (state) => state.controlProfile;

/** The profile with the free limits applied. The stored choices are untouched, so they return when Pro is restored. */
export const selectEffectiveProfile = createSelector([selectControlProfile, selectIsPro], (profile, isPro) => ({
    ...profile,
    skinId: isSkinUnlocked(profile.skinId, isPro) ? profile.skinId : DEFAULT_CONTROL_PROFILE.skinId,
    layout: isLayoutUnlocked(profile.layout, isPro) ? profile.layout : DEFAULT_CONTROL_PROFILE.layout,
}));
