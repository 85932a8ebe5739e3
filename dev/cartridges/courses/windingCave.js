import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {paintBitmap} from '../graphics/bitmap.js';
import {CELL, COLUMN_COUNT, ROW_COUNT, START_COLUMN, buildCourseRom} from './engine.js';

const START_ROW = 8;
const TUNNEL_ROWS = [4, 6, 8, 10, 12];

// A step, once started, runs to the next cell. `readDirection` returns the held buttons in a.
const walking = `
PLAYER_SCREEN_Y = 64

ram
stepFramesLeft: ds 1
stepX:          ds 1
stepY:          ds 1
endram

updatePlayer:
    ld a, [stepFramesLeft]
    or a
    call z, startStep
    ld a, [stepFramesLeft]
    or a
    call nz, continueStep
    ld a, [playerY]
    sub PLAYER_SCREEN_Y
    ld [cameraY], a
    ret

continueStep:
    dec a
    ld [stepFramesLeft], a
    ld a, [stepY]
    ld hl, playerY
    add [hl]
    ld [hl], a
    ld a, [stepX]
    jp moveHorizontally

startStep:
    call readDirection
    ld de, $0100                ; d is the row offset and e the column offset: Down, Up, Left, Right
    rla
    jr c, .tryStep
    ld d, -1
    rla
    jr c, .tryStep
    ld de, $00FF
    rla
    jr c, .tryStep
    ld e, 1
    rla
    ret nc
.tryStep:
    call getPlayerColumn
    add e
    ld l, a
    ld a, [playerY]
    swap a
    add d
    add high(course)
    ld h, a
    ld a, [hl]
    cp WALL
    ret z
    ld hl, stepFramesLeft
    ld a, CELL_SIZE
    ld [hl+], a
    ld a, e
    ld [hl+], a
    ld [hl], d
    ret
`;

const joypadDirection = `
readDirection:
    ld a, [joypad]
    ret
`;

const randomDirection = `
ram
randomState:    ds 2
endram

; Picks a direction by the top bits of a linear congruential generator: state = state * 5 + $3619.
readDirection:
    ld hl, randomState
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    ld d, h
    ld e, l
    add hl, hl
    add hl, hl
    add hl, de
    ld de, $3619
    add hl, de
    ld a, l
    ld [randomState], a
    ld a, h
    ld [randomState + 1], a
    rla
    ld b, PAD_RIGHT
    jr nc, .pickSide
    ld b, PAD_UP
.pickSide:
    rla
    ld a, b
    ret nc
    add a                       ; the opposite direction is the next bit
    ret
`;

const generateCourse = (seed) => {
    const generator = xoroshiro128plus(seed);
    const course = paintBitmap(COLUMN_COUNT, ROW_COUNT, () => CELL.WALL);
    const drawDeadEndLength = () => uniformInt(generator, 0, 1);

    const carveRectangle = (left, right, top, bottom) => {
        for (let row = top; row <= bottom; row++) {
            course.pixels.fill(CELL.EMPTY, row * COLUMN_COUNT + left, row * COLUMN_COUNT + right + 1);
        }
    };

    for (let column = START_COLUMN, row = START_ROW; column < COLUMN_COUNT - 2 * START_COLUMN;) {
        const shaftColumn = column + uniformInt(generator, 3, 5);
        const nextRow = TUNNEL_ROWS[(TUNNEL_ROWS.indexOf(row) + uniformInt(generator, 1, TUNNEL_ROWS.length - 1)) % TUNNEL_ROWS.length];

        carveRectangle(column, shaftColumn + drawDeadEndLength(), row, row);
        carveRectangle(shaftColumn, shaftColumn, Math.min(row, nextRow) - drawDeadEndLength(), Math.max(row, nextRow) + drawDeadEndLength());
        column = shaftColumn;
        row = nextRow;
    }

    return course;
};

const buildVariant = (title, direction, courseSeed) =>
    buildCourseRom({title, course: generateCourse(courseSeed), rules: walking + direction, constants: {START_ROW}});

/** A maze seen from above: tunnels joined by shafts that lead up or down, with dead ends. */
export const buildWindingCave = (courseSeed) => buildVariant('WINDING CAVE', joypadDirection, courseSeed);

/** The same maze playing itself: the picture keeps changing, and the buttons do nothing. */
export const buildAttractMode = (courseSeed) => buildVariant('ATTRACT MODE', randomDirection, courseSeed);
