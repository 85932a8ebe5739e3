import {CAMERA_FRAME_SIZE, CAMERA_WHITE_LEVEL} from '../../interfaces/camera.js';

// Every function here is a worklet, because a phone runs them on the camera's own thread.

const {width: FRAME_WIDTH, height: FRAME_HEIGHT} = CAMERA_FRAME_SIZE;
const MAX_LUMA = 255;

/** The fraction of pixels that may clip at each end, so that a lamp or a shadow does not set the exposure. */
const CLIPPED_FRACTION = 0.02;

/** Stretching a narrower range than this would amplify sensor noise into a picture. */
const MIN_LUMA_SPAN = 48;

const GAMMA_RANGE = {min: 0.6, max: 1.6};

// Ordered dithering keeps the tones between the four levels and, unlike error diffusion, does not shimmer.
const DITHER_STRENGTH = 0.7;
const DITHER_OFFSETS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map((rank) => ((rank + 0.5) / 16 - 0.5) * DITHER_STRENGTH);

/** Scales the largest centered area with the frame's proportions. Each pixel is the mean of four samples. */
const cropAndScale = ({luma, width, height, bytesPerRow}) => {
    'worklet';

    const step = Math.min(width / FRAME_WIDTH, height / FRAME_HEIGHT);
    const left = (width - step * FRAME_WIDTH) / 2;
    const top = (height - step * FRAME_HEIGHT) / 2;
    const pixels = new Uint8Array(FRAME_WIDTH * FRAME_HEIGHT);

    for (let y = 0; y < FRAME_HEIGHT; y++) {
        const upperRow = Math.floor(top + (y + 0.25) * step) * bytesPerRow;
        const lowerRow = Math.floor(top + (y + 0.75) * step) * bytesPerRow;

        for (let x = 0; x < FRAME_WIDTH; x++) {
            const leftColumn = Math.floor(left + (x + 0.25) * step);
            const rightColumn = Math.floor(left + (x + 0.75) * step);
            const sum = luma[upperRow + leftColumn] + luma[upperRow + rightColumn] + luma[lowerRow + leftColumn] + luma[lowerRow + rightColumn];

            pixels[y * FRAME_WIDTH + x] = sum / 4;
        }
    }

    return pixels;
};

const findPercentile = (histogram, fraction) => {
    'worklet';

    let remainingCount = fraction * FRAME_WIDTH * FRAME_HEIGHT;
    let luma = 0;

    while (remainingCount > histogram[luma]) {
        remainingCount -= histogram[luma++];
    }

    return luma;
};

/** Maps each luma to a tone from 0 to 1, stretching the range in use and moving the median towards mid gray. */
const buildToneCurve = (histogram) => {
    'worklet';

    const darkest = findPercentile(histogram, CLIPPED_FRACTION);
    const measuredSpan = findPercentile(histogram, 1 - CLIPPED_FRACTION) - darkest;
    const span = Math.max(measuredSpan, MIN_LUMA_SPAN);
    // A widened range extends downwards in proportion to its brightness, so a blank wall stays light and a covered lens dark.
    const blackPoint = darkest - ((span - measuredSpan) * darkest) / MAX_LUMA;
    const stretchLuma = (luma) => Math.min(Math.max((luma - blackPoint) / span, 0), 1);
    const centeringGamma = Math.abs(Math.log(0.5) / Math.log(stretchLuma(findPercentile(histogram, 0.5))));
    const gamma = Math.min(Math.max(centeringGamma, GAMMA_RANGE.min), GAMMA_RANGE.max);

    return histogram.map((_count, luma) => stretchLuma(luma) ** gamma);
};

/** Converts an upright image, `{luma, width, height, bytesPerRow}`, to a camera frame: center-cropped, exposed and reduced to four levels. */
export const convertToCameraFrame = (image) => {
    'worklet';

    const pixels = cropAndScale(image);
    const histogram = new Array(MAX_LUMA + 1).fill(0);

    for (let index = 0; index < pixels.length; index++) {
        histogram[pixels[index]]++;
    }

    const toneCurve = buildToneCurve(histogram);

    for (let index = 0; index < pixels.length; index++) {
        const row = Math.floor(index / FRAME_WIDTH);

        pixels[index] = Math.round(toneCurve[pixels[index]] * CAMERA_WHITE_LEVEL + DITHER_OFFSETS[(row % 4) * 4 + (index % 4)]);
    }

    return pixels;
};
