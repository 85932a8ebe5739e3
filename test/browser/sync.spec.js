import {expect, test} from './fixtures.js';

const getSyncSwitch = (app) => app.page.getByRole('switch', {name: 'Cloud sync'});

const turnSyncOn = async (app) => {
    await app.grantPro();
    await app.pressButton('Settings');
    await getSyncSwitch(app).click();
    await app.pressButton('Back');
};

const getContentIds = async (app) => {
    const [saves] = Object.values((await app.getState()).saves);

    return [saves?.battery, ...(saves?.states ?? [])].map((save) => save?.contentId);
};

test('Acceptance check 11: offline sync', async ({app}) => {
    await app.setStandInOptions('cloud', {isOnline: false});
    await turnSyncOn(app);
    await app.playDemo('moss-hollow');
    await app.chooseFromMenu('Save state');
    await app.pressButton('Slot 1, Tap to save');
    await app.pressButton('Back');
    await app.pressButton('Settings');
    await expect(app.page.getByText('You are offline')).toBeVisible();
    expect((await app.getState()).settings.lastSyncAt).toBeNull();

    await app.setStandInOptions('cloud', {isOnline: true});

    await expect(app.page.getByText('Last synced: Today')).toBeVisible();
    expect(await app.page.evaluate(() => window.cartwheel.services.cloud.list())).toContainEqual({name: expect.stringContaining('_slot1_'), isUploaded: true});
});

test("a game's progress carries to a second device", async ({app, launchDevice}) => {
    await turnSyncOn(app);
    await app.playDemo('meadow-hop');
    await app.holdButton('Right', () => expect.poll(() => app.readVariable('coins')).toBeGreaterThan(0));
    await app.quitGame();

    const tablet = await launchDevice({deviceName: 'Tablet'});

    await turnSyncOn(tablet);
    await tablet.importDemo('meadow-hop');
    await expect.poll(() => getContentIds(tablet)).toEqual(await getContentIds(app));
    await tablet.playGame('Meadow Hop');

    expect(await tablet.readVariable('coins')).toBeGreaterThan(0);
});

test('with no cloud account the switch is disabled and says why', async ({app}) => {
    await app.grantPro();
    await app.setStandInOptions('cloud', {isSignedIn: false});
    await app.pressButton('Settings');

    await expect(app.page.getByText("Sign in to your device's cloud account")).toBeVisible();
    await expect(getSyncSwitch(app)).toBeDisabled();
});
