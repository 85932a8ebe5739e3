import {buildGbRom} from '../gb/rom.js';
import {GB_RUNTIME, copyBinary} from '../gb/runtime.js';
import {paintBitmap} from '../graphics/bitmap.js';
import {encodeGbTiles, splitTallTiles, splitTiles} from '../graphics/tiles.js';
import {includeBinaries} from '../sourceParts.js';

export const CELL_SIZE = 16;
export const COLUMN_COUNT = 256;
export const ROW_COUNT = 16;
export const START_COLUMN = 8;
export const CELL = {EMPTY: 0, SCENERY: 1, WALL: 2, SPIKES: 3, ICICLES: 4};

const isInDisc = (x, y) => Math.hypot(x - 7.5, y - 7.5) < 7;
const isInSpike = (x, y) => Math.abs((x % 8) - 3.5) * 4 <= y;

// In the order of CELL.
const CELL_PAINTERS = [
    () => 0,
    (x, y) => (isInDisc(x, y) ? 1 : 0),
    (x, y) => (y % 8 === 7 || x === (y < 8 ? 15 : 7) ? 3 : 2),
    (x, y) => (isInSpike(x, y) ? 3 : 0),
    (x, y) => (isInSpike(x, CELL_SIZE - 1 - y) ? 3 : 0),
];

const paintPlayer = (x, y) => (isInDisc(x, y) && !(y === 6 && (x === 5 || x === 10)) ? 3 : 0);

const main = `
PLAYER_SCREEN_X = 72
DRAWN_COLUMN_RADIUS = 7

ram
playerX:        ds 2            ; world pixels
playerY:        ds 1
cameraY:        ds 1
drawnColumn:    ds 1            ; the column at the center of the tile map
endram

main:
    ${copyBinary('tiles', 'VRAM')}
    ld hl, OAM
    ld bc, OAM_BYTE_LENGTH
    ld d, 0
    call fillMemory
    ld a, START_COLUMN * CELL_SIZE
    ld [playerX], a
    ld a, START_ROW * CELL_SIZE
    ld [playerY], a
    ld a, START_COLUMN
    ld [drawnColumn], a
    ld e, START_COLUMN + DRAWN_COLUMN_RADIUS
.nextColumn:
    call drawColumn
    dec e
    jr nz, .nextColumn
    ld a, 0b11100100
    ldh [rBGP], a
    ldh [rOBP0], a
    ld a, IRQ_VBLANK
    ldh [rIE], a
    ld a, LCDC_ON | LCDC_BG_ON | LCDC_OBJ_ON | LCDC_OBJ_8X16 | LCDC_TILES_8000
    ldh [rLCDC], a
    ei
.nextFrame:
    call readJoypad
    call updatePlayer
    call waitForVBlank
    call drawPlayer
    call scrollMap
    jr .nextFrame

; Adds the signed distance in a to playerX.
moveHorizontally:
    ld hl, playerX
    ld b, a
    add [hl]
    ld [hl+], a
    ld a, 0
    adc [hl]
    sla b
    sbc 0
    ld [hl], a
    ret

; Returns in a the column under the player's center.
getPlayerColumn:
    ld hl, playerX
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    ld bc, CELL_SIZE / 2
    add hl, bc
    add hl, hl
    add hl, hl
    add hl, hl
    add hl, hl
    ld a, h
    ret
`;

const drawing = `
drawPlayer:
    ld a, [playerY]
    ld hl, cameraY
    sub [hl]
    add 16
    ld hl, OAM
    ld bc, (PLAYER_SCREEN_X + 8) << 8 | PLAYER_TILE
    call .writeObject
    ld bc, (PLAYER_SCREEN_X + 16) << 8 | (PLAYER_TILE + 2)
.writeObject:
    ld [hl+], a
    ld [hl], b
    inc l
    ld [hl], c
    inc l
    inc l
    ret

; Follows the player, who moves by less than a column in a frame.
scrollMap:
    ld a, [cameraY]
    ldh [rSCY], a
    ld a, [playerX]
    sub PLAYER_SCREEN_X
    ldh [rSCX], a
    call getPlayerColumn
    ld hl, drawnColumn
    cp [hl]
    ret z
    ld [hl], a
    ld e, DRAWN_COLUMN_RADIUS
    jr nc, .draw
    ld e, -DRAWN_COLUMN_RADIUS
.draw:
    add e
    ld e, a

; Copies column e of the course to the tile map.
drawColumn:
    ld d, high(course)
    ld a, e
    add a
    and 31
    ld l, a
    ld h, high(TILE_MAP_0)
    ld bc, 31
.nextCell:
    ld a, [de]
    add a
    add a
    ld [hl+], a
    inc a
    ld [hl], a
    inc a
    add hl, bc
    ld [hl+], a
    inc a
    ld [hl], a
    add hl, bc
    inc d
    ld a, d
    cp high(course) + ROW_COUNT
    jr nz, .nextCell
    ret
`;

/**
 * Builds a scrolling game. `course` is a bitmap of CELL values, COLUMN_COUNT by ROW_COUNT.
 * `rules` is source that defines START_ROW and `updatePlayer`, which moves the player and sets cameraY once a frame.
 */
export const buildCourseRom = ({title, course, rules, constants}) => {
    const cellTiles = CELL_PAINTERS.flatMap((paintCell) => splitTiles(paintBitmap(CELL_SIZE, CELL_SIZE, paintCell)));
    const binaries = {course: course.pixels, tiles: encodeGbTiles([...cellTiles, ...splitTallTiles(paintBitmap(CELL_SIZE, CELL_SIZE, paintPlayer))])};

    return buildGbRom({
        title,
        // Aligned, so that a cell's address is its row in the high byte and its column in the low byte.
        source: {...GB_RUNTIME, main, drawing, rules, data: `align ${COLUMN_COUNT}\n${includeBinaries(binaries)}`},
        constants: {...CELL, ...constants, CELL_SIZE, ROW_COUNT, START_COLUMN, PLAYER_TILE: cellTiles.length},
        binaries,
    });
};
