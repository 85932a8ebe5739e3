import {createHandlerCompiler} from './handlerCompiler.js';
import {CONDITION_ALWAYS, isConditionMet} from './instructions/conditions.js';
import {describeCurrentStatus, describeSavedStatus} from './instructions/status.js';
import {createPipeline} from './pipeline.js';
import {MODE, REGISTER, STATUS, createStatusWriter} from './registers.js';

const {LR, THUMB, CONTROL} = REGISTER;
const {IRQ_DISABLE} = STATUS;
const CONTROL_FIELD_MASK = 0xff;

const VECTOR = {UNDEFINED: 0x04, SOFTWARE_INTERRUPT: 0x08, IRQ: 0x18};

/** The ARM7TDMI's interpreter. `runBiosRoutine()` is offered each undefined instruction, and returns whether it was one of the BIOS's. */
export const createCpu = (views, {bus, memory, runBiosRoutine}) => {
    const {registers} = views;
    const status = createStatusWriter(views);
    const pipeline = createPipeline(views, {bus, memory});
    const {advance, getNextAddress} = pipeline;

    const enterException = (vector, mode, returnAddress) => {
        const oldStatus = getCurrentStatus();

        status.setControl((oldStatus & STATUS.FIQ_DISABLE) | IRQ_DISABLE | mode);
        status.setSaved(oldStatus);
        registers[LR] = returnAddress;
        registers[THUMB] = 0;
        pipeline.jump(vector);
    };

    /** What instruction descriptions reach through `callSystem`. */
    const system = {
        writeStatus: (value, mask) => {
            const writableMask = mask & ~((registers[CONTROL] & STATUS.MODE) === MODE.USER ? CONTROL_FIELD_MASK : STATUS.THUMB);

            status.setCurrent((getCurrentStatus() & ~writableMask) | (value & writableMask));
        },
        restoreStatus: () => status.setCurrent(getSavedStatus()),
        enterUserBank: status.enterUserBank,
        leaveUserBank: status.leaveUserBank,
        raiseSoftwareInterrupt: () => enterException(VECTOR.SOFTWARE_INTERRUPT, MODE.SUPERVISOR, getNextAddress()),
        raiseUndefined: () => {
            if (!runBiosRoutine()) {
                enterException(VECTOR.UNDEFINED, MODE.UNDEFINED, getNextAddress());
            }
        },
    };

    const {compileGetter, compileArmHandler, compileThumbHandler} = createHandlerCompiler({registers, bus, pipeline, system});
    const getCurrentStatus = compileGetter(describeCurrentStatus);
    const getSavedStatus = compileGetter(describeSavedStatus);
    const armHandlers = new Array(0x1000).fill(null);
    const thumbHandlers = new Array(0x400).fill(null);

    const executeArm = (opcode) => {
        const conditionCode = opcode >>> 28;

        if (conditionCode === CONDITION_ALWAYS || isConditionMet(registers, conditionCode)) {
            (armHandlers[((opcode >> 16) & 0xff0) | ((opcode >> 4) & 0xf)] ??= compileArmHandler(opcode))(opcode);
        }
    };

    const executeThumb = (opcode) => (thumbHandlers[(opcode >> 6) & 0x3ff] ??= compileThumbHandler(opcode))(opcode);

    return {
        status: {...status, getCurrent: getCurrentStatus, getSaved: getSavedStatus},
        pipeline,
        system,

        /** Executes one instruction. Its first cycle is the fetch of the opcode two instructions ahead. */
        step: () => {
            const opcode = advance();

            if (registers[THUMB]) {
                executeThumb(opcode);
            } else {
                executeArm(opcode);
            }
        },

        acceptsInterrupts: () => (registers[CONTROL] & IRQ_DISABLE) === 0,

        /** The interrupt takes the place of the next instruction, whose fetch cycle still happens. */
        enterInterrupt: () => {
            const returnAddress = getNextAddress() + 4;

            advance();
            enterException(VECTOR.IRQ, MODE.IRQ, returnAddress);
        },
    };
};
