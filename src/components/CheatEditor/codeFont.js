import {Platform} from 'react-native';

/** Fixed width lines up the digits of a code, and tells the digit 0 from the letter O. */
export const CODE_FONT = Platform.select({ios: 'Menlo', default: 'monospace'});
