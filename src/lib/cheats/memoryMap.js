const defineRange = (start, byteLength) => ({start, end: start + byteLength});

export const GB_MEMORY = {
    ROM: defineRange(0x0000, 0x8000),
    BANKED_ROM: defineRange(0x4000, 0x4000),
    CARTRIDGE_RAM: defineRange(0xa000, 0x2000),
    BANKED_WORK_RAM: defineRange(0xd000, 0x1000),
};

export const GBA_MEMORY = {
    WORK_RAM_WITH_MIRRORS: defineRange(0x02000000, 0x2000000),
    EXTERNAL_WORK_RAM: defineRange(0x02000000, 0x40000),
    INTERNAL_WORK_RAM: defineRange(0x03000000, 0x8000),
    IO: defineRange(0x04000000, 0x400),
    PALETTE: defineRange(0x05000000, 0x400),
    VIDEO_RAM: defineRange(0x06000000, 0x18000),
    OBJECT_ATTRIBUTES: defineRange(0x07000000, 0x400),
    ROM: defineRange(0x08000000, 0x2000000),
    SAVE_RAM: defineRange(0x0e000000, 0x10000),
};

export const KEYINPUT_ADDRESS = 0x04000130;
export const KEY_MASK = 0x3ff;

export const isInRange = ({start, end}, address) => address >= start && address < end;
