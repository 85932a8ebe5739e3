import {findFirstDifference, loadProgram} from './harness.js';

const loadTransfer = (value, control) =>
    loadProgram(`ld b, 0 / ld a, ${value} / ldh [rSB], a / ld a, ${control} / ldh [rSC], a / poll: ldh a, [rSC] / rla / jr c, poll / ldh a, [rSB] / ld b, a`);

const getReceived = (core) => core.inspect().registers.b;

describe('link port', () => {
    test('an unplugged cable reads as ones', () => {
        const core = loadTransfer(0x12, 0x81);

        core.runFrame();
        expect(getReceived(core)).toBe(0xff);
    });

    test('no time passes while the peer has no reply', () => {
        const core = loadTransfer(0x12, 0x81);

        core.setLinkPeer({exchange: () => null});
        core.runFrame();
        expect(core.runFrame()).toMatchObject({waiting: true, frameEnded: false, cyclesRun: 0});
    });

    test('a late reply gives the same state as a prompt one', () => {
        const [prompt, late] = [loadTransfer(0x12, 0x81), loadTransfer(0x12, 0x81)];
        const replies = [null, null, 0x34];

        prompt.setLinkPeer({exchange: () => 0x34});
        late.setLinkPeer({exchange: () => replies.shift()});
        prompt.runFrame();
        expect([late.runFrame().waiting, late.runFrame().waiting, late.runFrame().waiting]).toEqual([true, true, false]);
        expect(late.saveState()).toEqual(prompt.saveState());
    });

    test('a waiting machine has the same state whether or not its frame is drawn', () => {
        const source = 'ld b, 0 / delay: dec b / jr nz, delay / ld a, $81 / ldh [rSCY], a / ldh [rSC], a';
        const [drawn, undrawn] = [true, false].map((video) => {
            const core = loadProgram(source);

            core.setLinkPeer({exchange: () => null});
            core.runFrame({video});

            return core.saveState();
        });

        expect(findFirstDifference(undrawn, drawn)).toBe(-1);
    });

    test('unplugging releases a waiting machine', () => {
        const core = loadTransfer(0x12, 0x81);

        core.setLinkPeer({exchange: () => null});
        core.runFrame();
        core.setLinkPeer(null);
        core.runFrame();
        expect(getReceived(core)).toBe(0xff);
    });

    test('a port that the game has not armed ignores the outside clock', () => {
        const port = loadProgram('nop').setLinkPeer(null);

        expect([port.isReady(), port.exchange(0x55)]).toEqual([false, 0xff]);
    });

    test('two interleaved machines swap bytes', () => {
        const [clocked, clocking] = [loadTransfer(0x34, 0x80), loadTransfer(0x12, 0x81)];

        clocking.setLinkPeer(clocked.setLinkPeer(null));

        for (let slice = 0; slice < 20; slice++) {
            clocked.runCycles(456);
            clocking.runCycles(456);
        }

        expect([getReceived(clocked), getReceived(clocking)]).toEqual([0x12, 0x34]);
    });
});
