export const main = `
ram
frameCount:     ds 4
endram

main:
    call loadBackground
    call loadSprites
    call loadScore
    call resetPlayer
    call startSound
    ld a, UNREACHED_LINE
    ldh [rLYC], a
    ld a, STAT_LYC_IRQ
    ldh [rSTAT], a
    ld a, IRQ_VBLANK | IRQ_STAT
    ldh [rIE], a
    call scrollBackground       ; the first stripe turns the screen on
    xor a
    ldh [rIF], a
    ei
.nextFrame:
    call countFrame
    call readJoypad
    call movePlayer
    call updateMusic
    call clearSprites
    call drawHero
    call updateCoins
    call drawPlatforms
    call drawFixedSprites
    call formatScore
    call waitForVBlank
    call copyShadowOam
    call drawScore
    call scrollBackground
    jr .nextFrame

countFrame:
    ld hl, frameCount
    ld b, 4
.carry:
    inc [hl]
    ret nz
    inc hl
    dec b
    jr nz, .carry
    ret
`;

export const player = `
HERO_SCREEN_X = 48
; A view x is a screen x plus this margin, so that it stays positive while an object leaves on the left.
VIEW_MARGIN = PLATFORM_WIDTH
HERO_VIEW_X = HERO_SCREEN_X + VIEW_MARGIN

ram
playerX:        ds 2
playerYFraction: ds 1
playerY:        ds 1            ; the screen line under the hero's feet
verticalSpeed:  ds 2
floorY:         ds 1
isAirborne:     ds 1
heroAttributes: ds 1
jumpCount:      ds 1
endram

resetPlayer:
    ld a, high(PLAYER_START_X)
    ld [playerX + 1], a
    ld a, GROUND_Y
    ld [playerY], a
    ret

movePlayer:
    call stepSideways
    ld a, [joypad]
    and PAD_B
    call nz, stepSideways
    ld a, [joypadPressed]
    and PAD_A
    call nz, startJump
    call findFloor
    jp applyGravity

stepSideways:
    ld a, [joypad]
    and PAD_RIGHT | PAD_LEFT
    ret z
    and PAD_RIGHT
    ld de, 1
    ld a, HERO_PALETTE
    jr nz, .step
    ld de, -1
    ld a, HERO_PALETTE | OBJ_FLIP_X
.step:
    ld [heroAttributes], a
    ld hl, playerX
    jr addToWord

; Adds de to the 16-bit variable at hl, and returns the sum in de.
addToWord:
    ld a, [hl]
    add e
    ld [hl+], a
    ld e, a
    ld a, [hl]
    adc d
    ld [hl], a
    ld d, a
    ret

startJump:
    ld a, [isAirborne]
    or a
    ret nz
    ld hl, jumpCount
    inc [hl]
    ld hl, verticalSpeed
    ld de, -JUMP_SPEED
    call addToWord
    ld hl, jumpEffect
    jp playEffect

applyGravity:
    ld hl, verticalSpeed
    ld de, GRAVITY
    call addToWord
    ld hl, playerYFraction
    call addToWord
    ld hl, isAirborne
    ld [hl], 1
    ld a, [floorY]
    ld b, a
    ld a, d
    cp b
    ret c
    ld a, b
    ld [playerY], a
    xor a
    ld [isAirborne], a
    ld [playerYFraction], a
    ld [verticalSpeed], a
    ld [verticalSpeed + 1], a
    ret

; Sets floorY to the highest surface under the hero's feet.
findFloor:
    ld a, GROUND_Y
    ld [floorY], a
    ld hl, platformTable
    ld e, PLATFORM_COUNT
.nextPlatform:
    call readLevelObject
    jr nz, .skip
    ld a, HERO_VIEW_X + HERO_SIZE * 3 / 4
    sub c
    cp PLATFORM_WIDTH + HERO_SIZE / 2
    jr nc, .skip
    ld a, [playerY]
    dec a
    cp b
    jr nc, .skip
    ld a, [floorY]
    cp b
    jr c, .skip
    ld a, b
    ld [floorY], a
.skip:
    dec e
    jr nz, .nextPlatform
    ret

; Reads the level table entry at hl and advances hl. Returns its screen y in b, and its view x in a (high) and c (low).
; The zero flag is set if the high byte is 0.
readLevelObject:
    push de
    ld a, [playerX]
    sub HERO_VIEW_X
    ld e, a
    ld a, [playerX + 1]
    sbc 0
    ld d, a
    ld a, [hl+]
    sub e
    ld c, a
    ld a, [hl+]
    sbc d
    ld b, [hl]
    inc hl
    inc hl
    pop de
    and high(LEVEL_WIDTH - 1)
    ret
`;

export const coins = `
; The high byte of the view x of the part of the level that is furthest from the hero.
RESPAWN_PAGE = high(LEVEL_WIDTH / 2)

ram
coinTimers:     ds COIN_COUNT   ; 0 until collected, then counts up to SPARKLE_FRAME_COUNT
endram

updateCoins:
    ld hl, coinTable
    ld de, coinTimers
.nextCoin:
    call readLevelObject
    push hl
    push de
    ld h, d
    ld l, e
    call updateCoin
    pop de
    pop hl
    inc de
    ld a, e
    cp low(coinTimers + COIN_COUNT)
    jr nz, .nextCoin
    ret

; hl is the coin's timer, and a, b and c come from readLevelObject.
updateCoin:
    or a
    jr z, .nearby
    cp RESPAWN_PAGE
    ret nz
    ld [hl], 0
    ret
.nearby:
    ld a, [hl]
    or a
    jr nz, .sparkle
    ld a, HERO_VIEW_X + HERO_SIZE - 1
    sub c
    cp HERO_SIZE + COIN_SIZE - 1
    jr nc, .spin
    ld a, [playerY]
    sub b
    cp HERO_SIZE + COIN_SIZE
    jr nc, .spin
    inc [hl]
    call addCoinToScore
    ld hl, coinEffect
    jp playEffect
.spin:
    ld a, [frameCount]
    ld d, COIN_TILE
    jr .draw
.sparkle:
    cp SPARKLE_FRAME_COUNT
    ret z
    inc [hl]
    ld d, SPARKLE_TILE
.draw:
    and 0b11000                 ; a picture lasts eight frames and has two tiles
    rrca
    rrca
    add d
    ld d, a
    ld e, COIN_PALETTE
    jp addSprite
`;

export const score = `
COIN_DIGIT_COUNT = 3
TOTAL_DIGIT_COUNT = 5
COIN_TEXT_ADDRESS = TILE_MAP_0 + 32 + 2
TOTAL_TEXT_ADDRESS = TILE_MAP_0 + 32 + 14

; The battery save is this signature, then the 16-bit total.
SAVE_SIGNATURE = 'C' | 'W' << 8

ram
coins:          ds 1
savedTotal:     ds 2
scoreTiles:     ds COIN_DIGIT_COUNT + TOTAL_DIGIT_COUNT
endram

loadScore:
    ld hl, .totalLabel
    ld de, TOTAL_TEXT_ADDRESS - 1
    call printText
    call openSave
    ld a, [hl+]
    cp low(SAVE_SIGNATURE)
    jr nz, closeSave
    ld a, [hl+]
    cp high(SAVE_SIGNATURE)
    jr nz, closeSave
    ld de, savedTotal
    ld bc, 2
    call copyMemory
    jr closeSave
.totalLabel:
    db "*", 0

addCoinToScore:
    ld hl, coins
    inc [hl]
    ld hl, savedTotal
    ld de, 1
    call addToWord
    call openSave
    ld a, low(SAVE_SIGNATURE)
    ld [hl+], a
    ld a, high(SAVE_SIGNATURE)
    ld [hl+], a
    ld a, e
    ld [hl+], a
    ld [hl], d
    jr closeSave

; Enables cartridge RAM and returns its address in hl.
openSave:
    ld a, MBC_RAM_ENABLE_KEY
    ld [MBC_RAM_ENABLE], a
    ld hl, SRAM
    ret

closeSave:
    xor a
    ld [MBC_RAM_ENABLE], a
    ret

; Division is too slow for the vertical blank, so the digits are prepared in work RAM.
formatScore:
    ld de, scoreTiles
    ld a, [coins]
    ld l, a
    ld h, 0
    ld b, COIN_DIGIT_COUNT
    call printNumber
    ld hl, savedTotal
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    ld b, TOTAL_DIGIT_COUNT
    jp printNumber

drawScore:
    ld hl, scoreTiles
    ld de, COIN_TEXT_ADDRESS
    ld bc, COIN_DIGIT_COUNT
    call copyMemory
    ld de, TOTAL_TEXT_ADDRESS
    ld bc, TOTAL_DIGIT_COUNT
    jp copyMemory
`;
