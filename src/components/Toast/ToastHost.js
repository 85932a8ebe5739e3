import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';

const styles = StyleSheet.create({toast: {width: '92%', maxWidth: 440, boxShadow: '0 8px 24px rgba(0, 0, 0, 0.45)'}});

const renderBanner = ({isVisible, hide, props: {action, ...bannerProps}}) => {
    const handleAction = () => {
        hide();
        action.onPress();
    };

    return isVisible && <Banner {...bannerProps} action={action && {label: action.label, onPress: handleAction}} style={styles.toast} />;
};

const TOAST_CONFIG = {banner: renderBanner};

export const ToastHost = () => {
    const insets = useSafeAreaInsets();

    return <Toast type="banner" config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
};
