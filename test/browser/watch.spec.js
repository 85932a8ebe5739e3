import {WATCH_STATUS} from '../../src/interfaces/watch.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {MONOCHROME_PALETTES} from '../../src/session/picture/palettes.js';
import {expect, test} from './fixtures.js';

const openWatchScreen = async (app, cartridgeId) => {
    await app.grantPro();
    await app.playDemo(cartridgeId);
    await app.chooseFromMenu('Watch');
};

const startStreaming = async (launchDevice, cartridgeId) => {
    const app = await launchDevice({hasPanel: true});
    const face = app.page.getByRole('region', {name: 'Watch face'});
    const getFaceButton = (name) => face.getByRole('button', {name, exact: true});

    const holdFaceButton = async (name) => {
        await getFaceButton(name).hover();
        await app.page.mouse.down();
    };

    await openWatchScreen(app, cartridgeId);
    await expect(face).toContainText('Ready to play');
    await app.pressButton('Start streaming');
    await expect(face.getByRole('img', {name: 'Game picture'}).first()).toBeVisible();

    return {app, face, getFaceButton, holdFaceButton, expectJoypad: (mask) => expect.poll(() => app.readVariable('joypad')).toBe(mask)};
};

const getRoundedBox = async (locator) => Object.values(await locator.boundingBox()).map(Math.round);

/** Decodes the face's picture with the browser's own decoder. */
const readFacePicture = (face) =>
    face.evaluate(async (element) => {
        const {src} = [...element.querySelectorAll('img')].at(-1);
        const bitmap = await createImageBitmap(await (await fetch(src)).blob());
        const {width, height} = bitmap;
        const context = new OffscreenCanvas(width, height).getContext('2d');

        context.drawImage(bitmap, 0, 0);

        const pixels = new DataView(context.getImageData(0, 0, width, height).data.buffer);
        const colors = new Set(Array.from({length: width * height}, (_, index) => pixels.getUint32(index * 4) >>> 8));

        return {src, width, height, colors: [...colors].map((color) => `#${color.toString(16).toUpperCase()}`).sort()};
    });

test('the demo game is played from the watch face alone', async ({launchDevice}) => {
    const {app, face, getFaceButton, holdFaceButton, expectJoypad} = await startStreaming(launchDevice, 'moss-hollow');
    const firstPicture = await readFacePicture(face);

    await test.step("the picture has the game's size and the player's palette", async () => {
        expect(firstPicture).toMatchObject({width: 160, height: 144, colors: MONOCHROME_PALETTES[0].shades});
    });

    await test.step("the phone's preview is the Player's own picture", async () => {
        const preview = app.page.getByRole('img', {name: 'The game on your watch'});

        await expect.poll(() => getRoundedBox(app.page.locator('iframe'))).toEqual(await getRoundedBox(preview));
    });

    await test.step('Right collects a coin, and the picture follows', async () => {
        await holdFaceButton('Right');
        await expect.poll(() => app.readVariable('coins')).toBeGreaterThan(0);
        await expect(app.page.getByRole('group', {name: /^Frame rate: [1-9]/})).toBeAttached();
        await app.page.mouse.up();
        expect((await readFacePicture(face)).src).not.toBe(firstPicture.src);
    });

    await test.step('a tap on A jumps', async () => {
        await getFaceButton('A').tap();
        await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
    });

    await test.step('Start and rewind are one tap away', async () => {
        await getFaceButton('More buttons').click();
        await holdFaceButton('Start');
        await expectJoypad(BUTTON.START);
        await app.page.mouse.up();
        await holdFaceButton('Rewind');
        await expect.poll(() => app.readVariable('jumpCount')).toBe(0);
        await app.page.mouse.up();
        await app.waitForSessionState('running');
    });

    await test.step('Stop pauses the game and frees the watch', async () => {
        await app.pressButton('Stop streaming');
        await app.waitForSessionState('paused');
        await expect(face).toContainText('Ready to play');
    });
});

test('an interruption in mid-press releases the button, and streaming resumes by itself', async ({launchDevice}) => {
    const {app, face, holdFaceButton, expectJoypad} = await startStreaming(launchDevice, 'meadow-hop');

    await test.step('the link is cut', async () => {
        await holdFaceButton('Right');
        await expectJoypad(BUTTON.RIGHT);
        await app.setStandInOptions('watch', {status: WATCH_STATUS.OUT_OF_REACH});
        await expectJoypad(0);
        await expect(face).toContainText('Disconnected');
        await expect(app.page.getByRole('heading', {name: 'Waiting for your watch'})).toBeVisible();
    });

    await test.step('the link is restored', async () => {
        await app.setStandInOptions('watch', {status: WATCH_STATUS.PAIRED});
        await expect(app.page.getByRole('heading', {name: 'Streaming to your watch'})).toBeVisible();
        await app.page.mouse.up();
        await holdFaceButton('Left');
        await expectJoypad(BUTTON.LEFT);
    });

    await test.step('the wrist is lowered and raised', async () => {
        await app.setStandInOptions('watch', {isWristRaised: false});
        await expectJoypad(0);
        await app.page.mouse.up();
        await app.setStandInOptions('watch', {isWristRaised: true});
        await holdFaceButton('B');
        await expectJoypad(BUTTON.B);
    });
});

test('the Watch screen explains each pairing status', async ({app}) => {
    await openWatchScreen(app, 'moss-hollow');

    for (const [status, title, enabled] of [
        [WATCH_STATUS.PAIRED, 'Your watch is paired', true],
        [WATCH_STATUS.NO_WATCH, 'No watch found', false],
        [WATCH_STATUS.NOT_INSTALLED, "Cartwheel isn't on your watch", false],
        [WATCH_STATUS.OUT_OF_REACH, 'Your watch is out of reach', true],
    ]) {
        await app.setStandInOptions('watch', {status});
        await expect(app.page.getByRole('heading', {name: title})).toBeVisible();
        await expect(app.getButton('Start streaming')).toBeEnabled({enabled});
    }
});

test('the dimmed phone stays awake, and only a long press wakes it', async ({app}) => {
    const guard = app.page.getByRole('dialog', {name: 'Touch guard'});

    await openWatchScreen(app, 'moss-hollow');
    await app.pressButton('Start streaming');
    await app.pressButton('Dim screen');
    await app.pressButton('Hold to wake');
    await app.page.keyboard.press('Escape');
    await app.callSession('pause');
    await expect(guard).toContainText('The game is paused');
    await expect.poll(() => app.page.evaluate(() => window.cartwheel.services.device.options.get().keepAwakeCount)).toBe(1);
    await app.page.mouse.down();
    await expect(guard).toBeHidden();
});
