import {buildGbaRom} from '../../../../dev/cartridges/gba/rom.js';
import {createGbaCore} from '../../../../modules/cores/gba/index.js';

const EWRAM = 0x02000000;
const EEPROM = 0x0d000000;

const runProgram = (source, options) => {
    const core = createGbaCore({now: () => 0});

    core.load(buildGbaRom({source: `${source}\nidle: swi $20000\nb idle`, ...options}).rom);

    return {core, frame: core.runFrame()};
};

const createDmaTransfer = (source, destination, halfwordCount) => `
    ldr r0, =REG_DMA3SAD
    ldr r1, =${source}
    ldr r2, =${destination}
    ldr r3, =$80000000 + ${halfwordCount}
    stmia r0, {r1-r3}
    mov r0, r0
`;

/** The bits go through RAM, since ROM and EEPROM share one address latch. */
const createEepromRequest = (label, bitCount) => createDmaTransfer(label, EWRAM, bitCount) + createDmaTransfer(EWRAM, EEPROM, bitCount);

test.each([
    [512, '000001'],
    [8192, '00000000000001'],
])('a program writes and reads a %i-byte EEPROM by DMA', (byteLength, address) => {
    const data = '10100101'.repeat(8);
    const [writeRequest, readRequest] = [`10${address}${data}0`, `11${address}0`];
    const source = `
        b start
        writeRequest: dw ${[...writeRequest]}
        readRequest: dw ${[...readRequest]}
        start:
        ${createEepromRequest('writeRequest', writeRequest.length)}
        poll: ldrh r0, [r2]
        tst r0, #1
        beq poll
        ${createEepromRequest('readRequest', readRequest.length)}
        ${createDmaTransfer(EEPROM, EWRAM, 68)}
    `;
    const {core, frame} = runProgram(source, {saveMarker: 'EEPROM_V124'});
    const reply = Array.from(data, (_, index) => core.inspect().peek(EWRAM + (4 + index) * 2) & 1).join('');

    expect([reply, frame.batteryChanged, core.batterySave().length, core.batterySave()[8]]).toEqual([data, true, byteLength, 0xa5]);
});

test('a program drives the motor and reads the port back', () => {
    const {core, frame} = runProgram(`
        ldr r0, =$080000C4
        mov r1, #1
        strh r1, [r0, #4]
        mov r1, #8
        strh r1, [r0, #2]
        strh r1, [r0]
        ldrh r1, [r0]
        mov r0, #EWRAM
        strh r1, [r0]
    `);

    expect([frame.rumble, core.inspect().peek(EWRAM)]).toEqual([true, 8]);
});
