import {createWarmUpFeature} from '../../src/session/warmUpFeature.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {startSimulatedPage} from '../support/sessionHarness.js';

const startPage = (client) => startSimulatedPage(client, {hostFeatures: [createWarmUpFeature]});
const getSnapshot = ({page}) => Buffer.from(page.session.game.core.saveState());

let player;

beforeAll(async () => {
    player = await startPlayer({startPage});
});

test.each(['moss-hollow', 'dusk-runner'])('%s plays on to the same state as with no warm-up', async (cartridgeId) => {
    const players = [await startPlayer({cartridgeId, startPage}), await startPlayer({cartridgeId})];

    await Promise.all(players.map(({page}) => page.runTicks(10)));

    expect(getSnapshot(players[0]).equals(getSnapshot(players[1]))).toBe(true);
});

test('the warm-up leaves the picture as it was', () => {
    expect(new Set(player.page.session.picture.getCurrent().pixels)).toEqual(new Set([0]));
});

test('the warm-up leaves nothing to rewind into', () => {
    expect(player.page.session.game.rewindBuffer.stepBack(1)).toBeNull();
});

test('the warm-up plays only silence', () => {
    expect(new Set(player.page.audioChunks.flatMap(({left, right}) => [...left, ...right]))).toEqual(new Set([0]));
});

test('the warm-up leaves nothing to save', async () => {
    await player.session.call('autosave');

    expect(await player.files.list(`games/${GAME_ID}`)).toEqual(['game.rom']);
});
