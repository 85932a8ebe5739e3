import {BUTTON_CONSTANTS} from '../sourceParts.js';

const startup = `
; Clears video and work RAM, and jumps to main with the screen off and interrupts disabled.
startProgram:
    di
    ld sp, WRAM_END
    call turnScreenOff
    ld hl, VRAM
.nextMemory:
    xor a
.clear:
    ld [hl+], a
    ld [hl+], a
    ld [hl+], a
    ld [hl+], a
    bit 5, h                    ; set at the end of each 8 KiB memory
    jr z, .clear
    ld a, h
    ld h, high(WRAM)
    cp high(WRAM_END)
    jr nz, .nextMemory
    ld hl, oamCopyRoutine
    ld de, copyShadowOam
    ld bc, oamCopyRoutine.end - oamCopyRoutine
    call copyMemory
    jp main
`;

const memory = `
; Copies bc bytes from hl to de.
copyMemory:
    ld a, [hl+]
    ld [de], a
    inc de
    dec bc
    ld a, b
    or c
    jr nz, copyMemory
    ret

; Fills bc bytes at hl with d.
fillMemory:
    ld a, d
    ld [hl+], a
    dec bc
    ld a, b
    or c
    jr nz, fillMemory
    ret
`;

const video = `
; The screen must be on.
turnScreenOff:
    ldh a, [rLY]
    cp FIRST_VBLANK_LINE
    jr c, turnScreenOff
    xor a
    ldh [rLCDC], a
    ret

; The screen must be on, with the vertical blank interrupt enabled.
waitForVBlank:
    halt
    ldh a, [rLY]
    cp FIRST_VBLANK_LINE
    jr c, waitForVBlank
    ret

; Loads b bytes of color palettes from hl. c is low(rBCPS) or low(rOCPS).
loadPalettes:
    ld a, PALETTE_AUTO_INCREMENT
    ldh [c], a
    inc c
.next:
    ld a, [hl+]
    ldh [c], a
    dec b
    jr nz, .next
    ret

; Runs from HRAM as copyShadowOam, because the CPU cannot read ROM during the transfer.
oamCopyRoutine:
    ld a, high(shadowOam)
    ldh [rDMA], a
    ld a, OAM_BYTE_LENGTH / 4   ; four bytes are copied in each iteration
.wait:
    dec a
    jr nz, .wait
    ret
.end:
`;

const joypad = `
; Updates joypad (held buttons) and joypadPressed (buttons that were not held at the last call). Changes b.
readJoypad:
    ld a, P1_SELECT_DIRECTIONS
    call .readGroup
    swap a
    ld b, a
    ld a, P1_SELECT_BUTTONS
    call .readGroup
    or b
    ld b, a
    ld a, P1_SELECT_NONE
    ldh [rP1], a
    ld a, [joypad]
    cpl
    and b
    ld [joypadPressed], a
    ld a, b
    ld [joypad], a
    ret
.readGroup:
    ldh [rP1], a
    ldh a, [rP1]                ; the lines need a few cycles to settle
    ldh a, [rP1]
    ldh a, [rP1]
    cpl
    and $0F
    ret
`;

const text = `
FONT_FIRST_TILE = 64
FONT_ADDRESS = VRAM + FONT_FIRST_TILE * 16

; Writes the tile indexes of the zero-terminated text at hl to de.
printText:
    ld a, [hl+]
    or a
    ret z
    add FONT_FIRST_TILE - ' '
    ld [de], a
    inc de
    jr printText

; Writes the tile indexes of the last b decimal digits of hl to de. Changes c.
printNumber:
    call divideByTen
    push af
    dec b
    call nz, printNumber
    pop af
    add FONT_FIRST_TILE + '0' - ' '
    ld [de], a
    inc de
    ret

; Divides hl by 10 and returns the remainder in a. Changes c.
divideByTen:
    xor a
    ld c, 16
.nextBit:
    add hl, hl
    rla
    cp 10
    jr c, .keep
    sub 10
    inc l
.keep:
    dec c
    jr nz, .nextBit
    ret
`;

const variables = `
OAM_BYTE_LENGTH = 160

ram HRAM
copyShadowOam:  ds oamCopyRoutine.end - oamCopyRoutine
endram

ram WRAM
shadowOam:      ds OAM_BYTE_LENGTH
joypad:         ds 1
joypadPressed:  ds 1
endram
`;

/** Source parts that come first in a program. The program defines `main`, and its `ram` blocks continue in work RAM. */
export const GB_RUNTIME = {startup, memory, video, buttons: BUTTON_CONSTANTS, joypad, text, variables};

/** Returns source that copies a binary from `includeBinaries` to `destination`. */
export const copyBinary = (name, destination) => `ld hl, ${name}\nld de, ${destination}\nld bc, ${name}.end - ${name}\ncall copyMemory`;
