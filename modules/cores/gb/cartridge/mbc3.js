import {OPEN_BUS} from '../constants/memory.js';
import * as MAPPER from '../fields/mapper.js';
import {MAPPER_REGISTERS, defineMapper, isRamEnabled, readBankedRam, storeRegister, writeBankedRam} from './banks.js';
import {CLOCK_REGISTER_COUNT, MBC3_CLOCK, latchClock, readClockRegister, writeClockRegister} from './mbc3Clock.js';

const FIRST_CLOCK_BANK = 8;
const MAX_ROM_BYTE_LENGTH = 0x200000;
const MAX_RAM_BYTE_LENGTH = 0x8000;

/** The MBC30 has one more ROM line and one more RAM line, and no type code of its own. */
const isMbc30 = ({cartridgeRam, rom}) => rom.length > MAX_ROM_BYTE_LENGTH || cartridgeRam.length > MAX_RAM_BYTE_LENGTH;

const getSelectedBank = ({mapper}) => mapper[MAPPER.RAM_BANK] & 0x0f;

const isRamSelected = (machine) => getSelectedBank(machine) < (isMbc30(machine) || !machine.cartridge.hasClock ? FIRST_CLOCK_BANK : 4);

const isClockSelected = (machine) => {
    const index = getSelectedBank(machine) - FIRST_CLOCK_BANK;

    return machine.cartridge.hasClock && isRamEnabled(machine) && index >= 0 && index < CLOCK_REGISTER_COUNT;
};

export const MBC3 = defineMapper({
    writeRegister: (machine, address, value, time) => {
        storeRegister(machine, address, value);

        if (MAPPER_REGISTERS[address >> 13] === MAPPER.MODE && machine.cartridge.hasClock) {
            latchClock(machine, time);
        }
    },
    getHighRomBank: (machine) => machine.mapper[MAPPER.ROM_BANK] & (isMbc30(machine) ? 0xff : 0x7f) || 1,
    readRam: (machine, address) => {
        if (isRamSelected(machine)) {
            return readBankedRam(machine, address);
        }

        return isClockSelected(machine) ? readClockRegister(machine, getSelectedBank(machine) - FIRST_CLOCK_BANK) : OPEN_BUS;
    },
    writeRam: (machine, address, value, time) => {
        if (isRamSelected(machine)) {
            writeBankedRam(machine, address, value);
        } else if (isClockSelected(machine)) {
            writeClockRegister(machine, getSelectedBank(machine) - FIRST_CLOCK_BANK, value, time);
        }
    },
    clock: MBC3_CLOCK,
});
