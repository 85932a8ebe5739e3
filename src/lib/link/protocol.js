import {MAX_MESSAGE_BYTE_LENGTH} from '../../interfaces/link.js';
import {ALL_BUTTONS_MASK} from '../controls/buttons.js';
import {CLOSE_REASON} from './linkSession.js';

// docs/link.md describes each message. `hello.protocolVersion` and `close` must keep their form in every version.
export const PROTOCOL_VERSION = 1;

export const MESSAGE = {
    HELLO: 'hello',
    OFFER: 'offer',
    MACHINE: 'machine',
    READY: 'ready',
    HEARTBEAT: 'heartbeat',
    CLOSE: 'close',
    PAUSE: 'pause',
    INPUT: 'input',
    CHECKSUM: 'checksum',
    PROGRESS: 'progress',
    TRANSFER: 'transfer',
    REPLY: 'reply',
};

/** A transfer of this width is the GBA's multiplayer mode. */
export const MULTIPLAYER_BIT_COUNT = 16;

// At three bytes a character, a label still fits the 255 bytes of a DNS TXT entry.
const MAX_LABEL_LENGTH = 60;
const MAX_CHEAT_COUNT = 200;
const MAX_CHEAT_LINE_COUNT = 256;
const MAX_TOKEN_LENGTH = 24;

const FAMILIES = {gb: 'gb', gbc: 'gb', gba: 'gba'};

export const getLinkFamily = (system) => FAMILIES[system];

/** Truncates a device name or game title to the length that a peer accepts, leaving no half of a surrogate pair. */
export const truncateLabel = (text) => text.slice(0, MAX_LABEL_LENGTH).replace(/[\ud800-\udbff]$/, '');

const createIntegerValidator = (maximum) => (value) => Number.isInteger(value) && value >= 0 && value <= maximum;
const createStringValidator = (maxLength) => (value) => typeof value === 'string' && value.length <= maxLength;
const createEnumValidator = (values) => (value) => values.includes(value);
const createOptionalValidator = (isValid) => (value) => value === undefined || isValid(value);
const createArrayValidator = (maxLength, isValid) => (value) => Array.isArray(value) && value.length <= maxLength && value.every(isValid);
const createObjectValidator = (fields) => (value) =>
    typeof value === 'object' && value !== null && Object.keys(fields).every((name) => fields[name](value[name]));

const isBoolean = createEnumValidator([true, false]);
const isCount = createIntegerValidator(Number.MAX_SAFE_INTEGER);
const isWord = createIntegerValidator(0xffffffff);
const isToken = createStringValidator(MAX_TOKEN_LENGTH);

const PLAYER_FIELDS = {
    name: createStringValidator(MAX_LABEL_LENGTH),
    title: createStringValidator(MAX_LABEL_LENGTH),
    system: createEnumValidator(Object.keys(FAMILIES)),
    fileHash: (value) => typeof value === 'string' && /^[0-9a-f]{40}$/.test(value),
};

const PROGRESS_FIELDS = {cycle: isCount, isMultiplayerReady: isBoolean, isSerialOutHigh: isBoolean};

export const isValidAdvertisement = createObjectValidator(PLAYER_FIELDS);

export const isValidCheatList = createArrayValidator(
    MAX_CHEAT_COUNT,
    createObjectValidator({format: isToken, lines: createArrayValidator(MAX_CHEAT_LINE_COUNT, isToken), enabled: isBoolean}),
);

const MESSAGE_FIELDS = {
    [MESSAGE.HELLO]: PLAYER_FIELDS,
    [MESSAGE.OFFER]: {coreVersion: isCount, canMirror: isBoolean},
    [MESSAGE.MACHINE]: {
        stateBase64: createStringValidator(MAX_MESSAGE_BYTE_LENGTH),
        cheats: isValidCheatList,
        overrides: createObjectValidator({
            saveType: createOptionalValidator(isToken),
            clock: createOptionalValidator(isToken),
            hasClock: createOptionalValidator(isBoolean),
        }),
        wallTime: isCount,
    },
    [MESSAGE.READY]: {hasMirror: isBoolean},
    [MESSAGE.HEARTBEAT]: {},
    [MESSAGE.CLOSE]: {reason: createEnumValidator(Object.values(CLOSE_REASON))},
    [MESSAGE.PAUSE]: {isPaused: isBoolean},
    [MESSAGE.INPUT]: {frameIndex: isCount, mask: createIntegerValidator(ALL_BUTTONS_MASK)},
    [MESSAGE.CHECKSUM]: {value: isWord},
    [MESSAGE.PROGRESS]: PROGRESS_FIELDS,
    [MESSAGE.TRANSFER]: {...PROGRESS_FIELDS, sequence: isCount, value: isWord, bitCount: createEnumValidator([8, MULTIPLAYER_BIT_COUNT, 32])},
    [MESSAGE.REPLY]: {...PROGRESS_FIELDS, sequence: isCount, value: isWord},
};

const MESSAGE_VALIDATORS = new Map(Object.entries(MESSAGE_FIELDS).map(([type, fields]) => [type, createObjectValidator(fields)]));

/** An error that closes the link with the CLOSE_REASON `closeReason`. */
export const createLinkError = (closeReason, message) => Object.assign(new Error(message), {closeReason});

/** Any other error that a peer's message causes counts as an invalid message. */
export const getCloseReason = (error) => error.closeReason ?? CLOSE_REASON.INVALID_MESSAGE;

/** Parses a peer's message. Throws unless its type is known and every field is in range. */
export const parseMessage = (text) => {
    const message = JSON.parse(text);

    if (message?.type === MESSAGE.HELLO && message.protocolVersion !== PROTOCOL_VERSION) {
        throw createLinkError(CLOSE_REASON.OTHER_VERSION, `The peer's protocolVersion is not ${PROTOCOL_VERSION}`);
    }

    if (!MESSAGE_VALIDATORS.get(message?.type)?.(message)) {
        throw new Error('Message has an unknown type or an invalid field');
    }

    return message;
};
