import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {createCore as createRealCore} from '../../modules/cores/index.js';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {startSession} from '../../src/session/startSession.js';

const SAMPLE_RATE = 48000;
const WALL_TIME_ORIGIN = Date.UTC(2025, 0, 1);

/** Runs the page's logic in Node on a simulated clock, connected to the session `client`. */
export const startSimulatedPage = async (client, {createCore = createRealCore, hostFeatures} = {}) => {
    const audioChunks = [];
    let time = 0;

    const connection = client.connect({postMessage: (text) => receiveMessage(text), requestFocus: () => {}});
    const audioSink = {
        sampleRate: SAMPLE_RATE,
        configure: () => {},
        getPosition: () => Math.round((time * SAMPLE_RATE) / 1000),
        play: (left, right, position) => audioChunks.push({left: left.slice(), right: right.slice(), position}),
    };
    const host = {
        createCore,
        audioSink,
        display: {configure: () => {}, draw: () => {}},
        getTime: () => time,
        getWallTime: () => WALL_TIME_ORIGIN + time,
        isHidden: () => false,
        yieldToEventLoop,
        postMessage: connection.receiveMessage,
    };
    const {session, runTick, receiveMessage} = startSession(host, hostFeatures);

    /** Runs display ticks, and lets messages and writes proceed between them. */
    const runTicks = async (tickCount, tickDurationMs = FRAME_DURATION_MS) => {
        for (let index = 0; index < tickCount; index++) {
            time += tickDurationMs;
            runTick(tickDurationMs);
            await yieldToEventLoop();
        }
    };

    const advanceClock = (durationMs) => {
        time += durationMs;
    };

    await yieldToEventLoop();

    return {
        session,
        audioChunks,
        runTicks,
        advanceClock,
        runSeconds: (seconds) => runTicks(Math.round((seconds * 1000) / FRAME_DURATION_MS)),
        terminate: connection.disconnect,
    };
};
