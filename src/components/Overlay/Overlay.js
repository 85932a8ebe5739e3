import {KeyboardAvoidingView, Pressable} from 'react-native';
import Modal from 'react-native-modal';
import {Portal} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {useOverlayRegistration} from './OverlayHost.js';

const ANIMATION_DURATION_MS = 180;

const createStyles = (colors) => ({
    modal: {margin: 0},
    backdrop: {flex: 1, backgroundColor: colors.scrim},
    content: {flex: 1, pointerEvents: 'box-none'},
    // While it animates out, a second tap must not confirm what the first one cancelled.
    closing: {pointerEvents: 'none'},
});

/**
 * The base of sheets and dialogs. It is not a native modal, because iOS cannot present a picker or a second modal while one closes.
 * Its children render outside the navigator, so they cannot call navigation hooks.
 */
export const Overlay = ({isVisible, onClose, onBackdropPress = onClose, animationIn, animationOut, style, children}) => {
    const {styles} = useAppTheme(createStyles);
    const {width, height} = useWindowClass();
    const duration = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

    useOverlayRegistration(isVisible);

    return (
        <Portal>
            <Modal
                isVisible={isVisible}
                coverScreen={false}
                deviceWidth={width}
                deviceHeight={height}
                animationIn={animationIn}
                animationOut={animationOut}
                animationInTiming={duration}
                animationOutTiming={duration}
                backdropTransitionInTiming={duration}
                backdropTransitionOutTiming={duration}
                backdropOpacity={0.6}
                customBackdrop={<Pressable aria-hidden tabIndex={-1} onPress={isVisible ? onBackdropPress : undefined} style={styles.backdrop} />}
                onBackButtonPress={onClose}
                style={styles.modal}>
                <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={[styles.content, !isVisible && styles.closing, style]}>
                    {children}
                </KeyboardAvoidingView>
            </Modal>
        </Portal>
    );
};
