import {GBA_MEMORY, isInRange} from '../../../src/lib/cheats/memoryMap.js';
import {COMPARISON, extendSign, MODIFIER, OPERATION, PREDICATE, truncateValue} from '../../../src/lib/cheats/operations.js';

/** Enough to fill the largest RAM byte by byte. Without a limit, a list of fills could take seconds a frame. */
const MAX_WRITES_PER_FRAME = 0x40000;

const COMPARATORS = {
    [COMPARISON.EQUAL]: (actual, operand) => actual === operand,
    [COMPARISON.NOT_EQUAL]: (actual, operand) => actual !== operand,
    [COMPARISON.LESS]: (actual, operand) => actual < operand,
    [COMPARISON.GREATER]: (actual, operand) => actual > operand,
    [COMPARISON.LESS_OR_EQUAL]: (actual, operand) => actual <= operand,
    [COMPARISON.GREATER_OR_EQUAL]: (actual, operand) => actual >= operand,
    [COMPARISON.ANY_BITS]: (actual, operand) => (actual & operand) !== 0,
};

const MODIFIER_FUNCTIONS = {
    [MODIFIER.ADD]: (actual, operand) => actual + operand,
    [MODIFIER.OR]: (actual, operand) => actual | operand,
    [MODIFIER.AND]: (actual, operand) => actual & operand,
};

/** GameShark codes for GB and GBC are all single byte writes. */
const createGbRunner = (cheatTarget) => (operations) => {
    for (let index = 0; index < operations.length; index++) {
        const {address, value, bank} = operations[index];

        cheatTarget.writeByte(address, value, bank);
    }
};

const createGbaRunner = (cheatTarget) => {
    let remainingWriteCount = 0;
    let isButtonPressed = false;
    let isStopped = false;

    // The bus ignores the low address bits of a halfword or word access.
    const readValue = (address, byteCount) => truncateValue(cheatTarget.read(address & -byteCount, byteCount), byteCount);

    const writeValue = (address, byteCount, value) => {
        cheatTarget.write(address & -byteCount, truncateValue(value, byteCount), byteCount);
        remainingWriteCount--;
        isStopped = remainingWriteCount === 0;
    };

    const evaluatePredicate = (predicate) => {
        switch (predicate.type) {
            case PREDICATE.MEMORY: {
                const actual = readValue(predicate.address, predicate.byteCount);

                return COMPARATORS[predicate.comparison](predicate.isSigned ? extendSign(actual, predicate.byteCount) : actual, predicate.value);
            }
            case PREDICATE.KEYS:
                return (cheatTarget.getKeys() & predicate.keyMask) === predicate.keyMask;
            case PREDICATE.CHEAT_BUTTON:
                return isButtonPressed;
            default:
                return false;
        }
    };

    const runWrite = ({address, byteCount, value, count, addressStep, valueStep}) => {
        for (let index = 0; index < count && !isStopped; index++) {
            writeValue(address + index * addressStep, byteCount, value + index * valueStep);
        }
    };

    const runPointerWrite = ({address, offset, byteCount, value}) => {
        const pointer = readValue(address, 4);

        // Until the game has set the pointer, it holds zero or leftover data.
        if (isInRange(GBA_MEMORY.WORK_RAM_WITH_MIRRORS, pointer) && isInRange(GBA_MEMORY.WORK_RAM_WITH_MIRRORS, pointer + offset)) {
            writeValue(pointer + offset, byteCount, value);
        }
    };

    const runModify = ({modifier, address, byteCount, value}) => {
        writeValue(address, byteCount, MODIFIER_FUNCTIONS[modifier](readValue(address, byteCount), value));
    };

    const runOperations = (operations) => {
        for (let index = 0; index < operations.length && !isStopped; index++) {
            const operation = operations[index];

            switch (operation.type) {
                case OPERATION.WRITE:
                    runWrite(operation);
                    break;
                case OPERATION.POINTER_WRITE:
                    runPointerWrite(operation);
                    break;
                case OPERATION.MODIFY:
                    runModify(operation);
                    break;
                case OPERATION.CONDITION:
                    runOperations(evaluatePredicate(operation.predicate) ? operation.thenOperations : operation.elseOperations);
                    break;
                case OPERATION.STOP:
                    isStopped = true;
                    break;
            }
        }
    };

    return (operations, isCheatButtonPressed) => {
        remainingWriteCount = MAX_WRITES_PER_FRAME;
        isButtonPressed = isCheatButtonPressed;
        isStopped = false;
        runOperations(operations);
    };
};

/** Returns `runOperations(operations, isCheatButtonPressed)`, which applies one frame's RAM codes to `cheatTarget`. */
export const createOperationRunner = (system, cheatTarget) => (system === 'gba' ? createGbaRunner(cheatTarget) : createGbRunner(cheatTarget));
