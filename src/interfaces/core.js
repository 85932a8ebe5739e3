// The calls of a core are documented in docs/cores.md. These constants hold for every implementation.
export const FRAMES_PER_SECOND = 4194304 / 70224;
export const FRAME_DURATION_MS = 1000 / FRAMES_PER_SECOND;

export const SCREEN_SIZES = {
    gb: {width: 160, height: 144},
    gbc: {width: 160, height: 144},
    gba: {width: 240, height: 160},
};
