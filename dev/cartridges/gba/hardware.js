const IO_BASE = 0x04000000;

/** Names consecutive registers of `byteLength` bytes each. */
const defineRegisters = (firstOffset, names, byteLength = 2) =>
    Object.fromEntries(names.split(' ').map((name, index) => [`REG_${name}`, IO_BASE + firstOffset + index * byteLength]));

const defineIndexedRegisters = (index) => ({
    ...defineRegisters(0x08 + index * 2, `BG${index}CNT`),
    ...defineRegisters(0x10 + index * 4, `BG${index}HOFS BG${index}VOFS`),
    ...defineRegisters(0xb0 + index * 12, `DMA${index}SAD DMA${index}DAD DMA${index}CNT`, 4),
    ...defineRegisters(0xb8 + index * 12, `DMA${index}CNT_L DMA${index}CNT_H`),
    ...defineRegisters(0x100 + index * 4, `TM${index}CNT_L TM${index}CNT_H`),
});

/** The symbols that every program built by `buildGbaRom` can use. Registers have their GBATEK names. */
export const GBA_CONSTANTS = {
    ...Object.assign(...[0, 1, 2, 3].map(defineIndexedRegisters)),
    ...defineRegisters(0x00, 'DISPCNT GREENSWAP DISPSTAT VCOUNT'),
    ...defineRegisters(0x20, 'BG2PA BG2PB BG2PC BG2PD'),
    ...defineRegisters(0x28, 'BG2X BG2Y', 4),
    ...defineRegisters(0x30, 'BG3PA BG3PB BG3PC BG3PD'),
    ...defineRegisters(0x38, 'BG3X BG3Y', 4),
    ...defineRegisters(0x40, 'WIN0H WIN1H WIN0V WIN1V WININ WINOUT MOSAIC'),
    ...defineRegisters(0x50, 'BLDCNT BLDALPHA BLDY'),
    ...defineRegisters(0x60, 'SOUND1CNT_L SOUND1CNT_H SOUND1CNT_X'),
    ...defineRegisters(0x68, 'SOUND2CNT_L SOUND2CNT_H', 4),
    ...defineRegisters(0x70, 'SOUND3CNT_L SOUND3CNT_H SOUND3CNT_X'),
    ...defineRegisters(0x78, 'SOUND4CNT_L SOUND4CNT_H', 4),
    ...defineRegisters(0x80, 'SOUNDCNT_L SOUNDCNT_H SOUNDCNT_X'),
    ...defineRegisters(0x88, 'SOUNDBIAS'),
    ...defineRegisters(0x90, 'WAVE_RAM'),
    ...defineRegisters(0xa0, 'FIFO_A FIFO_B', 4),
    ...defineRegisters(0x120, 'SIOMULTI0 SIOMULTI1 SIOMULTI2 SIOMULTI3 SIOCNT SIOMLT_SEND'),
    ...defineRegisters(0x120, 'SIODATA32'),
    ...defineRegisters(0x12a, 'SIODATA8'),
    ...defineRegisters(0x130, 'KEYINPUT KEYCNT RCNT'),
    ...defineRegisters(0x200, 'IE IF WAITCNT'),
    ...defineRegisters(0x208, 'IME'),
    ...defineRegisters(0x300, 'POSTFLG HALTCNT', 1),

    EWRAM: 0x02000000,
    IWRAM: 0x03000000,
    BIOS_IRQ_FLAGS: 0x03007ff8,
    IRQ_HANDLER_POINTER: 0x03007ffc,
    IO_BASE,
    PALETTE_RAM: 0x05000000,
    OBJ_PALETTE_RAM: 0x05000200,
    VRAM: 0x06000000,
    OBJ_VRAM: 0x06010000,
    OAM: 0x07000000,
    SRAM: 0x0e000000,
};
