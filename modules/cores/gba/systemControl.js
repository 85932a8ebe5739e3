import {MEMORY_CONTROL} from './bus/io.js';
import {FAST_EWRAM, MEMORY_TIMING_MASK, getTimingTable} from './bus/timing.js';

export const WAITCNT = 0x204;

const POSTFLG = 0x300;
const EWRAM_CONTROL = MEMORY_CONTROL + 2;
const EWRAM_ENABLE = 0x0020;
const EWRAM_WAITS = {MASK: 0x0f00, TWO: 0x0d00, ONE: 0x0e00};
const WAITCNT_WRITABLE_BITS = 0x5fff;
const HALTCNT_BITS = 0xff00;
const HALTCNT_STOP = 0x8000;

/** WAITCNT, POSTFLG, HALTCNT and the memory control register. `handleWaitSetting(setting)` hears of the bits that translated code depends on. */
export const createSystemControl = ({io}, {timingTable, memory, interrupts, handleWaitSetting}) => {
    let appliedTable = null;

    const applyWaitControl = () => {
        const waitSetting = io[WAITCNT >> 1] | ((io[EWRAM_CONTROL >> 1] & EWRAM_WAITS.MASK) === EWRAM_WAITS.ONE ? FAST_EWRAM : 0);
        const table = getTimingTable(waitSetting);

        if (table !== appliedTable) {
            appliedTable = table;
            timingTable.set(table);
            handleWaitSetting(waitSetting & MEMORY_TIMING_MASK);
        }
    };

    return {
        registerRanges: [
            [WAITCNT, WAITCNT + 2],
            [POSTFLG, POSTFLG + 2],
            [MEMORY_CONTROL, EWRAM_CONTROL],
        ],
        handleStateLoaded: applyWaitControl,

        reset: () => {
            io[POSTFLG >> 1] = 1;
            io.set([EWRAM_ENABLE, EWRAM_WAITS.TWO], MEMORY_CONTROL >> 1);
            applyWaitControl();
        },

        readRegister: (offset) => io[offset >> 1],

        writeRegister: (offset, value, writtenBits) => {
            if (offset === WAITCNT || offset >= MEMORY_CONTROL) {
                io[offset >> 1] = offset === WAITCNT ? value & WAITCNT_WRITABLE_BITS : value;
                applyWaitControl();
            } else if (offset === POSTFLG && writtenBits & HALTCNT_BITS && memory.isExecutingBios()) {
                // The hardware ignores HALTCNT unless the BIOS is running.
                (value & HALTCNT_STOP ? interrupts.stop : interrupts.halt)();
            }
        },
    };
};
