import {expect, test} from './fixtures.js';

const getSlot = (app, slot) => app.page.getByRole('button', {name: `Slot ${slot},`});

const findSaveState = async (app, slot) => Object.values((await app.getState()).saves)[0]?.states.find((saveState) => saveState.slot === slot);

const jumpOnce = async (app) => {
    await app.pressButton('A');
    await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
};

const saveToSlot = async (app, slot) => {
    await getSlot(app, slot).click();
    await expect(app.page.getByText(`Saved to slot ${slot}`)).toBeVisible();
};

const returnToGame = async (app) => {
    await app.pressButton('Back');
    await app.pressButton('Resume');
    await app.waitForSessionState('running');
};

test.beforeEach(({app}) => app.playDemo('meadow-hop'));

test('Acceptance check 5: free slot limit', async ({app}) => {
    await app.chooseFromMenu('Save state');
    await getSlot(app, 5).click();
    await expect(app.page.getByRole('button', {name: 'Buy once'})).toBeVisible();
    await app.pressButton('Back');

    for (const slot of [1, 2, 3]) {
        await saveToSlot(app, slot);
        await expect(app.page.getByAltText(`Screenshot of slot ${slot}`)).toHaveJSProperty('naturalWidth', 480);
    }
});

test('Acceptance check 7: autosave', async ({app}) => {
    const autosaveSeconds = 3;

    await app.updateSettings({autosaveSeconds});
    await jumpOnce(app);

    const jumpTime = Date.now();

    await expect.poll(async () => (await findSaveState(app, 0))?.createdAt, {intervals: [50]}).toBeGreaterThan(jumpTime + 1000);

    const frameCountAtQuit = await app.readVariable('frameCount', 4);

    // A full disk stops the page from saving as it closes, as a force-quit would.
    await app.setStandInOptions('files', {isDiskFull: true});
    await app.launch();
    await app.playGame('Meadow Hop');

    expect(await app.readVariable('jumpCount')).toBe(1);
    expect(await app.readVariable('frameCount', 4)).toBeGreaterThan(frameCountAtQuit - autosaveSeconds * 60);
});

test('Quit autosaves, and the game resumes from there', async ({app}) => {
    await jumpOnce(app);
    await app.quitGame();
    await app.playGame('Meadow Hop');

    expect(await app.readVariable('jumpCount')).toBe(1);
});

test('a page that dies in the background comes back from the save it pushed', async ({app}) => {
    await jumpOnce(app);
    await app.setBackgrounded(true);
    await expect.poll(() => findSaveState(app, 0)).toBeTruthy();
    await app.page.evaluate(() => window.cartwheel.terminateSessionPage());
    await app.setBackgrounded(false);
    await expect(app.page.getByText('The game was interrupted')).toBeVisible();
    await app.waitForSessionState('paused');

    expect(await app.readVariable('jumpCount')).toBe(1);
});

test('Quit on a full disk asks first', async ({app}) => {
    await app.setStandInOptions('files', {isDiskFull: true});
    await app.chooseFromMenu('Quit');
    await expect(app.page.getByRole('alertdialog')).toContainText('out of storage');
    await app.pressButton('Quit anyway');

    await expect(app.getGameCard('Meadow Hop')).toBeVisible();
});

test.describe('with a state in slot 1 from before a jump', () => {
    test.beforeEach(async ({app}) => {
        await app.chooseFromMenu('Save state');
        await saveToSlot(app, 1);
        await returnToGame(app);
        await jumpOnce(app);
        await app.chooseFromMenu('Load state');
        await getSlot(app, 1).click();
    });

    test('Load goes back, and Undo returns', async ({app}) => {
        await app.pressButton('Load');
        await expect.poll(() => app.readVariable('jumpCount')).toBe(0);
        await app.pressButton('Undo');

        await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
    });

    for (const actionName of ['Overwrite', 'Delete']) {
        test(`${actionName} can be undone`, async ({app}) => {
            const getContentId = async () => (await findSaveState(app, 1))?.contentId;
            const originalContentId = await getContentId();

            await app.pressButton(actionName);
            await expect.poll(getContentId).not.toBe(originalContentId);
            await app.pressButton('Undo');

            await expect.poll(getContentId).toBe(originalContentId);
        });
    }

    test('a deleted state is restored from Save history', async ({app}) => {
        await app.pressButton('Delete');
        await app.pressButton('Save history');
        await app.page.getByRole('button', {name: 'Restore: Slot 1 · Deleted'}).click();
        await app.pressButton('Restore');

        await expect.poll(() => findSaveState(app, 1)).toBeTruthy();
    });

    test('an exported state imports into a free slot', async ({app}) => {
        const pendingDownload = app.page.waitForEvent('download');
        const pendingChooser = app.page.waitForEvent('filechooser');

        await app.pressButton('Export');
        await app.pressButton('Import an exported state');
        await (await pendingChooser).setFiles(await (await pendingDownload).path());

        await expect.poll(async () => (await findSaveState(app, 2))?.contentId).toBe((await findSaveState(app, 1)).contentId);
    });

    test('a damaged state offers Delete and leaves the game alone', async ({app}) => {
        await app.page.evaluate((path) => window.cartwheel.services.files.writeBase64(path, 'AAAA'), (await findSaveState(app, 1)).statePath);
        await app.pressButton('Load');
        await app.page.getByRole('alertdialog', {name: "State can't be loaded"}).getByRole('button', {name: 'Delete'}).click();

        await expect(app.getButton('Slot 1, Tap to save')).toBeVisible();
        expect(await app.readVariable('jumpCount')).toBe(1);
    });
});

test('a refund makes slot 4 read-only, and it still loads', async ({app}) => {
    await app.grantPro();
    await app.chooseFromMenu('Save state');
    await saveToSlot(app, 4);
    await app.page.evaluate(() => window.cartwheel.services.purchases.refundPurchase());
    await getSlot(app, 4).click();

    await expect(app.getButton('Overwrite')).toBeDisabled();
    await app.pressButton('Load');
    await expect(app.page.getByText('State loaded')).toBeVisible();
});
