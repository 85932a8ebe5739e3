import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {buildGbaRom} from '../../dev/cartridges/gba/rom.js';

// Each program sends one pseudorandom sequence, expects another, and stops at the first difference. The side that clocks leaves
// only as long between transfers as the other needs to listen again. `matchedCount` (16 bits) counts the values that arrived intact.
const GB_SOURCE = `
ram WRAM
matchedCount:   ds 2
endram
    ld bc, (SENT_SEED & $FF) << 8 | (EXPECTED_SEED & $FF)
    ld e, CONTROL
    ld sp, 0
next:
    ld [matchedCount], sp
    ld hl, $10000 - TRANSFER_COUNT
    add hl, sp
    jr c, finish
    bit 0, e
    jr z, .start
    ld a, 4
.gap:
    dec a
    jr nz, .gap
.start:
    ld a, b
    ldh [rSB], a
    ld a, e
    ldh [rSC], a
    xor CONTROL_TOGGLE
    ld e, a
.wait:
    ldh a, [rSC]
    add a
    jr c, .wait
    ldh a, [rSB]
    cp c
    jr nz, finish
    ${['b', 'c'].map((register) => `ld a, ${register}\nadd a\nadd a\nadd ${register}\ninc a\nld ${register}, a`).join('\n')}
    inc sp
    jr next
finish:
    halt
    jr finish
`;

const GBA_SOURCE = `
ram IWRAM
matchedCount:   ds 2
endram
    ldr r0, =REG_SIOCNT
    ldr r1, =SENT_SEED
    ldr r2, =EXPECTED_SEED
    mov r3, #0
    ldr r4, =CONTROL
    ldr r7, =1664525
    mov r8, #IS_CLOCKING
    strh r3, [r0, #REG_RCNT - REG_SIOCNT]
    strh r4, [r0]
next:
    ldr r5, =matchedCount
    strh r3, [r5]
    ldr r5, =TRANSFER_COUNT
    cmp r3, r5
    beq finish
    lsl r5, r8, #4
.gap:
    subs r5, #1
    bpl .gap
    ldr r5, =SEND_REGISTER
    STORE r1, [r5]
    orr r5, r4, #$80
    strh r5, [r0]
    eor r4, #CONTROL_TOGGLE
    eor r8, #CONTROL_TOGGLE
.wait:
    ldrh r5, [r0, #REG_IF - REG_SIOCNT]
    tst r5, #$80
    beq .wait
    strh r5, [r0, #REG_IF - REG_SIOCNT]
    ldr r5, =RECEIVE_REGISTER
    LOAD r5, [r5]
    eor r5, r2
    movs r5, r5, lsl #32 - BIT_COUNT
    bne finish
    mla r1, r7, r1, r7
    mla r2, r7, r2, r7
    add r3, #1
    b next
finish:
    b finish
`;

const INTERNAL_CLOCK = 0x01;
const SEEDS = [0x1234abcd, 0x9e3779b8];

/** `control` is the serial control register's value for the side that listens. */
export const SERIAL_MODES = {
    'GB at 8 kHz': {system: 'gb', control: 0x80},
    'GBC at 262 kHz': {system: 'gbc', control: 0x82},
    'GBA 8-bit at 256 kHz': {system: 'gba', control: 0x4000, bitCount: 8, sendRegister: 'SIODATA8', receiveRegisters: ['SIODATA8', 'SIODATA8']},
    'GBA 32-bit at 2 MHz': {system: 'gba', control: 0x5002, bitCount: 32, sendRegister: 'SIODATA32', receiveRegisters: ['SIODATA32', 'SIODATA32']},
    'GBA multiplayer': {system: 'gba', control: 0x6003, bitCount: 16, sendRegister: 'SIOMLT_SEND', receiveRegisters: ['SIOMULTI1', 'SIOMULTI0']},
};

const buildGbaProgram = ({bitCount, sendRegister, receiveRegisters}, index, constants) => {
    const sizeSuffix = bitCount === 32 ? '' : 'h';
    const source = GBA_SOURCE.replace('STORE', `str${sizeSuffix}`)
        .replace('LOAD', `ldr${sizeSuffix}`)
        .replace('SEND_REGISTER', `REG_${sendRegister}`)
        .replace('RECEIVE_REGISTER', `REG_${receiveRegisters[index]}`);

    return buildGbaRom({source, constants: {...constants, BIT_COUNT: bitCount}});
};

/** Returns the host's and the guest's `{system, rom, symbols}`. `clockingIndex` is the one that clocks, or that clocks first if `isAlternating`. */
export const buildTransferCartridges = (serialMode, {transferCount, clockingIndex = 0, isAlternating = false}) =>
    SEEDS.map((seed, index) => {
        const {system, control} = serialMode;
        const isClocking = index === clockingIndex;
        const constants = {
            TRANSFER_COUNT: transferCount,
            SENT_SEED: seed,
            EXPECTED_SEED: SEEDS[1 - index],
            IS_CLOCKING: Number(isClocking),
            CONTROL: isClocking ? control | INTERNAL_CLOCK : control,
            CONTROL_TOGGLE: isAlternating ? INTERNAL_CLOCK : 0,
        };

        return {
            system,
            ...(system === 'gba' ? buildGbaProgram(serialMode, index, constants) : buildGbRom({source: GB_SOURCE, colorSupport: 'optional', constants})),
        };
    });

const POLLING_SOURCE = `
ram WRAM
received:       ds 1
endram
    xor a
next:
    ld [received], a
    xor a
    ldh [rSB], a
    ld a, $81
    ldh [rSC], a
.wait:
    ldh a, [rSC]
    add a
    jr c, .wait
    ldh a, [rSB]
    jr next
`;

/** Clocks zeros out without end, and keeps the latest reply in `received`. */
export const buildPollingCartridge = () => ({system: 'gb', ...buildGbRom({source: POLLING_SOURCE})});

const ROLE_NEGOTIATION_SOURCE = `
ram WRAM
hasPartner:     ds 1
endram
    xor a
    ld [hasPartner], a
next:
    ld a, $81
    call tryTransfer
    ld a, $80
    call tryTransfer
    jr next
tryTransfer:
    ld hl, rSB
    ld [hl], $2A
    ldh [rSC], a
    ld b, 0
.wait:
    push af
    pop af
    dec b
    jr nz, .wait
    ldh a, [rSC]
    add a
    ret c
    inc [hl]                    ; zero if the reply was $FF
    ret z
.found:
    ld a, 1
    ld [hasPartner], a
    jr .found
`;

/** Clocks and listens in turn until a transfer reaches a partner, and then sets `hasPartner`. */
export const buildRoleNegotiationCartridge = () => ({system: 'gb', ...buildGbRom({source: ROLE_NEGOTIATION_SOURCE})});

const FLOW_CONTROL_SOURCE = `
SI_HIGH = $04
SO_HIGH = $08
ram IWRAM
matchedCount:   ds 2
endram
    ldr r0, =REG_SIOCNT
    ldr r1, =matchedCount
    mov r2, #0
    mov r4, #SO_HIGH
    strh r4, [r0]
    strh r2, [r0, #REG_RCNT - REG_SIOCNT]
next:
    strh r2, [r1]
    cmp r2, #TRANSFER_COUNT
    beq next
    strh r2, [r0, #REG_SIODATA8 - REG_SIOCNT]
    ldr r3, =DELAY_ITERATIONS
.delay:
    subs r3, #1
    bne .delay
.poll:
    ldrh r3, [r0]
    tst r3, #SI_HIGH * IS_CLOCKING
    bne .poll
    mov r3, #$80 | IS_CLOCKING
    strh r3, [r0]
.wait:
    ldrh r3, [r0]
    tst r3, #$80
    bne .wait
    strh r4, [r0]
    ldrb r3, [r0, #REG_SIODATA8 - REG_SIOCNT]
    cmp r3, r2
.mismatch:
    bne .mismatch
    add r2, #1
    b next
`;

/** A sender that clocks as soon as SI is low, and a receiver that holds its SO line high for most of a frame after each transfer. */
export const buildFlowControlCartridges = (transferCount) =>
    [
        {IS_CLOCKING: 1, DELAY_ITERATIONS: 20},
        {IS_CLOCKING: 0, DELAY_ITERATIONS: 8000},
    ].map((constants) => ({system: 'gba', ...buildGbaRom({source: FLOW_CONTROL_SOURCE, constants: {...constants, TRANSFER_COUNT: transferCount}})}));
