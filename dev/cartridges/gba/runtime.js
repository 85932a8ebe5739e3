import {BUTTON_CONSTANTS} from '../sourceParts.js';

const definitions = `
IRQ_VBLANK = 1 << 0
IRQ_VCOUNT = 1 << 2
DISPSTAT_VBLANK_IRQ = 1 << 3
DISPSTAT_VCOUNT_IRQ = 1 << 5
DMA_FIXED_DESTINATION = 2 << 21
DMA_REPEAT = 1 << 25
DMA_WORDS = 1 << 26
DMA_ON_HBLANK = 2 << 28
DMA_ON_FIFO = 3 << 28
DMA_ENABLE = 1 << 31
WAITCNT_FAST_ROM = $4317
SWI_VBLANK_INTR_WAIT = 5
SWI_DIV = 6
OAM_BYTE_LENGTH = 1024

ram EWRAM
shadowOam:      ds OAM_BYTE_LENGTH
endram

ram IWRAM
joypad:         ds 2
joypadPressed:  ds 2
endram
`;

const startup = `
; Enables the vertical blank interrupt and jumps to main in Thumb state.
startProgram:
    ldr r0, =IRQ_HANDLER_POINTER
    adr r1, handleInterrupt
    str r1, [r0]
    mov r0, #IO_BASE
    mov r1, #DISPSTAT_VBLANK_IRQ
    strh r1, [r0, #REG_DISPSTAT - IO_BASE]
    ldr r0, =REG_IE
    ldr r1, =WAITCNT_FAST_ROM
    strh r1, [r0, #REG_WAITCNT - REG_IE]
    mov r1, #IRQ_VBLANK
    strh r1, [r0]
    mov r1, #1
    strh r1, [r0, #REG_IME - REG_IE]
    ldr r0, =main + 1
    bx r0

; Acknowledges the pending interrupts to the hardware and the BIOS, then jumps to onInterrupt with their flags in r0.
handleInterrupt:
    ldr r1, =REG_IE
    ldr r0, [r1]
    and r0, r0, r0, lsr #16
    strh r0, [r1, #REG_IF - REG_IE]
    ldr r1, =BIOS_IRQ_FLAGS
    ldrh r2, [r1]
    orr r2, r0
    strh r2, [r1]
    b onInterrupt
    pool
thumb
`;

const memory = `
; Copies r2 bytes, a multiple of 4, from r0 to r1.
copyMemory:
    lsr r2, #2
    ldr r3, =DMA_ENABLE | DMA_WORDS
    orr r2, r3
    ldr r3, =REG_DMA3SAD
    b restartDma

; Restarts the DMA channel whose registers are at r3, with source r0, destination r1, and count and control r2.
restartDma:
    stmia r3!, {r0, r1}
    mov r0, #0
    str r0, [r3]
    str r2, [r3]
    bx lr
`;

const video = `
waitForVBlank:
    swi SWI_VBLANK_INTR_WAIT
    bx lr

copyShadowOam:
    ldr r0, =shadowOam
    ldr r1, =OAM
    ldr r2, =OAM_BYTE_LENGTH
    b copyMemory
`;

const joypad = `
; Updates joypad (held buttons) and joypadPressed (buttons that were not held at the last call).
readJoypad:
    ldr r0, =REG_KEYINPUT
    ldrh r0, [r0]
    ldr r1, =PAD_L * 2 - 1
    bic r1, r0
    ldr r2, =joypad
    ldrh r0, [r2]
    strh r1, [r2]
    bic r1, r0
    strh r1, [r2, #joypadPressed - joypad]
    bx lr
`;

const text = `
; Writes the zero-terminated text at r0 to the map entries at r1. The font must start at tile 0.
printText:
    ldrb r2, [r0]
    sub r2, #' '
    bcc .done
    strh r2, [r1]
    add r0, #1
    add r1, #2
    b printText
.done:
    bx lr

; Writes the last r2 decimal digits of r0 to the map entries at r1.
printNumber:
    push {r4, r5, lr}
    sub r4, r1, #2
    lsl r5, r2, #1
.previousDigit:
    mov r1, #10
    swi SWI_DIV
    add r1, #'0' - ' '
    strh r1, [r4, r5]
    sub r5, #2
    bne .previousDigit
    pop {r4, r5, pc}
    pool
`;

/**
 * Source parts that come first in a program. The program defines `main` (Thumb) and `onInterrupt` (ARM), and its `ram` blocks
 * continue in IWRAM. The routines are Thumb code and may change r0-r3.
 */
export const GBA_RUNTIME = {definitions, buttons: BUTTON_CONSTANTS, startup, memory, video, joypad, text};

/** Returns Thumb source that copies a binary from `includeBinaries` to `destination`. */
export const copyBinary = (name, destination) => `ldr r0, =${name}\nldr r1, =${destination}\nldr r2, =${name}.end - ${name}\nbl copyMemory`;

/** Returns source that starts an ARM routine which Thumb code can call with `bl`. It must return with `bx`. */
export const beginArmRoutine = (name) => `thumb\nalign 4\n${name}:\nbx pc\nnop\narm`;
