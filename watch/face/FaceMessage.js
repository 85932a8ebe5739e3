import {StyleSheet, View} from 'react-native';
import {Icon} from '../../src/components/Icon/Icon.js';
import {Logo} from '../../src/components/Logo/Logo.js';
import {Text} from '../../src/components/Text/Text.js';
import {FACE_STATE} from '../../src/lib/watch/watchClient.js';
import {SPACING} from '../../src/theme/tokens.js';

const ICON_SIZE = 40;

// Larger text would leave a round screen.
const MAX_FONT_SCALE = 1.25;

const MESSAGES = {
    [FACE_STATE.WAITING]: {title: 'Ready to play', message: 'On your phone, open a game and choose Watch.'},
    [FACE_STATE.PAUSED]: {icon: 'pause-circle-outline', title: 'Paused', message: 'Resume the game on your phone.'},
    [FACE_STATE.DISCONNECTED]: {icon: 'cellphone-off', title: 'Disconnected', message: 'Keep your phone near, with Cartwheel open.'},
};

const styles = StyleSheet.create({container: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: '14%'}});

export const FaceMessage = ({state}) => {
    const {icon, title, message} = MESSAGES[state];

    return (
        <View role="status" aria-live="polite" style={styles.container}>
            {icon ? <Icon name={icon} size={ICON_SIZE} color="accent" /> : <Logo size={ICON_SIZE} />}
            <Text variant="strong" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {title}
            </Text>
            <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {message}
            </Text>
        </View>
    );
};
