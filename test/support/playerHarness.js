import {randomUUID} from 'node:crypto';
import {configureStore} from '@reduxjs/toolkit';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {createSaveStore} from '../../src/database/saveStore.js';
import {createSessionClient} from '../../src/lib/session/sessionClient.js';
import {gameAdded} from '../../src/reducers/games.js';
import {rootReducer} from '../../src/reducers/index.js';
import {connectSession, openGame} from '../../src/reducers/session.js';
import {updateSettings} from '../../src/reducers/settings.js';
import {buildDemo} from './demoCartridges.js';
import {startSimulatedPage} from './sessionHarness.js';

export const GAME_ID = 'game-1';

/** The app's store and save storage, with no React. By default a demo cartridge runs in a simulated page. */
export const startPlayer = async ({
    cartridgeId = 'moss-hollow',
    cartridge = buildDemo(cartridgeId),
    startPage = startSimulatedPage,
    createCore,
    settings,
    extraServices,
} = {}) => {
    const {rom, symbols, system} = cartridge;
    const files = createFilesStandIn();
    const notices = [];
    const services = {
        files,
        createId: randomUUID,
        notify: (notice) => notices.push(notice),
        saveStore: createSaveStore({files, createId: randomUUID}),
        session: createSessionClient(),
        ...extraServices,
    };
    const store = configureStore({
        reducer: rootReducer,
        middleware: (getDefaultMiddleware) => getDefaultMiddleware({thunk: {extraArgument: services}, immutableCheck: false, serializableCheck: false}),
    });
    const filePath = `games/${GAME_ID}/game.rom`;

    /** Discards the page with no chance to save, and opens the game in a new one. */
    const reopenGame = async (options) => {
        player.page?.terminate();
        player.page = await startPage(services.session, {createCore});
        await store.dispatch(openGame(GAME_ID, options));
    };

    const readVariable = (name, byteLength = 1) => Buffer.from(player.page.session.commands.readMemory(symbols[name], byteLength)).readUIntLE(0, byteLength);

    const player = {...services, store, notices, page: null, reopenGame, readVariable};

    await files.writeBytes(filePath, rom);
    store.dispatch(connectSession());
    store.dispatch(updateSettings(settings));
    store.dispatch(gameAdded({id: GAME_ID, title: 'Demo', system, filePath, fileHash: '0'.repeat(40)}));
    await reopenGame();

    return player;
};
