import {BUTTON} from '../../src/lib/controls/buttons.js';
import {holdGameButtons, linkApps} from '../link/linkDriver.js';
import {expect, test} from './fixtures.js';

test('Acceptance check 12: link drop', async ({app, launchDevice}) => {
    await app.grantPro();

    const tablet = await launchDevice({deviceName: 'Tablet'});

    await tablet.grantPro();

    const [{symbols}] = await Promise.all([app.playDemo('coin-duel'), tablet.playDemo('coin-duel')]);

    await linkApps(app, tablet);
    await app.pressButton('Play');
    await expect(app.page.getByText('Paused by Tablet')).toBeVisible();
    await tablet.pressButton('Play');
    await expect(app.page.getByText('Linked with Tablet')).toBeVisible();
    await holdGameButtons(tablet, BUTTON.START | BUTTON.RIGHT, 20);
    await expect.poll(() => app.readVariable('firstX')).toBeGreaterThan(symbols.START_X);

    await tablet.setStandInOptions('link', {isWirelessOn: false});

    await expect(app.page.getByText('Link dropped')).toBeVisible();
    await expect.poll(() => app.readVariable('message', 2)).toBe(symbols.unlinkedMessage);
    expect(await app.getState()).toMatchObject({link: {state: 'dropped', role: 'host', peerName: 'Tablet'}, session: {state: 'running', isLinked: false}});
});

test('a denied local network permission shows a banner with a Settings link', async ({app}) => {
    await app.grantPro();
    await app.playDemo('coin-duel');
    await app.setStandInOptions('link', {isAccessGranted: false});
    await app.chooseFromMenu('Link');
    await app.pressButton('Join');

    await expect(app.page.getByRole('status').filter({hasText: 'Local network access needed'}).getByRole('button', {name: 'Settings'})).toBeVisible();
});
