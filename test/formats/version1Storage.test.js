import {randomUUID} from 'node:crypto';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {createPurchasesStandIn} from '../../dev/standIns/purchases.js';
import {createRecordsStandIn} from '../../dev/standIns/records.js';
import {createBackupDirectory} from '../../platform/backupDirectory.js';
import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {getBindings} from '../../src/lib/controls/gamepad/bindings.js';
import {computeLayout} from '../../src/lib/controls/layout.js';
import {describeHistoryEntry} from '../../src/lib/saves/describeHistoryEntry.js';
import {createSyncEngine} from '../../src/lib/sync/syncEngine.js';
import {selectAllGames} from '../../src/reducers/games.js';
import {readBatterySave} from '../../src/reducers/saves.js';
import {loadEntry, openGame} from '../../src/reducers/session.js';
import {selectSyncRecords, syncRecordUpdated} from '../../src/reducers/syncLedger.js';
import {startRuntime} from '../../src/runtime.js';
import {startSimulatedPage} from '../support/sessionHarness.js';
import {SAVING_ROMS} from './sampleRoms.js';
// A whole Android device as release 1.0.0 left it, less the ROMs. Never regenerate it: if a test here fails, add a migration.
// Each game was saved to slot 1 with its counter at 10, and quit at 20. The GBA game's slot 1 was then deleted.
import storage from './version1Storage.json';

const GAME_IDS = Object.keys(SAVING_ROMS);

/** Launches the app on those of the sample's record keys and file paths that `isIncluded` accepts. */
const launchApp = async (isIncluded = () => true) => {
    const files = createFilesStandIn();
    const records = createRecordsStandIn();
    const listIncludedEntries = (values) => Object.entries(values).filter(([name]) => isIncluded(name));

    await records.setMany(Object.fromEntries(listIncludedEntries(storage.records)));
    await Promise.all(listIncludedEntries(storage.files).map(([path, base64]) => files.writeBase64(path, base64)));
    await Promise.all(GAME_IDS.map((gameId) => files.writeBytes(`games/${gameId}/game.rom`, SAVING_ROMS[gameId].rom)));

    const cloud = createBackupDirectory({files, createId: randomUUID});
    const {store, services} = await startRuntime({files, records, cloud, createId: randomUUID, purchases: createPurchasesStandIn(), notify: () => {}});

    return {...services, store};
};

/** Opens the game, and resolves to a function that reads its counter. */
const playGame = async ({session, store}, gameId) => {
    const page = await startSimulatedPage(session);

    await store.dispatch(openGame(gameId));

    return () => page.session.commands.readMemory(SAVING_ROMS[gameId].counterAddress, 1)[0];
};

const runSyncPass = ({cloud, files, saveStore, store}) =>
    createSyncEngine({
        cloud,
        files,
        saveStore,
        ledger: {
            getRecords: (gameId) => selectSyncRecords(store.getState(), gameId),
            setRecord: async (gameId, key, record) => store.dispatch(syncRecordUpdated({gameId, key, record})),
        },
        getGames: () => selectAllGames(store.getState()),
        isGameOpen: () => false,
        now: Date.now,
    }).runPass();

// Keeps the runtime's own sync from starting.
beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.clearAllTimers());

test.each(GAME_IDS)('the %s game resumes from its autosave', async (gameId) => {
    const readCounter = await playGame(await launchApp(), gameId);

    expect(readCounter()).toBe(20);
});

test.each(GAME_IDS)("the newer of the %s game's two battery saves is read", async (gameId) => {
    const {store} = await launchApp();

    expect((await store.dispatch(readBatterySave(gameId)))[0]).toBe(20);
});

test.each([
    ['a slot', 'gbc', 'listSaves'],
    ['a deleted slot in the history', 'gba', 'listHistory'],
])('%s loads', async (_name, gameId, listMethodName) => {
    const app = await launchApp();
    const readCounter = await playGame(app, gameId);

    await app.store.dispatch(loadEntry((await app.saveStore[listMethodName](gameId)).find(({key}) => key === 'slot1')));

    expect(readCounter()).toBe(10);
});

test('each of the 14 reasons in the history has its own description', async () => {
    const {saveStore} = await launchApp();

    expect(new Set((await saveStore.listHistory('gbc')).map(describeHistoryEntry).filter(Boolean)).size).toBe(14);
});

test('a custom layout still has A on the left', async () => {
    const profile = (await launchApp()).store.getState().controlProfile;
    const {controls} = computeLayout({width: 390, height: 844, insets: {top: 0, right: 0, bottom: 0, left: 0}, system: 'gb', profile});

    expect(controls.find(({id}) => id === 'a').x).toBeLessThan(130);
});

test('a gamepad map still swaps A and B', async () => {
    expect(getBindings((await launchApp()).store.getState().controlProfile.gamepadMap)).toMatchObject({a: 'button0', b: 'button1'});
});

test('the ledger and the backup still agree, so nothing is transferred', async () => {
    const app = await launchApp();
    const transferSpies = [jest.spyOn(app.cloud, 'get'), jest.spyOn(app.cloud, 'put')];

    expect(await runSyncPass(app)).toMatchObject({uploadCount: 0, downloadCount: 0, error: null});
    expect(transferSpies.flatMap(({mock}) => mock.calls)).toEqual([]);
});

test('a new save continues the stored replica', async () => {
    const app = await launchApp();
    const getVersion = () => selectSyncRecords(app.store.getState(), 'gbc').battery.version;
    const {replicaId, vector} = getVersion();

    await app.saveStore.writeSave('gbc', 'battery', encodeBatteryFile(new Uint8Array(8192)));
    await runSyncPass(app);

    expect(getVersion().vector).toEqual({[replicaId]: vector[replicaId] + 1});
});

test('a new install gets every save but the deleted one from the backup directory', async () => {
    const app = await launchApp((name) => name.startsWith('backup/') || GAME_IDS.some((gameId) => name === `games/${gameId}`));
    const listKeys = async (gameId) => (await app.saveStore.listSaves(gameId)).map(({key}) => key).sort();

    await runSyncPass(app);

    expect({gbc: await listKeys('gbc'), gba: await listKeys('gba')}).toEqual({gbc: ['battery', 'slot0', 'slot1'], gba: ['battery', 'slot0']});
});
