import {copyBinary} from '../gb/runtime.js';
import {paintBitmap} from '../graphics/bitmap.js';
import {encodeColor, encodeGradientColor, encodePalettes} from '../graphics/color.js';
import {createFontTiles} from '../graphics/font.js';
import {TILE_SIZE, buildTileMaps, encodeGbTiles} from '../graphics/tiles.js';
import {LAYER_WIDTH} from '../sideScroller/landscape.js';
import {BANDS, HORIZON_Y, SKY_COLORS} from './scenery.js';

const SCENERY_TILE_LIMIT = 256;
// With signed tile addressing, the tile at $8800 has this index.
const FIRST_SCENERY_TILE = 0x80;
const SKY_STRIPE_HEIGHT = 4;

const getBandTop = (bandIndex) => BANDS.slice(0, bandIndex).reduce((top, {height}) => top + height, 0);

/** Returns a stripe for each band, or for each step of the gradient in a band that shows sky. */
const createStripes = () =>
    BANDS.flatMap(({height, colors}, bandIndex) => {
        const bandTop = getBandTop(bandIndex);

        if (bandTop >= HORIZON_Y) {
            return [{bandIndex, top: bandTop, color: encodeColor(colors[0])}];
        }

        const stripeTops = Array.from({length: height / SKY_STRIPE_HEIGHT}, (_, index) => bandTop + index * SKY_STRIPE_HEIGHT);

        return stripeTops.map((top) => ({bandIndex, top, color: encodeGradientColor(SKY_COLORS, top / HORIZON_Y)}));
    });

/** The fields are in the order in which applyStripe reads them. */
const formatStripe = ({bandIndex, color}, index, stripes) => {
    const {scroll, shades, paint} = BANDS[bandIndex];
    const monochromePalette = shades.reduceRight((palette, shade) => (palette << 2) | shade, 0);
    const nextInterruptLine = index + 1 < stripes.length ? stripes[index + 1].top - 1 : 'UNREACHED_LINE';

    return `
        db PALETTE_AUTO_INCREMENT | ${bandIndex} * 8
        dw ${scroll}, ${color}
        db ${monochromePalette}, ${paint ? 'SCENERY_LCDC' : 'TEXT_LCDC'}, ${nextInterruptLine}`;
};

export const buildBackgroundBinaries = () => {
    const bitmaps = BANDS.filter(({paint}) => paint).map(({height, paint}) => paintBitmap(LAYER_WIDTH, height, paint));
    const {tiles, maps} = buildTileMaps(bitmaps, SCENERY_TILE_LIMIT);

    return {
        fontTiles: encodeGbTiles(createFontTiles()),
        sceneryTiles: encodeGbTiles(tiles),
        sceneryMap: Uint8Array.from(maps.flat(), (tileIndex) => FIRST_SCENERY_TILE + tileIndex),
        attributeMap: BANDS.flatMap(({height}, bandIndex) => new Array((LAYER_WIDTH * height) / TILE_SIZE ** 2).fill(bandIndex)),
        bandPalettes: encodePalettes(
            BANDS.map(({colors}) => colors),
            4,
        ),
    };
};

export const background = `
SCENERY_LCDC = LCDC_ON | LCDC_BG_ON | LCDC_OBJ_ON | LCDC_OBJ_8X16
TEXT_LCDC = SCENERY_LCDC | LCDC_TILES_8000
SCENERY_TILE_ADDRESS = $8800
TEXT_MAP_LENGTH = 2 * 32
UNREACHED_LINE = 255

ram
groundScroll:   ds 1
bushScroll:     ds 1
hillScroll:     ds 1
mountainScroll: ds 1
cloudScroll:    ds 1
scoreScroll:    ds 1            ; stays 0
nextStripe:     ds 2
endram

loadBackground:
    ; Monochrome hardware has no second bank. The attributes go first, so that there the map replaces them.
    ld a, 1
    ldh [rVBK], a
    ${copyBinary('attributeMap', 'TILE_MAP_0')}
    xor a
    ldh [rVBK], a
    ld hl, TILE_MAP_0
    ld bc, TEXT_MAP_LENGTH
    ld d, FONT_FIRST_TILE
    call fillMemory
    ${copyBinary('sceneryMap', 'TILE_MAP_0 + TEXT_MAP_LENGTH')}
    ${copyBinary('sceneryTiles', 'SCENERY_TILE_ADDRESS')}
    ${copyBinary('fontTiles', 'FONT_ADDRESS')}
    ld hl, bandPalettes
    ld b, bandPalettes.end - bandPalettes
    ld c, low(rBCPS)
    jp loadPalettes

; Each layer scrolls half as fast as the one in front of it. The clouds also drift.
scrollBackground:
    ld hl, playerX
    ld a, [hl+]
    ld b, [hl]
    ld hl, groundScroll
    ld c, cloudScroll - groundScroll
.nextLayer:
    ld [hl+], a
    srl b
    rra
    dec c
    jr nz, .nextLayer
    ld b, a
    ld hl, frameCount
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    add hl, hl                  ; four doublings leave frameCount / 16 in h
    add hl, hl
    add hl, hl
    add hl, hl
    ld a, h
    add b
    ld [cloudScroll], a
    ld hl, stripeTable
    jr applyStripe

; Runs on the line above a stripe.
onStat:
    push af
    push bc
    push hl
    ld hl, nextStripe
    ld a, [hl+]
    ld h, [hl]
    ld l, a
    call applyStripe
    pop hl
    pop bc
    pop af
    reti

; Waits for blanking, then applies the stripeTable entry at hl.
applyStripe:
    ld a, [hl+]
    ldh [rBCPS], a
    ld a, [hl+]
    ld c, a
    ld a, [hl+]
    ld b, a
.wait:
    ldh a, [rSTAT]
    and STAT_VRAM_BUSY
    jr nz, .wait
    ld a, [hl+]
    ldh [rBCPD], a
    ld a, [hl+]
    ldh [rBCPD], a
    ld a, [bc]
    ldh [rSCX], a
    ld a, [hl+]
    ldh [rBGP], a
    ld a, [hl+]
    ldh [rLCDC], a
    ld a, [hl+]
    ldh [rLYC], a
    ld a, l
    ld [nextStripe], a
    ld a, h
    ld [nextStripe + 1], a
    ret

stripeTable:
    ${createStripes().map(formatStripe).join('')}
`;
