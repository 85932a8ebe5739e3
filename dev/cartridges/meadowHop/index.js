import {CARTRIDGE_TYPE, buildGbRom} from '../gb/rom.js';
import {GB_RUNTIME} from '../gb/runtime.js';
import {encodePalettes} from '../graphics/color.js';
import {encodeGbTiles, splitTallTiles} from '../graphics/tiles.js';
import {buildSong} from '../music.js';
import {buildLevel} from '../sideScroller/level.js';
import {createSpriteFrames, packSprites} from '../sideScroller/sprites.js';
import {includeBinaries} from '../sourceParts.js';
import {background, buildBackgroundBinaries} from './background.js';
import {coins, main, player, score} from './game.js';
import {GROUND_Y, SPRITE_PALETTES, paintSun} from './scenery.js';
import {HOLLOW_SONG, MEADOW_SONG, sound} from './sound.js';
import {sprites} from './sprites.js';

const buildVariant = ({title, colorSupport, song}) => {
    const level = buildLevel(GROUND_Y);
    const music = buildSong(song);
    const spriteSheet = packSprites({...createSpriteFrames(), SUN_TILE: [paintSun()]}, splitTallTiles);
    const binaries = {
        ...level.binaries,
        ...music.binaries,
        ...buildBackgroundBinaries(),
        spriteTiles: encodeGbTiles(spriteSheet.tiles),
        spritePalettes: encodePalettes(SPRITE_PALETTES, 4),
    };

    return buildGbRom({
        title,
        colorSupport,
        cartridgeType: CARTRIDGE_TYPE.MBC5_RAM_BATTERY,
        ramByteLength: 0x2000,
        source: {...GB_RUNTIME, main, background, player, coins, score, sprites, sound, data: includeBinaries(binaries)},
        constants: {...level.constants, ...music.constants, ...spriteSheet.constants},
        binaries,
    });
};

export const buildMeadowHop = () => buildVariant({title: 'MEADOW HOP', colorSupport: 'optional', song: MEADOW_SONG});

export const buildMossHollow = () => buildVariant({title: 'MOSS HOLLOW', colorSupport: 'none', song: HOLLOW_SONG});
