import {inflateRawSync} from 'node:zlib';
import {createLinkStandIn} from '../../dev/standIns/link.js';
import {createCore} from '../../modules/cores/index.js';
import {SAVE_REASON} from '../../src/database/saveEntry.js';
import {PROTOCOL_VERSION} from '../../src/lib/link/protocol.js';
import {entitlementVerified} from '../../src/reducers/entitlement.js';
import {restartGame} from '../../src/reducers/session.js';
import {buildDemo} from '../support/demoCartridges.js';
import {GAME_ID} from '../support/playerHarness.js';
import {startSimulatedPage} from '../support/sessionHarness.js';
import {startDevices} from './linkHarness.js';

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
afterEach(() => jest.clearAllTimers());

describe('finding a partner', () => {
    test('a guest sees the name and game of a host', async () => {
        const {host, guest, runTicks} = await startDevices();

        await guest.search('guest');
        await host.search('host');
        await runTicks(1);

        expect(guest.getLink()).toMatchObject({state: 'searching', role: 'guest', hosts: [{name: 'Phone', title: 'Coin Duel', system: 'gbc'}]});
    });

    test('a free player cannot search', async () => {
        const {host} = await startDevices();

        host.store.dispatch(entitlementVerified({pro: false}));
        await host.search('host');

        expect(host.getLink().state).toBe('idle');
    });

    test('a denied permission ends the search with that reason', async () => {
        const {host} = await startDevices();

        host.link.options.set({isAccessGranted: false});
        await host.search('host');

        expect(host.getLink()).toMatchObject({state: 'idle', reason: 'accessDenied'});
    });

    test('a host that has left the network is reported as unreachable', async () => {
        const {host, guest, runTicks, runUntil} = await startDevices();

        await host.search('host');
        await guest.search('guest');
        await runTicks(1);
        host.link.options.set({isWirelessOn: false});
        guest.linkController.joinHost(guest.getLink().hosts[0]);
        await runUntil(() => guest.getLink().state === 'searching');

        expect(guest.getLink().reason).toBe('unreachable');
    });
});

describe('the handshake', () => {
    test('both stay connecting for as long as the host has not answered', async () => {
        const {host, guest, requestLink, runTicks} = await startDevices();

        await requestLink();
        await runTicks(900);

        expect([host.getLink(), guest.getLink()]).toMatchObject([
            {state: 'connecting', peerName: 'Tablet'},
            {state: 'connecting', peerName: 'Phone'},
        ]);
    });

    test('a declined guest is told, and the host goes on hosting', async () => {
        const {host, guest, requestLink, runTicks} = await startDevices();

        await requestLink();
        await host.linkController.answerGuest(false);
        await runTicks(1);

        expect([host.getLink(), guest.getLink()]).toMatchObject([
            {state: 'searching', reason: null},
            {state: 'searching', reason: 'declined'},
        ]);
    });

    test('another family is refused with the reason', async () => {
        const {guest, requestLink} = await startDevices({cartridgeId: 'coin-duel'}, {cartridgeId: 'dusk-duel'});

        await requestLink();

        expect(guest.getLink()).toMatchObject({state: 'searching', reason: 'otherFamily'});
    });

    test('each game goes to the save history', async () => {
        const {host, guest, acceptLink} = await startDevices();

        await acceptLink();

        expect(await host.saveStore.listHistory(GAME_ID)).toMatchObject([{reason: SAVE_REASON.BEFORE_LINK}]);
        expect(await guest.saveStore.listHistory(GAME_ID)).toMatchObject([{reason: SAVE_REASON.BEFORE_LINK}]);
    });

    test('the game file is not among what is sent', async () => {
        const {host, acceptLink} = await startDevices();
        const sendSpy = jest.spyOn(host.link, 'send');
        const {rom, symbols} = buildDemo('coin-duel');

        await acceptLink();

        const messages = sendSpy.mock.calls.map(([text]) => JSON.parse(text)).filter(({type}) => type !== 'heartbeat');

        expect(messages.map(({type}) => type)).toEqual(['hello', 'offer', 'machine', 'ready']);
        expect(Object.keys(messages[2])).toEqual(['type', 'stateBase64', 'cheats', 'overrides', 'wallTime']);
        expect(inflateRawSync(Buffer.from(messages[2].stateBase64, 'base64')).includes(rom.subarray(symbols.main, symbols.main + 32))).toBe(false);
    });

    test('no link starts if a game cannot go to the save history', async () => {
        const {host, guest, acceptLink} = await startDevices();

        guest.files.options.set({isDiskFull: true});
        await acceptLink();

        expect(host.getLink()).toMatchObject({state: 'searching', reason: 'setupFailed'});
        expect([host, guest].map(({page}) => page.session.getStatus().isLinked)).toEqual([false, false]);
    });
});

describe("while the partner's game file is on its way to the page", () => {
    let host;
    let finishTransfer;

    beforeEach(async () => {
        const devices = await startDevices();
        const {readBase64Chunks} = devices.host.files;

        host = devices.host;
        finishTransfer = null;
        jest.spyOn(host.files, 'readBase64Chunks').mockImplementationOnce(async (...parameters) => {
            await new Promise((resolve) => {
                finishTransfer = resolve;
            });
            await readBase64Chunks(...parameters);
        });
        await devices.requestLink();
        host.linkController.answerGuest(true);
        await devices.runUntil(() => finishTransfer !== null);
    });

    test('a page that replaces a dead one receives none of it', async () => {
        host.page.terminate();

        const page = await startSimulatedPage(host.session);
        const appendRom = jest.spyOn(page.session.commands, 'appendRom');

        finishTransfer();
        await page.runTicks(30);

        expect(appendRom).not.toHaveBeenCalled();
    });

    test("a restart does not send the player's own game file at the same time", async () => {
        const beginRom = jest.spyOn(host.page.session.commands, 'beginRom');

        host.linkController.endLink();
        host.store.dispatch(restartGame(GAME_ID));
        await host.page.runTicks(60);

        expect(beginRom).not.toHaveBeenCalled();
    });
});

describe('choosing the mode', () => {
    const WITH_BOTH_GAMES = [
        {cartridgeId: 'coin-duel', libraryIds: ['moss-hollow']},
        {cartridgeId: 'moss-hollow', libraryIds: ['coin-duel']},
    ];
    const createNewerCore = (...parameters) => ({...createCore(...parameters), version: 1000});

    const getModes = async ({host, guest, acceptLink}) => {
        await acceptLink();

        return [host.getLink().mode, guest.getLink().mode];
    };

    test.each([
        ['both play the same game', [{}, {}], 'mirrored'],
        ['both libraries hold both games', WITH_BOTH_GAMES, 'mirrored'],
        ['only one library holds both games', [WITH_BOTH_GAMES[0], {cartridgeId: 'moss-hollow'}], 'transfer'],
        ['the core versions differ', [{}, {createCore: createNewerCore}], 'transfer'],
    ])('when %s', async (_name, deviceOptions, expectedMode) => {
        expect(await getModes(await startDevices(...deviceOptions))).toEqual([expectedMode, expectedMode]);
    });

    test("a missing copy of the partner's game falls back to transfers", async () => {
        const devices = await startDevices(...WITH_BOTH_GAMES);

        await devices.host.files.remove('games/moss-hollow');

        expect(await getModes(devices)).toEqual(['transfer', 'transfer']);
    });
});

describe('a guest that breaks the protocol', () => {
    const hello = {type: 'hello', protocolVersion: PROTOCOL_VERSION, name: 'Other', title: 'Game', system: 'gb', fileHash: 'a'.repeat(40)};

    test.each([
        ['another protocol version', [{type: 'hello', protocolVersion: PROTOCOL_VERSION + 1}], 'otherVersion'],
        ['a path for a file hash', [{...hello, fileHash: '../../settings'}], 'invalidMessage'],
        ['a message before its hello', [{type: 'ready', hasMirror: true}], 'invalidMessage'],
        ['a hello that never comes', [], 'connectionLost'],
        ['a flood of messages', new Array(100).fill(hello), 'invalidMessage'],
    ])('%s is refused with the reason, and the host goes on hosting', async (_name, messages, expectedReason) => {
        const {host, openChannel, runUntil} = await startDevices();
        const link = createLinkStandIn({deviceName: 'Other', channel: openChannel()});
        const replies = [];

        await host.search('host');
        await link.join((await new Promise(link.browse))[0].id);
        link.onMessage((text) => replies.push(JSON.parse(text)));
        messages.forEach((message) => link.send(JSON.stringify(message)));
        await runUntil(() => replies.at(-1)?.type === 'close');

        expect(replies.at(-1).reason).toBe(expectedReason);
        expect(host.getLink().state).toBe('searching');
    });
});
