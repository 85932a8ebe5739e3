import {BUTTON} from '../../src/lib/controls/buttons.js';
import {LINK_MODE} from '../../src/lib/link/linkSession.js';
import {buildDemo} from '../support/demoCartridges.js';
import {simulateLink} from './linkSimulator.js';

const holdButtons = (simulation, deviceIndex, buttonMask, tickCount) => {
    simulation.devices[deviceIndex].buttonMask = buttonMask;
    simulation.runTicks(tickCount);
    simulation.devices[deviceIndex].buttonMask = 0;
};

describe.each(['coin-duel', 'dusk-duel'])('%s', (cartridgeId) => {
    const cartridge = buildDemo(cartridgeId);
    const {symbols} = cartridge;

    const startMatch = (mode, options) => {
        const simulation = simulateLink(mode, [cartridge, cartridge], options);

        simulation.runTicks(40);
        holdButtons(simulation, 0, BUTTON.START, 20);
        simulation.runTicks(30);

        return simulation;
    };

    test.each(Object.values(LINK_MODE))("the guest's hero moves alike on both machines in %s mode", (mode) => {
        const simulation = startMatch(mode);

        holdButtons(simulation, 1, BUTTON.LEFT, 40);
        simulation.runTicks(60);

        const [hostX, guestX] = simulation.readVariables('secondX');

        expect(hostX).toBeLessThan(symbols.MAX_X - symbols.START_X);
        expect(guestX).toBe(hostX);
    });

    test('the first to five coins wins on both machines', () => {
        const simulation = startMatch(LINK_MODE.TRANSFER, {maxDelayMs: 0});
        const {readVariable} = simulation.devices[0];

        for (let step = 0; step < 400 && readVariable('firstScore') < symbols.WINNING_SCORE; step++) {
            const [coinX, coinY] = cartridge.rom.subarray((symbols.coinPositions & 0xffffff) + readVariable('firstScore') * 2);

            holdButtons(
                simulation,
                0,
                (coinX > readVariable('firstX') ? BUTTON.RIGHT : BUTTON.LEFT) | (coinY > readVariable('firstY') ? BUTTON.DOWN : BUTTON.UP),
                3,
            );
        }

        simulation.runTicks(10);

        expect(simulation.readVariables('message', 2)).toEqual([symbols.firstWinMessage & 0xffff, symbols.firstWinMessage & 0xffff]);
    });
});
