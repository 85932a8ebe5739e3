import {requireNativeModule} from 'expo';
import {WATCH_STATUS} from '../src/interfaces/watch.js';
import {createPhoneEndpoint, createWatchEndpoint} from '../src/lib/watch/protocol.js';

const MESSAGE_PATH = '/cartwheel/stream';

// Declared in watch/wearos/src/main/res/values/wear.xml.
const WATCH_APP_CAPABILITY = 'cartwheel_watch';

// To the protocol, a failed send is one more lost message.
const ignoreSendError = () => {};

const getWearMessages = () => requireNativeModule('WearMessages');

/** Exchanges strings with one node: the one that was last heard from or passed to `setNodeId`. */
const createTransport = () => {
    const wearMessages = getWearMessages();
    let nodeId = null;

    const setNodeId = (newNodeId) => {
        nodeId = newNodeId;
    };

    const send = (text) => {
        if (nodeId) {
            wearMessages.sendMessage(nodeId, MESSAGE_PATH, text).catch(ignoreSendError);
        }
    };

    const subscribe = (listener) => {
        const subscription = wearMessages.addListener('onMessage', (message) => {
            if (message.path === MESSAGE_PATH) {
                setNodeId(message.nodeId);
                listener(message.text);
            }
        });

        return () => subscription.remove();
    };

    return {send, subscribe, setNodeId};
};

const findWatch = async () => {
    const wearMessages = getWearMessages();
    const [connectedNodes, capableNodeIds] = await Promise.all([wearMessages.getConnectedNodes(), wearMessages.getCapableNodeIds(WATCH_APP_CAPABILITY)]);
    // A node that is not nearby is reached through Google's servers, which the stream must never use.
    const node = connectedNodes.find(({id, isNearby}) => isNearby && capableNodeIds.includes(id));

    if (node) {
        return {status: WATCH_STATUS.PAIRED, nodeId: node.id};
    }

    if (capableNodeIds.length > 0) {
        return {status: WATCH_STATUS.OUT_OF_REACH};
    }

    return {status: connectedNodes.length > 0 ? WATCH_STATUS.NOT_INSTALLED : WATCH_STATUS.NO_WATCH};
};

/** The phone app's `watch` service. */
export const createWearWatch = () => {
    const transport = createTransport();

    const pair = async () => {
        // The Wearable API rejects on a phone that has no Wear OS companion app.
        const {status, nodeId = null} = await findWatch().catch(() => ({status: WATCH_STATUS.NO_WATCH}));

        transport.setNodeId(nodeId);

        return status;
    };

    return {pair, ...createPhoneEndpoint(transport)};
};

/** The watch app's `phone` service. */
export const createWearPhone = () => createWatchEndpoint(createTransport());

export const isScreenRound = () => getWearMessages().isScreenRound();
