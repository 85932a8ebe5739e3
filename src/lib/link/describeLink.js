import {CLOSE_REASON, LINK_ROLE, LINK_STATE, SEARCH_FAILURE} from './linkSession.js';

export const FAMILY_RULE = 'GB and GBC games link with each other. GBA games link only with GBA games.';

const NETWORK_ADVICE = 'Check that both devices are on the same Wi-Fi network.';

/** Returns `{title, message}` for the `reason` of a LinkSession. */
export const describeReason = ({reason, peerName}) =>
    ({
        [SEARCH_FAILURE.ACCESS_DENIED]: {title: 'Local network access needed', message: 'Allow it to find nearby players.'},
        [SEARCH_FAILURE.NO_NETWORK]: {title: "Can't search this network", message: 'Turn on Wi-Fi, then try again.'},
        [SEARCH_FAILURE.UNREACHABLE]: {title: `Can't reach ${peerName}`, message: NETWORK_ADVICE},
        [CLOSE_REASON.ENDED]: {title: `${peerName} left`, message: 'You can link again whenever you are both ready.'},
        [CLOSE_REASON.DECLINED]: {title: `${peerName} declined`, message: 'Check that you chose the right device.'},
        [CLOSE_REASON.OTHER_FAMILY]: {title: `${peerName} is playing on another system`, message: FAMILY_RULE},
        [CLOSE_REASON.OTHER_VERSION]: {title: `${peerName} has another version of Cartwheel`, message: 'Update the app on both devices.'},
        [CLOSE_REASON.CONNECTION_LOST]: {title: `Lost contact with ${peerName}`, message: NETWORK_ADVICE},
        [CLOSE_REASON.INVALID_MESSAGE]: {title: "The devices didn't understand each other", message: 'Update the app on both, then link again.'},
        [CLOSE_REASON.STATE_MISMATCH]: {title: 'The two games fell out of step', message: 'The moment before you linked is in Save history.'},
        [CLOSE_REASON.SETUP_FAILED]: {title: "The link couldn't start", message: 'Each game is saved first, so check that both devices have free space.'},
    })[reason];

const describeSearch = ({role}, deviceName) =>
    role === LINK_ROLE.HOST
        ? {title: 'Waiting for a player', message: `On the other device, open Link, choose Join and pick ${deviceName}.`}
        : {title: 'Looking for a host', message: 'On the other device, open Link and choose Host.'};

const describeConnection = ({role, peerName, peerGame, isAccepted}) => {
    if (isAccepted) {
        return {title: `Linking with ${peerName}`, message: 'Saving your game to Save history first.'};
    }

    return role === LINK_ROLE.HOST
        ? {title: `${peerName} wants to link`, message: `They are playing ${peerGame.title}.`}
        : {title: `Asking ${peerName}`, message: 'They need to accept on their device.'};
};

/** Returns `{label, icon, color, title, message}` for the `state` of a LinkSession. */
export const describeLink = (linkSession, deviceName) => {
    switch (linkSession.state) {
        case LINK_STATE.SEARCHING:
            return {label: 'Searching', icon: 'wifi', color: 'accent', ...describeSearch(linkSession, deviceName)};
        case LINK_STATE.CONNECTING:
            return {label: 'Connecting', icon: 'connection', color: 'accent', ...describeConnection(linkSession)};
        case LINK_STATE.LINKED:
            return {
                label: 'Linked',
                icon: 'link-variant',
                color: 'secondAccent',
                title: `Linked with ${linkSession.peerName}`,
                message: 'The cable is plugged in. Start the trade or battle from inside your game.',
            };
        case LINK_STATE.DROPPED:
            return {
                label: 'Dropped',
                icon: 'link-variant-off',
                color: 'danger',
                title: 'The link has ended',
                message: 'Your game carries on as if the cable were unplugged.',
            };
        default:
            return {
                label: 'Not linked',
                icon: 'cable-data',
                color: 'muted',
                title: 'Trade and battle nearby',
                message: 'One of you hosts, and the other joins.',
            };
    }
};
