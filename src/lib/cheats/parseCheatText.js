import {MAX_LINE_COUNT} from './formats.js';

export const PARSE_ERROR = {
    EMPTY: 'empty',
    TOO_LONG: 'tooLong',
    PLACEHOLDER: 'placeholder',
    LETTER_O: 'letterO',
    INVALID_CHARACTER: 'invalidCharacter',
    TEXT: 'text',
    XPLODER: 'xploder',
    SHORT_GAME_GENIE: 'shortGameGenie',
    WRONG_LENGTH: 'wrongLength',
};

// Far more than MAX_LINE_COUNT generously spaced lines, so that a huge paste is refused without being scanned.
const MAX_TEXT_LENGTH = MAX_LINE_COUNT * 128;

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const DASH_PATTERN = / ?[-\u2010-\u2015\u2212] ?/g;
const SEPARATOR_PATTERN = /[\s+:,;"'\u2018-\u201d]+/g;
const HEX_GROUP_PATTERN = /[0-9A-F]+/g;
const SHORT_GAME_GENIE_PATTERN = /^\w{3} ?\w{3}$|(^| )\w{3}-\w{3}($| \w{3}-)/;

/** Checked in order on each row. */
const CHARACTER_CHECKS = [
    {cause: PARSE_ERROR.XPLODER, pattern: /\$(?=[0-9A-F]{8})/},
    {cause: PARSE_ERROR.TEXT, pattern: /([G-NP-W]).*(?!\1)[G-NP-W]/},
    {cause: PARSE_ERROR.PLACEHOLDER, pattern: /[XYZ?*#_]+|([G-NP-W])\1+/},
    {cause: PARSE_ERROR.LETTER_O, pattern: /O/},
    {cause: PARSE_ERROR.SHORT_GAME_GENIE, pattern: SHORT_GAME_GENIE_PATTERN},
];

const normalizeRow = (row) =>
    row.normalize('NFKC').replace(INVISIBLE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').replace(DASH_PATTERN, '-').trim().toUpperCase();

const formatLine = (digits, {partOffsets, separator}) => partOffsets.map((offset, index) => digits.slice(offset, partOffsets[index + 1])).join(separator);

/**
 * Regroups the digits of one row into stored lines, or returns null when they do not fit `lineShape`.
 * The separators must agree with the shape, or four 8+4 lines would pass for three 8+8 lines.
 */
const splitRow = (row, lineShape) => {
    const {digitCount, partOffsets} = lineShape;
    const groupEndOffsets = [];
    let digits = '';

    for (const group of row.match(HEX_GROUP_PATTERN) ?? []) {
        digits += group;
        groupEndOffsets.push(digits.length % digitCount);
    }

    const lineCount = digits.length / digitCount;
    const separatesOnlyParts = groupEndOffsets.every((offset) => partOffsets.includes(offset));
    const separatesEveryLine = groupEndOffsets.filter((offset) => offset === 0).length === lineCount;

    if (lineCount === 0 || !Number.isInteger(lineCount) || !(separatesOnlyParts || separatesEveryLine)) {
        return null;
    }

    return Array.from({length: lineCount}, (_, index) => formatLine(digits.slice(index * digitCount, (index + 1) * digitCount), lineShape));
};

const findCharacterError = (row) => {
    const check = CHARACTER_CHECKS.find(({pattern}) => pattern.test(row));

    return check ? {cause: check.cause, characters: row.match(check.pattern)[0]} : null;
};

/** A stray character beside complete lines is dropped. It is only reported here, where it has taken a digit's position. */
const createLengthError = (row) => {
    const [invalidCharacter] = row.match(/[^0-9A-F -]/u) ?? [];

    return invalidCharacter
        ? {cause: PARSE_ERROR.INVALID_CHARACTER, characters: invalidCharacter}
        : {cause: PARSE_ERROR.WRONG_LENGTH, digitCount: row.replace(/[ -]/g, '').length};
};

const parseRows = (rows, lineShape) => {
    const lines = [];
    const lineNumbers = [];

    for (const {row, lineNumber} of rows) {
        const rowLines = splitRow(row, lineShape);
        const error = findCharacterError(row) ?? (rowLines ? null : createLengthError(row));

        if (error) {
            return {error: {...error, row, lineNumber, lineShape}};
        }

        lines.push(...rowLines);
        lineNumbers.push(...rowLines.map(() => lineNumber));
    }

    return {error: null, lines, lineNumbers, lineShape};
};

/**
 * Turns pasted `text` into stored lines that all have the same one of `lineShapes`.
 * Returns `{error: null, lines, lineNumbers, lineShape}` or `{error: {cause, lineNumber, ...}}`. Line numbers count the rows of `text` from 1.
 */
export const parseCheatText = (text, lineShapes) => {
    if (text.length > MAX_TEXT_LENGTH) {
        return {error: {cause: PARSE_ERROR.TOO_LONG}};
    }

    const rows = text
        .split(LINE_BREAK_PATTERN)
        .map((row, index) => ({row: normalizeRow(row), lineNumber: index + 1}))
        .filter(({row}) => /[^ -]/.test(row));

    if (rows.length === 0) {
        return {error: {cause: PARSE_ERROR.EMPTY}};
    }

    const results = lineShapes.map((lineShape) => parseRows(rows, lineShape));
    const parsed = results.find(({error}) => !error);

    if (!parsed) {
        // The shape that fitted the most rows is the intended one.
        return results.reduce((bestResult, result) => (result.error.lineNumber > bestResult.error.lineNumber ? result : bestResult));
    }

    return parsed.lines.length > MAX_LINE_COUNT ? {error: {cause: PARSE_ERROR.TOO_LONG}} : parsed;
};
