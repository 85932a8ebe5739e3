import {mapper} from '../activeMachine.js';
import * as MAPPER from '../fields/mapper.js';
import {defineMapper} from './banks.js';

const getSecondaryBank = () => mapper[MAPPER.RAM_BANK] & 3;

/** In mode 1 the secondary register also banks RAM and the low ROM area. */
const getModeBank = () => (mapper[MAPPER.MODE] & 1 ? getSecondaryBank() : 0);

const defineMbc1 = (primaryBitCount) =>
    defineMapper({
        getLowRomBank: () => getModeBank() << primaryBitCount,
        getHighRomBank: () => (getSecondaryBank() << primaryBitCount) | ((mapper[MAPPER.ROM_BANK] & 0x1f || 1) & ((1 << primaryBitCount) - 1)),
        getRamBank: getModeBank,
    });

export const MBC1 = defineMbc1(5);

/** A multicart leaves the fifth bank line unconnected. */
export const MBC1_MULTICART = defineMbc1(4);
