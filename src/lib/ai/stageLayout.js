import {SCREEN_SIZES} from '../../interfaces/core.js';

// The largest share of the safe area's width and height that the picture takes. The figures get the rest.
const PICTURE_SHARES = {
    phone: {portrait: {width: 0.86, height: 0.33}, landscape: {width: 0.42, height: 0.58}},
    tablet: {portrait: {width: 0.92, height: 0.5}, landscape: {width: 0.55, height: 0.72}},
};

/** The size of the live picture on the AI Play screen, in the game's proportions. */
export const getStagePictureSize = (system, {width, height, isTablet, isLandscape}, insets) => {
    const screenSize = SCREEN_SIZES[system];
    const shares = PICTURE_SHARES[isTablet ? 'tablet' : 'phone'][isLandscape ? 'landscape' : 'portrait'];
    const maxWidth = (width - insets.left - insets.right) * shares.width;
    const maxHeight = (height - insets.top - insets.bottom) * shares.height;
    const scale = Math.min(maxWidth / screenSize.width, maxHeight / screenSize.height);

    return {width: Math.round(screenSize.width * scale), height: Math.round(screenSize.height * scale)};
};
