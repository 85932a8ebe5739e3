import {defineFieldPart, defineFields} from '../shared/machineState.js';
import {CLOCK, EVENT, IMMEDIATELY} from './scheduler.js';

export const INTERRUPT = {
    VERTICAL_BLANK: 0x0001,
    HORIZONTAL_BLANK: 0x0002,
    LINE_MATCH: 0x0004,
    TIMER0: 0x0008,
    SERIAL: 0x0080,
    DMA0: 0x0100,
    KEYPAD: 0x1000,
    CARTRIDGE: 0x2000,
};

const ALL_INTERRUPTS = 0x3fff;
const STOP_WAKE_INTERRUPTS = INTERRUPT.SERIAL | INTERRUPT.KEYPAD | INTERRUPT.CARTRIDGE;

const IE = 0x200;
const IF = 0x202;
const IME = 0x208;

/** Cycles from a change of IE, IF or IME until the CPU sees it, and until a halted CPU runs again. */
const SYNCHRONIZER_DELAY = 3;
const WAKE_DELAY = 2;

/** WAKE_INTERRUPTS is 0 while the CPU runs. NEW_FLAGS were raised at NEW_FLAGS_TIME, and become readable a cycle later. */
const FIELD = defineFields(['IS_REQUESTED', 'IS_LINE_ASSERTED', 'WAKE_INTERRUPTS', 'NEW_FLAGS', 'NEW_FLAGS_TIME']);
const {IS_REQUESTED, IS_LINE_ASSERTED, WAKE_INTERRUPTS, NEW_FLAGS, NEW_FLAGS_TIME} = FIELD;
const {NOW} = CLOCK;
const {IRQ_ASSERT, IRQ_RELEASE, WAKE} = EVENT;

export const INTERRUPT_STATE_PARTS = {interrupts: defineFieldPart(FIELD)};

/** The interrupt controller, and the halt and stop modes that it ends. */
export const createInterrupts = ({interrupts: fields, io, clock}, {scheduler, stability}) => {
    const updateOutputs = (time) => {
        const pendingFlags = io[IE >> 1] & io[IF >> 1];
        const isRequested = pendingFlags === 0 ? 0 : io[IME >> 1];

        if (isRequested !== fields[IS_REQUESTED]) {
            fields[IS_REQUESTED] = isRequested;
            scheduler.schedule(isRequested ? IRQ_ASSERT : IRQ_RELEASE, time + SYNCHRONIZER_DELAY);
        }

        if ((pendingFlags & fields[WAKE_INTERRUPTS]) !== 0 && !scheduler.isScheduled(WAKE)) {
            scheduler.schedule(WAKE, time + WAKE_DELAY);
        }
    };

    const sleepUntil = (wakeInterrupts) => {
        fields[WAKE_INTERRUPTS] = wakeInterrupts;
        updateOutputs(clock[NOW]);
    };

    scheduler.setHandler(IRQ_ASSERT, () => {
        fields[IS_LINE_ASSERTED] = 1;
    });
    scheduler.setHandler(IRQ_RELEASE, () => {
        fields[IS_LINE_ASSERTED] = scheduler.isScheduled(IRQ_ASSERT) ? 0 : fields[IS_REQUESTED];
    });
    scheduler.setHandler(WAKE, () => {
        fields[WAKE_INTERRUPTS] = 0;
    });

    return {
        registerRanges: [
            [IE, IF],
            [IME, IME + 2],
        ],

        readRegister: (offset) => {
            if (offset === IF && clock[NOW] <= fields[NEW_FLAGS_TIME]) {
                stability.markChanged();

                return io[IF >> 1] & ~fields[NEW_FLAGS];
            }

            return io[offset >> 1];
        },

        writeRegister: (offset, value, writtenBits) => {
            if (offset === IE) {
                io[IE >> 1] = value & ALL_INTERRUPTS;
            } else if (offset === IF) {
                io[IF >> 1] &= ~(value & writtenBits);
            } else if (offset === IME) {
                io[IME >> 1] = value & 1;
            }

            updateOutputs(clock[NOW]);
        },

        raise: (flags, time) => {
            fields[NEW_FLAGS] = (time === fields[NEW_FLAGS_TIME] ? fields[NEW_FLAGS] : 0) | (flags & ~io[IF >> 1]);
            fields[NEW_FLAGS_TIME] = time;
            io[IF >> 1] |= flags;
            updateOutputs(time);
        },

        halt: () => sleepUntil(ALL_INTERRUPTS),
        stop: () => sleepUntil(STOP_WAKE_INTERRUPTS),
        isHalted: () => fields[WAKE_INTERRUPTS] !== 0,
        isLineAsserted: () => fields[IS_LINE_ASSERTED] !== 0,

        rebase: (cycleCount) => {
            fields[NEW_FLAGS_TIME] = Math.max(IMMEDIATELY, fields[NEW_FLAGS_TIME] - cycleCount);
        },
    };
};
