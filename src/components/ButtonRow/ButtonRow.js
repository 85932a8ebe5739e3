import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm}});

/** Buttons side by side, which wrap when large text leaves no room. */
export const ButtonRow = ({style, children}) => <View style={[styles.row, style]}>{children}</View>;
