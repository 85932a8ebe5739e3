import {createNanoEvents} from 'nanoevents';
import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {MAX_MESSAGE_LENGTH, createPhoneEndpoint, createWatchEndpoint} from '../../src/lib/watch/protocol.js';
import {createOptions} from './options.js';

const SYSTEM_CLOCK = {getTime: () => performance.now(), setTimeout: (callback, delayMs) => setTimeout(callback, delayMs)};

/**
 * The `watch` service on a simulated radio. `phone` is the service at the watch's end.
 * Each direction sends one message at a time and queues without limit, so a sender that outruns the bandwidth sees its delay grow.
 */
export const createWatchStandIn = ({clock = SYSTEM_CLOCK, getRandom = Math.random} = {}) => {
    const emitter = createNanoEvents();
    const options = createOptions({
        status: WATCH_STATUS.PAIRED,
        kilobytesPerSecond: 100,
        roundTripMs: 40,
        lossPercent: 0,
        isFaceShown: false,
        isRound: true,
        isWristRaised: true,
    });

    const isReachable = () => options.get().status === WATCH_STATUS.PAIRED;

    const createTransport = (outgoingEventName, incomingEventName) => {
        let idleTime = 0;

        const send = (text) => {
            const {kilobytesPerSecond, roundTripMs, lossPercent} = options.get();

            if (!isReachable() || text.length > MAX_MESSAGE_LENGTH) {
                return;
            }

            idleTime = Math.max(idleTime, clock.getTime()) + text.length / kilobytesPerSecond;

            if (getRandom() * 100 >= lossPercent) {
                clock.setTimeout(() => isReachable() && emitter.emit(outgoingEventName, text), idleTime + roundTripMs / 2 - clock.getTime());
            }
        };

        return {send, subscribe: (listener) => emitter.on(incomingEventName, listener)};
    };

    const pair = async () => {
        emitter.emit('pair');

        return options.get().status;
    };

    return {
        ...createPhoneEndpoint(createTransport('frame', 'input')),
        pair,
        options,
        phone: createWatchEndpoint(createTransport('input', 'frame')),
        onPair: (listener) => emitter.on('pair', listener),
    };
};
