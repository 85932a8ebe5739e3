import {GRAY_CAMERA_FRAME} from '../../interfaces/camera.js';
import {decodeCameraFrame} from '../../lib/camera/frameTransfer.js';
import {isPlayingState} from '../sessionState.js';

/** The sensor's longest exposure takes 1.1 s, and restarting the device's camera is slow. */
export const CAMERA_IDLE_TIMEOUT_MS = 3000;

/** Every fourth display frame, which is about what one capture takes. */
const REQUEST_INTERVAL_MS = 60;

/** Gives the camera cartridge the app's latest frame without waiting for it, and emits `cameraActivity` as the game starts and stops capturing. */
export const createCameraFeature = (session) => {
    const {getTime} = session.host;
    let latestFrame = GRAY_CAMERA_FRAME;
    let isActive = false;
    let hasCapturedInTick = false;
    let lastCaptureTime = 0;
    let nextRequestTime = 0;

    const setActive = (value) => {
        if (isActive !== value) {
            isActive = value;
            session.notifyApp('cameraActivity', isActive);
        }
    };

    /** One request is in flight at a time, so a busy app never builds up a backlog. */
    const requestFrame = async () => {
        const requestTime = getTime();

        nextRequestTime = Infinity;
        latestFrame = await session.callApp('grabCameraFrame').then(decodeCameraFrame, () => GRAY_CAMERA_FRAME);
        nextRequestTime = requestTime + REQUEST_INTERVAL_MS;
    };

    session.hooks.getCameraFrame = () => {
        hasCapturedInTick = true;

        return isActive ? latestFrame : GRAY_CAMERA_FRAME;
    };

    // A frame that only draws a restored snapshot emits no `frame` event, so its capture is forgotten here.
    session.on('tickStart', () => {
        hasCapturedInTick = false;
    });

    session.on('frame', () => {
        if (hasCapturedInTick) {
            lastCaptureTime = getTime();
            setActive(true);
        }
    });

    session.on('tickEnd', () => {
        setActive(isActive && getTime() - lastCaptureTime < CAMERA_IDLE_TIMEOUT_MS);

        if (isActive && getTime() >= nextRequestTime) {
            requestFrame();
        }
    });

    session.on('stateChange', (state) => setActive(isActive && isPlayingState(state)));

    return {};
};
