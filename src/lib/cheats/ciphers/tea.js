import {ACTION_REPLAY_TABLES, GAME_SHARK_TABLES} from './teaKeyTables.js';

const ROUND_COUNT = 32;
const ROUND_DELTA = 0x9e3779b9;
const KEY_WORD_COUNT = 4;

const mixWord = (word, roundSum, firstKeyWord, secondKeyWord) => ((word << 4) + firstKeyWord) ^ (word + roundSum) ^ ((word >>> 5) + secondKeyWord);

const decryptLine = ([encryptedLeft, encryptedRight], key) => {
    let left = encryptedLeft;
    let right = encryptedRight;

    for (let round = ROUND_COUNT; round > 0; round--) {
        const roundSum = Math.imul(round, ROUND_DELTA);

        right = (right - mixWord(left, roundSum, key[2], key[3])) >>> 0;
        left = (left - mixWord(right, roundSum, key[0], key[1])) >>> 0;
    }

    return [left, right];
};

const deriveKey = ({byteTable, wordTable}, seed) =>
    Array.from({length: KEY_WORD_COUNT}, (_, wordIndex) => {
        let word = 0;

        for (let byteIndex = 0; byteIndex < 4; byteIndex++) {
            word = (word << 8) | ((byteTable[((seed >>> 8) + byteIndex) & 0xff] + wordTable[(seed + wordIndex) & 0xff]) & 0xff);
        }

        return word >>> 0;
    });

/** GameShark and Action Replay both use the Tiny Encryption Algorithm, with different keys. */
const createTeaCipher = (defaultKey, tables) => ({defaultKey, decryptLine, deriveKey: ([, seed]) => deriveKey(tables, seed)});

export const GAME_SHARK_CIPHER = createTeaCipher([0x09f4fbbd, 0x9681884a, 0x352027e9, 0xf3dee5a7], GAME_SHARK_TABLES);

export const ACTION_REPLAY_CIPHER = createTeaCipher([0x7aa9648f, 0x7fae6994, 0xc0efaad5, 0x42712c57], ACTION_REPLAY_TABLES);
