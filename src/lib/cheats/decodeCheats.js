import {ACTION_REPLAY_DECODER} from './decoders/actionReplay.js';
import {CODE_BREAKER_DECODER} from './decoders/codeBreaker.js';
import {GAME_GENIE_DECODER} from './decoders/gameGenie.js';
import {GBA_GAME_SHARK_DECODER} from './decoders/gbaGameShark.js';
import {GB_GAME_SHARK_DECODER} from './decoders/gbGameShark.js';
import {createLineReader, LINE_SCORE, WARNING} from './decoders/lineReader.js';
import {getLineShapes} from './formats.js';
import {parseCheatText} from './parseCheatText.js';

const DECODERS = [GAME_GENIE_DECODER, GB_GAME_SHARK_DECODER, GBA_GAME_SHARK_DECODER, ACTION_REPLAY_DECODER, CODE_BREAKER_DECODER];

const decodeCandidate = (lines, decoder, key) => {
    const reader = createLineReader(lines, decoder, key);
    const operations = reader.readOperations(lines.length);

    return {...reader.result, format: decoder.format, operations};
};

/** Raw and encrypted lines look alike, so every decoder of the line shape is tried with every key that could apply. Null is no key. */
const decodeCandidates = ({lines, lineShape}, inheritedKeys) =>
    DECODERS.filter((decoder) => decoder.lineShape === lineShape).flatMap((decoder) => {
        const masterKeys = inheritedKeys.filter(({format}) => format === decoder.format).map(({key}) => key);
        const defaultKeys = decoder.cipher?.defaultKey ? [decoder.cipher.defaultKey] : [];

        return [...masterKeys, ...defaultKeys, null].map((key) => decodeCandidate(lines, decoder, key));
    });

/** The warning that keeps a candidate from running, if any. A score of zero or less means that its lines look like random data. */
const findBlockingWarning = ({warnings, score}) =>
    warnings.find(({cause}) => cause === WARNING.UNRECOGNIZED) ??
    (score > 0 ? warnings.find(({cause}) => cause === WARNING.INCOMPLETE) : {cause: WARNING.UNRECOGNIZED, lineIndex: warnings[0]?.lineIndex ?? 0});

const createUnrunnableResult = (format, warning) => ({
    isRunnable: false,
    operations: [],
    detectedFormat: format,
    isEncrypted: false,
    derivedKey: null,
    warning,
});

const decodeCheat = (system, {format, lines}, inheritedKeys) => {
    const lineShapes = getLineShapes(system, format);
    const parsed = lineShapes.length > 0 ? parseCheatText(lines.join('\n'), lineShapes) : null;

    if (!parsed || parsed.error) {
        return createUnrunnableResult(format, {cause: WARNING.UNRECOGNIZED, lineIndex: 0});
    }

    const getRank = (candidate) => candidate.score + (candidate.format === format ? LINE_SCORE.WEAK : 0);
    const best = decodeCandidates(parsed, inheritedKeys).reduce((highest, candidate) => (getRank(candidate) > getRank(highest) ? candidate : highest));
    const blockingWarning = findBlockingWarning(best);

    if (blockingWarning) {
        return createUnrunnableResult(format, blockingWarning);
    }

    const {operations, isEncrypted, derivedKey, warnings} = best;

    return {isRunnable: true, operations, detectedFormat: best.format, isEncrypted, derivedKey, warning: warnings[0] ?? null};
};

/**
 * Decodes a game's `[{format, lines}]` in order, so that a master code keys the entries after it.
 * Returns `{isRunnable, operations, detectedFormat, isEncrypted, derivedKey, warning}` for each entry; `warning` is null or `{cause, lineIndex}`.
 * A cheat runs whole or not at all, because a write without its condition can corrupt a save.
 */
export const decodeCheats = (system, cheats) => {
    // Every earlier key stays a candidate, the latest first: a mistyped code can decode as a key, and must not break the entries after it.
    const keysBySignature = new Map();

    return cheats.map((cheat) => {
        const decoded = decodeCheat(system, cheat, [...keysBySignature.values()].reverse());

        if (decoded.derivedKey) {
            keysBySignature.set(JSON.stringify(decoded.derivedKey), {format: decoded.detectedFormat, key: decoded.derivedKey});
        }

        return decoded;
    });
};

/** The index at which to add `newCheat`: the end, unless it is the master code that an earlier entry lacks. */
export const findInsertionIndex = (system, cheats, newCheat) => {
    const needsNewCheat = ({isRunnable}, index) => !isRunnable && decodeCheats(system, [newCheat, cheats[index]])[1].isRunnable;
    const dependentIndex = decodeCheats(system, cheats).findIndex(needsNewCheat);

    return dependentIndex === -1 ? cheats.length : dependentIndex;
};
