import {ROM_TIMING_MASK, getTimingTable} from './bus/timing.js';

export const WAITCNT = 0x204;

const POSTFLG = 0x300;
const WAITCNT_WRITABLE_BITS = 0x5fff;
const HALTCNT_BITS = 0xff00;
const HALTCNT_STOP = 0x8000;

/** WAITCNT, POSTFLG and HALTCNT. `handleRomTiming(setting)` hears of the bits that translated code depends on. */
export const createSystemControl = ({io}, {timingTable, memory, interrupts, handleRomTiming}) => {
    let appliedTable = null;

    const applyWaitControl = () => {
        const table = getTimingTable(io[WAITCNT >> 1]);

        if (table !== appliedTable) {
            appliedTable = table;
            timingTable.set(table);
            handleRomTiming(io[WAITCNT >> 1] & ROM_TIMING_MASK);
        }
    };

    return {
        registerRanges: [
            [WAITCNT, WAITCNT + 2],
            [POSTFLG, POSTFLG + 2],
        ],
        handleStateLoaded: applyWaitControl,

        reset: () => {
            io[POSTFLG >> 1] = 1;
            applyWaitControl();
        },

        readRegister: (offset) => io[offset >> 1],

        writeRegister: (offset, value, writtenBits) => {
            if (offset === WAITCNT) {
                io[WAITCNT >> 1] = value & WAITCNT_WRITABLE_BITS;
                applyWaitControl();
            } else if (offset === POSTFLG && writtenBits & HALTCNT_BITS && memory.isExecutingBios()) {
                // The hardware ignores HALTCNT unless the BIOS is running.
                (value & HALTCNT_STOP ? interrupts.stop : interrupts.halt)();
            }
        },
    };
};
