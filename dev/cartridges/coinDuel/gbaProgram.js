import {beginArmRoutine, copyBinary} from '../gba/runtime.js';

const main = `
MAP_BLOCK = 31
MAP_ADDRESS = VRAM + MAP_BLOCK * $800
DISPCNT_BG0_AND_SPRITES = $1140

ram
frameCount:     ds 4
endram

main:
    ${copyBinary('backgroundTiles', 'VRAM')}
    ${copyBinary('backgroundMap', 'MAP_ADDRESS')}
    ${copyBinary('backgroundPalette', 'PALETTE_RAM')}
    ${copyBinary('spriteTiles', 'OBJ_VRAM')}
    ${copyBinary('spritePalettes', 'OBJ_PALETTE_RAM')}
    ldr r0, =firstLabel
    ldr r1, =MAP_ADDRESS + FIRST_LABEL_ENTRY * 2
    bl printText
    ldr r0, =secondLabel
    ldr r1, =MAP_ADDRESS + SECOND_LABEL_ENTRY * 2
    bl printText
    bl hideSprites
    bl openLink
    ldr r0, =REG_DISPCNT
    ldr r1, =MAP_BLOCK << 8
    strh r1, [r0, #REG_BG0CNT - REG_DISPCNT]
    ldr r1, =DISPCNT_BG0_AND_SPRITES
    strh r1, [r0]
.nextFrame:
    bl drawSprites
    bl waitForVBlank
    bl copyShadowOam
    bl readJoypad
    bl updateLink
    bl drawBars
    ldr r0, =frameCount
    ldr r1, [r0]
    add r1, #1
    str r1, [r0]
    b .nextFrame

drawBars:
    push {lr}
    ldr r0, =firstScore
    ldr r1, =MAP_ADDRESS + (FIRST_LABEL_ENTRY + SCORE_ENTRY_OFFSET) * 2
    bl drawScore
    ldr r0, =secondScore
    ldr r1, =MAP_ADDRESS + (SECOND_LABEL_ENTRY + SCORE_ENTRY_OFFSET) * 2
    bl drawScore
    ldr r0, =message
    ldr r0, [r0]
    ldr r1, =MAP_ADDRESS + MESSAGE_ENTRY * 2
    bl printText
    pop {pc}

; Writes the score at r0 to the map entry at r1.
drawScore:
    ldrb r0, [r0]
    mov r2, #1
    b printNumber
    pool
`;

const link = `
IRQ_SERIAL = 1 << 7
SIO_MULTIPLAYER = $6003         ; at 115,200 baud, with the interrupt
SIO_IS_CHILD = $04
SIO_ALL_READY = $08
SIO_START = $80
; A packet is the ten buttons below a marker that an unplugged cable's $FFFF lacks.
PACKET_MARKER = $5400
PACKET_MARKER_MASK = $FC00

ram
message:        ds 4            ; also the game's state: a match is on while this is playMessage
silentFrames:   ds 4
endram

${beginArmRoutine('openLink')}
    ldr r0, =REG_SIOCNT
    mov r1, #0
    strh r1, [r0, #REG_RCNT - REG_SIOCNT]
    ldr r1, =SIO_MULTIPLAYER
    strh r1, [r0]
    mov r1, #IRQ_VBLANK | IRQ_SERIAL
    strh r1, [r0, #REG_IE - REG_SIOCNT]
    ldr r0, =unlinkedMessage
    b resetMatch

${beginArmRoutine('updateLink')}
    ldr r0, =joypad
    ldrh r1, [r0]
    orr r1, #PACKET_MARKER
    ldr r0, =REG_SIOCNT
    strh r1, [r0, #REG_SIOMLT_SEND - REG_SIOCNT]
    ldrh r1, [r0]
    and r2, r1, #SIO_IS_CHILD | SIO_ALL_READY
    cmp r2, #SIO_ALL_READY
    orreq r1, #SIO_START
    strheq r1, [r0]
    ldr r0, =silentFrames
    ldr r1, [r0]
    add r1, #1
    str r1, [r0]
    cmp r1, #TIMEOUT_FRAMES
    bxlo lr
    ldr r0, =unlinkedMessage
    b setMessage

; Each transfer is one step of the match, which both machines compute from the same two packets.
onInterrupt:
    tst r0, #IRQ_SERIAL
    bxeq lr
    ldr r2, =REG_SIOMULTI0
    ldrh r0, [r2]
    ldrh r1, [r2, #REG_SIOMULTI1 - REG_SIOMULTI0]
    eor r2, r0, #PACKET_MARKER
    eor r3, r1, #PACKET_MARKER
    orr r2, r3
    ands r3, r2, #PACKET_MARKER_MASK
    bxne lr
    ldr r12, =message
    str r3, [r12, #silentFrames - message]
    ldr r3, [r12]
    ldr r12, =playMessage
    cmp r3, r12
    beq stepMatch
    mov r0, r12
    tst r2, #PAD_START
    bne resetMatch
    ldr r0, =unlinkedMessage
    cmp r3, r0
    bxne lr
    ldr r0, =startMessage
    b setMessage
    pool
`;

const match = `
ram
firstX:         ds 1
firstY:         ds 1
firstScore:     ds 2
secondX:        ds 1
secondY:        ds 1
secondScore:    ds 2
coinPointer:    ds 4
endram

; Puts the players at their starting positions, and shows the message at r0.
resetMatch:
    ldr r12, =firstX
    ldr r1, =START_Y << 8 | START_X
    ldr r2, =START_Y << 8 | (MAX_X - START_X)
    ldr r3, =coinPositions
    stmia r12, {r1-r3}
setMessage:
    ldr r1, =message
    str r0, [r1]
    bx lr

; Moves the first player by the buttons in r0, and the second by those in r1.
stepMatch:
    push {r1, lr}
    ldr r1, =firstX
    ldr r12, =firstWinMessage
    bl stepPlayer
    pop {r0, lr}
    ldr r1, =message
    ldr r1, [r1]
    cmp r1, r12
    bxeq lr
    ldr r1, =secondX
    ldr r12, =secondWinMessage
; Moves the player at r1 by the buttons in r0, and takes the coin if it is in reach. A win shows the message at r12.
stepPlayer:
    ldrb r2, [r1]
    tst r0, #PAD_RIGHT
    cmpne r2, #MAX_X
    addne r2, #1
    tst r0, #PAD_LEFT
    cmpne r2, #0
    subne r2, #1
    strb r2, [r1]
    ldrb r3, [r1, #firstY - firstX]
    tst r0, #PAD_DOWN
    cmpne r3, #MAX_Y
    addne r3, #1
    tst r0, #PAD_UP
    cmpne r3, #MIN_Y
    subne r3, #1
    strb r3, [r1, #firstY - firstX]
    ldr r0, =coinPointer
    ldr r0, [r0]
    ldrh r0, [r0]
    sub r3, r3, r0, lsr #8
    and r0, #$FF
    sub r2, r0
    add r2, #COIN_REACH
    add r3, #COIN_REACH
    cmp r2, #COIN_REACH * 2
    cmpls r3, #COIN_REACH * 2
    bxhi lr
    ldrb r2, [r1, #firstScore - firstX]
    add r2, #1
    strb r2, [r1, #firstScore - firstX]
    cmp r2, #WINNING_SCORE
    moveq r0, r12
    beq setMessage
    ldr r0, =coinPointer
    ldr r1, [r0]
    add r1, #2
    str r1, [r0]
    bx lr
    pool
`;

const sprites = `
OBJ_HIDDEN = $0200
OBJ_8X16 = $8000
OBJ_16X16 = $4000
OBJ_FLIP_X = $1000
OBJ_PALETTE_SHIFT = 12

${beginArmRoutine('hideSprites')}
    ldr r0, =shadowOam
    mov r1, #OBJ_HIDDEN
    mov r2, #OAM_BYTE_LENGTH
.previous:
    subs r2, #8
    strh r1, [r0, r2]
    bne .previous
    bx lr

${beginArmRoutine('drawSprites')}
    push {lr}
    ldr r12, =shadowOam
    ldr r0, =firstX
    mov r1, #OBJ_16X16
    mov r2, #HERO_TILE
    bl drawHero
    ldr r0, =secondX
    mov r1, #OBJ_16X16 | OBJ_FLIP_X
    ldr r2, =1 << OBJ_PALETTE_SHIFT | HERO_TILE
    bl drawHero
    pop {lr}
    ldr r0, =frameCount
    ldr r0, [r0]
    and r0, #0b11000            ; a picture lasts eight frames and has two tiles
    ldr r2, =2 << OBJ_PALETTE_SHIFT | COIN_TILE
    add r2, r2, r0, lsr #2
    ldr r0, =coinPointer
    ldr r0, [r0]
    ldrh r0, [r0]
    ldr r1, =(OBJ_8X16 | COIN_SPRITE_OFFSET) << 8 | COIN_SPRITE_OFFSET
    add r0, r1
    mov r1, #0
    b addSprite

; Draws the player at r0, with the attributes r1 and r2.
drawHero:
    ldrh r0, [r0]
    add r3, r0, r0, lsr #8
    and r3, #0b100              ; the next frame of four tiles, every four pixels
    add r2, r3
; Writes the OAM entry at r12 from r0 ((shape | y) << 8 | x), r1 (size and flip) and r2 (palette and tile).
addSprite:
    lsr r3, r0, #8
    strh r3, [r12], #2
    and r0, #$FF
    orr r1, r0
    strh r1, [r12], #2
    strh r2, [r12], #4
    bx lr
    pool
`;

/** The parent starts one multiplayer transfer a frame. */
export const GBA_PROGRAM = {main, link, match, sprites};
