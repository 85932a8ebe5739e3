import {SCREEN_SIZES} from '../../../src/interfaces/core.js';
import {buildGbRom} from '../gb/rom.js';
import {GB_RUNTIME} from '../gb/runtime.js';
import {buildGbaRom} from '../gba/rom.js';
import {GBA_RUNTIME} from '../gba/runtime.js';
import {encodePalettes} from '../graphics/color.js';
import {encodeGbTiles, encodeGbaTiles, splitTallTiles, splitTiles} from '../graphics/tiles.js';
import {createSpriteFrames, packSprites} from '../sideScroller/sprites.js';
import {includeBinaries} from '../sourceParts.js';
import {SPRITE_PALETTES, buildArena, messages} from './arena.js';
import {GB_PROGRAM} from './gbProgram.js';
import {GBA_PROGRAM} from './gbaProgram.js';

const DAY_PALETTE = ['#20304c', '#fff8e0', '#98dc60', '#84cc54'];
const DUSK_PALETTE = ['#1c1438', '#ffd8a8', '#74489c', '#643c8c'];

// Where GB_RUNTIME expects the font, with which the arena's tiles start.
const GB_FIRST_BACKGROUND_TILE = 64;

export const buildCoinDuel = () => {
    const {tiles, map, coinPositions, constants} = buildArena(SCREEN_SIZES.gbc);
    const spriteSheet = packSprites(createSpriteFrames(), splitTallTiles);
    const binaries = {
        coinPositions,
        backgroundTiles: encodeGbTiles(tiles),
        backgroundMap: Uint8Array.from(map, (tileIndex) => GB_FIRST_BACKGROUND_TILE + tileIndex),
        backgroundPalette: encodePalettes([DAY_PALETTE], 4),
        spriteTiles: encodeGbTiles(spriteSheet.tiles),
        spritePalettes: encodePalettes(SPRITE_PALETTES, 4),
    };

    return buildGbRom({
        title: 'COIN DUEL',
        colorSupport: 'optional',
        source: {...GB_RUNTIME, ...GB_PROGRAM, messages, data: includeBinaries(binaries)},
        constants: {...constants, ...spriteSheet.constants},
        binaries,
    });
};

export const buildDuskDuel = () => {
    const {tiles, map, coinPositions, constants} = buildArena(SCREEN_SIZES.gba);
    const spriteSheet = packSprites(createSpriteFrames(), splitTiles);
    const binaries = {
        coinPositions,
        backgroundTiles: encodeGbaTiles(tiles),
        backgroundMap: Uint16Array.from(map),
        backgroundPalette: encodePalettes([DUSK_PALETTE], 16),
        spriteTiles: encodeGbaTiles(spriteSheet.tiles),
        spritePalettes: encodePalettes(SPRITE_PALETTES, 16),
    };

    return buildGbaRom({
        title: 'DUSK DUEL',
        source: {...GBA_RUNTIME, ...GBA_PROGRAM, messages, data: includeBinaries(binaries)},
        constants: {...constants, ...spriteSheet.constants},
        binaries,
    });
};
