import {defineArrayPart} from '../../shared/machineState.js';
import {selectByteLanes} from './memory.js';
import {IO_SIZE} from './memoryMap.js';

/** The `io` view holds each register's stored value, indexed by half its offset. */
export const IO_STATE_PARTS = {io: defineArrayPart(Uint16Array, IO_SIZE / 2)};

/** What a device's `readRegister` returns for a write-only or unused register, which reads as open bus. */
export const UNREADABLE = -1;

export const MEMORY_CONTROL = 0x800;

/** Only the memory control register is mirrored, every 64 KiB. */
const getOffset = (address, byteCount) => address & ((address & 0xfffc) === MEMORY_CONTROL ? 0xffff : 0xffffff) & -byteCount;

/**
 * Routes accesses to the devices' 16-bit registers. A device has `registerRanges`, a list of `[firstOffset, lastOffset]`,
 * `readRegister(offset)` and `writeRegister(offset, value, writtenBits)`. After a byte write, the other byte of `value` is the stored one.
 * A device that depends on the width of a write has `writeSized(offset, value, byteCount)` instead.
 */
export const createIo = ({io}, {scheduler, stability, readOpenBus}) => {
    const devices = new Array(IO_SIZE / 2).fill(null);

    const findDevice = (offset) => (offset < IO_SIZE ? devices[offset >> 1] : null);

    const readHalfword = (offset) => {
        const device = findDevice(offset);
        const value = device === null ? UNREADABLE : device.readRegister(offset);

        return value === UNREADABLE ? selectByteLanes(readOpenBus(), offset, 2) : value;
    };

    const writeBits = (offset, value, writtenBits) =>
        findDevice(offset)?.writeRegister(offset, (io[offset >> 1] & ~writtenBits) | (value & writtenBits), writtenBits);

    return {
        attachDevice: ({registerRanges, readRegister, writeRegister = null, writeSized = null}) => {
            for (const [firstOffset, lastOffset] of registerRanges) {
                devices.fill({readRegister, writeRegister, writeSized}, firstOffset >> 1, (lastOffset >> 1) + 1);
            }
        },

        read: (address, byteCount) => {
            const offset = getOffset(address, byteCount);

            scheduler.runDueEvents();

            const halfword = readHalfword(offset & ~1);

            if (byteCount === 4) {
                return halfword | (readHalfword(offset + 2) << 16);
            }

            return byteCount === 2 ? halfword : (halfword >> ((offset & 1) * 8)) & 0xff;
        },

        write: (address, value, byteCount) => {
            const offset = getOffset(address, byteCount);
            const device = findDevice(offset);

            scheduler.runDueEvents();
            stability.markChanged();

            if (device !== null && device.writeSized !== null) {
                device.writeSized(offset, value, byteCount);
            } else {
                const isByte = byteCount === 1;

                writeBits(offset & ~1, isByte ? (value & 0xff) * 0x0101 : value, isByte ? 0xff << ((offset & 1) * 8) : 0xffff);

                if (byteCount === 4) {
                    writeBits(offset + 2, value >>> 16, 0xffff);
                }
            }
        },
    };
};
