import {randomUUID} from 'node:crypto';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {BATTERY_KEY, SAVE_REASON} from '../../src/database/saveEntry.js';
import {createSaveStore} from '../../src/database/saveStore.js';

const GAME_ID = 'game-1';
const HOUR_MS = 3_600_000;

let files;
let saveStore;
let time;

const createSave = (value, footerValue = 0) => encodeBatteryFile(new Uint8Array(512 + 48).fill(value, 0, 512).fill(footerValue, 512));

const writeBatterySaves = async (count, intervalMs) => {
    for (let index = 0; index < count; index++) {
        time += intervalMs;
        await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(index));
    }
};

beforeEach(() => {
    time = 1000;
    files = createFilesStandIn();
    saveStore = createSaveStore({files, createId: randomUUID, now: () => time});
});

test('the previous battery save is read when the newest is truncated', async () => {
    await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(1));

    const {entry} = await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(2));

    await files.writeBytes(entry.path, new Uint8Array(0));

    expect((await saveStore.readSave(GAME_ID, BATTERY_KEY)).base64).toBe(createSave(1).base64);
});

test('the last save written is read, even after the clock was set back', async () => {
    await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(1));
    time = 5;
    await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(2));

    expect((await saveStore.readSave(GAME_ID, BATTERY_KEY)).base64).toBe(createSave(2).base64);
});

test('a change of the clock footer alone leaves updatedAt as it was', async () => {
    await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(1, 10));
    time = 9000;
    await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(1, 20));

    expect(await saveStore.readSave(GAME_ID, BATTERY_KEY)).toMatchObject({updatedAt: 1000, base64: createSave(1, 20).base64});
});

test('an overwritten slot goes to the history with its screenshot', async () => {
    await saveStore.writeSave(GAME_ID, 'slot1', {...createSave(1), screenshotBase64: 'AAAA'});

    const {archivedEntry} = await saveStore.writeSave(GAME_ID, 'slot1', createSave(2));

    expect(await saveStore.readEntry(archivedEntry)).toMatchObject({...createSave(1), screenshotBase64: 'AAAA', reason: SAVE_REASON.OVERWRITTEN});
});

test('the battery save that was just replaced is in the history', async () => {
    await writeBatterySaves(2, 1000);

    expect(await saveStore.listHistory(GAME_ID)).toMatchObject([{contentId: createSave(0).contentId, reason: SAVE_REASON.EARLIER}]);
});

test('a long run of loads does not push out the moment before the first', async () => {
    for (let index = 0; index < 30; index++) {
        await saveStore.addHistoryEntry(GAME_ID, 'slot0', createSave(index), SAVE_REASON.BEFORE_LOAD);
    }

    expect((await saveStore.listHistory(GAME_ID)).at(-1).contentId).toBe(createSave(0).contentId);
});

test('constant saving does not push out the copy from before a load', async () => {
    await writeBatterySaves(1, 0);

    const entry = await saveStore.archiveSave(GAME_ID, BATTERY_KEY, SAVE_REASON.BEFORE_LOAD);

    await writeBatterySaves(60, 5000);

    expect(await saveStore.listHistory(GAME_ID)).toContainEqual(entry);
});

test('saving the same data again and again does not push out the different save before it', async () => {
    await writeBatterySaves(3, 1000);

    for (let index = 0; index < 8; index++) {
        await saveStore.writeSave(GAME_ID, BATTERY_KEY, createSave(2, index));
    }

    expect(await saveStore.listHistory(GAME_ID)).toContainEqual(expect.objectContaining({contentId: createSave(1).contentId}));
});

describe('after a month of saving', () => {
    beforeEach(() => writeBatterySaves(120, 6 * HOUR_MS));

    test('the history is bounded', async () => {
        expect((await saveStore.listHistory(GAME_ID)).length).toBeLessThanOrEqual(25);
    });

    test('the history reaches back more than a week', async () => {
        expect(time - (await saveStore.listHistory(GAME_ID)).at(-1).updatedAt).toBeGreaterThan(7 * 24 * HOUR_MS);
    });
});

test('a content id cannot place a file outside the game directory', async () => {
    await expect(saveStore.writeSave(GAME_ID, 'slot1', {...createSave(1), contentId: '../../other'})).rejects.toThrow(/valid file name/);
});
