import fc from 'fast-check';
import {BIOS_CALL} from '../../../../modules/cores/gba/bios/calls/index.js';
import {DESTINATION, SOURCE, createBios} from './fixtures.js';

const bios = createBios();

const computeResult = (number, ...parameters) => {
    bios.runCall(number, ...parameters);

    return bios.registers[0];
};

test.each([
    [-1234, 10, [-123, -4, 123]],
    [7, -2, [-3, 1, 3]],
    [-0x80000000, -1, [-0x80000000, 0, -0x80000000]],
    [0, 0, [1, 0, 1]],
    [-5, 0, [-1, -5, 1]],
])('Div of %i by %i gives the quotient, the remainder and the magnitude', (numerator, denominator, expected) => {
    bios.runCall(BIOS_CALL.DIV, numerator, denominator);

    expect([0, 1, 3].map((index) => bios.registers[index])).toEqual(expected);
});

test('Div takes 13 cycles for each bit of the quotient', () => {
    expect(bios.runCall(BIOS_CALL.DIV, 0x400, 1) - bios.runCall(BIOS_CALL.DIV, 1, 1)).toBe(130);
});

test('DivArm takes the denominator first', () => {
    expect(computeResult(BIOS_CALL.DIV_ARM, 10, 1234)).toBe(123);
});

test('Sqrt rounds down for every unsigned input', () => {
    fc.assert(
        fc.property(fc.integer({min: 0, max: 0xffffffff}), (square) => {
            expect(computeResult(BIOS_CALL.SQRT, square)).toBe(Math.floor(Math.sqrt(square)));
        }),
        {seed: 1, numRuns: 2000, examples: [[0], [1], [2], [3], [0xfffe0001], [0xffffffff]]},
    );
});

test.each([
    [0, 0],
    [0x2000, 0x12e4],
    [0x4000, 0x2000],
    [-0x4000, -0x2000],
])('ArcTan of %i is %i', (tangent, expected) => {
    expect(computeResult(BIOS_CALL.ARC_TAN, tangent)).toBe(expected);
});

test('ArcTan2 is within 3 units of the true angle all around the circle', () => {
    for (let angle = 0; angle < 0x10000; angle += 0x100) {
        const [x, y] = [Math.cos, Math.sin].map((getComponent) => Math.round(getComponent((angle * Math.PI) / 0x8000) * 0x4000));

        expect(Math.abs(computeResult(BIOS_CALL.ARC_TAN_2, x, y) - angle)).toBeLessThanOrEqual(3);
    }
});

test('GetBiosChecksum returns the value of an Advance', () => {
    expect(computeResult(BIOS_CALL.GET_BIOS_CHECKSUM) >>> 0).toBe(0xbaae187f);
});

test('ObjAffineSet scales and rotates each entry', () => {
    bios.writeHalfwords(SOURCE, [0x200, 0x80, 0x4000, 0, 0x100, 0x100, 0x20ff, 0]);
    bios.runCall(BIOS_CALL.OBJ_AFFINE_SET, SOURCE, DESTINATION, 2, 2);

    expect(bios.readSignedHalfwords(DESTINATION, 8)).toEqual([0, -0x200, 0x80, 0, 181, -181, 181, 181]);
});

test('ObjAffineSet with a stride of 8 leaves the attributes between parameters', () => {
    bios.writeHalfwords(SOURCE, [0x100, 0x200, 0]);
    bios.writeHalfwords(DESTINATION, Array(13).fill(7));
    bios.runCall(BIOS_CALL.OBJ_AFFINE_SET, SOURCE, DESTINATION, 1, 8);

    expect(bios.readSignedHalfwords(DESTINATION, 13)).toEqual([0x100, 7, 7, 7, 0, 7, 7, 7, 0, 7, 7, 7, 0x200]);
});

test('BgAffineSet puts the texture center at the screen center', () => {
    bios.writeHalfwords(SOURCE + 20, [64 << 8, 0, 32 << 8, 0, 120, 80, 0x100, 0x100, 0x4000]);
    bios.runCall(BIOS_CALL.BG_AFFINE_SET, SOURCE, DESTINATION, 2);

    expect(bios.readSignedHalfwords(DESTINATION + 16, 4)).toEqual([0, -0x100, 0x100, 0]);
    expect([bios.bus.read32(DESTINATION + 24), bios.bus.read32(DESTINATION + 28)]).toEqual([(64 + 80) << 8, (32 - 120) << 8]);
});
