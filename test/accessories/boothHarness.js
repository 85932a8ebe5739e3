import {paintCameraScene} from '../../dev/standIns/cameraScenes.js';
import {convertToCameraFrame} from '../../src/lib/camera/convertImage.js';
import {serveCameraFrames} from '../../src/lib/camera/frameTransfer.js';
import {connectPrinter, selectGamePrintOuts} from '../../src/reducers/printOuts.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';

export const SCENE_FRAME = convertToCameraFrame(paintCameraScene('back'));

/** A player running Snap Booth, whose camera sees SCENE_FRAME. `cameraActivity` and `printerActivity` collect those events. */
export const startBooth = async (extraServices) => {
    const player = await startPlayer({cartridgeId: 'snap-booth', settings: {volume: 0}, extraServices});
    const camera = {grabFrame: jest.fn(() => SCENE_FRAME)};
    const events = {cameraActivity: [], printerActivity: []};

    const pressButton = async (mask) => {
        player.session.send('setButtons', 'touch', mask);
        await player.page.runTicks(2);
        player.session.send('setButtons', 'touch', 0);
        await player.page.runTicks(20);
    };

    serveCameraFrames({camera, session: player.session});
    player.store.dispatch(connectPrinter());
    Object.keys(events).forEach((eventName) => player.session.on(eventName, (value) => events[eventName].push(value)));

    return {...player, ...events, camera, pressButton, getPrintOuts: () => selectGamePrintOuts(player.store.getState(), GAME_ID)};
};
