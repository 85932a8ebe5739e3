import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import {GRAY_CAMERA_FRAME} from '../../src/interfaces/camera.js';
import {PERMISSION} from '../../src/interfaces/permission.js';
import {convertToCameraFrame} from '../../src/lib/camera/convertImage.js';
import {paintCameraScene} from './cameraScenes.js';
import {createOptions} from './options.js';
import {requestStandInPermission} from './permission.js';
import {openWebcam} from './webcam.js';

const openScene = async (position, onImage) => {
    onImage(paintCameraScene(position));

    return () => {};
};

const openMissingCamera = (position) => Promise.reject(new Error(`No camera exists at position "${position}"`));

const SOURCE_OPENERS = {scene: openScene, webcam: openWebcam, missing: openMissingCamera};

/** The `source` option is a key of SOURCE_OPENERS. `activePosition` tells which camera is on. */
export const createCameraStandIn = () => {
    const options = createOptions({permission: PERMISSION.UNDETERMINED, source: 'scene', activePosition: null});
    let latestFrame = GRAY_CAMERA_FRAME;

    /** Returns a function that turns the camera off. */
    const startCamera = (source, position, onError) => {
        let isOn = true;

        const storeImage = (image) => {
            latestFrame = isOn ? convertToCameraFrame(image) : latestFrame;
        };

        const handleFailure = (error) => {
            if (error.name === 'NotAllowedError') {
                options.set({permission: PERMISSION.DENIED});
            } else {
                onError(error);
            }
        };

        const pendingClose = SOURCE_OPENERS[source](position, storeImage, onError).catch(handleFailure);

        options.set({activePosition: position});

        return () => {
            isOn = false;
            latestFrame = GRAY_CAMERA_FRAME;
            options.set({activePosition: null});
            pendingClose.then((closeSource) => closeSource?.());
        };
    };

    const Sensor = ({position, onError}) => {
        const source = useSyncExternalStore(options.subscribe, () => options.get().source);
        const handleError = useEffectEvent(onError);

        useEffect(() => startCamera(source, position, (error) => handleError(error)), [position, source]);

        return null;
    };

    return {
        options,
        Sensor,
        getPermission: () => options.get().permission,
        requestPermission: () => requestStandInPermission(options),
        grabFrame: () => latestFrame,
    };
};
