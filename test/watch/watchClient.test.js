import {BUTTON} from '../../src/lib/controls/buttons.js';
import {CONNECTION_TIMEOUT_MS, INPUT_TIMEOUT_MS, MAX_MASK_COUNT, STREAM_STATE} from '../../src/lib/watch/protocol.js';
import {FACE_STATE, STREAM_EXPIRY_MS, WAITING_VIEW, createWatchClient} from '../../src/lib/watch/watchClient.js';

const FRAME = {streamId: 'first', state: STREAM_STATE.PLAYING, system: 'gb', sequence: 5, inputSequence: 0, png: 'five'};

const joinStream = (frameChanges) => {
    const observed = {inputs: [], view: null};
    let time = 0;
    const client = createWatchClient({
        sendInput: (input) => observed.inputs.push(input),
        getTime: () => time,
        getPictureWidth: () => 300,
        onViewChange: (view) => Object.assign(observed, {view}),
    });

    /** Returns the messages that the tick sent. */
    const runTickAfter = (delayMs) => {
        const firstIndex = observed.inputs.length;

        time += delayMs;
        client.runTick();

        return observed.inputs.slice(firstIndex);
    };

    client.receiveFrame({...FRAME, ...frameChanges});

    return {client, observed, runTickAfter};
};

test('acknowledges a frame at once', () => {
    expect(joinStream().observed.inputs).toEqual([
        {streamId: 'first', sequence: 0, masks: [0], frameSequence: 5, pictureSequence: 5, ackDelayMs: 0, pictureWidth: 300},
    ]);
});

test('keeps the picture through a keepalive', () => {
    const {client, observed} = joinStream();

    client.receiveFrame({...FRAME, sequence: 6, png: undefined});

    expect(observed.view.png).toBe('five');
});

test('does not show a picture older than the displayed one', () => {
    const {client, observed} = joinStream();

    client.receiveFrame({...FRAME, sequence: 4, png: 'four'});

    expect(observed.view.png).toBe('five');
});

test('follows a new stream whose sequence starts again', () => {
    const {client, observed} = joinStream();

    client.receiveFrame({...FRAME, streamId: 'second', system: 'gba', sequence: 1, png: 'one'});

    expect(observed.view).toEqual({state: FACE_STATE.PLAYING, system: 'gba', png: 'one'});
});

test("continues the phone's input sequence on joining", () => {
    const {client, observed} = joinStream({inputSequence: 70});

    client.setButtons(BUTTON.A);

    expect(observed.inputs.at(-1).sequence).toBe(71);
});

test('repeats a held button', () => {
    const {client, runTickAfter} = joinStream();

    client.setButtons(BUTTON.A);

    expect(runTickAfter(1000)).toMatchObject([{sequence: 1, masks: [BUTTON.A], ackDelayMs: 1000}]);
});

test('repeats a tap only until it is stale', () => {
    const {client, runTickAfter} = joinStream();

    client.setButtons(BUTTON.A);
    client.setButtons(0);

    expect(runTickAfter(80)).toMatchObject([{sequence: 2, masks: [BUTTON.A, 0]}]);
    expect(runTickAfter(INPUT_TIMEOUT_MS)).toEqual([]);
});

test('limits the masks in a message', () => {
    const {client, observed} = joinStream();

    for (let mask = 1; mask <= 20; mask++) {
        client.setButtons(mask);
    }

    expect(observed.inputs.at(-1).masks).toHaveLength(MAX_MASK_COUNT);
});

test.each([
    [CONNECTION_TIMEOUT_MS, FACE_STATE.PLAYING],
    [CONNECTION_TIMEOUT_MS + 1, FACE_STATE.DISCONNECTED],
    [STREAM_EXPIRY_MS + 1, FACE_STATE.WAITING],
])('after %i ms of silence the face is %s', (silenceMs, expectedState) => {
    const {observed, runTickAfter} = joinStream();

    runTickAfter(silenceMs);

    expect(observed.view.state).toBe(expectedState);
});

test('a late frame does not restart a stopped stream', () => {
    const {client, observed} = joinStream();

    client.receiveFrame({streamId: 'first', state: STREAM_STATE.STOPPED});
    client.receiveFrame({...FRAME, sequence: 6});

    expect(observed.view).toEqual(WAITING_VIEW);
});
