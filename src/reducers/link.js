import {createSlice} from '@reduxjs/toolkit';
import {describeReason} from '../lib/link/describeLink.js';
import {IDLE_LINK_SESSION, LINK_STATE} from '../lib/link/linkSession.js';
import {isFeatureUnlocked} from '../lib/pro/limits.js';
import {selectIsPro} from './entitlement.js';
import {selectAllGames, selectGame} from './games.js';
import {selectSession} from './session.js';

/** The LinkSession record, as the link controller last reported it. It is never stored. */
const linkSlice = createSlice({
    name: 'link',
    initialState: IDLE_LINK_SESSION,
    reducers: {linkSessionChanged: (_state, {payload: linkSession}) => linkSession},
});

const {linkSessionChanged} = linkSlice.actions;

export const linkReducer = linkSlice.reducer;

export const selectLinkSession = (state) => state.link;
export const selectIsLinkUnlocked = (state) => isFeatureUnlocked('link', selectIsPro(state));

/** Mirrors the controller's record, and tells the player why a link dropped. */
export const connectLink =
    () =>
    (dispatch, _getState, {linkController, notify}) =>
        linkController.subscribe((linkSession) => {
            dispatch(linkSessionChanged(linkSession));

            if (linkSession.state === LINK_STATE.DROPPED) {
                notify({tone: 'warning', ...describeReason(linkSession)});
            }
        });

export const startLinkSearch =
    (role) =>
    async (_dispatch, getState, {linkController}) => {
        const state = getState();

        if (selectIsLinkUnlocked(state)) {
            await linkController.startSearch(role, selectGame(state, selectSession(state).gameId), selectAllGames(state));
        }
    };

/** Returns to idle from any state but linked. */
export const cancelLinkSetup =
    () =>
    (_dispatch, getState, {linkController}) => {
        if (selectLinkSession(getState()).state !== LINK_STATE.LINKED) {
            linkController.endLink();
        }
    };
