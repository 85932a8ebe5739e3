import {AFFINE_ONE, DISPCNT} from '../../video/registers.js';
import {IO_ADDRESS, SOUND_MASTER_ENABLE} from './ioAddresses.js';
import {fillWords, getBurstCycles} from './memoryAccess.js';

// The last 0x200 bytes of IWRAM hold the stacks and the interrupt vector, and are kept.
const MEMORIES = [
    {flag: 0x01, address: 0x02000000, byteLength: 0x40000},
    {flag: 0x02, address: 0x03000000, byteLength: 0x7e00},
    {flag: 0x04, address: 0x05000000, byteLength: 0x400},
    {flag: 0x08, address: 0x06000000, byteLength: 0x18000},
    {flag: 0x10, address: 0x07000000, byteLength: 0x400},
];
const FLAG = Object.freeze({SERIAL: 0x20, SOUND: 0x40, OTHER_REGISTERS: 0x80});
const RCNT_GENERAL_PURPOSE = 0x8000;
const WAVE_SECOND_BANK = 0x0040;
const WAVE_BANK_BYTES = 16;

// Estimates.
const BASE_CYCLES = 150;
const BURST_LOOP_CYCLES = 5;

/** Returns RegisterRamReset, which clears what the flags in r0 select. */
export const createRegisterRamReset = (registers, bus) => {
    const clearRegisters = (firstAddress, lastAddress) => {
        for (let address = firstAddress; address <= lastAddress; address += 2) {
            bus.write16(address, 0);
        }
    };

    const resetSerial = () => {
        clearRegisters(IO_ADDRESS.SIODATA32, IO_ADDRESS.SIODATA8);
        bus.write16(IO_ADDRESS.RCNT, RCNT_GENERAL_PURPOSE);
        clearRegisters(IO_ADDRESS.JOYCNT, IO_ADDRESS.JOYSTAT);
    };

    const resetSound = () => {
        bus.write16(IO_ADDRESS.SOUNDCNT_X, SOUND_MASTER_ENABLE);

        for (const bankSelection of [WAVE_SECOND_BANK, 0]) {
            bus.write16(IO_ADDRESS.SOUND3CNT_L, bankSelection);
            fillWords(bus, IO_ADDRESS.WAVE_RAM, 0, WAVE_BANK_BYTES);
        }

        bus.write16(IO_ADDRESS.SOUNDCNT_H, 0);
        // Turning the master enable off clears the tone channels' registers.
        bus.write16(IO_ADDRESS.SOUNDCNT_X, 0);
    };

    const resetOtherRegisters = () => {
        clearRegisters(IO_ADDRESS.IE, IO_ADDRESS.IME);
        clearRegisters(IO_ADDRESS.DISPSTAT, IO_ADDRESS.BLDY);
        clearRegisters(IO_ADDRESS.DMA0SAD, IO_ADDRESS.DMA3CNT_H);
        clearRegisters(IO_ADDRESS.TM0CNT_L, IO_ADDRESS.TM3CNT_H);
        bus.write16(IO_ADDRESS.KEYCNT, 0);
        bus.write16(IO_ADDRESS.IF, 0xffff);

        for (const address of [IO_ADDRESS.BG2PA, IO_ADDRESS.BG2PD, IO_ADDRESS.BG3PA, IO_ADDRESS.BG3PD]) {
            bus.write16(address, AFFINE_ONE);
        }
    };

    return () => {
        const flags = registers[0];
        let cycles = BASE_CYCLES;

        bus.write16(IO_ADDRESS.DISPCNT, DISPCNT.FORCED_BLANK);

        for (const {flag, address, byteLength} of MEMORIES) {
            if (flags & flag) {
                fillWords(bus, address, 0, byteLength);
                cycles += (byteLength / 32) * (BURST_LOOP_CYCLES + getBurstCycles(bus, address));
            }
        }

        if (flags & FLAG.SERIAL) {
            resetSerial();
        }

        if (flags & FLAG.SOUND) {
            resetSound();
        }

        if (flags & FLAG.OTHER_REGISTERS) {
            resetOtherRegisters();
        }

        return cycles;
    };
};
