import {IO_ADDRESS, SOUND_MASTER_ENABLE} from './ioAddresses.js';
import {fillWords} from './memoryAccess.js';
import {CHANNEL, createChannelMixer} from './soundChannel.js';

const AREA_POINTER_ADDRESS = 0x03007ff0;
const AREA_IDENTIFIER = 0x68736d53;
const MAX_CHANNEL_COUNT = 12;
const BUFFER_BYTES = 1584;

// Offsets in the SoundArea structure. CHANNEL_COUNT, MASTER_VOLUME and RATE_INDEX are in fields that are reserved for the driver.
const AREA = Object.freeze({IDENTIFIER: 0, FRAME_INDEX: 4, REVERB: 5, CHANNEL_COUNT: 6, MASTER_VOLUME: 7, RATE_INDEX: 12, CHANNELS: 20});
const RIGHT_BUFFER = AREA.CHANNELS + MAX_CHANNEL_COUNT * CHANNEL.BYTE_LENGTH;
const LEFT_BUFFER = RIGHT_BUFFER + BUFFER_BYTES;

const SAMPLE_RATES = [5734, 7884, 10512, 13379, 15768, 18157, 21024, 26758, 31536, 36314, 40137, 42048];
const FRAME_CYCLES = 280896;
const CYCLES_PER_SECOND = 1 << 24;

// 8 channels, volume 15, 13,379 Hz and 8-bit output.
const DEFAULT_MODE = 0x0094f800;
const MODE_SETS_REVERB = 0x80;

// Sample channel A on the right and B on the left, both at full volume on timer 0, with their FIFOs reset.
const STEREO_OUTPUT = 0xa90e;
const DMA_FEED_FIFO = 0xb600;
const TIMER_ENABLE = 0x0080;
const BIAS_RESOLUTION_SHIFT = 14;

// Estimates.
const CONTROL_CYCLES = 30;
const INITIALIZATION_CYCLES = 7000;
const CYCLES_PER_MIXED_SAMPLE = 25;

/** The BIOS's sample mixer. All of its state is in the game's SoundArea, and its output is a ring of one-frame blocks that DMA 1 and 2 play. */
export const createSoundDriverCalls = (registers, bus) => {
    const rightSamples = new Int32Array(BUFFER_BYTES);
    const leftSamples = new Int32Array(BUFFER_BYTES);
    const mixChannel = createChannelMixer(bus, rightSamples, leftSamples);

    const getSampleRate = (area) => SAMPLE_RATES[bus.read8(area + AREA.RATE_INDEX) % SAMPLE_RATES.length];

    const getSamplesPerFrame = (area) => Math.round((getSampleRate(area) * FRAME_CYCLES) / CYCLES_PER_SECOND);

    const getNextFrameIndex = (area) => (bus.read8(area + AREA.FRAME_INDEX) + 1) % Math.floor(BUFFER_BYTES / getSamplesPerFrame(area));

    const setDmaControl = (control) => {
        bus.write16(IO_ADDRESS.DMA1CNT_H, control);
        bus.write16(IO_ADDRESS.DMA2CNT_H, control);
    };

    const restartPlayback = (area) => {
        bus.write8(area + AREA.FRAME_INDEX, 0);
        setDmaControl(0);
        setDmaControl(DMA_FEED_FIFO);
    };

    const stopPlayback = (area) => {
        setDmaControl(0);
        fillWords(bus, area + RIGHT_BUFFER, 0, 2 * BUFFER_BYTES);
    };

    const advancePlayback = (area) => {
        const frameIndex = getNextFrameIndex(area);

        if (frameIndex === 0 && bus.read16(IO_ADDRESS.DMA1CNT_H) !== 0) {
            restartPlayback(area);
        }

        bus.write8(area + AREA.FRAME_INDEX, frameIndex);
    };

    const setSampleRate = (area, rateIndex) => {
        bus.write8(area + AREA.RATE_INDEX, rateIndex);
        bus.write16(IO_ADDRESS.TM0CNT_H, 0);
        bus.write16(IO_ADDRESS.TM0CNT_L, 0x10000 - FRAME_CYCLES / getSamplesPerFrame(area));
        bus.write16(IO_ADDRESS.TM0CNT_H, TIMER_ENABLE);
        restartPlayback(area);
    };

    /** A zero field of `mode` leaves its setting unchanged. */
    const applyMode = (area, mode) => {
        const [channelCount, masterVolume, rateNumber, resolution] = [8, 12, 16, 20].map((shift) => (mode >> shift) & 15);

        if (mode & MODE_SETS_REVERB) {
            bus.write8(area + AREA.REVERB, mode & 0x7f);
        }

        if (channelCount !== 0) {
            bus.write8(area + AREA.CHANNEL_COUNT, channelCount);
        }

        if (masterVolume !== 0) {
            bus.write8(area + AREA.MASTER_VOLUME, masterVolume);
        }

        if (rateNumber !== 0) {
            setSampleRate(area, rateNumber - 1);
        }

        if (resolution !== 0) {
            const level = bus.read16(IO_ADDRESS.SOUNDBIAS) & ((1 << BIAS_RESOLUTION_SHIFT) - 1);

            bus.write16(IO_ADDRESS.SOUNDBIAS, level | ((resolution & 3) << BIAS_RESOLUTION_SHIFT));
        }
    };

    const stopChannels = (area) => {
        for (let index = 0; index < MAX_CHANNEL_COUNT; index++) {
            bus.write8(area + AREA.CHANNELS + index * CHANNEL.BYTE_LENGTH + CHANNEL.STATUS, 0);
        }
    };

    const readSample = (address) => (bus.read8(address) << 24) >> 24;

    const writeSample = (address, sample) => bus.write8(address, Math.min(Math.max(sample, -128), 127));

    /** Fills the block that plays next. Reverb feeds back what that block held one turn of the ring ago. */
    const mixFrame = (area) => {
        const sampleCount = getSamplesPerFrame(area);
        const block = area + getNextFrameIndex(area) * sampleCount;
        const channelCount = Math.min(bus.read8(area + AREA.CHANNEL_COUNT), MAX_CHANNEL_COUNT);
        const reverb = bus.read8(area + AREA.REVERB);
        let playingCount = 0;

        for (let index = 0; index < sampleCount; index++) {
            rightSamples[index] = Math.trunc(((readSample(block + RIGHT_BUFFER + index) + readSample(block + LEFT_BUFFER + index)) * reverb) / 256);
            leftSamples[index] = rightSamples[index];
        }

        for (let index = 0; index < channelCount; index++) {
            if (mixChannel(area + AREA.CHANNELS + index * CHANNEL.BYTE_LENGTH, sampleCount, getSampleRate(area), bus.read8(area + AREA.MASTER_VOLUME))) {
                playingCount++;
            }
        }

        for (let index = 0; index < sampleCount; index++) {
            writeSample(block + RIGHT_BUFFER + index, rightSamples[index]);
            writeSample(block + LEFT_BUFFER + index, leftSamples[index]);
        }

        return playingCount * sampleCount * CYCLES_PER_MIXED_SAMPLE;
    };

    const initialize = () => {
        const area = registers[0];

        setDmaControl(0);
        fillWords(bus, area, 0, LEFT_BUFFER + BUFFER_BYTES);
        bus.write32(AREA_POINTER_ADDRESS, area);
        bus.write32(area + AREA.IDENTIFIER, AREA_IDENTIFIER);
        bus.write16(IO_ADDRESS.SOUNDCNT_X, SOUND_MASTER_ENABLE);
        bus.write16(IO_ADDRESS.SOUNDCNT_H, STEREO_OUTPUT);
        bus.write32(IO_ADDRESS.DMA1SAD, area + RIGHT_BUFFER);
        bus.write32(IO_ADDRESS.DMA1DAD, IO_ADDRESS.FIFO_A);
        bus.write32(IO_ADDRESS.DMA2SAD, area + LEFT_BUFFER);
        bus.write32(IO_ADDRESS.DMA2DAD, IO_ADDRESS.FIFO_B);
        applyMode(area, DEFAULT_MODE);

        return INITIALIZATION_CYCLES;
    };

    /** Makes a call that does nothing until the driver is initialized. `operation` may return additional cycles. */
    const createCall = (operation) => () => {
        const area = bus.read32(AREA_POINTER_ADDRESS);
        const isInitialized = bus.read32(area + AREA.IDENTIFIER) === AREA_IDENTIFIER;

        return isInitialized ? CONTROL_CYCLES + (operation(area) ?? 0) : CONTROL_CYCLES;
    };

    return {
        initialize,
        setMode: createCall((area) => applyMode(area, registers[0])),
        mixFrame: createCall(mixFrame),
        advancePlayback: createCall(advancePlayback),
        stopChannels: createCall(stopChannels),
        stopPlayback: createCall(stopPlayback),
        restartPlayback: createCall(restartPlayback),
    };
};
