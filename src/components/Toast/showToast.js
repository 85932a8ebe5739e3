import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Takes the props of a Banner. Thunks get it as the `notify` service. */
export const showToast = (bannerProps) => {
    const {title, message, action} = bannerProps;

    Toast.show({type: 'banner', props: bannerProps, visibilityTime: message || action ? LONG_DURATION_MS : SHORT_DURATION_MS});
    AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
};
