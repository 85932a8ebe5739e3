import {OPEN_BUS} from '../constants/memory.js';
import * as MAPPER from '../fields/mapper.js';
import {RAM_ENABLE_KEY, defineMapper, getRamIndex, loadRamByte, writeBankedRam} from './banks.js';
import {INFRARED_ACCESS, NO_INFRARED_LIGHT} from './huc1.js';
import {HUC3_CLOCK, executeClockCommand} from './huc3Clock.js';

const ACCESS = {READ_ONLY_RAM: 0x00, COMMAND: 0x0b, RESPONSE: 0x0c, SEMAPHORE: 0x0d};
const UNCONNECTED_BIT = 0x80;

const getAccess = ({mapper}) => mapper[MAPPER.RAM_ACCESS] & 0x0f;

export const HUC3 = defineMapper({
    getHighRomBank: ({mapper}) => mapper[MAPPER.ROM_BANK] & 0x7f,
    readRam: (machine, address) => {
        switch (getAccess(machine)) {
            case ACCESS.READ_ONLY_RAM:
            case RAM_ENABLE_KEY:
                return loadRamByte(machine, getRamIndex(machine, address));
            case ACCESS.RESPONSE:
                return UNCONNECTED_BIT | (machine.mapper[MAPPER.COMMAND] & 0x70) | machine.mapper[MAPPER.RESPONSE];
            case INFRARED_ACCESS:
                return NO_INFRARED_LIGHT;
            default:
                // Commands finish at once, so the semaphore always reads as ready.
                return OPEN_BUS;
        }
    },
    writeRam: (machine, address, value, time) => {
        if (getAccess(machine) === ACCESS.COMMAND) {
            machine.mapper[MAPPER.COMMAND] = value & ~UNCONNECTED_BIT;
        } else if (getAccess(machine) === ACCESS.SEMAPHORE && (value & 1) === 0) {
            executeClockCommand(machine, time);
        } else {
            writeBankedRam(machine, address, value);
        }
    },
    clock: HUC3_CLOCK,
});
