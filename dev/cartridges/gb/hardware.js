const defineRegisters = (firstAddress, names) => Object.fromEntries(names.split(' ').map((name, index) => [`r${name}`, firstAddress + index]));

/** The symbols that every program built by `buildGbRom` can use. Registers have their Pan Docs names. */
export const GB_CONSTANTS = {
    ...defineRegisters(0xff00, 'P1 SB SC'),
    ...defineRegisters(0xff04, 'DIV TIMA TMA TAC'),
    ...defineRegisters(0xff0f, 'IF NR10 NR11 NR12 NR13 NR14'),
    ...defineRegisters(0xff16, 'NR21 NR22 NR23 NR24 NR30 NR31 NR32 NR33 NR34'),
    ...defineRegisters(0xff20, 'NR41 NR42 NR43 NR44 NR50 NR51 NR52'),
    ...defineRegisters(0xff40, 'LCDC STAT SCY SCX LY LYC DMA BGP OBP0 OBP1 WY WX KEY0 KEY1'),
    ...defineRegisters(0xff4f, 'VBK BANK HDMA1 HDMA2 HDMA3 HDMA4 HDMA5 RP'),
    ...defineRegisters(0xff68, 'BCPS BCPD OCPS OCPD OPRI'),
    rSVBK: 0xff70,
    rIE: 0xffff,

    MBC_RAM_ENABLE: 0x0000,
    MBC_ROM_BANK: 0x2000,
    MBC_RAM_BANK: 0x4000,
    VRAM: 0x8000,
    TILE_MAP_0: 0x9800,
    TILE_MAP_1: 0x9c00,
    SRAM: 0xa000,
    WRAM: 0xc000,
    WRAM_END: 0xe000,
    OAM: 0xfe00,
    WAVE_RAM: 0xff30,
    HRAM: 0xff80,

    MBC_RAM_ENABLE_KEY: 0x0a,
    BOOT_A_COLOR: 0x11,
    FIRST_VBLANK_LINE: 144,

    P1_SELECT_BUTTONS: 0x10,
    P1_SELECT_DIRECTIONS: 0x20,
    P1_SELECT_NONE: 0x30,

    IRQ_VBLANK: 0x01,
    IRQ_STAT: 0x02,
    IRQ_TIMER: 0x04,
    IRQ_SERIAL: 0x08,
    IRQ_JOYPAD: 0x10,

    LCDC_BG_ON: 0x01,
    LCDC_OBJ_ON: 0x02,
    LCDC_OBJ_8X16: 0x04,
    LCDC_BG_MAP_1: 0x08,
    LCDC_TILES_8000: 0x10,
    LCDC_WINDOW_ON: 0x20,
    LCDC_WINDOW_MAP_1: 0x40,
    LCDC_ON: 0x80,

    STAT_VRAM_BUSY: 0x02,
    STAT_LYC_IRQ: 0x40,
    PALETTE_AUTO_INCREMENT: 0x80,
    OBJ_PALETTE_1: 0x10,
    OBJ_FLIP_X: 0x20,
    SOUND_ON: 0x80,
    SOUND_TRIGGER: 0x80,
};
