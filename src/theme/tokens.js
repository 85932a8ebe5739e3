import {moderateScale} from 'react-native-size-matters';

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32};
export const RADIUS = {small: 8, card: 14, sheet: 24, pill: 999};
export const FONT = {regular: 'Outfit-Regular', semibold: 'Outfit-SemiBold', bold: 'Outfit-Bold'};
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;

export const FLOATING_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.45)';

export const CONTENT_MAX_WIDTH = {narrow: 640, wide: 1120};

// Type grows by about a tenth on tablets, which are held further away.
const TYPE_SCALE_FACTOR = 0.08;

const createTextStyle = (fontFamily, baseSize, lineHeightRatio = 1.3) => {
    const fontSize = Math.round(moderateScale(baseSize, TYPE_SCALE_FACTOR));

    return {fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio)};
};

export const TYPOGRAPHY = {
    display: {...createTextStyle(FONT.bold, 28, 1.2), letterSpacing: -0.4},
    title: {...createTextStyle(FONT.bold, 22, 1.25), letterSpacing: -0.2},
    strong: createTextStyle(FONT.semibold, 16),
    body: createTextStyle(FONT.regular, 15, 1.4),
    label: createTextStyle(FONT.semibold, 13),
    caption: createTextStyle(FONT.regular, 13, 1.35),
    overline: {...createTextStyle(FONT.semibold, 12), letterSpacing: 2.6, textTransform: 'uppercase'},
    badge: {...createTextStyle(FONT.bold, 10), letterSpacing: 0.4},
};
