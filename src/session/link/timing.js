import {getLinkFamily} from '../../lib/link/protocol.js';

const LINE_CYCLES = {gb: 456, gba: 1232};

export const LINES_PER_FRAME = 228;

/** The length of a scanline in the unit of `runCycles`. */
export const getLineCycles = (system) => LINE_CYCLES[getLinkFamily(system)];
