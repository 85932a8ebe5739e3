// Indexes in `serial`.

export const EDGES_LEFT = 0;
export const INCOMING = 1;
export const IS_WAITING = 2;
