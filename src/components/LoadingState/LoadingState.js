import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {SPACING} from '../../theme/tokens.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.edge}});

export const LoadingState = ({label, style}) => {
    const {colors} = useAppTheme();

    return (
        <View style={[styles.container, style]}>
            <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
            <Text aria-hidden color="muted" align="center">
                {label}
            </Text>
        </View>
    );
};
