import {buildCoinDuel, buildDuskDuel} from './coinDuel/index.js';
import {buildDuskRunner} from './duskRunner/index.js';
import {buildMeadowHop, buildMossHollow} from './meadowHop/index.js';
import {buildSnapBooth} from './snapBooth/index.js';

/** `build()` assembles a cartridge and returns `{rom, symbols}`. */
export const DEMO_CARTRIDGES = [
    {id: 'meadow-hop', title: 'Meadow Hop', fileName: 'Meadow Hop.gbc', system: 'gbc', build: buildMeadowHop},
    {id: 'moss-hollow', title: 'Moss Hollow', fileName: 'Moss Hollow.gb', system: 'gb', build: buildMossHollow},
    {id: 'dusk-runner', title: 'Dusk Runner', fileName: 'Dusk Runner.gba', system: 'gba', build: buildDuskRunner},
    {id: 'coin-duel', title: 'Coin Duel', fileName: 'Coin Duel.gbc', system: 'gbc', build: buildCoinDuel},
    {id: 'dusk-duel', title: 'Dusk Duel', fileName: 'Dusk Duel.gba', system: 'gba', build: buildDuskDuel},
    {id: 'snap-booth', title: 'Snap Booth', fileName: 'Snap Booth.gb', system: 'gb', build: buildSnapBooth},
];
