import {clamp} from '../math/clamp.js';
import {applyCustomPositions} from './customLayout.js';
import {createRectFromEdges, getBottom, getRight} from './geometry.js';
import {CUSTOM_LAYOUT_ID, getLayoutPreset} from './layoutPresets.js';
import {findLargestScale, measurePanels, positionPanels} from './panel.js';

/** 160 by 144 and 240 by 160 pixels, in lowest terms. */
const PICTURE_RATIOS = {gb: {width: 10, height: 9}, gbc: {width: 10, height: 9}, gba: {width: 3, height: 2}};
const STATUS_HEIGHT = 28;
const REFERENCE_SHORT_SIDE = 390;
const TABLET_SHORT_SIDE = 600;

/** Controls follow the screen's size only within this range, because hands do not grow with the device. */
const DEVICE_SCALE_RANGE = {min: 0.86, max: 1.15};

/** Clearance from the screen's edges, where system gestures start. */
const EDGE_MARGIN = {phone: 16, tablet: 28};

/** The most that controls may take from the picture: of the height in portrait, and of the width in landscape. */
const MAX_CONTROLS_FRACTION = {portrait: 0.6, twoPanels: 0.62, onePanel: 0.48};

const insetScreen = ({width, height, insets}, margin) =>
    createRectFromEdges({
        left: Math.ceil(Math.max(insets.left, margin)),
        top: Math.ceil(Math.max(insets.top, margin)),
        right: Math.floor(width - Math.max(insets.right, margin)),
        bottom: Math.floor(height - Math.max(insets.bottom, margin)),
    });

/** Fits the picture and the status strip into `area`. The picture is centered unless that would push the strip out. */
const fitPicture = (area, ratio) => {
    const unit = Math.floor(Math.min(area.width / ratio.width, (area.height - STATUS_HEIGHT) / ratio.height));
    const width = Math.max(unit, 1) * ratio.width;
    const height = Math.max(unit, 1) * ratio.height;
    const x = area.x + Math.floor((area.width - width) / 2);
    const y = area.y + Math.floor(Math.min((area.height - height) / 2, area.height - height - STATUS_HEIGHT));

    return {pictureRect: {x, y, width, height}, statusRect: {x, y: y + height, width, height: STATUS_HEIGHT}};
};

const getPanelLeftEdges = (sides, bounds, panelWidth) => sides.map((side) => (side === 'left' ? bounds.x : getRight(bounds) - panelWidth));

const getSidePanels = (preset) =>
    preset.side ? {sides: [preset.side], panels: [preset.single]} : {sides: ['left', 'right'], panels: [preset.left, preset.right]};

const arrangePortrait = ({width, system, preset, scale: maxScale, isTablet, safeRect, bounds}) => {
    const isFullWidth = !isTablet && !preset.side;
    const {sides, panels} = isFullWidth ? {sides: ['left'], panels: [preset.single]} : getSidePanels(preset);
    const ratio = PICTURE_RATIOS[system];
    const availableHeight = getBottom(bounds) - safeRect.y;
    const maxHeight = availableHeight * MAX_CONTROLS_FRACTION.portrait;
    const measureAtScale = (scale) => measurePanels(panels, {system, scale, faceOffset: preset.faceOffset, maxWidth: Math.floor(bounds.width / panels.length)});
    // There is a gap above each row and half a gap under the last.
    const getGapCount = ({rowHeights}) => rowHeights.length + 0.5;
    const getHeight = (measurement, gap) => measurement.contentHeight + gap * getGapCount(measurement);

    const measurement = measureAtScale(findLargestScale(maxScale, (scale) => getHeight(measureAtScale(scale), preset.rowGap.min) <= maxHeight));
    const heightUnderPicture = availableHeight - STATUS_HEIGHT - (safeRect.width * ratio.height) / ratio.width;
    const remainingHeight = Math.min(heightUnderPicture, maxHeight) - measurement.contentHeight;
    const rowGap = Math.floor(clamp(remainingHeight / getGapCount(measurement), preset.rowGap.min, preset.rowGap.max));
    const bezelBottom = getBottom(bounds) - Math.floor(getHeight(measurement, rowGap));
    const panelWidth = isFullWidth ? bounds.width : measurement.width;

    return {
        ...fitPicture({...safeRect, height: bezelBottom - safeRect.y}, ratio),
        bezelRect: {x: 0, y: 0, width, height: bezelBottom},
        controlArea: {...bounds, y: bezelBottom, height: getBottom(bounds) - bezelBottom},
        controls: positionPanels(measurement, {leftEdges: getPanelLeftEdges(sides, bounds, panelWidth), top: bezelBottom + rowGap, width: panelWidth, rowGap}),
    };
};

const arrangeLandscape = ({width, height, system, preset, scale: maxScale, margin, safeRect, bounds}) => {
    const {sides, panels} = getSidePanels(preset);
    const padding = margin * 0.75;
    const widthFraction = panels.length === 1 ? MAX_CONTROLS_FRACTION.onePanel : MAX_CONTROLS_FRACTION.twoPanels / 2;
    const measureAtScale = (scale) =>
        measurePanels(panels, {system, scale, faceOffset: preset.faceOffset, maxWidth: Math.floor(bounds.width * widthFraction - padding)});
    const getMaxRowGap = ({contentHeight, rowHeights}) => Math.floor((bounds.height - contentHeight) / (rowHeights.length - 1));

    const measurement = measureAtScale(findLargestScale(maxScale, (scale) => getMaxRowGap(measureAtScale(scale)) >= preset.rowGap.min));
    const rowGap = Math.min(getMaxRowGap(measurement), preset.rowGap.max);
    const remainingHeight = bounds.height - measurement.contentHeight - rowGap * (measurement.rowHeights.length - 1);
    const left = sides.includes('left') ? bounds.x + measurement.width + padding : 0;
    const right = sides.includes('right') ? getRight(bounds) - measurement.width - padding : width;
    const pictureArea = createRectFromEdges({
        left: Math.max(left, safeRect.x),
        top: safeRect.y,
        right: Math.min(right, getRight(safeRect)),
        bottom: getBottom(safeRect),
    });

    return {
        ...fitPicture(pictureArea, PICTURE_RATIOS[system]),
        bezelRect: createRectFromEdges({left, top: 0, right, bottom: height}),
        controlArea: bounds,
        controls: positionPanels(measurement, {
            leftEdges: getPanelLeftEdges(sides, bounds, measurement.width),
            top: bounds.y + Math.floor(remainingHeight * preset.verticalAnchor),
            width: measurement.width,
            rowGap,
        }),
    };
};

/**
 * Positions the picture and the touch controls on a screen of `width` by `height` points.
 * `bezelRect` is the dark surround that holds `pictureRect` and `statusRect`. Controls stay inside `controlArea` and off the bezel.
 */
export const computeLayout = ({width, height, insets, system, profile}) => {
    const screen = {width, height, insets};
    const shortSide = Math.min(width, height);
    const isTablet = shortSide >= TABLET_SHORT_SIDE;
    const orientation = width > height ? 'landscape' : 'portrait';
    const margin = isTablet ? EDGE_MARGIN.tablet : EDGE_MARGIN.phone;
    const preset = getLayoutPreset(profile);
    const deviceScale = clamp(shortSide / REFERENCE_SHORT_SIDE, DEVICE_SCALE_RANGE.min, DEVICE_SCALE_RANGE.max);
    const scale = (deviceScale * preset.scale * profile.buttonScale) / 100;
    const safeRect = insetScreen(screen, 0);
    const arrangeScreen = orientation === 'portrait' ? arrangePortrait : arrangeLandscape;
    const arrangement = arrangeScreen({width, height, system, preset, scale, isTablet, margin, safeRect, bounds: insetScreen(screen, margin)});
    const layout = {width, height, orientation, safeRect, ...arrangement};

    return profile.layout === CUSTOM_LAYOUT_ID ? applyCustomPositions(layout, profile.customPositions[orientation]) : layout;
};
