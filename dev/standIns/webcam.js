import {CAMERA_POSITION} from '../../src/interfaces/camera.js';

const VIDEO_CONSTRAINTS = {width: 320, height: 240, frameRate: 15};

/** Reads the luma plane directly, as the phone does. Drawing the video to a canvas would take time from the game's thread. */
const readLuma = async (frame) => {
    try {
        if (!/^(I4..|NV12)$/.test(frame.format)) {
            throw new Error(`Webcam format is ${frame.format}, expected 8-bit planar YUV`);
        }

        const bytes = new Uint8Array(frame.allocationSize());
        const [{offset, stride}] = await frame.copyTo(bytes);

        return {luma: bytes.subarray(offset), width: frame.visibleRect.width, height: frame.visibleRect.height, bytesPerRow: stride};
    } finally {
        frame.close();
    }
};

/** Opens Chromium's camera, and resolves to a function that closes it. */
export const openWebcam = async (position, onImage, onError) => {
    const facingMode = position === CAMERA_POSITION.FRONT ? 'user' : 'environment';
    const [track] = (await navigator.mediaDevices.getUserMedia({video: {...VIDEO_CONSTRAINTS, facingMode}})).getVideoTracks();
    const imageSink = new WritableStream({write: async (frame) => onImage(await readLuma(frame))});
    const pipeFrames = async () => new MediaStreamTrackProcessor({track}).readable.pipeTo(imageSink);

    pipeFrames().catch(onError);

    return () => track.stop();
};
