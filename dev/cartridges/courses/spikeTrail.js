import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {paintBitmap} from '../graphics/bitmap.js';
import {CELL, COLUMN_COUNT, ROW_COUNT, START_COLUMN, buildCourseRom} from './engine.js';

const START_ROW = 6;
const ICICLE_ROW = START_ROW - 2;

const rules = `
JUMP_FRAME_COUNT = 36
KNOCKBACK_FRAME_COUNT = 20

ram
jumpFramesLeft:         ds 1
knockbackFramesLeft:    ds 1
endram

updatePlayer:
    call updateJump
    ld hl, knockbackFramesLeft
    ld a, [hl]
    or a
    jr z, .walk
    dec [hl]
    ld a, -2
    jp moveHorizontally
.walk:
    ld a, [joypad]
    ld d, 0
    and PAD_RIGHT | PAD_LEFT
    jr z, .move
    inc d
    and PAD_RIGHT
    jr nz, .move
    ld d, -1
.move:
    ld a, d
    call moveHorizontally
    call getPlayerColumn
    ld l, a
    ld h, high(course) + START_ROW
    ld a, [jumpFramesLeft]
    or a
    jr z, .collide
    ld h, high(course) + ICICLE_ROW
.collide:
    ld a, [hl]
    cp WALL
    ret c
    jr z, .undoMove
    ld a, KNOCKBACK_FRAME_COUNT
    ld [knockbackFramesLeft], a
    ret
.undoMove:
    xor a
    sub d
    jp moveHorizontally

updateJump:
    ld hl, jumpFramesLeft
    ld a, [hl]
    or a
    jr nz, .inAir
    ld a, [joypadPressed]
    and PAD_A
    ret z
    ld [hl], JUMP_FRAME_COUNT
.inAir:
    dec [hl]
    ld a, [hl]
    ld hl, playerY
    cp JUMP_FRAME_COUNT / 2
    jr c, .fall
    dec [hl]
    ret
.fall:
    inc [hl]
    ret
`;

const generateCourse = (seed) => {
    const generator = xoroshiro128plus(seed);
    const hazardRows = new Map();

    for (let column = START_COLUMN + 4; column < COLUMN_COUNT - START_COLUMN; column += uniformInt(generator, 4, 7)) {
        hazardRows.set(column, uniformInt(generator, 0, 2) === 0 ? ICICLE_ROW : START_ROW);
    }

    return paintBitmap(COLUMN_COUNT, ROW_COUNT, (column, row) => {
        if (row > START_ROW || column < START_COLUMN - 1 || column > COLUMN_COUNT - START_COLUMN) {
            return CELL.WALL;
        }

        if (hazardRows.get(column) === row) {
            return row === START_ROW ? CELL.SPIKES : CELL.ICICLES;
        }

        return row < ICICLE_ROW && uniformInt(generator, 0, 4) === 0 ? CELL.SCENERY : CELL.EMPTY;
    });
};

/** A side-scroller. Spikes must be jumped and icicles walked under; either knocks the player back. */
export const buildSpikeTrail = (courseSeed) =>
    buildCourseRom({title: 'SPIKE TRAIL', course: generateCourse(courseSeed), rules, constants: {START_ROW, ICICLE_ROW}});
