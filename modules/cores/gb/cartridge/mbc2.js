import {mapper} from '../activeMachine.js';
import * as ADDRESS from '../constants/address.js';
import * as MAPPER from '../fields/mapper.js';
import {defineMapper, writeBankedRam} from './banks.js';

const ROM_BANK_SELECT = 0x100;

/** The built-in RAM has 512 cells of four bits. The other four read as set. */
export const MBC2_CELL_COUNT = 512;
export const MBC2_UNUSED_BITS = 0xf0;

export const MBC2 = defineMapper({
    writeRegister: (address, value) => {
        if (address < ADDRESS.BANKED_ROM) {
            mapper[address & ROM_BANK_SELECT ? MAPPER.ROM_BANK : MAPPER.RAM_ACCESS] = value;
        }
    },
    getHighRomBank: () => mapper[MAPPER.ROM_BANK] & 0x0f || 1,
    writeRam: (address, value) => writeBankedRam(address, value | MBC2_UNUSED_BITS),
});
