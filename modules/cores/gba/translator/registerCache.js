import {getLowestBitIndex} from '../../shared/bits.js';
import {isConstant} from '../codegen/expressions.js';
import {getLocal, loadField, setLocal, storeField} from '../codegen/statements.js';
import {REGISTER} from '../cpu/registers.js';

const {NEGATIVE, CONTROL} = REGISTER;

/** A region's function takes the label of the block to enter. */
export const REGION_PARAMETER_COUNT = 1;

/**
 * Keeps a block's registers in locals, each of which is assigned once. A flag stays an unevaluated expression
 * until it is read or flushed, so a flag that is overwritten first costs nothing.
 */
export const createRegisterCache = (registers, emit) => {
    let values = new Array(CONTROL + 1).fill(null);
    let dirtyRegisters = 0;
    let loadedRegisters = 0;
    let changedRegisters = 0;
    let localCount = 0;

    const evaluate = (expression) => {
        if (isConstant(expression) || expression.kind === 'local') {
            return expression;
        }

        const local = getLocal(REGION_PARAMETER_COUNT + localCount++);

        emit(setLocal(local, expression));

        return local;
    };

    return {
        evaluate,
        getLocalCount: () => localCount,

        /** Whether the block has changed a register whose initial value it used. */
        hasChangedInputs: () => (loadedRegisters & changedRegisters) !== 0,

        get: (register) => {
            if (values[register] === null) {
                values[register] = evaluate(loadField(registers, register));
                loadedRegisters |= 1 << register;
            }

            return values[register];
        },

        set: (register, value) => {
            if (value !== values[register]) {
                values[register] = register < NEGATIVE ? evaluate(value) : value;
                dirtyRegisters |= 1 << register;
                changedRegisters |= 1 << register;
            }
        },

        reset: () => {
            values.fill(null);
            dirtyRegisters = loadedRegisters = changedRegisters = localCount = 0;
        },

        /** Stores the changed registers, which must precede anything that can leave the block. */
        flush: () => {
            for (; dirtyRegisters !== 0; dirtyRegisters &= dirtyRegisters - 1) {
                const register = getLowestBitIndex(dirtyRegisters);

                emit(storeField(registers, register, values[register]));
            }
        },

        /** Conditional code runs between `save` and `restore`. If it can fall through, the registers that it touched are loaded again. */
        save: () => values.slice(),

        restore: (savedValues, canFallThrough) => {
            values = canFallThrough ? savedValues.map((value, register) => (value === values[register] ? value : null)) : savedValues;
            dirtyRegisters = 0;
        },
    };
};
