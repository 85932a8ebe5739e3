import {defineFieldPart, defineFields} from '../shared/machineState.js';
import {add, and, invert, isAtLeast, isEqual, isLess, or, select, shiftRight} from './codegen/expressions.js';
import {createLocal, loadField, returnValue, runFunction, runIf, setLocal, storeField} from './codegen/statements.js';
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

export const IE = 0x200;
export const IME = 0x208;

const IF = 0x202;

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

const describePendingFlags = (io) => and(loadField(io, IE >> 1), loadField(io, IF >> 1));

/** What `halt` does, for generated code. */
export const describeHalt = ({interrupts: fields, io}) => [
    storeField(fields, WAKE_INTERRUPTS, ALL_INTERRUPTS),
    runIf(describePendingFlags(io), [runFunction('signalPendingFlags')]),
];

/** An interrupt handler accesses these registers up to eight times, so they are generated code that the CPU calls directly. */
export const describeInterruptRegisters = ({interrupts: fields, io, clock}, {stableUntil}) => {
    const now = loadField(clock, NOW);
    const getRegister = (offset) => loadField(io, shiftRight(offset, 1));
    const pendingFlags = describePendingFlags(io);
    const releaseTime = add(now, SYNCHRONIZER_DELAY);
    const lineEndTime = loadField(fields, LINE_END_TIME);

    const withdrawRequest = [
        storeField(fields, IS_REQUESTED, 0),
        storeField(fields, RELEASE_TIME, releaseTime),
        storeField(fields, LINE_END_TIME, select(isLess(lineEndTime, releaseTime), lineEndTime, releaseTime)),
    ];

    return {
        readInterruptRegister: (offset) => [
            runIf(and(isEqual(offset, IF), isAtLeast(loadField(fields, NEW_FLAGS_TIME), now)), [
                storeField(stableUntil, 0, IMMEDIATELY),
                returnValue(and(getRegister(IF), invert(loadField(fields, NEW_FLAGS)))),
            ]),
            returnValue(getRegister(offset)),
        ],

        writeInterruptRegister: (offset, value, writtenBits) => {
            const isRequested = createLocal();
            const wasRequested = loadField(fields, IS_REQUESTED);
            const writeIfAddressed = (register, newValue, otherStatement) =>
                runIf(isEqual(offset, register), [storeField(io, register >> 1, newValue)], [otherStatement]);

            // The only other halfword is IME's upper one, which is unused.
            const writeEnables = writeIfAddressed(IE, and(value, ALL_INTERRUPTS), returnValue(0));
            const writeFlags = writeIfAddressed(IF, and(getRegister(IF), invert(and(value, writtenBits))), writeEnables);

            return [
                writeIfAddressed(IME, and(value, 1), writeFlags),
                setLocal(isRequested, select(pendingFlags, getRegister(IME), 0)),
                runIf(isLess(isRequested, wasRequested), withdrawRequest),
                runIf(or(isLess(wasRequested, isRequested), loadField(fields, WAKE_INTERRUPTS)), [runFunction('signalPendingFlags')]),
            ];
        },
    };
};

/** The interrupt controller, and the halt and stop modes that it ends. `readRegister` and `writeRegister` are the compiled `describeInterruptRegisters`. */
export const createInterrupts = ({interrupts: fields, io, clock}, {scheduler, readRegister, writeRegister}) => {
    const assertLineAt = (time) => {
        fields[ASSERT_TIME] = time;

        // A halted CPU cannot look before it wakes, which is later.
        if (fields[WAKE_INTERRUPTS] === ALL_INTERRUPTS && !scheduler.isScheduled(WAKE)) {
            fields[LINE_END_TIME] = NEVER;
        } else {
            scheduler.schedule(IRQ_ASSERT, time);
        }
    };

    const signalPendingFlags = (time) => {
        const pendingFlags = io[IE >> 1] & io[IF >> 1];

        if (pendingFlags !== 0 && io[IME >> 1] > fields[IS_REQUESTED]) {
            fields[IS_REQUESTED] = 1;
            assertLineAt(time + SYNCHRONIZER_DELAY);
        }

        if ((pendingFlags & fields[WAKE_INTERRUPTS]) !== 0 && !scheduler.isScheduled(WAKE)) {
            scheduler.schedule(WAKE, time + WAKE_DELAY);
        }
    };

    const sleepUntil = (wakeInterrupts) => {
        fields[WAKE_INTERRUPTS] = wakeInterrupts;
        signalPendingFlags(clock[NOW]);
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

        readRegister,
        writeRegister,
        signalPendingFlags,

        raise: (flags, time) => {
            fields[NEW_FLAGS] = (time === fields[NEW_FLAGS_TIME] ? fields[NEW_FLAGS] : 0) | (flags & ~io[IF >> 1]);
            fields[NEW_FLAGS_TIME] = time;
            io[IF >> 1] |= flags;
            signalPendingFlags(time);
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
            for (let index = 0; index < TIME_FIELDS.length; index++) {
                const field = TIME_FIELDS[index];

                fields[field] = fields[field] === NEVER ? NEVER : Math.max(IMMEDIATELY, fields[field] - cycleCount);
            }
        },
    };
};
