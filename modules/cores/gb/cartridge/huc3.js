import {mapper} from '../activeMachine.js';
import {OPEN_BUS} from '../constants/memory.js';
import * as MAPPER from '../fields/mapper.js';
import {RAM_ENABLE_KEY, defineMapper, getRamIndex, loadRamByte, writeBankedRam} from './banks.js';
import {INFRARED_ACCESS, NO_INFRARED_LIGHT} from './huc1.js';
import {HUC3_CLOCK, executeClockCommand} from './huc3Clock.js';

const ACCESS = {READ_ONLY_RAM: 0x00, COMMAND: 0x0b, RESPONSE: 0x0c, SEMAPHORE: 0x0d};
const UNCONNECTED_BIT = 0x80;

const getAccess = () => mapper[MAPPER.RAM_ACCESS] & 0x0f;

export const HUC3 = defineMapper({
    getHighRomBank: () => mapper[MAPPER.ROM_BANK] & 0x7f,
    readRam: (address) => {
        switch (getAccess()) {
            case ACCESS.READ_ONLY_RAM:
            case RAM_ENABLE_KEY:
                return loadRamByte(getRamIndex(address));
            case ACCESS.RESPONSE:
                return UNCONNECTED_BIT | (mapper[MAPPER.COMMAND] & 0x70) | mapper[MAPPER.RESPONSE];
            case INFRARED_ACCESS:
                return NO_INFRARED_LIGHT;
            default:
                // Commands finish at once, so the semaphore always reads as ready.
                return OPEN_BUS;
        }
    },
    writeRam: (address, value, time) => {
        if (getAccess() === ACCESS.COMMAND) {
            mapper[MAPPER.COMMAND] = value & ~UNCONNECTED_BIT;
        } else if (getAccess() === ACCESS.SEMAPHORE && (value & 1) === 0) {
            executeClockCommand(time);
        } else {
            writeBankedRam(address, value);
        }
    },
    clock: HUC3_CLOCK,
});
