// Indexes in `machine.wallTimes`, which holds milliseconds since 1970.
// The cartridge clock's registers were exact at REFERENCE, which makes the pair an offset from wall time.

export const FRAME_START = 0;
export const REFERENCE = 1;
export const HALT_START = 2;
