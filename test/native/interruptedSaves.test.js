import {randomUUID} from 'node:crypto';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {createFiles} from '../../platform/files.js';
import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../../src/database/saveEntry.js';
import {createSaveStore} from '../../src/database/saveStore.js';
import BlobUtil, {setUpDevice} from './doubles/blobUtil.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));

const MUTATING_CALLS = ['writeFile', 'mv', 'mkdir', 'unlink'];
const SLOT_KEY = 'slot1';

const [OLDER_SAVE, OLD_SAVE, NEW_SAVE] = [1, 2, 3].map((value) => encodeBatteryFile(new Uint8Array(512).fill(value)));

const addScreenshot = (key, save) => (key === BATTERY_KEY ? save : {...save, screenshotBase64: 'AAAAAAAA'});

const SAVE_KINDS = [
    {name: 'a battery save', key: BATTERY_KEY},
    {name: 'a battery save after a state load', key: BATTERY_KEY, options: {archiveReason: SAVE_REASON.BEFORE_LOAD}},
    {name: 'an autosave', key: AUTOSAVE_KEY},
    {name: 'overwriting a slot', key: SLOT_KEY},
    {name: 'a history copy', key: BATTERY_KEY, run: (store, gameId) => store.archiveSave(gameId, BATTERY_KEY, SAVE_REASON.BEFORE_CHEAT)},
    {name: 'deleting a slot', key: SLOT_KEY, isDeletion: true, run: (store, gameId) => store.deleteSave(gameId, SLOT_KEY)},
    {name: 'retiring slot 0', key: AUTOSAVE_KEY, isDeletion: true, run: (store, gameId) => store.deleteSave(gameId, AUTOSAVE_KEY)},
];

const openStore = () => createSaveStore({files: createFiles(), createId: randomUUID});

/**
 * Runs `operation` with a fault at the mutating call numbered `faultIndex`, and resolves to whether it got that far.
 * A faulty write leaves part of its data. After a 'crash' no later call has any effect; a 'short write' reports success.
 */
const runWithFault = async (faultKind, faultIndex, operation) => {
    const random = xoroshiro128plus(faultIndex);
    let callCount = 0;

    const spies = MUTATING_CALLS.map((callName) => {
        const originalCall = BlobUtil.fs[callName];

        return jest.spyOn(BlobUtil.fs, callName).mockImplementation(async (path, data, encoding) => {
            const callIndex = callCount++;

            if (callIndex === faultIndex && callName === 'writeFile') {
                await originalCall(path, data.slice(0, 4 * uniformInt(random, 0, data.length / 4 - 1)), encoding);

                return faultKind === 'short write' ? undefined : Promise.reject(new Error('ENOSPC'));
            }

            const isFailing = faultKind === 'crash' ? callIndex >= faultIndex : callIndex === faultIndex;

            return isFailing ? Promise.reject(new Error('EIO')) : originalCall(path, data, encoding);
        });
    });

    await Promise.allSettled([operation()]);
    spies.forEach((spy) => spy.mockRestore());

    return callCount > faultIndex;
};

describe.each(['ios', 'android'])('on %s', (platformName) => {
    setUpDevice(platformName);

    describe.each(['crash', 'error', 'short write'])('with a fault of kind "%s" at each step', (faultKind) => {
        test.each(SAVE_KINDS)('$name leaves the old or the new save whole', async ({key, options, isDeletion, run}) => {
            const runOperation = run ?? ((store, gameId) => store.writeSave(gameId, key, addScreenshot(key, NEW_SAVE), options));
            let wasInterrupted = true;

            for (let faultIndex = 0; wasInterrupted; faultIndex++) {
                const gameId = `game-${faultIndex}`;

                await openStore().writeSave(gameId, key, addScreenshot(key, OLDER_SAVE));
                await openStore().writeSave(gameId, key, addScreenshot(key, OLD_SAVE));
                wasInterrupted = await runWithFault(faultKind, faultIndex, () => runOperation(openStore(), gameId));

                const restartedStore = openStore();
                const historySaves = await Promise.all((await restartedStore.listHistory(gameId)).map(restartedStore.readEntry));
                const currentSave = await restartedStore.readSave(gameId, key);
                const survivingSave = isDeletion ? (currentSave ?? historySaves[0]) : currentSave;

                expect(wasInterrupted || faultIndex > 0).toBe(true);
                expect([OLD_SAVE.base64, NEW_SAVE.base64]).toContain(survivingSave.base64);
            }
        });
    });
});
