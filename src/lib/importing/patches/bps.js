import {ImportError} from '../importError.js';
import {applyChecksummedPatch, readVarint} from './checksummedPatch.js';

export const BPS_SIGNATURE = 'BPS1';

const ACTION = {SOURCE_READ: 0, TARGET_READ: 1, SOURCE_COPY: 2, TARGET_COPY: 3};
const ACTION_COUNT = 4;

const readSignedVarint = (reader) => {
    const value = readVarint(reader);
    const magnitude = Math.floor(value / 2);

    return value % 2 === 1 ? -magnitude : magnitude;
};

const assertRange = (offset, length, size) => {
    if (offset < 0 || offset + length > size) {
        throw new ImportError('patchCorrupt', {offset, length, size});
    }
};

const getSourceRange = (source, offset, length) => {
    assertRange(offset, length, source.length);

    return source.subarray(offset, offset + length);
};

/** Has the effect of a forward byte-by-byte copy, where an overlap repeats a pattern. Each pass doubles the repeated part. */
const copyRepeating = (bytes, fromOffset, toOffset, length) => {
    let copiedLength = 0;

    while (copiedLength < length) {
        const passLength = Math.min(length - copiedLength, toOffset + copiedLength - fromOffset);

        bytes.copyWithin(toOffset + copiedLength, fromOffset, fromOffset + passLength);
        copiedLength += passLength;
    }
};

function* applyBpsActions(reader, source, target) {
    let outputOffset = 0;
    let sourceCopyOffset = 0;
    let targetCopyOffset = 0;

    reader.skipBytes(readVarint(reader)); // metadata

    while (reader.remainingLength > 0) {
        const command = readVarint(reader);
        const length = Math.floor(command / ACTION_COUNT) + 1;

        assertRange(outputOffset, length, target.length);

        switch (command % ACTION_COUNT) {
            case ACTION.SOURCE_READ:
                target.set(getSourceRange(source, outputOffset, length), outputOffset);
                break;
            case ACTION.TARGET_READ:
                target.set(reader.readBytes(length), outputOffset);
                break;
            case ACTION.SOURCE_COPY:
                sourceCopyOffset += readSignedVarint(reader);
                target.set(getSourceRange(source, sourceCopyOffset, length), outputOffset);
                sourceCopyOffset += length;
                break;
            case ACTION.TARGET_COPY:
                targetCopyOffset += readSignedVarint(reader);
                assertRange(targetCopyOffset, 1, outputOffset);
                copyRepeating(target, targetCopyOffset, outputOffset, length);
                targetCopyOffset += length;
                break;
        }

        outputOffset += length;
        yield outputOffset / target.length;
    }
}

export const applyBpsPatch = (source, patch) => applyChecksummedPatch(source, patch, applyBpsActions);
