export const HEADER = Object.freeze({
    LOGO: 0x104,
    TITLE: 0x134,
    COLOR_FLAG: 0x143,
    NEW_LICENSEE: 0x144,
    TYPE: 0x147,
    RAM_SIZE: 0x149,
    OLD_LICENSEE: 0x14b,
    CHECKSUM: 0x14d,
    END: 0x150,
});

export const isColorGame = (rom) => (rom[HEADER.COLOR_FLAG] & 0x80) !== 0;

export const getLogo = (rom, headerOffset = 0) => rom.subarray(headerOffset + HEADER.LOGO, headerOffset + HEADER.TITLE);
