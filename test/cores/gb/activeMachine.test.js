import {buildDemo} from '../../support/demoCartridges.js';
import {findFirstDifference, loadCore, loadProgram, runFrames} from './harness.js';

const FRAME_COUNT = 12;
const SLICE_DOTS = 3000;
const SEND_BYTE = 'ld a, $81 / ldh [rSC], a / ld b, 7';

const loadOtherMachine = () => loadProgram('ld hl, $C000 / fill: inc [hl] / inc l / ld a, l / ldh [rBGP], a / ldh [rSCX], a / jr fill');

describe('a core that is interleaved with another', () => {
    const {rom, system} = buildDemo('meadow-hop');

    const runGame = (runBetweenSlices) => {
        const core = loadCore(rom, {system});
        let result = null;

        for (let frameCount = 0; frameCount < FRAME_COUNT; frameCount += result.frameEnded ? 1 : 0) {
            result = core.runCycles(SLICE_DOTS);
            runBetweenSlices();
        }

        return {state: core.saveState(), pixels: result.pixels, samples: result.samples};
    };

    const otherCore = loadOtherMachine();
    const alone = runGame(() => {});
    const interleaved = runGame(() => otherCore.runCycles(SLICE_DOTS));

    test.each(['state', 'pixels', 'samples'])('has the same %s as one that runs alone', (name) => {
        expect(findFirstDifference(interleaved[name], alone[name])).toBe(-1);
    });
});

test('a host callback can run another core', () => {
    const [core, reference, otherCore] = [loadProgram(SEND_BYTE), loadProgram(SEND_BYTE), loadOtherMachine()];

    core.setLinkPeer({exchange: () => otherCore.runFrame().width});
    reference.setLinkPeer({exchange: () => 160});
    runFrames(core, 2);
    runFrames(reference, 2);
    expect(findFirstDifference(core.saveState(), reference.saveState())).toBe(-1);
});

test('peek reads its own core after another has run', () => {
    const core = loadProgram('ld a, $5A / ld [$C000], a');

    core.runFrame();

    const {peek} = core.inspect();

    loadOtherMachine().runFrame();
    expect(peek(0xc000)).toBe(0x5a);
});
