import {useEffect} from 'react';
import {Platform} from 'react-native';
import {paintBitmap} from '../../../dev/cartridges/graphics/bitmap.js';
import {paintCameraScene} from '../../../dev/standIns/cameraScenes.js';

const ROW_PADDING = 64;

/** `session` holds the options of the running `useCamera`. */
export const cameraHardware = {positions: [], session: null, undisposedFrameCount: 0};

export const CommonResolutions = {VGA_4_3: {width: 480, height: 640}};

export const VisionCamera = {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: async () => {
        if (VisionCamera.cameraPermissionStatus === 'not-determined') {
            VisionCamera.cameraPermissionStatus = 'authorized';
        }

        return VisionCamera.cameraPermissionStatus === 'authorized';
    },
};

export const useFrameOutput = (options) => options;

export const useCamera = (options) => {
    useEffect(() => {
        if (!cameraHardware.positions.includes(options.device)) {
            options.onError(new Error(`No CameraDevice exists at position "${options.device}"!`));
        } else if (options.isActive) {
            cameraHardware.session = options;
        }

        return () => {
            cameraHardware.session = null;
        };
    });
};

/** As in the library, buffers lie on their side unless rotation is enabled, and iOS mirrors the front camera's by default. */
const createFrame = ({device, mirrorMode = 'auto', outputs: [output]}) => {
    const scene = paintCameraScene(device);
    const isMirrored = Platform.OS === 'ios' && (mirrorMode === 'on' || (mirrorMode === 'auto' && device === 'front'));
    const isUpright = output.enablePhysicalBufferRotation;
    const [width, height] = isUpright ? [scene.width, scene.height] : [scene.height, scene.width];
    const bytesPerRow = width + ROW_PADDING;
    const getSceneLuma = (x, y) => scene.luma[y * scene.width + (isMirrored ? scene.width - 1 - x : x)];
    const getLuma = (x, y) => (isUpright ? getSceneLuma(x, y) : getSceneLuma(height - 1 - y, x));
    const {pixels} = paintBitmap(bytesPerRow, height, (x, y) => (x < width ? getLuma(x, y) : 0));
    const lumaPlane = {width: Platform.OS === 'android' ? bytesPerRow : width, height, bytesPerRow, getPixelBuffer: () => pixels.buffer};

    cameraHardware.undisposedFrameCount++;

    return {width, height, getPlanes: () => (output.pixelFormat === 'yuv' ? [lumaPlane] : []), dispose: () => cameraHardware.undisposedFrameCount--};
};

export const deliverFrame = () => cameraHardware.session?.outputs[0].onFrame(createFrame(cameraHardware.session));
