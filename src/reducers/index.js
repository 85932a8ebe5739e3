import {combineReducers} from '@reduxjs/toolkit';
import {aiPlayReducer} from './aiPlay.js';
import {cheatsReducer} from './cheats.js';
import {controlProfileReducer} from './controlProfile.js';
import {entitlementReducer} from './entitlement.js';
import {gamesReducer} from './games.js';
import {importsReducer} from './imports.js';
import {linkReducer} from './link.js';
import {printOutsReducer} from './printOuts.js';
import {savesReducer} from './saves.js';
import {sessionReducer} from './session.js';
import {settingsReducer} from './settings.js';
import {syncReducer} from './sync.js';
import {syncLedgerReducer} from './syncLedger.js';
import {watchReducer} from './watch.js';

export const rootReducer = combineReducers({
    aiPlay: aiPlayReducer,
    cheats: cheatsReducer,
    controlProfile: controlProfileReducer,
    entitlement: entitlementReducer,
    games: gamesReducer,
    imports: importsReducer,
    link: linkReducer,
    printOuts: printOutsReducer,
    saves: savesReducer,
    session: sessionReducer,
    settings: settingsReducer,
    sync: syncReducer,
    syncLedger: syncLedgerReducer,
    watch: watchReducer,
});

export const PERSISTED_SLICES = {
    singletonNames: ['controlProfile', 'entitlement', 'settings'],
    collectionNames: ['cheats', 'games', 'syncLedger', 'printOuts'],
};
