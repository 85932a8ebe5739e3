import {COUNTING_HANDLER, SILENT, buildProgram, enableInterrupts, getRegisters, loadCore, storeHalfword, storeWord} from './coreHarness.js';

const SIOCNT = {INTERNAL_CLOCK: 0x0001, FASTEST_BAUD_RATE: 0x0003, START: 0x0080, WORD: 0x1000, MULTIPLAYER: 0x2000, IRQ: 0x4000};

/** After the transfer's interrupt, r0 and r1 hold SIOMULTI0 to SIOMULTI3, r2 SIOCNT and r3 SIODATA8. */
const createSender = (value, control) =>
    loadCore(
        buildProgram(
            `${enableInterrupts('$80')}
            ${storeHalfword('REG_SIOCNT', control)}
            ${storeWord('$04000120', value)}
            ${storeHalfword('$0400012A', value & 0xffff)}
            mov r0, #${control & SIOCNT.INTERNAL_CLOCK ? 100 : 1} | delay: subs r0, r0, #1 | bne delay
            ${storeHalfword('REG_SIOCNT', control | SIOCNT.START | SIOCNT.IRQ)}
            mov r1, #$80 | swi $40000
            ldr r0, [r6, #-8] | ldr r1, [r6, #-4] | ldrh r2, [r6] | ldrb r3, [r6, #2]`,
            COUNTING_HANDLER,
        ),
    );

const runLinked = (parent, child) => {
    const parentPort = parent.setLinkPeer({...child.setLinkPeer(null), isChild: false});

    child.setLinkPeer({...parentPort, isChild: true});

    for (let slice = 0; slice < 100; slice++) {
        parent.runCycles(256, SILENT);
        child.runCycles(256, SILENT);
    }

    return [parent, child].map(getRegisters);
};

test('an unplugged port receives all ones', () => {
    const core = createSender(0x12, SIOCNT.INTERNAL_CLOCK);

    core.runFrame(SILENT);

    expect(getRegisters(core).r3).toBe(0xff);
});

test('an externally clocked transfer waits for the clock', () => {
    const core = createSender(0x12, 0);

    core.runFrame(SILENT);

    expect(getRegisters(core).r8).toBe(0);
    expect(core.setLinkPeer(null).isReady()).toBe(true);
});

test('two machines swap bytes', () => {
    expect(runLinked(createSender(0x12, SIOCNT.INTERNAL_CLOCK), createSender(0x34, 0))).toMatchObject([{r3: 0x34}, {r3: 0x12}]);
});

test('two machines swap words', () => {
    const registers = runLinked(createSender(0x89abcdef, SIOCNT.WORD | SIOCNT.INTERNAL_CLOCK), createSender(0xf1234567, SIOCNT.WORD));

    expect(registers).toMatchObject([{r0: 0xf1234567}, {r0: 0x89abcdef}]);
});

describe('multiplayer mode', () => {
    const control = SIOCNT.MULTIPLAYER | SIOCNT.FASTEST_BAUD_RATE;
    const runPlayers = () => runLinked(createSender(0x1111, control), createSender(0x9222, control));

    test('both machines receive both values', () => {
        const expected = {r0: 0x92221111, r1: 0xffffffff};

        expect(runPlayers()).toMatchObject([expected, expected]);
    });

    test('the cable decides the player ids', () => {
        expect(runPlayers().map(({r2}) => (r2 >> 4) & 3)).toEqual([0, 1]);
    });
});

describe('a peer without a reply', () => {
    const createWaitingCore = () => {
        const core = createSender(0x12, SIOCNT.INTERNAL_CLOCK);
        const exchange = jest.fn(() => null);

        core.setLinkPeer({exchange});
        core.runFrame(SILENT);

        return {core, exchange};
    };

    test('stops time', () => {
        expect(createWaitingCore().core.runFrame(SILENT)).toMatchObject({waiting: true, frameEnded: false, cyclesRun: 0});
    });

    test('is asked again until it replies', () => {
        const {core, exchange} = createWaitingCore();

        exchange.mockReturnValue(0x56);
        core.runFrame(SILENT);

        expect(exchange.mock.calls).toEqual([
            [0x12, 8],
            [0x12, 8],
        ]);
        expect(getRegisters(core).r3).toBe(0x56);
    });

    test('releases the machine when unplugged', () => {
        const {core} = createWaitingCore();

        core.setLinkPeer(null);

        expect(core.runFrame(SILENT)).toMatchObject({waiting: false, frameEnded: true});
    });
});
