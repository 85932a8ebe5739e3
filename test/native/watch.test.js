import {createNanoEvents} from 'nanoevents';
import {createWatchStandIn} from '../../dev/standIns/watch.js';
import {createAppleWatch} from '../../platform/appleWatch.js';
import {createWearPhone, createWearWatch} from '../../platform/wearMessages.js';
import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {FRAME_HEADER_LENGTH, MAX_MESSAGE_LENGTH, STREAM_STATE, createWatchEndpoint} from '../../src/lib/watch/protocol.js';

const {NO_WATCH, NOT_INSTALLED, OUT_OF_REACH, PAIRED} = WATCH_STATUS;
const NATIVE_MESSAGE_LIMIT = 65_536;
const FRAME = {streamId: 'stream', state: STREAM_STATE.PLAYING, system: 'gba', sequence: 1, inputSequence: 0, png: 'iVBORw0K'};
const INPUT = {streamId: 'stream', sequence: 1, masks: [1], frameSequence: 1, pictureSequence: 1, ackDelayMs: 0, pictureWidth: 300};

const mockLibraries = {watchConnectivity: null, wearMessages: null};

jest.mock('react-native-watch-connectivity', () => new Proxy({}, {get: (_target, name) => mockLibraries.watchConnectivity[name]}));
jest.mock('expo', () => ({requireNativeModule: () => mockLibraries.wearMessages}));

const isInstalled = (status) => status === PAIRED || status === OUT_OF_REACH;

const connectStandIn = () => {
    const watch = createWatchStandIn();

    return {watch, phone: watch.phone, setStatus: (status) => watch.options.set({status})};
};

/** As in the library, every send ends in a reply or an error callback. What the watch sends while it handles a frame is that frame's reply. */
const connectAppleWatch = () => {
    const emitter = createNanoEvents();
    const link = {status: PAIRED, reply: null};

    const deliverToWatch = (message, onReply, onError) => {
        if (link.status !== PAIRED || JSON.stringify(message).length > NATIVE_MESSAGE_LIMIT) {
            onError({code: 'EWCERRORDOMAIN7007'});

            return;
        }

        link.reply = {};
        emitter.emit('frame', message.text);
        onReply(link.reply);
        link.reply = null;
    };

    mockLibraries.watchConnectivity = {
        getIsPaired: async () => link.status !== NO_WATCH,
        getIsWatchAppInstalled: async () => isInstalled(link.status),
        getReachability: async () => link.status === PAIRED,
        sendMessage: (...parameters) => setTimeout(() => deliverToWatch(...parameters)),
        watchEvents: {on: (eventName, listener) => emitter.on(eventName, listener)},
    };

    const phone = createWatchEndpoint({
        send: (text) => (link.reply ? Object.assign(link.reply, {text}) : emitter.emit('message', {text}, null)),
        subscribe: (listener) => emitter.on('frame', listener),
    });

    return {watch: createAppleWatch(), phone, setStatus: (status) => Object.assign(link, {status})};
};

/** Both ends are the real adapter, each on its own node's copy of the native module. */
const connectWearWatch = () => {
    const emitter = createNanoEvents();
    const link = {status: PAIRED};

    const createModule = (ownNodeId) => ({
        getConnectedNodes: async () => (link.status === PAIRED || link.status === NOT_INSTALLED ? [{id: 'watch', isNearby: true}] : []),
        getCapableNodeIds: async () => (isInstalled(link.status) ? ['watch'] : []),
        addListener: (_eventName, listener) => ({remove: emitter.on(ownNodeId, listener)}),
        sendMessage: async (nodeId, path, text) => {
            if (link.status !== PAIRED) {
                throw new Error('4000: TARGET_NODE_NOT_CONNECTED');
            }

            setTimeout(() => emitter.emit(nodeId, {nodeId: ownNodeId, path, text}));
        },
    });

    mockLibraries.wearMessages = createModule('watch');

    const phone = createWearPhone();

    mockLibraries.wearMessages = createModule('phone');

    return {watch: createWearWatch(), phone, setStatus: (status) => Object.assign(link, {status})};
};

beforeEach(() => jest.useFakeTimers());

describe.each([
    ['stand-in', connectStandIn],
    ['iOS adapter', connectAppleWatch],
    ['Android adapter', connectWearWatch],
])('watch %s', (_name, connect) => {
    let link;
    let frames;
    let inputs;
    let unsubscribe;

    const sendFrame = (frame) => {
        link.watch.sendFrame(frame);

        return jest.runAllTimersAsync();
    };

    const sendInput = async (input) => {
        await sendFrame(FRAME);
        link.phone.sendInput(input);
        await jest.runAllTimersAsync();
    };

    beforeEach(async () => {
        link = connect();
        frames = [];
        inputs = [];
        link.phone.onFrame((frame) => frames.push(frame));
        unsubscribe = link.watch.onInput((input) => inputs.push(input));
        await link.watch.pair();
    });

    test.each(Object.values(WATCH_STATUS))('pair reports %s', async (status) => {
        link.setStatus(status);

        expect(await link.watch.pair()).toBe(status);
    });

    test.each([
        ['a frame', FRAME],
        ['the largest frame', {...FRAME, png: 'A'.repeat(MAX_MESSAGE_LENGTH - FRAME_HEADER_LENGTH)}],
        ['a stop message', {streamId: 'stream', state: STREAM_STATE.STOPPED}],
    ])('delivers %s', async (_description, frame) => {
        await sendFrame(frame);

        expect(frames).toEqual([frame]);
    });

    test('drops a frame while the watch is out of reach, and delivers the next', async () => {
        link.setStatus(OUT_OF_REACH);
        await sendFrame(FRAME);
        link.setStatus(PAIRED);
        await sendFrame({...FRAME, sequence: 2});

        expect(frames).toEqual([{...FRAME, sequence: 2}]);
    });

    test('reports input', async () => {
        await sendInput(INPUT);

        expect(inputs).toEqual([INPUT]);
    });

    test('reports input that answers a frame', async () => {
        link.phone.onFrame(() => link.phone.sendInput(INPUT));
        await sendFrame(FRAME);

        expect(inputs).toEqual([INPUT]);
    });

    test('reports nothing after unsubscribing', async () => {
        unsubscribe();
        await sendInput(INPUT);

        expect(inputs).toEqual([]);
    });

    test.each([{version: 2}, {masks: []}, {masks: ['1']}, {sequence: -1}, {streamId: undefined}])('discards input with %j', async (changes) => {
        await sendInput({...INPUT, ...changes});

        expect(inputs).toEqual([]);
    });

    test.each([{version: 2}, {system: 'other'}, {state: 'other'}, {png: 7}])('discards a frame with %j', async (changes) => {
        await sendFrame({...FRAME, ...changes});

        expect(frames).toEqual([]);
    });
});

describe('the Android adapter', () => {
    test('reports no watch on a phone without the Wearable API', async () => {
        const {watch} = connectWearWatch();

        mockLibraries.wearMessages.getConnectedNodes = () => Promise.reject(new Error('17: API_NOT_CONNECTED'));

        expect(await watch.pair()).toBe(NO_WATCH);
    });

    test('treats a watch that is connected only through the cloud as out of reach', async () => {
        const {watch} = connectWearWatch();

        mockLibraries.wearMessages.getConnectedNodes = async () => [{id: 'watch', isNearby: false}];

        expect(await watch.pair()).toBe(OUT_OF_REACH);
    });
});
