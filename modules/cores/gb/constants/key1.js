// Bits of the speed switch register.

export const SWITCH_ARMED = 0x01;
export const DOUBLE_SPEED = 0x80;
