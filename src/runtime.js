import {configureStore} from '@reduxjs/toolkit';
import {createRecordStore} from './database/recordStore.js';
import {createSaveStore} from './database/saveStore.js';
import {TEMPORARY_DIRECTORY} from './interfaces/files.js';
import {serveCameraFrames} from './lib/camera/frameTransfer.js';
import {createLinkController} from './lib/link/linkController.js';
import {createSessionClient} from './lib/session/sessionClient.js';
import {describeStorageError} from './lib/text/describeStorageError.js';
import {connectAiPlay} from './reducers/aiPlay.js';
import {entitlementVerified, refreshEntitlement} from './reducers/entitlement.js';
import {PERSISTED_SLICES, rootReducer} from './reducers/index.js';
import {connectLink} from './reducers/link.js';
import {connectPrinter} from './reducers/printOuts.js';
import {refreshSaves} from './reducers/saves.js';
import {connectSession} from './reducers/session.js';
import {startSync} from './reducers/sync.js';

const persistRecords = (store, {flushRecords, notify}) => {
    let isFailing = false;

    store.subscribe(async () => {
        try {
            await flushRecords();
            isFailing = false;
        } catch (error) {
            if (!isFailing) {
                notify({tone: 'error', title: "Your changes couldn't be saved", message: describeStorageError(error)});
            }

            isFailing = true;
        }
    });
};

/** Builds the store on the entry point's services. Resolves to `{store, services}`, with the app's own services added. */
export const startRuntime = async (platformServices) => {
    const recordStore = createRecordStore(platformServices.records, PERSISTED_SLICES);
    const session = createSessionClient();
    const services = {
        ...platformServices,
        saveStore: createSaveStore(platformServices),
        session,
        linkController: createLinkController({...platformServices, session}),
        flushRecords: () => recordStore.saveState(store.getState),
    };
    const store = configureStore({
        reducer: rootReducer,
        preloadedState: await recordStore.loadState(rootReducer(undefined, {type: 'runtime/start'})),
        // Both checks walk the whole state after every action, which stalls a large library.
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    });

    await services.files.remove(TEMPORARY_DIRECTORY);
    persistRecords(store, services);
    store.dispatch(connectSession());
    store.dispatch(connectAiPlay());
    store.dispatch(connectPrinter());
    serveCameraFrames(services);
    store.dispatch(connectLink());
    services.saveStore.subscribe((gameId) => store.dispatch(refreshSaves(gameId)));
    services.purchases.subscribe((entitlement) => store.dispatch(entitlementVerified(entitlement)));
    store.dispatch(refreshEntitlement());

    return {store, services: {...services, syncScheduler: startSync(store, services)}};
};
