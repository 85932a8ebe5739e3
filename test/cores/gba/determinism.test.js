import {buildDemo} from '../../support/demoCartridges.js';
import {COUNTING_HANDLER, SILENT, buildProgram, enableInterrupts, listStateDifferences, loadCore, runFrames, storeHalfword, storeWord} from './coreHarness.js';
import {createRandomSource} from './randomSource.js';

const FRAME_COUNT = 120;
const BUTTON = {A: 0x01, RIGHT: 0x10};
const HEADER_LENGTH = 0xc0;

const runFrameInSlices = (core, cycleCount) => {
    let result;

    do {
        result = core.runCycles(cycleCount, SILENT);
    } while (!result.frameEnded);
};

describe('the demo game ends in the same state', () => {
    const {rom} = buildDemo('dusk-runner');

    /** `runFrame(core, frameIndex)` returns the core with which to go on. */
    const playDemo = (runFrame, options) => {
        let core = loadCore(rom, options);

        for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) {
            core.setInput(BUTTON.RIGHT | (frameIndex % 50 < 5 ? BUTTON.A : 0));
            core = runFrame(core, frameIndex);
        }

        return core;
    };

    const runSilently = (core) => runFrames(core, 1);
    const expectedCore = playDemo(runSilently);

    const runWithOutput = (core) => {
        core.runFrame();

        return core;
    };

    const runInSlices = (core) => {
        runFrameInSlices(core, 997);

        return core;
    };

    const moveToNewCore = (core, frameIndex) => {
        const nextCore = frameIndex % 40 === 20 ? loadCore(rom) : core;

        nextCore.loadState(nextCore.joinState(core.splitState(runSilently(core).saveState())));

        return nextCore;
    };

    const runAndInspect = (core) => {
        [0x04000084, 0x04000100, 0x0e000000].forEach(core.inspect().peek);

        return runSilently(core);
    };

    test.each([
        ['with picture and sound', runWithOutput],
        ['in slices of a frame', runInSlices],
        ['across saved states', moveToNewCore],
        ['when inspected', runAndInspect],
    ])('%s', (_, runFrame) => {
        expect(listStateDifferences(playDemo(runFrame), expectedCore)).toEqual([]);
    });

    test('when translated', () => {
        const core = playDemo(runWithOutput, {translate: true});

        expect(core.inspect().translatedRegionCount).toBeGreaterThan(0);
        expect(listStateDifferences(core, expectedCore)).toEqual([]);
    });
});

describe.each([
    ['a flag in RAM', 'mov r0, #IWRAM | str r8, [r0] | wait: ldr r1, [r0] | cmp r1, r8 | beq wait'],
    ['VCOUNT', 'ldr r0, =REG_VCOUNT | and r2, r4, #127 | wait: ldrh r1, [r0] | cmp r1, r2 | bne wait'],
    ['the horizontal blank flag', 'ldr r0, =REG_DISPSTAT | ldrh r2, [r0] | wait: ldrh r1, [r0] | cmp r1, r2 | beq wait'],
    ['a timer', 'ldr r0, =REG_TM1CNT_L | ldrh r2, [r0] | wait: ldrh r1, [r0] | cmp r1, r2 | beq wait'],
])('skipping a loop that polls %s', (_, wait) => {
    const rom = buildProgram(
        `${storeHalfword('REG_WAITCNT', '$4014')}
        ${storeHalfword('REG_DISPSTAT', '$2020')}
        ${enableInterrupts(4)}
        ${storeWord('REG_TM1CNT_L', '$00830000')}
        ${storeWord('REG_TM0CNT_L', '$00800000')}
        again: ${wait} | ldrh r1, [r6] | add r4, r1, r4, ror #3 | b again`,
        COUNTING_HANDLER,
    );

    // Nothing can be skipped in a slice of one cycle.
    const steppedCore = loadCore(rom);

    beforeAll(() => {
        for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
            runFrameInSlices(steppedCore, 1);
        }
    });

    test.each([false, true])('changes nothing with translate %s', (translate) => {
        expect(listStateDifferences(runFrames(loadCore(rom, {translate}), 5), steppedCore)).toEqual([]);
    });
});

test.each(Array.from({length: 6}, (_, index) => index + 1))('random bytes behind a valid header run to the end of each frame (seed %i)', (seed) => {
    const random = createRandomSource(seed);
    const rom = Uint8Array.from({length: 0x10000}, () => random(256));

    rom.set(buildProgram('').subarray(0, HEADER_LENGTH));

    const core = loadCore(rom, {translate: true});

    for (let frameIndex = 0; frameIndex < 6; frameIndex++) {
        expect(core.runFrame().frameEnded).toBe(true);
    }
});

test('a state with an impossible time is refused and leaves the machine untouched', () => {
    const [core, expectedCore] = [0, 1].map(() => runFrames(loadCore(buildProgram('')), 1));
    const parts = core.splitState(core.saveState());

    parts.fields.clock.NOW = 2 ** 31 - 1;

    expect(() => core.loadState(core.joinState(parts))).toThrow('Snapshot has clock[0]');
    expect(listStateDifferences(core, expectedCore)).toEqual([]);
});
