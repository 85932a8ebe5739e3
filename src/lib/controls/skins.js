import {ARCADE} from './skins/arcade.js';
import {JELLY} from './skins/jelly.js';
import {LAGOON} from './skins/lagoon.js';
import {NEON} from './skins/neon.js';
import {PIXEL} from './skins/pixel.js';
import {PUTTY} from './skins/putty.js';
import {WALNUT} from './skins/walnut.js';

/** The surround of the picture in every skin. */
export const BEZEL_COLOR = '#030A0C';

/** docs/controls.md describes the fields of a skin. */
export const SKINS = Object.freeze([LAGOON, PUTTY, JELLY, ARCADE, NEON, WALNUT, PIXEL]);

export const getSkin = (skinId) => SKINS.find(({id}) => id === skinId) ?? LAGOON;
