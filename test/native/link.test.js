import {once} from 'node:events';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {AppState, DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform} from 'react-native';
import {createLinkStandIn} from '../../dev/standIns/link.js';
import {MAX_MESSAGE_BYTE_LENGTH} from '../../src/interfaces/link.js';
import {encodeFrame} from '../../src/lib/link/framing.js';
import {createMemoryNetwork} from '../link/memoryNetwork.js';
import {LOOPBACK_ADDRESS, createTcpSocketsModule, createZeroconfModule} from './doubles/linkNativeModules.js';

// The libraries' own JavaScript runs, and reads its native module when it is imported.
const zeroconfModule = createZeroconfModule();

Object.assign(NativeModules, {TcpSockets: createTcpSocketsModule(), RNZeroconf: zeroconfModule});

const {createLink} = require('../../platform/link.js');

const ADVERTISEMENT = {name: 'Phone', title: 'Café Duel'};
const MAX_POLL_COUNT = 4000;
const devices = [];

const waitUntil = async (isDone) => {
    for (let pollCount = 0; !isDone(); pollCount++) {
        if (pollCount === MAX_POLL_COUNT) {
            throw new Error(`Timed out waiting for ${isDone}`);
        }

        await sleep(5);
    }
};

const observeLink = (link) => {
    const device = {link, messages: [], hosts: [], dropCount: 0, guestCount: 0};

    link.onMessage((text) => device.messages.push(text));
    link.onDrop(() => device.dropCount++);
    devices.push(device);

    return device;
};

const startHost = async (link) => {
    const host = observeLink(link);

    await link.host(ADVERTISEMENT, () => host.guestCount++);

    return host;
};

const findHost = async (link) => {
    const guest = observeLink(link);

    link.browse((hosts) => (guest.hosts = hosts), jest.fn());
    await waitUntil(() => guest.hosts.length > 0);

    return guest;
};

const prepareStandIn = () => {
    const openChannel = createMemoryNetwork();

    return {
        createSubject: () => createLinkStandIn({deviceName: 'Phone', channel: openChannel()}),
        denyAccess: (link) => link.options.set({isAccessGranted: false}),
    };
};

const prepareAdapter = (platformName) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    const denyAccess = () => {
        jest.spyOn(zeroconfModule, 'checkLocalNetworkAccess').mockResolvedValue('denied');
        jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    };

    return {createSubject: createLink, denyAccess};
};

afterEach(async () => {
    for (const {link} of devices.splice(0)) {
        link.stopDiscovery();
        link.disconnect();
    }

    await waitUntil(() => zeroconfModule.services.size === 0);
    jest.restoreAllMocks();
});

describe.each([
    ['stand-in', prepareStandIn],
    ['adapter on iOS', () => prepareAdapter('ios')],
    ['adapter on Android', () => prepareAdapter('android')],
])('link %s', (_name, prepare) => {
    let createSubject;
    let denyAccess;

    const connectDevices = async () => {
        const host = await startHost(createSubject());
        const guest = await findHost(createSubject());

        await guest.link.join(guest.hosts[0].id);
        await waitUntil(() => host.guestCount === 1);

        return {host, guest};
    };

    beforeEach(() => {
        ({createSubject, denyAccess} = prepare());
    });

    test('reports whether the local network is allowed', async () => {
        const link = createSubject();

        expect(await link.requestAccess()).toBe(true);
        denyAccess(link);

        expect(await link.requestAccess()).toBe(false);
    });

    test('lists a host with its advertisement', async () => {
        await startHost(createSubject());

        expect((await findHost(createSubject())).hosts).toEqual([{id: expect.any(String), advertisement: ADVERTISEMENT}]);
    });

    test('cannot join a host that has stopped', async () => {
        const host = await startHost(createSubject());
        const guest = await findHost(createSubject());
        const [{id}] = guest.hosts;

        host.link.stopDiscovery();
        await waitUntil(() => guest.hosts.length === 0);

        await expect(guest.link.join(id)).rejects.toThrow(id);
    });

    test('disconnecting cancels a join', async () => {
        await startHost(createSubject());

        const {link, hosts} = await findHost(createSubject());
        const joining = link.join(hosts[0].id);

        link.disconnect();

        await expect(joining).rejects.toThrow(hosts[0].id);
    });

    test('carries messages whole and in order both ways, after discovery has stopped', async () => {
        const {host, guest} = await connectDevices();
        const texts = ['é✓', 'x'.repeat(200_000), ...Array.from({length: 100}, (_, index) => `message ${index}`)];

        for (const {link} of [host, guest]) {
            link.stopDiscovery();
            texts.forEach(link.send);
        }

        await waitUntil(() => host.messages.length + guest.messages.length === texts.length * 2);

        expect([host.messages, guest.messages]).toEqual([texts, texts]);
    });

    test('delivers the last message before a disconnect, which only the peer sees as a drop', async () => {
        const {host, guest} = await connectDevices();

        guest.link.send('last');
        guest.link.disconnect();
        guest.link.send('too late');
        await waitUntil(() => host.dropCount > 0);

        expect([host.messages, host.dropCount, guest.dropCount]).toEqual([['last'], 1, 0]);
    });

    test('refuses a second guest', async () => {
        const {host} = await connectDevices();
        const secondGuest = await findHost(createSubject());

        await Promise.allSettled([secondGuest.link.join(secondGuest.hosts[0].id)]);
        await waitUntil(() => secondGuest.dropCount > 0);

        expect([host.guestCount, host.dropCount]).toEqual([1, 0]);
    });
});

describe('the adapter', () => {
    test('waits for the answer to a prompt that outlasts the access check on iOS', async () => {
        jest.spyOn(zeroconfModule, 'checkLocalNetworkAccess').mockResolvedValueOnce('denied');
        AppState.currentState = 'inactive';
        AppState.addEventListener.mockImplementationOnce((_type, listener) => {
            setImmediate(() => listener((AppState.currentState = 'active')));

            return {remove: jest.fn()};
        });

        expect(await createLink().requestAccess()).toBe(true);
    });

    test('keeps listing a host that is found again on a second interface', async () => {
        await startHost(createLink());

        const guest = await findHost(createLink());

        DeviceEventEmitter.emit('RNZeroconfFound', {name: guest.hosts[0].id});

        expect(guest.hosts).toHaveLength(1);
    });

    test('connects to a host that resolved only to an IPv6 address', async () => {
        const connect = jest.spyOn(NativeModules.TcpSockets, 'connect');
        const {link} = observeLink(createLink());

        connect.mockImplementation((id) => setImmediate(() => DeviceEventEmitter.emit('error', {id, error: 'Connection refused'})));
        link.browse(jest.fn(), jest.fn());
        DeviceEventEmitter.emit('RNZeroconfResolved', {name: 'Phone', port: 4000, addresses: ['::1'], txt: ADVERTISEMENT});
        await Promise.allSettled([link.join('Phone')]);

        expect(connect).toHaveBeenCalledWith(expect.any(Number), '::1', 4000, expect.anything());
    });

    test('does not close a server again that failed while it had a guest', async () => {
        const listen = jest.spyOn(NativeModules.TcpSockets, 'listen');
        const host = await startHost(createLink());
        const guest = await findHost(createLink());
        const close = jest.spyOn(NativeModules.TcpSockets, 'close');

        await guest.link.join(guest.hosts[0].id);
        await waitUntil(() => host.guestCount === 1);
        DeviceEventEmitter.emit('error', {id: listen.mock.calls[0][0], error: 'Socket closed'});
        host.link.stopDiscovery();
        await waitUntil(() => zeroconfModule.services.size === 0);

        expect(close).toHaveBeenCalledTimes(1);
    });

    test('reports a failed scan, but not one service that failed to resolve', () => {
        const onError = jest.fn();

        observeLink(createLink()).link.browse(jest.fn(), onError);
        DeviceEventEmitter.emit('RNZeroconfError', {message: 'Timed out', code: 'TIMEOUT', serviceName: 'Phone'});
        DeviceEventEmitter.emit('RNZeroconfError', {message: 'Policy denied', code: -65570});

        expect(onError.mock.calls.map(([error]) => error.code)).toEqual([-65570]);
    });
});

describe("the adapter's framing over a loopback socket", () => {
    const connectSocket = async () => {
        const host = await startHost(createLink());
        const [{port}] = zeroconfModule.services.values();
        const socket = net.connect({port, host: LOOPBACK_ADDRESS, noDelay: true});

        await once(socket, 'connect');

        return {host, socket};
    };

    /** Each packet is written once the adapter has read the one before, so that the system cannot join them. */
    const writePackets = async (socket, packets) => {
        let readCount = 0;
        const subscription = DeviceEventEmitter.addListener('data', () => readCount++);

        for (const [index, packet] of packets.entries()) {
            socket.write(packet);
            await waitUntil(() => readCount > index);
        }

        subscription.remove();
    };

    const texts = ['first', 'é✓', 'third'];
    const stream = Buffer.concat(texts.map(encodeFrame));

    test.each([
        ['joined in one packet', [stream]],
        ['split into single bytes', [...stream].map((byte) => Buffer.of(byte))],
        ['cut inside a header and inside a character', [stream.subarray(0, 11), stream.subarray(11, 14), stream.subarray(14)]],
    ])('reads frames that are %s', async (_name, packets) => {
        const {host, socket} = await connectSocket();

        await writePackets(socket, packets);

        expect(host.messages).toEqual(texts);
    });

    test('writes a big-endian length and UTF-8', async () => {
        const {host, socket} = await connectSocket();

        await waitUntil(() => host.guestCount === 1);
        host.link.send('é');

        expect([...(await once(socket, 'data'))[0]]).toEqual([0, 0, 0, 2, 0xc3, 0xa9]);
    });

    test('drops a peer that declares an oversized frame', async () => {
        const {host, socket} = await connectSocket();
        const header = Buffer.alloc(4);

        header.writeUInt32BE(MAX_MESSAGE_BYTE_LENGTH + 1);
        await writePackets(socket, [header]);

        expect(host.dropCount).toBe(1);
    });
});
