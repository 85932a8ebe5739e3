import {VIDEO} from '../state.js';
import {convertToDots} from '../timing.js';
import {FETCH_DOTS, FIRST_VISIBLE_PIXEL, LAST_PIXEL, SCREEN_WIDTH, getTransferStart} from './geometry.js';
import {SIGNAL, SIGNAL_COUNT, getWriteDot, getWriteSignal, getWriteValue, loadInitialSignals} from './lineWrites.js';
import {stepObjectFetch} from './objectFetcher.js';
import {getObjectX, selectLineObjects} from './objectScan.js';
import {mixPixel} from './pixelMixer.js';
import {FETCH_STEP, loadFetchedTile, stepTileFetch} from './tileFetcher.js';

/** A game that keeps dodging the fine scroll match could stall the transfer past the end of its line. */
const MAX_TRANSFER_DOTS = 364;
const NOT_FETCHING = -1;
const LAST_FETCH_STEP = FETCH_STEP.DONE;
const {FINE_SCROLL, OBJECT_FETCH, TILE_SELECT, WINDOW_ENABLE, WINDOW_X} = SIGNAL;

/** Scratch memory, dead between runs but for the results that the caller reads at once. */
const pipeline = {
    signals: new Uint8Array(SIGNAL_COUNT),
    objectPixels: new Int32Array(LAST_PIXEL + 8),
    writeIndex: 0,
    objectTile: 0,
    objectAttributes: 0,
    objectLowPlane: 0,
    fetchedY: 0,
    fetchedTile: 0,
    fetchedAttributes: 0,
    fetchedLowPlane: 0,
    fetchedHighPlane: 0,
    tileSelectDot: 0,
    stalePlane: 0,
    attributes: 0,
    lowPlane: 0,
    highPlane: 0,
    isInWindow: false,
    windowColumn: 0,
    windowRow: 0,
    isWindowCarried: false,
    lastPixelDot: 0,
    endDot: 0,
};

const resetPipeline = (machine) => {
    loadInitialSignals(machine, pipeline.signals);
    pipeline.isInWindow = machine.video[VIDEO.IS_WINDOW_CARRIED] === 1 && pipeline.signals[WINDOW_ENABLE] !== 0;
    pipeline.writeIndex = 0;
    pipeline.windowColumn = 0;
    pipeline.windowRow = machine.video[VIDEO.WINDOW_ROW];
    pipeline.tileSelectDot = -1;
    pipeline.lastPixelDot = MAX_TRANSFER_DOTS;
};

/** Applies the writes that are logged for `dot`, and returns the dot of the next one. */
const replayWrites = ({lineWrites, timing, video}, dot) => {
    for (; pipeline.writeIndex < video[VIDEO.WRITE_COUNT]; pipeline.writeIndex++) {
        const entry = lineWrites[pipeline.writeIndex];

        if (getWriteDot(entry) > dot) {
            return getWriteDot(entry);
        }

        pipeline.signals[getWriteSignal(entry)] = getWriteValue(entry);

        if (timing.hasTileSelectGlitch && getWriteSignal(entry) === TILE_SELECT) {
            pipeline.tileSelectDot = dot;
        }
    }

    return MAX_TRANSFER_DOTS;
};

/** The window's row counter advances whenever the window ends, so it can advance twice on a line. */
const leaveWindow = () => {
    if (pipeline.isInWindow) {
        pipeline.isInWindow = false;
        pipeline.windowColumn = 0;
        pipeline.windowRow++;
    }
};

/**
 * Runs the current line's transfer dot by dot, replaying the logged writes. It changes no machine state, so it can run any number of times.
 * Returns `{lastPixelDot, endDot, windowRow, isWindowCarried}`.
 */
export const runPixelPipeline = (machine, isDrawing) => {
    const {isColor, lineObjects, video} = machine;
    const {signals} = pipeline;
    const pixels = machine.screen.backPixels;
    const pixelOffset = video[VIDEO.LINE] * SCREEN_WIDTH - FIRST_VISIBLE_PIXEL;
    const objectCount = selectLineObjects(machine);
    const windowArmDot = convertToDots(video[VIDEO.WINDOW_ARM_POSITION] - getTransferStart(machine));
    let nextWriteDot = 0;
    let objectIndex = 0;
    let objectStep = NOT_FETCHING;
    let tileStep = 0;
    let pixel = 0;
    let tilePixel = 0;
    let isShifterEmpty = true;
    let isScrollAligned = false;
    let wasWindowMatched = video[VIDEO.IS_WINDOW_CARRIED] === 1;
    let dot = 0;

    resetPipeline(machine);

    for (; dot < MAX_TRANSFER_DOTS; dot++) {
        if (dot === nextWriteDot) {
            nextWriteDot = replayWrites(machine, dot);
        }

        if (signals[WINDOW_ENABLE] === 0) {
            // Color hardware stops waiting for the window's first tile.
            if (isColor && pipeline.isInWindow && dot > FETCH_DOTS) {
                isShifterEmpty = false;
            }

            leaveWindow();
        } else if (wasWindowMatched && !pipeline.isInWindow) {
            pipeline.isInWindow = true;
            isShifterEmpty = true;
            tileStep = 0;
        }

        while (objectStep === NOT_FETCHING && objectIndex < objectCount && getObjectX(lineObjects[objectIndex]) < pixel) {
            objectIndex++;
        }

        // Color hardware fetches objects even while they are disabled.
        const isObjectMatched = objectIndex < objectCount && getObjectX(lineObjects[objectIndex]) === pixel && (isColor || signals[OBJECT_FETCH] !== 0);

        if (pixel === LAST_PIXEL && !isObjectMatched && !(isColor && isShifterEmpty)) {
            break;
        }

        if (isObjectMatched && objectStep === NOT_FETCHING && tileStep >= LAST_FETCH_STEP && !isShifterEmpty) {
            objectStep = 0;
        }

        if (isDrawing && tileStep < LAST_FETCH_STEP && tileStep % 2 === 0) {
            // Monochrome hardware forms the map address a dot later, when the pixel counter may have moved on.
            const isAdvancing = isScrollAligned && !isShifterEmpty && !isObjectMatched;

            stepTileFetch(machine, pipeline, tileStep, isAdvancing && !isColor ? pixel + 1 : pixel, dot);
        }

        if (objectStep !== NOT_FETCHING) {
            if (isDrawing) {
                stepObjectFetch(machine, pipeline, objectStep, lineObjects[objectIndex], dot);
            }

            if (++objectStep === FETCH_DOTS) {
                objectStep = NOT_FETCHING;
                objectIndex++;
            }
        }

        let shouldLoadTile = isShifterEmpty && tileStep === LAST_FETCH_STEP;

        tileStep++;

        if (!isShifterEmpty && !isObjectMatched) {
            wasWindowMatched = pixel === signals[WINDOW_X] && dot >= windowArmDot;
            isScrollAligned ||= tilePixel === signals[FINE_SCROLL];

            if (isScrollAligned) {
                if (isDrawing && pixel >= FIRST_VISIBLE_PIXEL) {
                    pixels[pixelOffset + pixel] = mixPixel(machine, pipeline, pixel);
                }

                pipeline.lowPlane = (pipeline.lowPlane << 1) & 0xff;
                pipeline.highPlane = (pipeline.highPlane << 1) & 0xff;
                pipeline.lastPixelDot = dot + 1;
                pixel++;
            }

            // A WX match holds back the load of the next tile, so an empty pixel is shifted out.
            shouldLoadTile = tilePixel === 7 && !(wasWindowMatched && (!isColor || signals[WINDOW_ENABLE] !== 0));
            tilePixel = Math.min(tilePixel + 1, 7);
        }

        if (shouldLoadTile) {
            loadFetchedTile(pipeline);
            isShifterEmpty = false;
            tileStep = 0;
            tilePixel = 0;
        }
    }

    if (isDrawing) {
        pixels[pixelOffset + LAST_PIXEL] = mixPixel(machine, pipeline, LAST_PIXEL);
    }

    if (isDrawing && objectCount > 0) {
        pipeline.objectPixels.fill(0);
    }

    leaveWindow();
    pipeline.endDot = dot;

    // Nothing clocks the match latch after the last pixel, so WX = 166 starts the next line in the window.
    pipeline.isWindowCarried = wasWindowMatched && !isColor;

    return pipeline;
};
