import {copyBinary} from '../gb/runtime.js';

export const printer = `
PRINTER_INITIALIZE = $01
PRINTER_PRINT = $02
PRINTER_DATA = $04
PRINTER_STATUS = $0F
PRINTER_ACKNOWLEDGEMENT = $81
PRINTER_BUSY = $02
PRINTER_ERRORS = $F1
SERIAL_START = $81
BAND_BYTE_LENGTH = 640
CARD_PHOTO_OFFSET = BAND_BYTE_LENGTH + 2 * 16
CARD_SIDES_BYTE_LENGTH = 4 * 16

ram
card: ds cardTiles.end - cardTiles
endram

; Sheet count, margins, palette and exposure. No margin separates the two parts.
photoParameters: db 1, $10, $E4, $40
captionParameters: db 1, $03, $E4, $40

; Prints the captured photo on its card, which is too long for the printer's buffer. Returns nz on an error.
printCard:
    call composeCard
    ld hl, card
    ld de, photoParameters
    ld a, 8
    call printPart
    ret nz
    ld hl, card + 8 * BAND_BYTE_LENGTH
    ld de, captionParameters
    ld a, 2
    jp printPart

composeCard:
    ${copyBinary('cardTiles', 'card')}
    ld hl, CAMERA_IMAGE
    ld de, card + CARD_PHOTO_OFFSET
.nextRow:
    ld bc, 16 * 16
    call copyMemory
    ld a, e
    add CARD_SIDES_BYTE_LENGTH
    ld e, a
    ld a, d
    adc 0
    ld d, a
    ld a, h
    cp high(CAMERA_IMAGE + PHOTO_BYTE_LENGTH)
    jr nz, .nextRow
    ret

; Prints a bands of 16 lines from hl with the parameters at de. Returns nz on an error.
printPart:
    push de
    push af
    ld a, PRINTER_INITIALIZE
    call sendEmptyPacket
    pop af
.nextBand:
    push af
    ld a, PRINTER_DATA
    ld bc, BAND_BYTE_LENGTH
    call sendPacket
    pop af
    dec a
    jr nz, .nextBand
    ld a, PRINTER_DATA
    call sendEmptyPacket
    pop hl
    ld a, PRINTER_PRINT
    ld bc, 4
    call sendPacket
.wait:
    halt
    ld a, PRINTER_STATUS
    call sendEmptyPacket
    ld b, a
    and PRINTER_ERRORS
    ret nz
    ld a, b
    and PRINTER_BUSY
    jr nz, .wait
    ret

sendEmptyPacket:
    ld bc, 0
; Sends command a with bc bytes from hl, and advances hl. Returns the status in a, or $FF if no printer answers.
sendPacket:
    push af
    ld a, $88
    call exchangeByte
    ld a, $33
    call exchangeByte
    pop af
    ld de, 0
    call sendSummedByte
    xor a                       ; not compressed
    call sendSummedByte
    ld a, c
    call sendSummedByte
    ld a, b
    call sendSummedByte
.nextByte:
    ld a, b
    or c
    jr z, .checksum
    ld a, [hl+]
    call sendSummedByte
    dec bc
    jr .nextByte
.checksum:
    ld a, e
    call exchangeByte
    ld a, d
    call exchangeByte
    xor a
    call exchangeByte
    cp PRINTER_ACKNOWLEDGEMENT
    ld a, $FF
    ret nz
    xor a
    jr exchangeByte

; Adds a to the checksum in de, and sends it.
sendSummedByte:
    push af
    add e
    ld e, a
    jr nc, .send
    inc d
.send:
    pop af
; Sends a and returns the reply in a.
exchangeByte:
    ldh [rSB], a
    ld a, SERIAL_START
    ldh [rSC], a
.wait:
    ldh a, [rSC]
    rla
    jr c, .wait
    ldh a, [rSB]
    ret
`;
