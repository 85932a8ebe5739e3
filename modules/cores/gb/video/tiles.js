import {ATTRIBUTE} from '../registers.js';

const LOW_MAP = 0x1800;
const HIGH_MAP = 0x1c00;
const SIGNED_TILE_BASE = 0x1000;
const TILE_BYTE_LENGTH = 16;

/** The second bank holds more tiles and, behind each map entry, its attributes. */
export const SECOND_BANK = 0x2000;

const MIRRORED_BYTES = Uint8Array.from({length: 0x100}, (_, byte) => parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2));

const getBankIndex = (attributes) => (attributes & ATTRIBUTE.BANK ? SECOND_BANK : 0);

/** Returns the video RAM index of the first map entry on pixel row `y`. */
export const getMapRowIndex = (isHighMap, y) => (isHighMap ? HIGH_MAP : LOW_MAP) + ((y & 0xf8) << 2);

export const getTileRowIndex = (isUnsigned, tile, attributes, y) =>
    getBankIndex(attributes) +
    (isUnsigned || tile >= 0x80 ? 0 : SIGNED_TILE_BASE) +
    tile * TILE_BYTE_LENGTH +
    ((attributes & ATTRIBUTE.FLIP_Y ? ~y : y) & 7) * 2;

export const getObjectRowIndex = (isTall, tile, attributes, row) =>
    getBankIndex(attributes) + (isTall ? tile & 0xfe : tile) * TILE_BYTE_LENGTH + ((attributes & ATTRIBUTE.FLIP_Y ? ~row : row) & (isTall ? 15 : 7)) * 2;

/** Returns one bit plane of a tile row with its leftmost pixel in bit 7. */
export const orientPlane = (plane, attributes) => (attributes & ATTRIBUTE.FLIP_X ? MIRRORED_BYTES[plane] : plane);

export const getPlaneColor = (lowPlane, highPlane, bit) => ((lowPlane >> bit) & 1) | (((highPlane >> bit) & 1) << 1);
