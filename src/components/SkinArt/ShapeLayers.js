import {createShapePath} from '../../lib/controls/art/shapes.js';
import {PaintedPath} from './PaintedPath.js';

/** Draws a skin's `layers` for one control of `size`. A layer has the part's `shape` unless it names its own. */
export const ShapeLayers = ({layers, shape: partShape, size}) =>
    layers.map(({shape = partShape, inset, offsetY = 0, ...paint}, index) => (
        <PaintedPath key={index} d={createShapePath(shape, size, inset)} transform={`translate(0 ${offsetY})`} {...paint} />
    ));
