export const SCREEN_WIDTH = 240;
export const SCREEN_HEIGHT = 160;
export const LAST_LINE = 227;
export const SECOND_FRAME_ADDRESS = 0xa000;
export const SPRITE_VRAM_ADDRESS = 0x10000;
export const BITMAP_END_ADDRESS = 0x14000;

/** Halfword indexes into I/O memory. The registers of the other backgrounds follow those listed. */
export const REGISTER = Object.freeze({
    DISPCNT: 0x00 >> 1,
    GREENSWAP: 0x02 >> 1,
    BG0CNT: 0x08 >> 1,
    BG0HOFS: 0x10 >> 1,
    BG0VOFS: 0x12 >> 1,
    BG2PA: 0x20 >> 1,
    BG2PB: 0x22 >> 1,
    BG2PC: 0x24 >> 1,
    BG2PD: 0x26 >> 1,
    BG2X: 0x28 >> 1,
    WIN0H: 0x40 >> 1,
    WIN1H: 0x42 >> 1,
    WIN0V: 0x44 >> 1,
    WIN1V: 0x46 >> 1,
    WININ: 0x48 >> 1,
    WINOUT: 0x4a >> 1,
    MOSAIC: 0x4c >> 1,
    BLDCNT: 0x50 >> 1,
    BLDALPHA: 0x52 >> 1,
    BLDY: 0x54 >> 1,
});

/** Halfwords from an affine register of BG2 to the same register of BG3. */
export const AFFINE_REGISTER_STRIDE = 8;

/** 1.0 in the 8.8 fixed-point format of the affine parameters. */
export const AFFINE_ONE = 0x100;

export const DISPCNT = Object.freeze({
    MODE_MASK: 0x0007,
    SECOND_FRAME: 0x0010,
    HBLANK_FREE: 0x0020,
    LINEAR_SPRITE_TILES: 0x0040,
    FORCED_BLANK: 0x0080,
    BG2: 0x0400,
    SPRITES: 0x1000,
    LAYERS: 0x1f00,
    WINDOW_0: 0x2000,
    SPRITE_WINDOW: 0x8000,
    WINDOWS: 0xe000,
});

export const BGCNT = Object.freeze({PRIORITY_MASK: 0x0003, MOSAIC: 0x0040, COLORS_256: 0x0080, WRAP: 0x2000, WIDE: 0x4000, TALL: 0x8000});

export const MODE = Object.freeze({TEXT: 0, MIXED: 1, AFFINE: 2, BITMAP: 3, INDEXED_BITMAP: 4, SMALL_BITMAP: 5});

/** Bit indexes in BLDCNT's target sets and in a window's control byte. BG0-BG3 are 0-3. */
export const LAYER = Object.freeze({BG2: 2, SPRITES: 4, BACKDROP: 5});

/** The bit of a window's control byte that enables color effects. */
export const WINDOW_EFFECT_BIT = 5;

/** Bit positions of the four sizes in MOSAIC. */
export const MOSAIC_FIELD = Object.freeze({BACKGROUND_WIDTH: 0, BACKGROUND_HEIGHT: 4, SPRITE_WIDTH: 8, SPRITE_HEIGHT: 12});

export const getMosaicSize = (io, field) => ((io[REGISTER.MOSAIC] >> field) & 15) + 1;

/** Where the displayed frame of mode 4 or 5 starts. */
export const getFrameAddress = (displayControl) => (displayControl & DISPCNT.SECOND_FRAME ? SECOND_FRAME_ADDRESS : 0);

/** A bitmap takes the first half of the sprite tiles. */
export const getLowestSpriteAddress = (displayControl) => ((displayControl & DISPCNT.MODE_MASK) >= MODE.BITMAP ? BITMAP_END_ADDRESS : SPRITE_VRAM_ADDRESS);

export const getTileBaseAddress = (backgroundControl) => ((backgroundControl >> 2) & 3) << 14;

export const getMapBaseAddress = (backgroundControl) => ((backgroundControl >> 8) & 31) << 11;

/** Reads the signed parameter `register` (one of BG2PA-BG2PD) of BG2 (`affineIndex` 0) or BG3 (1). */
export const getAffineParameter = (io, register, affineIndex) => (io[register + affineIndex * AFFINE_REGISTER_STRIDE] << 16) >> 16;
