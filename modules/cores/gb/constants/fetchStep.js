// A tile or object fetch takes six dots and reads video RAM on three of them. The tile fetcher then waits on its last step.

export const MAP = 0;
export const LOW_PLANE = 2;
export const HIGH_PLANE = 4;
export const DONE = 5;
