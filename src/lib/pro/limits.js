// Every free limit is decided here.
export const FREE_SLOT_COUNT = 3;
export const SLOT_COUNT = 10;
export const MANUAL_SLOTS = Array.from({length: SLOT_COUNT}, (_, index) => index + 1);
const FREE_SKIN_IDS = [1, 2];
const FREE_LAYOUT = 'classic';
export const FREE_THEME_ID = 1;

const PRO_FEATURES = ['sync', 'watch', 'link', 'aiPlay'];

/** A slot that is not writable still loads and exports. */
export const isSlotWritable = (slot, isPro) => isPro || slot <= FREE_SLOT_COUNT;

export const isSkinUnlocked = (skinId, isPro) => isPro || FREE_SKIN_IDS.includes(skinId);

export const isLayoutUnlocked = (layout, isPro) => isPro || layout === FREE_LAYOUT;

export const isThemeUnlocked = (themeId, isPro) => isPro || themeId === FREE_THEME_ID;

export const isFeatureUnlocked = (feature, isPro) => isPro || !PRO_FEATURES.includes(feature);
