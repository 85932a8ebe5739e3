import {EWRAM_START, ROM_START, getRegion} from '../bus/memoryMap.js';
import {OPEN_BUS_FIELD} from '../bus/openBus.js';
import {getAccessOperation, getTransitionCycles} from '../bus/timing.js';
import {MODE, REGISTER, STATUS} from '../cpu/registers.js';
import {INTERRUPT} from '../interrupts.js';
import {CLOCK} from '../scheduler.js';
import {BIOS_CALL, createBiosCalls} from './calls/index.js';
import {EMPTY_FUNCTION_ADDRESS, OPCODE_AFTER_RESET, ROUTINE} from './image.js';

// During a call, two of the registers saved on the supervisor stack hold its progress, so that interrupts can nest calls.
const {R0, R1, R2, R11: NEXT_ROUTINE, R12: DELAY_CYCLES, SP, LR, PC, SAVED_STATUS, THUMB} = REGISTER;
const {NOW, DEADLINE} = CLOCK;

const CALL = {
    SOFT_RESET: 0x00,
    HALT: 0x02,
    STOP: 0x03,
    INTERRUPT_WAIT: 0x04,
    VERTICAL_BLANK_WAIT: 0x05,
    HARD_RESET: 0x26,
    CUSTOM_HALT: 0x27,
};

/** Cycle counts that make the public timing tests agree with the hardware. ENTER and LEAVE run with interrupts masked. */
const CYCLES = {ENTER: 19, LEAVE: 14, FINISH: 4, BEFORE_HALT: 13, BEFORE_WAIT: 40};

/** What the routines of any call take: ENTER, LEAVE, the read of the call's number and the two fetches that refill the pipeline at the vector. */
const CALL_OVERHEAD_CYCLES = CYCLES.ENTER + CYCLES.LEAVE + 3;

const SYSTEM_AREA = {START: 0x03007e00, SIZE: 0x200, RESTARTS_IN_RAM: 0x03007ffa};
const STACKS = [
    {mode: MODE.SUPERVISOR, top: 0x03007fe0},
    {mode: MODE.IRQ, top: 0x03007fa0},
    {mode: MODE.SYSTEM, top: 0x03007f00},
];
const SAVED_REGISTERS = [NEXT_ROUTINE, DELAY_CYCLES, LR];
const CALL_FRAME_SIZE = (SAVED_REGISTERS.length + 1) * 4;
const CUSTOM_HALT_STOPS = 0x80;
const RESET_EVERYTHING = 0xff;

const createCallBus = (memory, bus) => ({
    read8: (address) => memory.read(address | 0, 1),
    read16: (address) => memory.read(address | 0, 2),
    read32: (address) => memory.read(address | 0, 4),
    write8: (address, value) => memory.write(address | 0, value, 1),
    write16: (address, value) => memory.write(address | 0, value, 2),
    write32: (address, value) => memory.write(address | 0, value, 4),
    copyBlock: memory.copyBlock,
    fillBlock: memory.fillBlock,
    getAccessCycles: (address, byteCount, isSequential) =>
        getTransitionCycles(bus.getTransition(getAccessOperation(getRegion(address), byteCount, isSequential))),
});

/** Start-up, the dispatcher of BIOS calls, and the calls that reset or halt the CPU. The others are in calls/. */
export const createBios = (views, {cpu, bus, memory, interrupts, stability}) => {
    const {registers, clock} = views;
    const {status, pipeline} = cpu;
    const runCall = createBiosCalls({registers, bus: createCallBus(memory, bus), emptyFunctionAddress: EMPTY_FUNCTION_ADDRESS});

    /** The routine's own opcode fetch was the first of the cycles. */
    const spendRoutineCycles = (cycleCount) => {
        clock[NOW] += cycleCount - 1;
    };

    /** Interrupts and DMA go on during the delay. */
    const continueAfter = (cycleCount, routine) => {
        registers[DELAY_CYCLES] = cycleCount;
        registers[NEXT_ROUTINE] = routine;
        pipeline.moveTo(cycleCount > 0 ? ROUTINE.DELAY : routine);
    };

    const startProgram = (entryAddress) => {
        for (const {mode, top} of STACKS) {
            status.setCurrent(mode);
            registers[SAVED_STATUS] = 0;
            registers[SP] = top;
            registers[LR] = 0;
        }

        registers.fill(0, R0, SP);
        registers[LR] = entryAddress;
        pipeline.jump(entryAddress);
        views.openBus[OPEN_BUS_FIELD.BIOS_OPCODE] = OPCODE_AFTER_RESET;
    };

    const restart = (entryAddress) => {
        memory.fillBlock(SYSTEM_AREA.START, 0, SYSTEM_AREA.SIZE);
        startProgram(entryAddress);
    };

    const resetMachine = () => {
        registers[R0] = RESET_EVERYTHING;
        clock[NOW] += runCall(BIOS_CALL.REGISTER_RAM_RESET);
        restart(ROM_START);
    };

    const startInterruptWait = () => {
        const acceptsOldFlags = registers[R0] === 0;

        continueAfter(CYCLES.BEFORE_WAIT, cpu.program.takeInterruptFlags() !== 0 && acceptsOldFlags ? ROUTINE.LEAVE_CALL : ROUTINE.WAIT_FOR_INTERRUPT);
    };

    const dispatchCall = (number) => {
        switch (number) {
            case CALL.SOFT_RESET:
                return restart(memory.read(SYSTEM_AREA.RESTARTS_IN_RAM, 1) ? EWRAM_START : ROM_START);
            case CALL.HARD_RESET:
                return resetMachine();
            case CALL.HALT:
                return continueAfter(CYCLES.BEFORE_HALT, ROUTINE.HALT);
            case CALL.STOP:
                return continueAfter(CYCLES.BEFORE_HALT, ROUTINE.STOP);
            case CALL.CUSTOM_HALT:
                return continueAfter(CYCLES.BEFORE_HALT, registers[R2] & CUSTOM_HALT_STOPS ? ROUTINE.STOP : ROUTINE.HALT);
            case CALL.VERTICAL_BLANK_WAIT:
                registers[R0] = 1;
                registers[R1] = INTERRUPT.VERTICAL_BLANK;

                return startInterruptWait();
            case CALL.INTERRUPT_WAIT:
                return startInterruptWait();
            default:
                return continueAfter(runCall(number) - CALL_OVERHEAD_CYCLES, ROUTINE.LEAVE_CALL);
        }
    };

    /** A call runs in System mode with the caller's interrupt mask. In both ARM and Thumb, its number is two bytes before the return address. */
    const enterCall = () => {
        const number = cpu.loadByte((registers[LR] - 2) | 0);
        const callerStatus = status.getSaved();

        registers[SP] -= CALL_FRAME_SIZE;
        memory.write(registers[SP], callerStatus, 4);

        for (let index = 0; index < SAVED_REGISTERS.length; index++) {
            memory.write((registers[SP] + 4 + index * 4) | 0, registers[SAVED_REGISTERS[index]], 4);
        }

        status.setControl(MODE.SYSTEM | (callerStatus & STATUS.IRQ_DISABLE));
        spendRoutineCycles(CYCLES.ENTER);
        dispatchCall(number);
    };

    const leaveCall = () => {
        status.setControl(MODE.SUPERVISOR | STATUS.IRQ_DISABLE);

        const callerStatus = memory.read(registers[SP], 4);

        for (let index = 0; index < SAVED_REGISTERS.length; index++) {
            registers[SAVED_REGISTERS[index]] = memory.read((registers[SP] + 4 + index * 4) | 0, 4);
        }

        const returnAddress = registers[LR];

        registers[SP] += CALL_FRAME_SIZE;
        spendRoutineCycles(CYCLES.LEAVE);
        status.setCurrent(callerStatus);
        pipeline.jump(returnAddress);
    };

    /** Behaves as a one-cycle instruction that repeats, so it does not matter where a deadline cuts it. */
    const delay = () => {
        const cycleCount = Math.max(1, Math.min(registers[DELAY_CYCLES], clock[DEADLINE] - clock[NOW] + 1));

        spendRoutineCycles(cycleCount);
        continueAfter(registers[DELAY_CYCLES] - cycleCount, registers[NEXT_ROUTINE] & ~3);
    };

    const sleepBefore = (sleep, routine) => {
        sleep();
        pipeline.moveTo(routine);
    };

    const routines = new Map([
        [ROUTINE.RESET, resetMachine],
        [ROUTINE.ENTER_CALL, enterCall],
        [ROUTINE.FINISH_CALL, () => continueAfter(CYCLES.FINISH - 1, ROUTINE.LEAVE_CALL)],
        [ROUTINE.LEAVE_CALL, leaveCall],
        [ROUTINE.DELAY, delay],
        [ROUTINE.HALT, () => sleepBefore(interrupts.halt, ROUTINE.FINISH_CALL)],
        [ROUTINE.STOP, () => sleepBefore(interrupts.stop, ROUTINE.FINISH_CALL)],
        [ROUTINE.WAIT_FOR_INTERRUPT, () => sleepBefore(interrupts.halt, ROUTINE.CHECK_INTERRUPT_FLAGS)],
    ]);

    return {
        boot: () => startProgram(ROM_START),

        /** Runs the routine at the address of the executing instruction, and returns whether there is one. */
        runRoutine: () => {
            const routine = routines.get(registers[PC] - 8);

            if (routine === undefined || registers[THUMB]) {
                return false;
            }

            stability.markChanged();
            routine();

            return true;
        },
    };
};
