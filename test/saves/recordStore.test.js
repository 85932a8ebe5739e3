import {createRecordsStandIn} from '../../dev/standIns/records.js';
import {createRecordStore} from '../../src/database/recordStore.js';

const SLICES = {singletonNames: ['settings'], collectionNames: ['games']};
const DEFAULT_STATE = {settings: {volume: 100}, games: {}};

let records;
let recordStore;

const saveState = (changes) => recordStore.saveState(() => ({...DEFAULT_STATE, ...changes}));
const reloadState = (defaultState = DEFAULT_STATE) => createRecordStore(records, SLICES).loadState(defaultState);

beforeEach(async () => {
    records = createRecordsStandIn();
    recordStore = createRecordStore(records, SLICES);
    await recordStore.loadState(DEFAULT_STATE);
});

test('a field added since the record was stored takes its default', async () => {
    await saveState({settings: {volume: 40}});

    expect((await reloadState({settings: {volume: 100, lcdGrid: true}})).settings).toEqual({volume: 40, lcdGrid: true});
});

test('a removed game stays removed', async () => {
    await saveState({games: {a: {title: 'A'}, b: {title: 'B'}}});
    await saveState({games: {b: {title: 'B'}}});

    expect((await reloadState()).games).toEqual({b: {title: 'B'}});
});

test('only a changed record is written', async () => {
    const unchangedGame = {title: 'A'};

    await saveState({games: {a: unchangedGame}});
    jest.spyOn(records, 'setMany');
    await saveState({games: {a: unchangedGame, b: {title: 'B'}}});

    expect(Object.keys(records.setMany.mock.lastCall[0])).toEqual(['games/b']);
});

test('a failed write is retried by the next one', async () => {
    const games = {a: {title: 'A'}};

    jest.spyOn(records, 'setMany').mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(saveState({games})).rejects.toThrow('disk is full');
    await saveState({games});

    expect((await reloadState()).games).toEqual(games);
});

test('a record of a later version is refused by name', async () => {
    await records.setMany({settings: JSON.stringify({version: 99, data: {}})});

    await expect(reloadState()).rejects.toThrow('Record "settings" has format version 99');
});
