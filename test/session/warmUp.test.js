import {createWarmUpFeature} from '../../src/session/warmUpFeature.js';
import {GAME_ID, startPlayer} from '../support/playerHarness.js';
import {startSimulatedPage} from '../support/sessionHarness.js';

const startPage = (client) => startSimulatedPage(client, {hostFeatures: [createWarmUpFeature]});
const getSnapshot = ({page}) => Buffer.from(page.session.game.core.saveState());

let player;

beforeAll(async () => {
    player = await startPlayer({startPage});
});

test('the game starts in the same state as with no warm-up', async () => {
    expect(getSnapshot(player).equals(getSnapshot(await startPlayer()))).toBe(true);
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
