import {installAudioProbe, takeAudioSummary} from '../support/audioProbe.js';
import {expect, test} from './fixtures.js';

test('the developer panel adds a demo cartridge that plays by keyboard', async ({launchDevice}) => {
    const app = await launchDevice({hasPanel: true});

    await app.pressButton('Developer panel');
    await app.pressButton('Add Meadow Hop');
    await expect(app.getGameCard('Meadow Hop')).toBeVisible();

    const {symbols} = await app.playDemo('meadow-hop');

    await app.page.keyboard.down('ArrowRight');
    await app.page.keyboard.press('x');

    await expect.poll(() => app.readVariable('playerX', 2)).toBeGreaterThan(symbols.PLAYER_START_X);
    await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
});

for (const cartridgeId of ['meadow-hop', 'dusk-runner']) {
    test(`Acceptance check 3: rewind (${cartridgeId})`, async ({app}) => {
        const readFrameCount = () => app.readVariable('frameCount', 4);

        await app.playDemo(cartridgeId);
        await app.callSession('setSpeed', 15);
        await app.waitForFrames(1500);
        await app.callSession('setSpeed', 1);

        const frameCountBeforeRewind = await readFrameCount();

        await app.holdButton('Rewind', async () => {
            await expect(app.page.getByText(/\d+ s left/)).toBeVisible();

            // Three seconds of rewind, at four frames an entry.
            await expect.poll(readFrameCount, {intervals: [50]}).toBeLessThan(frameCountBeforeRewind - 3 * 60 * 4);
        });
        await app.waitForSessionState('running');

        const frameCountAtRelease = await readFrameCount();

        await expect.poll(readFrameCount).toBeGreaterThan(frameCountAtRelease);
        expect(await readFrameCount()).toBeLessThan(frameCountBeforeRewind);
    });

    test(`Acceptance check 4: fast forward cap (${cartridgeId})`, async ({app}) => {
        const recordAudio = async () => {
            await app.waitForFrames(1);
            await takeAudioSummary(app.page);
            await app.waitForFrames(240);

            return takeAudioSummary(app.page);
        };

        const tapToSpeed = async (speed) => {
            await app.pressButton('Fast forward');
            await expect(app.page.getByRole('img', {name: `Speed ${speed}×`})).toBeVisible();
        };

        await installAudioProbe(app.page);
        await app.playDemo(cartridgeId);
        await tapToSpeed(2);
        await tapToSpeed(4);
        expect((await recordAudio()).peak).toBeGreaterThan(0.02);

        await tapToSpeed(8);
        await tapToSpeed(15);
        expect((await recordAudio()).sampleCount).toBe(0);
        await expect(app.page.getByRole('img', {name: /Speed 15×.*sound off/})).toBeVisible();
    });
}

test('a long press on fast forward chooses any speed', async ({app}) => {
    await app.playDemo('moss-hollow');
    await app.holdButton('Fast forward', () => app.page.getByRole('dialog', {name: 'Speed'}).waitFor());
    await app.page.getByRole('radio', {name: '11×'}).click();

    await expect(app.page.getByRole('img', {name: 'Speed 11×'})).toBeVisible();
});

test('Restart boots the game afresh', async ({app}) => {
    await app.playDemo('meadow-hop');
    await app.pressButton('A');
    await expect.poll(() => app.readVariable('jumpCount')).toBe(1);
    await app.chooseFromMenu('Restart');
    await app.page.getByRole('alertdialog').getByRole('button', {name: 'Restart'}).click();
    await app.waitForSessionState('running');
    await app.waitForFrames(20);

    expect(await app.readVariable('jumpCount')).toBe(0);
});

test('a missing game file is repaired by Re-import', async ({app}) => {
    const {title, fileName, rom} = await app.importDemo('moss-hollow');
    const [{filePath}] = Object.values((await app.getState()).games);

    await app.page.evaluate((path) => window.cartwheel.services.files.remove(path), filePath);
    await app.getGameCard(title).click();

    const pendingChooser = app.page.waitForEvent('filechooser');

    await app.pressButton('Re-import');
    await (await pendingChooser).setFiles({name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(rom)});

    await expect.poll(async () => (await app.getState()).session.state).toBe('running');
});

test('the whole menu fits a small phone either way up', async ({app, page}) => {
    await app.playDemo('moss-hollow');
    await app.pressButton('Menu');

    for (const viewport of [
        {width: 320, height: 568},
        {width: 568, height: 320},
    ]) {
        await page.setViewportSize(viewport);
        await expect(app.getButton('Quit')).toBeInViewport({ratio: 0.99});
    }
});
