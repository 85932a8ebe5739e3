import {copyBinary} from '../gb/runtime.js';

const main = `
MONOCHROME_BACKGROUND_SHADES = 0b01010011
MONOCHROME_FIRST_SHADES = 0b11100000
MONOCHROME_SECOND_SHADES = 0b11001000

ram
frameCount:     ds 2
hasFrameEnded:  ds 1
endram

main:
    ${copyBinary('spriteTiles', 'VRAM')}
    ${copyBinary('backgroundTiles', 'FONT_ADDRESS')}
    ${copyBinary('backgroundMap', 'TILE_MAP_0')}
    ld hl, backgroundPalette
    ld bc, (backgroundPalette.end - backgroundPalette) << 8 | low(rBCPS)
    call loadPalettes
    ld hl, spritePalettes
    ld bc, (spritePalettes.end - spritePalettes) << 8 | low(rOCPS)
    call loadPalettes
    ld a, MONOCHROME_BACKGROUND_SHADES
    ldh [rBGP], a
    ld a, MONOCHROME_FIRST_SHADES
    ldh [rOBP0], a
    ld a, MONOCHROME_SECOND_SHADES
    ldh [rOBP1], a
    ld hl, firstLabel
    ld de, TILE_MAP_0 + FIRST_LABEL_ENTRY
    call printText
    ld hl, secondLabel
    ld de, TILE_MAP_0 + SECOND_LABEL_ENTRY
    call printText
    call resetMatch
    ld de, startMessage
    call endMatch
    ld a, LCDC_ON | LCDC_TILES_8000 | LCDC_OBJ_8X16 | LCDC_OBJ_ON | LCDC_BG_ON
    ldh [rLCDC], a
    ld a, IRQ_VBLANK | IRQ_SERIAL
    ldh [rIE], a
    xor a
    ldh [rIF], a
    ei
.nextFrame:
    halt
    ld hl, hasFrameEnded
    srl [hl]
    jr nc, .nextFrame
    di
    call copyShadowOam
    call drawBars
    call readJoypad
    call updateLink
    ei
    call drawSprites
    ld hl, frameCount
    inc [hl]
    jr nz, .nextFrame
    inc hl
    inc [hl]
    jr .nextFrame

onVBlank:
    push af
    ld a, 1
    ld [hasFrameEnded], a
    pop af
    reti
`;

const link = `
SC_LISTEN = $80
SC_CLOCK = $81
; A packet is the four directions above a marker that an unplugged cable's $FF lacks.
PACKET_MARKER = $05
PACKET_DIRECTIONS = $F0

ram
playerNumber:   ds 1            ; 1 clocks the transfers, 2 listens, and 0 is between matches
sentPacket:     ds 1
silentFrames:   ds 1
endram

updateLink:
    ld a, [playerNumber]
    cp 1
    jr z, .clock
    jr nc, .checkTimeout
    ld a, [joypadPressed]
    and PAD_START
    ret z
    ld a, 1
    call startMatch
.clock:
    ld b, SC_CLOCK
    jr offerPacket
.checkTimeout:
    ld hl, silentFrames
    inc [hl]
    ld a, [hl]
    cp TIMEOUT_FRAMES
    ret c
abandonMatch:
    ld de, unlinkedMessage
; Shows the message at de, and listens for the next match.
endMatch:
    call setMessage
    xor a
    ld [playerNumber], a
listen:
    ld b, SC_LISTEN
; Starts a transfer of the held directions, with the control value b.
offerPacket:
    ld a, [joypad]
    and PACKET_DIRECTIONS
    or PACKET_MARKER
    ld [sentPacket], a
    ldh [rSB], a
    ld a, b
    ldh [rSC], a
    ret

onSerial:
    push af
    push bc
    push de
    push hl
    call handlePacket
    pop hl
    pop de
    pop bc
    pop af
    reti

; Each transfer is one step of the match, which both machines compute from the same two packets.
handlePacket:
    xor a
    ld [silentFrames], a
    ldh a, [rSB]
    and ~PACKET_DIRECTIONS & $FF
    cp PACKET_MARKER
    jr nz, abandonMatch
    ld a, [playerNumber]
    or a
    ld a, 2
    call z, startMatch
    ld hl, sentPacket
    ld a, [playerNumber]
    dec a
    ldh a, [rSB]
    jr nz, .asSecondPlayer
    ld b, [hl]
    ld c, a
    jr stepMatch
.asSecondPlayer:
    ld b, a
    ld c, [hl]
    call stepMatch
    jr listen
`;

const match = `
ram
firstX:         ds 1
firstY:         ds 1
firstScore:     ds 1
secondX:        ds 1
secondY:        ds 1
secondScore:    ds 1
coinIndex:      ds 1
endram

; Moves the first player by the directions in b, and the second by those in c.
stepMatch:
    ld hl, firstX
    call stepPlayer
    ld de, firstWinMessage
    jp z, endMatch
    ld b, c
    ld hl, secondX
    call stepPlayer
    ld de, secondWinMessage
    jp z, endMatch
    ret

; Starts a match as player a.
startMatch:
    ld [playerNumber], a
    ld de, playMessage
    call setMessage
resetMatch:
    ${copyBinary('initialMatch', 'firstX')}
    ret

initialMatch:
    db START_X, START_Y, 0, MAX_X - START_X, START_Y, 0, 0
.end:

; Moves the player at hl by the directions in b, and takes the coin if it is in reach. Sets the zero flag on a win.
stepPlayer:
    swap b
    ld de, MAX_X << 8
    call stepForwards
    call stepBackwards
    inc hl
    ld de, MAX_Y << 8 | MIN_Y
    call stepBackwards
    call stepForwards
    call getCoinPosition
    ld a, [hl-]
    sub e
    add COIN_REACH
    cp COIN_REACH * 2 + 1
    jr nc, .missed
    ld a, [hl+]
    sub d
    add COIN_REACH
    cp COIN_REACH * 2 + 1
    jr nc, .missed
    inc hl
    inc [hl]
    ld a, [hl]
    cp WINNING_SCORE
    ret z
    ld hl, coinIndex
    inc [hl]
.missed:
    or 1
    ret

; Shifts a direction out of b. If it is held, increments [hl] as far as d.
stepForwards:
    srl b
    ret nc
    ld a, [hl]
    cp d
    ret z
    inc [hl]
    ret

; Shifts a direction out of b. If it is held, decrements [hl] as far as e.
stepBackwards:
    srl b
    ret nc
    ld a, [hl]
    cp e
    ret z
    dec [hl]
    ret

; Returns x in d and y in e.
getCoinPosition:
    push hl
    ld a, [coinIndex]
    add a
    ld e, a
    ld d, 0
    ld hl, coinPositions
    add hl, de
    ld d, [hl]
    inc hl
    ld e, [hl]
    pop hl
    ret
`;

const drawing = `
ZERO_TILE = FONT_FIRST_TILE + '0' - ' '

ram
message:        ds 2
endram

setMessage:
    ld hl, message
    ld [hl], e
    inc hl
    ld [hl], d
    ret

drawBars:
    ld a, [firstScore]
    add ZERO_TILE
    ld [TILE_MAP_0 + FIRST_LABEL_ENTRY + SCORE_ENTRY_OFFSET], a
    ld a, [secondScore]
    add ZERO_TILE
    ld [TILE_MAP_0 + SECOND_LABEL_ENTRY + SCORE_ENTRY_OFFSET], a
    ld hl, message
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    ld de, TILE_MAP_0 + MESSAGE_ENTRY
    jp printText

drawSprites:
    ld hl, shadowOam
    ld bc, firstX
    xor a
    call drawHero
    ld bc, secondX
    ld a, OBJ_PALETTE_1 | 1
    call drawHero
    call getCoinPosition
    ld a, d
    add COIN_SPRITE_OFFSET
    ld d, a
    ld a, e
    add COIN_SPRITE_OFFSET
    ld e, a
    ld a, [frameCount]
    rrca
    rrca
    and 0b110                   ; four frames of two tiles
    add COIN_TILE
    ld b, a
    ld c, 2
    jr addSprite

; Draws the player at bc with the attributes a.
drawHero:
    push af
    ld a, [bc]
    ld d, a
    inc bc
    ld a, [bc]
    ld e, a
    pop af
    ld c, a
    ld a, d
    add e
    and 0b100                   ; the next frame of four tiles, every four pixels
    add HERO_TILE
    ld b, a
    call addSprite
; Writes the OAM entry at hl for tile b at (d, e) with the attributes c, and advances all to the next column.
addSprite:
    ld a, e
    add 16
    ld [hl+], a
    ld a, d
    add 8
    ld d, a
    ld [hl+], a
    ld a, b
    ld [hl+], a
    ld a, c
    ld [hl+], a
    inc b
    inc b
    ret
`;

/** Whoever presses Start clocks one transfer a frame. */
export const GB_PROGRAM = {main, link, match, drawing};
