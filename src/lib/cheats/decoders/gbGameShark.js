import {FORMAT, LINE_SHAPE} from '../formats.js';
import {GB_MEMORY, isInRange} from '../memoryMap.js';
import {createWrite, MAPPED_BANK} from '../operations.js';
import {LINE_SCORE, WARNING} from './lineReader.js';

const MAPPED_BANK_TYPES = [0x00, 0x01];
const BANK_TYPE = {CARTRIDGE_RAM: 0x8, WORK_RAM: 0x9};

/** Published codes often name a bank for an address that has none, so the bank only counts where it can apply. */
const getBank = (type, address) => {
    if (type >> 4 === BANK_TYPE.CARTRIDGE_RAM && isInRange(GB_MEMORY.CARTRIDGE_RAM, address)) {
        return type & 0xf;
    }

    if (type >> 4 === BANK_TYPE.WORK_RAM && isInRange(GB_MEMORY.BANKED_WORK_RAM, address)) {
        // As in the SVBK register, bank 0 selects bank 1.
        return Math.max(type & 7, 1);
    }

    return MAPPED_BANK;
};

/** ttvvllhh: type, value, address low byte, address high byte. */
const decodeCode = (reader) => {
    const [word] = reader.readLine();
    const type = word >>> 24;
    const address = ((word & 0xff) << 8) | ((word >>> 8) & 0xff);
    const isKnownType = MAPPED_BANK_TYPES.includes(type) || Object.values(BANK_TYPE).includes(type >> 4);

    reader.addScore(LINE_SCORE.STRONG);

    if (!isKnownType || isInRange(GB_MEMORY.ROM, address)) {
        reader.addWarning(WARNING.UNUSUAL);
    }

    return [createWrite(address, 1, word >>> 16, {bank: getBank(type, address)})];
};

export const GB_GAME_SHARK_DECODER = {format: FORMAT.GAME_SHARK, lineShape: LINE_SHAPE.GB_GAME_SHARK, cipher: null, decodeCode};
