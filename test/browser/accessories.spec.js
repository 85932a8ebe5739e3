import {readFile} from 'node:fs/promises';
import {paintCameraScene} from '../../dev/standIns/cameraScenes.js';
import {convertToCameraFrame} from '../../src/lib/camera/convertImage.js';
import {compareWithPrintedCard} from '../accessories/printedCard.js';
import {expect, test} from './fixtures.js';

const getStandInOptions = (app, serviceName) => app.page.evaluate((name) => window.cartwheel.services[name].options.get(), serviceName);

const getPrintOuts = async (app) => Object.values((await app.getState()).printOuts);

const expectActiveCamera = (app, position) => expect.poll(async () => (await getStandInOptions(app, 'camera')).activePosition).toBe(position);

/** Whether every pixel of Snap Booth's viewfinder, read from video RAM, is light gray. */
const isViewfinderGray = async (app, {symbols}) => {
    const tileBytes = await app.callSession('readMemory', symbols.VRAM, symbols.PHOTO_BYTE_LENGTH);

    return tileBytes.every((byte, offset) => byte === (offset % 2 === 0 ? 0xff : 0x00));
};

/** Takes a photo and prints it. The transfer lasts seven seconds of game time, so it runs in fast forward. */
const printPhoto = async (app, {symbols}) => {
    await app.waitForFrames(40);
    await app.pressButton('A');
    await expect.poll(() => app.readVariable('mode')).toBe(symbols.MODE_REVIEW);
    await app.pressButton('A');
    await expect(app.page.getByText('Printing…')).toBeVisible();
    await app.callSession('setSpeed', 15);
    await expect(app.page.getByRole('dialog', {name: 'Printer output'})).toBeVisible();
};

test('Acceptance check 8: camera permission denied', async ({app, page}) => {
    await app.setStandInOptions('camera', {permission: 'denied'});

    const demo = await app.playDemo('snap-booth');

    await expect(page.getByText('Camera access needed')).toBeVisible();
    await expect(page.getByTestId('camera-off-frame')).toHaveCSS('background-color', 'rgb(138, 138, 138)');
    await expect.poll(() => isViewfinderGray(app, demo)).toBe(true);
    await expectActiveCamera(app, null);

    await app.pressButton('Settings');
    expect(await getStandInOptions(app, 'device')).toMatchObject({settingsOpenCount: 1});

    await app.setStandInOptions('camera', {permission: 'granted'});
    await expect(page.getByText('Camera access needed')).toBeHidden();
    await expect.poll(() => isViewfinderGray(app, demo)).toBe(false);
});

test('Acceptance check 9: printer export', async ({app}) => {
    const demo = await app.playDemo('snap-booth');

    await app.pressButton('Back camera is on. Switch to front');
    await expectActiveCamera(app, 'front');
    await printPhoto(app, demo);
    await app.pressButton('Save to Photos');
    await expect(app.page.getByText('Saved to Photos')).toBeVisible();

    const {images} = await getStandInOptions(app, 'photos');
    const cameraFrame = convertToCameraFrame(paintCameraScene('front'));

    expect(images.map((base64) => compareWithPrintedCard(Buffer.from(base64, 'base64'), cameraFrame))).toEqual([{width: 640, height: 640, wrongPixelCount: 0}]);
    expect(await getPrintOuts(app)).toMatchObject([{savedToPhotos: true}]);
});

test('a game needs its own consent when the app already has camera access', async ({app, page}) => {
    await app.setStandInOptions('camera', {permission: 'granted'});
    await app.playDemo('snap-booth');
    await expect(page.getByText('Let this game use the camera?')).toBeVisible();
    await expectActiveCamera(app, null);

    await app.pressButton('Allow');
    await expectActiveCamera(app, 'back');
});

test('a print that Photos refuses is kept in Game detail until it is discarded', async ({app, page}) => {
    await app.setStandInOptions('photos', {permission: 'denied'});
    await printPhoto(app, await app.playDemo('snap-booth'));
    await expectActiveCamera(app, null);
    await app.pressButton('Save to Photos');
    await expect(page.getByText('Photos access needed')).toBeVisible();

    await app.setStandInOptions('photos', {permission: 'granted', isFull: true});
    await app.pressButton('Save to Photos');
    await expect(page.getByText('Your device is out of storage')).toBeVisible();

    await app.launch();
    await app.pressButton('Details of Snap Booth');
    await page.getByRole('button', {name: 'Prints'}).click();
    await page.getByRole('button', {name: 'Not in Photos'}).click();

    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);

    expect(compareWithPrintedCard(await readFile(await download.path()), convertToCameraFrame(paintCameraScene('back'))).wrongPixelCount).toBe(0);

    await app.pressButton('Discard');
    await app.pressButton('Discard print');
    await expect(page.getByText('No prints yet')).toBeVisible();
});
