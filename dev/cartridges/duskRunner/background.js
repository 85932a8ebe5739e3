import {copyBinary} from '../gba/runtime.js';
import {paintBitmap} from '../graphics/bitmap.js';
import {encodeGradientColor, encodePalettes} from '../graphics/color.js';
import {createFontTiles} from '../graphics/font.js';
import {buildTileMaps, encodeGbaTiles} from '../graphics/tiles.js';
import {LAYER_WIDTH} from '../sideScroller/landscape.js';
import {HORIZON_Y, LAYER_PAINTERS, NIGHT_COLORS, SCENERY_PALETTE, SKY_COLORS} from './scenery.js';

const SCREEN_HEIGHT = 160;
const MAXIMUM_NIGHTFALL = 56;
// The blanking period of the last line also transfers a color, and the table is copied in words.
const SKY_COLOR_COUNT = MAXIMUM_NIGHTFALL + SCREEN_HEIGHT + 2;
const TILE_LIMIT = 1024;
const SCREEN_BLOCK_ENTRY_COUNT = 1024;

const encodeSkyColor = (y) => (y < 0 ? encodeGradientColor(NIGHT_COLORS, 1 + y / MAXIMUM_NIGHTFALL) : encodeGradientColor(SKY_COLORS, y / HORIZON_Y));

export const buildBackgroundBinaries = () => {
    const bitmaps = LAYER_PAINTERS.map((paint) => paintBitmap(LAYER_WIDTH, SCREEN_HEIGHT, paint));
    const {tiles, maps} = buildTileMaps(bitmaps, TILE_LIMIT, createFontTiles());
    const layerMaps = new Uint16Array(maps.length * SCREEN_BLOCK_ENTRY_COUNT);

    maps.forEach((map, index) => layerMaps.set(map, index * SCREEN_BLOCK_ENTRY_COUNT));

    return {
        layerMaps,
        layerTiles: encodeGbaTiles(tiles),
        layerPalette: encodePalettes([SCENERY_PALETTE], 16),
        skyGradient: Uint16Array.from({length: SKY_COLOR_COUNT}, (_, index) => encodeSkyColor(index - MAXIMUM_NIGHTFALL)),
    };
};

export const background = `
FIRST_SCREEN_BLOCK = 28
BG0_MAP = VRAM + FIRST_SCREEN_BLOCK * $800
DISPCNT_ALL_LAYERS = $1F00
DISPCNT_LINEAR_SPRITE_TILES = 1 << 6
BLEND_SCENERY = 0b1110          ; BG1 to BG3
BLEND_BACKDROP = 1 << 5
BLEND_DARKEN = 3 << 6
BLEND_HALF_WEIGHT = 8
MAXIMUM_NIGHTFALL = ${MAXIMUM_NIGHTFALL}

; BG0 holds the stars and the score above this line, and the scrolling ground below it.
SPLIT_LINE = 80

ram
align 4
skyColors:      ds ${SKY_COLOR_COUNT} * 2 ; DMA channel 0 cannot read the cartridge
endram

thumb
loadBackground:
    push {lr}
    ${copyBinary('skyGradient', 'skyColors')}
    ${copyBinary('layerTiles', 'VRAM')}
    ${copyBinary('layerMaps', 'BG0_MAP')}
    ${copyBinary('layerPalette', 'PALETTE_RAM')}
    ${copyBinary('layerControls', 'REG_BG0CNT')}
    ldr r0, =REG_BLDCNT
    ldr r1, =BLEND_SCENERY | BLEND_DARKEN | (BLEND_SCENERY | BLEND_BACKDROP) << 8
    strh r1, [r0]
    ldr r0, =REG_DISPSTAT
    ldr r1, =DISPSTAT_VBLANK_IRQ | DISPSTAT_VCOUNT_IRQ | SPLIT_LINE << 8
    strh r1, [r0]
    ldr r0, =REG_IE
    mov r1, #IRQ_VBLANK | IRQ_VCOUNT
    strh r1, [r0]
    pop {pc}

; The sun sets while L is held, and rises again when it is released.
updateNightfall:
    ldrb r0, [r7, #nightfall - IWRAM]
    ldrh r1, [r7, #joypad - IWRAM]
    ldr r2, =PAD_L
    sub r0, #1
    tst r1, r2
    beq .limit
    add r0, #2
.limit:
    cmp r0, #MAXIMUM_NIGHTFALL
    bhi .done
    strb r0, [r7, #nightfall - IWRAM]
.done:
    bx lr

; Runs in the vertical blank.
showBackground:
    push {lr}
    ldr r0, =REG_DISPCNT
    ldr r1, =DISPCNT_ALL_LAYERS | DISPCNT_LINEAR_SPRITE_TILES
    strh r1, [r0]
    bl scrollLayers
    bl applyNightfall
    ldr r0, =skyColors + MAXIMUM_NIGHTFALL * 2
    ldrb r1, [r7, #nightfall - IWRAM]
    lsl r1, #1
    sub r0, r1
    ldr r1, =PALETTE_RAM
    ldrh r2, [r0]
    strh r2, [r1]
    add r0, #2
    ldr r2, =DMA_ENABLE | DMA_ON_HBLANK | DMA_REPEAT | DMA_FIXED_DESTINATION | 1
    ldr r3, =REG_DMA0SAD
    bl restartDma
    pop {pc}

; Each layer scrolls half as fast as the one in front of it.
scrollLayers:
    ldr r0, =REG_BG0HOFS
    mov r1, #0
    strh r1, [r0]
    ldrh r1, [r7, #playerX - IWRAM]
    strh r1, [r7, #groundScroll - IWRAM]
    lsr r1, #1
    strh r1, [r0, #REG_BG1HOFS - REG_BG0HOFS]
    lsr r1, #1
    strh r1, [r0, #REG_BG2HOFS - REG_BG0HOFS]
    lsr r1, #1
    strh r1, [r0, #REG_BG3HOFS - REG_BG0HOFS]
    bx lr

; Darkens the scenery, and fades the clouds and the sun's glow into the sky.
applyNightfall:
    ldr r0, =REG_BLDALPHA
    ldrb r1, [r7, #nightfall - IWRAM]
    lsr r1, #3
    strh r1, [r0, #REG_BLDY - REG_BLDALPHA]
    mov r2, #BLEND_HALF_WEIGHT
    sub r2, r1
    add r1, #BLEND_HALF_WEIGHT
    lsl r1, #8
    orr r1, r2
    strh r1, [r0]
    bx lr

arm
onInterrupt:
    tst r0, #IRQ_VCOUNT
    bxeq lr
    ldr r0, =groundScroll
    ldrh r0, [r0]
    ldr r1, =REG_BG0HOFS
    strh r0, [r1]
    bx lr
    pool

; The screen block and priority of each layer. Priority 3 is left for the sky's sprites.
layerControls:
    dw (FIRST_SCREEN_BLOCK + 0) << 8 | 1
    dw (FIRST_SCREEN_BLOCK + 1) << 8 | 2
    dw (FIRST_SCREEN_BLOCK + 2) << 8 | 2
    dw (FIRST_SCREEN_BLOCK + 3) << 8 | 2
.end:
`;
