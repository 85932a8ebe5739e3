const emitData = (pass, operands, byteLength) => {
    for (const operand of operands) {
        const text = operand.match(/^"(.*)"$/)?.[1];
        const values = text === undefined ? [pass.evaluate(operand)] : Array.from(text, (character) => character.charCodeAt(0));

        values.forEach((value) => pass.emit(value, byteLength));
    }
};

/** A typed array is emitted at its element size, and a plain array as bytes. */
const includeBinary = (pass, [name]) => {
    const binary = pass.binaries[name];

    if (!binary) {
        throw new Error(`Unknown binary "${name}"`);
    }

    binary.forEach((value) => pass.emit(value, binary.BYTES_PER_ELEMENT));
};

const beginRamBlock = (pass, [addressText]) => {
    if (pass.isInRamBlock) {
        throw new Error('The previous ram block has no endram');
    }

    if (!addressText && pass.nextRamAddress === null) {
        throw new Error('The first ram block needs an address');
    }

    pass.suspendedRomAddress = pass.address;
    pass.address = addressText ? pass.evaluateNow(addressText) : pass.nextRamAddress;
};

const endRamBlock = (pass) => {
    if (!pass.isInRamBlock) {
        throw new Error('No ram block is open');
    }

    pass.nextRamAddress = pass.address;
    pass.address = pass.suspendedRomAddress;
    pass.suspendedRomAddress = null;
};

/** The directives that every instruction set has, as `(pass, operands) => void`. */
export const DIRECTIVES = new Map([
    ['=', (pass, [name, valueText]) => pass.defineSymbol(name, pass.evaluateNow(valueText))],
    ['db', (pass, operands) => emitData(pass, operands, 1)],
    ['dw', (pass, operands) => emitData(pass, operands, 2)],
    ['dd', (pass, operands) => emitData(pass, operands, 4)],
    ['ds', (pass, [lengthText, fillText = '0']) => pass.reserve(pass.evaluateNow(lengthText), pass.evaluate(fillText))],
    ['align', (pass, [alignmentText]) => pass.align(pass.evaluateNow(alignmentText))],
    ['org', (pass, [addressText]) => pass.reserve(pass.evaluateNow(addressText) - pass.address)],
    ['incbin', includeBinary],
    ['ram', beginRamBlock],
    ['endram', endRamBlock],
]);
