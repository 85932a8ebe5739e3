import {SAVE_REASON} from '../../database/saveEntry.js';
import {LINK_MODE, LINK_ROLE} from '../../lib/link/linkSession.js';
import {MESSAGE, getCloseReason} from '../../lib/link/protocol.js';
import {SESSION_STATE} from '../sessionState.js';
import {captureMachine, isMirrorable, restoreMachine} from './mirrorMachine.js';
import {createMirroredLink} from './mirroredLink.js';
import {createTransferLink} from './transferLink.js';

const WAITING_FRAME = {waiting: true};

/** The page's end of a link. The app's link controller calls the commands in the order in which they are returned. */
export const createLinkFeature = (session) => {
    // From `prepareLink` to `stopLink`: `{localMachine, peerMachine, runner, isPeerPaused}`. The game stands still until it has a runner.
    let link = null;

    const send = (message) => session.notifyApp('linkMessage', message);

    const announcePause = (isPaused) => link?.runner && send({type: MESSAGE.PAUSE, isPaused});

    const stopLink = () => {
        if (link === null) {
            return;
        }

        link = null;
        session.hooks.runFrame = session.runLocalFrame;
        session.hooks.getWallTime = session.host.getWallTime;
        session.updateStatus({isLinked: false});
        session.connectAccessory();
        session.applyCheats();
        // Rewinding would return to the middle of an exchange with a partner who has gone.
        session.game.rewindBuffer.reset();
    };

    const failLink = (error) => {
        stopLink();
        session.notifyApp('linkFailure', getCloseReason(error));
    };

    const handleGameStop = () => {
        stopLink();
        session.notifyApp('linkGameStop');
    };

    const runFrame = (frameOptions) => {
        try {
            const frame = link.isPeerPaused ? null : link.runner.runFrame(frameOptions);

            // A transfer can start on a frame's last instruction. That frame is complete, and it is the next one that waits.
            return frame?.waiting ? {...frame, waiting: false} : (frame ?? WAITING_FRAME);
        } catch (error) {
            failLink(error);

            return WAITING_FRAME;
        }
    };

    const prepareLink = async () => {
        const {game} = session;

        session.assertTimelineUnlocked();
        link = {localMachine: null, peerMachine: null, runner: null, isPeerPaused: true};
        session.hooks.runFrame = runFrame;
        session.updateStatus({isLinked: true, isRewinding: false, speed: 1});
        await session.commands.archiveState(SAVE_REASON.BEFORE_LINK);

        return {coreVersion: game.core.version, isMirrorable: isMirrorable(game)};
    };

    const captureLinkMachine = () => {
        const {machine, description} = captureMachine(session);

        link.localMachine = machine;

        return description;
    };

    const loadLinkMirror = (system, description) => {
        link.peerMachine = restoreMachine(session.host, system, session.commands.takeRom(), description);
    };

    const startLink = (mode, role) => {
        if (link === null) {
            return;
        }

        const {system, core} = session.game;
        const {localMachine, peerMachine} = link;
        const options = {system, isHost: role === LINK_ROLE.HOST, takeInputMask: session.input.takeFrameMask, send};

        if (mode === LINK_MODE.MIRRORED) {
            session.hooks.getWallTime = localMachine.getWallTime;
            link.runner = createMirroredLink({...options, localMachine, peerMachine});
        } else {
            link.peerMachine = null;
            link.runner = createTransferLink({...options, core});
        }

        if (session.getState() === SESSION_STATE.RUNNING) {
            announcePause(false);
        }
    };

    const receivePause = ({isPaused}) => {
        link.isPeerPaused = isPaused;
        session.notifyApp('linkPeerPause', isPaused);

        if (isPaused) {
            session.audio.fadeOut();
        }
    };

    const receiveLinkMessage = (message) => {
        if (!link?.runner) {
            return;
        }

        try {
            const handleMessage = message.type === MESSAGE.PAUSE ? receivePause : link.runner.messageHandlers[message.type];

            if (!handleMessage) {
                throw new Error(`Message ${message.type} is not valid in this link mode`);
            }

            handleMessage(message);
            session.emit('linkProgress');
        } catch (error) {
            failLink(error);
        }
    };

    session.on('gameUnload', handleGameStop);
    session.on('stateChange', (state) => (state === SESSION_STATE.ERROR ? handleGameStop() : announcePause(state === SESSION_STATE.PAUSED)));
    // A game that is already paused has no state change to announce when the app leaves the screen.
    session.on('hide', () => announcePause(true));

    return {prepareLink, captureLinkMachine, loadLinkMirror, startLink, receiveLinkMessage, stopLink};
};
