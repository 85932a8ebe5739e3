import {events, io, machine, mapper, pairs, paletteColors, times} from './activeMachine.js';
import {getLogo} from './cartridge/header.js';
import * as IO from './constants/io.js';
import * as MAPPER from './fields/mapper.js';
import * as TIME from './fields/time.js';
import {refreshDerivedState} from './machine.js';
import {MIN_TIMESTAMP} from './scheduler.js';
import {NEVER, TICKS_PER_DOT} from './timing.js';
import {startVideo} from './video/control.js';
import {FIRST_OBJECT_PALETTE, WHITE} from './video/palettes.js';

// The state in which each boot ROM hands over to the cartridge. `registerPairs` is BC, DE, HL and FA; `divider` is in T-cycles.
const MONOCHROME_BOOT_STATE = {registerPairs: [0x0013, 0x00d8, 0x014d, 0xb001], divider: 0xabcc, line: 153, position: 813};
const COMPATIBILITY_BOOT_STATE = {registerPairs: [0x0000, 0x0008, 0x007c, 0x8011], divider: 0x2678, line: 148, position: 717};
const COLOR_BOOT_STATE = {registerPairs: [0x0000, 0xff56, 0x000d, 0x8011], divider: 0x1ea0, line: 144, position: 349};

const STACK_POINTER = 0xfffe;
const ENTRY_POINT = 0x0100;

const INITIAL_PORTS = {
    JOYP: 0xcf,
    SC: 0x7e,
    TAC: 0xf8,
    IF: 0xe1,
    LCDC: 0x91,
    DMA: 0xff,
    BGP: 0xfc,
    OBP0: 0xff,
    OBP1: 0xff,
    KEY1: 0x7e,
    VBK: 0xfe,
    HDMA5: 0xff,
    RP: 0x3e,
    OPRI: 0xfe,
    SVBK: 0xf8,
    SCRATCH_75: 0x8f,
};
const COMPATIBILITY_PORTS = {...INITIAL_PORTS, JOYP: 0xff, DMA: 0x00, OBP0: 0x00, OBP1: 0x00, BCPS: 0xc8, OCPS: 0xd0};
const COLOR_PORTS = {...COMPATIBILITY_PORTS, JOYP: 0xcf, SC: 0x7c, BCPS: 0xc0, OCPS: 0xc1};

const COMPATIBILITY_BACKGROUND_COLORS = [WHITE, 0x1bef, 0x6180, 0x0000];
const COMPATIBILITY_OBJECT_COLORS = [WHITE, 0x421f, 0x1cf2, 0x0000];

const LOGO_TILES_INDEX = 0x0010;
const LOGO_MAP_INDEX = 0x1904;
const LOGO_ROW_TILES = 12;
const MARK_MAP_INDEX = 0x1910;
const MARK_TILE_INDEX = 0x0190;

/** A circled R, which is left in the tile after the header's logo. */
const MARK_ROWS = [0x3c, 0x42, 0xb9, 0xa5, 0xb9, 0xa5, 0x42, 0x3c];

const doubleBits = (nibble) => [0, 1, 2, 3].reduce((byte, bit) => byte | (((nibble >> bit) & 1) * (3 << (bit * 2))), 0);

/** The boot ROM scales the logo in the cartridge's own header to twice its size, and leaves the tiles behind. */
const unpackLogoTiles = () => {
    getLogo(machine.rom).forEach((byte, index) => {
        for (let row = 0; row < 4; row++) {
            machine.videoRam[LOGO_TILES_INDEX + index * 8 + row * 2] = doubleBits(row < 2 ? byte >> 4 : byte);
        }
    });
    MARK_ROWS.forEach((plane, row) => {
        machine.videoRam[MARK_TILE_INDEX + row * 2] = plane;
    });
};

const writeLogoMap = () => {
    for (let column = 0; column < LOGO_ROW_TILES; column++) {
        machine.videoRam[LOGO_MAP_INDEX + column] = 1 + column;
        machine.videoRam[LOGO_MAP_INDEX + 32 + column] = 1 + LOGO_ROW_TILES + column;
    }

    machine.videoRam[MARK_MAP_INDEX] = 1 + 2 * LOGO_ROW_TILES;
};

const initializeMemory = () => {
    const {isColor, isColorMode} = machine;

    machine.cartridgeRam.fill(0xff);
    unpackLogoTiles();

    if (!isColor) {
        writeLogoMap();
    } else if (isColorMode) {
        paletteColors.fill(WHITE);
    } else {
        paletteColors.set(COMPATIBILITY_BACKGROUND_COLORS);
        paletteColors.set([...COMPATIBILITY_OBJECT_COLORS, ...COMPATIBILITY_OBJECT_COLORS], FIRST_OBJECT_PALETTE * 4);
    }
};

const selectByModel = (monochrome, compatibility, color) => {
    if (machine.isColorMode) {
        return color;
    }

    return machine.isColor ? compatibility : monochrome;
};

export const powerOn = () => {
    const {registerPairs, divider, line, position} = selectByModel(MONOCHROME_BOOT_STATE, COMPATIBILITY_BOOT_STATE, COLOR_BOOT_STATE);

    pairs.set([...registerPairs, STACK_POINTER, ENTRY_POINT]);

    for (const [name, value] of Object.entries(selectByModel(INITIAL_PORTS, COMPATIBILITY_PORTS, COLOR_PORTS))) {
        io[IO[name]] = value;
    }

    initializeMemory();
    events.fill(NEVER);
    machine.wallTimes.fill(machine.cartridge.hasClock ? machine.host.now() : 0);
    mapper[MAPPER.ROM_BANK] = 1;
    times[TIME.OAM_DMA_SYNC] = MIN_TIMESTAMP;
    times[TIME.DIVIDER_RESET] = -divider * TICKS_PER_DOT;
    times[TIME.OAM_DMA_START] = NEVER;
    times[TIME.HALT_END] = NEVER;
    refreshDerivedState();
    startVideo(line, -position);
    machine.sound.powerOn(0, divider);
};
