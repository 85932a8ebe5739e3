import {GBA_MEMORY, isInRange} from '../memoryMap.js';
import {createDirective, createRomPatch, createWrite, DIRECTIVE} from '../operations.js';
import {LINE_SCORE, WARNING} from './lineReader.js';

export const ADDRESS_MASK = 0x0fffffff;

const KEY_CHANGE_MARKER = 0xdeadface;
const GAME_ID_MARKER = 0x001dc0de;

const RANGE_SCORES = [
    {range: GBA_MEMORY.EXTERNAL_WORK_RAM, score: LINE_SCORE.STRONG},
    {range: GBA_MEMORY.INTERNAL_WORK_RAM, score: LINE_SCORE.STRONG},
    {range: GBA_MEMORY.IO, score: LINE_SCORE.STRONG},
    {range: GBA_MEMORY.PALETTE, score: LINE_SCORE.MODERATE},
    {range: GBA_MEMORY.VIDEO_RAM, score: LINE_SCORE.WEAK},
    {range: GBA_MEMORY.OBJECT_ATTRIBUTES, score: LINE_SCORE.MODERATE},
    {range: GBA_MEMORY.SAVE_RAM, score: LINE_SCORE.WEAK},
    // One random address in eight lies in ROM.
    {range: GBA_MEMORY.ROM, score: LINE_SCORE.NEGATIVE},
];

/** Scores an access to `address`..`lastAddress`, and warns unless it stays within one memory. */
export const checkAddress = (reader, address, lastAddress = address) => {
    const containsAccess = (range) => isInRange(range, address) && isInRange(range, lastAddress);
    const match = RANGE_SCORES.find(({range}) => containsAccess(range));

    if (match) {
        reader.addScore(match.score);
    } else {
        reader.addWarning(containsAccess(GBA_MEMORY.WORK_RAM_WITH_MIRRORS) ? WARNING.UNUSUAL : WARNING.UNRECOGNIZED);
    }
};

/** Codes written for emulators use a plain write to patch the ROM. */
export const decodeWrite = (reader, address, byteCount, value) => {
    checkAddress(reader, address);

    return [isInRange(GBA_MEMORY.ROM, address) ? createRomPatch(address, byteCount, value) : createWrite(address, byteCount, value)];
};

/** Decodes a fill or a slide. */
export const decodeRepeatedWrite = (reader, address, byteCount, value, {count, addressStep, valueStep}) => {
    const stepCount = Math.max(count - 1, 0);

    if (stepCount * addressStep === 0) {
        return decodeWrite(reader, address, byteCount, value + stepCount * valueStep);
    }

    if (isInRange(GBA_MEMORY.ROM, address)) {
        return reader.rejectLine();
    }

    checkAddress(reader, address, address + stepCount * addressStep);

    return [createWrite(address, byteCount, value, {count, addressStep, valueStep})];
};

/** The low 24 bits of `indexWord` count halfwords from the start of the ROM. */
export const createIndexedRomPatch = (indexWord, value) => createRomPatch(GBA_MEMORY.ROM.start + (indexWord & 0xffffff) * 2, 2, value);

export const decodeDirective = (reader, directive) => {
    reader.addScore(LINE_SCORE.STRONG);

    return [createDirective(directive)];
};

/** Decodes the game ID and key change lines that GameShark and Action Replay share. Returns null for any other line. */
export const decodeMarkerLine = (reader, [left, right]) => {
    if (left === KEY_CHANGE_MARKER) {
        reader.changeKey([left, right]);

        return decodeDirective(reader, DIRECTIVE.KEY_CHANGE);
    }

    return right === GAME_ID_MARKER ? decodeDirective(reader, DIRECTIVE.GAME_ID) : null;
};
