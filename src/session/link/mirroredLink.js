import {MESSAGE} from '../../lib/link/protocol.js';
import {createDriftDetector} from './driftDetector.js';
import {createInputDelay} from './inputDelay.js';
import {createLocalCable} from './localCable.js';

const CHECKSUM_INTERVAL_FRAMES = 60;
const MAX_QUEUED_INPUT_COUNT = 120;
const HIDDEN_FRAME_OPTIONS = {video: false, audio: false};

// Several times what back-to-back transfers need. A forged state could otherwise keep a machine from ever ending its frame.
const MAX_SLICES_PER_FRAME = 100_000;

/**
 * Runs both players' machines on this device, as the peer does on theirs, so that only buttons cross the network.
 * `runFrame` returns the local machine's frame, or null while a frame lacks the peer's buttons.
 */
export const createMirroredLink = ({system, isHost, localMachine, peerMachine, takeInputMask, send}) => {
    const machines = isHost ? [localMachine, peerMachine] : [peerMachine, localMachine];
    const cores = machines.map(({core}) => core);
    const cable = createLocalCable(system, cores);
    const driftDetector = createDriftDetector(send);
    const inputDelay = createInputDelay();
    let hasStalled = false;

    const getNextInputIndex = ({frameIndex, inputMasks}) => frameIndex + inputMasks.length;

    const sendLocalInput = () => {
        while (localMachine.inputMasks.length <= inputDelay.getFrameCount()) {
            const mask = takeInputMask();

            send({type: MESSAGE.INPUT, frameIndex: getNextInputIndex(localMachine), mask});
            localMachine.inputMasks.push(mask);
        }
    };

    const receiveInput = ({frameIndex, mask}) => {
        if (frameIndex !== getNextInputIndex(peerMachine) || peerMachine.inputMasks.length === MAX_QUEUED_INPUT_COUNT) {
            throw new Error(`Input for frame ${frameIndex} is out of sequence or too far ahead of frame ${peerMachine.frameIndex}`);
        }

        peerMachine.inputMasks.push(mask);
    };

    const endFrame = (machine) => {
        machine.inputMasks.shift();

        if (++machine.frameIndex % CHECKSUM_INTERVAL_FRAMES === 0) {
            driftDetector.checkCore(machine.core);
        }
    };

    const runFrame = (frameOptions) => {
        sendLocalInput();

        for (let sliceCount = 0; sliceCount < MAX_SLICES_PER_FRAME; sliceCount++) {
            const machine = machines[cable.getNextIndex()];
            const isLocal = machine === localMachine;

            if (machine.inputMasks.length === 0) {
                hasStalled = true;

                return null;
            }

            machine.core.setInput(machine.inputMasks[0]);

            const result = cable.runSlice(isLocal ? frameOptions : HIDDEN_FRAME_OPTIONS);

            if (result.frameEnded) {
                endFrame(machine);
            }

            if (result.frameEnded && isLocal) {
                inputDelay.recordFrame(hasStalled);
                hasStalled = false;

                return result;
            }
        }

        throw new Error(`The frame did not end within ${MAX_SLICES_PER_FRAME} slices`);
    };

    return {runFrame, messageHandlers: {[MESSAGE.INPUT]: receiveInput, [MESSAGE.CHECKSUM]: driftDetector.receiveChecksum}};
};
