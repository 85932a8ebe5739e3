import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {BATTERY_KEY} from '../../src/database/saveEntry.js';
import {expect, test} from './fixtures.js';

const NO_WORK = {renderCount: 0, animationFrameCount: 0};

/** Counts the app's React commits, through the hook that React DevTools uses, and its animation frames. The session page has a window of its own. */
const installWorkCounters = (page) =>
    page.evaluate(() => {
        const countCalls = (target, methodName, counterName) => {
            const method = target[methodName].bind(target);

            target[methodName] = (...parameters) => {
                window.workCounts[counterName] += 1;

                return method(...parameters);
            };
        };

        window.workCounts = {};
        countCalls(window.__REACT_DEVTOOLS_GLOBAL_HOOK__, 'onCommitFiberRoot', 'renderCount');
        countCalls(window, 'requestAnimationFrame', 'animationFrameCount');
        window.cartwheel.services.session.on('reachedSpeed', () => (window.workCounts.speedReportCount += 1));
    });

/** Unlike `app.waitForFrames`, it requests no animation frame. */
const pollForFrames = async (app, frameCount) => {
    const getFrameCount = async () => (await app.callSession('getDiagnostics')).frameCount;

    await expect.poll(getFrameCount).toBeGreaterThan((await getFrameCount()) + frameCount);
};

const countWorkDuring = async (app, operation) => {
    await app.page.evaluate((counts) => (window.workCounts = counts), {...NO_WORK, speedReportCount: 0});
    await operation();
    await pollForFrames(app, 10);

    return app.page.evaluate(() => window.workCounts);
};

/** Polls, because the first runs of `operation` can overlap the Player's entrance and the import's toast. */
const expectWorkDuring = (app, operation) => expect.poll(() => countWorkDuring(app, operation));

const getSaves = async (app) => Object.values((await app.getState()).saves)[0];

const runUntilSavesChange = async (app, operation) => {
    const previousSaves = await getSaves(app);

    await operation();
    await expect.poll(() => getSaves(app)).not.toEqual(previousSaves);
};

const writeBatterySave = (app) =>
    app.page.evaluate(
        ([key, save]) => window.cartwheel.services.saveStore.writeSave(window.cartwheel.store.getState().session.gameId, key, save),
        [BATTERY_KEY, encodeBatteryFile(crypto.getRandomValues(new Uint8Array(8192)))],
    );

test('the app stays idle while a game plays', async ({app}) => {
    await app.importDemo('meadow-hop');
    await app.pressButton('Details of Meadow Hop');
    await app.pressButton('Play');
    await app.waitForSessionState('running');
    await installWorkCounters(app.page);

    await test.step('an autosave renders and animates nothing', () =>
        expectWorkDuring(app, () => runUntilSavesChange(app, () => app.callSession('autosave'))).toMatchObject(NO_WORK));

    await test.step('nor does a battery save', () => expectWorkDuring(app, () => runUntilSavesChange(app, () => writeBatterySave(app))).toMatchObject(NO_WORK));

    await test.step('a button press renders nothing', () => expectWorkDuring(app, () => app.getButton('A').tap()).toMatchObject({renderCount: 0}));

    // A busy machine falls short of the speed, and the indicator then renders each report.
    await test.step('fast forward renders and animates nothing between speed reports', async () => {
        await app.callSession('setSpeed', 4);
        await expect(async () => {
            const {renderCount, animationFrameCount, speedReportCount} = await countWorkDuring(app, () => pollForFrames(app, 60));

            expect(animationFrameCount).toBe(0);
            expect(renderCount).toBeLessThanOrEqual(speedReportCount);
        }).toPass();
    });

    await test.step('the counters do see the menu open', async () => {
        await app.pressButton('Menu');
        await expect.poll(() => app.page.evaluate(() => Math.min(window.workCounts.renderCount, window.workCounts.animationFrameCount))).toBeGreaterThan(0);
    });
});
