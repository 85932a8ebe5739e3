import {createChannel} from '../lib/session/channel.js';
import {createCameraFeature} from './camera/cameraFeature.js';
import {createAgentFeature} from './agent/agentFeature.js';
import {createDiagnosticsFeature} from './diagnosticsFeature.js';
import {createFrameLoop} from './frameLoop.js';
import {createGameLoaderFeature} from './gameLoaderFeature.js';
import {createLinkFeature} from './link/linkFeature.js';
import {createPlaybackFeature} from './playbackFeature.js';
import {createPrinterFeature} from './printer/printerFeature.js';
import {createSavesFeature} from './saves/savesFeature.js';
import {createSession} from './session.js';
import {createWatchFeature} from './watch/watchFeature.js';

// A feature is `(session) => commands`. Diagnostics come last, so that they time the others.
const FEATURES = [
    createGameLoaderFeature,
    createPlaybackFeature,
    createSavesFeature,
    createCameraFeature,
    createPrinterFeature,
    createLinkFeature,
    createWatchFeature,
    createAgentFeature,
    createDiagnosticsFeature,
];

/** Starts a session that the app drives through `host.postMessage` and the returned `receiveMessage`. Call `runTick` on each display frame. */
export const startSession = (host, hostFeatures = []) => {
    const session = createSession({
        ...host,
        notifyApp: (eventName, payload) => {
            channel.remote.$callEvent('handleEvent', eventName, payload);
        },
        callApp: (requestName, payload) => channel.remote.$call('handleRequest', requestName, payload),
    });
    const channel = createChannel(session.commands, host.postMessage);
    const frameLoop = createFrameLoop(session);

    const runTick = (elapsedMs) => {
        try {
            session.emit('tickStart', elapsedMs);
            frameLoop.runTick(elapsedMs);
            session.emit('tickEnd', elapsedMs);
        } catch (error) {
            session.updateStatus({error: {message: error.message}});
        }
    };

    Object.assign(session.commands, ...[...hostFeatures, ...FEATURES].map((createFeature) => createFeature(session)));
    session.notifyApp('ready');

    return {session, runTick, receiveMessage: channel.receiveChunk};
};
