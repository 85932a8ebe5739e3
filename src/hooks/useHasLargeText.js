import {useWindowDimensions} from 'react-native';

const LARGE_TEXT_MIN_SCALE = 1.2;

export const useHasLargeText = () => useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
