import {defineMapper, getRamIndex, loadRamByte, storeRamByte} from './banks.js';

export const ROM_ONLY = defineMapper({
    writeRegister: () => {},
    readRam: (address) => loadRamByte(getRamIndex(address)),
    writeRam: (address, value) => storeRamByte(getRamIndex(address), value),
});
