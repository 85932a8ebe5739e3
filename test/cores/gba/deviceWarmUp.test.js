import CRC32 from 'crc-32';
import {createGbaCore} from '../../../modules/cores/gba/index.js';
import {buildDemo} from '../../support/demoCartridges.js';

const FRAME_COUNT = 10;

const computeChecksum = ({buffer, byteOffset, byteLength}) => CRC32.buf(new Uint8Array(buffer, byteOffset, byteLength));

const recordFrames = (core, rom) => {
    core.load(rom);

    return Array.from({length: FRAME_COUNT}, () => {
        const {pixels, samples} = core.runFrame();

        return [pixels, samples, core.saveState()].map(computeChecksum);
    });
};

test('a game loaded after the warm-up gives the pictures, samples and states of a new core', () => {
    const {rom} = buildDemo('dusk-runner');
    const [warmCore, newCore] = [0, 1].map(() => createGbaCore({now: () => 0}));

    warmCore.warmUp();

    expect(recordFrames(warmCore, rom)).toEqual(recordFrames(newCore, rom));
});
