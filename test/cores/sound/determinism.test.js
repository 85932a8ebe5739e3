import fc from 'fast-check';
import {jumpLfsr, stepLfsr} from '../../../modules/cores/shared/sound/lfsr.js';
import {GBA_OFFSET, GB_ADDRESS, createGbHarness, createGbaHarness} from './soundHarness.js';

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 8};

const createProgramArbitrary = (firstAddress, lastAddress) =>
    fc.array(fc.noBias(fc.record({delay: fc.nat(1000), address: fc.integer({min: firstAddress, max: lastAddress}), value: fc.nat(255)})), {
        minLength: 300,
        maxLength: 400,
    });

const MACHINES = [
    {
        name: 'gb',
        programArbitrary: createProgramArbitrary(GB_ADDRESS.NR10, GB_ADDRESS.WAVE_RAM + 1),
        createHarness: createGbHarness,
        applyWrite: ({sound, time}, address, value) => sound.writeRegister(address, address === GB_ADDRESS.NR52 && value > 16 ? 0x80 : value, time),
        forceCatchUp: (harness) => harness.read('PCM12'),
    },
    {
        name: 'gba',
        programArbitrary: createProgramArbitrary(GBA_OFFSET.SOUND1CNT_L, GBA_OFFSET.FIFO_B + 3),
        createHarness: () => {
            const harness = createGbaHarness();

            harness.streamSamples(0, (index) => index * 37);
            harness.startTimer(0, 521);
            harness.startTimer(1, 1254);

            return harness;
        },
        applyWrite: ({sound, time}, address, value) => sound.writeByte(address, address === GBA_OFFSET.SOUNDCNT_X && value > 16 ? 0x80 : value, time),
        forceCatchUp: (harness) => harness.write({SOUNDBIAS: harness.read('SOUNDBIAS')}),
    },
];

describe.each(MACHINES)('$name sound', ({programArbitrary, createHarness, applyWrite, forceCatchUp}) => {
    const runProgram = (harness, program, runBetweenWrites) => {
        for (const {delay, address, value} of program) {
            harness.advance(delay * 4);
            runBetweenWrites?.(harness);
            harness.advance(delay * 4);
            applyWrite(harness, address, value);
        }

        harness.finishFrame();

        return harness.state.createSnapshot();
    };

    const assertSameState = (runVariant) =>
        fc.assert(
            fc.property(programArbitrary, (program) => {
                expect(runVariant(program)).toEqual(runProgram(createHarness(), program));
            }),
            PROPERTY_OPTIONS,
        );

    test('the state is the same with audio off', () => {
        assertSameState((program) => {
            const harness = createHarness();

            harness.setAudioEnabled(false);

            return runProgram(harness, program);
        });
    });

    test('the state does not depend on how often the channels catch up', () => {
        assertSameState((program) => runProgram(createHarness(), program, forceCatchUp));
    });

    test('a muted frame returns no samples', () => {
        const harness = createHarness();

        harness.setAudioEnabled(false);

        expect(harness.record(0.05).left).toHaveLength(0);
    });
});

test('an LFSR jump equals the same number of single steps', () => {
    fc.assert(
        fc.property(fc.nat(0x7fff), fc.boolean(), fc.nat(2000), (lfsr, isShort, stepCount) => {
            const expected = Array.from({length: stepCount}).reduce((value) => stepLfsr(value, isShort), lfsr);

            expect(jumpLfsr(lfsr, isShort, stepCount)).toBe(expected);
        }),
        {...PROPERTY_OPTIONS, numRuns: 500, examples: [[0x007f, true, 9]]},
    );
});
