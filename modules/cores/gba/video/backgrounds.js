import {createAffineBackgroundPainter} from './affineBackground.js';
import {VRAM_PAGE_SHIFT, getPages} from './pages.js';
import {
    BGCNT,
    BITMAP_END_ADDRESS,
    DISPCNT,
    LAYER,
    MODE,
    MOSAIC_FIELD,
    REGISTER,
    SCREEN_WIDTH,
    SECOND_FRAME_ADDRESS,
    SPRITE_VRAM_ADDRESS,
    getFrameAddress,
    getMapBaseAddress,
    getMosaicSize,
} from './registers.js';
import {createTextBackgroundPainter} from './textBackground.js';

const BACKGROUNDS_BY_MODE = [0b1111, 0b0111, 0b1100, 0b0100, 0b0100, 0b0100, 0, 0];
const TEXT_MAP_SIZES = [0x800, 0x1000, 0x1000, 0x2000];
const TEXT_OR_AFFINE_MAP_SIZES = [0x800, 0x1000, 0x1000, 0x4000];

/** The bit set of backgrounds that are enabled and exist in the current mode. */
export const getEnabledBackgrounds = (displayControl) => (displayControl >> 8) & BACKGROUNDS_BY_MODE[displayControl & DISPCNT.MODE_MASK];

/** A tile map may run past the end of background VRAM. */
const getTiledEndAddress = (io, mode) => {
    const maxMapSizes = mode === MODE.TEXT ? TEXT_MAP_SIZES : TEXT_OR_AFFINE_MAP_SIZES;
    let endAddress = SPRITE_VRAM_ADDRESS;

    for (let background = 0; background < LAYER.SPRITES; background++) {
        const control = io[REGISTER.BG0CNT + background];

        endAddress = Math.max(endAddress, getMapBaseAddress(control) + maxMapSizes[control >> 14]);
    }

    return endAddress;
};

/** The pages of VRAM that backgrounds can read with the current registers. */
export const getBackgroundPages = (io) => {
    const mode = io[REGISTER.DISPCNT] & DISPCNT.MODE_MASK;

    if (mode > MODE.BITMAP) {
        return getPages(getFrameAddress(io[REGISTER.DISPCNT]), SECOND_FRAME_ADDRESS, VRAM_PAGE_SHIFT);
    }

    return getPages(0, mode === MODE.BITMAP ? BITMAP_END_ADDRESS : getTiledEndAddress(io, mode), VRAM_PAGE_SHIFT);
};

/** Chooses each background's painter for the current mode, and applies its mosaic. */
export const createBackgrounds = (memory, latches, lineBuffers, paletteCache, tilePainter) => {
    const {io} = memory;
    const {pixels} = lineBuffers;
    const paintText = createTextBackgroundPainter(memory, tilePainter);
    const paintAffine = createAffineBackgroundPainter(memory, latches, lineBuffers, paletteCache, tilePainter);

    const isMosaic = (background) => (io[REGISTER.BG0CNT + background] & BGCNT.MOSAIC) !== 0;

    /** Such a background must be painted into an empty buffer, because its transparent pixels are repeated too. */
    const hasHorizontalMosaic = (background) => isMosaic(background) && getMosaicSize(io, MOSAIC_FIELD.BACKGROUND_WIDTH) > 1;

    const applyHorizontalMosaic = (target) => {
        const blockWidth = getMosaicSize(io, MOSAIC_FIELD.BACKGROUND_WIDTH);
        const end = target + SCREEN_WIDTH;

        for (let blockStart = target; blockStart < end; blockStart += blockWidth) {
            for (let position = Math.min(blockStart + blockWidth, end) - 1; position > blockStart; position--) {
                pixels[position] = pixels[blockStart];
            }
        }
    };

    const paintBackground = (background, line, target, pixelMask) => {
        const mosaicRow = isMosaic(background) ? line % getMosaicSize(io, MOSAIC_FIELD.BACKGROUND_HEIGHT) : 0;

        if (background < LAYER.BG2 || (io[REGISTER.DISPCNT] & DISPCNT.MODE_MASK) === MODE.TEXT) {
            paintText(background, line - mosaicRow, target, pixelMask);
        } else {
            paintAffine(background, mosaicRow, target, pixelMask);
        }

        if (hasHorizontalMosaic(background)) {
            applyHorizontalMosaic(target);
        }
    };

    return {paintBackground, hasHorizontalMosaic};
};
