import {weakMapMemoize} from '@reduxjs/toolkit';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

const getThemeValues = weakMapMemoize((colors, createStyles) => ({colors, styles: createStyles && StyleSheet.create(createStyles(colors))}));

/** Returns `{colors, styles}`. `createStyles(colors)` must be a module-level function: its result is cached per theme. */
export const useAppTheme = (createStyles) => getThemeValues(useTheme().palette, createStyles);
