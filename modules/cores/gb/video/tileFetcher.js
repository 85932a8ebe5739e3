import {machine, video} from '../activeMachine.js';
import * as FETCH_STEP from '../constants/fetchStep.js';
import * as LCDC from '../constants/lcdc.js';
import * as SIGNAL from '../constants/signal.js';
import * as VIDEO from '../fields/video.js';
import {SECOND_BANK, getMapRowIndex, getTileRowIndex, orientPlane} from './tiles.js';

const getLayerY = (pipeline) => (pipeline.isInWindow ? pipeline.windowRow : video[VIDEO.LINE] + pipeline.signals[SIGNAL.SCROLL_Y]);

const fetchMapEntry = (pipeline, pixel) => {
    const {isInWindow, signals} = pipeline;
    const column = isInWindow ? pipeline.windowColumn : (pixel + signals[SIGNAL.SCROLL_X]) >> 3;
    const y = getLayerY(pipeline);
    const mapIndex = getMapRowIndex(signals[SIGNAL.MAPS] & (isInWindow ? LCDC.WINDOW_MAP : LCDC.BACKGROUND_MAP), y) + (column & 31);

    pipeline.fetchedY = y;
    pipeline.fetchedTile = machine.videoRam[mapIndex];
    pipeline.fetchedAttributes = machine.isColorMode ? machine.videoRam[SECOND_BANK + mapIndex] : 0;
};

/** On color hardware, a read whose address changes under it returns stale data: the tile number, or the last byte from the unsigned tiles. */
const getGlitchedPlane = (pipeline, planeIndex, isUnsigned) => {
    if (isUnsigned) {
        return pipeline.stalePlane;
    }

    pipeline.stalePlane = machine.videoRam[getTileRowIndex(true, pipeline.fetchedTile, pipeline.fetchedAttributes, pipeline.fetchedY) + planeIndex];

    return pipeline.fetchedTile;
};

const fetchPlane = (pipeline, planeIndex, dot) => {
    // Color hardware latches the row with the map entry. Monochrome hardware adds SCY again for each plane.
    const y = machine.isColor ? pipeline.fetchedY : getLayerY(pipeline);
    const isUnsigned = pipeline.signals[SIGNAL.TILE_SELECT] !== 0;
    const plane = machine.videoRam[getTileRowIndex(isUnsigned, pipeline.fetchedTile, pipeline.fetchedAttributes, y) + planeIndex];

    return dot === pipeline.tileSelectDot && pipeline.fetchedTile < 0x80 ? getGlitchedPlane(pipeline, planeIndex, isUnsigned) : plane;
};

export const stepTileFetch = (pipeline, step, pixel, dot) => {
    if (step === FETCH_STEP.MAP) {
        fetchMapEntry(pipeline, pixel);
    } else if (step === FETCH_STEP.LOW_PLANE) {
        pipeline.fetchedLowPlane = fetchPlane(pipeline, 0, dot);
    } else if (step === FETCH_STEP.HIGH_PLANE) {
        pipeline.fetchedHighPlane = fetchPlane(pipeline, 1, dot);
    }
};

/** Moves the fetched tile into the shift registers. */
export const loadFetchedTile = (pipeline) => {
    pipeline.attributes = pipeline.fetchedAttributes;
    pipeline.lowPlane = orientPlane(pipeline.fetchedLowPlane, pipeline.attributes);
    pipeline.highPlane = orientPlane(pipeline.fetchedHighPlane, pipeline.attributes);

    if (pipeline.isInWindow) {
        pipeline.windowColumn++;
    }
};
