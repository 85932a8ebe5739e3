// Indexes in `system`.

export const KEYS = 0;
export const IS_FRAME_OPEN = 1;
