import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

let hideTimer = null;

/** Takes the props of a Banner. Thunks get it as the `notify` service. */
export const showToast = (bannerProps) => {
    const {title, message, action} = bannerProps;

    // The library restarts its own timer only after a render, so the previous toast's timer could hide this one.
    clearTimeout(hideTimer);
    hideTimer = setTimeout(() => Toast.hide(), message || action ? LONG_DURATION_MS : SHORT_DURATION_MS);
    Toast.show({type: 'banner', props: bannerProps, autoHide: false});
    AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
};
