// Indexes in `mapper`.

export const RAM_ACCESS = 0;
export const ROM_BANK = 1;
export const RAM_BANK = 2;
export const MODE = 3;
export const IS_MOTOR_ON = 4;
export const COMMAND = 5;
export const RESPONSE = 6;
export const ACCESS_INDEX = 7;
