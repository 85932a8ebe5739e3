import {buildGbaRom} from '../gba/rom.js';
import {GBA_RUNTIME} from '../gba/runtime.js';
import {encodePalettes} from '../graphics/color.js';
import {encodeGbaTiles, splitTiles} from '../graphics/tiles.js';
import {buildSong} from '../music.js';
import {buildLevel} from '../sideScroller/level.js';
import {createSpriteFrames, packSprites} from '../sideScroller/sprites.js';
import {includeBinaries} from '../sourceParts.js';
import {background, buildBackgroundBinaries} from './background.js';
import {coins, main, player, score} from './game.js';
import {buildSamples} from './samples.js';
import {GROUND_Y, SPRITE_PALETTES, createSkySpriteFrames} from './scenery.js';
import {DUSK_SONG, sound} from './sound.js';
import {sprites} from './sprites.js';

export const buildDuskRunner = () => {
    const level = buildLevel(GROUND_Y);
    const music = buildSong(DUSK_SONG);
    const samples = buildSamples(DUSK_SONG.framesPerStep);
    const spriteSheet = packSprites({...createSpriteFrames(), ...createSkySpriteFrames()}, splitTiles);
    const binaries = {
        ...level.binaries,
        ...music.binaries,
        ...samples.binaries,
        ...buildBackgroundBinaries(),
        spriteTiles: encodeGbaTiles(spriteSheet.tiles),
        spritePalettes: encodePalettes(SPRITE_PALETTES, 16),
    };

    return buildGbaRom({
        title: 'DUSK RUNNER',
        saveMarker: 'SRAM_V113',
        source: {...GBA_RUNTIME, main, background, player, coins, score, sprites, sound, data: includeBinaries(binaries)},
        constants: {...level.constants, ...music.constants, ...samples.constants, ...spriteSheet.constants},
        binaries,
    });
};
