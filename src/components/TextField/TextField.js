import {useState} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Text} from '../Text/Text.js';
import {TextInput} from '../TextInput/TextInput.js';

const createStyles = (colors) => ({
    field: {gap: SPACING.sm},
    input: {
        minHeight: 52,
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        borderColor: colors.line,
        backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.danger},
});

export const TextField = ({label, error, inputStyle, onFocus, onBlur, ...inputProps}) => {
    const {styles} = useAppTheme(createStyles);
    const [isFocused, setIsFocused] = useState(false);

    const handleFocus = (event) => {
        setIsFocused(true);
        onFocus?.(event);
    };

    const handleBlur = (event) => {
        setIsFocused(false);
        onBlur?.(event);
    };

    return (
        <View style={styles.field}>
            <Text aria-hidden variant="overline" color="muted">
                {label}
            </Text>
            <TextInput
                aria-label={label}
                onFocus={handleFocus}
                onBlur={handleBlur}
                style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid, inputStyle]}
                {...inputProps}
            />
            {error ? (
                <Text role="alert" variant="caption" color="danger">
                    {error}
                </Text>
            ) : null}
        </View>
    );
};
