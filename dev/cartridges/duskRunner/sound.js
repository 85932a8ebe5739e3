import {copyBinary} from '../gba/runtime.js';

export const DUSK_SONG = {
    framesPerStep: 14,
    lead: `
        A4 .  C5 E5 .  D5 C5 .  | A4 .  C5 F5 .  E5 C5 .  | G4 .  C5 E5 .  G5 E5 .  | D5 .  .  B4 .  G4 B4 .
        A5 .  G5 E5 .  C5 E5 .  | F5 .  E5 C5 .  A4 C5 .  | D5 .  F5 A5 .  G5 F5 .  | E5 .  .  B4 .  G#4 .  .`,
    bass: `
        A2 A2 A3 A2 A2 A3 A2 G2 | F2 F2 F3 F2 F2 F3 F2 G2 | C3 C3 G3 C3 C3 G3 C3 A2 | G2 G2 G3 G2 G2 G3 G2 B2
        A2 A2 A3 A2 A2 A3 A2 G2 | F2 F2 F3 F2 F2 F3 F2 E2 | D2 D2 D3 D2 D2 D3 D2 F2 | E2 E2 E3 E2 E2 E3 E2 G#2`,
};

/** Tone channel 1 plays the jump, 2 the lead and 3 the bass. Sample channel A plays the drums and B the chime. */
export const sound = `
SOUND_ON = $80
WAVE_PLAY_BANK_1 = $40
TIMER_ENABLE = $80
SAMPLE_DMA = DMA_ENABLE | DMA_ON_FIFO | DMA_REPEAT | DMA_WORDS | DMA_FIXED_DESTINATION

thumb
startSound:
    push {lr}
    ldr r0, =soundSettings
    bl writeRegisters
    ; Writes go to the wave bank that is not selected for playing.
    ${copyBinary('bassWave', 'REG_WAVE_RAM')}
    ldr r0, =REG_SOUND3CNT_L
    mov r1, #SOUND_ON
    strh r1, [r0]
    pop {pc}

updateSound:
    push {lr}
    bl updateChime
    ldrb r0, [r7, #stepTimer - IWRAM]
    sub r0, #1
    bpl .store
    bl playStep
    mov r0, #FRAMES_PER_STEP - 1
.store:
    strb r0, [r7, #stepTimer - IWRAM]
    pop {pc}

playStep:
    push {lr}
    ldrb r2, [r7, #stepIndex - IWRAM]
    add r0, r2, #1
    mov r1, #STEP_COUNT - 1
    and r0, r1
    strb r0, [r7, #stepIndex - IWRAM]
    ldr r0, =leadTrack
    ldr r1, =REG_SOUND2CNT_H
    bl playNote
    ldr r0, =bassTrack
    ldr r1, =REG_SOUND3CNT_X
    bl playNote
    mov r0, #DRUM_STEP_COUNT - 1
    tst r0, r2
    bne .done
    ldr r0, =drumSample
    ldr r1, =REG_FIFO_A
    ldr r2, =SAMPLE_DMA
    ldr r3, =REG_DMA1SAD
    bl restartDma
.done:
    pop {pc}

; Writes step r2 of the track at r0 to the register at r1, unless the step is 0. Keeps r2.
playNote:
    lsl r3, r2, #1
    ldrh r0, [r0, r3]
    cmp r0, #0
    beq .done
    strh r0, [r1]
.done:
    bx lr

playChime:
    push {lr}
    mov r0, #CHIME_FRAME_COUNT
    strb r0, [r7, #chimeTimer - IWRAM]
    ldr r0, =chimeSample
    ldr r1, =REG_FIFO_B
    ldr r2, =SAMPLE_DMA
    ldr r3, =REG_DMA2SAD
    bl restartDma
    pop {pc}

; Sample DMA has no length, so it must be stopped before it runs past the chime.
updateChime:
    ldrb r0, [r7, #chimeTimer - IWRAM]
    sub r0, #1
    bmi .done
    strb r0, [r7, #chimeTimer - IWRAM]
    bne .done
    ldr r1, =REG_DMA2CNT
    str r0, [r1]
.done:
    bx lr

playJumpEffect:
    ldr r0, =jumpEffect
    b writeRegisters

; Writes the 16-bit registers in the zero-terminated list of addresses and values at r0.
writeRegisters:
    ldmia r0!, {r1, r2}
    cmp r1, #0
    beq .done
    strh r2, [r1]
    b writeRegisters
.done:
    bx lr
    pool

soundSettings:
    dd REG_SOUNDCNT_X, SOUND_ON
    dd REG_SOUNDCNT_L, $7777    ; tone channels 1 to 3 on both sides, at full volume
    dd REG_SOUNDCNT_H, $BB02    ; both sample channels on both sides, at half volume, from timer 0
    dd REG_SOUND2CNT_L, $8440   ; volume 8, fading, 25% duty
    dd REG_SOUND3CNT_L, WAVE_PLAY_BANK_1
    dd REG_SOUND3CNT_H, $4000   ; half volume
    dd REG_TM0CNT_L, -CYCLES_PER_SAMPLE
    dd REG_TM0CNT_H, TIMER_ENABLE
    dd 0

; A fading note that sweeps upwards.
jumpEffect:
    dd REG_SOUND1CNT_L, $0026
    dd REG_SOUND1CNT_H, $A180
    dd REG_SOUND1CNT_X, $8620
    dd 0
`;
