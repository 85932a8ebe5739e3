import {defineFieldPart, defineFields} from '../shared/machineState.js';
import {isLess} from './codegen/expressions.js';
import {loadField} from './codegen/statements.js';
import {CLOCK, EVENT, IMMEDIATELY, NEVER} from './scheduler.js';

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

/** Cycles from a change of IE, IF or IME until the CPU sees it, and until a halted CPU is back from the BIOS's halt routine. */
const SYNCHRONIZER_DELAY = 3;
const WAKE_DELAY = 5;

/** This much of the synchronizer runs on the CPU's clock, which stops while the CPU waits for the bus. */
const STALLED_DELAY = 1;

/**
 * The CPU sees the IRQ line until LINE_END_TIME, and the last request and its withdrawal reach it at ASSERT_TIME and RELEASE_TIME.
 * WAKE_INTERRUPTS is 0 while the CPU runs. NEW_FLAGS were raised at NEW_FLAGS_TIME, and become readable a cycle later.
 */
const FIELD = defineFields(['IS_REQUESTED', 'ASSERT_TIME', 'LINE_END_TIME', 'RELEASE_TIME', 'WAKE_INTERRUPTS', 'NEW_FLAGS', 'NEW_FLAGS_TIME']);
const {IS_REQUESTED, ASSERT_TIME, LINE_END_TIME, RELEASE_TIME, WAKE_INTERRUPTS, NEW_FLAGS, NEW_FLAGS_TIME} = FIELD;
const {NOW} = CLOCK;
const {IRQ_ASSERT, WAKE} = EVENT;
const TIME_FIELDS = [ASSERT_TIME, LINE_END_TIME, RELEASE_TIME, NEW_FLAGS_TIME];

export const INTERRUPT_STATE_PARTS = {interrupts: defineFieldPart(FIELD)};

/** The controller's outputs, as generated code reads them. */
export const describeInterruptOutputs = ({interrupts: fields}) => ({
    isHalted: loadField(fields, WAKE_INTERRUPTS),
    isLineAssertedAt: (time) => isLess(time, loadField(fields, LINE_END_TIME)),
});

/** The interrupt controller, and the halt and stop modes that it ends. */
export const createInterrupts = ({interrupts: fields, io, clock}, {scheduler, stability}) => {
    const assertLineAt = (time) => {
        fields[ASSERT_TIME] = time;

        // A halted CPU cannot look before it wakes, which is later.
        if (fields[WAKE_INTERRUPTS] === ALL_INTERRUPTS && !scheduler.isScheduled(WAKE)) {
            fields[LINE_END_TIME] = NEVER;
        } else {
            scheduler.schedule(IRQ_ASSERT, time);
        }
    };

    const updateOutputs = (time) => {
        const pendingFlags = io[IE >> 1] & io[IF >> 1];
        const isRequested = pendingFlags === 0 ? 0 : io[IME >> 1];

        if (isRequested > fields[IS_REQUESTED]) {
            assertLineAt(time + SYNCHRONIZER_DELAY);
        } else if (isRequested < fields[IS_REQUESTED]) {
            fields[RELEASE_TIME] = time + SYNCHRONIZER_DELAY;
            fields[LINE_END_TIME] = Math.min(fields[LINE_END_TIME], fields[RELEASE_TIME]);
        }

        fields[IS_REQUESTED] = isRequested;

        if ((pendingFlags & fields[WAKE_INTERRUPTS]) !== 0 && !scheduler.isScheduled(WAKE)) {
            scheduler.schedule(WAKE, time + WAKE_DELAY);
        }
    };

    const sleepUntil = (wakeInterrupts) => {
        fields[WAKE_INTERRUPTS] = wakeInterrupts;
        updateOutputs(clock[NOW]);
    };

    scheduler.setHandler(IRQ_ASSERT, () => {
        fields[LINE_END_TIME] = fields[IS_REQUESTED] ? NEVER : fields[RELEASE_TIME];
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

        handleCpuStall: (startTime) => {
            if (fields[IS_REQUESTED] && fields[ASSERT_TIME] > startTime) {
                fields[LINE_END_TIME] = IMMEDIATELY;
                assertLineAt(Math.max(fields[ASSERT_TIME], clock[NOW] + Math.min(fields[ASSERT_TIME] - startTime, STALLED_DELAY)));
            }
        },

        halt: () => sleepUntil(ALL_INTERRUPTS),
        stop: () => sleepUntil(STOP_WAKE_INTERRUPTS),
        isMasterEnabled: () => io[IME >> 1] !== 0,
        isHalted: () => fields[WAKE_INTERRUPTS] !== 0,
        isLineAsserted: () => clock[NOW] < fields[LINE_END_TIME],

        rebase: (cycleCount) => {
            for (const field of TIME_FIELDS) {
                fields[field] = fields[field] === NEVER ? NEVER : Math.max(IMMEDIATELY, fields[field] - cycleCount);
            }
        },
    };
};
