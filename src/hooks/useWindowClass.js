import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const WIDE_MIN_WIDTH = 700;
const NARROW_MAX_WIDTH = 350;

/** `isShort` is a phone on its side. `isNarrow` is a window that fits little text on a line, because it is small or the text is large. */
export const useWindowClass = () => {
    const {width, height} = useSafeAreaFrame();
    const {fontScale} = useWindowDimensions();
    const isTablet = Math.min(width, height) >= TABLET_MIN_SIDE;
    const isLandscape = width > height;

    return {
        width,
        height,
        isTablet,
        isLandscape,
        isWide: isLandscape || width >= WIDE_MIN_WIDTH,
        isShort: isLandscape && !isTablet,
        isNarrow: width / fontScale < NARROW_MAX_WIDTH,
    };
};
