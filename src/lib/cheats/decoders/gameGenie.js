import {FORMAT, LINE_SHAPE} from '../formats.js';
import {GB_MEMORY, isInRange} from '../memoryMap.js';
import {createRomPatch} from '../operations.js';
import {LINE_SCORE} from './lineReader.js';

const ADDRESS_XOR_MASK = 0xf000;
const COMPARE_XOR_MASK = 0xba;

/** ABC-DEF-GHI: AB is the new byte, FCDE the scrambled address and GI the scrambled compare byte. H is unused. */
const decodeCode = (reader) => {
    const [digitsAbc, digitsDef, digitsGhi] = reader.readLine();
    const address = (((digitsDef & 0xf) << 12) | ((digitsAbc & 0xf) << 8) | (digitsDef >> 4)) ^ ADDRESS_XOR_MASK;
    const digitsGi = ((digitsGhi >> 8) << 4) | (digitsGhi & 0xf);
    const compareValue = (((digitsGi >> 2) | (digitsGi << 6)) & 0xff) ^ COMPARE_XOR_MASK;

    if (!isInRange(GB_MEMORY.ROM, address)) {
        return reader.rejectLine();
    }

    reader.addScore(LINE_SCORE.STRONG);

    return [createRomPatch(address, 1, digitsAbc >> 4, compareValue)];
};

export const GAME_GENIE_DECODER = {format: FORMAT.GAME_GENIE, lineShape: LINE_SHAPE.GAME_GENIE, cipher: null, decodeCode};
