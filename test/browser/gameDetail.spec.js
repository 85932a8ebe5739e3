import {readFile} from 'node:fs/promises';

import {areBytesEqual, concatBytes, createFilledBytes, createNoise, replaceBytes} from '../importing/builders/bytes.js';
import {buildBpsPatch} from '../importing/builders/patches.js';
import {addGameRecords, getGameCards, pickFiles} from '../importing/libraryDriver.js';
import {buildDemo} from '../support/appDriver.js';
import {expect, test} from './fixtures.js';

const DEMO = buildDemo('meadow-hop');

const pressRow = (page, title) => page.getByRole('button', {name: new RegExp(`^${title}`)}).click();

const openDetails = (app, title = DEMO.title) => app.pressButton(`Details of ${title}`);

const getGame = async (app) => Object.values((await app.getState()).games)[0];

test('a long press opens Game detail, where the game is renamed', async ({app, page}) => {
    await app.importDemo(DEMO.id);
    await app.getGameCard(DEMO.title).hover();
    await page.mouse.down();
    await page.getByRole('heading', {name: 'Game details'}).waitFor();
    await page.mouse.up();
    await pressRow(page, 'Rename');

    await page.getByRole('textbox', {name: 'Name'}).fill(' ');
    await app.pressButton('Save');
    await expect(page.getByText('Give the game a name.')).toBeVisible();

    await page.getByRole('textbox', {name: 'Name'}).fill(' 草原ホップ! ');
    await app.pressButton('Save');
    await app.pressButton('Back');
    await expect(app.getGameCard('草原ホップ!,')).toBeVisible();
});

test("a state's screenshot becomes the cover", async ({app, page}) => {
    await app.playDemo(DEMO.id);
    await app.quitGame();
    await openDetails(app);
    await pressRow(page, 'Set cover');
    await pressRow(page, 'Autosave');

    await expect.poll(async () => (await getGame(app)).coverPath).toEqual(expect.stringContaining('/cover-'));
});

test('a patch makes a second game that plays', async ({app, page}) => {
    await app.importDemo(DEMO.id);
    await openDetails(app);
    await pickFiles(page, 'Apply patch', {'Night Hop.bps': buildBpsPatch({source: DEMO.rom, target: replaceBytes(DEMO.rom, {0x7fff: 1})})});
    await app.pressButton('Back');

    await expect(getGameCards(page)).toHaveCount(2);
    await app.playGame('Night Hop');
});

test('Re-import repairs a missing file', async ({app, page}) => {
    await app.importDemo(DEMO.id);
    await page.evaluate((path) => window.cartwheel.services.files.remove(path), (await getGame(app)).filePath);
    await openDetails(app);
    await pickFiles(page, 'Re-import', {'any name.gbc': DEMO.rom});

    await expect(app.getButton('Play')).toBeVisible();
});

test('Delete first offers an imported save as a plain .sav', async ({app, page}) => {
    const save = createNoise(8192, 3);

    await app.importDemo(DEMO.id);
    await openDetails(app);
    await pickFiles(page, 'Import save', {'padded.srm': concatBytes(save, createFilledBytes(24 * 1024, 0xff))});
    await pressRow(page, 'Delete game');
    await expect(page.getByRole('alertdialog')).toContainText('Copies in your cloud stay');

    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Export save first')]);

    expect(download.suggestedFilename()).toBe(`${DEMO.title}.sav`);
    expect(areBytesEqual(await readFile(await download.path()), save)).toBe(true);

    await app.pressButton('Delete');
    await expect(page.getByText('No games yet')).toBeVisible();
});

test('an Advance game keeps its save type and clock overrides', async ({app, page}) => {
    await addGameRecords(page, [{title: 'Snowline', system: 'gba'}]);
    await openDetails(app, 'Snowline');
    await page.getByRole('radio', {name: 'Flash 128 KiB'}).click();
    await page.getByRole('radio', {name: 'On', exact: true}).click();

    expect((await getGame(app)).overrides).toEqual({saveType: 'flash128', clock: 'on'});
});

test('a tap beside the Rename dialog keeps what was typed', async ({app, page}) => {
    await addGameRecords(page, [{title: 'Snowline'}]);
    await openDetails(app, 'Snowline');
    await pressRow(page, 'Rename');
    await page.getByRole('textbox', {name: 'Name'}).fill('Treeline');
    await page.mouse.click(5, 5);
    await app.pressButton('Save');

    await expect(page.getByRole('heading', {name: 'Treeline'})).toBeVisible();
});
