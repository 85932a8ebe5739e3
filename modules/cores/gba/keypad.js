import {INTERRUPT} from './interrupts.js';
import {CLOCK} from './scheduler.js';

const KEYINPUT = 0x130;
const KEYCNT = 0x132;
const CONTROL = {IRQ_ENABLE: 0x4000, REQUIRE_ALL: 0x8000};

export const ALL_KEYS = 0x3ff;

export const createKeypad = ({io, clock}, {interrupts}) => {
    const checkInterrupt = () => {
        const control = io[KEYCNT >> 1];
        const selectedKeys = control & ALL_KEYS;
        const heldKeys = ~io[KEYINPUT >> 1] & selectedKeys;

        if (control & CONTROL.IRQ_ENABLE && (control & CONTROL.REQUIRE_ALL ? heldKeys === selectedKeys : heldKeys !== 0)) {
            interrupts.raise(INTERRUPT.KEYPAD, clock[CLOCK.NOW]);
        }
    };

    return {
        registerRanges: [[KEYINPUT, KEYCNT]],
        readRegister: (offset) => io[offset >> 1],

        writeRegister: (offset, value) => {
            if (offset === KEYCNT) {
                io[KEYCNT >> 1] = value & (ALL_KEYS | CONTROL.IRQ_ENABLE | CONTROL.REQUIRE_ALL);
                checkInterrupt();
            }
        },

        /** KEYINPUT is active low. */
        setHeldKeys: (heldKeys) => {
            if (io[KEYINPUT >> 1] !== (heldKeys ^ ALL_KEYS)) {
                io[KEYINPUT >> 1] = heldKeys ^ ALL_KEYS;
                checkInterrupt();
            }
        },
    };
};
