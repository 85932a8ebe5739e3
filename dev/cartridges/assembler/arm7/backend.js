import {emitArmInstruction} from './arm.js';
import {emitThumbInstruction} from './thumb.js';

const STATES = {
    arm: {alignment: 4, emit: emitArmInstruction},
    thumb: {alignment: 2, emit: emitThumbInstruction},
};

/** Adds what ARM and Thumb code share: the `arm` and `thumb` directives, and the literal pool behind `ldr rd, =value`. */
export const createArm7Backend = (pass, initialStateName) => {
    const pendingLiterals = [];
    let literalCount = 0;
    let state = STATES[initialStateName];

    /** Returns the name of the symbol at which the next pool will hold the value. */
    const addLiteral = (expression) => {
        const name = `literal.${literalCount++}`;

        pendingLiterals.push({name, value: pass.checkRange(pass.evaluate(expression), -(2 ** 31), 2 ** 32 - 1)});

        return name;
    };

    const emitPool = () => {
        for (const {name, value} of pendingLiterals.splice(0)) {
            pass.align(4);
            pass.defineSymbol(name, pass.address);
            pass.emit(value, 4);
        }
    };

    const emitInstruction = (mnemonic, operands) => {
        if (Object.hasOwn(STATES, mnemonic)) {
            state = STATES[mnemonic];
            pass.align(state.alignment);
        } else if (mnemonic === 'pool') {
            emitPool();
        } else if (mnemonic.startsWith('ldr') && operands.length === 2 && operands[1].startsWith('=')) {
            state.emit(pass, mnemonic, [operands[0], addLiteral(operands[1].slice(1))]);
        } else {
            state.emit(pass, mnemonic, operands);
        }
    };

    return {emitInstruction, finish: emitPool};
};
