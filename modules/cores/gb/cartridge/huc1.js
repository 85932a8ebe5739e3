import {mapper} from '../activeMachine.js';
import * as MAPPER from '../fields/mapper.js';
import {defineMapper, getRamIndex, loadRamByte, storeRamByte} from './banks.js';

export const INFRARED_ACCESS = 0x0e;
export const NO_INFRARED_LIGHT = 0xc0;

const isInfraredSelected = () => (mapper[MAPPER.RAM_ACCESS] & 0x0f) === INFRARED_ACCESS;

/** RAM cannot be disabled: the register only swaps it for the infrared port. */
export const HUC1 = defineMapper({
    getHighRomBank: () => mapper[MAPPER.ROM_BANK] & 0x3f,
    readRam: (address) => (isInfraredSelected() ? NO_INFRARED_LIGHT : loadRamByte(getRamIndex(address))),
    writeRam: (address, value) => {
        if (!isInfraredSelected()) {
            storeRamByte(getRamIndex(address), value);
        }
    },
});
