import * as gbSound from '../../../modules/cores/gb/sound/index.js';
import * as gbaSound from '../../../modules/cores/gba/sound/index.js';
import {createMachineState} from '../../../modules/cores/shared/machineState.js';
import {DOTS_PER_SECOND} from '../../../modules/cores/shared/sound/clock.js';
import {REGISTER} from '../../../modules/cores/shared/sound/registers.js';

export const GB_FRAME_DOTS = 70224;
export const GBA_CYCLES_PER_SECOND = 4 * DOTS_PER_SECOND;
export const GB_ADDRESS = {
    ...Object.fromEntries(Object.entries(REGISTER).map(([name, index]) => [name, 0x10 + index])),
    WAVE_RAM: 0x30,
    PCM12: 0x76,
    PCM34: 0x77,
};

export const GBA_OFFSET = {
    SOUND1CNT_L: 0x60,
    SOUND1CNT_H: 0x62,
    SOUND1CNT_X: 0x64,
    SOUND2CNT_L: 0x68,
    SOUND2CNT_H: 0x6c,
    SOUND3CNT_L: 0x70,
    SOUND3CNT_H: 0x72,
    SOUND3CNT_X: 0x74,
    SOUND4CNT_L: 0x78,
    SOUND4CNT_H: 0x7c,
    SOUNDCNT_L: 0x80,
    SOUNDCNT_H: 0x82,
    SOUNDCNT_X: 0x84,
    SOUNDBIAS: 0x88,
    WAVE_RAM: 0x90,
    FIFO_A: 0xa0,
    FIFO_B: 0xa4,
};

/** Drives `sound` as a core does: it splits time into frames, rebases after each, and records the output. */
const createFrameDriver = ({sound, state, frameLength, clockRate, runEvents}) => {
    const driver = {sound, state, time: 0, isAudioEnabled: true, left: [], right: []};

    /** Applies from the start of the current frame, so call it between frames. */
    driver.setAudioEnabled = (isAudioEnabled) => {
        driver.isAudioEnabled = isAudioEnabled;
        sound.beginFrame(0, isAudioEnabled);
    };

    driver.advance = (duration) => {
        for (driver.time += duration; driver.time >= frameLength; driver.time -= frameLength) {
            runEvents?.(frameLength);
            sound.endFrame(frameLength).forEach((sample, index) => (index & 1 ? driver.right : driver.left).push(sample));
            sound.rebase(frameLength);
            sound.beginFrame(0, driver.isAudioEnabled);
        }

        runEvents?.(driver.time);
    };

    driver.finishFrame = () => driver.advance(frameLength - driver.time);

    /** Runs to the first frame end after `seconds`, and returns the samples of the frames that ended. */
    driver.record = (seconds) => {
        const startIndex = driver.left.length;

        driver.advance(Math.round(seconds * clockRate));
        driver.finishFrame();

        return {left: driver.left.slice(startIndex), right: driver.right.slice(startIndex)};
    };

    /** Like `record`, after the DC filter has settled. */
    driver.recordSettled = (seconds) => {
        driver.record(0.1);

        return driver.record(seconds);
    };

    sound.beginFrame(0, true);

    return driver;
};

/** Sound is freshly enabled at time 0, with the divider at 0 and every channel routed to both sides at full volume. */
export const createGbHarness = ({isColor = true} = {}) => {
    const state = createMachineState('gb', gbSound.SOUND_STATE_PARTS);
    const sound = gbSound.createSound(state.views, {isColor});

    sound.powerOn(0, 0);

    const harness = createFrameDriver({sound, state, frameLength: GB_FRAME_DOTS, clockRate: DOTS_PER_SECOND});

    harness.read = (name) => sound.readRegister(GB_ADDRESS[name], harness.time);
    harness.write = (values) => Object.entries(values).forEach(([name, value]) => sound.writeRegister(GB_ADDRESS[name], value, harness.time));
    harness.writeWaveRam = (bytes) => bytes.forEach((value, index) => sound.writeRegister(GB_ADDRESS.WAVE_RAM + index, value, harness.time));
    harness.write({NR52: 0});
    harness.write({NR52: 0x80, NR50: 0x77, NR51: 0xff});

    return harness;
};

/** Sound is enabled at time 0, with the tone channels at full volume. `streamSamples` stands in for sound DMA. */
export const createGbaHarness = () => {
    const state = createMachineState('gba', gbaSound.SOUND_STATE_PARTS);
    const sound = gbaSound.createSound(state.views);
    const streams = [];
    const requestTimes = [];

    const transferBlock = (stream, time) => {
        const block = Int8Array.from({length: 16}, () => stream.getSample(stream.sampleIndex++));

        new Int32Array(block.buffer).forEach((word) => sound.writeWord(GBA_OFFSET.FIFO_A + stream.fifoIndex * 4, word, time));
    };

    const runEvents = (endTime) => {
        const streamMask = streams.reduce((mask, {fifoIndex}) => mask | (1 << fifoIndex), 0);

        for (let time = sound.getNextFifoRequestTime(streamMask); time <= endTime; time = sound.getNextFifoRequestTime(streamMask)) {
            const requestMask = sound.takeFifoRequests(time);

            requestTimes.push(time);
            streams.filter(({fifoIndex}) => (requestMask >> fifoIndex) & 1).forEach((stream) => transferBlock(stream, time));
        }
    };

    sound.powerOn(0);

    const harness = createFrameDriver({sound, state, frameLength: 4 * GB_FRAME_DOTS, clockRate: GBA_CYCLES_PER_SECOND, runEvents});

    harness.requestTimes = requestTimes;
    harness.read = (name) => sound.readHalfword(GBA_OFFSET[name], harness.time);
    harness.write = (values) => Object.entries(values).forEach(([name, value]) => sound.writeHalfword(GBA_OFFSET[name], value, harness.time));
    harness.writeWaveRam = (bytes) => bytes.forEach((value, index) => sound.writeByte(GBA_OFFSET.WAVE_RAM + index, value, harness.time));
    harness.startTimer = (timerIndex, period) => sound.setTimer(timerIndex, harness.time, harness.time + period, period);
    harness.streamSamples = (fifoIndex, getSample) => streams.push({fifoIndex, getSample, sampleIndex: 0});
    harness.write({SOUNDCNT_X: 0x80, SOUNDCNT_L: 0xff77, SOUNDCNT_H: 0x0002});

    return harness;
};

/** One cycle of a square wave, as the 16 bytes of a wave RAM bank. */
export const SQUARE_WAVE_BANK = [...Array(8).fill(0xff), ...Array(8).fill(0x00)];
