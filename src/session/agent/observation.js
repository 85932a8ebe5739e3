import CRC32 from 'crc-32';
import {SCREEN_SIZES} from '../../interfaces/core.js';
import {getActions} from './actions.js';

const GRID_WIDTH = 20;
const GRID_HEIGHT = 18;
const GRID_LENGTH = GRID_WIDTH * GRID_HEIGHT;

// A place is the picture reduced further, so that small movements and animations do not count as new.
const PLACE_BLOCK_WIDTH = 2;
const PLACE_BLOCK_HEIGHT = 2;
const PLACE_LEVEL_COUNT = 8;
const PLACE_BLOCK_AREA = PLACE_BLOCK_WIDTH * PLACE_BLOCK_HEIGHT;

const MAX_LUMA = 31 * 8;
const MIN_CONTRAST = 0.1;
const PICTURE_GAIN = 0.3;
const PREVIOUS_ACTION_GAIN = 2;

const getLuma = (pixel) => (pixel & 31) * 2 + ((pixel >> 5) & 31) * 5 + (pixel >> 10);

/** Returns the mean brightness, from 0 to 1, of each grid cell. */
const shrinkPicture = (pixels, {width, height}) => {
    const grid = new Float32Array(GRID_LENGTH);
    const cellWidth = width / GRID_WIDTH;

    for (let row = 0; row < GRID_HEIGHT; row++) {
        const top = Math.floor((row * height) / GRID_HEIGHT);
        const bottom = Math.floor(((row + 1) * height) / GRID_HEIGHT);

        for (let column = 0; column < GRID_WIDTH; column++) {
            let lumaSum = 0;

            for (let y = top; y < bottom; y++) {
                const startOffset = y * width + column * cellWidth;

                for (let offset = startOffset; offset < startOffset + cellWidth; offset++) {
                    lumaSum += getLuma(pixels[offset]);
                }
            }

            grid[row * GRID_WIDTH + column] = lumaSum / (MAX_LUMA * cellWidth * (bottom - top));
        }
    }

    return grid;
};

const computePlaceKey = (grid) => {
    const blockSums = new Float32Array(GRID_LENGTH / PLACE_BLOCK_AREA);

    for (let index = 0; index < GRID_LENGTH; index++) {
        const blockRow = Math.floor(index / (GRID_WIDTH * PLACE_BLOCK_HEIGHT));
        const blockColumn = Math.floor((index % GRID_WIDTH) / PLACE_BLOCK_WIDTH);

        blockSums[blockRow * (GRID_WIDTH / PLACE_BLOCK_WIDTH) + blockColumn] += grid[index];
    }

    return CRC32.buf(new Uint8Array(blockSums.map((sum) => Math.round((sum / PLACE_BLOCK_AREA) * (PLACE_LEVEL_COUNT - 1)))));
};

export const getFeatureCount = (system) => 2 * GRID_LENGTH + getActions(system).length;

/** The network's input: the picture, its change since the previous step, and the previous action. */
const encodeFeatures = (system, grid, previousGrid, previousActionIndex) => {
    const features = new Float32Array(getFeatureCount(system));
    const median = grid.slice().sort()[GRID_LENGTH / 2];
    let squareSum = 0;

    for (let index = 0; index < GRID_LENGTH; index++) {
        squareSum += (grid[index] - median) ** 2;
    }

    // Standardizing gives dark, pale and high-contrast games inputs of the same scale.
    const contrast = Math.max(Math.sqrt(squareSum / GRID_LENGTH), MIN_CONTRAST);

    for (let index = 0; index < GRID_LENGTH; index++) {
        features[index] = (PICTURE_GAIN * (grid[index] - median)) / contrast;
        features[GRID_LENGTH + index] = (PICTURE_GAIN * (grid[index] - previousGrid[index])) / contrast;
    }

    features[2 * GRID_LENGTH + previousActionIndex] = PREVIOUS_ACTION_GAIN;

    return features;
};

/** Returns all that the agent knows of the game: `{grid, features, placeKey}`. `previousObservation` is null on the first step. */
export const observePicture = (system, pixels, previousObservation, previousActionIndex) => {
    const grid = shrinkPicture(pixels, SCREEN_SIZES[system]);

    return {grid, features: encodeFeatures(system, grid, previousObservation?.grid ?? grid, previousActionIndex), placeKey: computePlaceKey(grid)};
};
