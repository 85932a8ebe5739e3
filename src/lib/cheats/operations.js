/** Every format decodes to these operations, which the cheat engine runs and `describeOperations` explains. */
export const OPERATION = {
    WRITE: 'write',
    POINTER_WRITE: 'pointerWrite',
    MODIFY: 'modify',
    ROM_PATCH: 'romPatch',
    CONDITION: 'condition',
    STOP: 'stop',
    DIRECTIVE: 'directive',
};

export const MODIFIER = {ADD: 'add', OR: 'or', AND: 'and'};

export const PREDICATE = {MEMORY: 'memory', KEYS: 'keys', CHEAT_BUTTON: 'cheatButton', NEVER: 'never'};

export const COMPARISON = {
    EQUAL: 'equal',
    NOT_EQUAL: 'notEqual',
    LESS: 'less',
    GREATER: 'greater',
    LESS_OR_EQUAL: 'lessOrEqual',
    GREATER_OR_EQUAL: 'greaterOrEqual',
    ANY_BITS: 'anyBits',
};

/** Lines that configure the physical cheat device. They change nothing in the emulated machine. */
export const DIRECTIVE = {GAME_ID: 'gameId', HOOK: 'hook', KEY_CHANGE: 'keyChange', SLOWDOWN: 'slowdown'};

export const MAPPED_BANK = -1;

export const truncateValue = (value, byteCount) => (value << (32 - byteCount * 8)) >>> (32 - byteCount * 8);

export const extendSign = (value, byteCount) => (value << (32 - byteCount * 8)) >> (32 - byteCount * 8);

/** `count` writes; the address grows by `addressStep` and the value by `valueStep` after each. `bank` applies to GB and GBC only. */
export const createWrite = (address, byteCount, value, {count = 1, addressStep = byteCount, valueStep = 0, bank = MAPPED_BANK} = {}) => ({
    type: OPERATION.WRITE,
    address,
    byteCount,
    value: truncateValue(value, byteCount),
    count,
    addressStep,
    valueStep,
    bank,
});

/** Writes `offset` bytes past the 32-bit pointer that is stored at `address`. */
export const createPointerWrite = (address, offset, byteCount, value) => ({
    type: OPERATION.POINTER_WRITE,
    address,
    offset,
    byteCount,
    value: truncateValue(value, byteCount),
});

export const createModify = (modifier, address, byteCount, value) => ({
    type: OPERATION.MODIFY,
    modifier,
    address,
    byteCount,
    value: truncateValue(value, byteCount),
});

/** `address` is a bus address. With a `compareValue`, only ROM bytes that hold that value are patched. */
export const createRomPatch = (address, byteCount, value, compareValue = null) => ({
    type: OPERATION.ROM_PATCH,
    address,
    byteCount,
    value: truncateValue(value, byteCount),
    compareValue,
});

export const createCondition = (predicate, thenOperations, elseOperations = []) => ({type: OPERATION.CONDITION, predicate, thenOperations, elseOperations});

export const createMemoryPredicate = (address, byteCount, comparison, value, isSigned = false) => ({
    type: PREDICATE.MEMORY,
    address,
    byteCount,
    comparison,
    value: isSigned ? extendSign(value, byteCount) : truncateValue(value, byteCount),
    isSigned,
});

export const createDirective = (directive) => ({type: OPERATION.DIRECTIVE, directive});

/** Lists `operations` together with those nested in their conditions. */
export const flattenOperations = (operations) =>
    operations.flatMap((operation) =>
        operation.type === OPERATION.CONDITION ? [operation, ...flattenOperations([...operation.thenOperations, ...operation.elseOperations])] : [operation],
    );
