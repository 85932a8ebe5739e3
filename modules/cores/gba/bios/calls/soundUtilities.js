import {IO_ADDRESS} from './ioAddresses.js';
import {fillWords} from './memoryAccess.js';
import {WAVE} from './soundChannel.js';

const BIAS_LEVEL_MASK = 0x03ff;
const CENTER_BIAS_LEVEL = 0x200;
const JUMP_LIST_LENGTH = 36;

// A wave's frequency field is its sample rate transposed to this MIDI key.
const REFERENCE_KEY = 180;
const HIGHEST_KEY = REFERENCE_KEY - 2;

// Rounded to 31 fraction bits, so that results do not depend on the engine's exponentiation.
const SEMITONE_RATIOS = Array.from({length: 12}, (_, semitone) => Math.round(2 ** (31 + semitone / 12)) / 2 ** 31);

// Estimates.
const CYCLES_PER_BIAS_LEVEL = 22;
const KEY_CONVERSION_CYCLES = 90;
const CYCLES_PER_JUMP_LIST_ENTRY = 10;

const getKeyRatio = (key) => SEMITONE_RATIOS[key % 12] / (1 << (REFERENCE_KEY / 12 - Math.floor(key / 12)));

/** The sound calls that need no SoundArea. */
export const createSoundUtilityCalls = (registers, bus, emptyFunctionAddress) => {
    const setBias = () => {
        const bias = bus.read16(IO_ADDRESS.SOUNDBIAS);
        const level = registers[0] === 0 ? 0 : CENTER_BIAS_LEVEL;

        bus.write16(IO_ADDRESS.SOUNDBIAS, (bias & ~BIAS_LEVEL_MASK) | level);

        return Math.abs(level - (bias & BIAS_LEVEL_MASK)) * CYCLES_PER_BIAS_LEVEL;
    };

    /** r0 is the wave, r1 the MIDI key and r2 a fraction of a semitone in 256ths. */
    const convertKeyToFrequency = () => {
        const key = Math.min(registers[1] & 0xff, HIGHEST_KEY);
        const fraction = (registers[2] & 0xff) / 256;
        const ratio = getKeyRatio(key) + (getKeyRatio(key + 1) - getKeyRatio(key)) * fraction;

        registers[0] = Math.floor((bus.read32((registers[0] + WAVE.FREQUENCY) | 0) >>> 0) * ratio);

        return KEY_CONVERSION_CYCLES;
    };

    /** The listed functions are the undocumented sequencer. A game that calls them runs on without that music. */
    const writeJumpList = () => {
        fillWords(bus, registers[0], emptyFunctionAddress, JUMP_LIST_LENGTH * 4);

        return JUMP_LIST_LENGTH * CYCLES_PER_JUMP_LIST_ENTRY;
    };

    return {setBias, convertKeyToFrequency, writeJumpList};
};
