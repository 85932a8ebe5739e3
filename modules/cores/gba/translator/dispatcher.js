/* global WebAssembly */
import {BUS} from '../bus/index.js';
import {REGION, ROM_PAGE_SIZE} from '../bus/memoryMap.js';
import {END_BURST_OPERATION, ROW_LENGTH, getFetchOperation, getJumpOperation} from '../bus/timing.js';
import {add, and, isAtLeast, isEqual, isLess, multiply, or, select, shiftLeft, shiftRight, subtract, xor} from '../cpu/expressions.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK, IMMEDIATELY} from '../scheduler.js';
import {ENTRY_TABLE_LENGTH} from '../workspace.js';
import {addToField, branchTo, callRegion, createLoop, getLocal, loadField, loadMemory, returnValue, runIf, setLocal, storeField} from './statements.js';
import {compileFunctions, encodeFunction} from './wasmEncoder.js';

/**
 * How a region ends. After JUMP, PC holds a target whose pipeline refill is still to be paid for. After CONTINUE, it holds the next instruction.
 * From FIRST_EXIT on, the outcome picks one of the region's exits to the interpreter.
 */
export const OUTCOME = {JUMP: 0, CONTINUE: 1, FIRST_EXIT: 2};

export const encodeOutcome = (outcome, busState) => (outcome << 8) | busState;

/** The dispatcher's result has the function's index and its outcome. A function index of 0 means that PC has no entry. */
export const getResultFunctionIndex = (result) => result >> 16;
export const getResultExitIndex = (result) => (result & 0xffff) - OUTCOME.FIRST_EXIT;

// The entry table is a hash table with linear probing. A slot's MODE is its bus state and Thumb bit plus one, and 0 while the slot is free.
// A slot is never freed by itself: a FUNCTION_INDEX of 0 marks an entry that was removed.
// It is negated until the region's function is installed.
const SLOT = {ADDRESS: 0, MODE: 1, FUNCTION_INDEX: 2, LABEL: 3};
const SLOT_LENGTH = 4;
const SLOT_MASK = ENTRY_TABLE_LENGTH - SLOT_LENGTH;

/** Neighboring addresses get neighboring slots, which is kind to the processor's caches. Regions and modes are spread apart. */
const HASH_SPREAD = 0x9e34;

export const ENTRY_SLOT_COUNT = ENTRY_TABLE_LENGTH / SLOT_LENGTH;
export const FUNCTION_TABLE_LENGTH = 12_000;

export const createEntryTable = ({entryTable}) => {
    let usedSlotCount = 0;

    /** The location's slot, or the free slot where it belongs. `describeLookup` does the same in WebAssembly. */
    const findSlot = (address, mode) => {
        let slot = (address + ((address >>> 18) + mode) * HASH_SPREAD) & SLOT_MASK;

        while (entryTable[slot + SLOT.MODE] !== 0 && (entryTable[slot + SLOT.ADDRESS] !== address || entryTable[slot + SLOT.MODE] !== mode)) {
            slot = (slot + SLOT_LENGTH) & SLOT_MASK;
        }

        return slot;
    };

    const getMode = (size, busState) => busState * 2 + (size === 2 ? 1 : 0) + 1;

    return {
        findSlot: (address, size, busState) => findSlot(address, getMode(size, busState)),
        getFunctionIndex: (slot) => entryTable[slot + SLOT.FUNCTION_INDEX],
        getLabel: (slot) => entryTable[slot + SLOT.LABEL],
        getUsedSlotCount: () => usedSlotCount,

        set: ({address, size, busState}, functionIndex, label) => {
            const mode = getMode(size, busState);
            const slot = findSlot(address, mode);

            usedSlotCount += entryTable[slot + SLOT.MODE] === 0 ? 1 : 0;
            entryTable[slot + SLOT.ADDRESS] = address;
            entryTable[slot + SLOT.MODE] = mode;
            entryTable[slot + SLOT.FUNCTION_INDEX] = functionIndex;
            entryTable[slot + SLOT.LABEL] = label;
        },

        clear: () => {
            entryTable.fill(0);
            usedSlotCount = 0;
        },
    };
};

const [functionIndex, label, outcome, busState, address, thumbBit, transition, mode, slotOffset] = Array.from({length: 9}, (_, index) => getLocal(index));

/** The timing of `fetchTarget` and `fetch` in bus/index.js. */
const describeRefill = ({clock}, {timingTable}) => {
    const region = select(shiftRight(address, 28), REGION.UNMAPPED, shiftRight(address, 24));
    const size = shiftRight(4, thumbBit);
    const loadTransition = (operation) => loadMemory(2, timingTable.byteOffset, shiftLeft(add(busState, operation), 1));

    // The row for halfwords precedes the row for words.
    const spendCycles = (wordOperation) => [
        setLocal(transition, loadTransition(subtract(wordOperation, multiply(thumbBit, ROW_LENGTH)))),
        addToField(clock, CLOCK.NOW, and(transition, 0xff)),
        setLocal(busState, shiftRight(transition, 8)),
    ];

    return [
        setLocal(address, and(address, subtract(0, size))),
        ...spendCycles(add(multiply(region, getJumpOperation(1, 4) - getJumpOperation(0, 4)), getJumpOperation(0, 4))),
        runIf(isEqual(and(add(address, size), ROM_PAGE_SIZE - 1), 0), [setLocal(busState, shiftRight(loadTransition(END_BURST_OPERATION), 8))]),
        ...spendCycles(getFetchOperation(4)),
    ];
};

/** Branches to `foundLabel` with `functionIndex` and `label` set, or falls through. */
const describeLookup = ({entryTable}, foundLabel) => {
    const probeLabel = {};
    const loadSlotField = (field) => loadMemory(4, entryTable.byteOffset + field * 4, slotOffset);

    return [
        setLocal(mode, add(add(shiftLeft(busState, 1), thumbBit), 1)),
        setLocal(slotOffset, shiftLeft(and(add(address, multiply(add(shiftRight(address, 18), mode), HASH_SPREAD)), SLOT_MASK), 2)),
        createLoop(probeLabel, [
            runIf(or(xor(loadSlotField(SLOT.ADDRESS), address), xor(loadSlotField(SLOT.MODE), mode)), [
                runIf(loadSlotField(SLOT.MODE), [setLocal(slotOffset, and(add(slotOffset, SLOT_LENGTH * 4), SLOT_MASK * 4)), branchTo(probeLabel)]),
            ]),
        ]),
        setLocal(functionIndex, loadSlotField(SLOT.FUNCTION_INDEX)),
        setLocal(label, loadSlotField(SLOT.LABEL)),
        runIf(isLess(0, functionIndex), [branchTo(foundLabel)]),
    ];
};

/** Returns `dispatch(functionIndex, label)`, which runs one region of `table` after another without returning to JavaScript. */
const compileDispatcher = (views, workspace, table) => {
    const runLabel = {};
    const statements = [
        createLoop(runLabel, [
            setLocal(outcome, callRegion(functionIndex, label)),
            runIf(isAtLeast(outcome, encodeOutcome(OUTCOME.FIRST_EXIT, 0)), [returnValue(or(shiftLeft(functionIndex, 16), shiftRight(outcome, 8)))]),
            setLocal(busState, and(outcome, 0xff)),
            setLocal(address, loadField(views.registers, REGISTER.PC)),
            setLocal(thumbBit, loadField(views.registers, REGISTER.THUMB)),
            runIf(isLess(outcome, encodeOutcome(OUTCOME.CONTINUE, 0)), describeRefill(views, workspace)),
            ...describeLookup(workspace, runLabel),
        ]),
        storeField(views.registers, REGISTER.PC, address),
        storeField(views.bus, BUS.STATE, busState),
        returnValue(0),
    ];

    return compileFunctions({memory: workspace.wasmMemory, table}, [encodeFunction({parameterCount: 2, localCount: 7, statements})])[0];
};

/** The table of the regions' functions, and the code that runs them. */
export const createDispatcher = (views, workspace, hostFunctions) => {
    const {clock} = views;
    const table = new WebAssembly.Table({element: 'anyfunc', initial: FUNCTION_TABLE_LENGTH});
    const dispatch = compileDispatcher(views, workspace, table);

    return {
        dispatch,
        regionImports: {...hostFunctions, memory: workspace.wasmMemory},

        /** Engines compile a function at its first call, which is made here, outside any frame. Past the deadline, a region returns with no effect. */
        install: (index, regionFunction) => {
            const deadline = clock[CLOCK.DEADLINE];

            table.set(index, regionFunction);
            clock[CLOCK.DEADLINE] = IMMEDIATELY;
            dispatch(index, 0);
            clock[CLOCK.DEADLINE] = deadline;
        },

        uninstallAll: (functionCount) => {
            for (let index = 1; index <= functionCount; index++) {
                table.set(index, null);
            }
        },
    };
};
