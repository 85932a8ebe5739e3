export const AUTOSAVE_SECONDS_RANGE = {min: 30, max: 600};
export const REWIND_SECONDS_RANGE = {min: 5, max: 60};

export const DEFAULT_SETTINGS = {
    theme: 1,
    performanceMode: false,
    autosaveSeconds: 60,
    rewindSeconds: 30,
    fastForwardMax: 15,
    syncEnabled: false,
    lastSyncAt: null,
    librarySortOrder: 'recent',
    monochromePalette: 'moss',
    colorCorrection: false,
    integerScaling: false,
    lcdGrid: false,
    frameBlending: false,
    volume: 100,
    silentSwitchMutes: false,
};
