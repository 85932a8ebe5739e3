import {BUTTON} from '../../src/lib/controls/buttons.js';
import {CAMERA_IDLE_TIMEOUT_MS} from '../../src/session/camera/cameraFeature.js';
import {startPlayer} from '../support/playerHarness.js';
import {SCENE_FRAME, startBooth} from './boothHarness.js';

const VIEWFINDER_REFRESH_TICK_COUNT = 45;

let booth;

/** The viewfinder's pixels as camera levels. */
const readViewfinder = async () => {
    await booth.page.runTicks(VIEWFINDER_REFRESH_TICK_COUNT);

    const {pixels} = booth.page.session.game.core.runFrame();

    return SCENE_FRAME.map((_level, index) => (pixels[(16 + (index >> 7)) * 160 + 16 + (index & 127)] & 0x1f) >> 3);
};

const sumLevels = (frame) => frame.reduce((sum, level) => sum + level, 0);

const countExtremeLevels = (frame) => frame.filter((level) => level === 0 || level === 3).length;

const stopCapturing = async () => {
    await booth.pressButton(BUTTON.A);
    booth.page.advanceClock(CAMERA_IDLE_TIMEOUT_MS);
    await booth.page.runTicks(1);
};

describe('a camera game', () => {
    beforeEach(async () => {
        booth = await startBooth();
        await booth.page.runTicks(30);
    });

    test("shows the camera's frame", async () => {
        expect(await readViewfinder()).toEqual(SCENE_FRAME);
    });

    test.each([
        ['brightness up', BUTTON.UP, sumLevels, 1],
        ['brightness down', BUTTON.DOWN, sumLevels, -1],
        ['contrast up', BUTTON.RIGHT, countExtremeLevels, 1],
        ['contrast down', BUTTON.LEFT, countExtremeLevels, -1],
    ])('changes the picture by over a tenth with %s', async (_name, button, measureFrame, direction) => {
        await booth.pressButton(button);

        expect(direction * (measureFrame(await readViewfinder()) / measureFrame(SCENE_FRAME) - 1)).toBeGreaterThan(0.1);
    });

    test('can brighten black, as automatic exposure needs in order to settle on a dark subject', async () => {
        booth.camera.grabFrame.mockReturnValue(SCENE_FRAME.map(() => 0));
        await booth.pressButton(BUTTON.UP);

        expect(sumLevels(await readViewfinder())).toBeGreaterThan(0);
    });

    test('releases the camera when it stops capturing', async () => {
        await stopCapturing();
        booth.camera.grabFrame.mockClear();
        await booth.page.runTicks(10);

        expect(booth.cameraActivity).toEqual([true, false]);
        expect(booth.camera.grabFrame).not.toHaveBeenCalled();
    });

    test('releases the camera as soon as it is paused', async () => {
        await booth.session.call('pause');

        expect(booth.cameraActivity).toEqual([true, false]);
    });

    test('does not ask for the camera while rewinding through earlier captures', async () => {
        await stopCapturing();

        const getCameraFrame = jest.spyOn(booth.page.session.hooks, 'getCameraFrame');
        const {core} = booth.page.session.game;
        let snapshotBeforeCapture;

        core.setInput(BUTTON.B);

        while (getCameraFrame.mock.calls.length === 0) {
            snapshotBeforeCapture = core.saveState();
            core.runFrame();
        }

        await booth.session.call('setRewinding', true);
        booth.page.session.restoreSnapshot(snapshotBeforeCapture);
        await booth.page.runTicks(20);

        expect(getCameraFrame.mock.calls.length).toBeGreaterThan(1);
        expect(booth.cameraActivity).toEqual([true, false]);
    });

    test('keeps running, with one request in flight, while the app does not answer', async () => {
        let answerRequest;
        const handleRequest = jest.fn(() => new Promise((resolve) => (answerRequest = resolve)));

        booth.session.setHandler('grabCameraFrame', handleRequest);

        expect(await readViewfinder()).toEqual(SCENE_FRAME);
        expect(handleRequest).toHaveBeenCalledTimes(1);
        answerRequest('');
    });
});

test('a game with no camera never asks for it', async () => {
    const player = await startPlayer();
    const handleActivity = jest.fn();

    player.session.on('cameraActivity', handleActivity);
    await player.page.runTicks(30);

    expect(handleActivity).not.toHaveBeenCalled();
});
