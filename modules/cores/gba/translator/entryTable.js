import {add, and, isNotEqual, multiply, or, select, shiftLeft, shiftRight} from '../codegen/expressions.js';
import {branchTo, createLocals, createLoop, loadMemory, runAll, runIf, setLocal} from '../codegen/statements.js';

// A hash table with linear probing. A slot's MODE is its bus state and Thumb bit plus one, and 0 while the slot is free.
// A slot is never freed by itself: a FUNCTION_INDEX of 0 marks an entry that was removed. It is negated until the function is installed.
const SLOT = {ADDRESS: 0, MODE: 1, FUNCTION_INDEX: 2, LABEL: 3};
const SLOT_LENGTH = 4;

export const ENTRY_SLOT_COUNT = 0x10000;
export const ENTRY_TABLE_LENGTH = ENTRY_SLOT_COUNT * SLOT_LENGTH;

const SLOT_MASK = ENTRY_TABLE_LENGTH - SLOT_LENGTH;

/** Neighboring addresses get neighboring slots, which is kind to the processor's caches. Regions and modes are spread apart. */
const HASH_SPREAD = 0x9e34;

/** Maps a location to the function and the label at which translated code is entered. */
export const createEntryTable = ({entryTable}) => {
    let usedSlotCount = 0;

    const getMode = ({size, busState}) => busState * 2 + (size === 2 ? 1 : 0) + 1;

    /** The location's slot, or the free slot where it belongs. `describeLookup` does the same in generated code. */
    const findSlot = (address, mode) => {
        let slot = (address + ((address >>> 18) + mode) * HASH_SPREAD) & SLOT_MASK;

        while (entryTable[slot + SLOT.MODE] !== 0 && (entryTable[slot + SLOT.ADDRESS] !== address || entryTable[slot + SLOT.MODE] !== mode)) {
            slot = (slot + SLOT_LENGTH) & SLOT_MASK;
        }

        return slot;
    };

    return {
        getFunctionIndex: (location) => entryTable[findSlot(location.address, getMode(location)) + SLOT.FUNCTION_INDEX],
        getUsedSlotCount: () => usedSlotCount,

        set: (location, functionIndex, label) => {
            const mode = getMode(location);
            const slot = findSlot(location.address, mode);

            usedSlotCount += entryTable[slot + SLOT.MODE] === 0 ? 1 : 0;
            entryTable[slot + SLOT.ADDRESS] = location.address;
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

/** Sets the locals `functionIndex` and `label`. The location can be entered if `functionIndex` is positive. */
export const describeLookup = ({entryTable}, {address, thumbBit, busState}, functionIndex, label) => {
    const [mode, slotOffset] = createLocals(2);
    const probeLabel = {};
    const loadSlotField = (field) => loadMemory(4, entryTable.byteOffset + field * 4, slotOffset);
    const isOtherLocation = or(isNotEqual(loadSlotField(SLOT.ADDRESS), address), isNotEqual(loadSlotField(SLOT.MODE), mode));

    return runAll([
        setLocal(mode, add(add(shiftLeft(busState, 1), thumbBit), 1)),
        setLocal(slotOffset, shiftLeft(and(add(address, multiply(add(shiftRight(address, 18), mode), HASH_SPREAD)), SLOT_MASK), 2)),
        createLoop(probeLabel, [
            runIf(select(isOtherLocation, loadSlotField(SLOT.MODE), 0), [
                setLocal(slotOffset, and(add(slotOffset, SLOT_LENGTH * 4), SLOT_MASK * 4)),
                branchTo(probeLabel),
            ]),
        ]),
        setLocal(functionIndex, loadSlotField(SLOT.FUNCTION_INDEX)),
        setLocal(label, loadSlotField(SLOT.LABEL)),
    ]);
};
