// The statements and memory accesses that, with cpu/expressions.js, make up a translated function. A label is any object.
import {add, createNode, isConstant} from '../cpu/expressions.js';

export const getLocal = (index) => createNode('local', index);
export const setLocal = (local, value) => createNode('setLocal', local.first, value);

/** `base` is a constant workspace offset, to which `offset` is added. Narrow loads are zero-extended. */
export const loadMemory = (byteCount, base, offset = 0) => createNode('load', {byteCount, base}, offset);
export const storeMemory = (byteCount, base, offset, value) => createNode('store', {byteCount, base}, offset, value);

/** A field is one element of an Int32Array in the workspace. */
export const loadField = (view, index) => loadMemory(4, view.byteOffset + index * 4);
export const storeField = (view, index, value) => storeMemory(4, view.byteOffset + index * 4, 0, value);
export const addToField = (view, index, value) => storeField(view, index, add(loadField(view, index), value));

export const callImport = (importIndex, operands) => createNode('call', importIndex, operands);
export const callRegion = (functionIndex, label) => createNode('callIndirect', functionIndex, label);
export const discard = (value) => createNode('discard', value);
export const returnValue = (value) => createNode('return', value);

export const runAll = (statements) => createNode('sequence', statements);

export const runIf = (condition, statements) => (isConstant(condition) ? runAll(condition ? statements : []) : createNode('if', condition, statements));

/** A branch to a block's label goes to its end, and a branch to a loop's label goes to its start. */
export const createBlock = (label, statements) => createNode('block', label, statements);
export const createLoop = (label, statements) => createNode('loop', label, statements);
export const branchTo = (label) => createNode('branch', label);
