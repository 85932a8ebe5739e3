import {BATTERY_KEY} from '../../src/database/saveEntry.js';
import {getGameDirectory} from '../../src/interfaces/files.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {expect, test} from './fixtures.js';

// Training is bound by the processor, which other tests share.
const TRAINING_TIMEOUT_MS = 45_000;

const readStepCount = async (app) => Number((await app.page.getByRole('group', {name: 'Training steps'}).getAttribute('aria-label')).replace(/\D/g, ''));

const getGame = async (app) => Object.values((await app.getState()).games)[0];

/** Resolves to the SHA-1 of each of the game's files but the AI's own, by path. */
const hashGameFiles = async (app) =>
    app.page.evaluate(
        async (gameDirectory) => {
            const {files} = window.cartwheel.services;

            const hashTree = async (path) => {
                const names = (await files.list(path)).filter((name) => name !== 'ai');

                return names.length === 0 ? [[path, await files.hashSha1(path)]] : (await Promise.all(names.map((name) => hashTree(`${path}/${name}`)))).flat();
            };

            return Object.fromEntries(await hashTree(gameDirectory));
        },
        getGameDirectory((await getGame(app)).id),
    );

const trainUntil = async (app, stepCount) => {
    await app.page.getByRole('radio', {name: 'Train fast'}).click();
    await app.pressButton('Start');
    await expect.poll(() => readStepCount(app), {timeout: TRAINING_TIMEOUT_MS}).toBeGreaterThan(stepCount);
};

const stopAndStore = async (app) => {
    await app.pressButton('Stop');
    await app.waitForSessionState('paused');
    await expect.poll(async () => (await getGame(app)).aiProgressPath).not.toBeNull();
    await app.page.evaluate(() => window.cartwheel.services.flushRecords());
};

test.beforeEach(async ({app}) => {
    await app.grantPro();
    await app.playDemo('meadow-hop');
});

test("the player's saves are byte-identical after a run", async ({app}) => {
    await app.callSession('setButtons', 'test', BUTTON.RIGHT);
    await expect.poll(() => app.readVariable('savedTotal', 2)).toBeGreaterThan(0);
    await app.chooseFromMenu('AI Play');
    await app.callSession('saveSlot', 1);
    await app.callSession('autosave');

    const expectedHashes = await hashGameFiles(app);

    await trainUntil(app, 200);
    await stopAndStore(app);
    await app.callSession('autosave');

    expect(Object.keys(expectedHashes).join()).toContain(BATTERY_KEY);
    expect(await hashGameFiles(app)).toEqual(expectedHashes);
});

test('the counter continues after a restart', async ({app}) => {
    await app.chooseFromMenu('AI Play');
    await trainUntil(app, 50);
    await stopAndStore(app);

    const stepCount = await readStepCount(app);

    await app.launch();
    await app.playGame('Meadow Hop');
    await app.chooseFromMenu('AI Play');
    await expect.poll(() => readStepCount(app)).toBe(stepCount);
    await expect(app.page.getByLabel('Reward graph')).toBeVisible();
    await trainUntil(app, stepCount);
});

test("Back during a run returns to the player's paused game", async ({app}) => {
    await app.chooseFromMenu('AI Play');
    await trainUntil(app, 0);
    await app.pressButton('Back');

    await expect(app.getButton('Resume')).toBeVisible();
    expect((await app.getState()).session).toMatchObject({state: 'paused', pictureRect: null});
});
