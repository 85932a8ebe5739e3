import {defineFieldPart, defineFields} from '../../shared/machineState.js';
import {UNREADABLE} from '../bus/io.js';
import {REGION} from '../bus/memoryMap.js';
import {add, divideUnsigned, isLess, multiply, subtract} from '../codegen/expressions.js';
import {createLocals, loadField, returnValue, runIf, setLocal, storeField} from '../codegen/statements.js';
import {DMA_TRIGGER} from '../dma/registers.js';
import {INTERRUPT} from '../interrupts.js';
import {CLOCK, EVENT, NEVER} from '../scheduler.js';
import {ALL_PAGES} from '../video/pages.js';
import {createLogReplay} from './registerLog.js';
import {
    HORIZONTAL_BLANK_CYCLE,
    LINE_COUNT,
    LINE_CYCLES,
    VISIBLE_LINE_COUNT,
    countHorizontalBlanks,
    getLine,
    getLineEnd,
    getNextHorizontalBlank,
    getNextLineStart,
    getNextVisibleHorizontalBlank,
} from './timing.js';

/** Interrupts and DMA follow their flags by these delays. */
const INTERRUPT_DELAY = 1;
const DMA_DELAY = 1;
const CAPTURE_DMA_DELAY = 3;
const FIRST_CAPTURE_LINE = 2;
const CAPTURE_END_LINE = FIRST_CAPTURE_LINE + VISIBLE_LINE_COUNT;

export const DISPSTAT = 0x04;
export const VCOUNT = 0x06;
export const LAST_DISPLAY_REGISTER = 0x54;

const STATUS = {VERTICAL_BLANK: 0x01, HORIZONTAL_BLANK: 0x02, LINE_MATCH: 0x04};
const STATUS_WRITABLE_BITS = 0xff38;

/** DISPCNT, the green swap, BG0CNT to BG3CNT, WININ, WINOUT, BLDCNT and BLDALPHA. The other registers are write-only. */
const READABLE_BITS = {
    0x00: 0xfff7,
    0x02: 0x0001,
    0x08: 0xdfff,
    0x0a: 0xdfff,
    0x0c: 0xffff,
    0x0e: 0xffff,
    0x48: 0x3f3f,
    0x4a: 0x3f3f,
    0x50: 0x3fff,
    0x52: 0x1f1f,
};

/** LINES_RUN counts the lines given to the renderer since the start of the last vertical blank. */
const FIELD = defineFields(['LINES_RUN']);
const {LINES_RUN} = FIELD;
const {NOW} = CLOCK;
const {LINE_START, HORIZONTAL_BLANK} = EVENT;

export const DISPLAY_STATE_PARTS = {display: defineFieldPart(FIELD)};

/** BG2X, BG2Y, BG3X and BG3Y. */
const isReferencePoint = (offset) => (offset & ~0x17) === 0x28;

/** The statements that return VCOUNT, as `readRegister` does. */
export const describeLineRead = ({clock}, {stableUntil}) => {
    const [lineCount, lineEnd] = createLocals(2);

    return [
        setLocal(lineCount, divideUnsigned(loadField(clock, NOW), LINE_CYCLES)),
        setLocal(lineEnd, multiply(add(lineCount, 1), LINE_CYCLES)),
        runIf(isLess(lineEnd, loadField(stableUntil, 0)), [storeField(stableUntil, 0, lineEnd)]),
        setLocal(lineCount, add(lineCount, VISIBLE_LINE_COUNT)),
        returnValue(subtract(lineCount, multiply(divideUnsigned(lineCount, LINE_COUNT), LINE_COUNT))),
    ];
};

/** The display's timing and registers. The beam's position is computed from the clock, so a line has an event only if something happens on it. */
export const createDisplay = (views, {scheduler, interrupts, stability, dma, video, workspace}) => {
    const {display: fields, io, clock} = views;
    const {writtenPages, nextDrawTime} = workspace;
    let isDrawing = false;

    const getMatchLine = () => io[DISPSTAT >> 1] >> 8;

    // DISPSTAT has the three interrupt enables in the same order as IF.
    const getEnabledInterrupts = () => (io[DISPSTAT >> 1] >> 3) & 7;

    const reportWrites = (region, handleWrite) => {
        if (writtenPages[region] !== 0) {
            handleWrite(writtenPages[region]);
            writtenPages[region] = 0;
        }
    };

    const runLinesUntil = (time) => {
        const lineCount = countHorizontalBlanks(time);

        while (fields[LINES_RUN] < lineCount) {
            video.runLine((fields[LINES_RUN]++ + VISIBLE_LINE_COUNT) % LINE_COUNT, isDrawing);
        }
    };

    const writePictureRegister = (offset, value) => {
        io[offset >> 1] = value;

        if (isReferencePoint(offset)) {
            video.handleReferencePointWrite(offset);
        }
    };

    const replayUntil = createLogReplay(views, workspace, {runLinesUntil, writeRegister: writePictureRegister});

    /** Lines are drawn late: just before something that they depend on changes, unless the change is logged. */
    const runPendingLines = () => {
        if (isDrawing) {
            reportWrites(REGION.PALETTE, video.handlePaletteWrite);
            reportWrites(REGION.VRAM, video.handleVramWrite);
            reportWrites(REGION.OAM, video.handleOamWrite);
            nextDrawTime[0] = getNextHorizontalBlank(clock[NOW]);
        }

        replayUntil(clock[NOW]);
    };

    const scheduleLineStart = (time) => {
        const nextLine = dma.isWaitingFor(DMA_TRIGGER.VIDEO_CAPTURE) ? (getLine(time) + 1) % LINE_COUNT : VISIBLE_LINE_COUNT;
        const canMatch = getEnabledInterrupts() & INTERRUPT.LINE_MATCH && getMatchLine() < LINE_COUNT;

        scheduler.schedule(LINE_START, Math.min(getNextLineStart(time, nextLine), canMatch ? getNextLineStart(time, getMatchLine()) : NEVER));
    };

    const scheduleHorizontalBlank = (time) => {
        if (getEnabledInterrupts() & INTERRUPT.HORIZONTAL_BLANK) {
            scheduler.schedule(HORIZONTAL_BLANK, getNextHorizontalBlank(time));
        } else {
            scheduler.schedule(HORIZONTAL_BLANK, dma.isWaitingFor(DMA_TRIGGER.HORIZONTAL_BLANK) ? getNextVisibleHorizontalBlank(time) : NEVER);
        }
    };

    const scheduleEvents = () => {
        scheduleLineStart(clock[NOW]);
        scheduleHorizontalBlank(clock[NOW]);
    };

    const raiseIfEnabled = (interrupt, time) => {
        if (getEnabledInterrupts() & interrupt) {
            interrupts.raise(interrupt, time + INTERRUPT_DELAY);
        }
    };

    const readStatus = (time) => {
        const line = getLine(time);

        stability.limitTo(getNextHorizontalBlank(time));

        return (
            io[DISPSTAT >> 1] |
            (line >= VISIBLE_LINE_COUNT && line < LINE_COUNT - 1 ? STATUS.VERTICAL_BLANK : 0) |
            (time % LINE_CYCLES >= HORIZONTAL_BLANK_CYCLE ? STATUS.HORIZONTAL_BLANK : 0) |
            (line === getMatchLine() ? STATUS.LINE_MATCH : 0)
        );
    };

    const writeStatus = (value) => {
        const line = getLine(clock[NOW]);
        const wasMatching = line === getMatchLine();

        io[DISPSTAT >> 1] = value & STATUS_WRITABLE_BITS;
        scheduleEvents();

        if (!wasMatching && line === getMatchLine()) {
            raiseIfEnabled(INTERRUPT.LINE_MATCH, clock[NOW]);
        }
    };

    scheduler.setHandler(LINE_START, (time) => {
        const line = getLine(time);

        if (line === VISIBLE_LINE_COUNT) {
            raiseIfEnabled(INTERRUPT.VERTICAL_BLANK, time);
            dma.trigger(DMA_TRIGGER.VERTICAL_BLANK, time + DMA_DELAY);
        }

        if (line === getMatchLine()) {
            raiseIfEnabled(INTERRUPT.LINE_MATCH, time);
        }

        if (line >= FIRST_CAPTURE_LINE && line < CAPTURE_END_LINE) {
            dma.trigger(DMA_TRIGGER.VIDEO_CAPTURE, time + CAPTURE_DMA_DELAY);
        } else if (line === CAPTURE_END_LINE) {
            dma.endVideoCapture();
        }

        scheduleLineStart(time);
    });

    scheduler.setHandler(HORIZONTAL_BLANK, (time) => {
        raiseIfEnabled(INTERRUPT.HORIZONTAL_BLANK, time);

        if (getLine(time) < VISIBLE_LINE_COUNT) {
            dma.trigger(DMA_TRIGGER.HORIZONTAL_BLANK, time + DMA_DELAY);
        }

        scheduleHorizontalBlank(time);
    });

    /** The log is empty between runs, unless one ended in an exception. */
    const handleStateLoaded = () => {
        writtenPages.fill(ALL_PAGES);
        workspace.loggedWriteCount[0] = 0;
    };

    return {
        registerRanges: [[0, LAST_DISPLAY_REGISTER]],
        scheduleEvents,
        runPendingLines,
        handleStateLoaded,

        reset: () => {
            handleStateLoaded();
            scheduleEvents();
        },

        readRegister: (offset) => {
            if (offset === DISPSTAT || offset === VCOUNT) {
                stability.limitTo(getLineEnd(clock[NOW]));

                return offset === VCOUNT ? getLine(clock[NOW]) : readStatus(clock[NOW]);
            }

            return offset in READABLE_BITS ? io[offset >> 1] & READABLE_BITS[offset] : UNREADABLE;
        },

        writeRegister: (offset, value) => {
            if (offset === DISPSTAT) {
                writeStatus(value);
            } else if (offset !== VCOUNT) {
                runPendingLines();
                writePictureRegister(offset, value);
            }
        },

        setDrawing: (shouldDraw) => {
            isDrawing = shouldDraw;
            nextDrawTime[0] = shouldDraw ? getNextHorizontalBlank(clock[NOW]) : NEVER;
        },

        endFrame: () => {
            fields[LINES_RUN] -= LINE_COUNT;
        },
    };
};
