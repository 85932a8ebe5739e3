import base64Codec from 'base64-js';
import {Inflate, deflateSync} from 'fflate';
import {FRAME_DURATION_MS} from '../../interfaces/core.js';
import {getGbCartridgeType} from '../../lib/cartridge/gbCartridgeTypes.js';
import {inflateInto} from '../../lib/compression/inflateInto.js';
import {isValidCheatList} from '../../lib/link/protocol.js';

const CARTRIDGE_TYPE_OFFSET = 0x147;

const listCheats = (game) => game.cheats.map(({format, lines, enabled = true}) => ({format, lines, enabled}));

const hasCamera = ({system, rom}) => system !== 'gba' && getGbCartridgeType(rom[CARTRIDGE_TYPE_OFFSET]).mapper === 'camera';

/** A camera's pictures are input that the other device does not have. */
export const isMirrorable = (game) => !hasCamera(game) && isValidCheatList(listCheats(game));

/** A core with the buttons of its frames from `frameIndex` on. Its clock counts emulated frames from the agreed `wallTime`, so it reads the same on both devices. */
const createMachine = (core, wallTime) => {
    const machine = {core, frameIndex: 0, inputMasks: [], getWallTime: () => wallTime + Math.floor(machine.frameIndex * FRAME_DURATION_MS)};

    return machine;
};

/** Returns the player's own `machine`, and the `description` from which the peer builds its copy. */
export const captureMachine = ({game, host}) => {
    const snapshot = game.core.saveState();
    const wallTime = Math.floor(host.getWallTime());

    // The copy starts from a loaded state, which opens a new frame. The original must too, in case an earlier link left it in mid-frame.
    game.core.loadState(snapshot);

    return {
        machine: createMachine(game.core, wallTime),
        description: {stateBase64: base64Codec.fromByteArray(deflateSync(snapshot)), cheats: listCheats(game), overrides: game.overrides ?? {}, wallTime},
    };
};

/** Builds the copy of the peer's machine. Nothing connects it to the save store, so the peer's save stays in memory. */
export const restoreMachine = (host, system, rom, {stateBase64, cheats, overrides, wallTime}) => {
    let machine = null;
    const core = host.createCore(system, {now: () => machine?.getWallTime() ?? wallTime});

    core.load(rom, undefined, overrides);
    core.setCheats(cheats);

    const snapshot = new Uint8Array(core.saveState().length);
    const snapshotLength = inflateInto(Inflate, base64Codec.toByteArray(stateBase64), snapshot);

    core.loadState(snapshot.subarray(0, snapshotLength));
    machine = createMachine(core, wallTime);

    return machine;
};
