import {formatHex} from '../text/formatNumber.js';
import {KEY_MASK, KEYINPUT_ADDRESS} from './memoryMap.js';
import {COMPARISON, DIRECTIVE, extendSign, flattenOperations, MAPPED_BANK, MODIFIER, OPERATION, PREDICATE, truncateValue} from './operations.js';

const KEY_NAMES = ['A', 'B', 'Select', 'Start', 'Right', 'Left', 'Up', 'Down', 'R', 'L'];

const COMPARISON_PHRASES = {
    [COMPARISON.EQUAL]: 'is',
    [COMPARISON.NOT_EQUAL]: 'is not',
    [COMPARISON.LESS]: 'is below',
    [COMPARISON.GREATER]: 'is above',
    [COMPARISON.LESS_OR_EQUAL]: 'is at most',
    [COMPARISON.GREATER_OR_EQUAL]: 'is at least',
};

const DIRECTIVE_DESCRIPTIONS = {
    [DIRECTIVE.GAME_ID]: 'Master code: names the game, and changes nothing in it',
    [DIRECTIVE.HOOK]: 'Master code: starts the cheat device, which Cartwheel does by itself',
    [DIRECTIVE.KEY_CHANGE]: 'Master code: unlocks the encrypted codes after it',
    [DIRECTIVE.SLOWDOWN]: 'Slows down a real cheat device, and has no effect here',
};

const formatAddress = (address) => formatHex(address, address > 0xffff ? 8 : 4);

const formatNumber = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');

const describeHeldKeys = (keyMask) => {
    const keyNames = KEY_NAMES.filter((_, bitIndex) => keyMask & (1 << bitIndex));

    return `${keyNames.join(' + ') || 'no button'} ${keyNames.length > 1 ? 'are' : 'is'} held`;
};

const describeMemoryPredicate = ({address, byteCount, comparison, value}) => {
    const subject = `the value at ${formatAddress(address)}`;

    // KEYINPUT has a 0 bit for each held key.
    if (address === KEYINPUT_ADDRESS && byteCount === 2 && [COMPARISON.EQUAL, COMPARISON.NOT_EQUAL].includes(comparison)) {
        return `${comparison === COMPARISON.EQUAL ? 'While' : 'Unless'} ${describeHeldKeys(~value & KEY_MASK)}`;
    }

    if (comparison === COMPARISON.ANY_BITS) {
        return `When ${subject} has any of the bits ${formatHex(value, byteCount * 2)}`;
    }

    return `When ${subject} ${COMPARISON_PHRASES[comparison]} ${formatNumber(value)}`;
};

const describePredicate = (predicate) => {
    switch (predicate.type) {
        case PREDICATE.MEMORY:
            return describeMemoryPredicate(predicate);
        case PREDICATE.KEYS:
            return predicate.keyMask ? `While ${describeHeldKeys(predicate.keyMask)}` : 'Always';
        case PREDICATE.CHEAT_BUTTON:
            return 'When you press the cheat button';
        default:
            return 'Never';
    }
};

const describeWrite = ({address, byteCount, value, count, addressStep, valueStep, bank}, isConditional) => {
    const location = `${formatAddress(address)}${bank === MAPPED_BANK ? '' : ` in bank ${bank}`}`;
    const spacing = addressStep === byteCount ? '' : `, ${formatNumber(addressStep)} bytes apart,`;
    const subject = count === 1 ? `the value at ${location}` : `${formatNumber(count)} values from ${location}${spacing}`;
    const amount = valueStep === 0 ? formatNumber(value) : `${formatNumber(value)}, ${formatNumber(truncateValue(value + valueStep, byteCount))} and so on`;

    return isConditional ? `Sets ${subject} to ${amount}` : `Keeps ${subject} set to ${amount}`;
};

const describeModify = ({modifier, address, byteCount, value}) => {
    const subject = `the value at ${formatAddress(address)}`;
    const amount = extendSign(value, byteCount);

    switch (modifier) {
        case MODIFIER.OR:
            return `Turns on the bits ${formatHex(value, byteCount * 2)} in ${subject}`;
        case MODIFIER.AND:
            return `Turns off the bits ${formatHex(truncateValue(~value, byteCount), byteCount * 2)} in ${subject}`;
        default:
            return amount < 0 ? `Takes ${formatNumber(-amount)} from ${subject} every frame` : `Adds ${formatNumber(amount)} to ${subject} every frame`;
    }
};

const describePointerWrite = ({address, offset, value}) =>
    `Follows the pointer at ${formatAddress(address)} and sets the value ${offset === 0 ? 'there' : `${formatNumber(offset)} bytes on`} to ${formatNumber(value)}`;

const describeRomPatch = ({address, byteCount, value, compareValue}, isConditional) => {
    const original = compareValue === null ? '' : ` from ${formatHex(compareValue, 2)}`;

    return `Changes the game's code at ${formatAddress(address)}${original} to ${formatHex(value, byteCount * 2)}${isConditional ? ', whatever the condition' : ''}`;
};

const describeAction = (operation, isConditional) => {
    switch (operation.type) {
        case OPERATION.WRITE:
            return describeWrite(operation, isConditional);
        case OPERATION.POINTER_WRITE:
            return describePointerWrite(operation);
        case OPERATION.MODIFY:
            return describeModify(operation);
        case OPERATION.ROM_PATCH:
            return describeRomPatch(operation, isConditional);
        case OPERATION.STOP:
            return 'Skips every code after this one';
        default:
            return DIRECTIVE_DESCRIPTIONS[operation.directive];
    }
};

const describeCondition = ({predicate, thenOperations, elseOperations}, depth) => {
    const thenSteps = thenOperations.length > 0 ? describeOperations(thenOperations, depth + 1) : [{text: 'Carries on', depth: depth + 1}];
    const elseSteps = elseOperations.length > 0 ? [{text: 'Otherwise:', depth}, ...describeOperations(elseOperations, depth + 1)] : [];

    return [{text: `${describePredicate(predicate)}:`, depth}, ...thenSteps, ...elseSteps];
};

/** Explains `operations` to the player as `[{text, depth}]`, where `depth` counts the enclosing conditions. */
export const describeOperations = (operations, depth = 0) =>
    operations.flatMap((operation) =>
        operation.type === OPERATION.CONDITION ? describeCondition(operation, depth) : [{text: describeAction(operation, depth > 0), depth}],
    );

export const isMasterCode = (operations) =>
    operations.length > 0 && operations.every(({type, directive}) => type === OPERATION.DIRECTIVE && directive !== DIRECTIVE.SLOWDOWN);

export const usesCheatButton = (operations) => flattenOperations(operations).some(({predicate}) => predicate?.type === PREDICATE.CHEAT_BUTTON);
