import {createNanoEvents} from 'nanoevents';
import {Platform} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import {CONNECT_TIMEOUT_MS} from '../src/interfaces/link.js';
import {createFramedSocket} from './framedSocket.js';

// Info.plist lists it in NSBonjourServices as _cartwheel._tcp.
const SERVICE_TYPE = {type: 'cartwheel', protocol: 'tcp'};

/** The owner's name for the device needs an entitlement and identifies them, so this is the model and a number that tells two of them apart. */
const createDeviceName = () => {
    const appleModel = Platform.isPad ? 'iPad' : 'iPhone';

    return `${Platform.OS === 'android' ? Platform.constants.Model : appleModel} #${100 + Math.floor(Math.random() * 900)}`;
};

/** The status is 'unknown' if the prompt on iOS is not answered in time. */
const requestAccess = async () => {
    const zeroconf = new Zeroconf();

    try {
        return (await zeroconf.checkLocalNetworkAccess(SERVICE_TYPE)) !== 'denied';
    } finally {
        zeroconf.removeDeviceListeners();
    }
};

// The service has already gone if the network went down.
const ignoreMissingService = () => {};

/** Returns `{started, stop}`. Neither library can cancel a step in progress, so `stop` waits for `started` to settle. */
const startHosting = (name, advertisement, onSocket) => {
    const zeroconf = new Zeroconf();
    const server = TcpSocket.createServer(onSocket);
    const listening = new Promise((resolve, reject) => {
        server.on('error', reject);
        server.listen({port: 0}, resolve);
    });
    const started = listening.then(() => zeroconf.publishService({...SERVICE_TYPE, name, port: server.address().port, txt: advertisement}));

    // The published name differs from `name` if that was taken.
    const stop = async () => {
        await started.then((service) => zeroconf.unpublishService(service.name)).catch(ignoreMissingService);
        zeroconf.removeDeviceListeners();
        server.close();
    };

    return {started, stop};
};

/** Returns `{findService, stop}`. */
const startBrowsing = (onHosts, onError) => {
    const zeroconf = new Zeroconf();

    // A service is listed by name alone until it resolves. The server listens on IPv4 only.
    const listServices = () => Object.values(zeroconf.getServices()).filter(({ipv4}) => ipv4?.length > 0);

    zeroconf.on('update', () => onHosts(listServices().map(({name, txt}) => ({id: name, advertisement: txt}))));
    // An error that names a service is about resolving that one, and the scan goes on.
    zeroconf.on('error', (error) => !error.serviceName && onError(error));
    zeroconf.scan(SERVICE_TYPE);

    const stop = () => {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
    };

    return {findService: (hostId) => listServices().find(({name}) => name === hostId), stop};
};

export const createLink = () => {
    const emitter = createNanoEvents();
    const deviceName = createDeviceName();
    let hosting = null;
    let browsing = null;
    let connection = null;
    let joiningSocket = null;

    const adoptSocket = (socket) => {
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
                adoptSocket(socket);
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

        const socket = TcpSocket.createConnection({host: service.ipv4[0], port: service.port, connectTimeout: CONNECT_TIMEOUT_MS});

        joiningSocket = socket;
        await new Promise((resolve, reject) => socket.once('connect', resolve).once('error', reject));

        if (joiningSocket !== socket) {
            socket.destroy();
            throw new Error(`Joining host ${hostId} was cancelled`);
        }

        adoptSocket(socket);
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
