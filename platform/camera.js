import {useEffect} from 'react';
import {CommonResolutions, VisionCamera, useCamera, useFrameOutput} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {GRAY_CAMERA_FRAME} from '../src/interfaces/camera.js';
import {PERMISSION} from '../src/interfaces/permission.js';
import {convertToCameraFrame} from '../src/lib/camera/convertImage.js';

const PERMISSIONS_BY_STATUS = {
    'not-determined': PERMISSION.UNDETERMINED,
    authorized: PERMISSION.GRANTED,
    denied: PERMISSION.DENIED,
    restricted: PERMISSION.DENIED,
};

const CONSTRAINTS = [{fps: 15}];

// Only the latest frame matters, and the library warns of each dropped one unless it has a listener.
const ignoreDroppedFrame = () => {};

export const createCamera = () => {
    let latestFrame = GRAY_CAMERA_FRAME;
    let isMounted = false;

    /** A frame that was in flight can arrive after the sensor has unmounted. */
    const storeFrame = (cameraFrame) => {
        latestFrame = isMounted ? cameraFrame : GRAY_CAMERA_FRAME;
    };

    const handleFrame = (frame) => {
        'worklet';

        try {
            const [lumaPlane] = frame.getPlanes();
            // The size comes from the frame, because on Android a plane's width includes its row padding.
            const image = {luma: new Uint8Array(lumaPlane.getPixelBuffer()), width: frame.width, height: frame.height, bytesPerRow: lumaPlane.bytesPerRow};

            scheduleOnRN(storeFrame, convertToCameraFrame(image));
        } finally {
            frame.dispose();
        }
    };

    const Sensor = ({position, onError}) => {
        const output = useFrameOutput({
            targetResolution: CommonResolutions.VGA_4_3,
            pixelFormat: 'yuv',
            enablePhysicalBufferRotation: true,
            onFrame: handleFrame,
            onFrameDropped: ignoreDroppedFrame,
        });

        useCamera({isActive: true, device: position, outputs: [output], constraints: CONSTRAINTS, orientationSource: 'interface', mirrorMode: 'off', onError});

        useEffect(() => {
            isMounted = true;

            return () => {
                isMounted = false;
                latestFrame = GRAY_CAMERA_FRAME;
            };
        }, []);

        return null;
    };

    return {
        Sensor,
        getPermission: () => PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
        requestPermission: () => VisionCamera.requestCameraPermission(),
        grabFrame: () => latestFrame,
    };
};
