import {readBatterySave} from '../../src/reducers/saves.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

const SAVE_BYTE_LENGTH = 128 * 1024;
const FRAME_COST_WITHOUT_IDLE_TIME_MS = 15;

let player;
let savedValue;

const saveInGame = (value) => {
    savedValue = value;
    player.page.session.game.batteryWriter.markChanged();
};

/** The call goes through the page, so every write that the page has sent is stored first. */
const readStoredValue = async () => {
    await player.session.call('getDiagnostics');

    return (await player.store.dispatch(readBatterySave(GAME_ID)))?.[0];
};

// Each test starts with the value 1 captured, but not yet encoded.
beforeEach(async () => {
    const batterySave = () => new Uint8Array(SAVE_BYTE_LENGTH).fill(savedValue);

    player = await startPlayer({createCore: (system) => ({...createStandInCore(system), batterySave})});
    player.page.session.on('frame', () => player.page.advanceClock(FRAME_COST_WITHOUT_IDLE_TIME_MS));
    saveInGame(1);

    while (!player.page.session.idleQueue.hasTasks()) {
        await player.page.runTicks(1);
    }
});

test('the tick that captures a save does not encode it', async () => {
    expect(await readStoredValue()).toBeUndefined();
});

test('it is stored within a fifth of a second, even with no idle time', async () => {
    await player.page.runTicks(12);

    expect(await readStoredValue()).toBe(1);
});

test('pausing stores it with no further tick', async () => {
    await player.session.call('pause');

    expect(await readStoredValue()).toBe(1);
});

test('an error in the core does not lose it', async () => {
    player.page.session.reportError(new Error('Core fault'));

    expect(await readStoredValue()).toBe(1);
});

test('it never overwrites a newer save that was stored at once', async () => {
    saveInGame(2);
    await player.session.call('saveSlot', 1);
    await player.page.runSeconds(1);

    expect(await readStoredValue()).toBe(2);
});
