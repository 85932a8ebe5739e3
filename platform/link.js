import {createNanoEvents} from 'nanoevents';
import {Platform} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import {CONNECT_TIMEOUT_MS} from '../src/interfaces/link.js';
import {createFramedSocket} from './framedSocket.js';
import {requestAccess, startBrowsing, startHosting} from './linkDiscovery.js';

/** The owner's name for the device needs an entitlement and identifies them, so this is the model and a number that tells two of them apart. */
const createDeviceName = () => {
    const appleModel = Platform.isPad ? 'iPad' : 'iPhone';

    return `${Platform.OS === 'android' ? Platform.constants.Model : appleModel} #${100 + Math.floor(Math.random() * 900)}`;
};

export const createLink = () => {
    const emitter = createNanoEvents();
    const deviceName = createDeviceName();
    let hosting = null;
    let browsing = null;
    let connection = null;
    let joiningSocket = null;

    const attachSocket = (socket) => {
        connection = createFramedSocket(socket, {
            onMessage: (text) => emitter.emit('message', text),
            onDrop: () => {
                connection = null;
                emitter.emit('drop');
            },
        });
    };

    const host = async (advertisement, onGuest) => {
        hosting = startHosting(deviceName, advertisement, (socket) => {
            if (hosting === null || connection !== null) {
                socket.destroy();
            } else {
                attachSocket(socket);
                onGuest();
            }
        });
        await hosting.started;
    };

    const browse = (onHosts, onError) => {
        browsing = startBrowsing(onHosts, onError);
    };

    const stopDiscovery = () => {
        hosting?.stop();
        browsing?.stop();
        hosting = null;
        browsing = null;
    };

    const join = async (hostId) => {
        const service = browsing?.findService(hostId);

        if (!service) {
            throw new Error(`Host ${hostId} is no longer listed`);
        }

        // IPv4 addresses come first. Before version 14, Android resolves a single address, which may be IPv6.
        const socket = TcpSocket.createConnection({host: service.addresses[0], port: service.port, connectTimeout: CONNECT_TIMEOUT_MS});

        joiningSocket = socket;
        await new Promise((resolve, reject) => socket.once('connect', resolve).once('error', reject));

        if (joiningSocket !== socket) {
            socket.destroy();
            throw new Error(`Joining host ${hostId} was cancelled`);
        }

        attachSocket(socket);
    };

    const disconnect = () => {
        connection?.close();
        connection = null;
        joiningSocket = null;
    };

    return {
        deviceName,
        requestAccess,
        host,
        browse,
        stopDiscovery,
        join,
        send: (text) => connection?.send(text),
        disconnect,
        onMessage: (listener) => emitter.on('message', listener),
        onDrop: (listener) => emitter.on('drop', listener),
    };
};
