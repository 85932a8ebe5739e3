import {CAMERA_POSITION} from '../../src/interfaces/camera.js';

const IMAGE_WIDTH = 256;
const CAPTURE_INTERVAL_MS = 66;

/** Opens the browser's camera, and resolves to a function that closes it. `onImage` gets `{luma, width, height, bytesPerRow}`. */
export const openWebcam = async (position, onImage) => {
    const facingMode = position === CAMERA_POSITION.FRONT ? 'user' : 'environment';
    const stream = await navigator.mediaDevices.getUserMedia({video: {facingMode, width: IMAGE_WIDTH, frameRate: 1000 / CAPTURE_INTERVAL_MS}});
    const video = Object.assign(document.createElement('video'), {srcObject: stream, muted: true, playsInline: true});

    await video.play();

    const width = IMAGE_WIDTH;
    const height = Math.round((width * video.videoHeight) / video.videoWidth);
    const context = new OffscreenCanvas(width, height).getContext('2d', {willReadFrequently: true});
    const luma = new Uint8Array(width * height);

    const interval = setInterval(() => {
        context.drawImage(video, 0, 0, width, height);

        const {data} = context.getImageData(0, 0, width, height);

        for (let index = 0; index < luma.length; index++) {
            luma[index] = 0.299 * data[index * 4] + 0.587 * data[index * 4 + 1] + 0.114 * data[index * 4 + 2];
        }

        onImage({luma, width, height, bytesPerRow: width});
    }, CAPTURE_INTERVAL_MS);

    return () => {
        clearInterval(interval);
        stream.getTracks().forEach((track) => track.stop());
    };
};
