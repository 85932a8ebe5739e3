import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {BUTTON, COMMAND} from '../../src/lib/controls/buttons.js';
import {FACE_STATE} from '../../src/lib/watch/watchClient.js';
import {SESSION_STATE} from '../../src/session/sessionState.js';
import {buildDemo} from '../support/appDriver.js';
import {decodePng} from '../support/decodePng.js';
import {startWatchSimulation} from './watchSimulation.js';

const {rom, system, symbols} = buildDemo('moss-hollow');

let simulation;

const readVariable = (name) => simulation.getSession().game.core.inspect().peek(symbols[name]);

const holdOnWatch = (mask) => {
    simulation.setButtons(mask);

    return simulation.runFor(120);
};

const dropLink = () => {
    simulation.watch.options.set({status: WATCH_STATUS.OUT_OF_REACH});

    return simulation.runFor(500);
};

beforeEach(async () => {
    simulation = await startWatchSimulation({rom, system});
    await simulation.runFor(300);
});

test("a paused game leaves the phone's exact picture on the watch", async () => {
    await simulation.client.call('pause');
    await simulation.runFor(600);

    const {state, png} = simulation.getView();

    expect(state).toBe(FACE_STATE.PAUSED);
    expect(decodePng(png).rgbaPixels.join()).toBe(simulation.getSession().picture.getCurrent().rgbaPixels.join());
});

test('a tap of no duration makes the game jump once, though its own messages are lost', async () => {
    simulation.watch.options.set({lossPercent: 100});
    simulation.setButtons(BUTTON.A);
    simulation.setButtons(0);
    simulation.watch.options.set({lossPercent: 0});
    await simulation.runFor(300);

    expect(readVariable('jumpCount')).toBe(1);
});

test("the watch's buttons merge with touch and gamepad", async () => {
    await simulation.client.call('setButtons', 'touch', BUTTON.B);
    await simulation.client.call('setButtons', 'gamepad', BUTTON.UP);
    await holdOnWatch(BUTTON.RIGHT);

    expect(readVariable('joypad')).toBe(BUTTON.B | BUTTON.UP | BUTTON.RIGHT);
});

test("a dropped link releases only the watch's buttons", async () => {
    await simulation.client.call('setButtons', 'touch', BUTTON.B);
    await holdOnWatch(BUTTON.RIGHT);
    await dropLink();

    expect(readVariable('joypad')).toBe(BUTTON.B);
});

test('a dropped link ends a rewind', async () => {
    await holdOnWatch(COMMAND.REWIND);

    expect(simulation.getSession().getState()).toBe(SESSION_STATE.REWINDING);

    await dropLink();

    expect(simulation.getSession().getState()).toBe(SESSION_STATE.RUNNING);
});

test('stopping releases the buttons and returns the watch to waiting', async () => {
    await holdOnWatch(BUTTON.RIGHT);
    simulation.stopStreaming();
    await simulation.runFor(120);

    expect(readVariable('joypad')).toBe(0);
    expect(simulation.getView().state).toBe(FACE_STATE.WAITING);
});

test('input from another stream is ignored', async () => {
    const input = {streamId: 'other', sequence: 9, masks: [BUTTON.LEFT], frameSequence: 1, pictureSequence: 0, ackDelayMs: 0, pictureWidth: 300};

    simulation.watch.phone.sendInput(input);
    await simulation.runFor(120);

    expect(readVariable('joypad')).toBe(0);
});

test('the watch plays on in a page that replaces a dead one', async () => {
    await simulation.replacePage();
    await simulation.runFor(300);
    await holdOnWatch(BUTTON.LEFT);

    expect(readVariable('joypad')).toBe(BUTTON.LEFT);
});
