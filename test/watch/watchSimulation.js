import {randomUUID} from 'node:crypto';
import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {createWatchStandIn} from '../../dev/standIns/watch.js';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {createSessionClient} from '../../src/lib/session/sessionClient.js';
import {INPUT_REPEAT_INTERVAL_MS} from '../../src/lib/watch/protocol.js';
import {WAITING_VIEW, createWatchClient} from '../../src/lib/watch/watchClient.js';
import {startWatchRelay} from '../../src/lib/watch/watchRelay.js';
import {startSimulatedPage} from '../support/sessionHarness.js';
import {createSimulatedClock} from './simulatedClock.js';

const PICTURE_WIDTH = 320;

/** A stand-in link with the options `link`, and a watch client at its far end, on a simulated clock. */
export const createSimulatedWatch = ({link = {}, seed = 1} = {}) => {
    const clock = createSimulatedClock();
    const generator = xoroshiro128plus(seed);
    const watch = createWatchStandIn({clock, getRandom: () => uniformFloat64(generator)});
    let view;
    let client;

    const launchWatchApp = () => {
        view = WAITING_VIEW;
        client = createWatchClient({
            sendInput: watch.phone.sendInput,
            getTime: clock.getTime,
            getPictureWidth: () => PICTURE_WIDTH,
            onViewChange: (newView) => {
                view = newView;
            },
        });
    };

    const runWatchTick = () => {
        client.runTick();
        clock.setTimeout(runWatchTick, INPUT_REPEAT_INTERVAL_MS);
    };

    watch.options.set(link);
    watch.phone.onFrame((frame) => client.receiveFrame(frame));
    launchWatchApp();
    runWatchTick();

    return {clock, watch, launchWatchApp, getView: () => view, setButtons: (mask) => client.setButtons(mask)};
};

/**
 * Streams `rom` from the real session logic, through the relay, to a simulated watch.
 * `takeWorkMs()` returns the processor time since its last call, which is charged to the clock during a tick.
 */
export const startWatchSimulation = async ({rom, system, takeWorkMs = () => 0, ...watchOptions}) => {
    const simulatedWatch = createSimulatedWatch(watchOptions);
    const {clock, watch} = simulatedWatch;
    const client = createSessionClient();
    let page;
    let tickTime = 0;
    let isInTick = false;

    const installClock = (session) => {
        session.host.getTime = () => {
            clock.addWorkTime(isInTick ? takeWorkMs() : 0);

            return clock.getTime();
        };
    };

    const startPage = async () => {
        page?.terminate();
        page = await startSimulatedPage(client, {hostFeatures: [installClock]});
        await client.call('beginRom', rom.length);
        await client.call('appendRom', Buffer.from(rom).toString('base64'));
        await client.call('loadGame', {gameId: 'game', system, cheats: []});
    };

    const runTicks = async (tickCount) => {
        for (let index = 0; index < tickCount; index++) {
            tickTime = Math.max(tickTime + FRAME_DURATION_MS, clock.getTime());
            await clock.advanceTo(tickTime);
            takeWorkMs();
            isInTick = true;
            await page.runTicks(1);
            isInTick = false;
        }
    };

    client.setHandler('writeSave', () => {});
    await startPage();

    return {
        ...simulatedWatch,
        client,
        getSession: () => page.session,
        replacePage: startPage,
        runTicks,
        runFor: (durationMs) => runTicks(Math.ceil(durationMs / FRAME_DURATION_MS)),
        stopStreaming: startWatchRelay({session: client, watch, createId: randomUUID}, system),
    };
};
