import {clamp} from '../math/clamp.js';
import {CONTROL_DEFINITIONS, getTargetSize, hasControl} from './controlDefinitions.js';
import {createCenteredRect} from './geometry.js';

const CONTROL_GAP = 8;
const MIN_SCALE = 0.3;
const SCALE_TOLERANCE = 0.01;

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const sumWithGaps = (lengths) => sumValues(lengths) + CONTROL_GAP * (lengths.length - 1);

/** Even sizes keep the art and its touch target concentric on whole points. */
const roundToEven = (value) => Math.round(value / 2) * 2;

/** Returns the largest scale up to `maxScale` that `doesFit` accepts. Sizes are not linear in scale, because touch targets have a minimum. */
export const findLargestScale = (maxScale, doesFit) => {
    if (doesFit(maxScale)) {
        return maxScale;
    }

    let lowerBound = MIN_SCALE;
    let upperBound = maxScale;

    while (upperBound - lowerBound > SCALE_TOLERANCE) {
        const scale = (lowerBound + upperBound) / 2;

        if (doesFit(scale)) {
            lowerBound = scale;
        } else {
            upperBound = scale;
        }
    }

    return lowerBound;
};

const measureControl = (id, scale) => {
    const {part, width, height} = CONTROL_DEFINITIONS[id];
    // Small keys scale less than the D-pad, A and B: they stay legible at 50% and leave room at 150%.
    const controlScale = part === 'key' ? Math.sqrt(scale) : scale;
    const size = {width: roundToEven(width * controlScale), height: roundToEven(height * controlScale)};

    return {id, size, target: getTargetSize(size)};
};

/** Each returns the top left corner of every item's touch target within the block. */
const BLOCK_ARRANGERS = {
    run: (items, {gap = CONTROL_GAP}) => {
        const height = Math.max(...items.map(({target}) => target.height));

        return items.map((item, index) => ({x: sumValues(items.slice(0, index).map(({target}) => target.width + gap)), y: (height - item.target.height) / 2}));
    },
    stack: (items) => items.map(({target}, index) => ({x: 0, y: index * target.height})),
    // The diagonal steepens when `maxWidth` is short, so that large buttons still fit beside the D-pad.
    diagonal: ([{target}], {faceOffset, maxWidth}) => {
        const diameter = target.width;
        const offsetX = Math.floor(clamp(maxWidth - diameter, 0, faceOffset.x * diameter));
        const minOffsetY = offsetX < diameter ? diameter + CONTROL_GAP : 0;

        return [
            {x: 0, y: Math.round(Math.max(faceOffset.y * diameter, minOffsetY))},
            {x: offsetX, y: 0},
        ];
    },
};

const measureBlock = (block, {scale, faceOffset, maxWidth}) => {
    const measuredItems = block.controlIds.map((id) => measureControl(id, scale));
    const corners = BLOCK_ARRANGERS[block.type](measuredItems, {gap: block.gap, faceOffset, maxWidth});
    const items = measuredItems.map((item, index) => ({...item, ...corners[index]}));

    return {items, width: Math.max(...items.map(({x, target}) => x + target.width)), height: Math.max(...items.map(({y, target}) => y + target.height))};
};

/** A row that is too wide shrinks by itself, so five small keys never limit the size of the D-pad. */
const measureRow = (row, {scale: maxScale, faceOffset, maxWidth}) => {
    const getMinWidths = (scale) => row.map((block) => measureBlock(block, {scale, faceOffset, maxWidth: 0}).width);
    const scale = findLargestScale(maxScale, (candidate) => sumWithGaps(getMinWidths(candidate)) <= maxWidth);
    const minWidths = getMinWidths(scale);
    // Blocks keep a double gap where there is room for it.
    const remainingWidth = maxWidth - sumWithGaps(minWidths) - CONTROL_GAP * (row.length - 1);
    const blocks = row.map((block, index) => measureBlock(block, {scale, faceOffset, maxWidth: minWidths[index] + remainingWidth}));
    const preferredWidth = sumWithGaps(blocks.map(({width}) => width)) + CONTROL_GAP * (row.length - 1);

    return {blocks, width: Math.min(preferredWidth, maxWidth), height: Math.max(...blocks.map(({height}) => height))};
};

const removeMissingControls = (panel, system) =>
    panel
        .map((row) =>
            row
                .map((block) => ({...block, controlIds: block.controlIds.filter((id) => hasControl(system, id))}))
                .filter(({controlIds}) => controlIds.length > 0),
        )
        .filter((row) => row.length > 0);

/** Measures panels that stand side by side. They share one `width` and `rowHeights`, so that the D-pad is level with A and B. */
export const measurePanels = (panels, {system, ...options}) => {
    const panelRows = panels.map((panel) => removeMissingControls(panel, system).map((row) => measureRow(row, options)));
    const rowHeights = panelRows[0].map((_, rowIndex) => Math.max(...panelRows.map((rows) => rows[rowIndex].height)));

    return {panelRows, rowHeights, width: Math.max(...panelRows.flat().map(({width}) => width)), contentHeight: sumValues(rowHeights)};
};

const positionRow = ({blocks}, rect) => {
    const remainingWidth = rect.width - sumValues(blocks.map(({width}) => width));

    return blocks.flatMap((block, index) => {
        const offsetFraction = blocks.length === 1 ? 0.5 : index / (blocks.length - 1);
        const left = rect.x + remainingWidth * offsetFraction + sumValues(blocks.slice(0, index).map(({width}) => width));
        const top = rect.y + (rect.height - block.height) / 2;

        return block.items.map(({id, size, target, x, y}) => ({
            id,
            ...createCenteredRect({x: left + x + target.width / 2, y: top + y + target.height / 2}, size),
        }));
    });
};

/** Returns the controls of a `measurePanels` result. `leftEdges` has the x of each panel. */
export const positionPanels = ({panelRows, rowHeights}, {leftEdges, top, width, rowGap}) =>
    panelRows.flatMap((rows, panelIndex) =>
        rows.flatMap((row, rowIndex) => {
            const y = top + sumValues(rowHeights.slice(0, rowIndex)) + rowGap * rowIndex;

            return positionRow(row, {x: leftEdges[panelIndex], y, width, height: rowHeights[rowIndex]});
        }),
    );
