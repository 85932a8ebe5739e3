import base64Codec from 'base64-js';

const PIXELS_PER_BYTE = 4;

export const encodeCameraFrame = (frame) => {
    const bytes = new Uint8Array(frame.length / PIXELS_PER_BYTE);

    for (let index = 0; index < frame.length; index += PIXELS_PER_BYTE) {
        // Unrolled, because this runs on the app's thread, which has no JIT.
        bytes[index / PIXELS_PER_BYTE] = frame[index] | (frame[index + 1] << 2) | (frame[index + 2] << 4) | (frame[index + 3] << 6);
    }

    return base64Codec.fromByteArray(bytes);
};

export const decodeCameraFrame = (base64) => {
    const bytes = base64Codec.toByteArray(base64);
    const frame = new Uint8Array(bytes.length * PIXELS_PER_BYTE);

    for (let index = 0; index < frame.length; index++) {
        frame[index] = (bytes[Math.floor(index / PIXELS_PER_BYTE)] >> ((index % PIXELS_PER_BYTE) * 2)) & 0b11;
    }

    return frame;
};

/** Answers the session page's requests for the camera's latest frame. */
export const serveCameraFrames = ({camera, session}) => session.setHandler('grabCameraFrame', () => encodeCameraFrame(camera.grabFrame()));
