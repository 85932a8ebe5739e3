import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';
import {Overlay} from '../Overlay/Overlay.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    overlay: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.edge},
    dialog: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 400,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
    content: {gap: SPACING.md, padding: SPACING.xl},
    buttons: {marginTop: SPACING.sm},
    button: {flexGrow: 1},
});

/** Its children, if any, stand between the message and the buttons. */
export const ConfirmationDialog = ({
    isVisible,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    onConfirm,
    onCancel,
    onBackdropPress,
    children,
}) => {
    const {styles} = useAppTheme(createStyles);
    const insets = useSafeAreaInsets();

    return (
        <Overlay isVisible={isVisible} onClose={onCancel} onBackdropPress={onBackdropPress} animationIn="fadeIn" animationOut="fadeOut" style={styles.overlay}>
            <View role="alertdialog" aria-modal aria-label={title} style={[styles.dialog, {marginVertical: insets.top + SPACING.md}]}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                    <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
                        {title}
                    </Text>
                    {message ? <Text color="muted">{message}</Text> : null}
                    {children}
                    <ButtonRow style={styles.buttons}>
                        <Button variant="secondary" label={cancelLabel} onPress={onCancel} style={styles.button} />
                        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} style={styles.button} />
                    </ButtonRow>
                </ScrollView>
            </View>
        </Overlay>
    );
};
