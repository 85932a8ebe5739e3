import {inflateRawSync} from 'node:zlib';
import {Deflate} from 'fflate';
import {compressInSteps} from '../../src/lib/compression/compressInSteps.js';
import {runAllSteps} from '../../src/lib/steps/runSteps.js';

const STEP_BYTE_LENGTH = 8192;

const createBytes = (length) => Uint8Array.from({length}, (_, index) => (index * index) >> 9);

test.each([[[1]], [[2, 0, 1]], [[40, 98304]], [[200_000, 3, 70_000]]])('parts of lengths %j inflate to their concatenation', (lengths) => {
    const parts = lengths.map(createBytes);
    const chunks = [];

    runAllSteps(compressInSteps(new Deflate((chunk) => chunks.push(chunk)), parts, STEP_BYTE_LENGTH));

    expect(inflateRawSync(Buffer.concat(chunks)).equals(Buffer.concat(parts))).toBe(true);
});

test('each step compresses its own slice, from the first on', () => {
    let blockCount = 0;
    const steps = compressInSteps(new Deflate(() => blockCount++), [createBytes(4 * STEP_BYTE_LENGTH)], STEP_BYTE_LENGTH);

    expect(Array.from(steps, () => blockCount)).toEqual([1, 2, 3, 4]);
});
