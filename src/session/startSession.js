import {createChannel} from '../lib/session/channel.js';
import {createCameraFeature} from './camera/cameraFeature.js';
import {createAgentFeature} from './agent/agentFeature.js';
import {createDiagnosticsFeature} from './diagnosticsFeature.js';
import {createFrameLoop} from './frameLoop.js';
import {createGameLoaderFeature} from './gameLoaderFeature.js';
import {createIdleTimeFeature} from './idleTimeFeature.js';
import {createLinkFeature} from './link/linkFeature.js';
import {createPlaybackFeature} from './playbackFeature.js';
import {createPrinterFeature} from './printer/printerFeature.js';
import {createSavesFeature} from './saves/savesFeature.js';
import {createSession} from './session.js';
import {createWatchFeature} from './watch/watchFeature.js';

// A feature is `(session) => commands`. Idle time follows the features whose tasks it flushes, and diagnostics time all the others.
const FEATURES = [
    createGameLoaderFeature,
    createPlaybackFeature,
    createSavesFeature,
    createCameraFeature,
    createPrinterFeature,
    createLinkFeature,
    createWatchFeature,
    createAgentFeature,
    createIdleTimeFeature,
    createDiagnosticsFeature,
];

/**
 * Starts a session that the app drives through `host.postMessage` and the returned `receiveMessage`.
 * Call `runTick` on each display frame, with the time since the previous one and the time at which this one began.
 */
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

    const runTick = (elapsedMs, displayTime = host.getTime()) => {
        const startTime = host.getTime();

        try {
            session.emit('tickStart', elapsedMs);
            frameLoop.runTick(elapsedMs);
            session.emit('tickEnd', elapsedMs, {displayTime, startTime});
        } catch (error) {
            session.reportError(error);
        }
    };

    Object.assign(session.commands, ...[...hostFeatures, ...FEATURES].map((createFeature) => createFeature(session)));
    session.notifyApp('ready');

    return {session, runTick, receiveMessage: channel.receiveChunk};
};
