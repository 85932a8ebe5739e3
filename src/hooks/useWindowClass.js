import {useSafeAreaFrame} from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const WIDE_MIN_WIDTH = 700;

export const useWindowClass = () => {
    const {width, height} = useSafeAreaFrame();

    return {width, height, isTablet: Math.min(width, height) >= TABLET_MIN_SIDE, isLandscape: width > height, isWide: width >= WIDE_MIN_WIDTH};
};
