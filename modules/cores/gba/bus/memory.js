import {defineArrayPart} from '../../shared/machineState.js';
import {BIOS_WORDS} from '../bios/image.js';
import {REGISTER} from '../cpu/registers.js';
import {CLOCK} from '../scheduler.js';
import {getPageShift, getPages} from '../video/pages.js';
import {BIOS_SIZE, EWRAM_SIZE, IWRAM_SIZE, MAX_ROM_SIZE, OAM_SIZE, PALETTE_SIZE, REGION, VRAM_SIZE, getRegion, isRomRegion} from './memoryMap.js';
import {OPEN_BUS_FIELD, createOpenBus} from './openBus.js';

export const MEMORY_STATE_PARTS = {
    ewram: defineArrayPart(Uint8Array, EWRAM_SIZE),
    iwram: defineArrayPart(Uint8Array, IWRAM_SIZE),
    palette: defineArrayPart(Uint8Array, PALETTE_SIZE),
    vram: defineArrayPart(Uint8Array, VRAM_SIZE),
    oam: defineArrayPart(Uint8Array, OAM_SIZE),
};

/** What `locate` returns for an address that is not plain memory. */
export const NOT_PLAIN = -1;

const {BIOS, EWRAM, IWRAM, IO, PALETTE, VRAM, OAM, ROM, EEPROM, SAVE} = REGION;
const {PC} = REGISTER;
const {NOW} = CLOCK;
const {BIOS_OPCODE} = OPEN_BUS_FIELD;
const VRAM_MIRROR_SIZE = 0x20000;
const VRAM_OBJECT_SIZE = 0x8000;
const TILED_BACKGROUND_SIZE = 0x10000;
const BITMAP_BACKGROUND_SIZE = 0x14000;
const FIRST_BITMAP_MODE = 3;
const GPIO_END = 0xcc;

/** The part of `word` that an access of `byteCount` bytes at `address` sees. */
export const selectByteLanes = (word, address, byteCount) =>
    byteCount === 4 ? word : (word >>> ((address & 3 & -byteCount) * 8)) & ((1 << (byteCount * 8)) - 1);

/**
 * The address decoder: reads and writes with their side effects, but with no timing. A read gives the zero-extended
 * value at the aligned address. `io` is the I/O registers, and `handleCodeWrite(offset, byteCount)` hears of changes to translated code.
 */
export const createMemory = (views, {workspace, cartridge, stability, io, drawPendingLines, handleCodeWrite}) => {
    const {registers, clock} = views;
    const {bytes, halfwords, words, codeMap, romSpace, writtenPages, nextDrawTime} = workspace;

    // For each value of an address's top byte: the offsets from `starts` to `ends`, after `masks`, lie at `bases` in the workspace.
    const {regionMasks: masks, regionStarts: starts, regionEnds: ends, regionBases: bases} = workspace;
    let romLength = 0;

    const mapRegion = (region, view, mirrorSize, start, end) => {
        masks[region] = mirrorSize - 1;
        starts[region] = start;
        ends[region] = Math.max(start, end);
        bases[region] = view.byteOffset;
    };

    /** The workspace offset of `address`, or NOT_PLAIN. */
    const locate = (address) => {
        const region = address >>> 24;
        const offset = address & masks[region];

        return offset >= starts[region] && offset < ends[region] ? bases[region] + offset : -1;
    };

    /** How many bytes of plain memory follow `address` without a break. */
    const getPlainLength = (address) => (locate(address) < 0 ? 0 : ends[address >>> 24] - (address & masks[address >>> 24]));

    const readPlain = (offset, byteCount) => {
        if (byteCount === 4) {
            return words[offset >> 2];
        }

        return byteCount === 2 ? halfwords[offset >> 1] : bytes[offset];
    };

    const writePlain = (offset, value, byteCount) => {
        const oldWord = words[offset >> 2];

        if (byteCount === 4) {
            words[offset >> 2] = value;
        } else if (byteCount === 2) {
            halfwords[offset >> 1] = value;
        } else {
            bytes[offset] = value;
        }

        if (words[offset >> 2] !== oldWord) {
            stability.markChanged();

            if (codeMap[offset >> 2] !== 0) {
                handleCodeWrite(offset & ~3, 4);
            }
        }
    };

    const getBackgroundSize = () => ((views.io[0] & 7) >= FIRST_BITMAP_MODE ? BITMAP_BACKGROUND_SIZE : TILED_BACKGROUND_SIZE);

    /** The last 32 KiB of each VRAM mirror repeat the sprite tiles, except where a bitmap has taken their place. */
    const locateVram = (address) => {
        const offset = address & (VRAM_MIRROR_SIZE - 1);

        if (offset < VRAM_SIZE) {
            return locate(address);
        }

        return offset - VRAM_OBJECT_SIZE < getBackgroundSize() ? NOT_PLAIN : locate(address - VRAM_OBJECT_SIZE);
    };

    /** Past the end of the ROM, the cartridge bus still holds the low bits of the address. */
    const readRomHalfword = (address) => {
        const offset = address & (MAX_ROM_SIZE - 2);

        if (offset < GPIO_END && cartridge.isGpioReadable(address & ~1)) {
            stability.markChanged();

            return cartridge.readGpio(address & ~1);
        }

        return offset < romLength ? halfwords[(romSpace.byteOffset + offset) >> 1] : (offset >> 1) & 0xffff;
    };

    /** Reads the parts of the ROM and VRAM regions that are not plain memory. Anything else gives 0. */
    const readMirroredWord = (address) => {
        const region = getRegion(address);

        if (isRomRegion(region)) {
            return readRomHalfword(address & ~3) | (readRomHalfword(address | 2) << 16);
        }

        return region === VRAM && locateVram(address) >= 0 ? words[locateVram(address) >> 2] : 0;
    };

    const readOpcode = (address, byteCount) => {
        const offset = locate(address);

        if (offset >= 0) {
            return readPlain(offset, byteCount);
        }

        const word = address >>> 0 < BIOS_SIZE ? BIOS_WORDS[address >> 2] : readMirroredWord(address);

        return byteCount === 4 ? word : selectByteLanes(word, address, byteCount);
    };

    const openBus = createOpenBus(views, readOpcode);

    const isExecutingBios = () => registers[PC] >>> 0 < BIOS_SIZE;

    const isEepromAccess = (address, byteCount) => address >>> 24 === EEPROM && byteCount === 2 && cartridge.isEepromAddress(address);

    const readDevice = (address, byteCount) => {
        const region = getRegion(address);

        if (region === IO) {
            return io.read(address, byteCount);
        }

        if (region >= SAVE || isEepromAccess(address, byteCount)) {
            stability.markChanged();

            // The save chip's bus is 8 bits wide, and its byte appears on every lane.
            return region >= SAVE ? selectByteLanes(Math.imul(cartridge.readSave(address), 0x01010101), address, byteCount) : cartridge.readEeprom();
        }

        if (region === BIOS && address < BIOS_SIZE) {
            return selectByteLanes(isExecutingBios() ? BIOS_WORDS[address >> 2] : views.openBus[BIOS_OPCODE], address, byteCount);
        }

        return selectByteLanes(region < EWRAM ? openBus.readWord() : readMirroredWord(address), address, byteCount);
    };

    const prepareVideoWrite = (region, offset, byteCount) => {
        if (clock[NOW] >= nextDrawTime[0]) {
            drawPendingLines();
        }

        writtenPages[region] |= getPages(offset - bases[region], byteCount, getPageShift(region));
    };

    /** Video memory has no byte writes: backgrounds and the palette take the byte twice, and sprite memory ignores it. */
    const writeVideoMemory = (address, value, byteCount) => {
        const region = address >>> 24;
        const offset = region === VRAM ? locateVram(address) : locate(address);

        if (offset === NOT_PLAIN) {
            return;
        }

        prepareVideoWrite(region, offset, 1);

        if (byteCount > 1) {
            writePlain(offset, value, byteCount);
        } else if (region === PALETTE || (region === VRAM && offset - bases[VRAM] < getBackgroundSize())) {
            writePlain(offset, (value & 0xff) * 0x0101, 2);
        }
    };

    const writeCartridge = (address, value, byteCount) => {
        stability.markChanged();

        if (address >>> 24 >= SAVE) {
            cartridge.writeSave(address, (value >> ((address & (byteCount - 1)) * 8)) & 0xff);
        } else if (isEepromAccess(address, byteCount)) {
            cartridge.writeEeprom(value & 0xffff);
        } else {
            for (let index = 0; index < byteCount >> 1; index++) {
                cartridge.writeRom((address & -byteCount) + index * 2, (value >>> (index * 16)) & 0xffff);
            }
        }
    };

    const read = (address, byteCount) => {
        const offset = locate(address);

        return offset >= 0 ? readPlain(offset, byteCount) : readDevice(address, byteCount);
    };

    const write = (address, value, byteCount) => {
        const region = getRegion(address);

        if (region === IWRAM || region === EWRAM) {
            writePlain(locate(address), value, byteCount);
        } else if (region === IO) {
            io.write(address, value, byteCount);
        } else if (region >= ROM) {
            writeCartridge(address, value, byteCount);
        } else if (region >= PALETTE) {
            writeVideoMemory(address, value, byteCount);
        }
    };

    const getWritableLength = (address) => (address >>> 24 < ROM ? getPlainLength(address) : 0);

    const prepareBlockWrite = (address, byteCount) => address >>> 24 >= PALETTE && prepareVideoWrite(address >>> 24, locate(address), byteCount);

    const finishBlockWrite = (address, byteCount) => {
        stability.markChanged();
        handleCodeWrite(locate(address), byteCount);

        return true;
    };

    workspace.biosWords.set(BIOS_WORDS);
    mapRegion(EWRAM, views.ewram, EWRAM_SIZE, 0, EWRAM_SIZE);
    mapRegion(IWRAM, views.iwram, IWRAM_SIZE, 0, IWRAM_SIZE);
    mapRegion(PALETTE, views.palette, PALETTE_SIZE, 0, PALETTE_SIZE);
    mapRegion(VRAM, views.vram, VRAM_MIRROR_SIZE, 0, VRAM_SIZE);
    mapRegion(OAM, views.oam, OAM_SIZE, 0, OAM_SIZE);

    return {
        openBus,
        locate,
        read,
        readPlain,
        write,
        readOpcode,
        isExecutingBios,
        getPlainLength,
        getWritableLength,
        getMapping: (region) => ({mask: masks[region], start: starts[region], end: ends[region], base: bases[region]}),

        /** Copies `rom` into the workspace, and returns the copy. */
        loadRom: (rom) => {
            romLength = (rom.length + 3) & ~3;
            romSpace.fill(0, rom.length, romLength).set(rom);
            workspace.codeWindow.fill(0);

            for (let region = ROM; region < SAVE; region++) {
                // An EEPROM may answer anywhere in the upper half of the last mirror.
                mapRegion(region, romSpace, MAX_ROM_SIZE, GPIO_END, region >= EEPROM - 1 ? Math.min(romLength, MAX_ROM_SIZE / 2) : romLength);
            }

            return romSpace.subarray(0, rom.length);
        },

        /** Copies upwards at once, or returns false if either range is not plain memory or the copy would read its own output. */
        copyBlock: (source, destination, byteCount) => {
            const sourceOffset = locate(source);
            const offset = locate(destination);

            if (
                getPlainLength(source) < byteCount ||
                getWritableLength(destination) < byteCount ||
                (offset > sourceOffset && offset < sourceOffset + byteCount)
            ) {
                return false;
            }

            prepareBlockWrite(destination, byteCount);
            bytes.copyWithin(offset, sourceOffset, sourceOffset + byteCount);

            return finishBlockWrite(destination, byteCount);
        },

        /** Fills whole words at once, or returns false if the range is not aligned plain memory. */
        fillBlock: (destination, word, byteCount) => {
            const offset = locate(destination);

            if (((destination | byteCount) & 3) !== 0 || getWritableLength(destination) < byteCount) {
                return false;
            }

            prepareBlockWrite(destination, byteCount);
            words.fill(word, offset >> 2, (offset + byteCount) >> 2);

            return finishBlockWrite(destination, byteCount);
        },
    };
};
