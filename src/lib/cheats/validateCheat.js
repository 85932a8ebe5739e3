import {formatCount} from '../text/formatNumber.js';
import {decodeCheats} from './decodeCheats.js';
import {WARNING} from './decoders/lineReader.js';
import {FORMAT, FORMAT_LABELS, getLineShapes, getSystemFormats, MAX_LINE_COUNT} from './formats.js';
import {PARSE_ERROR, parseCheatText} from './parseCheatText.js';

export const MAX_NAME_LENGTH = 60;

export const CODE_ERROR = {...PARSE_ERROR, WRONG_SYSTEM: 'wrongSystem', WRONG_FORMAT: 'wrongFormat', MIXED_FORMATS: 'mixedFormats'};

// The first half of a truncated GBA line has the length of a GB GameShark line. Its second digit is a RAM region.
const GBA_ADDRESS_HALF_PATTERN = /^\w[23]0\w{5}$/;

const GB_WRITE_CODE_TYPE = '01';

const PARSE_ERROR_MESSAGES = {
    [PARSE_ERROR.EMPTY]: () => 'Type or paste a code.',
    [PARSE_ERROR.TOO_LONG]: () => `A cheat can have up to ${MAX_LINE_COUNT} lines. Split this one into several cheats.`,
    [PARSE_ERROR.PLACEHOLDER]: ({lineNumber, characters}) =>
        `Line ${lineNumber} still has “${characters}” to fill in. Replace it with the value you want, in hex.`,
    [PARSE_ERROR.LETTER_O]: ({lineNumber}) => `Line ${lineNumber} has a letter O. Codes use the digit 0.`,
    [PARSE_ERROR.INVALID_CHARACTER]: ({lineNumber, characters}) => `Line ${lineNumber} has “${characters}” in it. Codes use only 0–9 and A–F.`,
    [PARSE_ERROR.TEXT]: ({lineNumber}) => `Line ${lineNumber} has words in it. Keep only the code, which uses 0–9 and A–F.`,
    [PARSE_ERROR.XPLODER]: ({lineNumber}) => `Line ${lineNumber} starts with $, so it is an Xploder code. Look for the GameShark version of it.`,
    [PARSE_ERROR.SHORT_GAME_GENIE]: ({lineNumber}) =>
        `Line ${lineNumber} is a six-character Game Genie code. Only the nine-character form, ABC-DEF-GHI, works here.`,
    [PARSE_ERROR.WRONG_LENGTH]: ({lineNumber, digitCount, lineShape}) =>
        `Line ${lineNumber} has ${formatCount(digitCount, 'character')}. It needs ${lineShape.digitCount}, like ${lineShape.example}.`,
};

const WARNING_MESSAGES = {
    [WARNING.UNRECOGNIZED]: (lineNumber, system) =>
        `Line ${lineNumber} can't be read, so this cheat won't run. Check it for a typo${system === 'gba' ? ", or add the game's master code" : ''}.`,
    [WARNING.INCOMPLETE]: (lineNumber) => `Line ${lineNumber} needs more lines after it, so this cheat won't run. Check that you copied all of it.`,
    [WARNING.UNUSUAL]: (lineNumber) => `Line ${lineNumber} looks unusual. If the cheat doesn't work, check it for a typo.`,
};

const getOtherSystem = (system) => (system === 'gba' ? 'gbc' : 'gba');

const describeSystemMismatch = (system) => `for ${system === 'gba' ? 'GB and GBC' : 'GBA'} games. This is a ${system.toUpperCase()} game.`;

const describeLineFormat = (lineNumber, format) => `Line ${lineNumber} is ${format === FORMAT.ACTION_REPLAY ? 'an' : 'a'} ${FORMAT_LABELS[format]} code`;

const createFailure = (cause, message, suggestedFormat = null) => ({error: {cause, message}, suggestedFormat});

const createWrongSystemFailure = (system, lineNumber, format) =>
    createFailure(CODE_ERROR.WRONG_SYSTEM, `${describeLineFormat(lineNumber, format)} ${describeSystemMismatch(system)}`);

const parseAndDecode = (system, format, text, earlierCheats) => {
    const parsed = parseCheatText(text, getLineShapes(system, format));

    return parsed.error ? parsed : {...parsed, decoded: decodeCheats(system, [...earlierCheats, {format, lines: parsed.lines}]).pop()};
};

/** Parses and decodes `text` in whichever format of `system` fits its shape. Returns null when none does. */
const detectCode = (system, text, earlierCheats = []) => {
    const format = getSystemFormats(system).find((candidate) => !parseCheatText(text, getLineShapes(system, candidate)).error);

    return format ? parseAndDecode(system, format, text, earlierCheats) : null;
};

/**
 * Returns `text` decoded for the other system when it belongs there, or null.
 * Two GB GameShark lines on one row have the shape of one GBA line, and then the content decides.
 */
const detectOtherSystemCode = (system, text, ownCode) => {
    const otherCode = ownCode && !ownCode.decoded.warning ? null : detectCode(getOtherSystem(system), text);

    if (!otherCode || !ownCode) {
        return otherCode;
    }

    const isFirstLineInvalidForGb = system !== 'gba' && ownCode.decoded.warning.lineIndex === 0 && !ownCode.lines[0].startsWith(GB_WRITE_CODE_TYPE);

    return isFirstLineInvalidForGb || !otherCode.decoded.warning ? otherCode : null;
};

const explainUnsupportedFormat = (system, format, text, earlierCheats) => {
    const ownCode = detectCode(system, text, earlierCheats);
    const otherCode = detectOtherSystemCode(system, text, ownCode);

    return otherCode
        ? createWrongSystemFailure(system, otherCode.lineNumbers[0], otherCode.decoded.detectedFormat)
        : createFailure(CODE_ERROR.WRONG_SYSTEM, `${FORMAT_LABELS[format]} codes are ${describeSystemMismatch(system)}`, ownCode?.decoded.detectedFormat);
};

/** A row of the wrong length is often a whole code of another format or system. Returns null when it is neither. */
const explainWrongLength = (system, format, text, earlierCheats, {row, lineNumber}) => {
    const rowCode = detectCode(system, row, earlierCheats);
    const otherCode = GBA_ADDRESS_HALF_PATTERN.test(row) ? null : detectOtherSystemCode(system, row, rowCode);

    if (otherCode && otherCode.decoded.warning?.cause !== WARNING.UNUSUAL) {
        return createWrongSystemFailure(system, lineNumber, otherCode.decoded.detectedFormat);
    }

    const textFormat = detectCode(system, text, earlierCheats)?.decoded.detectedFormat;

    if (textFormat) {
        return createFailure(CODE_ERROR.WRONG_FORMAT, `${describeLineFormat(lineNumber, textFormat)}, not ${FORMAT_LABELS[format]}.`, textFormat);
    }

    return rowCode && !rowCode.decoded.warning
        ? createFailure(CODE_ERROR.MIXED_FORMATS, `${describeLineFormat(lineNumber, rowCode.decoded.detectedFormat)}. Add it as a cheat of its own.`)
        : null;
};

const explainParseError = (system, format, text, earlierCheats, error) => {
    if (error.cause === PARSE_ERROR.SHORT_GAME_GENIE && system === 'gba') {
        return createWrongSystemFailure(system, error.lineNumber, FORMAT.GAME_GENIE);
    }

    const failure = error.cause === PARSE_ERROR.WRONG_LENGTH ? explainWrongLength(system, format, text, earlierCheats, error) : null;

    return failure ?? createFailure(error.cause, PARSE_ERROR_MESSAGES[error.cause](error));
};

/**
 * Validates pasted `text` for a game of `system`. `earlierCheats` are the entries above it, whose master code may key it.
 * Returns `{error: {cause, message}, suggestedFormat}`, or `{error: null, lines, decoded, warningMessage, suggestedFormat}`.
 * A well-formed code that does not decode is a warning and not an error, because its master code may be added later.
 */
export const validateCheatCode = ({system, format, text, earlierCheats = []}) => {
    if (!getSystemFormats(system).includes(format)) {
        return explainUnsupportedFormat(system, format, text, earlierCheats);
    }

    const code = parseAndDecode(system, format, text, earlierCheats);
    const {error, lines, lineNumbers, decoded} = code;

    if (error) {
        return explainParseError(system, format, text, earlierCheats, error);
    }

    const {warning, detectedFormat} = decoded;
    const otherCode = detectOtherSystemCode(system, text, code);

    if (otherCode) {
        return createWrongSystemFailure(system, lineNumbers[warning.lineIndex], otherCode.decoded.detectedFormat);
    }

    return {
        error: null,
        lines,
        decoded,
        warningMessage: warning && WARNING_MESSAGES[warning.cause](lineNumbers[warning.lineIndex], system),
        suggestedFormat: detectedFormat === format ? null : detectedFormat,
    };
};

/** Returns the message for an unusable `name`, or null. */
export const validateCheatName = (name) => {
    if (name.trim() === '') {
        return 'Give this cheat a name.';
    }

    return name.trim().length > MAX_NAME_LENGTH ? `A name can have up to ${MAX_NAME_LENGTH} characters.` : null;
};
