import {machine, mapper} from '../activeMachine.js';
import {OPEN_BUS} from '../constants/memory.js';
import * as MAPPER from '../fields/mapper.js';
import {MAPPER_REGISTERS, defineMapper, isRamEnabled, readBankedRam, storeRegister, writeBankedRam} from './banks.js';
import {CLOCK_REGISTER_COUNT, MBC3_CLOCK, latchClock, readClockRegister, writeClockRegister} from './mbc3Clock.js';

const FIRST_CLOCK_BANK = 8;
const MAX_ROM_BYTE_LENGTH = 0x200000;
const MAX_RAM_BYTE_LENGTH = 0x8000;

/** The MBC30 has one more ROM line and one more RAM line, and no type code of its own. */
const isMbc30 = () => machine.rom.length > MAX_ROM_BYTE_LENGTH || machine.cartridgeRam.length > MAX_RAM_BYTE_LENGTH;

const getSelectedBank = () => mapper[MAPPER.RAM_BANK] & 0x0f;

const isRamSelected = () => getSelectedBank() < (isMbc30() || !machine.cartridge.hasClock ? FIRST_CLOCK_BANK : 4);

const isClockSelected = () => {
    const index = getSelectedBank() - FIRST_CLOCK_BANK;

    return machine.cartridge.hasClock && isRamEnabled() && index >= 0 && index < CLOCK_REGISTER_COUNT;
};

export const MBC3 = defineMapper({
    writeRegister: (address, value, time) => {
        storeRegister(address, value);

        if (MAPPER_REGISTERS[address >> 13] === MAPPER.MODE && machine.cartridge.hasClock) {
            latchClock(time);
        }
    },
    getHighRomBank: () => mapper[MAPPER.ROM_BANK] & (isMbc30() ? 0xff : 0x7f) || 1,
    readRam: (address) => {
        if (isRamSelected()) {
            return readBankedRam(address);
        }

        return isClockSelected() ? readClockRegister(getSelectedBank() - FIRST_CLOCK_BANK) : OPEN_BUS;
    },
    writeRam: (address, value, time) => {
        if (isRamSelected()) {
            writeBankedRam(address, value);
        } else if (isClockSelected()) {
            writeClockRegister(getSelectedBank() - FIRST_CLOCK_BANK, value, time);
        }
    },
    clock: MBC3_CLOCK,
});
