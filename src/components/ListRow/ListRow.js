import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/tokens.js';
import {CaptionedTitle} from '../CaptionedTitle/CaptionedTitle.js';
import {Icon} from '../Icon/Icon.js';
import {Touchable} from '../Touchable/Touchable.js';

const styles = StyleSheet.create({
    row: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    texts: {flex: 1, gap: 2},
});

/** Pressable when it has `onPress`, and then ends in a chevron unless `trailing` is given (null for nothing). */
export const ListRow = ({icon, title, description, trailing, isDestructive = false, style, ...containerProps}) => {
    const isPressable = Boolean(containerProps.onPress);
    const Container = isPressable ? Touchable : View;

    return (
        <Container style={[styles.row, style]} {...containerProps}>
            {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'secondAccent'} />}
            <CaptionedTitle title={title} titleColor={isDestructive ? 'danger' : 'text'} caption={description} style={styles.texts} />
            {trailing === undefined && isPressable ? <Icon name="chevron-right" color="muted" /> : trailing}
        </Container>
    );
};
