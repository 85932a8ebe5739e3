export const CAMERA_REGISTER = Object.freeze({CONTROL: 0, GAIN: 1, EXPOSURE_HIGH: 2, EXPOSURE_LOW: 3, EDGE: 4, DITHER_MATRIX: 6});

const WIDTH = 128;
const HEIGHT = 112;
const IMAGE_RAM_OFFSET = 0x100;
const SKIP_BORDER_ROWS = 0x80;
const INVERT = 0x08;
const BASE_CAPTURE_CYCLES = 32446;
const BORDER_ROW_CYCLES = 512;
const CYCLES_PER_EXPOSURE_STEP = 16;
const WHITE_LEVEL = 3;

// The host's frame is already well exposed: at the reference exposure, the thresholds that games use by default reproduce it.
const REFERENCE_EXPOSURE = 0x0300;
const UNLIT_VOLTAGE = 0x80;

// Each level is twice as bright as the last. Black gives some light too, or a dark subject would drive a game's automatic exposure to its limit.
const LEVEL_VOLTAGES = [9, 18, 36, 72];
const GRAY_LEVEL = 2;
const GRAY_FRAME = new Uint8Array(WIDTH * HEIGHT).fill(GRAY_LEVEL);

/** Scratch memory: the color, with a plane in each byte, for each cell of the dither matrix and each level. */
const cellColors = new Uint16Array(16 * 4);

const getExposure = (registers) => (registers[CAMERA_REGISTER.EXPOSURE_HIGH] << 8) | registers[CAMERA_REGISTER.EXPOSURE_LOW];

export const getCaptureCycles = (registers) =>
    BASE_CAPTURE_CYCLES + (registers[CAMERA_REGISTER.GAIN] & SKIP_BORDER_ROWS ? 0 : BORDER_ROW_CYCLES) + CYCLES_PER_EXPOSURE_STEP * getExposure(registers);

/** Each cell of the 4x4 matrix holds three rising thresholds, which set both contrast and dithering. Color 3 is black. */
const quantizeVoltage = (registers, voltage, cell) => {
    const cellIndex = CAMERA_REGISTER.DITHER_MATRIX + cell * 3;
    let level = 0;

    while (level < WHITE_LEVEL && voltage >= registers[cellIndex + level]) {
        level++;
    }

    return WHITE_LEVEL - level;
};

const fillCellColors = (registers) => {
    const brightness = Math.sqrt(getExposure(registers) / REFERENCE_EXPOSURE);
    const isInverted = (registers[CAMERA_REGISTER.EDGE] & INVERT) !== 0;

    for (let index = 0; index < cellColors.length; index++) {
        const level = isInverted ? WHITE_LEVEL - (index & 3) : index & 3;
        const color = quantizeVoltage(registers, UNLIT_VOLTAGE + LEVEL_VOLTAGES[level] * brightness, index >> 2);

        cellColors[index] = (color & 1) | ((color >> 1) << 8);
    }
};

const getCellColor = (y, cellColumn, level) => cellColors[((y & 3) << 4) | (cellColumn << 2) | (level & 3)];

/** Applies one row of the dither matrix, and returns four bits of each plane. */
const ditherFourPixels = (levels, pixelIndex, y) =>
    (getCellColor(y, 0, levels[pixelIndex]) << 3) |
    (getCellColor(y, 1, levels[pixelIndex + 1]) << 2) |
    (getCellColor(y, 2, levels[pixelIndex + 2]) << 1) |
    getCellColor(y, 3, levels[pixelIndex + 3]);

/**
 * Converts `frame` (levels from 0, black, to 3; gray if absent) to tiles in `ram`.
 * The image area is a viewfinder buffer, so filling it does not count as a change to the save.
 */
export const captureImage = (registers, frame, ram) => {
    const levels = frame ?? GRAY_FRAME;

    fillCellColors(registers);

    for (let y = 0; y < HEIGHT; y++) {
        for (let column = 0; column < WIDTH / 8; column++) {
            const rowIndex = IMAGE_RAM_OFFSET + ((y >> 3) * (WIDTH / 8) + column) * 16 + (y & 7) * 2;
            const pixelIndex = y * WIDTH + column * 8;
            const planes = (ditherFourPixels(levels, pixelIndex, y) << 4) | ditherFourPixels(levels, pixelIndex + 4, y);

            ram[rowIndex] = planes;
            ram[rowIndex + 1] = planes >> 8;
        }
    }
};
