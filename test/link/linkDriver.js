/** Links the running games of two app drivers through the Link screen, and leaves both on it. */
export const linkApps = async (host, guest) => {
    await host.chooseFromMenu('Link');
    await host.pressButton('Host');
    await guest.chooseFromMenu('Link');
    await guest.pressButton('Join');
    await guest.page.getByRole('button', {name: /^Join .+, playing/}).click();
    await host.pressButton('Accept');
    await Promise.all([host, guest].map((app) => app.getButton('Play').waitFor()));
};

/** Holds `buttonMask` in the game of `app` for at least `frameCount` frames. */
export const holdGameButtons = async (app, buttonMask, frameCount) => {
    await app.callSession('setButtons', 'touch', buttonMask);
    await app.waitForFrames(frameCount);
    await app.callSession('setButtons', 'touch', 0);
};
