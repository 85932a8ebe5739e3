import {SCREEN_SIZES} from '../../interfaces/core.js';

// The stage holds the header, the picture and the pressed buttons. These are fractions of the safe area, and the figures get the rest.
const FRACTIONS = {
    phone: {portrait: {stageWidth: 1, pictureHeight: 0.33}, landscape: {stageWidth: 0.47, pictureHeight: 0.6}},
    tablet: {portrait: {stageWidth: 1, pictureHeight: 0.5}, landscape: {stageWidth: 0.6, pictureHeight: 0.75}},
};

/** Returns the stage's width and the largest picture that fits it, with `margin` on either side. */
export const computeStageLayout = (system, {width, height, isTablet, isLandscape}, insets, margin) => {
    const screenSize = SCREEN_SIZES[system];
    const fractions = FRACTIONS[isTablet ? 'tablet' : 'phone'][isLandscape ? 'landscape' : 'portrait'];
    const stageWidth = Math.round((width - insets.left - insets.right) * fractions.stageWidth);
    const maxPictureHeight = (height - insets.top - insets.bottom) * fractions.pictureHeight;
    const scale = Math.min((stageWidth - 2 * margin) / screenSize.width, maxPictureHeight / screenSize.height);

    return {stageWidth, pictureSize: {width: Math.round(screenSize.width * scale), height: Math.round(screenSize.height * scale)}};
};
