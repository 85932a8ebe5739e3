import {copyBinary} from '../gb/runtime.js';

export const MEADOW_SONG = {
    framesPerStep: 12,
    lead: `
        E5 .  G5 E5 C5 .  D5 E5 | A5 .  G5 .  E5 .  .  .  | F5 .  A5 F5 D5 .  E5 F5 | G5 .  D5 .  B4 .  .  .
        E5 .  G5 E5 C6 .  B5 A5 | G5 .  E5 .  A5 .  .  .  | F5 A5 G5 F5 E5 D5 .  B4 | C5 .  .  G4 C5 .  .  .`,
    bass: `
        C3 .  G3 .  C3 .  G3 .  | A2 .  E3 .  A2 .  E3 .  | D3 .  A3 .  D3 .  A3 .  | G2 .  D3 .  G2 .  A2 B2
        C3 .  G3 .  C3 .  G3 .  | A2 .  E3 .  A2 .  E3 .  | F2 .  C3 .  G2 .  D3 .  | C3 .  G2 .  C3 .  .  .`,
};

export const HOLLOW_SONG = {
    framesPerStep: 15,
    lead: `
        D5 .  F5 .  A5 .  G5 F5 | E5 .  C5 .  G4 .  .  .  | D5 .  F5 G5 A#5 . A5 F5 | A5 .  .  E5 A4 .  .  .
        D5 .  F5 .  A5 .  C6 A5 | G5 .  E5 .  C5 .  D5 E5 | F5 .  D5 .  E5 .  C5 .  | D5 .  A4 .  D5 .  .  .`,
    bass: `
        D3 .  .  A2 D3 .  .  .  | C3 .  .  G2 C3 .  .  .  | A#2 . .  F2 A#2 . .  .  | A2 .  .  E3 A2 .  .  .
        D3 .  .  A2 D3 .  .  .  | C3 .  .  G2 C3 .  .  .  | A#2 . .  .  C3 .  .  .  | D3 .  A2 .  D3 .  .  .`,
};

/** Channel 1 plays effects, 2 the lead, 3 the bass and 4 the drums. */
export const sound = `
ram
stepTimer:      ds 1
stepIndex:      ds 1
endram

startSound:
    xor a
    ldh [rNR52], a
    ${copyBinary('bassWave', 'WAVE_RAM')}
    ld a, SOUND_ON
    ldh [rNR52], a
    ld a, $77                   ; full volume on both sides
    ldh [rNR50], a
    ld a, $FF                   ; every channel on both sides
    ldh [rNR51], a
    ld a, $40                   ; 25% duty
    ldh [rNR21], a
    ld a, $83                   ; volume 8, fading
    ldh [rNR22], a
    ld a, SOUND_ON
    ldh [rNR30], a
    ld a, $40                   ; half volume
    ldh [rNR32], a
    ld a, 1
    ld [stepTimer], a
    ret

updateMusic:
    ld hl, stepTimer
    dec [hl]
    ret nz
    ld [hl], FRAMES_PER_STEP
    ld a, [stepIndex]
    ld e, a
    ld d, 0
    inc a
    and STEP_COUNT - 1
    ld [stepIndex], a
    ld hl, leadTrack
    ld c, low(rNR23)
    call playStep
    ld hl, bassTrack
    ld c, low(rNR33)
    call playStep
    ld a, e
    and (drumTrack.end - drumTrack) / 2 - 1
    ld e, a
    ld hl, drumTrack
    ld c, low(rNR42)
    call playStep
    ld a, SOUND_TRIGGER
    ldh [rNR44], a
    ret

; Writes step de of the track at hl to register c and the one after it, unless the step is 0.
playStep:
    add hl, de
    add hl, de
    ld a, [hl+]
    or [hl]
    ret z
    dec hl
    ld b, 2
    jr writeSoundRegisters

; Plays the effect at hl.
playEffect:
    ld c, low(rNR10)
    ld b, rNR14 - rNR10 + 1
    jr writeSoundRegisters

; Writes b bytes from hl to the registers from c onwards.
writeSoundRegisters:
    ld a, [hl+]
    ldh [c], a
    inc c
    dec b
    jr nz, writeSoundRegisters
    ret

; NR42 and NR43 for a kick, a hi-hat, a snare and a hi-hat.
drumTrack:
    db $51, $65, $21, $10, $41, $33, $21, $10
.end:

; NR10 to NR14. Both effects sweep upwards.
jumpEffect:
    db $26, $80, $A1, $20, SOUND_TRIGGER | 6
coinEffect:
    db $77, $80, $B2, $83, SOUND_TRIGGER | 7
`;
