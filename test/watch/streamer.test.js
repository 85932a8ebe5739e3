import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {STREAM_STATE} from '../../src/lib/watch/protocol.js';
import {MAX_IN_FLIGHT_PICTURE_COUNT, createStreamer} from '../../src/session/watch/streamer.js';
import {decodePng} from '../support/decodePng.js';
import {createNoisePicture, createPicture} from './pictures.js';
import {createSimulatedWatch} from './watchSimulation.js';

const THIRTY_TWO_COLORS = 0x80c0c0;
const SLOW_LINK = {kilobytesPerSecond: 20, roundTripMs: 150, lossPercent: 5};

// About 6 KB each at the best level.
const BUSY_PICTURES = [1, 2, 3, 4, 5, 6, 7].map((seed) => createNoisePicture(seed, {colorMask: THIRTY_TWO_COLORS, width: 96, height: 72}));

const createFlatPicture = (index) => createPicture(() => (index % 32) << 3, {width: 8, height: 8});

/** `scene.getPicture(captureIndex)` supplies the game's picture. */
const startStreamer = (getPicture, link) => {
    const {clock, watch, getView, launchWatchApp} = createSimulatedWatch({link});
    const scene = {getPicture};
    const sentPictures = [];
    let captureIndex = 0;

    const sendFrame = (frame) => {
        sentPictures.push(...(frame.png ? [{...frame, sendTime: clock.getTime()}] : []));
        watch.sendFrame({streamId: 'stream', state: STREAM_STATE.PLAYING, system: 'gba', inputSequence: 0, ...frame});
    };
    const streamer = createStreamer({getTime: clock.getTime, getPicture: () => scene.getPicture(captureIndex++), sendFrame});

    /** Returns the pictures that were sent meanwhile. Those that have arrived have a `delayMs`. */
    const runFor = async (durationMs, deadline = Infinity) => {
        const firstIndex = sentPictures.length;

        for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
            await clock.advanceTo(clock.getTime() + FRAME_DURATION_MS);
            streamer.runTick(deadline);
        }

        return sentPictures.slice(firstIndex);
    };

    watch.onInput(streamer.receiveAck);
    watch.phone.onFrame((frame) =>
        sentPictures.filter(({sequence}) => sequence === frame.sequence).forEach((sent) => Object.assign(sent, {delayMs: clock.getTime() - sent.sendTime})),
    );

    return {scene, streamer, runFor, launchWatchApp, setLink: watch.options.set, getShownPicture: () => decodePng(getView().png)};
};

const getBusyPicture = (index) => BUSY_PICTURES[index % BUSY_PICTURES.length];
const countColors = ({rgbaPixels}) => new Set(rgbaPixels).size;
const getMaxDelay = (pictures) => Math.max(...pictures.map(({delayMs = 0}) => delayMs));

test('sends an unchanged picture once', async () => {
    const {runFor} = startStreamer(() => createFlatPicture(1));

    expect(await runFor(3000)).toHaveLength(1);
});

test('sends about 20 pictures a second however fast the link is', async () => {
    const {runFor} = startStreamer(createFlatPicture, {kilobytesPerSecond: 10_000});

    await runFor(1000);

    expect((await runFor(5000)).length / 5).toBeCloseTo(20, 0);
});

test('sends no picture until a watch answers', async () => {
    const {runFor} = startStreamer(createFlatPicture, {status: WATCH_STATUS.OUT_OF_REACH});

    expect(await runFor(2000)).toEqual([]);
});

test('bounds the pictures in flight on a stalled link', async () => {
    const {runFor, setLink, scene} = startStreamer(() => null);

    await runFor(1000);
    scene.getPicture = createFlatPicture;
    setLink({roundTripMs: 60_000});

    expect(await runFor(10_000)).toHaveLength(MAX_IN_FLIGHT_PICTURE_COUNT);
});

test('sends only the newest picture after an outage', async () => {
    const {runFor, setLink, scene} = startStreamer(createFlatPicture);

    await runFor(500);
    setLink({lossPercent: 100});
    await runFor(4000);
    scene.getPicture = () => createPicture(() => 0xffffff, {width: 1, height: 1});
    setLink({lossPercent: 0});

    expect((await runFor(2000)).map(({png}) => [...decodePng(png).rgbaPixels])).toEqual([[0xffffffff]]);
});

test('sends a still picture again if it was lost', async () => {
    const {runFor, setLink, scene, getShownPicture} = startStreamer(() => createFlatPicture(1));

    await runFor(500);
    setLink({lossPercent: 100});
    scene.getPicture = () => createFlatPicture(2);
    await runFor(200);
    setLink({lossPercent: 0});
    await runFor(1000);

    expect(getShownPicture().rgbaPixels).toEqual(createFlatPicture(2).rgbaPixels);
});

test('sends a still picture again to a relaunched watch app', async () => {
    const {runFor, launchWatchApp} = startStreamer(() => createFlatPicture(1));

    await runFor(500);
    launchWatchApp();

    expect(await runFor(2000)).toHaveLength(1);
});

test.each([
    [400, {width: 144, colorCount: 32}],
    [150, {width: 144, colorCount: 4}],
    [20, {width: 108, colorCount: 4}],
])('at %i KB/s a large, busy picture settles on %j', async (kilobytesPerSecond, expected) => {
    const pictures = [1, 2].map((seed) => createNoisePicture(seed, {colorMask: THIRTY_TWO_COLORS, width: 144, height: 96}));
    const {runFor, streamer} = startStreamer((index) => pictures[index % 2], {kilobytesPerSecond});

    await runFor(2000);

    expect(streamer.getStatistics().picture).toMatchObject(expected);
});

test('regains quality when the link recovers', async () => {
    const {runFor, setLink, getShownPicture} = startStreamer(getBusyPicture, {kilobytesPerSecond: 4});

    await runFor(3000);
    setLink({kilobytesPerSecond: 400});
    await runFor(3000);

    expect(countColors(getShownPicture())).toBe(32);
});

test('raises the quality of a still picture', async () => {
    const {runFor, scene, getShownPicture} = startStreamer(getBusyPicture);

    await runFor(2000);

    expect(countColors(getShownPicture())).toBeLessThan(32);

    scene.getPicture = () => BUSY_PICTURES[0];
    await runFor(1000);

    expect(countColors(getShownPicture())).toBe(32);
});

test('keeps 4 pictures a second and a bounded delay on a slow, lossy link', async () => {
    const pictures = await startStreamer(getBusyPicture, SLOW_LINK).runFor(20_000);

    expect(pictures.filter(({delayMs}) => delayMs).length / 20).toBeGreaterThanOrEqual(4);
    expect(getMaxDelay(pictures.slice(5))).toBeLessThan(300);
});

test('drains the queue after the bandwidth collapses', async () => {
    const {runFor, setLink} = startStreamer(getBusyPicture);

    await runFor(1500);
    setLink({kilobytesPerSecond: 10});
    await runFor(6000);

    const pictures = await runFor(2000);

    expect(pictures.length).toBeGreaterThanOrEqual(5);
    expect(getMaxDelay(pictures)).toBeLessThan(400);
});

test('measures the round trip', async () => {
    const {runFor, streamer} = startStreamer(createFlatPicture, {kilobytesPerSecond: 10_000, roundTripMs: 220});

    await runFor(2000);

    expect(streamer.getStatistics().roundTripMs).toBe(220);
});

test('spreads a picture over several ticks when each has no time to spare', async () => {
    const {runFor, scene} = startStreamer(() => null);

    await runFor(200);
    scene.getPicture = () => createFlatPicture(1);

    expect(await runFor(FRAME_DURATION_MS, 0)).toHaveLength(0);
    expect(await runFor(200, 0)).toHaveLength(1);
});
