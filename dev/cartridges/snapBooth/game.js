import {copyBinary} from '../gb/runtime.js';

export const main = `
LEVEL_COUNT = 5
MODE_VIEWFINDER = 0
MODE_REVIEW = 1
MODE_PRINTING = 2
MODE_ERROR = 3

ram
mode:           ds 1
brightness:     ds 1
contrast:       ds 1
pendingPresses: ds 1
endram

main:
    ld a, LEVEL_COUNT / 2
    ld [brightness], a
    ld [contrast], a
    call drawScreen
    ld a, IRQ_VBLANK
    ldh [rIE], a
    ei

runViewfinder:
    ld a, MODE_VIEWFINDER
    ld hl, viewfinderHint
    call setMode
.nextPhoto:
    call drawMeters
    call capturePhoto
    call drawPhoto
    call takePresses
    ld hl, brightness
    ld de, PAD_UP << 8 | PAD_DOWN
    call adjustLevel
    ld hl, contrast
    ld de, PAD_RIGHT << 8 | PAD_LEFT
    call adjustLevel
    ld a, b
    and PAD_A
    jr z, .nextPhoto

reviewPhoto:
    ld a, MODE_REVIEW
    ld hl, reviewHint
.enter:
    call setMode
.wait:
    halt
    call takePresses
    ld a, b
    and PAD_B
    jr nz, runViewfinder
    ld a, b
    and PAD_A
    jr z, .wait
    ld a, MODE_PRINTING
    ld hl, printingHint
    call setMode
    call printCard
    jr z, reviewPhoto
    ld a, MODE_ERROR
    ld hl, errorHint
    jr .enter

; Enters mode a with the hint at hl, and forgets earlier presses.
setMode:
    ld [mode], a
    call takePresses
    jp drawHint

; Raises the level at hl if b has a button of d, and lowers it if b has a button of e.
adjustLevel:
    ld c, [hl]
    ld a, b
    and d
    jr z, .lower
    inc c
.lower:
    ld a, b
    and e
    jr z, .store
    dec c
.store:
    ld a, c
    cp LEVEL_COUNT
    ret nc
    ld [hl], a
    ret

; Returns in b the buttons that were pressed since the last call.
takePresses:
    di
    ld a, [pendingPresses]
    ld b, a
    xor a
    ld [pendingPresses], a
    reti

; A capture lasts several frames, so presses are collected here.
onVBlank:
    push af
    push bc
    call readJoypad
    ld a, [joypadPressed]
    ld b, a
    ld a, [pendingPresses]
    or b
    ld [pendingPresses], a
    pop bc
    pop af
    reti
`;

export const screen = `
SCREEN_COLUMN_COUNT = 20
MAP_COLUMN_COUNT = 32
PHOTO_POSITION = TILE_MAP_0 + 2 * MAP_COLUMN_COUNT + 2
HINT_POSITION = TILE_MAP_0 + 17 * MAP_COLUMN_COUNT

; Draws the interface and turns the screen on.
drawScreen:
    ${copyBinary('interfaceTiles', 'VRAM + PHOTO_BYTE_LENGTH')}
    ld hl, screenMap
    ld de, TILE_MAP_0
    ld a, 18
.nextRow:
    push af
    ld bc, MAP_COLUMN_COUNT     ; the columns past the screen's edge are never shown
    call copyMemory
    ld bc, SCREEN_COLUMN_COUNT - MAP_COLUMN_COUNT
    add hl, bc
    pop af
    dec a
    jr nz, .nextRow
    ld hl, PHOTO_POSITION
    ld de, MAP_COLUMN_COUNT - 16
.nextPhotoRow:
    ld b, 16
.nextPhotoTile:
    ld [hl+], a
    inc a
    dec b
    jr nz, .nextPhotoTile
    add hl, de
    cp PHOTO_BYTE_LENGTH / 16
    jr nz, .nextPhotoRow
    ld a, $E4
    ldh [rBGP], a
    ld a, LCDC_ON | LCDC_TILES_8000 | LCDC_BG_ON
    ldh [rLCDC], a
    ret

drawMeters:
    ld hl, brightnessIcon
    ld de, TILE_MAP_0 + 2
    ld a, [brightness]
    call drawMeter
    ld hl, contrastIcon
    ld de, TILE_MAP_0 + 12
    ld a, [contrast]
; Draws at de the icon at hl and a meter at level a.
drawMeter:
    ld c, a
    call copyByteToVram
    ld b, 0
.nextSegment:
    ld hl, litSegment
    ld a, c
    cp b
    jr nc, .draw
    ld hl, unlitSegment
.draw:
    call copyByteToVram
    inc b
    ld a, b
    cp LEVEL_COUNT
    jr nz, .nextSegment
    ret

; Draws the hint at hl.
drawHint:
    ld de, HINT_POSITION
    ld bc, SCREEN_COLUMN_COUNT
    jr copyToVram

drawPhoto:
    ld hl, CAMERA_IMAGE
    ld de, VRAM
    ld bc, PHOTO_BYTE_LENGTH
; Copies bc bytes, an even count, from hl to de while the screen is on. Two writes fit before the next line is drawn.
copyToVram:
    ldh a, [rSTAT]
    and STAT_VRAM_BUSY
    jr nz, copyToVram
    ld a, [hl+]
    ld [de], a
    inc de
    ld a, [hl+]
    ld [de], a
    inc de
    dec bc
    dec bc
    ld a, b
    or c
    jr nz, copyToVram
    ret

; Copies the byte at hl to de while the screen is on, and advances de.
copyByteToVram:
    ldh a, [rSTAT]
    and STAT_VRAM_BUSY
    jr nz, copyByteToVram
    ld a, [hl]
    ld [de], a
    inc de
    ret
`;
