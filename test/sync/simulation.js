import assert from 'node:assert/strict';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {createMemoryStore} from '../../dev/standIns/keyValueStores.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../../src/database/saveEntry.js';
import {createSimulatedDevice} from './simulatedDevice.js';

const STEP_COUNT = 60;
const MAX_SETTLE_ROUND_COUNT = 20;
const MAX_CLOCK_SKEW_MS = 60_000;
const WRITTEN_KEYS = [BATTERY_KEY, AUTOSAVE_KEY, 'slot1', 'slot2'];

/** Runs a pass in which every write to the ledger, the disk or the cloud fails from the one numbered `crashIndex`, then restarts. */
const runCrashingPass = async (device, crashIndex) => {
    const writingCalls = [
        [device.ledger, 'setRecord'],
        [device.files, 'move'],
        [device.cloud, 'put'],
        [device.cloud, 'remove'],
    ].map(([service, methodName]) => ({service, methodName, originalMethod: service[methodName]}));
    let callCount = 0;

    for (const {service, methodName, originalMethod} of writingCalls) {
        service[methodName] = (...parameters) => (callCount++ < crashIndex ? originalMethod(...parameters) : Promise.reject(new Error('Crashed')));
    }

    await device.runPass();
    writingCalls.forEach(({service, methodName, originalMethod}) => Object.assign(service, {[methodName]: originalMethod}));
    device.restart();
};

const runPassWithLateListing = async (device, isListed) => {
    const {list} = device.cloud;

    device.cloud.list = async () => (await list()).filter(isListed);
    await device.runPass();
    device.cloud.list = list;
};

const syncUntilSettled = async (devices) => {
    for (const device of devices) {
        device.cloud.options.set({isOnline: true, isFailing: false});
        device.isGameOpen = false;
    }

    for (let round = 0, quietRoundCount = 0; quietRoundCount < 2; round++) {
        const results = await Promise.all(devices.map((device) => device.runPass()));

        assert(round < MAX_SETTLE_ROUND_COUNT, `Sync did not settle: ${results.map(({error}) => error?.message)}`);
        quietRoundCount = results.every(({uploadCount, downloadCount}) => uploadCount + downloadCount === 0) ? quietRoundCount + 1 : 0;
    }
};

/**
 * Three devices with skewed clocks play, delete, crash and sync at random. Throws unless they then agree,
 * and every save that no player replaced or deleted is still in use or kept as the loser of a conflict.
 */
export const runSchedule = async (seed) => {
    const random = xoroshiro128plus(seed);
    const pickInteger = (limit) => uniformInt(random, 0, limit - 1);
    const pickItem = (items) => items[pickInteger(items.length)];
    const cloudStore = createMemoryStore();
    const requiredContentIds = new Set();
    let time = MAX_CLOCK_SKEW_MS;

    const devices = ['A', 'B', 'C'].map((deviceName) => {
        const skewMs = pickInteger(MAX_CLOCK_SKEW_MS);

        return createSimulatedDevice(deviceName, cloudStore, () => time - skewMs);
    });

    const writeRandomSave = async (device) => {
        const key = pickItem(WRITTEN_KEYS);

        requiredContentIds.delete((await device.getContentIds())[key]);
        requiredContentIds.add((await device.writeSave(key, time)).entry.contentId);
    };

    const deleteRandomSlot = async (device) => requiredContentIds.delete((await device.deleteSave(`slot${1 + pickInteger(4)}`))?.contentId);

    const actions = [
        writeRandomSave,
        writeRandomSave,
        writeRandomSave,
        deleteRandomSlot,
        (device) => device.runPass(),
        (device) => device.syncFully(),
        () => Promise.all(devices.map((device) => device.runPass())),
        (device) => runCrashingPass(device, pickInteger(8)),
        (device) => runPassWithLateListing(device, () => pickInteger(2) === 0),
        (device) => device.cloud.options.set({isOnline: pickInteger(3) > 0, isFailing: pickInteger(3) === 0}),
        (device) => Object.assign(device, {isGameOpen: pickInteger(3) === 0}),
    ];

    await Promise.all(devices.map((device) => device.importGame(0, 'game')));

    for (let step = 0; step < STEP_COUNT; step++) {
        time += 1000;
        await pickItem(actions)(pickItem(devices));
    }

    await syncUntilSettled(devices);

    const [agreedSaves, ...otherSaves] = await Promise.all(devices.map((device) => device.getContentIds()));
    const historyEntries = (await Promise.all(devices.map((device) => device.listHistory()))).flat();
    const keptContentIds = [
        ...Object.values(agreedSaves),
        ...historyEntries.filter(({reason}) => reason === SAVE_REASON.CONFLICT).map(({contentId}) => contentId),
    ];

    otherSaves.forEach((saves) => assert.deepEqual(saves, agreedSaves));
    requiredContentIds.forEach((contentId) => assert(keptContentIds.includes(contentId), `Save ${contentId} was lost with seed ${seed}`));
};
