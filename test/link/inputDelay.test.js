import {INPUT_DELAY_FRAMES, createInputDelay} from '../../src/session/link/inputDelay.js';

const recordFrames = (inputDelay, frameCount, hasStalled) => Array.from({length: frameCount}, (_, index) => inputDelay.recordFrame(hasStalled(index)));

test('one stall a second leaves the delay at its minimum', () => {
    const inputDelay = createInputDelay();

    recordFrames(inputDelay, 600, (index) => index % 60 === 0);

    expect(inputDelay.getFrameCount()).toBe(INPUT_DELAY_FRAMES.MIN);
});

test('the delay rises to its maximum under constant stalls, and returns once they stop', () => {
    const inputDelay = createInputDelay();

    recordFrames(inputDelay, 600, () => true);
    expect(inputDelay.getFrameCount()).toBe(INPUT_DELAY_FRAMES.MAX);
    recordFrames(inputDelay, 3000, () => false);

    expect(inputDelay.getFrameCount()).toBe(INPUT_DELAY_FRAMES.MIN);
});
