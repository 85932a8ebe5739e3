const SINE_FRACTION_BITS = 14;
const ANGLE_STEPS = 256;
const SINES = Int16Array.from({length: ANGLE_STEPS}, (_, step) => Math.sin((2 * Math.PI * step) / ANGLE_STEPS) * (1 << SINE_FRACTION_BITS));

const BACKGROUND_SOURCE = Object.freeze({TEXTURE_X: 0, TEXTURE_Y: 4, SCREEN_X: 8, SCREEN_Y: 10, TRANSFORM: 12, BYTE_LENGTH: 20});
const BACKGROUND_DESTINATION = Object.freeze({START_X: 8, START_Y: 12, BYTE_LENGTH: 16});
const TRANSFORM = Object.freeze({SCALE_X: 0, SCALE_Y: 2, ANGLE: 4, BYTE_LENGTH: 8});

// More entries than this fit in no writable memory, so a larger count is garbage.
const MAX_ENTRY_COUNT = 0x8000;

// Estimates for one entry, without data accesses.
const BACKGROUND_ENTRY_CYCLES = 65;
const SPRITE_ENTRY_CYCLES = 42;

/** BgAffineSet and ObjAffineSet: r0 is the source, r1 the destination and r2 the entry count. */
export const createAffineCalls = (registers, bus) => {
    // PA, PB, PC and PD.
    const matrix = new Int32Array(4);

    const readSigned16 = (address) => (bus.read16(address | 0) << 16) >> 16;

    const getEntryCount = () => Math.min(Math.max(registers[2], 0), MAX_ENTRY_COUNT);

    const getAccessCycles = (readCount, writeCount) =>
        readCount * bus.getAccessCycles(registers[0], 2, false) + writeCount * bus.getAccessCycles(registers[1], 2, false);

    const writeMatrix = (transformAddress, destination, stride) => {
        const scaleX = readSigned16(transformAddress + TRANSFORM.SCALE_X);
        const scaleY = readSigned16(transformAddress + TRANSFORM.SCALE_Y);
        const step = (readSigned16(transformAddress + TRANSFORM.ANGLE) >> 8) & 0xff;
        const sine = SINES[step];
        const cosine = SINES[(step + ANGLE_STEPS / 4) % ANGLE_STEPS];

        matrix[0] = (scaleX * cosine) >> SINE_FRACTION_BITS;
        matrix[1] = -((scaleX * sine) >> SINE_FRACTION_BITS);
        matrix[2] = (scaleY * sine) >> SINE_FRACTION_BITS;
        matrix[3] = (scaleY * cosine) >> SINE_FRACTION_BITS;

        for (let index = 0; index < matrix.length; index++) {
            bus.write16((destination + index * stride) | 0, matrix[index]);
        }
    };

    const setBackgroundMatrices = () => {
        const entryCount = getEntryCount();

        for (let index = 0; index < entryCount; index++) {
            const source = registers[0] + index * BACKGROUND_SOURCE.BYTE_LENGTH;
            const destination = registers[1] + index * BACKGROUND_DESTINATION.BYTE_LENGTH;
            const textureX = bus.read32((source + BACKGROUND_SOURCE.TEXTURE_X) | 0);
            const textureY = bus.read32((source + BACKGROUND_SOURCE.TEXTURE_Y) | 0);
            const screenX = readSigned16(source + BACKGROUND_SOURCE.SCREEN_X);
            const screenY = readSigned16(source + BACKGROUND_SOURCE.SCREEN_Y);

            writeMatrix(source + BACKGROUND_SOURCE.TRANSFORM, destination, 2);
            bus.write32((destination + BACKGROUND_DESTINATION.START_X) | 0, (textureX - matrix[0] * screenX - matrix[1] * screenY) | 0);
            bus.write32((destination + BACKGROUND_DESTINATION.START_Y) | 0, (textureY - matrix[2] * screenX - matrix[3] * screenY) | 0);
        }

        return entryCount * (BACKGROUND_ENTRY_CYCLES + getAccessCycles(7, 6));
    };

    /** r3 is the distance in bytes between the parameters written. */
    const setSpriteMatrices = () => {
        const entryCount = getEntryCount();
        const stride = registers[3];

        for (let index = 0; index < entryCount; index++) {
            writeMatrix(registers[0] + index * TRANSFORM.BYTE_LENGTH, registers[1] + index * matrix.length * stride, stride);
        }

        return entryCount * (SPRITE_ENTRY_CYCLES + getAccessCycles(3, 4));
    };

    return {setBackgroundMatrices, setSpriteMatrices};
};
