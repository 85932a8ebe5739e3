import {machine, oam, oamDma, times} from '../activeMachine.js';
import * as FETCH_STEP from '../constants/fetchStep.js';
import {OAM_BYTE_LENGTH} from '../constants/memory.js';
import * as SIGNAL from '../constants/signal.js';
import * as OAM_DMA from '../fields/oamDma.js';
import * as TIME from '../fields/time.js';
import {TICKS_PER_DOT} from '../timing.js';
import {TILE_WIDTH, TRANSFER_START} from './geometry.js';
import {getObjectIndex, getObjectRow, getObjectX} from './objectScan.js';
import {getObjectRowIndex, getPlaneColor, orientPlane, readObjectAttributes} from './tiles.js';

// An entry of `pipeline.objectPixels` packs the OAM index, the attributes and the color. Zero is transparent.
export const getPixelColor = (objectPixel) => objectPixel & 3;
export const getPixelAttributes = (objectPixel) => (objectPixel >> 8) & 0xff;
const getPixelObjectIndex = (objectPixel) => objectPixel >> 16;

/** While DMA drives the OAM address, the fetcher gets whichever pair of bytes is being written. */
const getTileByteIndex = (object, dot) => {
    const time = times[TIME.LINE_START] + TRANSFER_START + (dot + 1) * TICKS_PER_DOT;
    const dmaIndex = oamDma[OAM_DMA.INDEX] + ((time - times[TIME.OAM_DMA_SYNC]) >> machine.timing.cycleShift);

    return dmaIndex >= 0 && dmaIndex < OAM_BYTE_LENGTH ? dmaIndex & ~1 : getObjectIndex(object) * 4 + 2;
};

const fetchPlane = (pipeline, object, planeIndex) => {
    const rowIndex = getObjectRowIndex(pipeline.signals[SIGNAL.OBJECT_SIZE] !== 0, pipeline.objectTile, pipeline.objectAttributes, getObjectRow(object));

    return machine.videoRam[rowIndex + planeIndex];
};

/** An object that was fetched earlier keeps its pixels, except that color games rank objects by OAM index. */
const mergeObject = ({objectAttributes, objectPixels}, object, lowPlane, highPlane) => {
    const objectIndex = getObjectIndex(object);

    for (let bit = 0; bit < 8; bit++) {
        const color = getPlaneColor(orientPlane(lowPlane, objectAttributes), orientPlane(highPlane, objectAttributes), bit);
        const x = getObjectX(object) + 7 - bit;

        if (color !== 0 && (objectPixels[x] === 0 || (machine.isColorMode && objectIndex < getPixelObjectIndex(objectPixels[x])))) {
            objectPixels[x] = (objectIndex << 16) | (objectAttributes << 8) | color;
        }
    }
};

export const stepObjectFetch = (pipeline, step, object, dot) => {
    if (step === FETCH_STEP.MAP) {
        const byteIndex = getTileByteIndex(object, dot);

        pipeline.objectTile = oam[byteIndex];
        pipeline.objectAttributes = readObjectAttributes(byteIndex + 1);
    } else if (step === FETCH_STEP.LOW_PLANE) {
        pipeline.objectLowPlane = fetchPlane(pipeline, object, 0);
    } else if (step === FETCH_STEP.HIGH_PLANE) {
        pipeline.stalePlane = fetchPlane(pipeline, object, 1);
        mergeObject(pipeline, object, pipeline.objectLowPlane, pipeline.stalePlane);
        pipeline.objectEndPixel = getObjectX(object) + TILE_WIDTH;
    }
};
