import {formatHex} from '../../text/formatNumber.js';

export const WARNING = {
    /** The line is no code of this format. */
    UNRECOGNIZED: 'unrecognized',
    /** The line needs more lines after it. */
    INCOMPLETE: 'incomplete',
    /** The line can run, but real codes rarely look like it. */
    UNUSUAL: 'unusual',
};

/** How strongly a decoded line suggests that the format and key are the right ones. */
export const LINE_SCORE = {STRONG: 12, MODERATE: 6, WEAK: 2, NEGATIVE: -3};

const WARNING_SCORES = {[WARNING.UNRECOGNIZED]: -24, [WARNING.INCOMPLETE]: -8, [WARNING.UNUSUAL]: LINE_SCORE.NEGATIVE};

// Real codes are full of zero digits, and a wrong decryption is not.
const countZeroDigits = (word, digitCount) => formatHex(word, digitCount).split('0').length - 1;

/**
 * Feeds stored lines to `decoder`, decrypting them with `initialKey` (null for raw lines), and scores the result.
 * `decoder.decodeCode(reader)` consumes one code, which may span several lines, and returns its operations.
 */
export const createLineReader = (lines, decoder, initialKey) => {
    const result = {score: 0, warnings: [], derivedKey: null, isEncrypted: false};
    const partsByLine = lines.map((line) => line.split(/[ -]/));
    let key = initialKey;
    let nextIndex = 0;

    const hasNextLine = () => nextIndex < lines.length;

    const addScore = (amount) => {
        result.score += amount;
    };

    /** Records a warning about the line that was read last. */
    const addWarning = (cause) => {
        result.warnings.push({cause, lineIndex: nextIndex - 1});
        addScore(WARNING_SCORES[cause]);
    };

    /** Marks the line that was read last as unrecognized, and returns its empty list of operations. */
    const rejectLine = () => {
        addWarning(WARNING.UNRECOGNIZED);

        return [];
    };

    const expectNextLine = () => {
        if (!hasNextLine()) {
            addWarning(WARNING.INCOMPLETE);
        }
    };

    const checkPadding = (paddingBits) => {
        if (paddingBits !== 0) {
            addWarning(WARNING.UNUSUAL);
        }
    };

    /** Returns the parts of the next line as numbers, without consuming it. */
    const peekLine = () => {
        const parts = partsByLine[nextIndex].map((digits) => parseInt(digits, 16));

        return key ? decoder.cipher.decryptLine(parts, key) : parts;
    };

    const readLine = () => {
        const parts = peekLine();

        partsByLine[nextIndex].forEach((digits, index) => addScore(countZeroDigits(parts[index], digits.length)));
        result.isEncrypted ||= key !== null;
        nextIndex++;

        return parts;
    };

    /** Reads the `lineCount` parameter lines of a longer code, or returns null when the cheat ends first. */
    const readParameterLines = (lineCount) => {
        if (nextIndex + lineCount > lines.length) {
            addWarning(WARNING.INCOMPLETE);
            nextIndex = lines.length;

            return null;
        }

        return Array.from({length: lineCount}, readLine);
    };

    /** Decodes every code that starts within the next `lineCount` lines. */
    const readOperations = (lineCount) => {
        const endIndex = nextIndex + lineCount;
        const operations = [];

        expectNextLine();

        while (hasNextLine() && nextIndex < endIndex) {
            operations.push(...decoder.decodeCode(reader));
        }

        return operations;
    };

    const changeKey = (keyLine) => {
        result.derivedKey = decoder.cipher.deriveKey(keyLine);

        // A device with a default key always encrypts, so a raw listing of its codes stays raw after a key change.
        if (key || !decoder.cipher.defaultKey) {
            key = result.derivedKey;
        }
    };

    const reader = {
        result,
        hasNextLine,
        expectNextLine,
        peekLine,
        readLine,
        readParameterLines,
        readOperations,
        addScore,
        addWarning,
        rejectLine,
        checkPadding,
        changeKey,
    };

    return reader;
};
