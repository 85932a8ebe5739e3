import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';

// Info.plist lists it in NSBonjourServices as _cartwheel._tcp.
const SERVICE_TYPE = {type: 'cartwheel', protocol: 'tcp'};

/** The status is 'unknown' if the prompt on iOS is not answered in time. */
export const requestAccess = async () => {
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
        server.close();
    };

    return {started, stop};
};

/** Returns `{findService, stop}`. */
export const startBrowsing = (onHosts, onError) => {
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
