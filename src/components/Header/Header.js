import {StyleSheet, View} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SPACING} from '../../theme/tokens.js';
import {IconButton} from '../IconButton/IconButton.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.edge, paddingVertical: SPACING.md},
    titles: {flex: 1},
    actions: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});

/** With no `onBack` it is a root header, with a larger title where there is room. */
export const Header = ({title, subtitle, onBack, actions, style}) => {
    const {isNarrow} = useWindowClass();

    return (
        <View style={[styles.header, style]}>
            {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
            <View style={styles.titles}>
                <Text role="heading" aria-level={1} variant={onBack || isNarrow ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="muted" numberOfLines={1}>
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {actions && <View style={styles.actions}>{actions}</View>}
        </View>
    );
};
