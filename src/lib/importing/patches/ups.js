import {STEP_BYTE_LENGTH, applyChecksummedPatch, readVarint} from './checksummedPatch.js';

export const UPS_SIGNATURE = 'UPS1';

const RUN_TERMINATOR = 0;

const xorBytes = (target, mask) => {
    for (let index = 0; index < target.length; index++) {
        target[index] ^= mask[index];
    }
};

function* applyUpsRecords(reader, source, target) {
    let offset = 0;

    target.set(source.subarray(0, target.length));

    while (reader.remainingLength > 0) {
        offset += readVarint(reader);

        const run = reader.readBytes(reader.bytes.indexOf(RUN_TERMINATOR, reader.offset) + 1 - reader.offset);
        // A patch that shrinks the file has runs past the end of the target, which subarray clips.
        const changedBytes = target.subarray(offset, offset + run.length);

        for (let start = 0; start < run.length; start += STEP_BYTE_LENGTH) {
            xorBytes(changedBytes.subarray(start, start + STEP_BYTE_LENGTH), run.subarray(start));
            yield reader.offset / reader.bytes.length;
        }

        offset += run.length;
    }
}

export const applyUpsPatch = (source, patch) => applyChecksummedPatch(source, patch, applyUpsRecords);
