import {splitOperands} from '../parser.js';

export const SP = 13;
export const LR = 14;
export const PC = 15;

export const CONDITION_CODES = {eq: 0, ne: 1, cs: 2, hs: 2, cc: 3, lo: 3, mi: 4, pl: 5, vs: 6, vc: 7, hi: 8, ls: 9, ge: 10, lt: 11, gt: 12, le: 13};

const REGISTER_INDEXES = new Map([...Array.from({length: 16}, (_, index) => [`r${index}`, index]), ['sp', SP], ['lr', LR], ['pc', PC]]);

export const isRegister = (text) => REGISTER_INDEXES.has(text.toLowerCase());

export const isImmediate = (text) => text.startsWith('#');

export const parseRegister = (text) => {
    if (!isRegister(text)) {
        throw new Error(`Expected a register, found "${text}"`);
    }

    return REGISTER_INDEXES.get(text.toLowerCase());
};

/** Evaluates an expression whose `#` is optional. */
export const evaluateImmediate = (pass, text) => pass.evaluate(text.replace(/^#/, ''));

/** Converts `{r0-r2, lr}` to a mask with one bit for each register. */
export const parseRegisterList = (text) => {
    if (!/^\{.*\}$/.test(text)) {
        throw new Error(`Expected a register list, found "${text}"`);
    }

    return splitOperands(text.slice(1, -1)).reduce((mask, range) => {
        const [first, last = first] = range.split(/\s*-\s*/).map(parseRegister);

        if (last < first) {
            throw new Error(`Register range "${range}" is descending`);
        }

        return mask | ((2 << last) - (1 << first));
    }, 0);
};
