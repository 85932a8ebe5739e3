import {createGamepadReading} from '../../dev/standIns/gamepad.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {createGamepadFeature} from '../../src/session/gamepadFeature.js';
import {startPlayer} from '../support/playerHarness.js';
import {createStandInCore} from '../support/standInCore.js';

const PAD_BUTTON = {A: 1, TURBO_A: 3, REWIND: 6, FAST_FORWARD: 7, MENU: 11};

const startPlayerWithGamepad = async ({isConfigured = true} = {}) => {
    const getGamepads = jest.fn(() => [null]);
    const {page, session: client} = await startPlayer({createCore: createStandInCore});
    const {configureGamepad} = createGamepadFeature({...page.session, host: {getGamepads}});
    const setInput = jest.spyOn(page.session.game.core, 'setInput');

    const setGamepads = async (gamepads) => {
        getGamepads.mockReturnValue(gamepads);
        await page.runTicks(12);
    };

    if (isConfigured) {
        configureGamepad({});
    }

    return {
        client,
        getGamepads,
        setGamepads,
        getStatus: page.session.getStatus,
        getFrameMasks: () => setInput.mock.calls.flat(),
        holdButtons: (...heldButtons) => setGamepads([createGamepadReading({heldButtons})]),
    };
};

test('the Gamepad API is untouched until the app has configured the page', async () => {
    const player = await startPlayerWithGamepad({isConfigured: false});

    await player.holdButtons(PAD_BUTTON.A);

    expect(player.getGamepads).not.toHaveBeenCalled();
});

test('a press reaches the core on the same tick', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons(PAD_BUTTON.A);

    expect(player.getFrameMasks()[0]).toBe(BUTTON.A);
});

test('two pads act as one', async () => {
    const player = await startPlayerWithGamepad();

    await player.setGamepads([createGamepadReading({heldButtons: [PAD_BUTTON.A]}), createGamepadReading({index: 1, axes: [1, 0]})]);

    expect(player.getFrameMasks().at(-1)).toBe(BUTTON.A | BUTTON.RIGHT);
});

test('turbo presses and releases the button while it is held', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons(PAD_BUTTON.TURBO_A);

    expect(player.getFrameMasks().join('')).toMatch(/10+1+0/);
});

test('rewind lasts while its button is held', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons(PAD_BUTTON.REWIND);
    expect(player.getStatus().state).toBe('rewinding');

    await player.holdButtons();
    expect(player.getStatus().state).toBe('running');
});

test('holding fast forward advances one speed step', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons(PAD_BUTTON.FAST_FORWARD);

    expect(player.getStatus().speed).toBe(2);
});

test('Menu pauses, and a second press asks the app to resume', async () => {
    const player = await startPlayerWithGamepad();
    const onResume = jest.fn();

    player.client.on('gamepadResume', onResume);
    await player.holdButtons(PAD_BUTTON.MENU);
    await player.holdButtons();
    await player.holdButtons(PAD_BUTTON.MENU);

    expect(player.getStatus().state).toBe('paused');
    expect(onResume).toHaveBeenCalledTimes(1);
});

test('a button held through a pause is released', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons(PAD_BUTTON.A);
    await player.client.call('pause');
    await player.client.call('resume');
    await player.setGamepads([createGamepadReading({heldButtons: [PAD_BUTTON.A], axes: [1, 0]})]);

    expect(player.getFrameMasks().at(-1)).toBe(BUTTON.RIGHT);
});

test('a disconnect pauses the game', async () => {
    const player = await startPlayerWithGamepad();

    await player.holdButtons();
    await player.setGamepads([null]);

    expect(player.getStatus().state).toBe('paused');
});
