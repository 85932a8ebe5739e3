import {formatHex} from '../cheats/encryption.js';
import {expect, test} from './fixtures.js';

const COIN_COUNTER_RECT = [0, 0, 48, 20];

const getCodeInput = (page) => page.getByRole('textbox', {name: 'Code'});

const getStoredCheats = async (app) => Object.values((await app.getState()).cheats).flatMap(({entries}) => entries);

const openCheatsFromDetails = async (app, cartridgeId) => {
    const {title} = await app.importDemo(cartridgeId);

    await app.pressButton(`Details of ${title}`);
    await app.pressButton('Cheats');
};

const fillNewCheat = async (app, {name, format, text}) => {
    await app.pressButton('Add cheat');
    await app.page.getByRole('textbox', {name: 'Name'}).fill(name);
    await app.page.getByRole('radio', {name: format}).click();
    await getCodeInput(app.page).fill(text);
};

/** The white pixels of the demo game's coin counter, as drawn on the canvas. The sky behind them moves. */
const readCoinCounterPixels = (page) =>
    page
        .frameLocator('iframe')
        .locator('#picture')
        .evaluate((canvas, rect) => {
            // Chromium warns about repeated reads from one canvas, so each read uses a copy.
            const context = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');

            context.drawImage(canvas, 0, 0);

            const pixels = new Uint32Array(context.getImageData(...rect).data.buffer);

            return Array.from(pixels, (pixel) => Number((pixel & 0xe0e0e0) === 0xe0e0e0)).join('');
        }, COIN_COUNTER_RECT);

test('Acceptance check 6: cheat validation', async ({app, page}) => {
    await app.playDemo('dusk-runner');
    await app.chooseFromMenu('Cheats');
    await fillNewCheat(app, {name: 'Moon jump', format: 'Game Genie', text: 'C92-34E-19E'});
    await app.pressButton('Save');

    await expect(page.getByRole('alert')).toHaveText('Line 1 is a Game Genie code for GB and GBC games. This is a GBA game.');

    await app.pressButton('Back');
    await app.pressButton('Discard');

    await expect(page.getByText('No cheats yet')).toBeVisible();
    expect(await getStoredCheats(app)).toEqual([]);
});

test('a cheat changes the game on screen and survives a restart', async ({app, page}) => {
    const {symbols, title} = await app.playDemo('dusk-runner');
    const originalPixels = await readCoinCounterPixels(page);

    await app.chooseFromMenu('Cheats');
    await fillNewCheat(app, {name: '123 coins', format: 'CodeBreaker', text: `3${formatHex(symbols.coins, 7)} 007B`});
    await app.pressButton('Save');
    await expect(page.getByRole('switch', {name: '123 coins'})).toBeChecked();
    await app.pressButton('Back');
    await app.pressButton('Resume');
    await app.waitForFrames(5);

    const cheatPixels = await readCoinCounterPixels(page);

    expect(cheatPixels).not.toBe(originalPixels);

    // A cold boot clears the game's memory, so only the stored cheat can bring the coins back.
    await app.launch();
    await app.playGame(title);
    await app.chooseFromMenu('Restart');
    await page.getByRole('alertdialog').getByRole('button', {name: 'Restart'}).click();
    await app.waitForSessionState('running');
    await app.waitForFrames(20);

    await expect.poll(() => readCoinCounterPixels(page)).toBe(cheatPixels);
    expect(await app.readVariable('coins')).toBe(123);
});

test('the cheat button sets off only the cheats that are on', async ({app, page}) => {
    const {symbols} = await app.playDemo('dusk-runner');
    const address = formatHex(symbols.coins & 0xfffff, 5);

    await app.chooseFromMenu('Cheats');
    await fillNewCheat(app, {name: '50 coins', format: 'GameShark', text: `831${address} 00000032`});
    await app.pressButton('Save');
    await fillNewCheat(app, {name: '99 coins', format: 'GameShark', text: `831${address} 00000063`});
    await app.pressButton('Save');
    await page.getByRole('switch', {name: '99 coins'}).click();
    await app.pressButton('Press');

    await expect.poll(() => app.readVariable('coins')).toBe(50);
});

test('a cheat is added, edited and deleted from Game detail', async ({app, page}) => {
    await openCheatsFromDetails(app, 'meadow-hop');
    await fillNewCheat(app, {name: 'No damage', format: 'GameShark', text: 'c92\u201334e\u201319e'});
    await app.pressButton('Switch to Game Genie');
    await expect(page.getByText("Changes the game's code at 1234 from 3D to C9")).toBeVisible();
    await app.pressButton('Save');

    await app.pressButton('Edit No damage');
    await expect(getCodeInput(page)).toHaveValue('C92-34E-19E');
    await getCodeInput(page).fill('b6600b3b7');
    await app.pressButton('Save');
    await expect(app.getButton('Edit No damage')).toContainText('B66-00B-3B7');

    await app.pressButton('Edit No damage');
    await app.pressButton('Delete cheat');
    await app.pressButton('Delete');
    await expect(page.getByText('No cheats yet')).toBeVisible();
});

test('a half-typed line is no error until the field is left', async ({app, page}) => {
    await openCheatsFromDetails(app, 'meadow-hop');
    await app.pressButton('Add cheat');
    await getCodeInput(page).pressSequentially('0163');
    await expect(page.getByRole('alert')).toHaveCount(0);

    await getCodeInput(page).blur();
    await expect(page.getByRole('alert')).toContainText('Line 1 has 4 characters. It needs 8');
});
