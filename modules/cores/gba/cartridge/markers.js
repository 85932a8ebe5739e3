import {SAVE_TYPE} from './saveTypes.js';

// The version strings that the save and clock libraries leave in a ROM, at word-aligned addresses.
// If a ROM has several, the earliest listed is the first guess.
const SAVE_MARKERS = [
    ['FLASH1M_V', SAVE_TYPE.FLASH_128K],
    ['FLASH512_V', SAVE_TYPE.FLASH_64K],
    ['FLASH_V', SAVE_TYPE.FLASH_64K],
    ['SRAM_V', SAVE_TYPE.SRAM],
    ['SRAM_F_V', SAVE_TYPE.SRAM],
    ['EEPROM_V', SAVE_TYPE.EEPROM_512],
];
const CLOCK_MARKER = 'SIIRTC_V';
const MARKERS = [...SAVE_MARKERS.map(([marker]) => marker), CLOCK_MARKER];

const encodeWord = (text) => text.charCodeAt(0) | (text.charCodeAt(1) << 8) | (text.charCodeAt(2) << 16) | (text.charCodeAt(3) << 24);

const findPrefixOffsets = (rom) => {
    const view = new DataView(rom.buffer, rom.byteOffset, rom.byteLength);
    const [flashPrefix, sramPrefix, eepromPrefix, clockPrefix] = new Set(MARKERS.map(encodeWord));
    const end = rom.length & ~3;
    const offsets = [];

    for (let offset = 0; offset < end; offset += 4) {
        const word = view.getInt32(offset, true);

        if (word === flashPrefix || word === sramPrefix || word === eepromPrefix || word === clockPrefix) {
            offsets.push(offset);
        }
    }

    return offsets;
};

const hasTextAt = (rom, offset, text) => {
    for (let index = 0; index < text.length; index++) {
        if (rom[offset + index] !== text.charCodeAt(index)) {
            return false;
        }
    }

    return true;
};

/** Returns `{saveTypes, hasClock}`: the hardware that the libraries linked into `rom` are for. */
export const scanMarkers = (rom) => {
    const offsets = findPrefixOffsets(rom);
    const hasMarker = (marker) => offsets.some((offset) => hasTextAt(rom, offset, marker));

    return {saveTypes: SAVE_MARKERS.filter(([marker]) => hasMarker(marker)).map(([, saveType]) => saveType), hasClock: hasMarker(CLOCK_MARKER)};
};
