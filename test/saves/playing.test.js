import {decodeBatteryFile, encodeBatteryFile} from '../../src/database/batteryFile.js';
import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../../src/database/saveEntry.js';
import {DAMAGED_SAVE} from '../../src/database/saveFile.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {importBatterySave, readBatterySave, restoreHistoryEntry} from '../../src/reducers/saves.js';
import {loadEntry, pauseAndSave, restartGame} from '../../src/reducers/session.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

const TOTAL_OFFSET = 2;

let player;

const readStoredTotal = async () => (await player.store.dispatch(readBatterySave(GAME_ID)))?.[TOTAL_OFFSET];

const findHistoryEntry = async (key, reason) => (await player.saveStore.listHistory(GAME_ID)).find((entry) => entry.key === key && entry.reason === reason);

const readArchivedTotal = async (reason) =>
    decodeBatteryFile((await player.saveStore.readEntry(await findHistoryEntry(BATTERY_KEY, reason))).base64)[TOTAL_OFFSET];

const createDemoSave = (total) => Uint8Array.from({...Buffer.from('CW'), [TOTAL_OFFSET]: total, length: 8192});

/** Plays until the demo game writes its save. */
const collectCoin = async () => {
    const startTotal = player.readVariable('savedTotal');

    await player.session.call('setButtons', 'touch', BUTTON.RIGHT);

    for (let tick = 0; player.readVariable('savedTotal') === startTotal; tick++) {
        expect(tick).toBeLessThan(600);
        await player.page.runTicks(1);
    }

    await player.session.call('setButtons', 'touch', 0);
};

const collectCoinAndWait = async () => {
    await collectCoin();
    await player.page.runSeconds(1);
};

const saveSlot = async (slot) => (await player.session.call('saveSlot', slot)).entry;

describe('on a real core', () => {
    beforeEach(async () => {
        player = await startPlayer();
        await player.page.runTicks(20);
    });

    test('an in-game save survives a crash one second later', async () => {
        await collectCoinAndWait();
        await player.reopenGame();
        await player.page.runTicks(20);

        expect(player.readVariable('savedTotal')).toBe(1);
    });

    test('opening a game resumes from slot 0', async () => {
        const expectedFrameCount = player.readVariable('frameCount', 4);

        await player.store.dispatch(pauseAndSave());
        await player.reopenGame();

        expect(player.readVariable('frameCount', 4)).toBe(expectedFrameCount);
    });

    describe('when the battery save changed after slot 0', () => {
        beforeEach(async () => {
            await collectCoinAndWait();
            await player.store.dispatch(pauseAndSave());
            await player.saveStore.writeSave(GAME_ID, BATTERY_KEY, {...encodeBatteryFile(createDemoSave(40)), updatedAt: 1});
            await player.reopenGame();
            await player.page.runTicks(20);
        });

        test('the game boots from the battery save', () => {
            expect(player.readVariable('savedTotal')).toBe(40);
        });

        test('slot 0 is offered', async () => {
            await player.notices.at(-1).action.onPress();

            expect(player.readVariable('coins')).toBe(1);
        });
    });

    describe('after loading a state that is older than the battery save', () => {
        beforeEach(async () => {
            const entry = await saveSlot(1);

            await collectCoin();
            await collectCoin();
            await player.store.dispatch(loadEntry(entry));
        });

        test('the newer battery save stays, even through an autosave', async () => {
            await player.page.runSeconds(1);
            await player.store.dispatch(pauseAndSave());

            expect(await readStoredTotal()).toBe(2);
        });

        test('the newer battery save goes to the history when the game saves again', async () => {
            await collectCoinAndWait();

            expect([await readStoredTotal(), await readArchivedTotal(SAVE_REASON.BEFORE_LOAD)]).toEqual([1, 2]);
        });

        test('it also goes to the history when that happens after a relaunch', async () => {
            await player.store.dispatch(pauseAndSave());
            await player.reopenGame();
            await collectCoinAndWait();

            expect(await readArchivedTotal(SAVE_REASON.BEFORE_LOAD)).toBe(2);
        });

        test('Undo returns to the moment before', async () => {
            await player.session.call('undoLoadState');

            expect(player.readVariable('coins')).toBe(2);
        });

        test('the moment before is in the history', async () => {
            await player.store.dispatch(pauseAndSave());
            await player.store.dispatch(loadEntry(await findHistoryEntry(AUTOSAVE_KEY, SAVE_REASON.BEFORE_LOAD)));

            expect(player.readVariable('coins')).toBe(2);
        });
    });

    test('rewinding past an unwritten in-game save does not destroy it', async () => {
        await collectCoin();
        await player.page.runTicks(15);
        await player.session.call('setRewinding', true);
        await player.page.runSeconds(1);
        await player.store.dispatch(pauseAndSave());

        expect(await readStoredTotal()).toBe(1);
    });

    test('rewinding in the middle of an in-game save does not make the unfinished save current', async () => {
        await collectCoinAndWait();
        await collectCoin();
        await player.session.call('setRewinding', true);
        await player.page.runSeconds(1);

        expect([await readStoredTotal(), await readArchivedTotal(SAVE_REASON.BEFORE_REWIND)]).toEqual([1, 2]);
    });

    test('Undo of a load also undoes an in-game save made since', async () => {
        const entry = await saveSlot(1);

        await collectCoin();
        await collectCoinAndWait();
        await player.store.dispatch(loadEntry(entry));
        await collectCoinAndWait();
        await player.session.call('undoLoadState');
        await player.store.dispatch(pauseAndSave());

        expect(await readStoredTotal()).toBe(2);
    });

    test('slot 0 repairs a battery save whose newest file was torn', async () => {
        await collectCoinAndWait();
        await collectCoinAndWait();
        await player.store.dispatch(pauseAndSave());
        await player.files.writeBytes((await player.saveStore.readSave(GAME_ID, BATTERY_KEY)).path, new Uint8Array(0));
        await player.reopenGame();
        await player.page.runSeconds(1);

        expect(await readStoredTotal()).toBe(2);
    });

    test('a pause sends both saves even if the app never replies', async () => {
        const requestedKeys = [];

        player.session.setHandler('writeSave', ({key}) => new Promise(() => requestedKeys.push(key)));
        await collectCoin();
        await player.session.call('pause');
        await player.page.runTicks(1);

        expect(requestedKeys).toEqual([BATTERY_KEY, AUTOSAVE_KEY]);
    });

    test('a game opened at an outdated autosave loads it', async () => {
        await player.session.call('autosave');

        const initialEntry = await player.saveStore.readSave(GAME_ID, AUTOSAVE_KEY);

        await collectCoinAndWait();
        await player.reopenGame({initialEntry});

        expect(player.notices.at(-1).title).toBe('State loaded');
    });

    test('the later of two overlapping imports is the one that runs', async () => {
        await Promise.all([10, 77].map((total) => player.store.dispatch(importBatterySave({gameId: GAME_ID, bytes: createDemoSave(total)}))));
        await player.session.call('resume');
        await player.page.runTicks(20);

        expect(player.readVariable('savedTotal')).toBe(77);
    });

    test('a save imported during play replaces the running game, which boots cold', async () => {
        await collectCoin();
        await player.store.dispatch(importBatterySave({gameId: GAME_ID, bytes: createDemoSave(77)}));
        await player.session.call('resume');
        await player.page.runSeconds(1.5);

        expect([player.readVariable('coins'), player.readVariable('savedTotal'), await readStoredTotal()]).toEqual([0, 77, 77]);
    });

    test('the save from before an import can be restored', async () => {
        await collectCoinAndWait();
        await player.store.dispatch(importBatterySave({gameId: GAME_ID, bytes: createDemoSave(77)}));
        await player.store.dispatch(restoreHistoryEntry({gameId: GAME_ID, entry: await findHistoryEntry(BATTERY_KEY, SAVE_REASON.BEFORE_IMPORT)}));

        expect(await readStoredTotal()).toBe(1);
    });

    test('a damaged state is rejected and leaves the running game alone', async () => {
        const entry = await saveSlot(1);
        const bytes = await player.files.readBytes(entry.path);

        await player.files.writeBytes(entry.path, bytes.subarray(0, bytes.length - 10));
        await collectCoin();

        await expect(player.store.dispatch(loadEntry(entry))).rejects.toMatchObject({code: DAMAGED_SAVE});
        expect(player.readVariable('coins')).toBe(1);
    });

    test('an autosave that the core refuses is kept in the history', async () => {
        const otherPlayer = await startPlayer({cartridgeId: 'meadow-hop'});
        const refusedSave = await otherPlayer.saveStore.readEntry((await otherPlayer.session.call('saveSlot', 1)).entry);

        await player.saveStore.writeSave(GAME_ID, AUTOSAVE_KEY, refusedSave);
        await player.reopenGame();

        expect(await findHistoryEntry(AUTOSAVE_KEY, SAVE_REASON.OVERWRITTEN)).toMatchObject({contentId: refusedSave.contentId});
    });

    test("another game's state is rejected", async () => {
        const {base64} = await player.saveStore.readEntry(await saveSlot(1));
        const otherPlayer = await startPlayer({cartridgeId: 'meadow-hop'});

        await expect(otherPlayer.session.call('loadState', base64)).rejects.toMatchObject({code: DAMAGED_SAVE});
    });

    test('Restart boots cold from the in-game save', async () => {
        await collectCoin();
        await player.page.runTicks(1);
        await player.store.dispatch(restartGame(GAME_ID));
        await player.page.runTicks(20);

        expect([player.readVariable('coins'), player.readVariable('savedTotal')]).toEqual([0, 1]);
    });

    describe('with a full disk', () => {
        beforeEach(async () => {
            await collectCoinAndWait();
            player.files.options.set({isDiskFull: true});
            await collectCoinAndWait();
        });

        test('the player is told', () => {
            expect(player.notices.at(-1).message).toMatch(/out of storage/);
        });

        test('the earlier save stays', async () => {
            expect(await readStoredTotal()).toBe(1);
        });

        test('the save is written once there is space', async () => {
            player.files.options.set({isDiskFull: false});
            player.page.advanceClock(5000);
            await player.page.runTicks(5);

            expect(await readStoredTotal()).toBe(2);
        });
    });
});

test('a game that never stops writing its save still has it stored within five seconds', async () => {
    const createWritingCore = (system) => {
        const core = createStandInCore(system);

        return {...core, runFrame: () => ({...core.runFrame(), batteryChanged: true}), batterySave: () => createDemoSave(9)};
    };

    player = await startPlayer({createCore: createWritingCore});
    await player.page.runSeconds(5);

    expect(await readStoredTotal()).toBe(9);
});

test('slot 0 is written within each autosave interval', async () => {
    player = await startPlayer({createCore: createStandInCore, settings: {autosaveSeconds: 30}});
    await player.page.runSeconds(60);

    expect((await player.saveStore.readSave(GAME_ID, AUTOSAVE_KEY)).sequence).toBe(2);
});
