import {AppState} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';

// Info.plist lists it in NSBonjourServices as _cartwheel._tcp.
const SERVICE_TYPE = {type: 'cartwheel', protocol: 'tcp'};

const checkAccess = async () => {
    const zeroconf = new Zeroconf();

    try {
        return (await zeroconf.checkLocalNetworkAccess(SERVICE_TYPE)) !== 'denied';
    } finally {
        zeroconf.removeDeviceListeners();
    }
};

const waitUntilActive = () =>
    new Promise((resolve) => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                subscription.remove();
                resolve();
            }
        });
    });

/** iOS denies access for as long as its prompt is open, which makes the app inactive, and the library gives up after 5 s. */
export const requestAccess = async () => {
    const hasAccess = await checkAccess();

    if (hasAccess || AppState.currentState !== 'inactive') {
        return hasAccess;
    }

    await waitUntilActive();

    return checkAccess();
};

// The service has already gone if the network went down.
const ignoreMissingService = () => {};

/** Returns `{started, stop}`. Neither library can cancel a step in progress, so `stop` waits for `started` to settle. */
export const startHosting = (name, advertisement, onSocket) => {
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

        // The library closes the server after an error, and on Android a second close throws on a native thread.
        if (server.listening) {
            server.close();
        }
    };

    return {started, stop};
};

/** Returns `{findService, stop}`. */
export const startBrowsing = (onHosts, onError) => {
    const zeroconf = new Zeroconf();
    // The library's own list forgets a service's addresses when Android finds it on a second interface.
    const servicesByName = new Map();

    const reportHosts = () => onHosts([...servicesByName.values()].map(({name, txt}) => ({id: name, advertisement: txt})));

    zeroconf.on('resolved', (service) => {
        servicesByName.set(service.name, service);
        reportHosts();
    });
    zeroconf.on('remove', (name) => {
        servicesByName.delete(name);
        reportHosts();
    });
    // An error that names a service is about resolving that one, and the scan goes on.
    zeroconf.on('error', (error) => !error.serviceName && onError(error));
    zeroconf.scan(SERVICE_TYPE);

    const stop = () => {
        zeroconf.stop();
        zeroconf.removeDeviceListeners();
    };

    return {findService: (hostId) => servicesByName.get(hostId), stop};
};
