import {machine, oam} from '../activeMachine.js';
import * as ATTRIBUTE from '../constants/attribute.js';

const BANK_SHIFT = 10;
const LOW_MAP = 0x1800;
const HIGH_MAP = 0x1c00;
const TILE_BYTE_LENGTH = 16;

/** The second bank holds more tiles and, behind each map entry, its attributes. */
export const SECOND_BANK = ATTRIBUTE.BANK << BANK_SHIFT;

const MIRRORED_BYTES = Uint8Array.from({length: 0x100}, (_, byte) => parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2));

const getBankIndex = (attributes) => (attributes & ATTRIBUTE.BANK) << BANK_SHIFT;

/** Returns the video RAM index of the first map entry on pixel row `y`. */
export const getMapRowIndex = (isHighMap, y) => (isHighMap ? HIGH_MAP : LOW_MAP) + ((y & 0xf8) << 2);

/** With signed numbering, tiles 0 to 127 come after tile 255. */
export const getTileRowIndex = (isUnsigned, tile, attributes, y) =>
    getBankIndex(attributes) | ((isUnsigned ? tile : (tile ^ 0x80) + 0x80) * TILE_BYTE_LENGTH) | (((attributes & ATTRIBUTE.FLIP_Y ? ~y : y) & 7) << 1);

/** Monochrome games leave anything in the bits that only color games use. */
export const readObjectAttributes = (byteIndex) => (machine.isColorMode ? oam[byteIndex] : oam[byteIndex] & ~ATTRIBUTE.BANK);

export const getObjectRowIndex = (isTall, tile, attributes, row) =>
    getBankIndex(attributes) + (isTall ? tile & 0xfe : tile) * TILE_BYTE_LENGTH + ((attributes & ATTRIBUTE.FLIP_Y ? ~row : row) & (isTall ? 15 : 7)) * 2;

/** Returns one bit plane of a tile row with its leftmost pixel in bit 7. */
export const orientPlane = (plane, attributes) => (attributes & ATTRIBUTE.FLIP_X ? MIRRORED_BYTES[plane] : plane);

export const getPlaneColor = (lowPlane, highPlane, bit) => ((lowPlane >> bit) & 1) | (((highPlane >> bit) & 1) << 1);
