import * as MAPPER from '../fields/mapper.js';
import {defineMapper, getRamIndex, loadRamByte, storeRamByte} from './banks.js';

export const INFRARED_ACCESS = 0x0e;
export const NO_INFRARED_LIGHT = 0xc0;

const isInfraredSelected = ({mapper}) => (mapper[MAPPER.RAM_ACCESS] & 0x0f) === INFRARED_ACCESS;

/** RAM cannot be disabled: the register only swaps it for the infrared port. */
export const HUC1 = defineMapper({
    getHighRomBank: ({mapper}) => mapper[MAPPER.ROM_BANK] & 0x3f,
    readRam: (machine, address) => (isInfraredSelected(machine) ? NO_INFRARED_LIGHT : loadRamByte(machine, getRamIndex(machine, address))),
    writeRam: (machine, address, value) => {
        if (!isInfraredSelected(machine)) {
            storeRamByte(machine, getRamIndex(machine, address), value);
        }
    },
});
