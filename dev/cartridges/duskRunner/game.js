import {beginArmRoutine} from '../gba/runtime.js';

export const main = `
; r7 always holds IWRAM. Byte variables must be within 32 bytes of it, which is the reach of a Thumb offset.
ram
frameCount:     ds 4
coins:          ds 1
align 2
savedTotal:     ds 2
playerX:        ds 2
playerYFraction: ds 1
playerY:        ds 1            ; the screen line under the hero's feet
verticalSpeed:  ds 4
jumpCount:      ds 1
isAirborne:     ds 1
isFacingLeft:   ds 1
nightfall:      ds 1            ; how many lines the sun and the sky have sunk
stepTimer:      ds 1
stepIndex:      ds 1
chimeTimer:     ds 1
align 2
groundScroll:   ds 2
coinTimers:     ds COIN_COUNT   ; 0 until collected, then counts up to SPARKLE_FRAME_COUNT
endram

thumb
main:
    ldr r7, =IWRAM
    ldr r0, =PLAYER_START_X
    strh r0, [r7, #playerX - IWRAM]
    mov r0, #GROUND_Y
    strb r0, [r7, #playerY - IWRAM]
    bl loadBackground
    bl loadSprites
    bl loadScore
    bl startSound
.nextFrame:
    ldr r0, [r7, #frameCount - IWRAM]
    add r0, #1
    str r0, [r7, #frameCount - IWRAM]
    bl readJoypad
    bl movePlayer
    bl updateNightfall
    bl collectCoins
    bl addCoinsToScore
    bl drawSprites
    bl waitForVBlank
    bl updateSound
    bl copyShadowOam
    bl showBackground
    bl drawScore
    b .nextFrame
    pool
`;

export const player = `
WALK_SPEED = 1
DASH_SPEED = 3

thumb
movePlayer:
    push {lr}
    bl stepSideways
    bl startJump
    bl findFloor
    bl applyGravity
    pop {pc}

; R dashes in the direction that the hero faces.
stepSideways:
    ldrh r0, [r7, #joypad - IWRAM]
    mov r1, #0
    mov r2, #PAD_RIGHT | PAD_LEFT
    and r2, r0
    beq .checkDash
    mov r1, #WALK_SPEED
    lsr r2, #5                  ; leaves the bit of PAD_LEFT
    strb r2, [r7, #isFacingLeft - IWRAM]
.checkDash:
    ldr r2, =PAD_R
    tst r0, r2
    beq .checkDirection
    mov r1, #DASH_SPEED
.checkDirection:
    ldrb r2, [r7, #isFacingLeft - IWRAM]
    cmp r2, #0
    beq .step
    neg r1, r1
.step:
    ldrh r0, [r7, #playerX - IWRAM]
    add r0, r1
    strh r0, [r7, #playerX - IWRAM]
    bx lr

startJump:
    push {lr}
    ldrh r0, [r7, #joypadPressed - IWRAM]
    mov r1, #PAD_A
    tst r0, r1
    beq .done
    ldrb r0, [r7, #isAirborne - IWRAM]
    cmp r0, #0
    bne .done
    ldr r0, =-JUMP_SPEED
    str r0, [r7, #verticalSpeed - IWRAM]
    ldrb r0, [r7, #jumpCount - IWRAM]
    add r0, #1
    strb r0, [r7, #jumpCount - IWRAM]
    bl playJumpEffect
.done:
    pop {pc}

; r0 is the y of the floor.
applyGravity:
    ldr r1, [r7, #verticalSpeed - IWRAM]
    add r1, #GRAVITY
    ldrh r2, [r7, #playerYFraction - IWRAM]
    add r2, r1
    mov r3, #1
    lsl r0, #8
    cmp r2, r0
    blt .store
    mov r1, #0
    mov r2, r0
    mov r3, #0
.store:
    str r1, [r7, #verticalSpeed - IWRAM]
    strh r2, [r7, #playerYFraction - IWRAM]
    strb r3, [r7, #isAirborne - IWRAM]
    bx lr
    pool

; Returns the y of the highest surface under the hero's feet in r0.
${beginArmRoutine('findFloor')}
    push {r4, r5, lr}
    ldr r4, =platformTable
    mov r5, #PLATFORM_COUNT
    ldrb r2, [r7, #playerY - IWRAM]
    mov r3, #GROUND_Y
.nextPlatform:
    bl readLevelObject
    rsb r0, r0, #HERO_SIZE * 3 / 4
    cmp r0, #PLATFORM_WIDTH + HERO_SIZE / 2 - 1
    cmpls r2, r1
    cmpls r1, r3
    movls r3, r1
    subs r5, #1
    bne .nextPlatform
    mov r0, r3
    pop {r4, r5, lr}
    bx lr

; Reads the level table entry at r4 and advances r4. Returns its signed x distance from the hero in r0, and its screen y in r1.
readLevelObject:
    ldrh r0, [r4], #2
    ldrh r1, [r7, #playerX - IWRAM]
    sub r0, r1
    add r0, #LEVEL_WIDTH / 2
    ldr r1, =LEVEL_WIDTH - 1
    and r0, r1
    sub r0, #LEVEL_WIDTH / 2
    ldrh r1, [r4], #2
    bx lr
    pool
`;

export const coins = `
RESPAWN_DISTANCE = LEVEL_WIDTH / 4

; Advances the coin timers, and returns the number of coins that the hero has just touched in r0.
${beginArmRoutine('collectCoins')}
    push {r4-r6, lr}
    ldr r4, =coinTable
    ldr r5, =coinTimers
    mov r6, #0
.nextCoin:
    bl readLevelObject
    ldrb r2, [r5]
    cmp r0, #RESPAWN_DISTANCE
    movge r2, #0
    cmp r2, #0
    beq .checkTouch
    cmp r2, #SPARKLE_FRAME_COUNT
    addlo r2, #1
    b .store
.checkTouch:
    ldrb r3, [r7, #playerY - IWRAM]
    sub r1, r3, r1
    rsb r0, r0, #HERO_SIZE - 1
    cmp r0, #HERO_SIZE + COIN_SIZE - 1
    cmplo r1, #HERO_SIZE + COIN_SIZE
    movlo r2, #1
    addlo r6, #1
.store:
    strb r2, [r5], #1
    ldr r0, =coinTable.end
    cmp r4, r0
    bne .nextCoin
    mov r0, r6
    pop {r4-r6, lr}
    bx lr
    pool
`;

export const score = `
COIN_DIGIT_COUNT = 3
TOTAL_DIGIT_COUNT = 5
COIN_TEXT_ADDRESS = BG0_MAP + (32 + 2) * 2
TOTAL_TEXT_ADDRESS = BG0_MAP + (32 + 24) * 2

; The battery save is this signature, then the 16-bit total. SRAM has an 8-bit bus.
SAVE_SIGNATURE = 'C' | 'W' << 8
SAVE_BYTE_LENGTH = 4

thumb
loadScore:
    push {lr}
    ldr r0, =totalLabel
    ldr r1, =TOTAL_TEXT_ADDRESS - 2
    bl printText
    ldr r1, =SRAM
    mov r2, #SAVE_BYTE_LENGTH - 1
.previousByte:
    ldrb r3, [r1, r2]
    lsl r0, #8
    orr r0, r3
    sub r2, #1
    bpl .previousByte
    ldr r1, =SAVE_SIGNATURE << 16
    lsl r2, r0, #16
    cmp r1, r2
    bne .done
    lsr r0, #16
    strh r0, [r7, #savedTotal - IWRAM]
.done:
    pop {pc}

; r0 is the number of coins.
addCoinsToScore:
    push {lr}
    cmp r0, #0
    beq .done
    ldrb r1, [r7, #coins - IWRAM]
    add r1, r0
    strb r1, [r7, #coins - IWRAM]
    ldrh r1, [r7, #savedTotal - IWRAM]
    add r0, r1
    strh r0, [r7, #savedTotal - IWRAM]
    bl writeSave
    bl playChime
.done:
    pop {pc}

; r0 is the total.
writeSave:
    lsl r0, #16
    ldr r1, =SAVE_SIGNATURE
    orr r0, r1
    ldr r1, =SRAM
    mov r2, #0
.nextByte:
    strb r0, [r1, r2]
    lsr r0, #8
    add r2, #1
    cmp r2, #SAVE_BYTE_LENGTH
    bne .nextByte
    bx lr

drawScore:
    push {lr}
    ldrb r0, [r7, #coins - IWRAM]
    ldr r1, =COIN_TEXT_ADDRESS
    mov r2, #COIN_DIGIT_COUNT
    bl printNumber
    ldrh r0, [r7, #savedTotal - IWRAM]
    ldr r1, =TOTAL_TEXT_ADDRESS
    mov r2, #TOTAL_DIGIT_COUNT
    bl printNumber
    pop {pc}
    pool

totalLabel:
    db "*", 0
`;
