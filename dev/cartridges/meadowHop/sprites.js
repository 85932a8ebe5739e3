import {copyBinary} from '../gb/runtime.js';

export const sprites = `
HERO_PALETTE = 0
COIN_PALETTE = 1
PLATFORM_PALETTE = 2
SUN_PALETTE = 3
MONOCHROME_SPRITE_SHADES = 0b11010000
MONOCHROME_SUN_SHADES = 0b01000100

OAM_ENTRY_LENGTH = 4
SPRITE_WIDTH = 8
SPRITE_HEIGHT = 16
SCREEN_WIDTH = 160
HERO_FRAME_TILE_COUNT = 4
HERO_RUN_TILE = HERO_TILE + HERO_FRAME_TILE_COUNT
HERO_JUMP_TILE = HERO_TILE + 3 * HERO_FRAME_TILE_COUNT
SUN_VIEW_X = VIEW_MARGIN + 114
SUN_Y = 18

ram
shadowOamOffset: ds 1
endram

loadSprites:
    ${copyBinary('spriteTiles', 'VRAM')}
    ld a, MONOCHROME_SPRITE_SHADES
    ldh [rOBP0], a
    ld a, MONOCHROME_SUN_SHADES
    ldh [rOBP1], a
    ld hl, spritePalettes
    ld b, spritePalettes.end - spritePalettes
    ld c, low(rOCPS)
    call loadPalettes
    jp copyShadowOam

; A sprite whose y is 0 is above the screen.
clearSprites:
    ld h, high(shadowOam)
    ld a, [shadowOamOffset]
.previousSprite:
    sub OAM_ENTRY_LENGTH
    ret c
    ld [shadowOamOffset], a
    ld l, a
    ld [hl], 0
    jr .previousSprite

; Adds a sprite at screen y b and view x c, with tile d and attributes e, if it is on screen and there is room. Changes hl.
addSprite:
    ld a, [shadowOamOffset]
    cp OAM_BYTE_LENGTH
    ret nc
    ld l, a
    ld h, high(shadowOam)
    ld a, c
    sub VIEW_MARGIN - SPRITE_WIDTH
    cp SCREEN_WIDTH + SPRITE_WIDTH
    ret nc
    push af
    ld a, b
    add SPRITE_HEIGHT
    ld [hl+], a
    pop af
    ld [hl+], a
    ld a, d
    ld [hl+], a
    ld a, e
    ld [hl+], a
    ld a, l
    ld [shadowOamOffset], a
    ret

; As addSprite, for a row of a sprites with consecutive tiles. A flipped row runs leftwards. Advances c and d.
addSpriteRow:
    push af
    call addSprite
    inc d
    inc d
    ld a, e
    and OBJ_FLIP_X
    ld a, SPRITE_WIDTH
    jr z, .advance
    ld a, -SPRITE_WIDTH
.advance:
    add c
    ld c, a
    pop af
    dec a
    jr nz, addSpriteRow
    ret

drawHero:
    call getHeroTile
    ld a, [playerY]
    sub HERO_SIZE
    ld b, a
    ld c, HERO_VIEW_X
    ld a, [heroAttributes]
    ld e, a
    and OBJ_FLIP_X
    jr z, .draw
    ld c, HERO_VIEW_X + SPRITE_WIDTH
.draw:
    ld a, HERO_SIZE / SPRITE_WIDTH
    jr addSpriteRow

; Returns the first tile of the hero's current picture in d.
getHeroTile:
    ld d, HERO_JUMP_TILE
    ld a, [isAirborne]
    or a
    ret nz
    ld d, HERO_TILE
    ld a, [joypad]
    and PAD_RIGHT | PAD_LEFT
    ret z
    ld d, HERO_RUN_TILE
    ld a, [playerX]
    bit 3, a
    ret z
    ld d, HERO_RUN_TILE + HERO_FRAME_TILE_COUNT
    ret

drawPlatforms:
    ld hl, platformTable
    ld a, PLATFORM_COUNT
.nextPlatform:
    push af
    call readLevelObject
    push hl
    ld d, PLATFORM_TILE
    ld e, PLATFORM_PALETTE
    ld a, PLATFORM_WIDTH / SPRITE_WIDTH
    call z, addSpriteRow
    pop hl
    pop af
    dec a
    jr nz, .nextPlatform
    ret

; Draws the coin beside the score, and the sun.
drawFixedSprites:
    ld b, 7
    ld c, VIEW_MARGIN + 6
    ld d, COIN_TILE
    ld e, COIN_PALETTE
    call addSprite
    ld d, SUN_TILE
    ld e, SUN_PALETTE | OBJ_PALETTE_1 | OBJ_BEHIND_BG
    ld b, SUN_Y
    call .drawSunHalf
    ld b, SUN_Y + SPRITE_HEIGHT
.drawSunHalf:
    ld c, SUN_VIEW_X
    ld a, 4
    jr addSpriteRow
`;
