import {deflateSync} from 'fflate';
import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {createCore} from '../../modules/cores/index.js';
import {captureMachine, isMirrorable, restoreMachine} from '../../src/session/link/mirrorMachine.js';
import {buildDemo} from '../support/demoCartridges.js';

const MBC3_WITH_CLOCK = 0x10;
const CAMERA = 0xfc;

const buildIdleCartridge = (cartridgeType) => ({system: 'gb', ...buildGbRom({source: 'loop: jr loop', cartridgeType, ramByteLength: 0x2000})});

const captureGame = ({system, rom}, overrides) => {
    let capture = null;
    const core = createCore(system, {now: () => capture?.machine.getWallTime() ?? 0});

    core.load(rom, undefined, overrides);
    capture = captureMachine({host: {getWallTime: () => Date.UTC(2031, 4, 5)}, game: {core, overrides, cheats: []}});

    return capture;
};

test.each([
    ['a cartridge clock', buildIdleCartridge(MBC3_WITH_CLOCK), undefined],
    ['overrides', buildDemo('dusk-runner'), {saveType: 'flash128', clock: 'on'}],
])('a copy stays identical to a machine with %s', (_name, cartridge, overrides) => {
    const {machine, description} = captureGame(cartridge, overrides);
    const copy = restoreMachine({createCore}, cartridge.system, cartridge.rom, description);

    for (const linkedMachine of [machine, copy]) {
        for (; linkedMachine.frameIndex < 5; linkedMachine.frameIndex++) {
            linkedMachine.core.runFrame();
        }
    }

    expect(Buffer.compare(copy.core.saveState(), machine.core.saveState())).toBe(0);
});

test.each([
    [CAMERA, false],
    [MBC3_WITH_CLOCK, true],
])('whether cartridge type %i is mirrorable is %s', (cartridgeType, expected) => {
    expect(isMirrorable({...buildIdleCartridge(cartridgeType), cheats: []})).toBe(expected);
});

describe("a peer's state", () => {
    const {system, rom} = buildDemo('coin-duel');

    test('is refused if it inflates past the size of a state', () => {
        const stateBase64 = Buffer.from(deflateSync(new Uint8Array(1 << 20))).toString('base64');

        expect(() => restoreMachine({createCore}, system, rom, {stateBase64, cheats: [], overrides: {}, wallTime: 0})).toThrow('out of bounds');
    });

    test('is refused if it is from another game', () => {
        const {description} = captureGame({system, ...buildGbRom({source: 'loop: jr loop'})});

        expect(() => restoreMachine({createCore}, system, rom, description)).toThrow('different ROM');
    });
});
