import {sendRom} from '../session/loadGame.js';
import {CLOSE_REASON, LINK_MODE} from './linkSession.js';
import {MESSAGE, PROTOCOL_VERSION, createLinkError, getLinkFamily} from './protocol.js';

/** `player` is `{name, title, system, fileHash}`. The guest sends its hello first, and the host replies with one to accept. */
export const sendHello = (connection, player) => connection.sendMessage({type: MESSAGE.HELLO, protocolVersion: PROTOCOL_VERSION, ...player});

export const assertSameFamily = (player, peer) => {
    if (getLinkFamily(peer.system) !== getLinkFamily(player.system)) {
        throw createLinkError(CLOSE_REASON.OTHER_FAMILY, `System ${peer.system} cannot link with ${player.system}`);
    }
};

/** Resolves to whether the page now holds a copy of the peer's machine. */
const exchangeMachines = async ({files, session}, connection, peerGame) => {
    const page = session.bindToCurrentPage();
    const machine = await connection.exchangeMessages({type: MESSAGE.MACHINE, ...(await page.call('captureLinkMachine'))});

    try {
        // The page receives one ROM at a time.
        await session.loadMutex.runExclusive(async () => {
            await sendRom({files, session: page}, peerGame.filePath);
            connection.assertOpen();
            await page.call('loadLinkMirror', peerGame.system, machine);
        });

        return true;
    } catch {
        // A missing game file or a state that the core refuses still leaves transfer mode.
        return false;
    }
};

/** Stops and archives the game, and resolves to the LINK_MODE that both sides can use. `peerGame` is this library's copy of the peer's game, if any. */
export const negotiateMode = async (services, connection, peerGame) => {
    const {coreVersion, isMirrorable} = await services.session.call('prepareLink');
    const canMirror = isMirrorable && peerGame !== undefined;
    const peerOffer = await connection.exchangeMessages({type: MESSAGE.OFFER, coreVersion, canMirror});
    const isMirrorAgreed = canMirror && peerOffer.canMirror && peerOffer.coreVersion === coreVersion;
    const hasMirror = isMirrorAgreed && (await exchangeMachines(services, connection, peerGame));
    const peerReady = await connection.exchangeMessages({type: MESSAGE.READY, hasMirror});

    return hasMirror && peerReady.hasMirror ? LINK_MODE.MIRRORED : LINK_MODE.TRANSFER;
};
