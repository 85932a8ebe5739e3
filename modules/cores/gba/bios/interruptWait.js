// IntrWait runs after every interrupt, which can be once a line, so its check is generated code.
import {IO_START, IWRAM_SIZE} from '../bus/memoryMap.js';
import {and, invert, isEqual} from '../codegen/expressions.js';
import {addToField, callFunction, createLocal, loadField, loadMemory, returnValue, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {REGISTER} from '../cpu/registers.js';
import {IME, describeHalt} from '../interrupts.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {ROUTINE} from './image.js';

const {R1, PC, THUMB} = REGISTER;

/** Where the game's interrupt handler reports the interrupts that it has served. */
const REPORTED_FLAGS_ADDRESS = 0x03007ff8;

/** After the routine's own opcode fetch. */
const CHECK_CYCLES = 25;

/** Describes `runBiosRoutine`, which runs the routine at the executing instruction and returns whether there is one. It leaves all but the check to `runHostRoutine`. */
export const describeInterruptWait = (views, {stableUntil}) => {
    const {registers, iwram, io, clock} = views;
    const reportedFlags = loadMemory(2, iwram.byteOffset + (REPORTED_FLAGS_ADDRESS % IWRAM_SIZE));
    const isAtCheck = and(isEqual(loadField(registers, PC), ROUTINE.CHECK_INTERRUPT_FLAGS + 8), isEqual(loadField(registers, THUMB), 0));

    // Interrupts are off during the check, so none can be missed between it and the next halt.
    const checkInterruptFlags = [
        storeField(stableUntil, 0, IMMEDIATELY),
        runIf(
            callFunction('takeInterruptFlags'),
            [addToField(clock, CLOCK.NOW, CHECK_CYCLES), runFunction('moveTo', ROUTINE.LEAVE_CALL)],
            [addToField(clock, CLOCK.NOW, CHECK_CYCLES), ...describeHalt(views), runFunction('moveTo', ROUTINE.CHECK_INTERRUPT_FLAGS)],
        ),
    ];

    return {
        runBiosRoutine: () => [runIf(isAtCheck, [...checkInterruptFlags, returnValue(1)]), returnValue(callFunction('runHostRoutine'))],

        /** Clears the awaited flags among those reported, and returns them. It also enables interrupts. */
        takeInterruptFlags: () => {
            const takenFlags = createLocal();

            return [
                setLocal(takenFlags, and(reportedFlags, loadField(registers, R1))),
                runIf(takenFlags, [runFunction('writeBus', REPORTED_FLAGS_ADDRESS, and(reportedFlags, invert(takenFlags)), 2)]),
                runIf(isEqual(loadField(io, IME >> 1), 0), [runFunction('writeBus', IO_START + IME, 1, 2)]),
                returnValue(takenFlags),
            ];
        },
    };
};
