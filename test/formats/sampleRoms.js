import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';

// The sample states belong to these exact ROMs, so never edit them. Each counts frames in the byte at `counterAddress`.
const GB_SOURCE = `
    ld hl, $C000
    ld [hl], 0
    ld a, 1
    ldh [rIE], a
    ei
loop:
    halt
    inc [hl]
    jr loop
`;

const GBA_SOURCE = `
    ldr r0, =REG_VCOUNT
    ldr r1, =IWRAM
    mov r2, #0
waitForLastLine:
    ldrh r3, [r0]
    cmp r3, #159
    bne waitForLastLine
    add r2, r2, #1
    strb r2, [r1]
waitForFirstLine:
    ldrh r3, [r0]
    cmp r3, #0
    bne waitForFirstLine
    b waitForLastLine
`;

export const SAMPLE_ROMS = {
    gb: {rom: buildGbRom({source: GB_SOURCE}).rom, counterAddress: 0xc000},
    gbc: {rom: buildGbRom({source: GB_SOURCE, colorSupport: 'required'}).rom, counterAddress: 0xc000},
    gba: {rom: buildGbaRom({source: GBA_SOURCE}).rom, counterAddress: 0x03000000},
};

const MBC3_CLOCK_RAM_BATTERY = 0x10;

/** The same programs with their counter in the battery save, by the game id that they have in version1Storage.json. */
export const SAVING_ROMS = {
    gbc: {
        rom: buildGbRom({
            source: `ld a, $0A\nld [$0000], a\n${GB_SOURCE.replace('$C000', '$A000')}`,
            colorSupport: 'required',
            cartridgeType: MBC3_CLOCK_RAM_BATTERY,
            ramByteLength: 0x2000,
        }).rom,
        counterAddress: 0xa000,
    },
    gba: {rom: buildGbaRom({source: GBA_SOURCE.replace('IWRAM', '0x0E000000'), saveMarker: 'SRAM_V113'}).rom, counterAddress: 0x0e000000},
};
