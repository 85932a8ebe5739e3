import {BIOS_SIZE} from '../bus/memoryMap.js';
import {OPEN_BUS_FIELD} from '../bus/openBus.js';
import {add, and, isEqual, isLessUnsigned, shiftRight, subtract} from '../codegen/expressions.js';
import {createLocal, createLocals, loadField, returnValue, runAll, runFunction, runIf, setLocal, storeField} from '../codegen/statements.js';
import {REGISTER} from './registers.js';

const {PC, THUMB, DECODED_OPCODE, FETCHED_OPCODE} = REGISTER;

/** Describes the fetch and decode stages. They hold the next two opcodes, which a store to memory no longer changes. */
export const describePipeline = ({registers, openBus}, {biosWords}, port) => {
    const programCounter = loadField(registers, PC);
    const instructionSize = shiftRight(4, loadField(registers, THUMB));
    const isNextFetchAddress = (target) => isEqual(and(target, ~1), add(programCounter, instructionSize));

    /** Runs the statements that `describe(size)` gives for the current instruction set. */
    const runForCurrentSize = (describe) => runIf(loadField(registers, THUMB), describe(2), describe(4));

    /** Fetches one opcode. The one in the decode stage is lost, and must have been read before. */
    const advance = (size) => {
        const [address, opcode] = createLocals(2);

        return runAll([
            setLocal(address, add(programCounter, size)),
            storeField(registers, PC, address),
            storeField(registers, DECODED_OPCODE, loadField(registers, FETCHED_OPCODE)),
            port.fetch(opcode, address, size),
            storeField(registers, FETCHED_OPCODE, opcode),
        ]);
    };

    // Code outside the BIOS can read only the last opcode that was fetched from it.
    const latchBiosOpcode = runIf(isLessUnsigned(programCounter, BIOS_SIZE), [
        storeField(openBus, OPEN_BUS_FIELD.BIOS_OPCODE, loadField(biosWords, shiftRight(programCounter, 2))),
    ]);

    /** Runs the statements that `describe` gives for the two opcodes that memory holds at the pipeline's addresses. */
    const readOpcodes = (size, describe) => {
        const [decodedOpcode, fetchedOpcode] = createLocals(2);

        return [
            port.readOpcode(decodedOpcode, subtract(programCounter, size), size),
            port.readOpcode(fetchedOpcode, programCounter, size),
            ...describe(decodedOpcode, fetchedOpcode),
        ];
    };

    const functions = {
        refill: (target, continuesPrefetch) => {
            const opcode = createLocal();

            return [
                latchBiosOpcode,
                runForCurrentSize((size) => [
                    setLocal(target, and(target, -size)),
                    storeField(registers, PC, target),
                    port.fetchTarget(opcode, target, size, continuesPrefetch),
                    storeField(registers, FETCHED_OPCODE, opcode),
                    advance(size),
                ]),
            ];
        },

        jump: (target) => [runFunction('refill', target, 0)],
        branch: (target) => [runFunction('refill', target, isNextFetchAddress(target))],

        exchange: (target) => {
            const continuesPrefetch = createLocal();

            return [
                setLocal(continuesPrefetch, isNextFetchAddress(target)),
                storeField(registers, THUMB, and(target, 1)),
                runFunction('refill', target, continuesPrefetch),
            ];
        },

        /** Makes `address` the next instruction without spending any cycles. */
        moveTo: (address) => [
            runForCurrentSize((size) => [
                storeField(registers, PC, add(address, size)),
                ...readOpcodes(size, (decoded, fetched) => [storeField(registers, DECODED_OPCODE, decoded), storeField(registers, FETCHED_OPCODE, fetched)]),
            ]),
        ],

        /** Returns 0 if one of the two opcodes was overwritten after it had been fetched. */
        matchesMemory: () => [
            runForCurrentSize((size) =>
                readOpcodes(size, (decoded, fetched) => [
                    returnValue(and(isEqual(decoded, loadField(registers, DECODED_OPCODE)), isEqual(fetched, loadField(registers, FETCHED_OPCODE)))),
                ]),
            ),
        ],
    };

    return {
        functions,
        instructionSize,
        advance,
        runForCurrentSize,

        /** The address of the instruction that executes next. Valid between instructions. */
        nextAddress: subtract(programCounter, instructionSize),
    };
};
