// The statements and memory accesses that, with expressions.js, make up a generated function. A label is any object.
// Every function takes 32-bit integers and returns one, which is 0 if it runs to its end.
import {add, createNode, isConstant, shiftLeft} from './expressions.js';

/** Parameters come first. The other locals start at 0. */
export const getLocal = (index) => createNode('local', index);
export const setLocal = (local, value) => createNode('setLocal', local.first, value);

let nextLocalIndex = 0;

/** A new local of the function that `defineFunction` is describing. */
export const createLocal = () => getLocal(nextLocalIndex++);

export const createLocals = (count) => Array.from({length: count}, createLocal);

/** `describeBody` gets a local for each parameter that it declares, and returns the function's statements. */
export const defineFunction = (describeBody) => {
    const parameterCount = describeBody.length;

    nextLocalIndex = 0;

    const statements = describeBody(...createLocals(parameterCount));

    return {parameterCount, localCount: nextLocalIndex - parameterCount, statements};
};

export const defineNamedFunctions = (bodiesByName) => Object.entries(bodiesByName).map(([name, describeBody]) => ({name, ...defineFunction(describeBody)}));

/** `base` is a constant workspace offset, to which `offset` is added. Narrow loads are zero-extended. */
export const loadMemory = (byteCount, base, offset = 0) => createNode('load', {byteCount, base}, offset);
export const storeMemory = (byteCount, base, offset, value) => createNode('store', {byteCount, base}, offset, value);

const getFieldOffset = (view, index) => shiftLeft(index, view.BYTES_PER_ELEMENT >> 1);

/** A field is one element of a typed array in the workspace. */
export const loadField = (view, index) => loadMemory(view.BYTES_PER_ELEMENT, view.byteOffset, getFieldOffset(view, index));
export const storeField = (view, index, value) => storeMemory(view.BYTES_PER_ELEMENT, view.byteOffset, getFieldOffset(view, index), value);
export const addToField = (view, index, value) => storeField(view, index, add(loadField(view, index), value));

export const discard = (value) => createNode('discard', value);
export const returnValue = (value) => createNode('return', value);

/** `name` is that of an import or of a function in the same module. `callFunction` is an expression, and `runFunction` a statement. */
export const callFunction = (name, ...operands) => createNode('call', name, operands);
export const runFunction = (name, ...operands) => discard(callFunction(name, ...operands));

/** The functions in a table take one parameter. */
export const callFromTable = (tableName, index, operand) => createNode('callIndirect', tableName, index, operand);

export const runAll = (statements) => createNode('sequence', statements);

export const runIf = (condition, statements, elseStatements = null) =>
    isConstant(condition) ? runAll(condition ? statements : (elseStatements ?? [])) : createNode('if', condition, statements, elseStatements);

/** A branch to a block's label goes to its end, and a branch to a loop's label goes to its start. */
export const createBlock = (label, statements) => createNode('block', label, statements);
export const createLoop = (label, statements) => createNode('loop', label, statements);
export const branchTo = (label) => createNode('branch', label);
