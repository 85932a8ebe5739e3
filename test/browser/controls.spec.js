import {buildGbRom} from '../../dev/cartridges/gb/rom.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {createTouchscreen, getLocatorCenter} from '../support/touchscreen.js';
import {expect, test} from './fixtures.js';

const MBC5_RUMBLE = 0x1c;
const MOTOR_ON_SOURCE = `
    ld a, 8
    ld [$4000], a
idle:
    jr idle
`;

const expectHeldButtons = (app, expectedMask) => expect.poll(() => app.readVariable('joypad')).toBe(expectedMask);

test('two fingers play at once and slide between buttons', async ({app, page}) => {
    await app.playDemo('meadow-hop');

    const touchscreen = await createTouchscreen(page);

    await touchscreen.pressFinger(0, app.getButton('Right'));
    await touchscreen.pressFinger(1, app.getButton('B'));
    await expectHeldButtons(app, BUTTON.RIGHT | BUTTON.B);

    await touchscreen.slideFinger(0, app.getButton('Left'));
    await touchscreen.slideFinger(1, app.getButton('A'));
    await expectHeldButtons(app, BUTTON.LEFT | BUTTON.A);

    await touchscreen.liftFinger(0);
    await expectHeldButtons(app, BUTTON.A);
});

test('a button held through a pause is released', async ({app, page}) => {
    await app.playDemo('meadow-hop');

    const touchscreen = await createTouchscreen(page);

    await touchscreen.pressFinger(0, app.getButton('Right'));
    await expectHeldButtons(app, BUTTON.RIGHT);
    await touchscreen.pressFinger(1, app.getButton('Menu'));
    await touchscreen.liftFinger(1);
    await app.pressButton('Resume');
    await expect(app.getButton('Resume')).toBeHidden();
    await touchscreen.pressFinger(1, app.getButton('B'));

    await expectHeldButtons(app, BUTTON.B);
});

test('rotating moves the controls to side panels without interrupting the game', async ({app, page}) => {
    await app.playDemo('meadow-hop');
    await page.evaluate(() => {
        window.interruptions = [];
        ['status', 'disconnect'].forEach((eventName) => window.cartwheel.services.session.on(eventName, () => window.interruptions.push(eventName)));
    });

    await page.setViewportSize({width: 844, height: 390});
    await expect.poll(async () => (await getLocatorCenter(app.getButton('A'))).x).toBeGreaterThan(700);
    await app.getButton('A').tap();

    await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
    expect(await page.evaluate(() => window.interruptions)).toEqual([]);
});

test('a remapped pad plays the game', async ({app}) => {
    await app.playDemo('meadow-hop');
    await app.chooseFromMenu('Controls');
    await app.setStandInOptions('gamepad', {isConnected: true});
    await app.pressButton('Remap A: Right button');
    await expect(app.getButton('Remap A: Press a button…')).toBeVisible();
    await app.setStandInOptions('gamepad', {heldButtons: [10]});
    await expect(app.getButton('Remap A: Left stick click')).toBeVisible();
    await app.setStandInOptions('gamepad', {heldButtons: []});
    await app.pressButton('Back');
    await app.pressButton('Resume');
    await expect(app.getButton('Resume')).toBeHidden();
    await app.setStandInOptions('gamepad', {heldButtons: [10], axes: [1, 0, 0, 0]});

    await expectHeldButtons(app, BUTTON.A | BUTTON.RIGHT);
});

test('touch controls fade while a pad is in use, and return when it disconnects', async ({app, page}) => {
    await app.playDemo('meadow-hop');
    await app.setStandInOptions('gamepad', {isConnected: true, heldButtons: [1]});
    await expect(page.getByTestId('touch-controls')).toHaveCSS('opacity', '0.12');

    await app.setStandInOptions('gamepad', {isConnected: false});

    await expect(page.getByText('Gamepad disconnected')).toBeVisible();
    await expect(page.getByTestId('touch-controls')).toHaveCSS('opacity', '1');
});

test('a button dragged in the Custom layout moves in the Player', async ({app, page}) => {
    await app.grantPro();
    await app.playDemo('meadow-hop');
    await app.chooseFromMenu('Controls');
    await page.getByRole('radio', {name: 'Custom', exact: true}).click();
    await app.pressButton('Arrange buttons');
    await app.getButton('Move Start').hover();

    const origin = await getLocatorCenter(app.getButton('Move Start'));

    await page.mouse.down();
    await page.mouse.move(origin.x + 80, origin.y, {steps: 8});
    await page.mouse.up();
    await expect(app.getButton('Reset')).toBeEnabled();
    await app.pressButton('Done');
    await app.pressButton('Back');
    await app.pressButton('Resume');

    await expect.poll(() => getLocatorCenter(app.getButton('Start'))).toEqual({x: origin.x + 80, y: origin.y});
});

test('a locked skin leads to the paywall', async ({app, page}) => {
    await app.pressButton('Settings');
    await page.getByRole('button', {name: 'Controls'}).click();
    await page.getByRole('radio', {name: 'Neon, unlock with Pro'}).click();

    await expect(page.getByRole('heading', {name: 'Cartwheel Pro'})).toBeVisible();
    expect((await app.getState()).controlProfile.skinId).toBe(1);
});

test('cartridge rumble drives the haptics until the game is paused', async ({app, page}) => {
    const getRumbleStrength = () => page.evaluate(() => window.cartwheel.services.haptics.getStatus().rumbleStrength);

    await app.deliverFile('Rumble.gb', buildGbRom({source: MOTOR_ON_SOURCE, cartridgeType: MBC5_RUMBLE}).rom);
    await app.playGame('Rumble');
    await expect.poll(getRumbleStrength).toBe(2);

    await app.pressButton('Menu');

    await expect.poll(getRumbleStrength).toBe(0);
});
