import {lineObjects, machine, video} from '../activeMachine.js';
import * as FETCH_STEP from '../constants/fetchStep.js';
import * as SIGNAL from '../constants/signal.js';
import * as VIDEO from '../fields/video.js';
import {convertToDots} from '../timing.js';
import {FETCH_DOTS, FIRST_VISIBLE_PIXEL, LAST_PIXEL, LEFTMOST_BIT, MAX_LINE_WRITES, SCREEN_WIDTH, TILE_WIDTH} from './geometry.js';
import {SIGNAL_COUNT, TILE_FETCH_SIGNALS, getWriteDot, getWriteSignal, getWriteValue, loadInitialSignals, mergeLineWrites} from './lineWrites.js';
import {stepObjectFetch} from './objectFetcher.js';
import {getObjectX, selectLineObjects} from './objectScan.js';
import {mixPixel, mixTile} from './pixelMixer.js';
import {loadFetchedTile, stepTileFetch} from './tileFetcher.js';
import {getTransferStart} from './transfer.js';

/** Writes to SCX that keep preventing the fine scroll match could stall the transfer past the end of its line. */
const MAX_TRANSFER_DOTS = 364;
const NOT_FETCHING = -1;

/** Scratch memory. Only `stalePlane`, and the results that the caller reads at once, outlive a run. */
const pipeline = {
    signals: new Uint8Array(SIGNAL_COUNT),
    objectPixels: new Int32Array(LAST_PIXEL + 8),
    writes: new Int32Array(2 * MAX_LINE_WRITES),
    writeCount: 0,
    writeIndex: 0,
    pixelOffset: 0,
    objectTile: 0,
    objectAttributes: 0,
    objectLowPlane: 0,
    objectEndPixel: 0,
    tileColorsKey: 0,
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

const resetPipeline = () => {
    pipeline.writeCount = mergeLineWrites(pipeline.writes);
    loadInitialSignals(pipeline);
    pipeline.isInWindow = video[VIDEO.IS_WINDOW_CARRIED] === 1 && pipeline.signals[SIGNAL.WINDOW_ENABLE] !== 0;
    pipeline.writeIndex = 0;
    pipeline.pixelOffset = video[VIDEO.LINE] * SCREEN_WIDTH - FIRST_VISIBLE_PIXEL;
    pipeline.windowColumn = 0;
    pipeline.windowRow = video[VIDEO.WINDOW_ROW];
    pipeline.tileSelectDot = -1;
    pipeline.tileColorsKey = -1;
    pipeline.objectEndPixel = 0;
    pipeline.lastPixelDot = MAX_TRANSFER_DOTS;
};

/** Applies the writes that are logged up to `dot`, and returns the dot of the next one. */
const replayWrites = (dot) => {
    for (; pipeline.writeIndex < pipeline.writeCount; pipeline.writeIndex++) {
        const entry = pipeline.writes[pipeline.writeIndex];

        if (getWriteDot(entry) > dot) {
            return getWriteDot(entry);
        }

        pipeline.signals[getWriteSignal(entry)] = getWriteValue(entry);

        if (machine.timing.hasTileSelectGlitch && getWriteSignal(entry) === SIGNAL.TILE_SELECT) {
            pipeline.tileSelectDot = getWriteDot(entry);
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

/** Returns the dot of the next write that reaches anything but the tile fetcher. */
const findSteadyEndDot = () => {
    const {writeCount, writes} = pipeline;

    for (let index = pipeline.writeIndex; index < writeCount; index++) {
        if (!(TILE_FETCH_SIGNALS & (1 << getWriteSignal(writes[index])))) {
            return Math.min(getWriteDot(writes[index]), MAX_TRANSFER_DOTS);
        }
    }

    return MAX_TRANSFER_DOTS;
};

/**
 * Shifts out whole tiles, a pixel on each dot, while nothing can stall the pipeline or change the mixer. Returns the number of dots run.
 * A tile must just have been loaded, and no object or window may start before `endPixel`.
 */
const runSteadyTiles = (isDrawing, firstDot, firstPixel, endPixel) => {
    const maxDotCount = Math.min(endPixel - firstPixel, findSteadyEndDot() - firstDot);
    let dotCount = 0;

    for (; dotCount + TILE_WIDTH <= maxDotCount; dotCount += TILE_WIDTH) {
        const dot = firstDot + dotCount;
        const pixel = firstPixel + dotCount;

        if (isDrawing) {
            for (let step = FETCH_STEP.MAP; step < FETCH_STEP.DONE; step += 2) {
                replayWrites(dot + step);
                stepTileFetch(pipeline, step, machine.isColor ? pixel : pixel + 1, dot + step);
            }

            mixTile(pipeline, pixel);
        }

        loadFetchedTile(pipeline);
        pipeline.lastPixelDot = dot + TILE_WIDTH;
    }

    return dotCount;
};

/**
 * Runs the current line's transfer dot by dot, replaying the logged writes. It changes no machine state, so it can run any number of times.
 * Returns `{lastPixelDot, endDot, windowRow, isWindowCarried}`.
 */
export const runPixelPipeline = (isDrawing) => {
    const {isColor} = machine;
    const {signals} = pipeline;
    const pixels = machine.screen.backPixels;
    const objectCount = selectLineObjects();
    const windowArmDot = convertToDots(video[VIDEO.WINDOW_ARM_POSITION] - getTransferStart());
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

    resetPipeline();

    for (; dot < MAX_TRANSFER_DOTS; dot++) {
        if (dot >= nextWriteDot) {
            nextWriteDot = replayWrites(dot);
        }

        if (signals[SIGNAL.WINDOW_ENABLE] === 0) {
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
        const isObjectMatched = objectIndex < objectCount && getObjectX(lineObjects[objectIndex]) === pixel && (isColor || signals[SIGNAL.OBJECT_FETCH] !== 0);

        if (pixel === LAST_PIXEL && !isObjectMatched && !(isColor && isShifterEmpty)) {
            break;
        }

        if (isObjectMatched && objectStep === NOT_FETCHING && tileStep >= FETCH_STEP.DONE && !isShifterEmpty) {
            objectStep = 0;
        }

        if (isDrawing && tileStep < FETCH_STEP.DONE && tileStep % 2 === 0) {
            // Monochrome hardware forms the map address a dot later, when the pixel counter may have moved on.
            const isAdvancing = isScrollAligned && !isShifterEmpty && !isObjectMatched;

            stepTileFetch(pipeline, tileStep, isAdvancing && !isColor ? pixel + 1 : pixel, dot);
        }

        if (objectStep !== NOT_FETCHING) {
            if (isDrawing) {
                stepObjectFetch(pipeline, objectStep, lineObjects[objectIndex], dot);
            }

            if (++objectStep === FETCH_DOTS) {
                objectStep = NOT_FETCHING;
                objectIndex++;
            }
        }

        let shouldLoadTile = isShifterEmpty && tileStep === FETCH_STEP.DONE;

        tileStep++;

        if (!isShifterEmpty && !isObjectMatched) {
            wasWindowMatched = pixel === signals[SIGNAL.WINDOW_X] && dot >= windowArmDot;
            isScrollAligned ||= tilePixel === signals[SIGNAL.FINE_SCROLL];

            if (isScrollAligned) {
                if (isDrawing && pixel >= FIRST_VISIBLE_PIXEL) {
                    pixels[pipeline.pixelOffset + pixel] = mixPixel(pipeline, pixel, LEFTMOST_BIT);
                }

                pipeline.lowPlane = (pipeline.lowPlane << 1) & 0xff;
                pipeline.highPlane = (pipeline.highPlane << 1) & 0xff;
                pipeline.lastPixelDot = dot + 1;
                pixel++;
            }

            // A WX match holds back the load of the next tile, so an empty pixel is shifted out.
            shouldLoadTile = tilePixel === 7 && !(wasWindowMatched && (!isColor || signals[SIGNAL.WINDOW_ENABLE] !== 0));
            tilePixel = Math.min(tilePixel + 1, 7);
        }

        if (shouldLoadTile) {
            loadFetchedTile(pipeline);
            isShifterEmpty = false;
            tileStep = 0;
            tilePixel = 0;

            if (pixel >= FIRST_VISIBLE_PIXEL && objectStep === NOT_FETCHING && !wasWindowMatched) {
                const objectX = objectIndex < objectCount ? getObjectX(lineObjects[objectIndex]) : LAST_PIXEL;
                const windowX = signals[SIGNAL.WINDOW_X] >= pixel ? signals[SIGNAL.WINDOW_X] : LAST_PIXEL;
                const dotCount = runSteadyTiles(isDrawing, dot + 1, pixel, Math.min(objectX, windowX, LAST_PIXEL));

                dot += dotCount;
                pixel += dotCount;
            }
        }
    }

    if (isDrawing) {
        pixels[pipeline.pixelOffset + LAST_PIXEL] = mixPixel(pipeline, LAST_PIXEL, LEFTMOST_BIT);
    }

    if (pipeline.objectEndPixel > 0) {
        pipeline.objectPixels.fill(0);
    }

    leaveWindow();
    pipeline.endDot = dot;

    // Nothing clocks the match latch after the last pixel, so WX = 166 starts the next line in the window.
    pipeline.isWindowCarried = wasWindowMatched && !isColor;

    return pipeline;
};
