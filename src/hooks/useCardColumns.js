import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_MAX_WIDTH, SPACING} from '../theme/tokens.js';
import {useWindowClass} from './useWindowClass.js';

const MIN_COLUMN_COUNT = {portrait: 2, landscape: 3};
const PREFERRED_CARD_WIDTH = 176;

export const CARD_GAP = SPACING.md;

/** Returns `{columnCount, cardWidth}` for picture cards that fill the width of a wide `Screen`. */
export const useCardColumns = () => {
    const {width, isLandscape} = useWindowClass();
    const insets = useSafeAreaInsets();
    const gridWidth = Math.min(width - insets.left - insets.right, CONTENT_MAX_WIDTH.wide) - 2 * SPACING.edge;
    const fittingCount = Math.floor((gridWidth + CARD_GAP) / (PREFERRED_CARD_WIDTH + CARD_GAP));
    const columnCount = Math.max(fittingCount, MIN_COLUMN_COUNT[isLandscape ? 'landscape' : 'portrait']);

    return {columnCount, cardWidth: (gridWidth + CARD_GAP) / columnCount - CARD_GAP};
};
