import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    card: {backgroundColor: colors.surface, borderColor: colors.line, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
    padded: {padding: SPACING.lg, gap: SPACING.md},
    selected: {borderColor: colors.accent},
});

/** Pressable when it has `onPress`. */
export const Card = ({isPadded = false, isSelected = false, style, ...containerProps}) => {
    const {styles} = useAppTheme(createStyles);
    const Container = containerProps.onPress ? Touchable : View;

    return <Container style={[styles.card, isPadded && styles.padded, isSelected && styles.selected, style]} {...containerProps} />;
};
