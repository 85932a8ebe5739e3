// Indexes in `oamDma`.

export const IS_ACTIVE = 0;
export const SOURCE = 1;
export const INDEX = 2;
