// Bits of IF and IE.

export const VERTICAL_BLANK = 0x01;
export const STAT = 0x02;
export const TIMER = 0x04;
export const SERIAL = 0x08;
export const JOYPAD = 0x10;
export const ALL = 0x1f;
