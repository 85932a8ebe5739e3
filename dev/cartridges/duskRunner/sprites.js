import {beginArmRoutine, copyBinary} from '../gba/runtime.js';

export const sprites = `
; Bits of attributes 0 and 1, taken as one word.
OBJ_HIDDEN = 1 << 9
OBJ_SEMI_TRANSPARENT = 1 << 10
OBJ_FLIP_X = 1 << 28
OBJ_8X16 = 2 << 14
OBJ_16X16 = 1 << 30
OBJ_32X16 = 1 << 14 | 2 << 30
OBJ_32X32 = 2 << 30
OBJ_32X8 = 1 << 14 | 1 << 30
OBJ_64X64 = 3 << 30

; Bits of attribute 2.
BEHIND_SCENERY = 3 << 10
HERO_PALETTE = 0 << 12
COIN_PALETTE = 1 << 12
PLATFORM_PALETTE = 2 << 12
SKY_PALETTE = 3 << 12

OAM_ENTRY_LENGTH = 8
SCREEN_WIDTH = 240
MAXIMUM_SPRITE_WIDTH = 64
HERO_SCREEN_X = 72
HERO_FRAME_TILE_COUNT = 4
TRAIL_SPACING = 9
SUN_X = 160
SUN_Y = 52
GLOW_MARGIN = 16
CLOUD_HALF_WIDTH = 32

thumb
loadSprites:
    push {lr}
    ${copyBinary('spriteTiles', 'OBJ_VRAM')}
    ${copyBinary('spritePalettes', 'OBJ_PALETTE_RAM')}
    pop {pc}
    pool

; Fills shadowOam from front to back. In the routines below, r6 points to its next entry and r4 and r5 are free.
${beginArmRoutine('drawSprites')}
    push {r4-r6, lr}
    ldr r6, =shadowOam
    bl drawHero
    bl drawScoreCoin
    bl drawCoins
    bl drawPlatforms
    bl drawClouds
    bl drawSun
    ldr r0, =shadowOam + OAM_BYTE_LENGTH
    mov r1, #OBJ_HIDDEN
.hideNext:
    str r1, [r6], #OAM_ENTRY_LENGTH
    cmp r6, r0
    blo .hideNext
    pop {r4-r6, lr}
    bx lr

; Adds a sprite at screen x r0 and y r1, with shape and flags r2 and attribute 2 in r3, if it is on screen. Changes r12.
addSprite:
    add r12, r0, #MAXIMUM_SPRITE_WIDTH
    cmp r12, #SCREEN_WIDTH + MAXIMUM_SPRITE_WIDTH
    bxhs lr
    lsl r12, r0, #32 - 9        ; x has nine bits
    orr r12, r2, r12, lsr #16 - 9
    orr r12, r1
    str r12, [r6], #4
    str r3, [r6], #4
    bx lr

drawHero:
    push {lr}
    bl getHeroTile
    mov r0, #HERO_SCREEN_X
    ldrb r1, [r7, #playerY - IWRAM]
    sub r1, #HERO_SIZE
    mov r2, #OBJ_16X16
    ldrb r4, [r7, #isFacingLeft - IWRAM]
    cmp r4, #0
    orrne r2, #OBJ_FLIP_X
    mov r4, #TRAIL_SPACING
    rsbeq r4, r4, #0
    bl addSprite
    ldrh r5, [r7, #joypad - IWRAM]
    tst r5, #PAD_R
    popeq {pc}
    orr r2, #OBJ_SEMI_TRANSPARENT
    add r0, r4
    bl addSprite
    add r0, r4
    bl addSprite
    pop {pc}

; Returns attribute 2 for the hero's current picture in r3.
getHeroTile:
    mov r3, #HERO_PALETTE | HERO_TILE
    ldrb r0, [r7, #isAirborne - IWRAM]
    cmp r0, #0
    addne r3, #3 * HERO_FRAME_TILE_COUNT
    bxne lr
    ldrh r0, [r7, #joypad - IWRAM]
    tst r0, #PAD_RIGHT | PAD_LEFT | PAD_R
    bxeq lr
    ldrh r0, [r7, #playerX - IWRAM]
    tst r0, #8
    addeq r3, #HERO_FRAME_TILE_COUNT
    addne r3, #2 * HERO_FRAME_TILE_COUNT
    bx lr

drawScoreCoin:
    mov r0, #6
    mov r1, #7
    mov r2, #OBJ_8X16
    ldr r3, =COIN_PALETTE | COIN_TILE
    b addSprite

drawCoins:
    push {lr}
    ldr r4, =coinTable
    ldr r5, =coinTimers
.nextCoin:
    bl readLevelObject
    add r0, #HERO_SCREEN_X
    ldrb r2, [r5], #1
    movs r12, r2
    ldreq r12, [r7, #frameCount - IWRAM]
    ldreq r3, =COIN_PALETTE | COIN_TILE
    ldrne r3, =COIN_PALETTE | SPARKLE_TILE
    and r12, #0b11000           ; a picture lasts eight frames and has two tiles
    add r3, r3, r12, lsr #2
    cmp r2, #SPARKLE_FRAME_COUNT
    mov r2, #OBJ_8X16
    bllo addSprite
    ldr r0, =coinTable.end
    cmp r4, r0
    bne .nextCoin
    pop {pc}

drawPlatforms:
    push {lr}
    ldr r2, =OBJ_32X16
    ldr r3, =PLATFORM_PALETTE | PLATFORM_TILE
    ldr r4, =platformTable
    mov r5, #PLATFORM_COUNT
.nextPlatform:
    bl readLevelObject
    add r0, #HERO_SCREEN_X
    bl addSprite
    subs r5, #1
    bne .nextPlatform
    pop {pc}

drawClouds:
    push {lr}
    ldr r2, =OBJ_32X8 | OBJ_SEMI_TRANSPARENT
    adr r4, cloudTable
    ldr r0, [r7, #frameCount - IWRAM]
    ldrh r5, [r7, #playerX - IWRAM]
    add r5, r0
.nextCloud:
    ldmia r4!, {r0, r1}
    sub r0, r0, r5, lsr #4
    lsl r0, #32 - 9             ; wraps to -256..255
    asr r0, #32 - 9
    ldr r3, =SKY_PALETTE | BEHIND_SCENERY | CLOUD_TILE
    bl addSprite
    add r0, #CLOUD_HALF_WIDTH
    add r3, #CLOUD_HALF_WIDTH / 8
    bl addSprite
    adr r0, cloudTable.end
    cmp r4, r0
    bne .nextCloud
    pop {pc}

cloudTable:
    dd 14, 38, 118, 56, 196, 30, 290, 48, 372, 26, 440, 58
.end:

drawSun:
    push {lr}
    mov r0, #SUN_X
    ldrb r1, [r7, #nightfall - IWRAM]
    add r1, #SUN_Y
    mov r2, #OBJ_32X32
    ldr r3, =SKY_PALETTE | BEHIND_SCENERY | SUN_TILE
    bl addSprite
    sub r0, #GLOW_MARGIN
    sub r1, #GLOW_MARGIN
    ldr r2, =OBJ_64X64 | OBJ_SEMI_TRANSPARENT
    ldr r3, =SKY_PALETTE | BEHIND_SCENERY | GLOW_TILE
    bl addSprite
    pop {pc}
    pool
`;
