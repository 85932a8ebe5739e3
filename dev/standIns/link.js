import {createNanoEvents} from 'nanoevents';
import {CONNECT_TIMEOUT_MS} from '../../src/interfaces/link.js';
import {createOptions} from './options.js';

/** Returns `enqueue(packet, delayMs)`. Packets keep their order, and are held while wireless is off, as TCP would retransmit them. */
const createPacketQueue = (options, deliverPacket) => {
    const entries = [];

    const deliverDuePackets = () => {
        while (options.get().isWirelessOn && entries[0]?.isDue) {
            deliverPacket(entries.shift().packet);
        }
    };

    options.subscribe(deliverDuePackets);

    return (packet, delayMs) => {
        const entry = {packet, isDue: false};
        const markDue = () => {
            entry.isDue = true;
            deliverDuePackets();
        };

        entries.push(entry);

        if (delayMs > 0) {
            setTimeout(markDue, delayMs);
        } else {
            markDue();
        }
    };
};

/** The `link` service over `channel`, a BroadcastChannel that every device shares. The `delayMs` option delays what this device sends. */
export const createLinkStandIn = ({deviceName, channel}) => {
    const options = createOptions({isAccessGranted: true, isWirelessOn: true, delayMs: 0});
    const emitter = createNanoEvents();
    const address = `${deviceName}-${Math.random()}`;
    const advertisements = new Map();
    let hosting = null;
    let onHosts = null;
    let peerAddress = null;
    let settleJoin = null;

    const enqueueOutgoing = createPacketQueue(options, (packet) => channel.postMessage(packet));

    /** A null `destination` is every device. */
    const sendPacket = (type, destination, payload) => enqueueOutgoing({type, source: address, destination, payload}, options.get().delayMs);

    const reportHosts = () => onHosts?.([...advertisements].map(([id, advertisement]) => ({id, advertisement})));

    const disconnect = () => {
        if (peerAddress !== null) {
            sendPacket('close', peerAddress);
        }

        peerAddress = null;
        settleJoin?.(false);
    };

    const packetHandlers = {
        query: (source) => hosting && sendPacket('advertise', source, hosting.advertisement),
        advertise: (source, advertisement) => {
            advertisements.set(source, advertisement);
            reportHosts();
        },
        withdraw: (source) => {
            advertisements.delete(source);
            reportHosts();
        },
        connect: (source) => {
            if (hosting && peerAddress === null) {
                peerAddress = source;
                sendPacket('accept', source);
                hosting.onGuest();
            } else {
                sendPacket('close', source);
            }
        },
        accept: (source) => source === peerAddress && settleJoin?.(true),
        data: (source, text) => source === peerAddress && emitter.emit('message', text),
        close: (source) => {
            if (source === peerAddress) {
                peerAddress = null;
                settleJoin?.(false);
                emitter.emit('drop');
            }
        },
    };

    const enqueueIncoming = createPacketQueue(options, ({type, source, payload}) => packetHandlers[type](source, payload));

    const join = (hostId) =>
        new Promise((resolve, reject) => {
            const timer = setTimeout(disconnect, CONNECT_TIMEOUT_MS);

            settleJoin = (isConnected) => {
                settleJoin = null;
                clearTimeout(timer);

                return isConnected ? resolve() : reject(new Error(`Host ${hostId} did not accept the connection`));
            };
            peerAddress = hostId;
            sendPacket('connect', hostId);
        });

    channel.onmessage = ({data: packet}) => (packet.destination ?? address) === address && enqueueIncoming(packet, 0);

    return {
        options,
        deviceName,
        requestAccess: async () => options.get().isAccessGranted,
        host: async (advertisement, onGuest) => {
            hosting = {advertisement, onGuest};
            sendPacket('advertise', null, advertisement);
        },
        browse: (listener) => {
            onHosts = listener;
            advertisements.clear();
            sendPacket('query', null);
        },
        stopDiscovery: () => {
            if (hosting) {
                sendPacket('withdraw', null);
            }

            hosting = null;
            onHosts = null;
        },
        join,
        send: (text) => {
            if (peerAddress !== null) {
                sendPacket('data', peerAddress, text);
            }
        },
        disconnect,
        onMessage: (listener) => emitter.on('message', listener),
        onDrop: (listener) => emitter.on('drop', listener),
    };
};
