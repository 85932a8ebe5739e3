import {SERVER_URL} from '../../dev/serverAddress.js';
import {buildDemo} from './demoCartridges.js';

export {buildDemo};

/** Drives the browser build in the Playwright `page`, for tests and benchmarks. */
export const createAppDriver = (page, {deviceName = 'Phone', hasPanel = false} = {}) => {
    let symbols = null;

    const getButton = (name) => page.getByRole('button', {name, exact: true});
    const pressButton = (name) => getButton(name).click();
    const getState = () => page.evaluate(() => window.cartwheel.store.getState());
    const dispatch = (action) => page.evaluate((plainAction) => window.cartwheel.store.dispatch(plainAction), action);
    const callSession = (...parameters) => page.evaluate((callParameters) => window.cartwheel.services.session.call(...callParameters), parameters);
    const waitForSessionState = (state) => page.waitForFunction((expectedState) => window.cartwheel.store.getState().session.state === expectedState, state);

    /** Starts the app afresh on the same storage. */
    const launch = async () => {
        await page.goto(`${SERVER_URL}/?device=${deviceName}&panel=${hasPanel ? 'on' : 'off'}`);
        await page.waitForFunction(() => window.cartwheel?.store);
    };

    const deliverFile = (name, bytes) =>
        page.evaluate(
            async (file) => {
                const response = await fetch(`data:;base64,${file.base64}`);

                window.cartwheel.services.incomingFiles.deliver([{name: file.name, bytes: new Uint8Array(await response.arrayBuffer())}]);
            },
            {name, base64: Buffer.from(bytes).toString('base64')},
        );

    const getGameCard = (title) => page.getByRole('button', {name: `Play ${title}`});

    const importDemo = async (cartridgeId) => {
        const demo = buildDemo(cartridgeId);

        symbols = demo.symbols;
        await deliverFile(demo.fileName, demo.rom);
        await getGameCard(demo.title).waitFor();

        return demo;
    };

    const playGame = async (title) => {
        await getGameCard(title).click();
        await waitForSessionState('running');
    };

    const waitForFrames = (frameCount) =>
        page.evaluate(async (count) => {
            const getFrameCount = async () => (await window.cartwheel.services.session.call('getDiagnostics')).frameCount;
            const targetCount = (await getFrameCount()) + count;

            while ((await getFrameCount()) < targetCount) {
                await new Promise(requestAnimationFrame);
            }
        }, frameCount);

    /** Imports a demo cartridge and plays it past its start-up code. */
    const playDemo = async (cartridgeId) => {
        const demo = await importDemo(cartridgeId);

        await playGame(demo.title);
        await waitForFrames(20);

        return demo;
    };

    /** Reads a little-endian variable of the demo cartridge that was imported last. */
    const readVariable = async (name, byteLength = 1) => Buffer.from(await callSession('readMemory', symbols[name], byteLength)).readUIntLE(0, byteLength);

    /** Holds an on-screen control for as long as `operation` runs. */
    const holdButton = async (name, operation) => {
        await getButton(name).hover();
        await page.mouse.down();
        await operation();
        await page.mouse.up();
    };

    /** Headless Chromium never hides a page, so this reports the change to the app and to the session page itself. */
    const setBackgrounded = (isHidden) =>
        page.evaluate((hidden) => {
            for (const pageDocument of [document, ...[...document.querySelectorAll('iframe')].map((frame) => frame.contentDocument)]) {
                Object.defineProperties(pageDocument, {
                    hidden: {value: hidden, configurable: true},
                    visibilityState: {value: hidden ? 'hidden' : 'visible', configurable: true},
                });
                pageDocument.dispatchEvent(new Event('visibilitychange'));
            }
        }, isHidden);

    const chooseFromMenu = async (name) => {
        await pressButton('Menu');
        await pressButton(name);
    };

    const quitGame = async () => {
        await chooseFromMenu('Quit');
        await page.waitForFunction(() => window.cartwheel.store.getState().session.gameId === null);
    };

    return {
        page,
        launch,
        getButton,
        pressButton,
        getState,
        dispatch,
        callSession,
        waitForSessionState,
        waitForFrames,
        deliverFile,
        getGameCard,
        importDemo,
        playGame,
        playDemo,
        readVariable,
        holdButton,
        setBackgrounded,
        chooseFromMenu,
        quitGame,
        grantPro: () => page.evaluate(() => window.cartwheel.services.purchases.approvePurchase()),
        updateSettings: (changes) => dispatch({type: 'settings/updateSettings', payload: changes}),
        setStandInOptions: (serviceName, changes) =>
            page.evaluate(([name, values]) => window.cartwheel.services[name].options.set(values), [serviceName, changes]),
    };
};
