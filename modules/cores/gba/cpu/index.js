import {describeInterruptWait} from '../bios/interruptWait.js';
import {describeCpuPort} from '../bus/cpuPort.js';
import {describeDevicePort} from '../bus/devicePort.js';
import {isEqual, shiftRight} from '../codegen/expressions.js';
import {callFromTable, createLocal, discard, loadField, runAll, runIf, setLocal} from '../codegen/statements.js';
import {compileInterpreter} from './compiler.js';
import {describeHandlerSlot} from './handlers.js';
import {CONDITION_ALWAYS, describeVariableCondition} from './instructions/conditions.js';
import {describeModeFunctions} from './modes.js';
import {describePipeline} from './pipeline.js';
import {REGISTER, STATUS} from './registers.js';

const {PC, THUMB, CONTROL, DECODED_OPCODE} = REGISTER;
const NO_EXTENSION = {imports: {}, describeFunctions: () => ({})};

/**
 * The ARM7TDMI's interpreter. It is generated code, since WebAssembly is fast from its first call, where JavaScript needs many frames to warm up.
 * `runBiosRoutine()` is offered each undefined instruction, and returns whether it was one of the BIOS's.
 * `extension` is `{imports, describeFunctions({port, pipeline, describeStep})}`, and adds functions to the same module, within which calls are cheapest.
 */
export const createCpu = (views, {bus, workspace, runBiosRoutine, extension = NO_EXTENSION}) => {
    const {registers} = views;
    const port = describeCpuPort(views, workspace);
    const pipeline = describePipeline(views, workspace, port);

    const runIfConditionMet = (conditionCode, statement) => {
        const isMet = describeVariableCondition({getRegister: (register) => loadField(registers, register)}, conditionCode);

        return runIf(isEqual(conditionCode, CONDITION_ALWAYS), [statement], [runIf(isMet, [statement])]);
    };

    /** Executes one instruction. Its first cycle is the fetch of the opcode two instructions ahead. */
    const describeStep = (size) => {
        const opcode = createLocal();
        const runHandler = discard(callFromTable('handlers', describeHandlerSlot(opcode, size), opcode));

        return runAll([
            setLocal(opcode, loadField(registers, DECODED_OPCODE)),
            pipeline.advance(size),
            size === 2 ? runHandler : runIfConditionMet(shiftRight(opcode, 28), runHandler),
        ]);
    };

    const imports = {...bus.hostFunctions, ...extension.imports, runHostRoutine: () => (runBiosRoutine() ? 1 : 0)};
    const program = compileInterpreter(registers, workspace, imports, {
        ...port.functions,
        ...describeDevicePort(views, workspace),
        ...pipeline.functions,
        ...describeModeFunctions(views, pipeline),
        ...describeInterruptWait(views, workspace),
        ...extension.describeFunctions({port, pipeline, describeStep}),
        step: () => [pipeline.runForCurrentSize((size) => [describeStep(size)])],
    });

    return {
        step: program.step,
        enterInterrupt: program.enterInterrupt,
        acceptsInterrupts: () => (registers[CONTROL] & STATUS.IRQ_DISABLE) === 0,
        loadByte: (address) => program.loadByte(address, 0),
        status: {getCurrent: program.getCurrentStatus, getSaved: program.getSavedStatus, setCurrent: program.setCurrentStatus, setControl: program.setControl},
        pipeline: {jump: program.jump, moveTo: program.moveTo, getNextAddress: () => (registers[PC] - (4 >> registers[THUMB])) | 0},
        program,
    };
};
