import {createNanoEvents} from 'nanoevents';
import {assertSameFamily, negotiateMode, sendHello} from './handshake.js';
import {CLOSE_REASON, IDLE_LINK_SESSION, LINK_ROLE, LINK_STATE, SEARCH_FAILURE} from './linkSession.js';
import {openPeerConnection} from './peerConnection.js';
import {MESSAGE, isValidAdvertisement, truncateLabel} from './protocol.js';

const MAX_HOST_COUNT = 32;
const HELLO_TIMEOUT_MS = 5000;

const createPlayer = (name, {title, system, fileHash}) => ({name: truncateLabel(name), title: truncateLabel(title), system, fileHash});

const getPeerFields = ({name, title, system, fileHash}) => ({peerName: name, peerGame: {title, system, fileHash}});

const parseHosts = (hosts) =>
    hosts
        .filter(({advertisement}) => isValidAdvertisement(advertisement))
        .slice(0, MAX_HOST_COUNT)
        .map(({id, advertisement}) => ({id, ...createPlayer(advertisement.name, advertisement)}));

/** Takes the LinkSession record through its states, and relays messages between the peer and the session page. */
export const createLinkController = (services) => {
    const {link, session, createId} = services;
    const emitter = createNanoEvents();
    let record = IDLE_LINK_SESSION;
    let player = null;
    let libraryGames = [];
    let connection = null;

    const updateRecord = (changes) => {
        record = {...record, ...changes};
        emitter.emit('change', record);
    };

    const handleClose = (reason) => {
        connection = null;
        session.send('stopLink');

        if (record.state === LINK_STATE.LINKED) {
            updateRecord({state: LINK_STATE.DROPPED, reason, isPeerPaused: false});
        } else if (record.state === LINK_STATE.CONNECTING) {
            updateRecord({state: LINK_STATE.SEARCHING, reason, isAccepted: false});
        }
    };

    const endLink = () => {
        const isActive = record.state !== LINK_STATE.IDLE;

        updateRecord(IDLE_LINK_SESSION);

        if (isActive) {
            connection?.close(CLOSE_REASON.ENDED);
            link.stopDiscovery();
            link.disconnect();
        }
    };

    const failSearch = (reason) => {
        endLink();
        updateRecord({reason});
    };

    /** Runs `step(connection)`, and closes that connection if it fails. */
    const runHandshakeStep = (step) => {
        const stepConnection = connection;

        return step(stepConnection).catch((error) => stepConnection.close(error.closeReason ?? CLOSE_REASON.SETUP_FAILED));
    };

    const receiveHello = async (peerConnection) => {
        const peer = await peerConnection.receiveMessage(MESSAGE.HELLO);

        peerConnection.assertOpen();
        updateRecord({state: LINK_STATE.CONNECTING, reason: null, ...getPeerFields(peer)});
        assertSameFamily(player, peer);
    };

    const startPlaying = async (peerConnection) => {
        const {fileHash, system} = record.peerGame;
        const peerGame = libraryGames.find((game) => game.fileHash === fileHash && game.system === system);

        updateRecord({isAccepted: true});

        const mode = await negotiateMode(services, peerConnection, peerGame);

        peerConnection.assertOpen();
        link.stopDiscovery();
        updateRecord({state: LINK_STATE.LINKED, mode, hosts: [], isPeerPaused: true});
        session.send('startLink', mode, record.role);
        peerConnection.streamMessages((message) => session.send('receiveLinkMessage', message));
    };

    /** A guest holds the only connection and is not shown until its hello arrives, so it has a deadline. */
    const handleGuest = async () => {
        const timer = setTimeout(() => connection?.close(CLOSE_REASON.CONNECTION_LOST), HELLO_TIMEOUT_MS);

        connection = openPeerConnection(link, handleClose);
        await runHandshakeStep(receiveHello);
        clearTimeout(timer);
    };

    /** Hosts or browses, as `role` says, with the running `game`. `games` is the library. */
    const startSearch = async (role, game, games) => {
        const id = createId();

        // The permission prompt can outlast `requestAccess`, and a late refusal then arrives as an error.
        const handleError = async () => {
            const hasAccess = await link.requestAccess().catch(() => true);

            if (record.id === id) {
                failSearch(hasAccess ? SEARCH_FAILURE.NO_NETWORK : SEARCH_FAILURE.ACCESS_DENIED);
            }
        };

        endLink();
        player = createPlayer(link.deviceName, game);
        libraryGames = games;
        updateRecord({id, role, state: LINK_STATE.SEARCHING});

        try {
            const hasAccess = await link.requestAccess();

            if (record.id !== id) {
                return;
            }

            if (!hasAccess) {
                failSearch(SEARCH_FAILURE.ACCESS_DENIED);
            } else if (role === LINK_ROLE.HOST) {
                await link.host(player, handleGuest);
            } else {
                link.browse((hosts) => updateRecord({hosts: parseHosts(hosts)}), handleError);
            }
        } catch {
            await handleError();
        }
    };

    /** `host` is one of the record's `hosts`. */
    const joinHost = async (host) => {
        const {id, state} = record;

        if (state !== LINK_STATE.SEARCHING) {
            return;
        }

        updateRecord({state: LINK_STATE.CONNECTING, reason: null, ...getPeerFields(host)});

        try {
            await link.join(host.id);
        } catch {
            if (record.id === id) {
                updateRecord({state: LINK_STATE.SEARCHING, reason: SEARCH_FAILURE.UNREACHABLE});
            }

            return;
        }

        connection = openPeerConnection(link, handleClose);
        sendHello(connection, player);
        await runHandshakeStep(async (peerConnection) => {
            await receiveHello(peerConnection);
            await startPlaying(peerConnection);
        });
    };

    const answerGuest = async (isAccepted) => {
        if (record.state !== LINK_STATE.CONNECTING || record.isAccepted) {
            return;
        }

        if (isAccepted) {
            sendHello(connection, player);
            await runHandshakeStep(startPlaying);
        } else {
            updateRecord({state: LINK_STATE.SEARCHING});
            connection.close(CLOSE_REASON.DECLINED);
        }
    };

    session.on('linkMessage', (message) => record.state === LINK_STATE.LINKED && connection.sendMessage(message));
    session.on('linkPeerPause', (isPeerPaused) => record.state === LINK_STATE.LINKED && updateRecord({isPeerPaused}));
    session.on('linkFailure', (reason) => connection?.close(reason));
    session.on('linkGameStop', endLink);
    session.on('disconnect', endLink);

    return {startSearch, joinHost, answerGuest, endLink, subscribe: (listener) => emitter.on('change', listener)};
};
