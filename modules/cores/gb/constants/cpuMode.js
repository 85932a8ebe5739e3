// Values of `cpu[CPU.MODE]`.

export const RUNNING = 0;
export const ENTERING_HALT = 1;
export const ENTERING_STOP = 2;
export const HALTED = 3;
export const STOPPED = 4;
export const LOCKED = 5;
