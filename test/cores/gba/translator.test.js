import {SILENT, buildProgram, enableInterrupts, getRegisters, listStateDifferences, loadCore, runFrames, storeHalfword, storeWord} from './coreHarness.js';
import {buildRandomProgram} from './randomProgram.js';

const ADD_TO_R4 = 0xe2844000;
const BX_LR = 0xe12fff1e;
const CALL_IWRAM = 'mov lr, pc | mov pc, #IWRAM';

/** Runs `rom` with and without the translator, and returns the core that translated. */
const expectSameStates = (rom, frameCount) => {
    const [translated, interpreted] = [true, false].map((translate) => loadCore(rom, {translate}));
    let maxRegionCount = 0;

    for (let frame = 0; frame < frameCount; frame++) {
        translated.runFrame(SILENT);
        interpreted.runFrame(SILENT);
        maxRegionCount = Math.max(maxRegionCount, translated.inspect().translatedRegionCount);
    }

    expect(listStateDifferences(translated, interpreted)).toEqual([]);
    expect(maxRegionCount).toBeGreaterThan(0);

    return translated;
};

const installRoutine = (increment) => `${storeWord('IWRAM + 4', BX_LR)}\n${storeWord('IWRAM', ADD_TO_R4 + increment)}`;

const repeat = (label, count, source) => `ldr r5, =${count}\n${label}: ${source} | subs r5, r5, #1 | bne ${label}`;

test.each(Array.from({length: 10}, (_, index) => index + 1))('random program %i ends in the same state when translated', (seed) => {
    expectSameStates(buildRandomProgram(seed), 6);
});

describe('changed code takes effect', () => {
    test.each([
        ['a store', storeWord('IWRAM', ADD_TO_R4 + 2)],
        ['a store to a mirror', storeHalfword('$03FF8000', (ADD_TO_R4 + 2) & 0xffff)],
        ['DMA', `${storeWord('REG_DMA3SAD', 'overlay')}\n${storeWord('REG_DMA3DAD', 'IWRAM')}\n${storeWord('REG_DMA3CNT_L', '$84000010')}`],
        ['a BIOS copy', 'ldr r0, =overlay | mov r1, #IWRAM | mov r2, #16 | swi $C0000'],
    ])('after %s', (_, overwrite) => {
        const source = [installRoutine(1), repeat('before', 5000, CALL_IWRAM), overwrite, repeat('after', 5000, CALL_IWRAM)].join('\n');
        const core = expectSameStates(buildProgram(source, `overlay: dd ${ADD_TO_R4 + 2}, ${BX_LR} | ds 64`), 5);

        expect(getRegisters(core).r4).toBe(15000);
    });

    test('in an interrupt handler that was translated together with the BIOS', () => {
        const enableLineInterrupts = `${storeHalfword('REG_DISPSTAT', 0x10)}\n${enableInterrupts(2)}\n${storeWord('IRQ_HANDLER_POINTER', 'IWRAM')}`;
        const source = `ldr r0, =handler | mov r1, #IWRAM | mov r2, #8 | swi $C0000 | ${enableLineInterrupts}
            ${repeat('before', 6000, 'swi $20000')}
            ${storeWord('IWRAM', ADD_TO_R4 + 2)} | mov r4, #0
            ${repeat('after', 100, 'swi $20000')} | mov r9, r4`;
        const handler = 'handler: add r4, r4, #1 | add r0, r0, #$200 | mov r1, #2 | strh r1, [r0, #2] | bx lr | ds 16';

        expect(getRegisters(expectSameStates(buildProgram(source, handler), 30)).r9).toBe(200);
    });

    test('when translated code patches a routine before every call', () => {
        const source = `${installRoutine(1)}\n${repeat('patch', 256 * 40, `strb r5, [r6] | ${CALL_IWRAM}`)}`;

        expect(getRegisters(expectSameStates(buildProgram(source), 6)).r4).toBe((40 * 255 * 256) / 2);
    });

    test('only after an opcode that is already in the pipeline has run', () => {
        const source = `ldr r0, =routine | mov r1, #IWRAM | mov r2, #8 | swi $C0000 | ${repeat('again', 8000, `and r0, r5, #1 | ${CALL_IWRAM}`)}`;
        const core = expectSameStates(buildProgram(source, 'routine: strb r0, [pc] | mov r1, r1 | add r4, r4, #0 | bx lr | ds 16'), 5);

        expect(getRegisters(core).r4).toBe(3999);
    });

    test('after a ROM patch', () => {
        const core = runFrames(
            loadCore(buildProgram('b again | org $08000100 | value: dd 1 | again: ldr r4, value | add r5, r5, #1 | b again'), {translate: true}),
            3,
        );

        expect(core.inspect().translatedRegionCount).toBeGreaterThan(0);

        core.cheatTarget.getRom()[0x100] = 2;
        core.cheatTarget.handleRomChanged(0x100, 1);

        expect(getRegisters(runFrames(core, 1)).r4).toBe(2);
    });
});

describe.each([false, true])('with translate %s', (translate) => {
    const runSource = (source) => getRegisters(runFrames(loadCore(buildProgram(source), {translate}), 1));

    test.each([
        ['across the end of an IWRAM mirror', 0x03007ffc],
        ['from the last mirror of EWRAM into IWRAM', 0x02fffffc],
        ['in VRAM', 0x06000100],
    ])('code runs %s', (_, address) => {
        const stores = [ADD_TO_R4 + 1, ADD_TO_R4 + 2, ADD_TO_R4 + 4, BX_LR].map((opcode, index) => storeWord(address + index * 4, opcode));

        expect(runSource(`${stores.join('\n')} | ldr r0, =${address} | mov lr, pc | bx r0`).r4).toBe(7);
    });

    test.each([
        ['a word', storeWord('REG_IE', '$FFFF1234')],
        ['a halfword', storeHalfword('REG_IE', '$1234')],
        ['bytes', 'ldr r6, =REG_IE | mov r7, #$34 | strb r7, [r6] | mov r7, #$12 | strb r7, [r6, #1]'],
    ])('IE can be written as %s', (_, store) => {
        expect(runSource(`${store} | ldr r0, [r6] | ldrh r1, [r6] | ldrb r2, [r6, #1]`)).toMatchObject({r0: 0x1234, r1: 0x1234, r2: 0x12});
    });
});

test('a load that was aligned when it was translated rotates at a misaligned address', () => {
    const source = `${storeWord('IWRAM', '$11223344')} | ${repeat('again', 30000, 'cmp r5, #1 | addeq r6, r6, #1 | ldr r4, [r6]')}`;

    expect(getRegisters(expectSameStates(buildProgram(source), 8)).r4).toBe(0x44112233);
});

test('translated code follows a change of wait states', () => {
    expectSameStates(buildProgram(`ldr r6, =REG_WAITCNT | again: add r4, r4, #1 | mov r0, r4, lsr #7 | and r0, r0, #$1C | strh r0, [r6] | b again`), 6);
});

describe('loading a state', () => {
    const createRunningCore = () =>
        runFrames(
            loadCore(buildProgram(`${installRoutine(1)} | again: mov r4, #0 | ${CALL_IWRAM} | mov r5, r4 | add r3, r3, #1 | b again`), {translate: true}),
            4,
        );

    test('keeps the translated code', () => {
        const core = createRunningCore();
        const regionCount = core.inspect().translatedRegionCount;

        core.loadState(core.saveState());

        expect(regionCount).toBeGreaterThan(0);
        expect(core.inspect().translatedRegionCount).toBe(regionCount);
    });

    test('runs the code that the state holds', () => {
        const core = createRunningCore();
        const state = core.saveState();

        core.cheatTarget.write(0x03000000, ADD_TO_R4 + 2, 4);
        expect(getRegisters(runFrames(core, 4)).r5).toBe(2);

        core.loadState(state);
        expect(getRegisters(runFrames(core, 1)).r5).toBe(1);
    });
});

describe('translating in steps', () => {
    const DEFERRED = {...SILENT, optimize: false};
    const ROUTINE_LOOP = buildProgram(`${installRoutine(1)} | again: mov r4, #0 | ${CALL_IWRAM} | mov r5, r4 | add r3, r3, #1 | b again`);
    const LITERAL_LOOP = buildProgram(`b again | org $08000100 | value: dd 1 | again: ldr r4, value | ${'add r5, r5, r4 | '.repeat(40)} b again`);

    const translatingCore = loadCore(ROUTINE_LOOP, {translate: true});
    const interpretingCore = loadCore(ROUTINE_LOOP);

    const startDeferred = (rom, core = translatingCore) => {
        core.load(rom);
        core.runFrame(DEFERRED);
        core.runFrame(DEFERRED);

        return core;
    };

    /** Returns the number of steps after which more were pending. */
    const runSteps = (core, maxCount = Infinity) => {
        let count = 0;

        while (count < maxCount && core.optimize()) {
            count++;
        }

        return count;
    };

    test('a frame with optimize off translates nothing', () => {
        expect(startDeferred(ROUTINE_LOOP).inspect().translatedRegionCount).toBe(0);
    });

    test('optimize translates the hot code and leaves the state alone', () => {
        const core = startDeferred(ROUTINE_LOOP);

        expect(runSteps(core)).toBeGreaterThan(1);
        expect(core.inspect().translatedRegionCount).toBeGreaterThan(0);
        expect(listStateDifferences(core, startDeferred(ROUTINE_LOOP, interpretingCore))).toEqual([]);
    });

    test('code that fills the frame is urgent', () => {
        const core = startDeferred(ROUTINE_LOOP);

        for (let stepCount = 0; stepCount < 100; stepCount++) {
            core.optimize({onlyIfUrgent: true});
        }

        expect(core.inspect().translatedRegionCount).toBeGreaterThan(0);
    });

    const patchRom = ({cheatTarget}) => {
        cheatTarget.getRom()[0x100] = 2;
        cheatTarget.handleRomChanged(0x100, 1);
    };

    test.each([
        ['a write to the code', ROUTINE_LOOP, (core) => core.cheatTarget.write(0x03000000, ADD_TO_R4 + 2, 4)],
        ['a change of wait states', LITERAL_LOOP, (core) => core.cheatTarget.write(0x04000204, 0x14, 2)],
        ['a ROM patch', LITERAL_LOOP, patchRom],
        ['loading another game', LITERAL_LOOP, (core) => core.load(ROUTINE_LOOP)],
    ])('%s takes effect after any step', (_, rom, change) => {
        for (let stepCount = runSteps(startDeferred(rom)); stepCount > 0; stepCount--) {
            const [translated, interpreted] = [translatingCore, interpretingCore].map((core) => {
                startDeferred(rom, core);
                runSteps(core, stepCount);
                change(core);
                core.runCycles(1000, DEFERRED);
                runSteps(core);
                core.runCycles(5000, DEFERRED);

                return core;
            });

            expect(listStateDifferences(translated, interpreted)).toEqual([]);
        }
    });
});

describe('the interpreter takes over', () => {
    const {WebAssembly: engine} = globalThis;
    const refuseModule = jest.fn(() => {
        throw new RangeError('The module is too large');
    });

    afterEach(() => {
        globalThis.WebAssembly = engine;
        refuseModule.mockClear();
    });

    const countTo = (count, afterLoad) => {
        const core = loadCore(buildProgram(`b count | org $08000100 | count: ${repeat('again', count, 'add r4, r4, #1')}`), {translate: true});

        afterLoad?.();

        return {count: getRegisters(runFrames(core, 3)).r4, regionCount: core.inspect().translatedRegionCount};
    };

    test('where there is no WebAssembly', () => {
        globalThis.WebAssembly = undefined;

        expect(countTo(10000)).toEqual({count: 10000, regionCount: 0});
    });

    test('when the engine refuses the interpreter', () => {
        globalThis.WebAssembly = {Memory: engine.Memory, Table: engine.Table, Module: engine.Module, Instance: refuseModule};

        expect(countTo(10000)).toEqual({count: 10000, regionCount: 0});
    });

    test('when the engine refuses a module', () => {
        const breakEngine = () => {
            globalThis.WebAssembly = {Module: refuseModule, Instance: engine.Instance};
        };

        expect(countTo(10000, breakEngine)).toEqual({count: 10000, regionCount: 0});
        expect(refuseModule).toHaveBeenCalledTimes(1);
    });
});
