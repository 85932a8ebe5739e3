// Each tour walks through part of the app, and awaits `visit(screenName)` on every screen, sheet and dialog.
const pressFirstMatch = (app, name) => app.page.getByRole('button', {name}).first().click();

const visitAndGoBack = async (app, visit, buttonName, screenName) => {
    await pressFirstMatch(app, buttonName);
    await app.getButton('Back').waitFor();
    await visit(screenName);
    await app.pressButton('Back');
};

const visitAndDismiss = async (app, visit, buttonName, dismissButtonName) => {
    await pressFirstMatch(app, buttonName);
    await app.getButton(dismissButtonName).waitFor();
    await visit(buttonName);
    await app.pressButton(dismissButtonName);
    await app.getButton(dismissButtonName).waitFor({state: 'hidden'});
};

const tourLibrary = async (app, visit) => {
    await visit('Empty library');
    await app.importDemo('dusk-runner');
    await app.deliverFile('Notes.gb', new Uint8Array(400));
    await app.getButton('Done').waitFor();
    await visit('Import result');
    await app.pressButton('Done');
    await visit('Library');
    await app.importDemo('moss-hollow');
    await visitAndDismiss(app, visit, 'Search', 'Close search');
    await app.pressButton('Details of Dusk Runner');
    await visit('Game detail');
    await visitAndDismiss(app, visit, 'Rename', 'Cancel');
    await visitAndDismiss(app, visit, 'Set cover', 'Close');
    await pressFirstMatch(app, 'Cheats');
    await visit('Cheats');
    await app.pressButton('Add cheat');
    await app.page.getByRole('textbox', {name: 'Name'}).fill('Coins');
    await app.page.getByRole('radio', {name: 'CodeBreaker'}).click();
    await app.page.getByRole('textbox', {name: 'Code'}).fill('82000100 BEEF');
    await visit('Cheat editor');
    await app.pressButton('Save');
    await app.getButton('Edit Coins').waitFor();
    await visit('Cheat list');
};

const tourSettings = async (app, visit) => {
    await app.pressButton('Settings');
    await visitAndGoBack(app, visit, 'Cartwheel Pro', 'Pro');
    await app.grantPro();
    await app.updateSettings({syncEnabled: true});
    await visit('Settings');
    await pressFirstMatch(app, 'Controls');
    await app.setStandInOptions('gamepad', {isConnected: true});
    await app.getButton('Reset gamepad buttons').waitFor();
    await visit('Controls');
    await app.page.getByRole('radio', {name: 'Custom'}).click();
    await app.pressButton('Arrange buttons');
    await visit('Custom layout');
};

const tourSaves = async (app, visit) => {
    await app.playDemo('dusk-runner');
    await visit('Player');
    await app.holdButton('Fast forward', () => app.getButton('Close').waitFor());
    await visit('Speed');
    await app.pressButton('Close');
    await app.pressButton('Menu');
    await visit('Menu');
    await app.pressButton('Restart');
    await visit('Confirmation');
    await app.pressButton('Cancel');
    await app.pressButton('Save state');
    await app.pressButton('Slot 1, Tap to save');
    await pressFirstMatch(app, 'Slot 1, Today');
    await visit('Slot actions');
    await app.pressButton('Overwrite');
    await visit('Save states');
    await app.pressButton('Save history');
    await visit('Save history');
};

const tourProFeatures = async (app, visit) => {
    await app.grantPro();
    await app.playDemo('meadow-hop');
    await app.pressButton('Menu');

    for (const name of ['Link', 'Watch', 'AI Play']) {
        await visitAndGoBack(app, visit, name, name);
    }

    await pressFirstMatch(app, 'Watch');
    await app.pressButton('Start streaming');
    await app.getButton('Dim screen').waitFor();
    await visit('Watch streaming');
    await app.pressButton('Dim screen');
    await visit('Touch guard');
};

const tourAccessories = async (app, visit) => {
    await app.setStandInOptions('camera', {permission: 'denied'});
    await app.playDemo('snap-booth');
    await app.page.getByText('Camera access needed').waitFor();
    await visit('Camera denied');
    await app.setStandInOptions('camera', {permission: 'granted'});
    await app.waitForFrames(60);
    await visit('Camera');
    await app.pressButton('A');
    await app.waitForFrames(40);
    await app.pressButton('A');
    await app.callSession('setSpeed', 15);
    await app.page.getByRole('dialog', {name: 'Printer output'}).waitFor();
    await visit('Printer output');
    await app.pressButton('Close');
    await app.quitGame();
    await app.pressButton('Details of Snap Booth');
    await pressFirstMatch(app, 'Prints');
    await visit('Prints');
};

const tourErrors = async (app, visit) => {
    const {title} = await app.importDemo('moss-hollow');
    const [{filePath}] = Object.values((await app.getState()).games);

    await app.page.evaluate((path) => window.cartwheel.services.files.remove(path), filePath);
    await app.getGameCard(title).click();
    await app.getButton('Re-import').waitFor();
    await visit('Missing game file');
};

export const SCREEN_TOURS = {
    library: tourLibrary,
    settings: tourSettings,
    saves: tourSaves,
    'Pro features': tourProFeatures,
    accessories: tourAccessories,
    error: tourErrors,
};
