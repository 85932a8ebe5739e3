import {Pressable, StatusBar, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Overlay} from '../Overlay/Overlay.js';
import {Text} from '../Text/Text.js';

const HOLD_DURATION_MS = 1000;
const WAKE_ACTIONS = [{name: 'activate'}];

// Android's Back is ignored too, because it can be pressed by accident.
const ignoreBackButton = () => {};

const createStyles = (colors) => ({
    guard: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.edge, backgroundColor: colors.scrim},
    content: {maxWidth: 300, alignItems: 'center', gap: SPACING.sm, opacity: 0.72},
    wakeButton: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        marginTop: SPACING.xl,
        paddingHorizontal: SPACING.xl,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.pill,
    },
    heldWakeButton: {borderColor: colors.secondAccent, backgroundColor: colors.raised},
});

/** Blacks out the screen and ignores everything but a long press on its button. */
export const TouchGuard = ({isVisible, title, onWake}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <Overlay isVisible={isVisible} onClose={ignoreBackButton} animationIn="fadeIn" animationOut="fadeOut">
            <View role="dialog" aria-modal aria-label="Touch guard" style={styles.guard}>
                <StatusBar hidden />
                <View style={styles.content}>
                    <Icon name="watch" size={40} color="muted" />
                    <Text variant="strong" color="muted" align="center">
                        {title}
                    </Text>
                    <Text variant="caption" color="muted" align="center">
                        Keep Cartwheel open. Locking your phone pauses the game.
                    </Text>
                    <Pressable
                        role="button"
                        aria-label="Hold to wake"
                        delayLongPress={HOLD_DURATION_MS}
                        onLongPress={onWake}
                        accessibilityActions={WAKE_ACTIONS}
                        onAccessibilityAction={onWake}
                        onAccessibilityTap={onWake}
                        style={({pressed}) => [styles.wakeButton, pressed && styles.heldWakeButton]}>
                        <Icon name="gesture-tap-hold" color="muted" />
                        <Text variant="label" color="muted">
                            Hold to wake
                        </Text>
                    </Pressable>
                </View>
            </View>
        </Overlay>
    );
};
