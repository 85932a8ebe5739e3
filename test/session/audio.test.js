import {createAudioQueue} from '../../src/session/audio/audioQueue.js';

const SAMPLE_RATE = 48000;
const FRAME_SAMPLE_COUNT = 800;
const TONE_HZ = 440;
const AMPLITUDE = 0.5;
const MAX_TONE_STEP = (AMPLITUDE * 2 * Math.PI * TONE_HZ) / SAMPLE_RATE;

/** Plays a sine wave through the queue, and returns what the sink would output. */
const playTone = ({speed = 1, tickCount = 180, clockRatio = 1, hasMaxLatency = false}) => {
    const chunks = [];
    let position = 0;
    let sampleIndex = 0;
    const queue = createAudioQueue({
        sampleRate: SAMPLE_RATE,
        getPosition: () => Math.round(position),
        play: (left, _right, start) => chunks.push({start, samples: [...left]}),
    });
    const getToneSample = (_, index) => AMPLITUDE * 32767 * Math.sin((2 * Math.PI * TONE_HZ * (sampleIndex + (index >> 1))) / SAMPLE_RATE);

    if (hasMaxLatency) {
        queue.maximizeLatency();
    }

    for (let tick = 0; tick < tickCount; tick++) {
        for (let frame = 0; frame < speed; frame++) {
            queue.pushSamples(new Int16Array(FRAME_SAMPLE_COUNT * 2).map(getToneSample), SAMPLE_RATE);
            sampleIndex += FRAME_SAMPLE_COUNT;
        }

        position += FRAME_SAMPLE_COUNT * clockRatio;
    }

    queue.fadeOut();

    return {chunks, output: [0, ...chunks.flatMap(({samples}) => samples), 0], underrunCount: queue.getUnderrunCount()};
};

describe.each([{speed: 1}, {speed: 2}, {speed: 4}, {speed: 1, hasMaxLatency: true}, {speed: 4, hasMaxLatency: true}])('with %j', (options) => {
    const {chunks, output} = playTone(options);

    test('each chunk starts where the previous one ends', () => {
        expect(chunks.slice(1).map(({start}) => start)).toEqual(chunks.slice(0, -1).map(({start, samples}) => start + samples.length));
    });

    test('the start, the splices and the stop make no click', () => {
        const largestStep = output.slice(1).reduce((largest, sample, index) => Math.max(largest, Math.abs(sample - output[index])), 0);

        expect(largestStep).toBeLessThan(MAX_TONE_STEP * 1.3);
    });

    test('the pitch is unchanged', () => {
        const cycleCount = output.filter((sample, index) => sample > 0 && output[index - 1] <= 0).length;

        expect(Math.abs((cycleCount * SAMPLE_RATE) / output.length / TONE_HZ - 1)).toBeLessThan(0.02);
    });
});

test('an audio clock that runs 0.2% fast never drains the queue', () => {
    expect(playTone({tickCount: 3000, clockRatio: 1.002}).underrunCount).toBe(0);
});

test('at the maximum latency several frames go to the sink at once', () => {
    expect(playTone({tickCount: 180, hasMaxLatency: true}).chunks.length).toBeLessThan(90);
});
