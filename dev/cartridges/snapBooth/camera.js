const DITHER_ORDER = [0, 12, 3, 15, 8, 4, 11, 7, 2, 14, 1, 13, 10, 6, 9, 5];
const DITHER_SPREAD = 0.9;
const UNLIT_VOLTAGE = 0x80;
const MID_GRAY_VOLTAGE = 25.5;

/** How much more light each shade needs than the one before, at each contrast level. */
const SHADE_RATIOS = [3, 2.5, 2, 1.45, 1.15];

const getThreshold = (ratio, shadesFromMidGray) => Math.ceil(UNLIT_VOLTAGE + MID_GRAY_VOLTAGE * ratio ** shadesFromMidGray);

/** For each contrast level, the three thresholds of each cell of the 4×4 matrix. */
export const buildDitherMatrices = () =>
    Uint8Array.from(
        SHADE_RATIOS.flatMap((ratio) =>
            DITHER_ORDER.flatMap((rank) => [-1, 0, 1].map((step) => getThreshold(ratio, step + (rank / 15 - 0.5) * DITHER_SPREAD))),
        ),
    );

export const camera = `
CAMERA_REGISTER_BANK = $10
CAMERA_CONTROL = SRAM
CAMERA_EXPOSURE = SRAM + 2
CAMERA_MATRIX = SRAM + 6
CAMERA_IMAGE = SRAM + $100
CAMERA_CAPTURING = 1
MATRIX_BYTE_LENGTH = 48
PHOTO_BYTE_LENGTH = 16 * 14 * 16

; High byte first, for each brightness level.
exposures: db $00, $C0, $01, $80, $03, $00, $06, $00, $0C, $00

; Captures a photo at the chosen brightness and contrast, and leaves it readable at CAMERA_IMAGE.
capturePhoto:
    ld a, CAMERA_REGISTER_BANK
    ld [MBC_RAM_BANK], a
    ld a, [brightness]
    ld hl, exposures
    ld de, CAMERA_EXPOSURE
    ld bc, 2
    call copyTableEntry
    ld a, [contrast]
    ld hl, ditherMatrices
    ld de, CAMERA_MATRIX
    ld bc, MATRIX_BYTE_LENGTH
    call copyTableEntry
    ld a, CAMERA_CAPTURING
    ld [CAMERA_CONTROL], a
.wait:
    halt
    ld a, [CAMERA_CONTROL]
    and CAMERA_CAPTURING
    jr nz, .wait
    ld [MBC_RAM_BANK], a
    ret

; Copies entry a of the table at hl, whose entries are bc bytes long, to de.
copyTableEntry:
    or a
    jp z, copyMemory
    add hl, bc
    dec a
    jr copyTableEntry
`;
