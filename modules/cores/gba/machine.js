import {createBios} from './bios/index.js';
import {BUS_STATE_PARTS, createBus} from './bus/index.js';
import {IO_STATE_PARTS, createIo} from './bus/io.js';
import {MEMORY_STATE_PARTS, createMemory} from './bus/memory.js';
import {OPEN_BUS_STATE_PARTS} from './bus/openBus.js';
import {CARTRIDGE_STATE_PARTS, createCartridge} from './cartridge/index.js';
import {createCpu} from './cpu/index.js';
import {REGISTER_STATE_PARTS} from './cpu/registers.js';
import {DISPLAY_STATE_PARTS, createDisplay} from './display/index.js';
import {BOOT_TIME, FRAME_CYCLES} from './display/timing.js';
import {createDma} from './dma/index.js';
import {DMA_STATE_PARTS, DMA_TRIGGER} from './dma/registers.js';
import {createIdleLoops} from './idleLoops.js';
import {INTERRUPT_STATE_PARTS, createInterrupts} from './interrupts.js';
import {createKeypad} from './keypad.js';
import {CLOCK, NEVER, SCHEDULER_STATE_PARTS, createScheduler} from './scheduler.js';
import {SERIAL_STATE_PARTS, createSerial} from './serial.js';
import {SOUND_STATE_PARTS} from './sound/index.js';
import {SOUND_PORT_STATE_PARTS, createSoundPort} from './soundPort.js';
import {createStability} from './stability.js';
import {validateStateRanges} from './stateRanges.js';
import {createSystemControl} from './systemControl.js';
import {TIMER_STATE_PARTS, createTimers} from './timers.js';
import {createInterpreterOnly, createTranslator} from './translator/index.js';
import {createProfile} from './translator/profile.js';
import {VIDEO_STATE_PARTS, createVideo} from './video/index.js';
import {createWorkspace} from './workspace.js';

const {NOW, DEADLINE} = CLOCK;

/** Four probes a frame: the first within the vertical blank, and the last shortly before the next. */
const IDLE_PROBE_INTERVAL = 67_000;

const STATE_PARTS = {
    ...REGISTER_STATE_PARTS,
    ...SCHEDULER_STATE_PARTS,
    ...BUS_STATE_PARTS,
    ...OPEN_BUS_STATE_PARTS,
    ...IO_STATE_PARTS,
    ...INTERRUPT_STATE_PARTS,
    ...TIMER_STATE_PARTS,
    ...DMA_STATE_PARTS,
    ...DISPLAY_STATE_PARTS,
    ...VIDEO_STATE_PARTS,
    ...SERIAL_STATE_PARTS,
    ...SOUND_PORT_STATE_PARTS,
    ...SOUND_STATE_PARTS,
    ...MEMORY_STATE_PARTS,
    ...CARTRIDGE_STATE_PARTS,
};

/** The circuit board: creates each block and connects it. An arrow function stands for a connection to a block that is created later. */
export const createMachine = ({translate}) => {
    const {state, workspace} = createWorkspace(STATE_PARTS, translate);
    const {views} = state;
    const {clock} = views;
    const {timingTable} = workspace;

    const scheduler = createScheduler(views);
    const stability = createStability(workspace);
    const interrupts = createInterrupts(views, {
        scheduler,
        readRegister: (offset) => cpu.program.readInterruptRegister(offset),
        writeRegister: (offset, value, writtenBits) => cpu.program.writeInterruptRegister(offset, value, writtenBits),
    });
    const cartridge = createCartridge({views});
    const video = createVideo({views, io: views.io, palette: views.palette, vram: views.vram, oam: views.oam});
    const io = createIo(views, {scheduler, stability, readOpenBus: () => memory.openBus.readWord()});
    const drawPendingLines = () => display.runPendingLines();
    const memory = createMemory(views, {
        workspace,
        drawPendingLines,
        cartridge,
        stability,
        io,
        handleCodeWrite: (offset, byteCount) => translator.handleCodeWrite(offset, byteCount),
    });
    const bus = createBus(views, {timingTable, memory, scheduler, interrupts, drawPendingLines, runDma: () => dma.run()});
    const profile = createProfile(workspace);
    const compileCpu = (extension) => createCpu(views, {bus, workspace, extension, runBiosRoutine: () => bios.runRoutine()});
    const translator = translate ? createTranslator(views, {compileCpu, memory, scheduler, workspace, profile}) : createInterpreterOnly(compileCpu());
    const {cpu} = translator;
    const bios = createBios(views, {cpu, bus, memory, interrupts, stability});
    const isInterruptDue = () => interrupts.isLineAsserted() && cpu.acceptsInterrupts();
    const idleLoops = createIdleLoops(views, {
        cpu,
        stability,
        profile,
        isInterruptDue,
        minSkippedCount: translator.iterationsPerProbe,
        handleLoopFound: translator.retireRegionsAt,
    });

    const handleTriggerChanged = (trigger) => {
        if (trigger === DMA_TRIGGER.SOUND_FIFO) {
            soundPort.handleDmaChanged();
        } else if (trigger === DMA_TRIGGER.HORIZONTAL_BLANK || trigger === DMA_TRIGGER.VIDEO_CAPTURE) {
            display.scheduleEvents();
        }
    };

    const fifoPort = {writeWord: (address, value) => soundPort.writeFifo(address, value), finishRefill: () => soundPort.scheduleFifoRequest()};
    const dma = createDma(views, {scheduler, interrupts, bus, memory, workspace, fifoPort, handleTriggerChanged});
    const display = createDisplay(views, {scheduler, interrupts, stability, dma, video, workspace});
    const soundPort = createSoundPort(views, {scheduler, stability, dma});
    const timers = createTimers(views, {scheduler, interrupts, stability, setSoundTimer: soundPort.setTimer});
    const serial = createSerial(views, {scheduler, interrupts});
    const keypad = createKeypad(views, {interrupts});
    const systemControl = createSystemControl(views, {timingTable, memory, interrupts, handleWaitSetting: translator.handleWaitSetting});

    [display, soundPort, dma, timers, serial, keypad, interrupts, systemControl].forEach(io.attachDevice);

    const execute = () => {
        const address = cpu.pipeline.getNextAddress();

        if (idleLoops.isKnownLoop(address)) {
            idleLoops.runKnownLoop(address);
        } else {
            translator.execute();
        }
    };

    const runUntilStopTime = () => {
        for (;;) {
            if (clock[NOW] >= clock[DEADLINE]) {
                scheduler.runDueEvents();

                if (scheduler.hasReachedStopTime()) {
                    return;
                }
            }

            if (interrupts.isHalted()) {
                if (!bus.yieldToDma()) {
                    clock[NOW] = clock[DEADLINE];
                }
            } else if (isInterruptDue()) {
                cpu.enterInterrupt();
            } else {
                execute();
            }
        }
    };

    const runWithIdleProbes = (stopTime) => {
        while (clock[NOW] < stopTime && !serial.isWaiting()) {
            scheduler.setStopTime(Math.min(stopTime, clock[NOW] + IDLE_PROBE_INTERVAL - (clock[NOW] % IDLE_PROBE_INTERVAL)));
            runUntilStopTime();

            if (clock[NOW] < stopTime && !serial.isWaiting() && !interrupts.isHalted() && !isInterruptDue()) {
                scheduler.setStopTime(stopTime);
                idleLoops.probe();
            }
        }

        scheduler.runDueEvents();
    };

    return {
        state,
        cpu,
        memory,
        cartridge,
        video,
        soundPort,
        serial,
        keypad,
        translator,
        getTime: () => clock[NOW],

        /** Returns the machine's own copy of `rom`. */
        powerOn: (rom) => {
            const romCopy = memory.loadRom(rom);

            state.reset(romCopy);
            translator.handleRomChanged();
            clock[NOW] = BOOT_TIME;
            [scheduler, systemControl, dma, video, display, soundPort, timers].forEach((block) => block.reset());
            keypad.setHeldKeys(0);
            bios.boot();

            return romCopy;
        },

        restoreSnapshot: (snapshot) => {
            state.validateSnapshot(snapshot);
            validateStateRanges(snapshot, views);
            state.restoreSnapshot(snapshot);
            [scheduler, systemControl, dma, display, translator].forEach((block) => block.handleStateLoaded());
        },

        /** Runs to the first instruction boundary at or after `stopTime`, or until the link peer has no reply. */
        runUntil: (stopTime, shouldDraw) => {
            display.setDrawing(shouldDraw);

            if (serial.isWaiting()) {
                serial.requestReply();
            }

            runWithIdleProbes(stopTime);
            scheduler.setStopTime(NEVER);
            display.runPendingLines();
            timers.suspend();
        },

        /** Makes every time relative to the vertical blank that has just begun. */
        endFrame: () => {
            timers.rebase(FRAME_CYCLES);
            soundPort.rebase(FRAME_CYCLES);
            interrupts.rebase(FRAME_CYCLES);
            scheduler.rebase(FRAME_CYCLES);
            display.endFrame();
            translator.endFrame();
            memory.openBus.endFrame();
        },
    };
};
