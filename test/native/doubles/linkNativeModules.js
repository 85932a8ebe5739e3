import net from 'node:net';
import {DeviceEventEmitter, Platform} from 'react-native';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const emit = (eventName, payload) => DeviceEventEmitter.emit(eventName, payload);

/** The native half of react-native-tcp-socket, over real loopback sockets. */
export const createTcpSocketsModule = () => {
    const handles = new Map();
    let nextAcceptedId = 5000;

    const registerSocket = (id, socket) => {
        handles.set(id, socket);
        socket.on('data', (bytes) => emit('data', {id, data: bytes.toString('base64')}));
        socket.on('error', (error) => emit('error', {id, error: error.message}));
        socket.on('end', () => emit('end', {id}));
        socket.on('close', () => emit('close', {id}));
    };

    // As on Android, ending a socket discards its queued writes, and any later call with its id throws.
    const destroy = (id) => {
        handles.get(id)?.destroy();
        handles.delete(id);
    };

    return {
        addListener: () => {},
        removeListeners: () => {},
        listen: (id, {port}) => {
            const server = net.createServer((socket) => {
                registerSocket(nextAcceptedId, socket);
                emit('connection', {id, info: {id: nextAcceptedId++, connection: {}}});
            });

            handles.set(id, server);
            server.listen(port, LOOPBACK_ADDRESS, () =>
                emit('listening', {id, connection: {localAddress: LOOPBACK_ADDRESS, localPort: server.address().port}}),
            );
        },
        close: (id) => {
            handles.get(id).close();
            handles.delete(id);
        },
        connect: (id, host, port) => {
            const socket = net.connect(port, host, () => emit('connect', {id, connection: {}}));

            registerSocket(id, socket);
        },
        setNoDelay: (id, isEnabled) => handles.get(id).setNoDelay(isEnabled),
        write: (id, base64, msgId) => {
            const socket = handles.get(id);

            setImmediate(() => socket.destroyed || socket.write(base64, 'base64', () => emit('written', {id, msgId})));
        },
        end: destroy,
        destroy,
    };
};

/** The native half of react-native-zeroconf, for one network. `services` holds what is published, by name. */
export const createZeroconfModule = () => {
    const services = new Map();
    const scanIds = new Set();

    const announceService = (scanId, service) => {
        emit('RNZeroconfFound', {scanId, name: service.name});
        emit('RNZeroconfResolved', {scanId, ...service});
    };

    return {
        services,
        checkLocalNetworkAccess: async () => 'granted',
        scan: (scanId) => {
            scanIds.add(scanId);
            setImmediate(() => services.forEach((service) => announceService(scanId, service)));
        },
        stop: (scanId) => scanIds.delete(scanId),
        registerService: async (_type, _protocol, _domain, requestedName, port, txtPairs) => {
            // Either platform may publish under another name, as it does after a conflict.
            const name = Platform.OS === 'ios' ? `${requestedName} (2)` : requestedName;
            const service = {name, port, addresses: ['::1', LOOPBACK_ADDRESS], txt: Object.fromEntries(txtPairs)};

            services.set(name, service);
            scanIds.forEach((scanId) => announceService(scanId, service));

            return service;
        },
        unregisterService: async (name) => {
            services.delete(name);
            scanIds.forEach((scanId) => emit('RNZeroconfRemove', {scanId, name}));
        },
    };
};
