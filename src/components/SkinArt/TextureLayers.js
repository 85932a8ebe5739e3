import {memo} from 'react';
import {createTexturePath} from '../../lib/controls/art/textures.js';
import {PaintedPath} from './PaintedPath.js';

/** Draws the material of `skin` over `width` by `height`. */
export const TextureLayers = memo(({skin, width, height}) =>
    skin.background.map(({texture, ...paint}, index) => <PaintedPath key={index} d={createTexturePath(texture, {width, height})} {...paint} />),
);
