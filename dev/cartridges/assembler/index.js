import {createArm7Backend} from './arm7/backend.js';
import {DIRECTIVES} from './directives.js';
import {parseSource} from './parser.js';
import {AssemblyPass} from './pass.js';
import {createSm83Backend} from './sm83.js';

const runPass = (statements, pass, createBackend) => {
    const backend = createBackend(pass);

    for (const {location, text, label, mnemonic, operands} of statements) {
        try {
            if (label) {
                pass.defineLabel(label);
            }

            if (DIRECTIVES.has(mnemonic)) {
                DIRECTIVES.get(mnemonic)(pass, operands);
            } else if (mnemonic) {
                backend.emitInstruction(mnemonic, operands);
            }
        } catch (error) {
            throw new Error(`${location}: ${error.message} in "${text}"`, {cause: error});
        }
    }

    backend.finish?.();

    return pass;
};

/** Two passes are enough, because the size of an instruction never depends on the value of an operand. */
const assemble = (source, options, createBackend) => {
    const statements = parseSource(source);
    const sizingPass = runPass(statements, new AssemblyPass(options), createBackend);
    const {bytes, symbols} = runPass(statements, new AssemblyPass(options, sizingPass.symbols), createBackend);

    return {bytes: Uint8Array.from(bytes), symbols: Object.fromEntries(symbols)};
};

/** `source` is a string or an object of named strings, and `options` is `{origin, constants, binaries}`. Returns `{bytes, symbols}`. */
export const assembleSm83 = (source, options = {}) => assemble(source, options, createSm83Backend);

/** As `assembleSm83`, for the ARM7TDMI starting in ARM state. */
export const assembleArm = (source, options = {}) => assemble(source, options, (pass) => createArm7Backend(pass, 'arm'));

/** As `assembleSm83`, for the ARM7TDMI starting in Thumb state. */
export const assembleThumb = (source, options = {}) => assemble(source, options, (pass) => createArm7Backend(pass, 'thumb'));
