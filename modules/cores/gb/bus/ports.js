import {io, machine} from '../activeMachine.js';
import * as BUS_REASON from '../constants/busReason.js';
import * as DIRECT_INDEX from '../constants/directIndex.js';
import * as INTERRUPT from '../constants/interrupt.js';
import * as IO from '../constants/io.js';
import * as KEY1 from '../constants/key1.js';
import {OPEN_BUS} from '../constants/memory.js';
import {limitStableTicks} from '../cpu/pollingLoop.js';
import {directMemory} from '../cpu/sharedMemory.js';
import {readDivider} from '../divider.js';
import {startOamDma, syncOamDma} from '../dma/oamDma.js';
import {writeVramDmaAddress, writeVramDmaControl} from '../dma/vramDma.js';
import {runEventsBefore} from '../events.js';
import {writeJoypad} from '../joypad.js';
import {interruptExecution} from '../scheduler.js';
import {syncSerial, writeSerialControl} from '../serial.js';
import {resetDivider} from '../systemClock.js';
import {readTimerCounter, writeTimerControl, writeTimerCounter, writeTimerModulo} from '../timer.js';
import {convertToDots} from '../timing.js';
import {writeDrawingRegister, writeLcdControl, writeWindowY} from '../video/control.js';
import {readPaletteData, writePaletteData} from '../video/memoryAccess.js';
import {writeLineCompare, writeStatSources} from '../video/statInterrupt.js';
import {readLine, readStatus} from '../video/status.js';
import {mapWorkRamPages} from './directAccess.js';

// A port is `{read(machine, time, port), write(machine, value, time, port)}`.

const readStored = (time, port) => io[port];

const readOpenBus = () => OPEN_BUS;

const ignoreWrite = () => {};

const definePort = (write, read = readStored) => ({read, write});

const defineStoredPort = (writableBits) =>
    definePort((value, time, port) => {
        io[port] = (io[port] & ~writableBits) | (value & writableBits);
    });

/** For a value that changes with no event, so that a loop which reads it is never skipped. */
const defineVolatilePort = (write, read) =>
    definePort(write, (time, port) => {
        limitStableTicks(0);

        return read(time, port);
    });

const readSound = (time, port) => machine.sound.readRegister(port, convertToDots(time));

const writeSound = (value, time, port) => machine.sound.writeRegister(port, value, convertToDots(time));

const readSerial = (time, port) => {
    syncSerial(time);

    return io[port];
};

const writeSerialData = (value, time) => {
    syncSerial(time);
    io[IO.SB] = value;
};

const readInterruptFlags = (time) => {
    runEventsBefore(time + machine.timing.interruptSample);

    return io[IO.IF];
};

const writeInterruptFlags = (value, time) => {
    runEventsBefore(time + machine.timing.flagWrite);
    io[IO.IF] = value | ~INTERRUPT.ALL;
    interruptExecution();
};

const writeInterruptEnable = (value) => {
    io[IO.IE] = value;
    interruptExecution();
};

/** The byte that OAM DMA copies in this cycle still comes from the old bank. */
const defineBankPort = (bankBits) =>
    definePort((value, time, port) => {
        syncOamDma(time + machine.timing.cycle);
        io[port] = value | ~bankBits;
        mapWorkRamPages();
    });

const defineRange = (start, end, port) => Object.fromEntries(Array.from({length: end - start}, (_, index) => [start + index, port]));

const MONOCHROME_PORTS = {
    ...defineRange(0, IO.HIGH_RAM, definePort(ignoreWrite, readOpenBus)),
    ...defineRange(IO.SOUND_START, IO.SOUND_END, defineVolatilePort(writeSound, readSound)),
    ...defineRange(IO.HIGH_RAM, IO.IE, defineStoredPort(0xff)),
    [IO.JOYP]: definePort(writeJoypad),
    [IO.SB]: defineVolatilePort(writeSerialData, readSerial),
    [IO.SC]: defineVolatilePort(writeSerialControl, readSerial),
    [IO.DIV]: defineVolatilePort((value, time) => resetDivider(time), readDivider),
    [IO.TIMA]: defineVolatilePort(writeTimerCounter, readTimerCounter),
    [IO.TMA]: definePort(writeTimerModulo),
    [IO.TAC]: definePort(writeTimerControl),
    [IO.IF]: definePort(writeInterruptFlags, readInterruptFlags),
    [IO.LCDC]: definePort(writeLcdControl),
    [IO.STAT]: definePort(writeStatSources, readStatus),
    [IO.SCY]: definePort(writeDrawingRegister),
    [IO.SCX]: definePort(writeDrawingRegister),
    [IO.LY]: definePort(ignoreWrite, readLine),
    [IO.LYC]: definePort(writeLineCompare),
    [IO.DMA]: definePort(startOamDma),
    [IO.BGP]: definePort(writeDrawingRegister),
    [IO.OBP0]: definePort(writeDrawingRegister),
    [IO.OBP1]: definePort(writeDrawingRegister),
    [IO.WY]: definePort(writeWindowY),
    [IO.WX]: definePort(writeDrawingRegister),
    [IO.IE]: definePort(writeInterruptEnable),
};

/** Color hardware running a monochrome game. */
const COMPATIBILITY_PORTS = {
    ...MONOCHROME_PORTS,
    [IO.VBK]: definePort(ignoreWrite),
    [IO.BCPS]: defineStoredPort(0xbf),
    [IO.OCPS]: defineStoredPort(0xbf),
    [IO.SCRATCH_72]: defineStoredPort(0xff),
    [IO.SCRATCH_73]: defineStoredPort(0xff),
    [IO.SCRATCH_75]: defineStoredPort(0x70),
    [IO.PCM12]: defineVolatilePort(ignoreWrite, readSound),
    [IO.PCM34]: defineVolatilePort(ignoreWrite, readSound),
};

const COLOR_PORTS = {
    ...COMPATIBILITY_PORTS,
    ...defineRange(IO.HDMA1, IO.HDMA5, definePort(writeVramDmaAddress, readOpenBus)),
    [IO.KEY1]: defineStoredPort(KEY1.SWITCH_ARMED),
    [IO.VBK]: defineBankPort(0x01),
    [IO.HDMA5]: definePort(writeVramDmaControl),
    [IO.RP]: defineStoredPort(0xc1),
    [IO.BCPD]: definePort(writePaletteData, readPaletteData),
    [IO.OCPD]: definePort(writePaletteData, readPaletteData),
    [IO.OPRI]: defineStoredPort(0x01),
    [IO.SVBK]: defineBankPort(0x07),
    [IO.SCRATCH_74]: defineStoredPort(0xff),
};

/** These change the picture and nothing else. */
const PICTURE_PORTS = [IO.SCY, IO.BGP, IO.OBP0, IO.OBP1];

for (let port = 0; port < IO.HIGH_RAM; port++) {
    const isStored = [MONOCHROME_PORTS, COMPATIBILITY_PORTS, COLOR_PORTS].every((ports) => ports[port].read === readStored);

    directMemory[DIRECT_INDEX.READ_REASONS + port] = isStored ? BUS_REASON.OAM_DMA : BUS_REASON.ALWAYS;
    directMemory[DIRECT_INDEX.WRITE_REASONS + port] = PICTURE_PORTS.includes(port) ? BUS_REASON.OAM_DMA | BUS_REASON.VIDEO_OBSERVED : BUS_REASON.ALWAYS;
}

directMemory[DIRECT_INDEX.WRITE_REASONS + IO.IE] = BUS_REASON.ALWAYS;

/** Returns the 256 ports of a machine, indexed by low address byte. */
export const listPorts = (isColor, isColorMode) => {
    const colorPorts = isColorMode ? COLOR_PORTS : COMPATIBILITY_PORTS;

    return Object.values(isColor ? colorPorts : MONOCHROME_PORTS);
};

export const readPort = (port, time) => {
    syncOamDma(time);

    // Games poll these two, and a direct call is much cheaper than one through the table.
    if (port === IO.STAT) {
        return readStatus(time);
    }

    if (port === IO.LY) {
        return readLine(time);
    }

    return machine.ports[port].read(time, port);
};

export const writePort = (port, value, time) => {
    syncOamDma(time);

    // Raster effects write these two thousands of times a frame.
    if (port === IO.SCY || port === IO.SCX) {
        writeDrawingRegister(value, time, port);
    } else {
        machine.ports[port].write(value, time, port);
    }
};
