import {createHash} from 'node:crypto';
import {createLinkStandIn} from '../../dev/standIns/link.js';
import {FRAME_DURATION_MS} from '../../src/interfaces/core.js';
import {createLinkController} from '../../src/lib/link/linkController.js';
import {LINK_ROLE, LINK_STATE} from '../../src/lib/link/linkSession.js';
import {gameAdded, gameUpdated} from '../../src/reducers/games.js';
import {connectLink, selectLinkSession, startLinkSearch} from '../../src/reducers/link.js';
import {entitlementVerified} from '../../src/reducers/entitlement.js';
import {buildDemo} from '../support/demoCartridges.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {createMemoryNetwork} from './memoryNetwork.js';

const MAX_WAIT_TICKS = 600;

const hashRom = (rom) => createHash('sha1').update(rom).digest('hex');

/** A Pro player whose game is paused, as it is on the Link screen. `libraryIds` are further demo cartridges in the library. */
const startDevice = async (openChannel, deviceName, {cartridgeId = 'coin-duel', libraryIds = [], createCore} = {}) => {
    const link = createLinkStandIn({deviceName, channel: openChannel()});
    const player = await startPlayer({cartridgeId, createCore, settings: {volume: 0}});
    const services = {...player, link, linkController: createLinkController({...player, link})};
    const {store, files} = player;
    const runThunk = (thunk) => thunk(store.dispatch, store.getState, services);

    for (const id of libraryIds) {
        const {rom, system, title} = buildDemo(id);

        await files.writeBytes(`games/${id}/game.rom`, rom);
        store.dispatch(gameAdded({id, title, system, filePath: `games/${id}/game.rom`, fileHash: hashRom(rom)}));
    }

    store.dispatch(gameUpdated({id: GAME_ID, changes: {title: buildDemo(cartridgeId).title, fileHash: hashRom(buildDemo(cartridgeId).rom)}}));
    store.dispatch(entitlementVerified({pro: true}));
    runThunk(connectLink());
    await player.page.runTicks(15);
    await player.session.call('pause');

    return {...services, search: (role) => runThunk(startLinkSearch(role)), getLink: () => selectLinkSession(store.getState())};
};

/** Two devices on one network, with the whole app below React. The test must use Jest's fake timers, which `runTicks` advances. */
export const startDevices = async (hostOptions, guestOptions = hostOptions) => {
    const openChannel = createMemoryNetwork();
    const host = await startDevice(openChannel, 'Phone', hostOptions);
    const guest = await startDevice(openChannel, 'Tablet', guestOptions);

    const runTicks = async (tickCount) => {
        for (let tick = 0; tick < tickCount; tick++) {
            jest.advanceTimersByTime(FRAME_DURATION_MS);
            await host.page.runTicks(1);
            await guest.page.runTicks(1);
        }
    };

    /** Resolves to the simulated time that it took. */
    const runUntil = async (isDone) => {
        for (let tick = 0; tick < MAX_WAIT_TICKS; tick++) {
            if (isDone()) {
                return tick * FRAME_DURATION_MS;
            }

            await runTicks(1);
        }

        throw new Error(`Timed out waiting for ${isDone}, with ${JSON.stringify([host.getLink(), guest.getLink()])}`);
    };

    const requestLink = async () => {
        await host.search(LINK_ROLE.HOST);
        await guest.search(LINK_ROLE.GUEST);
        await runUntil(() => guest.getLink().hosts.length > 0);
        guest.linkController.joinHost(guest.getLink().hosts[0]);
        await runUntil(() => host.getLink().peerName !== null);
    };

    const acceptLink = async () => {
        await requestLink();
        host.linkController.answerGuest(true);
        await runUntil(() => [host, guest].every((device) => device.getLink().state !== LINK_STATE.CONNECTING));
    };

    const playLinked = async () => {
        await acceptLink();
        await host.session.call('resume');
        await guest.session.call('resume');
        await runTicks(5);
    };

    return {host, guest, openChannel, runTicks, runUntil, requestLink, acceptLink, playLinked};
};
