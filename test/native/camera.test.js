import {act, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createCameraStandIn} from '../../dev/standIns/camera.js';
import {paintCameraScene} from '../../dev/standIns/cameraScenes.js';
import {createCamera} from '../../platform/camera.js';
import {GRAY_CAMERA_FRAME} from '../../src/interfaces/camera.js';
import {PERMISSION} from '../../src/interfaces/permission.js';
import {convertToCameraFrame} from '../../src/lib/camera/convertImage.js';
import {VisionCamera, cameraHardware, deliverFrame} from './doubles/visionCamera.js';

jest.mock('react-native-vision-camera', () => require('./doubles/visionCamera.js'));

const createStandInSubject = ({isDenied, hasCamera}) => {
    const camera = createCameraStandIn();

    camera.options.set({permission: isDenied ? PERMISSION.DENIED : PERMISSION.UNDETERMINED, source: hasCamera ? 'scene' : 'missing'});

    return camera;
};

const createAdapterSubject = ({isDenied, hasCamera}) => {
    VisionCamera.cameraPermissionStatus = isDenied ? 'denied' : 'not-determined';
    Object.assign(cameraHardware, {positions: hasCamera ? ['back', 'front'] : [], undisposedFrameCount: 0});

    return createCamera();
};

const waitForFrame = () => act(async () => deliverFrame());

const getSceneFrame = (position) => convertToCameraFrame(paintCameraScene(position));

afterEach(() => jest.restoreAllMocks());

describe.each([
    ['stand-in', 'ios', createStandInSubject],
    ['adapter on iOS', 'ios', createAdapterSubject],
    ['adapter on Android', 'android', createAdapterSubject],
])('camera %s', (_name, platformName, createSubject) => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platformName);
    });

    test('an accepted prompt grants the permission', async () => {
        const camera = createSubject({});

        expect([camera.getPermission(), await camera.requestPermission(), camera.getPermission()]).toEqual([PERMISSION.UNDETERMINED, true, PERMISSION.GRANTED]);
    });

    test('a denied permission stays denied, with a gray frame', async () => {
        const camera = createSubject({isDenied: true});

        expect([await camera.requestPermission(), camera.getPermission()]).toEqual([false, PERMISSION.DENIED]);
        expect(camera.grabFrame()).toBe(GRAY_CAMERA_FRAME);
    });

    test('each position gives its own picture, upright and not mirrored', async () => {
        const camera = createSubject({hasCamera: true});

        render(<camera.Sensor position="back" />);
        await waitForFrame();
        expect(camera.grabFrame().join('')).toBe(getSceneFrame('back').join(''));

        screen.rerender(<camera.Sensor position="front" />);
        await waitForFrame();
        expect(camera.grabFrame().join('')).toBe(getSceneFrame('front').join(''));
    });

    test('the frame is gray after the sensor unmounts, even with a frame in flight', async () => {
        const camera = createSubject({hasCamera: true});

        render(<camera.Sensor position="back" />);
        await waitForFrame();
        deliverFrame();
        screen.unmount();
        await waitForFrame();

        expect(camera.grabFrame()).toBe(GRAY_CAMERA_FRAME);
    });

    test('a missing camera is reported', async () => {
        const camera = createSubject({hasCamera: false});
        const onError = jest.fn();

        render(<camera.Sensor position="back" onError={onError} />);
        await waitForFrame();

        expect(onError).toHaveBeenCalledWith(expect.any(Error));
    });
});

test('the camera adapter disposes of each frame', async () => {
    const camera = createAdapterSubject({hasCamera: true});

    render(<camera.Sensor position="back" />);
    await waitForFrame();

    expect(cameraHardware.undisposedFrameCount).toBe(0);
});
