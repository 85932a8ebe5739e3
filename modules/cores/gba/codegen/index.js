import {compileToJavaScript} from './javaScriptEncoder.js';
import {defineNamedFunctions} from './statements.js';
import {compileModule, instantiateModule} from './wasmModule.js';

/** Compiles the functions of `bodiesByName`, which may call `hostFunctions`: to WebAssembly if the workspace has a WebAssembly memory. */
export const compileFunctions = (workspace, hostFunctions, bodiesByName) => {
    const functions = defineNamedFunctions(bodiesByName);
    const imports = {...hostFunctions, memory: workspace.wasmMemory};

    return workspace.wasmMemory ? instantiateModule(compileModule(imports, functions), imports) : compileToJavaScript(workspace, hostFunctions, functions);
};
