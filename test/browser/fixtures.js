import {test as baseTest, expect} from '@playwright/test';
import {SERVER_URL} from '../../dev/serverAddress.js';
import {createAppDriver} from '../support/appDriver.js';

const isOutsideUrl = (url) => /^https?:/.test(url) && !url.startsWith(SERVER_URL);

export {expect};

export const test = baseTest.extend({
    /** Every test also fails on a console warning or error, an uncaught exception, or a request to an outside address. */
    context: async ({context}, runTest) => {
        const problems = [];

        context.on('console', (message) => ['error', 'warning'].includes(message.type()) && problems.push(`Console: ${message.text()}`));
        context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
        context.on('request', (request) => isOutsideUrl(request.url()) && problems.push(`Request: ${request.url()}`));
        await runTest(context);
        expect(problems).toEqual([]);
    },

    /** `launchDevice({deviceName, hasPanel})` opens another device, which shares only the store account, the cloud and the network. */
    launchDevice: async ({context}, runTest) => {
        await runTest(async (options) => {
            const app = createAppDriver(await context.newPage(), options);

            await app.launch();

            return app;
        });
    },

    /** A freshly installed app. */
    app: async ({page}, runTest) => {
        const app = createAppDriver(page);

        await app.launch();
        await runTest(app);
    },
});
