// Derives the interpreter's handlers from the instruction descriptions. A handler is specialized to the decoded
// bits of an opcode, and reads the other fields from its parameter.
import {LOAD_FUNCTIONS, STORE_FUNCTIONS} from '../bus/cpuPort.js';
import {add, and, countBits, extractBits, invert, isConstant, isEqual, or, shiftLeft, shiftRight, subtract} from '../codegen/expressions.js';
import {
    branchTo,
    callFunction,
    createLocal,
    createLocals,
    createLoop,
    defineFunction,
    loadField,
    returnValue,
    runFunction,
    runIf,
    setLocal,
    storeField,
} from '../codegen/statements.js';
import {ARM_DECODED_BITS, describeArmInstruction} from './instructions/arm.js';
import {describeCondition} from './instructions/conditions.js';
import {THUMB_DECODED_BITS, describeThumbInstruction} from './instructions/thumb.js';
import {REGISTER} from './registers.js';

const {PC} = REGISTER;

// The handler table has a slot for each value of ARM's decoded bits, then for each value of Thumb's.
const FIRST_THUMB_SLOT = 0x1000;

export const HANDLER_SLOT_COUNT = FIRST_THUMB_SLOT + 0x400;

const ARM = {
    instructionSize: 4,
    decodedBits: ARM_DECODED_BITS,
    describeInstruction: describeArmInstruction,
    packDecodedBits: (opcode) => or(and(shiftRight(opcode, 16), 0xff0), extractBits(opcode, 4, 4)),
    unpackDecodedBits: (slot) => ((slot << 16) | (slot << 4)) & ARM_DECODED_BITS,
};

const THUMB = {
    instructionSize: 2,
    decodedBits: THUMB_DECODED_BITS,
    describeInstruction: describeThumbInstruction,
    packDecodedBits: (opcode) => extractBits(opcode, 6, 10),
    unpackDecodedBits: (slot) => (slot << 6) & THUMB_DECODED_BITS,
};

export const describeHandlerSlot = (opcode, size) =>
    size === ARM.instructionSize ? ARM.packDecodedBits(opcode) : add(THUMB.packDecodedBits(opcode), FIRST_THUMB_SLOT);

/** A field of three bits cannot name PC. */
const isProgramCounter = (register) => (register.kind === 'and' && register.second < PC ? 0 : isEqual(register, PC));

/** Runs `describe(cpu)` against a `cpu` that accesses the stored registers and the bus, and returns the statements. */
const describeHandlerBody = (registers, instructionSize, describe) => {
    const [target, isJump] = createLocals(2);
    let statements = [];
    let mayJump = false;

    const emit = (statement) => statements.push(statement);

    const declareLocal = (value) => {
        const local = createLocal();

        emit(setLocal(local, value));

        return local;
    };

    const evaluate = (expression) => (isConstant(expression) || expression.kind === 'local' ? expression : declareLocal(expression));

    const setRegister = (register, expression) => {
        const setsProgramCounter = isProgramCounter(register);
        const value = isConstant(setsProgramCounter) ? expression : evaluate(expression);

        emit(runIf(setsProgramCounter, [setLocal(target, value), setLocal(isJump, 1)], [storeField(registers, register, value)]));
        mayJump ||= setsProgramCounter !== 0;
    };

    const load = (address, byteCount, isSequential = 0) => declareLocal(callFunction(LOAD_FUNCTIONS[byteCount], address, isSequential));
    const store = (address, value, byteCount, isSequential = 0) => emit(runFunction(STORE_FUNCTIONS[byteCount], address, value, isSequential));

    /** `list` is never empty. */
    const forEachRegister = (firstAddress, list, describeTransfer) => {
        const remainingList = declareLocal(list);
        const index = createLocal();
        const outerStatements = statements;
        const loopLabel = {};

        statements = [];
        describeTransfer(declareLocal(countBits(and(invert(remainingList), subtract(remainingList, 1)))), index, add(firstAddress, shiftLeft(index, 2)));
        emit(setLocal(index, add(index, 1)));
        emit(setLocal(remainingList, and(remainingList, subtract(remainingList, 1))));
        emit(runIf(remainingList, [branchTo(loopLabel)]));
        outerStatements.push(createLoop(loopLabel, statements));
        statements = outerStatements;
    };

    const cpu = {
        instructionSize,
        evaluate,
        getRegister: (register) => declareLocal(loadField(registers, register)),
        setRegister,
        requireCondition: (conditionCode) => emit(runIf(isEqual(describeCondition(cpu, conditionCode), 0), [returnValue(0)])),
        load,
        isLoadAligned: () => false,
        store,
        storeLocked: (address, value, byteCount) => emit(runFunction('storeLocked', address, value, byteCount)),
        loadRegisters: (firstAddress, list) =>
            forEachRegister(firstAddress, list, (register, index, address) => setRegister(register, load(address, 4, index))),
        storeRegisters: (firstAddress, list, getValue) =>
            forEachRegister(firstAddress, list, (register, index, address) => store(address, getValue(register, index), 4, index)),
        idle: (cycleCount) => emit(runFunction('idle', cycleCount)),
        idleForMultiplier: (roundCount, extraCycleCount) => emit(runFunction('idleForMultiplier', roundCount, extraCycleCount)),
        branch: (address) => emit(runFunction('branch', address)),
        exchange: (address) => emit(runFunction('exchange', address)),
        callSystem: (name, ...operands) => emit(runFunction(name, ...operands)),
        callSystemIf: (condition, name) => emit(runIf(condition, [runFunction(name)])),
    };

    describe(cpu);

    return mayJump ? [...statements, runIf(isJump, [runFunction('jump', target)])] : statements;
};

/** Returns the `handler` for `slot`, and all the `slots` that it serves: those that differ only in bits that its description never read. */
export const defineHandler = (registers, slot) => {
    const {instructionSize, decodedBits, describeInstruction, packDecodedBits, unpackDecodedBits} = slot < FIRST_THUMB_SLOT ? ARM : THUMB;
    const decodedOpcode = unpackDecodedBits(slot);
    let unreadBits = decodedBits;

    const handler = defineFunction((opcode) => {
        const getBits = (lowBit, bitCount = 1) => {
            const mask = ((1 << bitCount) - 1) << lowBit;

            if (mask & ~decodedBits) {
                return extractBits(opcode, lowBit, bitCount);
            }

            unreadBits &= ~mask;

            return (decodedOpcode & mask) >> lowBit;
        };

        return describeHandlerBody(registers, instructionSize, (cpu) => describeInstruction(cpu, getBits));
    });

    const ignoredBits = packDecodedBits(unreadBits);
    const slots = [slot];

    for (let bits = ignoredBits; bits !== 0; bits = (bits - 1) & ignoredBits) {
        slots.push(slot ^ bits);
    }

    return {handler, slots};
};
