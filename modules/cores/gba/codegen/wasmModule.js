/* global WebAssembly */
// Assembles encoded functions into a WebAssembly module. `imports` maps names to functions, to tables, and `memory` to the memory.
import {OPCODE, TYPE, encodeFunction} from './wasmEncoder.js';
import {collectBytes, writeByte, writeBytes, writeSized, writeUnsigned} from './wasmWriter.js';

export const WASM_PAGE_SIZE = 0x10000;

const MODULE_HEADER = [0x00, 0x61, 0x73, 0x6d, 0x01, 0x00, 0x00, 0x00];
const SECTION = {TYPE: 1, IMPORT: 2, FUNCTION: 3, EXPORT: 7, ELEMENT: 9, CODE: 10};
const EXTERNAL = {FUNCTION: 0, TABLE: 1, MEMORY: 2};
const LIMITS_WITHOUT_MAXIMUM = 0;
const START_OF_FIRST_TABLE = [0, OPCODE.I32_CONST, 0, OPCODE.END];
const IMPORT_NAMESPACE = 'host';

/** Every function takes 32-bit integers and returns one, so a function's type index is its parameter count. */
const PARAMETER_COUNTS = [0, 1, 2, 3, 4, 5];

const listImportedFunctions = (imports) => Object.keys(imports).filter((name) => typeof imports[name] === 'function');
const listImportedTables = (imports) => Object.keys(imports).filter((name) => typeof imports[name] !== 'function' && name !== 'memory');

/** The index by which code refers to each imported function and table, and to each of a module's own `functions`. */
export const getIndexesByName = (imports, functions = []) => {
    const functionNames = [...listImportedFunctions(imports), ...functions.map(({name}) => name)];

    return new Map([functionNames, listImportedTables(imports)].flatMap((names) => names.map((name, index) => [name, index])));
};

const writeVector = (items, writeItem) => {
    writeUnsigned(items.length);
    items.forEach(writeItem);
};

const writeName = (name) => writeVector([...name], (character) => writeByte(character.charCodeAt(0)));

const writeSection = (id, items, writeItem) => {
    writeByte(id);
    writeSized(() => writeVector(items, writeItem));
};

const writeImport = ([name, value]) => {
    writeName(IMPORT_NAMESPACE);
    writeName(name);

    if (typeof value === 'function') {
        writeBytes([EXTERNAL.FUNCTION, value.length]);
    } else if (name === 'memory') {
        // An engine without guard pages checks every access, except those at constant addresses below the declared minimum.
        writeBytes([EXTERNAL.MEMORY, LIMITS_WITHOUT_MAXIMUM]);
        writeUnsigned(value.buffer.byteLength / WASM_PAGE_SIZE);
    } else {
        writeBytes([EXTERNAL.TABLE, TYPE.FUNCTION_REFERENCE, LIMITS_WITHOUT_MAXIMUM]);
        writeUnsigned(value.length);
    }
};

/** Exports each of `encodedFunctions` that has a name. `tableElements`, if any, are indexes into them, with which the first table is filled. */
export const compileEncodedModule = (imports, encodedFunctions, tableElements = null) => {
    const firstFunctionIndex = listImportedFunctions(imports).length;
    const writeFunctionIndex = (index) => writeUnsigned(firstFunctionIndex + index);
    const exportedIndexes = [...encodedFunctions.keys()].filter((index) => encodedFunctions[index].name);

    const bytes = collectBytes(() => {
        writeBytes(MODULE_HEADER);
        writeSection(SECTION.TYPE, PARAMETER_COUNTS, (count) => writeBytes([TYPE.FUNCTION, count, ...new Array(count).fill(TYPE.I32), 1, TYPE.I32]));
        writeSection(SECTION.IMPORT, Object.entries(imports), writeImport);
        writeSection(SECTION.FUNCTION, encodedFunctions, ({parameterCount}) => writeUnsigned(parameterCount));
        writeSection(SECTION.EXPORT, exportedIndexes, (index) => {
            writeName(encodedFunctions[index].name);
            writeByte(EXTERNAL.FUNCTION);
            writeFunctionIndex(index);
        });
        writeSection(SECTION.ELEMENT, tableElements ? [tableElements] : [], (elements) => {
            writeBytes(START_OF_FIRST_TABLE);
            writeVector(elements, writeFunctionIndex);
        });
        writeSection(SECTION.CODE, encodedFunctions, ({body}) => writeBytes(body));
    });

    return new WebAssembly.Module(bytes);
};

export const compileModule = (imports, functions, tableElements) => {
    const indexesByName = getIndexesByName(imports, functions);

    return compileEncodedModule(
        imports,
        functions.map((definition) => encodeFunction(definition, indexesByName)),
        tableElements,
    );
};

/** Returns the exported functions, by name. */
export const instantiateModule = (module, imports) => new WebAssembly.Instance(module, {[IMPORT_NAMESPACE]: imports}).exports;

export const createFunctionTable = (length) => new WebAssembly.Table({element: 'anyfunc', initial: length});
