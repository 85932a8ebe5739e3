import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';
import {Touchable} from '../Touchable/Touchable.js';

const createStyles = (colors) => ({
    option: {gap: SPACING.xs},
    badge: {position: 'absolute', top: -SPACING.xs, right: -SPACING.xs, padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: colors.raised},
    selectedBadge: {backgroundColor: colors.accent},
});

/** A radio button that shows `children` as a picture of the choice. */
export const PreviewOption = ({name, isSelected, isLocked, onPress, children}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Touchable role="radio" aria-checked={isSelected} aria-label={isLocked ? `${name}, unlock with Pro` : name} onPress={onPress} style={styles.option}>
            <Card aria-hidden isSelected={isSelected}>
                {children}
            </Card>
            {(isSelected || isLocked) && (
                <View style={[styles.badge, isSelected && styles.selectedBadge]}>
                    <Icon name={isSelected ? 'check-bold' : 'lock'} size={14} color={isSelected ? 'onAccent' : 'accent'} />
                </View>
            )}
            <Text variant="label" align="center" color={isSelected ? 'text' : 'muted'}>
                {name}
            </Text>
        </Touchable>
    );
};
