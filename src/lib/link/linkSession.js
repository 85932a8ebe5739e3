export const LINK_STATE = {IDLE: 'idle', SEARCHING: 'searching', CONNECTING: 'connecting', LINKED: 'linked', DROPPED: 'dropped'};

export const LINK_ROLE = {HOST: 'host', GUEST: 'guest'};

/** MIRRORED: each device runs both machines, and buttons cross. TRANSFER: each runs its own, and serial transfers cross. */
export const LINK_MODE = {MIRRORED: 'mirrored', TRANSFER: 'transfer'};

/** Why a connection closed. These values cross the network. */
export const CLOSE_REASON = {
    ENDED: 'ended',
    DECLINED: 'declined',
    OTHER_FAMILY: 'otherFamily',
    OTHER_VERSION: 'otherVersion',
    CONNECTION_LOST: 'connectionLost',
    INVALID_MESSAGE: 'invalidMessage',
    STATE_MISMATCH: 'stateMismatch',
    SETUP_FAILED: 'setupFailed',
};

/** Why no connection was made. */
export const SEARCH_FAILURE = {ACCESS_DENIED: 'accessDenied', NO_NETWORK: 'noNetwork', UNREACHABLE: 'unreachable'};

/**
 * The LinkSession record. `peerGame` is `{title, system, fileHash}`, and `hosts` is `[{id, name, title, system, fileHash}]`.
 * `isAccepted` says that the host has accepted the guest. `reason` is the latest CLOSE_REASON or SEARCH_FAILURE.
 */
export const IDLE_LINK_SESSION = {
    id: null,
    role: null,
    state: LINK_STATE.IDLE,
    peerName: null,
    peerGame: null,
    hosts: [],
    isAccepted: false,
    mode: null,
    isPeerPaused: false,
    reason: null,
};
