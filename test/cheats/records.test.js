import {createCloudStandIn} from '../../dev/standIns/cloud.js';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {createRecordsStandIn} from '../../dev/standIns/records.js';
import {SAVE_REASON} from '../../src/database/saveEntry.js';
import {addCheat, updateCheat} from '../../src/reducers/cheatChanges.js';
import {selectGameCheats} from '../../src/reducers/cheats.js';
import {deleteGame, gameAdded} from '../../src/reducers/games.js';
import {importBatterySave} from '../../src/reducers/saves.js';
import {startRuntime} from '../../src/runtime.js';

const GAME_ID = 'game';
const CHEAT_FIELDS = {gameId: GAME_ID, name: '99 lives', format: 'codebreaker', lines: ['32000100 0063']};

const createPlatformServices = () => {
    let idCount = 0;

    return {
        cloud: createCloudStandIn(),
        files: createFilesStandIn(),
        records: createRecordsStandIn(),
        purchases: {subscribe: jest.fn(), getEntitlement: async () => ({pro: false})},
        notify: jest.fn(),
        now: Date.now,
        createId: () => `id${idCount++}`,
    };
};

const startWithSavedGame = async (platformServices = createPlatformServices()) => {
    const {store, services} = await startRuntime(platformServices);

    store.dispatch(gameAdded({id: GAME_ID, system: 'gba', filePath: 'games/game/game.rom'}));
    await store.dispatch(importBatterySave({gameId: GAME_ID, bytes: new Uint8Array(512).fill(7)}));

    return {
        services,
        dispatch: store.dispatch,
        getCheats: () => selectGameCheats(store.getState(), GAME_ID),
        listHistoryReasons: async () => (await services.saveStore.listHistory(GAME_ID)).map(({reason}) => reason),
    };
};

test('an added cheat is on, and is still there after a restart', async () => {
    const platformServices = createPlatformServices();
    const {dispatch} = await startWithSavedGame(platformServices);

    await dispatch(addCheat(CHEAT_FIELDS));

    const {store} = await startRuntime(platformServices);

    expect(selectGameCheats(store.getState(), GAME_ID)).toEqual([{...CHEAT_FIELDS, id: expect.any(String), enabled: true}]);
});

test("only a game's first cheat sends its battery save to the history", async () => {
    const {dispatch, getCheats, listHistoryReasons, services} = await startWithSavedGame();

    await dispatch(addCheat(CHEAT_FIELDS));
    jest.spyOn(services.saveStore, 'archiveSave');
    await dispatch(addCheat(CHEAT_FIELDS));
    await dispatch(updateCheat({gameId: GAME_ID, id: getCheats()[0].id, changes: {enabled: true}}));

    expect(await listHistoryReasons()).toEqual([SAVE_REASON.BEFORE_CHEAT]);
    expect(services.saveStore.archiveSave).not.toHaveBeenCalled();
});

test('no cheat is added when the save cannot be copied first', async () => {
    const {dispatch, getCheats, services} = await startWithSavedGame();

    services.files.options.set({isDiskFull: true});

    await expect(dispatch(addCheat(CHEAT_FIELDS)).unwrap()).rejects.toBeDefined();
    expect(getCheats()).toEqual([]);
});

test('a cheat that cannot be stored is rolled back', async () => {
    const {dispatch, getCheats, services} = await startWithSavedGame();

    jest.spyOn(services.records, 'setMany').mockRejectedValue(new Error('Disk is full'));

    await expect(dispatch(addCheat(CHEAT_FIELDS)).unwrap()).rejects.toMatchObject({message: 'Disk is full'});
    expect(getCheats()).toEqual([]);
});

test('a master code that is added late goes above the cheat that needs it', async () => {
    const {dispatch, getCheats} = await startWithSavedGame();

    await dispatch(addCheat({...CHEAT_FIELDS, name: 'Encrypted', lines: ['01C4E19E 8FC8']}));
    await dispatch(addCheat({...CHEAT_FIELDS, name: 'Master', lines: ['93C0FFEE 0102']}));

    expect(getCheats().map(({name}) => name)).toEqual(['Master', 'Encrypted']);
});

test('deleting a game deletes its cheats', async () => {
    const {dispatch, services} = await startWithSavedGame();

    await dispatch(addCheat(CHEAT_FIELDS));
    expect(await services.records.getAllKeys()).toContain(`cheats/${GAME_ID}`);

    await dispatch(deleteGame(GAME_ID)).unwrap();
    expect(await services.records.getAllKeys()).not.toContain(`cheats/${GAME_ID}`);
});
