import {parseBitmaps} from '../graphics/bitmap.js';

/** Transparent, light, middle and dark. */
const LEGEND = '.o+#';

/** Standing, two running frames, and jumping. */
const HERO_ART = `
    .....##..##..... ...##...##...... ................ ................
    ....#oo##oo#.... ..#oo#.#oo#..... ....##...##..... .###..###.......
    ....#o+##o+#.... ..#o+o##o+o#.... ...#oo#.#oo#.... #ooo##ooo#......
    ....#oo##oo#.... ...#ooo#ooo#.... ...#o+o##o+#.... .#++oo#+oo##....
    ...#oooooooo#... ...#oooooooo#... ....#oo##oo#.... ..##oooooooo#...
    ..#oooooooooo#.. ..#oooooooooo#.. ...#oooooooo#... ..#oooo#ooo#o#..
    ..#oooo#ooo#o#.. ..#oooo#ooo#o#.. ..#oooooooooo#.. ..#oooo#ooo#o#..
    ..#oooo#ooo#o#.. ..#oooo#ooo#o#.. ..#oooo#ooo#o#.. ..#oooooo+ooo#..
    ..#oooooo+ooo#.. ++#oooooo+ooo#.. ..#oooo#ooo#o#.. ..#oooooooooo##.
    ...#oooooooo#... +++#oooooooo#... ..#oooooo+ooo#.. ...#oooooooo#oo#
    ...++++++++++... ..+++++++++++... ...#oooooooo#... ..+++++++++++o#.
    ..++#ooooooo#... ....#ooooooo#... .++++++++++++... .+++#ooooooo##..
    ..++#ooooooo#... ...#ooooooooo#.. +++.#ooooooo#... +++#oooooooo#...
    ..+.#ooooooo#... ..#ooooooooooo#. +...#ooooooo#... +.#ooo###ooo#...
    ....#oo###oo#... ..#oo#######oo#. .....##ooo##.... ..#oo#..#oo#....
    .....##...##.... ...##.......##.. .......###...... ...##....##.....`;

/** A glint, then a turn. */
const COIN_ART = `
    ..####.. ..####.. ...##... ...##...
    .#oo++#. .#+++o#. ..#o+#.. ..#+o#..
    #oo++++# #+++oo+# .#o+++#. .#+++o#.
    #o+o#++# #++o#++# .#o+#+#. .#+#+o#.
    #++o#++# #+oo#++# .#++#+#. .#+#++#.
    #++o#++# #ooo#++# .#++#+#. .#+#++#.
    #++++++# #o+++++# .#++++#. .#++++#.
    .#++++#. .#++++#. ..#++#.. ..#++#..
    ..####.. ..####.. ...##... ...##...`;

const SPARKLE_ART = `
    ........ ...o....
    ...+.... +.....+.
    ...o.... ........
    ..ooo... ........
    +ooooo+. o.....o.
    ..ooo... ........
    ...o.... ........
    ...+.... +.....+.
    ........ ...o....`;

const PLATFORM_ART = `
    .##############################.
    #oooooooooooooooooooooooooooooo#
    #oooooooooooooooooooooooooooooo#
    #o##ooo##oooo##ooo###ooo##ooo#o#
    .#++###++#oo#++###+++###++###+#.
    .#++++++++##++++++++++++++++++#.
    .#+++++#+++++++++++#++++++#+++#.
    ..#++++++++++#++++++++++++++##..
    ...###++++++++++++++++###+##....
    ......####++++++######...#......
    ..........######................`;

/** The frames of the sprites that both side-scrollers show, keyed by the constant that holds their first tile index. */
export const createSpriteFrames = () => ({
    HERO_TILE: parseBitmaps(HERO_ART, LEGEND),
    COIN_TILE: parseBitmaps(COIN_ART, LEGEND),
    SPARKLE_TILE: parseBitmaps(SPARKLE_ART, LEGEND),
    PLATFORM_TILE: parseBitmaps(PLATFORM_ART, LEGEND),
});

/** Returns the `tiles` of all `spriteFrames`, and `constants` with the first tile index of each sprite. */
export const packSprites = (spriteFrames, splitFrame) => {
    const tiles = [];
    const constants = {};

    for (const [constantName, frames] of Object.entries(spriteFrames)) {
        constants[constantName] = tiles.length;
        tiles.push(...frames.flatMap(splitFrame));
    }

    return {tiles, constants};
};
