import {CAMERA_POSITION} from '../../src/interfaces/camera.js';
import {paintBitmap} from '../cartridges/graphics/bitmap.js';

const WIDTH = 320;
const HEIGHT = 240;

// A scene maps a point to its layers, front first, each `[isCovered, luma]`. The origin is the center, and y grows downwards.

const isInEllipse = (x, y, radiusX, radiusY = radiusX) => Math.hypot(x / radiusX, y / radiusY) < 1;

const isBetween = (value, min, max) => value >= min && value < max;

const getLighthouseLayers = (x, y) => {
    const towerX = Math.abs(x + 52);
    const boatX = x - 72;

    return [
        [isInEllipse(towerX, y - 112 + 4 * Math.sin(x / 7), 92, 46), 26 + (y - 66) / 2],
        [isBetween(y, -104, -84) && towerX < (y + 104) * 1.1, 20],
        [isBetween(y, -84, -62) && towerX < 15, towerX > 11 || towerX < 2 ? 20 : 255],
        [isBetween(y, -62, -55) && towerX < 25, 20],
        [isBetween(y, -55, 80) && towerX < 17 + (y + 55) / 10, (Math.floor((y + 55) / 26) % 2 === 0 ? 240 : 50) - Math.max(x + 52, 0) * 1.5],
        [isBetween(y, 56, 68) && Math.abs(boatX) < 90 - y, 15],
        [isBetween(y, -6, 52) && isBetween(boatX, -(y + 6) / 3, (y + 6) / 2), Math.abs(boatX) < 2 ? 15 : 255],
        [y > 30, Math.sin(y / 1.8 + 2 * Math.sin(x / 13)) > 0.8 ? 170 : 85],
        [isInEllipse(x - 40, y + 46, 34, 9) || isInEllipse(x - 34, y + 55, 17, 11), 235],
        [isInEllipse(x - 88, y + 76, 23), 255],
        [true, 185 + y * 0.55],
    ];
};

const getCatLayers = (x, y) => {
    const side = Math.abs(x);
    const isOnWhisker = isBetween(side, 38, 124) && [-0.14, 0.04, 0.22].some((slope) => Math.abs(y - 28 - side * slope) < 1.3);

    return [
        [isOnWhisker, 255],
        [isInEllipse(side - 36, y + 8, 6, 15), 10],
        [isInEllipse(side - 36, y + 8, 20, 16), 240],
        [isBetween(y, 16, 30) && side < 30 - y, 15],
        [y > 32 && Math.abs(Math.hypot(side - 12, y - 32) - 12) < 1.8, 15],
        [isInEllipse(side, y - 36, 36, 26), 235],
        [isInEllipse(side, y - 2, 88, 72), y < -34 && side < 30 && side % 20 < 6 ? 15 : 70 - x / 5],
        [isBetween(y, -90, -30) && Math.abs(side - 56 + (y + 50) / 4) < (y + 90) / 3, 170],
        [isBetween(y, -108, -20) && Math.abs(side - 56 + (y + 50) / 4) < (y + 108) / 2.4, 45],
        [isInEllipse(side, y - 118, 32, 48), 225],
        [isInEllipse(side, y - 130, 80, 78), 45],
        [true, 225 - Math.hypot(x, y) / 2.2],
    ];
};

/** Draws what the camera at `position` sees: a lighthouse at the back, and a cat at the front. */
export const paintCameraScene = (position) => {
    const getLayers = position === CAMERA_POSITION.FRONT ? getCatLayers : getLighthouseLayers;
    const {pixels} = paintBitmap(WIDTH, HEIGHT, (x, y) => getLayers(x - WIDTH / 2, y - HEIGHT / 2).find(([isCovered]) => isCovered)[1]);

    return {luma: pixels, width: WIDTH, height: HEIGHT, bytesPerRow: WIDTH};
};
