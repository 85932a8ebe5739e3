import {defineMapper, getRamIndex, loadRamByte, storeRamByte} from './banks.js';

export const ROM_ONLY = defineMapper({
    writeRegister: () => {},
    readRam: (machine, address) => loadRamByte(machine, getRamIndex(machine, address)),
    writeRam: (machine, address, value) => storeRamByte(machine, getRamIndex(machine, address), value),
});
