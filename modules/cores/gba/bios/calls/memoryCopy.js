import {fillWords, getBurstCycles, isProtectedRange} from './memoryAccess.js';

const COUNT_MASK = 0x001fffff;
const FILL = 0x01000000;
const WORD_UNITS = 0x04000000;
const BURST_BYTES = 32;

// Loop overheads, without data accesses. CpuFastSet's copy is fitted to a hardware measurement; the others are estimates.
const SETUP_CYCLES = 49;
const UNIT_COPY_CYCLES = 8;
const UNIT_FILL_CYCLES = 6;
const BURST_COPY_CYCLES = 7;
const BURST_FILL_CYCLES = 5;

/** CpuSet and CpuFastSet: r0 is the source, r1 the destination and r2 the count and mode. */
export const createMemoryCopyCalls = (registers, bus) => {
    const burstWords = new Int32Array(BURST_BYTES / 4);

    /** A misaligned LDRH rotates the halfword, which leaves its high byte. */
    const loadHalfword = (address) => bus.read16(address) >> ((address & 1) * 8);

    /** A destination just above the source must repeat the data, which a block copy would not do. */
    const tryBlockCopy = (source, destination, byteLength, alignmentMask) =>
        ((source | destination) & alignmentMask) === 0 && (destination - source) >>> 0 >= byteLength && bus.copyBlock?.(source, destination, byteLength);

    const tryBlockFill = (destination, halfword, byteLength) =>
        ((destination | byteLength) & 3) === 0 && bus.fillBlock?.(destination, halfword | (halfword << 16), byteLength);

    const transferHalfwords = (source, destination, byteLength, isFill) => {
        const fillValue = isFill ? loadHalfword(source) : 0;

        if (isFill ? tryBlockFill(destination, fillValue, byteLength) : tryBlockCopy(source, destination, byteLength, 1)) {
            return;
        }

        for (let offset = 0; offset < byteLength; offset += 2) {
            bus.write16((destination + offset) | 0, isFill ? fillValue : loadHalfword((source + offset) | 0));
        }
    };

    const copyWords = (source, destination, byteLength, wordsPerBurst) => {
        for (let offset = 0; offset < byteLength; offset += wordsPerBurst * 4) {
            for (let index = 0; index < wordsPerBurst; index++) {
                burstWords[index] = bus.read32((source + offset + index * 4) | 0);
            }

            for (let index = 0; index < wordsPerBurst; index++) {
                bus.write32((destination + offset + index * 4) | 0, burstWords[index]);
            }
        }
    };

    /** Word transfers use LDMIA and STMIA with write-back, which leaves r0 and r1 past the data. */
    const transferWords = (source, destination, byteLength, isFill, wordsPerBurst) => {
        if (isFill) {
            fillWords(bus, destination, bus.read32(source), byteLength);
        } else if (!tryBlockCopy(source, destination, byteLength, 3)) {
            copyWords(source, destination, byteLength, wordsPerBurst);
        }

        registers[0] = isFill ? source : source + byteLength;
        registers[1] = destination + byteLength;
    };

    const transferUnits = () => {
        const source = registers[0];
        const destination = registers[1];
        const unitCount = registers[2] & COUNT_MASK;
        const unitBytes = registers[2] & WORD_UNITS ? 4 : 2;
        const isFill = (registers[2] & FILL) !== 0;

        if (unitCount === 0 || isProtectedRange(source, unitCount * unitBytes)) {
            return SETUP_CYCLES;
        }

        const loopCycles = isFill ? UNIT_FILL_CYCLES : UNIT_COPY_CYCLES + bus.getAccessCycles(source, unitBytes, false);

        if (unitBytes === 4) {
            transferWords(source, destination, unitCount * unitBytes, isFill, 1);
        } else {
            transferHalfwords(source, destination, unitCount * unitBytes, isFill);
        }

        return SETUP_CYCLES + unitCount * (loopCycles + bus.getAccessCycles(destination, unitBytes, false));
    };

    const transferBursts = () => {
        const source = registers[0];
        const destination = registers[1];
        const burstCount = ((registers[2] & COUNT_MASK) + 7) >> 3;
        const isFill = (registers[2] & FILL) !== 0;

        if (burstCount === 0 || isProtectedRange(source, burstCount * BURST_BYTES)) {
            return SETUP_CYCLES;
        }

        const loopCycles = isFill ? BURST_FILL_CYCLES : BURST_COPY_CYCLES + getBurstCycles(bus, source);

        transferWords(source, destination, burstCount * BURST_BYTES, isFill, burstWords.length);

        return SETUP_CYCLES + burstCount * (loopCycles + getBurstCycles(bus, destination));
    };

    return {transferUnits, transferBursts};
};
