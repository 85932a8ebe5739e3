// The first address of each region of the memory map.

export const BANKED_ROM = 0x4000;
export const VIDEO_RAM = 0x8000;
export const CARTRIDGE_RAM = 0xa000;
export const WORK_RAM = 0xc000;
export const BANKED_WORK_RAM = 0xd000;
export const ECHO_RAM = 0xe000;
export const OAM = 0xfe00;
export const IO = 0xff00;
export const HIGH_RAM = 0xff80;
