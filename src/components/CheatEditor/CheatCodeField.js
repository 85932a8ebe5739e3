import {useEffect, useRef, useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {FORMAT_LABELS, getLineShapes} from '../../lib/cheats/formats.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {TextField} from '../TextField/TextField.js';
import {CODE_FONT} from './codeFont.js';

const KEYBOARD_TYPE = Platform.select({ios: 'ascii-capable', default: 'default'});

const styles = StyleSheet.create({
    field: {gap: SPACING.sm},
    // A long code scrolls inside the field, so that its error stays above the keyboard.
    input: {minHeight: 112, maxHeight: 152, fontFamily: CODE_FONT, letterSpacing: 1, verticalAlign: 'top'},
    tabletInput: {minHeight: 208, maxHeight: 280},
    suggestion: {alignSelf: 'flex-start'},
});

/** The code input of `form` (from `useCheatForm`), its error, and the offer of a format that fits better. */
export const CheatCodeField = ({system, form, inputRef, formRef, scrollViewRef}) => {
    const [isFocused, setIsFocused] = useState(false);
    const fieldRef = useRef(null);
    const {isTablet} = useWindowClass();
    const [lineShape] = getLineShapes(system, form.format);

    // The system scrolls only the caret into view, which would leave the error under the keyboard.
    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }

        const scrollToField = () => fieldRef.current.measureLayout(formRef.current, (_x, y) => scrollViewRef.current?.scrollTo({y}));
        const subscription = Keyboard.addListener('keyboardDidShow', scrollToField);

        if (Keyboard.isVisible()) {
            scrollToField();
        }

        return () => subscription.remove();
    }, [formRef, isFocused, scrollViewRef]);

    const handleBlur = () => {
        setIsFocused(false);
        form.finishTyping();
    };

    return (
        <View ref={fieldRef} collapsable={false} style={styles.field}>
            <TextField
                ref={inputRef}
                label="Code"
                value={form.text}
                error={form.codeError}
                placeholder={lineShape && `Like ${lineShape.example}`}
                multiline
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                spellCheck={false}
                keyboardType={KEYBOARD_TYPE}
                onChangeText={form.changeText}
                onFocus={() => setIsFocused(true)}
                onBlur={handleBlur}
                inputStyle={[styles.input, isTablet && styles.tabletInput]}
            />
            {form.suggestedFormat && (
                <Button
                    variant="secondary"
                    isCompact
                    icon="swap-horizontal"
                    label={`Switch to ${FORMAT_LABELS[form.suggestedFormat]}`}
                    onPress={() => form.changeFormat(form.suggestedFormat)}
                    style={styles.suggestion}
                />
            )}
        </View>
    );
};
