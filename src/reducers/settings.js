import {createSlice} from '@reduxjs/toolkit';
import {FREE_THEME_ID, isThemeUnlocked} from '../lib/pro/limits.js';
import {DEFAULT_SETTINGS} from '../lib/settings/defaults.js';
import {selectIsPro} from './entitlement.js';

const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        updateSettings: (state, {payload: changes}) => ({...state, ...changes}),
    },
});

export const {updateSettings} = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export const selectSettings = (state) => state.settings;

/** A locked choice stays in the record, so that a restore brings it back. */
export const selectEffectiveThemeId = (state) => (isThemeUnlocked(state.settings.theme, selectIsPro(state)) ? state.settings.theme : FREE_THEME_ID);
