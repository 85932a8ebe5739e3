/** Offsets in a SoundChannel structure. ENVELOPE, POSITION and PHASE are in fields that are reserved for the driver. */
export const CHANNEL = Object.freeze({
    STATUS: 0,
    RIGHT_VOLUME: 2,
    LEFT_VOLUME: 3,
    ATTACK: 4,
    DECAY: 5,
    SUSTAIN: 6,
    RELEASE: 7,
    ENVELOPE: 8,
    FREQUENCY: 12,
    WAVE: 16,
    POSITION: 20,
    PHASE: 24,
    BYTE_LENGTH: 48,
});

/** Offsets in a WaveData structure. */
export const WAVE = Object.freeze({FLAGS: 2, FREQUENCY: 4, LOOP_START: 8, SAMPLE_COUNT: 12, SAMPLES: 16});

const STATUS = Object.freeze({STOPPED: 0, DECAY: 0x02, ATTACK: 0x03, KEY_OFF: 0x40, KEY_ON: 0x80});
const WAVE_LOOPS = 0x4000;
const MAX_ENVELOPE = 255;

/** Returns the function that plays one frame of the virtual channel at address `channel`, adding it to `rightSamples` and `leftSamples`. */
export const createChannelMixer = (bus, rightSamples, leftSamples) => {
    const setEnvelope = (channel, status, envelope) => {
        bus.write8(channel + CHANNEL.STATUS, status);
        bus.write8(channel + CHANNEL.ENVELOPE, envelope);
    };

    const startNote = (channel) => {
        setEnvelope(channel, (bus.read8(channel + CHANNEL.STATUS) & STATUS.KEY_OFF) | STATUS.ATTACK, 0);
        bus.write32(channel + CHANNEL.POSITION, 0);
        bus.write32(channel + CHANNEL.PHASE, 0);
    };

    const stepEnvelope = (channel) => {
        const status = bus.read8(channel + CHANNEL.STATUS);
        const envelope = bus.read8(channel + CHANNEL.ENVELOPE);

        if (status & STATUS.KEY_OFF) {
            const released = (envelope * bus.read8(channel + CHANNEL.RELEASE)) >> 8;

            setEnvelope(channel, released === 0 ? STATUS.STOPPED : status, released);
        } else if (status === STATUS.ATTACK) {
            const raised = Math.min(envelope + bus.read8(channel + CHANNEL.ATTACK), MAX_ENVELOPE);

            setEnvelope(channel, raised === MAX_ENVELOPE ? STATUS.DECAY : status, raised);
        } else if (status === STATUS.DECAY) {
            setEnvelope(channel, status, Math.max((envelope * bus.read8(channel + CHANNEL.DECAY)) >> 8, bus.read8(channel + CHANNEL.SUSTAIN)));
        }
    };

    const addSamples = (channel, sampleCount, sampleRate, masterVolume) => {
        const volume = (bus.read8(channel + CHANNEL.ENVELOPE) * (masterVolume + 1)) >> 4;
        const rightVolume = (volume * bus.read8(channel + CHANNEL.RIGHT_VOLUME)) >> 8;
        const leftVolume = (volume * bus.read8(channel + CHANNEL.LEFT_VOLUME)) >> 8;
        const frequency = bus.read32(channel + CHANNEL.FREQUENCY) >>> 0;
        const wave = bus.read32(channel + CHANNEL.WAVE);
        const end = bus.read32((wave + WAVE.SAMPLE_COUNT) | 0) >>> 0;
        const loopStart = bus.read16((wave + WAVE.FLAGS) | 0) & WAVE_LOOPS ? bus.read32((wave + WAVE.LOOP_START) | 0) >>> 0 : end;
        let position = bus.read32(channel + CHANNEL.POSITION) >>> 0;
        let phase = (bus.read32(channel + CHANNEL.PHASE) >>> 0) % sampleRate;

        for (let index = 0; index < sampleCount; index++) {
            if (position >= end && loopStart >= end) {
                setEnvelope(channel, STATUS.STOPPED, 0);
                break;
            }

            if (position >= end) {
                position = loopStart + ((position - end) % (end - loopStart));
            }

            const current = (bus.read8((wave + WAVE.SAMPLES + position) | 0) << 24) >> 24;
            const next = (bus.read8((wave + WAVE.SAMPLES + position + 1) | 0) << 24) >> 24;
            const sample = current + Math.floor(((next - current) * phase) / sampleRate);

            rightSamples[index] += (sample * rightVolume) >> 8;
            leftSamples[index] += (sample * leftVolume) >> 8;
            position += Math.floor((phase + frequency) / sampleRate);
            phase = (phase + frequency) % sampleRate;
        }

        bus.write32(channel + CHANNEL.POSITION, position | 0);
        bus.write32(channel + CHANNEL.PHASE, phase);
    };

    /** Returns false if the channel is silent. */
    return (channel, sampleCount, sampleRate, masterVolume) => {
        if (bus.read8(channel + CHANNEL.STATUS) & STATUS.KEY_ON) {
            startNote(channel);
        }

        stepEnvelope(channel);

        const isPlaying = bus.read8(channel + CHANNEL.STATUS) !== STATUS.STOPPED;

        if (isPlaying) {
            addSamples(channel, sampleCount, sampleRate, masterVolume);
        }

        return isPlaying;
    };
};
