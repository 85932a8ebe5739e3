import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {selectSession} from '../../reducers/session.js';
import {isPlayingState} from '../../session/sessionState.js';
import {FLOATING_SHADOW, MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';

const styles = StyleSheet.create({
    belowHeader: {marginTop: MIN_TOUCH_SIZE + SPACING.lg},
    untouchable: {pointerEvents: 'none'},
    toast: {width: '92%', maxWidth: 440, boxShadow: FLOATING_SHADOW},
});

/** It keeps clear of a screen's Back button, and in play, of the picture. */
const ToastBanner = ({hide, action, ...bannerProps}) => {
    const isPlaying = useSelector((state) => isPlayingState(selectSession(state).state));

    const handleAction = () => {
        hide();
        action.onPress();
    };

    return (
        <Banner
            {...bannerProps}
            action={action && {label: action.label, onPress: handleAction}}
            style={[styles.toast, !isPlaying && styles.belowHeader, !action && styles.untouchable]}
        />
    );
};

const TOAST_CONFIG = {banner: ({isVisible, hide, props}) => isVisible && <ToastBanner hide={hide} {...props} />};

export const ToastHost = () => {
    const insets = useSafeAreaInsets();

    return <Toast type="banner" config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
};
