import {evaluateExpression} from './expression.js';

/**
 * One pass over a program: its address, symbols and output.
 * The sizing pass has no `finalSymbols`, so it reads a forward reference as NaN and skips value checks.
 */
export class AssemblyPass {
    constructor({origin = 0, constants = {}, binaries = {}}, finalSymbols = null) {
        this.address = origin;
        this.binaries = binaries;
        this.bytes = [];
        this.symbols = new Map(Object.entries(constants));
        this.finalSymbols = finalSymbols;
        this.labelScope = '';
        this.nextRamAddress = null;
        // Set only inside a `ram` block.
        this.suspendedRomAddress = null;
    }

    get isInRamBlock() {
        return this.suspendedRomAddress !== null;
    }

    qualifyName(name) {
        return name.startsWith('.') ? this.labelScope + name : name;
    }

    defineSymbol(name, value) {
        if (this.symbols.has(name)) {
            throw new Error(`Duplicate symbol "${name}"`);
        }

        this.symbols.set(name, value);
    }

    defineLabel(name) {
        if (!name.startsWith('.')) {
            this.labelScope = name;
        }

        this.defineSymbol(this.qualifyName(name), this.address);
    }

    resolveSymbol(name) {
        const qualifiedName = this.qualifyName(name);
        const value = name === '@' ? this.address : (this.symbols.get(qualifiedName) ?? this.finalSymbols?.get(qualifiedName) ?? NaN);

        this.checkValue(!Number.isNaN(value), `Undefined symbol "${qualifiedName}"`);

        return value;
    }

    evaluate(text = '') {
        return evaluateExpression(text, (name) => this.resolveSymbol(name));
    }

    /** Evaluates a constant, size or address. Later symbols depend on these, so a forward reference is an error. */
    evaluateNow(text) {
        return evaluateExpression(text ?? '', (name) => {
            const value = this.resolveSymbol(name);

            if (Number.isNaN(value)) {
                throw new Error(`Symbol "${name}" must be defined before this line`);
            }

            return value;
        });
    }

    checkValue(isValid, message) {
        if (!isValid && this.finalSymbols) {
            throw new Error(message);
        }
    }

    checkRange(value, minimum, maximum, step = 1) {
        this.checkValue(value >= minimum && value <= maximum, `Value ${value} is outside ${minimum}..${maximum}`);
        this.checkValue(value % step === 0, `Value ${value} is not a multiple of ${step}`);

        return value;
    }

    /** Encodes `value / step` as an unsigned field of `bitCount` bits. */
    encodeUnsigned(value, bitCount, step = 1) {
        return this.checkRange(value, 0, (2 ** bitCount - 1) * step, step) / step;
    }

    /** Encodes `value / step` as a two's complement field of `bitCount` bits. */
    encodeSigned(value, bitCount, step = 1) {
        const limit = 2 ** (bitCount - 1) * step;

        return (this.checkRange(value, -limit, limit - step, step) / step) & (2 ** bitCount - 1);
    }

    /** Emits a signed or unsigned integer, little-endian. */
    emit(value, byteLength = 1) {
        if (this.isInRamBlock) {
            throw new Error('A ram block can only reserve space');
        }

        this.checkRange(value, -(256 ** byteLength / 2), 256 ** byteLength - 1);

        for (let index = 0; index < byteLength; index++) {
            this.bytes.push((value >> (index * 8)) & 0xff);
        }

        this.address += byteLength;
    }

    reserve(byteLength, fillValue = 0) {
        if (byteLength < 0) {
            throw new Error(`Cannot move the address back by ${-byteLength} bytes`);
        }

        if (this.isInRamBlock) {
            this.address += byteLength;

            return;
        }

        for (let index = 0; index < byteLength; index++) {
            this.emit(fillValue);
        }
    }

    align(alignment) {
        this.reserve((alignment - (this.address % alignment)) % alignment);
    }
}
