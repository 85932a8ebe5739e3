import {WATCH_STATUS} from '../../interfaces/watch.js';

const SEARCHING = {icon: 'magnify', color: 'muted', title: 'Looking for your watch', message: 'This only takes a moment.'};

const STATUS_DESCRIPTIONS = {
    [WATCH_STATUS.NO_WATCH]: {
        icon: 'link-variant-off',
        color: 'muted',
        title: 'No watch found',
        message: 'Pair a watch with this phone, then come back.',
    },
    [WATCH_STATUS.NOT_INSTALLED]: {
        icon: 'tray-arrow-down',
        color: 'accent',
        title: "Cartwheel isn't on your watch",
        message: "Install it from your watch's app store, then open it there.",
    },
    [WATCH_STATUS.OUT_OF_REACH]: {
        icon: 'access-point-off',
        color: 'accent',
        title: 'Your watch is out of reach',
        message: 'Bring it close, wake it and open Cartwheel on it.',
    },
    [WATCH_STATUS.PAIRED]: {icon: 'check', color: 'secondAccent', title: 'Your watch is paired', message: 'Open Cartwheel on it, then start streaming.'},
};

const STREAMING = {icon: 'access-point', color: 'secondAccent', title: 'Streaming to your watch', message: 'Keep Cartwheel open on this phone.'};
const WAITING = {
    icon: 'access-point',
    color: 'accent',
    title: 'Waiting for your watch',
    message: 'Raise your wrist and open Cartwheel on the watch. Streaming resumes by itself.',
};

const LINK_QUALITIES = [
    {maxRoundTripMs: 150, label: 'Good link', color: 'secondAccent'},
    {maxRoundTripMs: 400, label: 'Fair link', color: 'accent'},
    {maxRoundTripMs: Infinity, label: 'Weak link', color: 'danger'},
];

/** A watch sleeps while its wearer looks at the phone, so a stream can start before the watch is in reach. */
export const canStream = (status) => status === WATCH_STATUS.PAIRED || status === WATCH_STATUS.OUT_OF_REACH;

/** Returns the `{icon, color, title, message}` for the watch slice. */
export const describeWatch = ({status, isStreaming, report}) => {
    if (isStreaming && report?.isConnected) {
        return STREAMING;
    }

    return isStreaming && canStream(status) ? WAITING : (STATUS_DESCRIPTIONS[status] ?? SEARCHING);
};

export const describeLinkQuality = (roundTripMs) => LINK_QUALITIES.find(({maxRoundTripMs}) => roundTripMs <= maxRoundTripMs);
