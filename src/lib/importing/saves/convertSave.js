import {concatBytes} from '@noble/hashes/utils.js';

import {ImportError} from '../importError.js';
import {KIB} from '../limits.js';
import {unwrapSaveContainer} from './saveContainers.js';

const MBC2_CELL_COUNT = 512;
const GB_MEMORY_SIZES = [MBC2_CELL_COUNT / 2, MBC2_CELL_COUNT, 2 * KIB, 8 * KIB, 32 * KIB, 64 * KIB, 128 * KIB];
const GBA_MEMORY_SIZES = [512, 8 * KIB, 32 * KIB, 64 * KIB, 128 * KIB];

// MBC3 with a 64-bit or 32-bit timestamp, then HuC3 as mGBA and SameBoy write it.
const GB_CLOCK_FOOTER_SIZES = [48, 44, 136, 17];
const GBA_CLOCK_FOOTER_SIZES = [16];

// VBA-Next writes flash or SRAM, then EEPROM, whichever of them the game uses.
const COMBINED_EEPROM_OFFSET = 128 * KIB;
const COMBINED_SIZE = COMBINED_EEPROM_OFFSET + 8 * KIB;

const isBlank = (bytes) => bytes.every((byte) => byte === 0xff) || bytes.every((byte) => byte === 0);

/** A footer has no signature, so it is recognised by the bytes left over after a possible memory size. */
const splitClockFooter = (save, memorySizes, footerSizes) => {
    const memorySize = memorySizes.find((size) => size === save.length || footerSizes.includes(save.length - size));

    if (memorySize === undefined) {
        throw new ImportError('unsupportedSave', {size: save.length});
    }

    return {memory: save.subarray(0, memorySize), footer: save.subarray(memorySize)};
};

const unpackMbc2Cells = (packed) => Uint8Array.from({length: MBC2_CELL_COUNT}, (_, index) => (packed[index >> 1] >> ((index & 1) * 4)) & 0x0f);

const fitGbMemory = (memory, {cartridgeType, ramBytes}) => {
    if (cartridgeType.mapper === 'mbc2') {
        return memory.length < MBC2_CELL_COUNT ? unpackMbc2Cells(memory) : memory.subarray(0, MBC2_CELL_COUNT);
    }

    if (memory.length < ramBytes) {
        throw new ImportError('unsupportedSave', {size: memory.length, ramBytes});
    }

    // Some homebrew declares no RAM and still uses it.
    return ramBytes === 0 ? memory : memory.subarray(0, ramBytes);
};

const splitGbSave = (save, header, separateFooter) => {
    const {hasBattery, hasClock} = header.cartridgeType;

    if (!hasBattery) {
        throw new ImportError('gameWithoutBattery');
    }

    // A cartridge with a clock and no RAM saves a footer alone.
    const {memory, footer} = splitClockFooter(save, hasClock ? [...GB_MEMORY_SIZES, 0] : GB_MEMORY_SIZES, GB_CLOCK_FOOTER_SIZES);
    const clockFooter = footer.length > 0 ? footer : separateFooter;

    return {memory: fitGbMemory(memory, header), footer: hasClock && clockFooter ? clockFooter : new Uint8Array()};
};

// Padding stays, because the size does not give the save type: the core cuts the save to the type that it detects.
const splitGbaSave = (save) => {
    if (save.length !== COMBINED_SIZE) {
        return splitClockFooter(save, GBA_MEMORY_SIZES, GBA_CLOCK_FOOTER_SIZES);
    }

    const flash = save.subarray(0, COMBINED_EEPROM_OFFSET);

    return {memory: isBlank(flash) ? save.subarray(COMBINED_EEPROM_OFFSET) : flash, footer: new Uint8Array()};
};

/**
 * Converts another emulator's save to the plain one that the core loads. `header` comes from `parseGameHeader`.
 * `separateFooter` is the clock of a GB or GBC save that has none of its own.
 */
export const convertSave = (bytes, header, separateFooter = null) => {
    const save = unwrapSaveContainer(bytes);
    const {memory, footer} = header.system === 'gba' ? splitGbaSave(save) : splitGbSave(save, header, separateFooter);

    if (isBlank(memory.length > 0 ? memory : footer)) {
        throw new ImportError('saveBlank');
    }

    return concatBytes(memory, footer);
};
