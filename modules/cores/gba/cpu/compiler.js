import {compileToJavaScript} from '../codegen/javaScriptEncoder.js';
import {defineNamedFunctions} from '../codegen/statements.js';
import {compileModule, createFunctionTable, instantiateModule} from '../codegen/wasmModule.js';
import {HANDLER_SLOT_COUNT, defineHandler} from './handlers.js';

/** Every workspace has the same layout, so all cores share one module, and the engine's optimized code for it. */
let sharedModule = null;

const compileInterpreterModule = (registers, imports, bodiesByName) => {
    const functions = defineNamedFunctions(bodiesByName);
    const tableElements = new Array(HANDLER_SLOT_COUNT).fill(null);

    for (let slot = 0; slot >= 0; slot = tableElements.indexOf(null, slot)) {
        const {handler, slots} = defineHandler(registers, slot);

        for (const servedSlot of slots) {
            tableElements[servedSlot] = functions.length;
        }

        functions.push(handler);
    }

    return compileModule(imports, functions, tableElements);
};

const compileAsWebAssembly = (registers, {wasmMemory}, hostImports, bodiesByName) => {
    // The module fills the first table that it imports.
    const imports = {handlers: createFunctionTable(HANDLER_SLOT_COUNT), memory: wasmMemory, ...hostImports};

    sharedModule ??= compileInterpreterModule(registers, imports, bodiesByName);

    return {...imports, ...instantiateModule(sharedModule, imports)};
};

/** Each handler is compiled when it is first needed. */
const compileAsJavaScript = (registers, workspace, hostImports, bodiesByName) => {
    const handlers = Array.from({length: HANDLER_SLOT_COUNT}, (_, slot) => (opcode) => {
        const {handler, slots} = defineHandler(registers, slot);
        const {runHandler} = compileToJavaScript(workspace, program, [{name: 'runHandler', ...handler}]);

        for (const servedSlot of slots) {
            handlers[servedSlot] = runHandler;
        }

        return runHandler(opcode);
    });
    const imports = {...hostImports, handlers};
    const program = {...imports, ...compileToJavaScript(workspace, imports, defineNamedFunctions(bodiesByName))};

    return program;
};

/** Compiles the handlers and the functions of `bodiesByName`. Returns those functions together with their imports, by name. */
export const compileInterpreter = (registers, workspace, hostImports, bodiesByName) =>
    (workspace.wasmMemory ? compileAsWebAssembly : compileAsJavaScript)(registers, workspace, hostImports, bodiesByName);
