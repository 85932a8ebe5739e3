import {BUTTON} from '../../src/lib/controls/buttons.js';
import {createInputMixer} from '../../src/session/inputMixer.js';

const takeMasks = (mixer, frameCount) => Array.from({length: frameCount}, mixer.takeFrameMask);

test('a tap between two frames lasts three frames', () => {
    const mixer = createInputMixer();

    mixer.setButtons('touch', BUTTON.A);
    mixer.setButtons('touch', 0);

    expect(takeMasks(mixer, 4)).toEqual([BUTTON.A, BUTTON.A, BUTTON.A, 0]);
});

test('a long press ends on the next frame', () => {
    const mixer = createInputMixer();

    mixer.setButtons('touch', BUTTON.A);
    takeMasks(mixer, 10);
    mixer.setButtons('touch', 0);

    expect(mixer.takeFrameMask()).toBe(0);
});

test('sources are merged', () => {
    const mixer = createInputMixer();

    mixer.setButtons('touch', BUTTON.A);
    mixer.setButtons('gamepad', BUTTON.UP);

    expect(mixer.takeFrameMask()).toBe(BUTTON.A | BUTTON.UP);
});

test('opposite directions from two sources cancel', () => {
    const mixer = createInputMixer();

    mixer.setButtons('touch', BUTTON.LEFT);
    mixer.setButtons('gamepad', BUTTON.RIGHT);

    expect(mixer.takeFrameMask()).toBe(0);
});

test('turbo alternates every three frames', () => {
    const mixer = createInputMixer();

    mixer.setButtons('gamepad', 0, BUTTON.B);

    expect(takeMasks(mixer, 7)).toEqual([BUTTON.B, BUTTON.B, BUTTON.B, 0, 0, 0, BUTTON.B]);
});
