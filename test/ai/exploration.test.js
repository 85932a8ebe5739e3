import {playCourse} from '../../bench/ai/playCourse.js';
import {bootMachine, createFrozenPolicy, createStickyRandomPolicy, trainAgent} from '../../bench/ai/policies.js';
import {buildSpikeTrail} from '../../dev/cartridges/courses/spikeTrail.js';
import {buildAttractMode, buildWindingCave} from '../../dev/cartridges/courses/windingCave.js';
import {SCREEN_SIZES} from '../../src/interfaces/core.js';
import {BUTTON} from '../../src/lib/controls/buttons.js';
import {getActions} from '../../src/session/agent/actions.js';
import {MAX_ARCHIVE_BYTE_LENGTH, createCheckpointArchive} from '../../src/session/agent/checkpointArchive.js';
import {PLACE_SET_BYTE_LENGTH, visitPlace} from '../../src/session/agent/novelty.js';
import {observePicture} from '../../src/session/agent/observation.js';
import {createRandom} from '../../src/session/agent/random.js';

describe.each(['gb', 'gba'])('on %s', (system) => {
    const {width, height} = SCREEN_SIZES[system];
    const getPlaceKey = (whitePixelCount) => observePicture(system, new Uint16Array(width * height).fill(0x7fff, 0, whitePixelCount), null, 0).placeKey;

    test('no action holds Select, which the reset combination needs', () => {
        expect(getActions(system).filter((buttons) => buttons & BUTTON.SELECT)).toEqual([]);
    });

    test('a few changed pixels are the same place', () => {
        expect(getPlaceKey(4)).toBe(getPlaceKey(0));
    });

    test('a changed band of the picture is another place', () => {
        expect(getPlaceKey(width * 8)).not.toBe(getPlaceKey(0));
    });
});

describe('reward', () => {
    let placeSet;

    beforeEach(() => {
        placeSet = new Uint8Array(PLACE_SET_BYTE_LENGTH);
    });

    test('a place that was never seen earns the most', () => {
        expect(visitPlace(placeSet, new Set(), -77)).toEqual({reward: 1.5, isDiscovery: true});
    });

    test('a place from an earlier episode earns less', () => {
        visitPlace(placeSet, new Set(), -77);

        expect(visitPlace(placeSet, new Set(), -77)).toEqual({reward: 1, isDiscovery: false});
    });

    test('a place on the way here earns nothing', () => {
        const recentPlaces = new Set();

        visitPlace(placeSet, recentPlaces, -77);

        expect(visitPlace(placeSet, recentPlaces, -77).reward).toBe(0);
    });
});

test('a full archive drops its oldest checkpoints', () => {
    const snapshot = new Uint8Array(MAX_ARCHIVE_BYTE_LENGTH / 2);
    const archive = createCheckpointArchive({snapshot, name: 'origin'}, createRandom(1));

    ['first', 'second', 'third'].forEach((name) => archive.addCheckpoint({snapshot, name}));

    expect(new Set(Array.from({length: 100}, () => archive.drawCheckpoint().name))).toEqual(new Set(['origin', 'second', 'third']));
});

test.each([
    ['Spike Trail', buildSpikeTrail],
    ['Winding Cave', buildWindingCave],
])('holding Right stops at an obstacle in %s', (_title, build) => {
    const holdRight = () => getActions('gb').indexOf(BUTTON.RIGHT);
    const {distance} = playCourse(build(2), holdRight, 600);

    expect(distance).toBeGreaterThan(1);
    expect(playCourse(build(2), holdRight, 1200).distance).toBeCloseTo(distance, 0);
});

test('Attract Mode moves the same distance whatever is pressed', () => {
    const distances = [1, 2].map((seed) => playCourse(buildAttractMode(1), createStickyRandomPolicy('gb', createRandom(seed)), 600).distance);

    expect(distances[0]).toBeGreaterThan(1);
    expect(distances[1]).toBe(distances[0]);
});

test('training on one course doubles the distance reached on another', () => {
    const [untrainedDistance, trainedDistance] = [0, 80_000].map((frameCount) => {
        const progress = trainAgent(bootMachine('gb', buildSpikeTrail(1).rom), 1, frameCount);

        return playCourse(buildSpikeTrail(2), createFrozenPolicy('gb', progress, createRandom(1))).distance;
    });

    expect(trainedDistance).toBeGreaterThan(2 * untrainedDistance);
});
