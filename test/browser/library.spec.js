import {concatBytes, createNoise} from '../importing/builders/bytes.js';
import {buildGbFile, buildGbaFile} from '../importing/builders/games.js';
import {buildZip} from '../importing/builders/zips.js';
import {addGameRecords, getGameCards, pickFiles} from '../importing/libraryDriver.js';
import {buildDemo} from '../support/appDriver.js';
import {expect, test} from './fixtures.js';

const DEMO = buildDemo('meadow-hop');
const DEMO_FILES = {[DEMO.fileName]: DEMO.rom};

const SORTED_GAMES = [
    {title: 'Birch', system: 'gb', addedAt: 1},
    {title: 'Alder', system: 'gba', addedAt: 2},
    {title: 'Cedar', system: 'gbc', addedAt: 3},
];

const expectCardTitles = (page, titles) => expect(getGameCards(page)).toHaveText(titles.map((title) => new RegExp(title)));

const listDirectory = (page, directory) => page.evaluate((path) => window.cartwheel.services.files.list(path), directory);

/** Makes the next import wait at its hash until the page calls `window.resumeImport()`. */
const suspendHashing = (page) =>
    page.evaluate(() => {
        const {files} = window.cartwheel.services;
        const {hashSha1} = files;
        const resumption = new Promise((resolve) => (window.resumeImport = resolve));

        files.hashSha1 = (path) => resumption.then(() => hashSha1(path));
    });

const dropFile = (page, name, bytes) =>
    page.evaluate(
        (file) => {
            const dataTransfer = new DataTransfer();

            dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
            document.body.dispatchEvent(new DragEvent('drop', {dataTransfer, bubbles: true}));
        },
        {name, bytes: [...bytes]},
    );

test('Acceptance check 1: first import', async ({app, page}) => {
    await expect(page.getByText('No games yet')).toBeVisible();
    await pickFiles(page, 'Import', DEMO_FILES);

    await expect(getGameCards(page)).toHaveCount(1);
    await expect(getGameCards(page).getByText('GBC', {exact: true})).toBeVisible();

    await app.playGame(DEMO.title);
    await app.waitForFrames(10);
});

test('Acceptance check 2: duplicate import', async ({app, page}) => {
    await app.importDemo(DEMO.id);
    await pickFiles(page, 'Import', DEMO_FILES);

    await expect(page.getByText('Already in library')).toBeVisible();
    await expect(getGameCards(page)).toHaveCount(1);
});

test('a batch ends with a line for each file', async ({app}) => {
    const zip = buildZip([
        {path: 'roms/Snowline (USA).gba', bytes: buildGbaFile()},
        {path: 'roms/Snowline (USA).sav', bytes: createNoise(0x8000, 7)},
    ]);

    await pickFiles(app.page, 'Import', {
        'pack.zip': zip,
        'Fern Trail.gb': buildGbFile(),
        'more.7z': concatBytes('7z\xbc\xaf\x27\x1c'),
        'notes.gb': createNoise(5000),
    });

    await expect(app.page.getByRole('dialog', {name: '2 games added'}).getByRole('listitem')).toContainText([
        "7z archives aren't supported",
        'Not a supported game file',
        'Added Snowline',
        'Save imported for Snowline',
        'Added Fern Trail',
    ]);
});

test('a dropped file shows progress, and a cancel leaves nothing behind', async ({app, page}) => {
    await suspendHashing(page);
    await dropFile(page, 'Snowline.gba', buildGbaFile({size: 1024}));
    await expect(page.getByRole('progressbar', {name: 'Import progress'})).toContainText('Snowline.gba');
    await app.pressButton('Cancel import');
    await page.evaluate(() => window.resumeImport());

    await expect(page.getByRole('dialog')).toBeHidden();
    expect([...(await listDirectory(page, 'tmp')), ...(await listDirectory(page, 'games'))]).toEqual([]);
});

test('the Library sorts by recent, name or system', async ({app: {page}}) => {
    await addGameRecords(page, SORTED_GAMES);
    await expectCardTitles(page, ['Cedar', 'Alder', 'Birch']);

    await page.getByRole('radio', {name: 'Name'}).click();
    await expectCardTitles(page, ['Alder', 'Birch', 'Cedar']);

    await page.getByRole('radio', {name: 'System'}).click();
    await expectCardTitles(page, ['Birch', 'Cedar', 'Alder']);
});

test('a search covers the Continue game, which never has a second card', async ({app, page}) => {
    await addGameRecords(page, [...SORTED_GAMES, {title: 'Elder', addedAt: 0, lastPlayedAt: Date.now()}]);
    await expect(page.getByRole('heading', {name: 'Continue'})).toBeVisible();
    await expectCardTitles(page, ['Elder', 'Cedar', 'Alder', 'Birch']);

    await app.pressButton('Search');
    await page.getByRole('searchbox').fill('lder');
    await expectCardTitles(page, ['Elder', 'Alder']);
});
