import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {buildDemo} from '../support/demoCartridges.js';
import {GAME_ID} from '../support/playerHarness.js';
import {startDevices} from './linkHarness.js';

const MODE_OPTIONS = {mirrored: [{}, {}], transfer: [{}, {cartridgeId: 'moss-hollow'}]};

const countTicks = (seconds) => Math.round((seconds * 1000) / FRAME_DURATION_MS);

const startLinked = async (...deviceOptions) => {
    const devices = await startDevices(...deviceOptions);

    await devices.playLinked();

    return devices;
};

/** Resolves to the frames that the game on `device` runs in `tickCount` ticks. */
const countFrames = async ({runTicks}, device, tickCount) => {
    const initialCount = device.readVariable('frameCount', 2);

    await runTicks(tickCount);

    return device.readVariable('frameCount', 2) - initialCount;
};

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.clearAllTimers());

describe.each(Object.entries(MODE_OPTIONS))('in %s mode', (_mode, deviceOptions) => {
    test('a silent peer is dropped within 3 seconds', async () => {
        const {host, guest, runUntil} = await startLinked(...deviceOptions);

        guest.link.options.set({isWirelessOn: false});

        expect(await runUntil(() => host.getLink().state === 'dropped')).toBeLessThan(3000);
    });

    test('a game that was waiting for the peer runs on unplugged after a drop', async () => {
        const devices = await startLinked(...deviceOptions);
        const {host, guest, runUntil} = devices;

        guest.link.options.set({isWirelessOn: false});
        await host.session.call('setButtons', 'touch', BUTTON.START);
        await runUntil(() => host.getLink().state === 'dropped');

        expect(await countFrames(devices, host, 10)).toBe(10);
        expect(host.readVariable('message', 2)).toBe(buildDemo('coin-duel').symbols.unlinkedMessage);
    });

    test('pausing one game pauses the other until it resumes', async () => {
        const devices = await startLinked(...deviceOptions);
        const {host, guest, runUntil} = devices;

        await guest.session.call('pause');
        await runUntil(() => host.getLink().isPeerPaused);
        expect(await countFrames(devices, host, 10)).toBe(0);
        await guest.session.call('resume');

        expect(await countFrames(devices, host, 10)).toBeGreaterThanOrEqual(10);
    });
});

describe('a link', () => {
    test('a peer that announced a pause may be silent for a minute', async () => {
        const {host, guest, runTicks} = await startLinked();

        await guest.session.call('pause');
        await runTicks(1);
        guest.link.options.set({isWirelessOn: false});
        await runTicks(countTicks(59));
        expect(host.getLink().state).toBe('linked');
        await runTicks(countTicks(2));

        expect(host.getLink().state).toBe('dropped');
    });

    test('a page that is hidden on the Link screen announces a pause', async () => {
        const {host, guest, acceptLink, runTicks} = await startDevices();

        await acceptLink();
        guest.page.session.emit('hide');
        await runTicks(1);
        guest.link.options.set({isWirelessOn: false});
        await runTicks(countTicks(10));

        expect(host.getLink().state).toBe('linked');
    });

    test.each([
        ['unlinks', ({linkController}) => linkController.endLink()],
        ['unloads the game', ({session}) => session.call('unloadGame')],
        ['quits', ({page}) => page.terminate()],
    ])('the partner is told when a player %s', async (_name, leave) => {
        const {host, guest, runTicks} = await startLinked();

        await leave(guest);
        await runTicks(1);

        expect([host.getLink().state, guest.getLink().state]).toEqual(['dropped', 'idle']);
        expect(host.notices).toMatchObject([{title: 'Tablet left'}]);
    });

    test.each([
        ['setSpeed', 4],
        ['setRewinding', true],
    ])('%s has no effect', async (commandName, parameter) => {
        const {host} = await startLinked();

        await host.session.call(commandName, parameter);

        expect(host.page.session.getState()).toBe('running');
    });

    test('the same two devices can link again after a drop', async () => {
        const {host, guest, playLinked, runTicks} = await startLinked({cartridgeId: 'dusk-duel'});

        await host.session.call('pause');
        await guest.session.call('pause');
        guest.linkController.endLink();
        await runTicks(1);
        await playLinked();
        await runTicks(70);

        expect(host.getLink()).toMatchObject({state: 'linked', mode: 'mirrored'});
    });
});

describe('mirrored machines', () => {
    const createCoinCheat = () => {
        const address = Buffer.from(Uint16Array.of(buildDemo('moss-hollow').symbols.coins).buffer).toString('hex');

        return {format: 'gameshark', lines: [`0163${address}`], enabled: true};
    };

    test('a difference between the devices drops the link', async () => {
        const {host, guest, runUntil} = await startLinked({cartridgeId: 'moss-hollow'});

        guest.page.session.game.core.setCheats([createCoinCheat()]);
        await runUntil(() => host.getLink().state === 'dropped');

        expect(host.getLink().reason).toBe('stateMismatch');
    });

    test("a cheat runs on both devices, in its owner's game only", async () => {
        const {host, guest, playLinked, runTicks} = await startDevices({cartridgeId: 'moss-hollow'});

        await guest.session.call('setCheats', [createCoinCheat()]);
        await playLinked();
        await runTicks(70);

        expect([host.getLink().state, host.readVariable('coins'), guest.readVariable('coins')]).toEqual(['linked', 0, 0x63]);
    });

    test("each device stores its own game's save and never the partner's", async () => {
        const {host, guest, runTicks} = await startLinked({libraryIds: ['moss-hollow']}, {cartridgeId: 'moss-hollow', libraryIds: ['coin-duel']});
        const writeSpies = ['writeBytes', 'writeBase64'].map((methodName) => jest.spyOn(host.files, methodName));

        await guest.session.call('setButtons', 'touch', BUTTON.RIGHT);
        await runTicks(40);
        await guest.session.call('setButtons', 'touch', 0);
        await runTicks(80);

        expect((await guest.saveStore.listSaves(GAME_ID)).map(({key}) => key)).toContain('battery');
        expect(writeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    });

    test('the input delay grows until a 150 ms round trip runs at full speed', async () => {
        const devices = await startLinked();

        devices.host.link.options.set({delayMs: 75});
        devices.guest.link.options.set({delayMs: 75});
        await devices.runTicks(200);

        expect(await countFrames(devices, devices.host, 60)).toBeGreaterThanOrEqual(59);
    });
});
