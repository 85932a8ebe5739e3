/** Low address bytes of the registers at 0xFF00, which are also their indexes in `machine.io`. */
export const IO = Object.freeze({
    JOYP: 0x00,
    SB: 0x01,
    SC: 0x02,
    DIV: 0x04,
    TIMA: 0x05,
    TMA: 0x06,
    TAC: 0x07,
    IF: 0x0f,
    SOUND_START: 0x10,
    SOUND_END: 0x40,
    LCDC: 0x40,
    STAT: 0x41,
    SCY: 0x42,
    SCX: 0x43,
    LY: 0x44,
    LYC: 0x45,
    DMA: 0x46,
    BGP: 0x47,
    OBP0: 0x48,
    OBP1: 0x49,
    WY: 0x4a,
    WX: 0x4b,
    KEY1: 0x4d,
    VBK: 0x4f,
    HDMA1: 0x51,
    HDMA2: 0x52,
    HDMA3: 0x53,
    HDMA4: 0x54,
    HDMA5: 0x55,
    RP: 0x56,
    BCPS: 0x68,
    BCPD: 0x69,
    OCPS: 0x6a,
    OCPD: 0x6b,
    OPRI: 0x6c,
    SVBK: 0x70,
    SCRATCH_72: 0x72,
    SCRATCH_73: 0x73,
    SCRATCH_74: 0x74,
    SCRATCH_75: 0x75,
    PCM12: 0x76,
    PCM34: 0x77,
    HIGH_RAM: 0x80,
    IE: 0xff,
});

export const ADDRESS = Object.freeze({
    BANKED_ROM: 0x4000,
    VIDEO_RAM: 0x8000,
    CARTRIDGE_RAM: 0xa000,
    WORK_RAM: 0xc000,
    BANKED_WORK_RAM: 0xd000,
    ECHO_RAM: 0xe000,
    OAM: 0xfe00,
    IO: 0xff00,
    HIGH_RAM: 0xff80,
});

export const INTERRUPT = Object.freeze({VERTICAL_BLANK: 0x01, STAT: 0x02, TIMER: 0x04, SERIAL: 0x08, JOYPAD: 0x10, ALL: 0x1f});

export const LCDC = Object.freeze({
    BACKGROUND_ENABLE: 0x01,
    OBJECT_ENABLE: 0x02,
    TALL_OBJECTS: 0x04,
    BACKGROUND_MAP: 0x08,
    UNSIGNED_TILES: 0x10,
    WINDOW_ENABLE: 0x20,
    WINDOW_MAP: 0x40,
    ENABLE: 0x80,
});

export const STAT = Object.freeze({
    COINCIDENCE: 0x04,
    HORIZONTAL_BLANK_SOURCE: 0x08,
    VERTICAL_BLANK_SOURCE: 0x10,
    OAM_SCAN_SOURCE: 0x20,
    COINCIDENCE_SOURCE: 0x40,
    SOURCES: 0x78,
});

/** Bits of an object's flags and of a background map attribute. */
export const ATTRIBUTE = Object.freeze({COLOR_PALETTE: 0x07, BANK: 0x08, MONOCHROME_PALETTE: 0x10, FLIP_X: 0x20, FLIP_Y: 0x40, PRIORITY: 0x80});

export const KEY1 = Object.freeze({SWITCH_ARMED: 0x01, DOUBLE_SPEED: 0x80});

export const OAM_BYTE_LENGTH = 160;
export const OPEN_BUS = 0xff;
