/** The clock counts ticks of 8,388,608 Hz: half a dot, and one T-cycle at double speed. */
export const TICKS_PER_DOT = 2;
export const TICKS_PER_MILLISECOND = 8388.608;
export const LINE_TICKS = 912;
export const LINE_COUNT = 154;
export const FRAME_TICKS = LINE_TICKS * LINE_COUNT;

/** Later than any real time, and still a small integer on every engine. */
export const NEVER = 0x3fffffff;

export const convertToDots = (time) => time >> 1;

/**
 * Where each signal falls within a machine cycle or a line, in ticks: [monochrome, color, color at double speed].
 * The values come from published gate-level measurements and from test ROMs that were verified on hardware.
 */
const TIMING_TABLE = {
    cycle: [8, 8, 4],
    cycleShift: [3, 3, 2],

    // Ticks into a cycle at which the processor samples or clears the interrupt flags.
    interruptSample: [4, 4, 2],
    haltSample: [0, -4, -2],
    acknowledge: [8, 9, 4],
    flagWrite: [6, 6, 2],

    // Ticks into a cycle at which a write reaches a part of the video unit.
    enableWrite: [4, 4, 2],
    statWrite: [4, 8, 4],
    lycWrite: [4, 7, 3],
    windowArmWrite: [4, 8, 4],
    scanSizeWrite: [1, 4, -1],
    scanDmaEnd: [0, 0, -1],

    // The same for the inputs of the pixel pipeline.
    scrollYDelay: [4, 8, 4],
    scrollXDelay: [4, 7, 4],
    fineScrollDelay: [5, 7, 5],
    paletteDelay: [3, 3, 3],
    windowXDelay: [5, 5, 4],
    windowEnableDelay: [3, 9, 5],
    windowDisableDelay: [5, 7, 4],
    mixerEnableDelay: [3, 7, 7],
    objectFetchDelay: [3, 3, 3],
    objectSizeDelay: [2, 7, 7],
    mapDelay: [4, 8, 4],
    tileSelectDelay: [4, 5, 4],
    hasTileSelectGlitch: [false, true, false],

    // Positions in a line.
    blankSourceEnd: [18, 16, 16],
    firstWindowCompare: [20, 28, 28],

    // The position of the first cycle whose access sees a change at the start of a line.
    lyRead: [11, 11, 14],
    lyWrapRead: [19, 23, 22],
    modeRead: [17, 17, 17],
    verticalBlankEndRead: [13, 17, 17],
    oamReadLock: [11, 13, 16],
    oamWriteLock: [17, 13, 14],

    // Ticks into a read of STAT between which the coincidence flag must stay set.
    coincidenceEarly: [3, 3, 3],
    coincidenceLate: [7, 3, 3],

    // The first cycle whose access sees the start of the transfer, relative to that start.
    transferRead: [-2, -2, -2],
    oamTransferLock: [-2, -2, -3],
    oamWriteGap: [-6, -2, -2],
    vramReadLock: [-6, 0, 0],
    vramWriteLock: [-2, 0, 0],
    paletteLock: [0, 3, 2],

    // The same for the end of the transfer.
    transferEndRead: [-6, -6, -2],
    paletteUnlock: [0, 2, 2],

    // Ticks into a cycle at which VRAM DMA samples horizontal blank.
    vramDmaWrite: [0, 4, 2],
    vramDmaHalt: [0, 2, 2],
    vramDmaWake: [0, 4, 0],

    // How far a switch to this speed delays the video clock.
    speedSwitchVideoShift: [0, 4, -2],
};

/** The copy through JSON gives the three objects one compact shape, which keeps their property reads fast. */
const selectColumn = (column) => JSON.parse(JSON.stringify(TIMING_TABLE, (name, value) => (Array.isArray(value) ? value[column] : value)));

export const MONOCHROME_TIMING = selectColumn(0);
export const COLOR_TIMING = selectColumn(1);
export const DOUBLE_SPEED_TIMING = selectColumn(2);
