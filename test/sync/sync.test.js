import {createMemoryStore} from '../../dev/standIns/keyValueStores.js';
import {BATTERY_KEY, SAVE_REASON, getSlotKey} from '../../src/database/saveEntry.js';
import {DAMAGED_SAVE} from '../../src/database/saveFile.js';
import {CLOUD_ERROR} from '../../src/interfaces/cloud.js';
import {getGameDirectory} from '../../src/interfaces/files.js';
import {MANUAL_SLOTS} from '../../src/lib/pro/limits.js';
import {createSave, createSimulatedDevice} from './simulatedDevice.js';
import {runSchedule} from './simulation.js';

let cloudStore;
let phone;
let tablet;

const getContentId = (value) => createSave(value).contentId;

const syncBothDevices = async () => {
    await phone.syncFully();
    await tablet.syncFully();
    await tablet.runPass();
    await phone.syncFully();
};

const removeSaveFiles = async (device) => {
    await device.files.remove(`${getGameDirectory(device.games[0].id)}/saves`);
    device.restart();
};

beforeEach(async () => {
    let time = 0;

    cloudStore = createMemoryStore();
    [phone, tablet] = ['Phone', 'Tablet'].map((deviceName) => createSimulatedDevice(deviceName, cloudStore, () => ++time));
    await Promise.all([phone.importGame(), tablet.importGame()]);
});

test('a state arrives with its screenshot and time', async () => {
    const save = {...createSave(1), screenshotBase64: 'AAAA', updatedAt: 1234};

    await phone.saveStore.writeSave(phone.games[0].id, 'slot2', save);
    await syncBothDevices();

    expect(await tablet.saveStore.readSave(tablet.games[0].id, 'slot2')).toMatchObject(save);
});

test('changes made offline merge into one upload, which survives a restart', async () => {
    phone.cloud.options.set({isOnline: false});
    await phone.writeSave(BATTERY_KEY, 1);
    await phone.runPass();
    await phone.writeSave(BATTERY_KEY, 2);
    expect(await phone.runPass()).toMatchObject({uploadCount: 1, error: {code: CLOUD_ERROR.OFFLINE}});

    jest.spyOn(phone.cloud, 'put');
    phone.restart();
    phone.cloud.options.set({isOnline: true});
    await phone.syncFully();

    expect(phone.cloud.put).toHaveBeenCalledTimes(1);
});

test('a superseded version is removed from the cloud', async () => {
    await phone.writeSave(BATTERY_KEY, 1);
    await phone.syncFully();
    await phone.writeSave(BATTERY_KEY, 2);
    await phone.syncFully();

    expect(await cloudStore.getKeys('')).toHaveLength(1);
});

test('a cut-off upload replaces nothing', async () => {
    await phone.writeSave(BATTERY_KEY, 1);
    phone.cloud.options.set({isFailing: true});
    await phone.runPass();

    expect((await tablet.runPass()).error.code).toBe(DAMAGED_SAVE);
    expect(await tablet.getContentIds()).toEqual({});
});

test("a damaged cloud file does not block another device's version of that save", async () => {
    await cloudStore.put(`${phone.games[0].fileHash}_battery_abc_9.cwsync1`, 'truncated');
    await phone.writeSave(BATTERY_KEY, 1);
    await syncBothDevices();

    expect(await tablet.getContentIds()).toEqual({battery: getContentId(1)});
});

describe('once both devices agree', () => {
    beforeEach(async () => {
        await phone.writeSave(BATTERY_KEY, 1);
        await phone.writeSave('slot1', 2);
        await syncBothDevices();
    });

    test('a change on one side is no conflict, even with an older time', async () => {
        await tablet.saveStore.writeSave(tablet.games[0].id, BATTERY_KEY, {...createSave(3), updatedAt: 0});
        await syncBothDevices();

        expect([(await phone.getContentIds()).battery, phone.conflicts]).toEqual([getContentId(3), []]);
    });

    test('the older of two changed states goes to the next free slot on both devices, marked as a conflict', async () => {
        await phone.writeSave('slot1', 3);
        await tablet.writeSave('slot1', 4);
        await syncBothDevices();

        expect(await phone.listSaves()).toEqual(
            expect.arrayContaining([
                expect.objectContaining({key: 'slot1', contentId: getContentId(4)}),
                expect.objectContaining({key: 'slot2', contentId: getContentId(3), reason: SAVE_REASON.CONFLICT}),
            ]),
        );
    });

    test.each([BATTERY_KEY, 'slot1'])('with no free slot, a losing %s is reported and kept in the history', async (key) => {
        await Promise.all(MANUAL_SLOTS.map((slot) => tablet.writeSave(getSlotKey(slot), 100 + slot)));
        await syncBothDevices();
        await phone.writeSave(key, 3);
        await tablet.writeSave(key, 4);
        await syncBothDevices();

        expect(tablet.conflicts).toMatchObject([{keptSlot: null, loser: {deviceName: 'Phone'}}]);
        expect(await tablet.listHistory()).toContainEqual(expect.objectContaining({contentId: getContentId(3), reason: SAVE_REASON.CONFLICT}));
    });

    test('the device whose save lost a conflict is told too', async () => {
        await phone.writeSave(BATTERY_KEY, 3);
        await tablet.writeSave(BATTERY_KEY, 4);
        await syncBothDevices();

        expect(phone.conflicts).toMatchObject([{winner: {deviceName: 'Tablet'}}]);
    });

    test("deleting a damaged slot keeps the cloud's whole copy in the history", async () => {
        await tablet.files.writeBytes((await tablet.saveStore.readSave(tablet.games[0].id, 'slot1')).path, new Uint8Array(0));
        await tablet.deleteSave('slot1');
        await syncBothDevices();

        expect(await tablet.listHistory()).toContainEqual(expect.objectContaining({contentId: getContentId(2), reason: SAVE_REASON.CLOUD_COPY}));
    });

    test('a slot that vanishes is downloaded again, though the history holds what it once overwrote', async () => {
        await tablet.writeSave('slot1', 3);
        await syncBothDevices();
        await removeSaveFiles(tablet);
        await syncBothDevices();

        expect((await tablet.getContentIds()).slot1).toBe(getContentId(3));
    });

    test("a save that vanishes before it is uploaded gives way to the cloud's earlier one", async () => {
        tablet.cloud.options.set({isOnline: false});
        await tablet.writeSave(BATTERY_KEY, 3);
        await tablet.runPass();
        await removeSaveFiles(tablet);
        tablet.cloud.options.set({isOnline: true});
        await tablet.syncFully();

        expect((await tablet.getContentIds()).battery).toBe(getContentId(1));
    });

    describe("and one's saves vanish with no deletion", () => {
        const EXPECTED_CONTENT_IDS = {battery: getContentId(1), slot1: getContentId(2)};

        beforeEach(() => removeSaveFiles(tablet));

        test('they are downloaded again', async () => {
            await syncBothDevices();

            expect(await tablet.getContentIds()).toEqual(EXPECTED_CONTENT_IDS);
        });

        test('they are downloaded once the game is closed', async () => {
            tablet.isGameOpen = true;
            await tablet.syncFully();
            tablet.isGameOpen = false;
            await tablet.runPass();

            expect(await tablet.getContentIds()).toEqual(EXPECTED_CONTENT_IDS);
        });

        test('they are downloaded once a missing game file is back', async () => {
            await tablet.files.remove(tablet.games[0].filePath);
            await tablet.syncFully();
            await tablet.files.writeBytes(tablet.games[0].filePath, new Uint8Array(1));
            await tablet.runPass();

            expect(await tablet.getContentIds()).toEqual(EXPECTED_CONTENT_IDS);
        });

        test("a save made before they are back does not destroy the cloud's copy", async () => {
            tablet.isGameOpen = true;
            await tablet.runPass();
            await tablet.writeSave(BATTERY_KEY, 3);
            await tablet.syncFully();
            tablet.isGameOpen = false;
            await tablet.syncFully();

            expect(await tablet.listHistory()).toContainEqual(expect.objectContaining({key: BATTERY_KEY, contentId: getContentId(1)}));
        });
    });

    test('a deleted slot does not come back', async () => {
        await tablet.deleteSave('slot1');
        await syncBothDevices();

        expect([await phone.getContentIds(), await tablet.getContentIds()]).toEqual(Array(2).fill({battery: getContentId(1)}));
    });

    test('a download waits while its game is open', async () => {
        tablet.isGameOpen = true;
        await phone.writeSave(BATTERY_KEY, 3);
        await syncBothDevices();

        expect((await tablet.getContentIds()).battery).toBe(getContentId(1));
    });

    test('an emptied cloud deletes nothing, and is filled again', async () => {
        await Promise.all((await cloudStore.getKeys('')).map(cloudStore.delete));
        await syncBothDevices();

        expect([(await tablet.listSaves()).length, (await cloudStore.getKeys('')).length]).toEqual([2, 2]);
    });

    describe('and one deletes the game', () => {
        beforeEach(async () => {
            await tablet.files.remove(getGameDirectory(tablet.games[0].id));
            tablet.restart();
            await tablet.runPass();
            tablet.games = [];
            await syncBothDevices();
        });

        test('the other keeps its saves', async () => {
            expect(await phone.listSaves()).toHaveLength(2);
        });

        test('its saves wait, and appear when it is imported again', async () => {
            expect((await tablet.runPass()).missingGameCount).toBe(1);
            await tablet.importGame();
            await tablet.runPass();

            expect(await tablet.getContentIds()).toEqual(await phone.getContentIds());
        });
    });
});

test.each(Array.from({length: 30}, (_, index) => index + 1))('three devices agree and lose nothing on schedule %i', async (seed) => {
    await expect(runSchedule(seed)).resolves.toBeUndefined();
});
