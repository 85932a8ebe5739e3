import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {IO_START, REGION, ROM_START} from '../bus/memoryMap.js';
import {CHANNEL_REGISTER, CONTROL, getRegisterIndex} from '../dma/registers.js';

/** The length of the random data that follows each address from `drawDataAddress`. */
export const DATA_SIZE = 0x1000;

const IWRAM_START = REGION.IWRAM << 24;

/** A call of the BIOS's Halt, and a branch back to it. */
const HALT_PROGRAM = [0xef020000, 0xeafffffd];
const DATA_OFFSET = 0x100;

/** As a tile row, a word is empty, partly transparent or opaque. */
const DATA_MASKS = [0, 0x00ff00ff, ~0, ~0];
const DMA_START_CYCLES = 16;
const SILENT = {video: false, audio: false};

/** Loads a ROM of random data that only halts, and returns the random draws and bus accesses that stand in for a game. */
export const createDriver = ({load, runCycles, read, write}) => {
    const generator = xoroshiro128plus(1);

    const drawInteger = (limit) => (generator.next() >>> 8) % limit;
    const drawBits = (mask) => generator.next() & mask;
    const drawItem = (items) => items[drawInteger(items.length)];
    const drawRomAddress = () => ROM_START + DATA_OFFSET + drawInteger((DATA_SIZE - DATA_OFFSET) / 4) * 4;
    const drawDataAddress = () => drawItem([drawRomAddress(), IWRAM_START]);

    const readRegister = (offset) => read(IO_START + offset, 2);
    const writeRegister = (offset, value, byteCount = 2) => write(IO_START + offset, value, byteCount);

    const stopDma = (channel) => writeRegister(getRegisterIndex(channel, CHANNEL_REGISTER.CONTROL) * 2, 0);

    const startDma = (channel, source, destination, count, control) => {
        stopDma(channel);
        writeRegister(getRegisterIndex(channel, CHANNEL_REGISTER.SOURCE) * 2, source, 4);
        writeRegister(getRegisterIndex(channel, CHANNEL_REGISTER.DESTINATION) * 2, destination, 4);
        writeRegister(getRegisterIndex(channel, CHANNEL_REGISTER.COUNT) * 2, count | ((control | CONTROL.ENABLE) << 16), 4);
    };

    /** Returns when the copy is complete. */
    const copyData = (destination, byteCount) => {
        startDma(3, drawRomAddress(), destination, byteCount / 4, CONTROL.WORD_SIZED);
        runCycles(DMA_START_CYCLES, SILENT);
    };

    const romWords = new Int32Array((2 * DATA_SIZE) / 4).map(() => drawBits(drawItem(DATA_MASKS)));

    romWords.set(HALT_PROGRAM);
    load(new Uint8Array(romWords.buffer));
    copyData(IWRAM_START, DATA_SIZE);

    return {drawInteger, drawBits, drawItem, drawDataAddress, write, readRegister, writeRegister, startDma, stopDma, copyData};
};
