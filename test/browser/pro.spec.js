import {expect, test} from './fixtures.js';

const buyPro = async (app) => {
    await app.pressButton('Settings');
    await app.page.getByRole('button', {name: 'Cartwheel Pro'}).click();
    await app.page.getByRole('button', {name: 'Buy once'}).click();
};

test('Acceptance check 10: Pro restore', async ({app, launchDevice}) => {
    await buyPro(app);
    await expect(app.page.getByText('You have Pro')).toBeVisible();

    const tablet = await launchDevice({deviceName: 'Tablet'});

    expect((await tablet.getState()).entitlement.pro).toBe(false);
    await tablet.pressButton('Settings');
    await tablet.pressButton('Restore purchase');
    await tablet.page.getByRole('button', {name: 'Controls'}).click();

    const skins = tablet.page.getByRole('radiogroup', {name: 'Skin'});

    await expect(skins.getByRole('radio')).toHaveCount(7);
    await expect(skins.getByRole('radio', {name: 'Pro'})).toHaveCount(0);

    await tablet.launch();
    await tablet.playDemo('moss-hollow');
    await tablet.chooseFromMenu('Save state');
    await expect(tablet.page.getByRole('button', {name: 'Tap to save'})).toHaveCount(10);
});

test('a pending purchase unlocks Pro once it is approved', async ({app}) => {
    await app.setStandInOptions('purchases', {nextOutcome: 'pending'});
    await buyPro(app);
    await expect(app.page.getByText('Waiting for approval')).toBeVisible();
    await app.grantPro();

    await expect(app.page.getByText('You have Pro')).toBeVisible();
});

test('a locked theme falls back after a refund, and returns with Pro', async ({app}) => {
    await app.grantPro();
    await app.pressButton('Settings');
    await app.page.getByRole('radio', {name: 'Ember'}).click();
    await app.page.evaluate(() => window.cartwheel.services.purchases.refundPurchase());
    await expect(app.page.getByRole('radio', {name: 'Lagoon'})).toBeChecked();
    await app.grantPro();

    await expect(app.page.getByRole('radio', {name: 'Ember'})).toBeChecked();
});

test('Link, Watch, AI Play and Cloud sync lead a free player to the paywall', async ({app, page}) => {
    const expectPaywallFrom = async (name) => {
        await page.getByRole('button', {name}).click();
        await expect(page.getByRole('button', {name: 'Buy once'})).toBeVisible();
        await app.pressButton('Back');
    };

    await app.playDemo('moss-hollow');
    await app.pressButton('Menu');

    for (const feature of ['Link', 'Watch', 'AI Play']) {
        await expectPaywallFrom(`${feature}, unlock with Pro`);
    }

    await app.pressButton('Settings');
    await expectPaywallFrom('Cloud sync');
});
