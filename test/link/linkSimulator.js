import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {createCore} from '../../modules/cores/index.js';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {LINK_MODE} from '../../src/lib/link/linkSession.js';
import {parseMessage} from '../../src/lib/link/protocol.js';
import {captureMachine, restoreMachine} from '../../src/session/link/mirrorMachine.js';
import {createMirroredLink} from '../../src/session/link/mirroredLink.js';
import {createTransferLink} from '../../src/session/link/transferLink.js';
import {createVariableReader} from '../support/variableReader.js';

const FRAME_OPTIONS = {video: false, audio: false};
const HOST = {createCore, getWallTime: () => 0};

const createDevice = ({system, rom, symbols}) => {
    const core = createCore(system);
    const {readVariable} = createVariableReader(core, symbols);

    core.load(rom);

    return {system, rom, core, readVariable, inbox: [], buttonMask: 0, frameCount: 0, ...captureMachine({host: HOST, game: {core, cheats: []}})};
};

/** Links the host's and the guest's `cartridges` on a simulated clock. Each message is delayed by a seeded time of up to `maxDelayMs`, and keeps its order. */
export const simulateLink = (mode, cartridges, {maxDelayMs = 100, seed = 1} = {}) => {
    const random = xoroshiro128plus(seed);
    const devices = cartridges.map(createDevice);
    let time = 0;

    const runners = devices.map((device, index) => {
        const peer = devices[1 - index];
        const send = (message) => peer.inbox.push({text: JSON.stringify(message), arrivalTime: time + uniformInt(random, 0, maxDelayMs)});
        const options = {system: device.system, isHost: index === 0, takeInputMask: () => device.buttonMask, send};

        return mode === LINK_MODE.MIRRORED
            ? createMirroredLink({...options, localMachine: device.machine, peerMachine: restoreMachine(HOST, peer.system, peer.rom, peer.description)})
            : createTransferLink({...options, core: device.core});
    });

    const runDevice = (index) => {
        const {inbox} = devices[index];

        while (inbox[0]?.arrivalTime <= time) {
            const message = parseMessage(inbox.shift().text);

            runners[index].messageHandlers[message.type](message);
        }

        devices[index].frameCount += runners[index].runFrame(FRAME_OPTIONS) ? 1 : 0;
    };

    const runTicks = (tickCount, deviceIndexes = [0, 1]) => {
        for (let tick = 0; tick < tickCount; tick++) {
            time += FRAME_DURATION_MS;
            deviceIndexes.forEach(runDevice);
        }
    };

    return {devices, runners, runTicks, readVariables: (name, byteLength) => devices.map((device) => device.readVariable(name, byteLength))};
};
