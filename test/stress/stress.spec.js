import {expect, test} from '../browser/fixtures.js';
import {buildDemo} from '../support/demoCartridges.js';
import {measureUsedMebibytes} from '../support/memory.js';
import {runRandomActions} from './randomActions.js';

const SEED = Number(process.env.STRESS_SEED ?? 1);
const ACTION_COUNT = Number(process.env.STRESS_ACTIONS ?? 5000);
const GAME_COUNT = 100;
const WARM_UP_GAME_COUNT = 10;

// One leaked session would hold more than 2 MiB.
const MAX_GROWTH_MEBIBYTES = 20;

test.setTimeout(30 * 60_000);

test(`${ACTION_COUNT} random actions cause no crash, stuck screen or lost save`, async ({app}) => {
    await app.playDemo('meadow-hop');

    const tappedLabels = await runRandomActions(app, {seed: SEED, actionCount: ACTION_COUNT});

    console.log(`Tapped ${new Set(tappedLabels).size} different controls`);
    expect(tappedLabels).toEqual(expect.arrayContaining(['Resume', 'Save state', 'Quit']));
});

test(`opening and quitting ${GAME_COUNT} games leaks no memory`, async ({app}) => {
    const cartridgeIds = ['meadow-hop', 'moss-hollow', 'dusk-runner'];

    const openAndQuitGames = async (gameCount) => {
        for (let index = 0; index < gameCount; index++) {
            await app.playGame(buildDemo(cartridgeIds[index % cartridgeIds.length]).title);
            await app.waitForFrames(5);
            await app.quitGame();
        }

        return measureUsedMebibytes(app.page);
    };

    for (const cartridgeId of cartridgeIds) {
        await app.importDemo(cartridgeId);
    }

    const startMebibytes = await openAndQuitGames(WARM_UP_GAME_COUNT);
    const growthMebibytes = (await openAndQuitGames(GAME_COUNT)) - startMebibytes;

    console.log(`Memory grew by ${growthMebibytes.toFixed(1)} MiB from ${startMebibytes.toFixed(1)} MiB`);
    expect(growthMebibytes).toBeLessThan(MAX_GROWTH_MEBIBYTES);
});
