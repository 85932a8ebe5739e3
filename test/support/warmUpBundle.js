import {SERVER_URL} from '../../dev/serverAddress.js';

/** Metro builds on the first request, which would otherwise count against the first test's timeout. */
const warmUpBundle = async () => {
    const [, bundlePath] = (await (await fetch(SERVER_URL)).text()).match(/<script src="([^"]+)"/);
    const response = await fetch(new URL(bundlePath, SERVER_URL));
    const body = await response.text();

    if (!response.ok) {
        throw new Error(`The browser bundle failed to build: ${body.slice(0, 2000)}`);
    }
};

export default warmUpBundle;
