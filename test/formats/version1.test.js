import {createRecordsStandIn} from '../../dev/standIns/records.js';
import {createCore} from '../../modules/cores/index.js';
import {decodeBatteryFile} from '../../src/database/batteryFile.js';
import {createRecordStore} from '../../src/database/recordStore.js';
import {decodeStateExport} from '../../src/database/stateExport.js';
import {decodeStateFile} from '../../src/database/stateFile.js';
import {decodeCloudFile} from '../../src/lib/sync/cloudFile.js';
import {PERSISTED_SLICES, rootReducer} from '../../src/reducers/index.js';
import {decodeProgress} from '../../src/session/agent/progress.js';
import {SAMPLE_ROMS} from './sampleRoms.js';
// What players have stored. Never regenerate them: if a test here fails, add a migration.
import samples from './version1.json';
import earlySamples from './version1EarlyState.json';

const EXPECTED_BATTERY_SAVE = new Uint8Array(512).fill(7);

test('records open', async () => {
    const records = createRecordsStandIn();

    await records.setMany(samples.records);

    expect(await createRecordStore(records, PERSISTED_SLICES).loadState(rootReducer(undefined, {type: 'test/start'}))).toMatchObject({
        games: {g1: {title: 'Sample', filePath: 'games/g1/game.rom'}},
        cheats: {g1: {entries: [{lines: ['010900C0'], enabled: true}]}},
        controlProfile: {skinId: 3, layout: 'onehanded'},
        entitlement: {pro: true},
        printOuts: {p1: {savedToPhotos: true}},
        settings: {theme: 2, rewindSeconds: 45},
        syncLedger: {g1: {battery: {isWritten: true}}},
    });
});

test('a battery save opens', () => {
    expect(decodeBatteryFile(samples.battery)).toEqual(EXPECTED_BATTERY_SAVE);
});

test.each(Object.keys(SAMPLE_ROMS))('a %s state saved at frame 20 runs on from there', (system) => {
    const {rom, counterAddress} = SAMPLE_ROMS[system];
    const core = createCore(system);

    core.load(rom);
    core.loadState(decodeStateFile(core, samples.states[system]).snapshot);

    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
        core.runFrame();
    }

    expect(core.inspect().peek(counterAddress)).toBe(25);
});

test('a state that names a single battery save opens with that as its lineage', () => {
    const core = createCore('gb');

    core.load(SAMPLE_ROMS.gb.rom);

    expect(decodeStateFile(core, earlySamples.state).batteryLineage).toEqual(['2791cde00133d1f2']);
});

test('an exported state opens', () => {
    expect(decodeStateExport(samples.stateExport).save).toMatchObject({base64: samples.states.gb, screenshotBase64: 'AAAA'});
});

test('AI progress opens', () => {
    expect(decodeProgress('gb', samples.aiProgress).stepCount).toBe(1234);
});

test('a cloud file opens', () => {
    expect(decodeBatteryFile(decodeCloudFile(samples.cloudFile.name, samples.cloudFile.text).save.base64)).toEqual(EXPECTED_BATTERY_SAVE);
});
