import {LINK_MODE} from '../../src/lib/link/linkSession.js';
import {MAX_LEAD_FRAMES} from '../../src/session/link/transferLink.js';
import {buildDemo} from '../support/demoCartridges.js';
import {simulateLink} from './linkSimulator.js';
import {SERIAL_MODES, buildFlowControlCartridges, buildPollingCartridge, buildRoleNegotiationCartridge, buildTransferCartridges} from './transferCartridges.js';

const SERIAL_MODE_NAMES = Object.keys(SERIAL_MODES);

// In multiplayer mode only the host clocks.
const NORMAL_MODE_NAMES = SERIAL_MODE_NAMES.filter((name) => name !== 'GBA multiplayer');

/** Returns both machines' `matchedCount` once it has stopped rising. */
const runTransfers = (simulation) => {
    let previousCounts;
    let counts = [];

    do {
        previousCounts = counts;
        simulation.runTicks(40);
        counts = simulation.readVariables('matchedCount', 2);
    } while (counts.join() !== previousCounts.join());

    return counts;
};

describe.each(Object.values(LINK_MODE))('%s mode with delays of 0-100 ms', (mode) => {
    test.each(SERIAL_MODE_NAMES)('10,000 transfers arrive intact each way: %s', (name) => {
        const cartridges = buildTransferCartridges(SERIAL_MODES[name], {transferCount: 10_000});

        expect(runTransfers(simulateLink(mode, cartridges))).toEqual([10_000, 10_000]);
    });

    test.each(NORMAL_MODE_NAMES)('the guest can supply the clock: %s', (name) => {
        const cartridges = buildTransferCartridges(SERIAL_MODES[name], {transferCount: 500, clockingIndex: 1});

        expect(runTransfers(simulateLink(mode, cartridges, {seed: 2}))).toEqual([500, 500]);
    });

    test.each(NORMAL_MODE_NAMES)('the clock can change sides at every transfer: %s', (name) => {
        const cartridges = buildTransferCartridges(SERIAL_MODES[name], {transferCount: 500, isAlternating: true});

        expect(runTransfers(simulateLink(mode, cartridges, {seed: 3}))).toEqual([500, 500]);
    });

    test('a GB links with a GBC', () => {
        const [hostCartridge, guestCartridge] = buildTransferCartridges(SERIAL_MODES['GB at 8 kHz'], {transferCount: 200});

        expect(runTransfers(simulateLink(mode, [hostCartridge, {...guestCartridge, system: 'gbc'}]))).toEqual([200, 200]);
    });

    test.each([
        ['is not listening', () => buildDemo('moss-hollow')],
        ['is clocking too', buildPollingCartridge],
    ])('a game that %s answers $FF', (_name, buildGuestCartridge) => {
        const simulation = simulateLink(mode, [buildPollingCartridge(), buildGuestCartridge()]);

        simulation.runTicks(40);

        expect(simulation.devices[0].readVariable('received')).toBe(0xff);
    });

    test('a GBA that waits for the SO line loses nothing to a slow receiver', () => {
        expect(runTransfers(simulateLink(mode, buildFlowControlCartridges(20)))).toEqual([20, 20]);
    });
});

describe('transfer mode', () => {
    test('a machine stops a few frames ahead of a peer that has stalled', () => {
        const {devices, runTicks} = simulateLink(LINK_MODE.TRANSFER, [buildDemo('dusk-duel'), buildDemo('dusk-duel')]);

        runTicks(30);
        runTicks(60, [0]);

        expect(devices[0].frameCount - devices[1].frameCount).toBeLessThanOrEqual(MAX_LEAD_FRAMES);
    });

    test('two games that both alternate between clocking and listening find each other', () => {
        const cartridge = buildRoleNegotiationCartridge();
        const simulation = simulateLink(LINK_MODE.TRANSFER, [cartridge, cartridge]);

        simulation.runTicks(60);

        expect(simulation.readVariables('hasPartner')).toEqual([1, 1]);
    });
});

describe('messages that break the sequence', () => {
    const progress = {cycle: 1e6, isMultiplayerReady: false, isSerialOutHigh: true};
    const transfer = {...progress, type: 'transfer', sequence: 0, value: 1, bitCount: 8};
    const repeatMessage = (count, createMessage) => Array.from({length: count}, (_, index) => createMessage(index));

    test.each([
        ['a skipped input', LINK_MODE.MIRRORED, [{type: 'input', frameIndex: 1, mask: 0}], 'out of sequence'],
        ['endless inputs', LINK_MODE.MIRRORED, repeatMessage(200, (frameIndex) => ({type: 'input', frameIndex, mask: 0})), 'too far ahead'],
        ['endless checksums', LINK_MODE.MIRRORED, repeatMessage(20, () => ({type: 'checksum', value: 0})), 'unmatched'],
        ['a repeated transfer', LINK_MODE.TRANSFER, [transfer, transfer], 'out of sequence'],
        ['a reply to nothing', LINK_MODE.TRANSFER, [{...transfer, type: 'reply'}], 'matches no transfer'],
        ['time going backwards', LINK_MODE.TRANSFER, [transfer, {...progress, type: 'progress', cycle: 0}], 'went back'],
    ])('%s is an error', (_name, mode, messages, expectedError) => {
        const [{messageHandlers}] = simulateLink(mode, [buildDemo('coin-duel'), buildDemo('coin-duel')]).runners;

        expect(() => messages.forEach((message) => messageHandlers[message.type](message))).toThrow(expectedError);
    });
});
