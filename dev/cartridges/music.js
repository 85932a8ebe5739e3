const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const PULSE_CLOCK_HZ = 131072;
const WAVE_CLOCK_HZ = 65536;
const PERIOD_LIMIT = 2048;
const TRIGGER = 0x8000;

/** The contents of wave RAM for one cycle of a triangle wave. */
const TRIANGLE_WAVE = Uint8Array.of(0x01, 0x23, 0x45, 0x67, 0x89, 0xab, 0xcd, 0xef, 0xfe, 0xdc, 0xba, 0x98, 0x76, 0x54, 0x32, 0x10);

/** Returns the frequency in hertz of a note such as 'A4' or 'F#5'. */
export const getNoteFrequency = (note) => {
    const [, name, octave] = note.match(/^(.#?)(\d)$/) ?? [];

    if (!NOTE_NAMES.includes(name)) {
        throw new Error(`Invalid note "${note}"`);
    }

    return 440 * 2 ** (Number(octave) - 4 + (NOTE_NAMES.indexOf(name) - NOTE_NAMES.indexOf('A')) / NOTE_NAMES.length);
};

const encodeNote = (note, clockHz) => {
    const period = Math.round(PERIOD_LIMIT - clockHz / getNoteFrequency(note));

    if (period < 0) {
        throw new Error(`Note "${note}" is too low for the channel`);
    }

    return TRIGGER | period;
};

const encodeTrack = (text, clockHz) => Uint16Array.from(text.match(/[^\s|]+/g), (step) => (step === '.' ? 0 : encodeNote(step, clockHz)));

/**
 * Encodes `lead` for a pulse channel and `bass` for the wave channel. Each is a list of steps such as 'C5 . E5 | G5'.
 * A step becomes the 16-bit value of the channel's period and trigger registers, or 0 for a '.', which starts no note.
 */
export const buildSong = ({framesPerStep, lead, bass}) => {
    const leadTrack = encodeTrack(lead, PULSE_CLOCK_HZ);
    const bassTrack = encodeTrack(bass, WAVE_CLOCK_HZ);

    if (leadTrack.length !== bassTrack.length || !Number.isInteger(Math.log2(leadTrack.length))) {
        throw new Error(`lead has ${leadTrack.length} steps and bass has ${bassTrack.length}, expected the same power of two`);
    }

    return {constants: {FRAMES_PER_STEP: framesPerStep, STEP_COUNT: leadTrack.length}, binaries: {leadTrack, bassTrack, bassWave: TRIANGLE_WAVE}};
};
