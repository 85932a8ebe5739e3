import fc from 'fast-check';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {INPUT_TIMEOUT_MS, MAX_MASK_COUNT} from '../../src/lib/watch/protocol.js';
import {createInputReceiver} from '../../src/session/watch/inputReceiver.js';

const {A, B, RIGHT} = BUTTON;
const TIMEOUT_TICK_COUNT = Math.ceil(INPUT_TIMEOUT_MS / FRAME_DURATION_MS);

const createSubject = () => {
    let time = 0;
    const receiver = createInputReceiver(() => time);

    const takeMasks = (tickCount) =>
        Array.from({length: tickCount}, () => {
            time += FRAME_DURATION_MS;

            return receiver.takeMask(FRAME_DURATION_MS);
        });

    return {receive: (sequence, masks) => receiver.receiveInput({sequence, masks}), takeMasks};
};

test('stretches a tap that begins and ends between two ticks', () => {
    const {receive, takeMasks} = createSubject();

    receive(1, [A]);
    receive(2, [A, 0]);

    expect(takeMasks(5)).toEqual([A, A, A, 0, 0]);
});

test('recovers a double tap from its last message alone', () => {
    const {receive, takeMasks} = createSubject();

    receive(4, [A, 0, A, 0]);

    expect(takeMasks(10)).toEqual([A, A, A, 0, 0, 0, A, A, A, 0]);
});

test('does not delay one button behind another', () => {
    const {receive, takeMasks} = createSubject();

    receive(2, [RIGHT, RIGHT | A]);

    expect(takeMasks(1)).toEqual([RIGHT | A]);
});

test('does not replay a repeated message', () => {
    const {receive, takeMasks} = createSubject();

    receive(2, [A, 0]);
    takeMasks(6);
    receive(2, [A, 0]);

    expect(takeMasks(3)).toEqual([0, 0, 0]);
});

test('ignores a message that a newer one has overtaken', () => {
    const {receive, takeMasks} = createSubject();

    receive(2, [B]);
    receive(1, [A]);

    expect(takeMasks(5)).toEqual([B, B, B, B, B]);
});

test('releases a held button when the messages stop', () => {
    const {receive, takeMasks} = createSubject();

    receive(1, [RIGHT]);

    expect(takeMasks(TIMEOUT_TICK_COUNT).slice(-2)).toEqual([RIGHT, 0]);
});

test('presses the button again when the messages return', () => {
    const {receive, takeMasks} = createSubject();

    receive(1, [RIGHT]);
    takeMasks(2 * TIMEOUT_TICK_COUNT);
    receive(1, [RIGHT]);

    expect(takeMasks(1)).toEqual([RIGHT]);
});

test('no sequence of messages leaves a button held after half a second of silence', () => {
    const masks = fc.array(fc.nat(2047), {minLength: 1, maxLength: MAX_MASK_COUNT});
    const deliveries = fc.array(fc.record({sequence: fc.nat(40), masks, tickCount: fc.nat(5)}));

    const checkRelease = (list) => {
        const {receive, takeMasks} = createSubject();

        for (const delivery of list) {
            takeMasks(delivery.tickCount);
            receive(delivery.sequence, delivery.masks);
        }

        expect(takeMasks(30).at(-1)).toBe(0);
    };

    fc.assert(fc.property(deliveries, checkRelease), {seed: 1});
});
