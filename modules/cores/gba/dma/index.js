import {getLowestBitIndex} from '../../shared/bits.js';
import {UNREADABLE} from '../bus/io.js';
import {INTERNAL_OPERATION} from '../bus/timing.js';
import {INTERRUPT} from '../interrupts.js';
import {CLOCK, EVENT, NEVER} from '../scheduler.js';
import {
    ADDRESS_MODE,
    CHANNEL_COUNT,
    CHANNEL_REGISTER,
    CHANNEL_REGISTER_SIZE,
    CONTROL,
    DESTINATION_MASKS,
    DMA_TRIGGER,
    FIFO_B_ADDRESS,
    FIRST_REGISTER,
    SOURCE_MASKS,
    getDestinationMode,
    getRegisterIndex,
    getTrigger,
} from './registers.js';
import {createTransfer} from './transfer.js';

const {NOW, DMA_REQUESTS} = CLOCK;
const {DMA0_START} = EVENT;
const {IMMEDIATE, SOUND_FIFO, VIDEO_CAPTURE, NONE} = DMA_TRIGGER;
const START_DELAY = 2;
const FIFO_WORD_COUNT = 4;
const LAST_CHANNEL = CHANNEL_COUNT - 1;
const CONTROL_WRITABLE_BITS = 0xffe0;

/** Repeating channels can hold the bus for ever. From this time, six frames on, the CPU finishes its instruction so that the frame can end. */
const STARVATION_TIME = 1_685_376;

/** The four channels' registers, triggers and priorities. `handleTriggerChanged(trigger)` hears when a channel starts or stops waiting for it. */
export const createDma = (views, {scheduler, interrupts, bus, memory, workspace, fifoPort, handleTriggerChanged}) => {
    const {dmaSources: sources, dmaDestinations: destinations, dmaCounts: counts, dmaLatches: latches, io, clock} = views;
    const transfer = createTransfer(views, {scheduler, bus, memory, workspace, fifoPort});

    // Both are derived from the control registers. The second has a bit for each channel.
    const triggersByChannel = new Uint8Array(CHANNEL_COUNT);
    const channelsByTrigger = new Uint8Array(Object.keys(DMA_TRIGGER).length);

    const getControl = (channel) => io[getRegisterIndex(channel, CHANNEL_REGISTER.CONTROL)];
    const getChannelTrigger = (channel) => triggersByChannel[channel];

    const getAddress = (channel, register) => {
        const index = getRegisterIndex(channel, register);

        return io[index] | (io[index + 1] << 16);
    };

    /** Bit 0 for FIFO A, bit 1 for FIFO B, or 0 if the channel feeds neither. */
    const getFifoMask = (channel) => {
        if (getChannelTrigger(channel) !== SOUND_FIFO) {
            return 0;
        }

        return destinations[channel] === FIFO_B_ADDRESS ? 2 : 1;
    };

    const setRequest = (channel, isRequested) => {
        clock[DMA_REQUESTS] = isRequested ? clock[DMA_REQUESTS] | (1 << channel) : clock[DMA_REQUESTS] & ~(1 << channel);
        scheduler.updateDeadline();
    };

    /** A triggered channel starts without the delay if another one already has the bus. */
    const start = (channel, time) => {
        if (!(clock[DMA_REQUESTS] & (1 << channel)) && !scheduler.isScheduled(DMA0_START + channel)) {
            scheduler.schedule(DMA0_START + channel, time + (clock[DMA_REQUESTS] === 0 ? START_DELAY : 0));
        }
    };

    const loadCount = (channel) => {
        const maxCount = channel === LAST_CHANNEL ? 0x10000 : 0x4000;
        const count = io[getRegisterIndex(channel, CHANNEL_REGISTER.COUNT)] & (maxCount - 1) || maxCount;

        counts[channel] = getChannelTrigger(channel) === SOUND_FIFO ? FIFO_WORD_COUNT : count;
    };

    const loadDestination = (channel) => {
        destinations[channel] = getAddress(channel, CHANNEL_REGISTER.DESTINATION) & DESTINATION_MASKS[channel];
    };

    const waitsForTrigger = (channel) => getChannelTrigger(channel) !== IMMEDIATE && getChannelTrigger(channel) !== NONE;

    const decodeTrigger = (channel) => {
        channelsByTrigger[triggersByChannel[channel]] &= ~(1 << channel);
        triggersByChannel[channel] = getTrigger(channel, getControl(channel));
        channelsByTrigger[triggersByChannel[channel]] |= 1 << channel;
    };

    const decodeAllTriggers = () => triggersByChannel.forEach((_, channel) => decodeTrigger(channel));

    const writeControl = (channel, value) => {
        const wasEnabled = getControl(channel) & CONTROL.ENABLE;
        const oldTrigger = getChannelTrigger(channel);

        io[getRegisterIndex(channel, CHANNEL_REGISTER.CONTROL)] = value & CONTROL_WRITABLE_BITS & ~(channel === LAST_CHANNEL ? 0 : CONTROL.CARTRIDGE_REQUEST);
        decodeTrigger(channel);

        const trigger = getChannelTrigger(channel);

        if (!(value & CONTROL.ENABLE)) {
            scheduler.schedule(DMA0_START + channel, NEVER);
            setRequest(channel, false);
        } else if (!wasEnabled) {
            sources[channel] = getAddress(channel, CHANNEL_REGISTER.SOURCE) & SOURCE_MASKS[channel];
            loadDestination(channel);
            loadCount(channel);

            if (trigger === IMMEDIATE) {
                scheduler.schedule(DMA0_START + channel, clock[NOW] + START_DELAY);
            }
        }

        if (trigger !== oldTrigger) {
            handleTriggerChanged(oldTrigger);
            handleTriggerChanged(trigger);
        }
    };

    const finish = (channel) => {
        const control = getControl(channel);

        setRequest(channel, false);

        if (control & CONTROL.IRQ_ENABLE) {
            interrupts.raise(INTERRUPT.DMA0 << channel, clock[NOW]);
        }

        if (control & CONTROL.REPEAT && waitsForTrigger(channel)) {
            loadCount(channel);

            if (getDestinationMode(control) === ADDRESS_MODE.RELOAD) {
                loadDestination(channel);
            }
        } else {
            writeControl(channel, control & ~CONTROL.ENABLE);
        }
    };

    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        scheduler.setHandler(DMA0_START + channel, () => setRequest(channel, true));
    }

    return {
        registerRanges: [[FIRST_REGISTER, FIRST_REGISTER + CHANNEL_COUNT * CHANNEL_REGISTER_SIZE - 2]],
        reset: decodeAllTriggers,
        handleStateLoaded: decodeAllTriggers,

        readRegister: (offset) => {
            const register = (offset - FIRST_REGISTER) % CHANNEL_REGISTER_SIZE;

            if (register === CHANNEL_REGISTER.CONTROL) {
                return io[offset >> 1];
            }

            return register === CHANNEL_REGISTER.COUNT ? 0 : UNREADABLE;
        },

        writeRegister: (offset, value) => {
            if ((offset - FIRST_REGISTER) % CHANNEL_REGISTER_SIZE === CHANNEL_REGISTER.CONTROL) {
                writeControl(((offset - FIRST_REGISTER) / CHANNEL_REGISTER_SIZE) | 0, value);
            } else {
                io[offset >> 1] = value;
            }
        },

        /** Serves every request, lowest channel first. Taking the bus and returning it cost a cycle each. */
        run: () => {
            let channel = 0;

            bus.spendCycles(INTERNAL_OPERATION);
            scheduler.runDueEvents();

            while (clock[DMA_REQUESTS] !== 0 && clock[NOW] < STARVATION_TIME) {
                channel = getLowestBitIndex(clock[DMA_REQUESTS]);
                transfer(channel, getControl(channel));

                if (counts[channel] <= 0) {
                    finish(channel);
                }
            }

            bus.spendCycles(INTERNAL_OPERATION);
            memory.openBus.handleDmaEnd(latches[channel]);
        },

        isWaitingFor: (trigger) => channelsByTrigger[trigger] !== 0,

        trigger: (trigger, time) => {
            for (let channels = channelsByTrigger[trigger]; channels !== 0; channels &= channels - 1) {
                start(getLowestBitIndex(channels), time);
            }
        },

        getServedFifos: () => getFifoMask(1) | getFifoMask(2),

        refillFifos: (fifoMask, time) => {
            for (let channel = 1; channel <= 2; channel++) {
                if (getFifoMask(channel) & fifoMask) {
                    start(channel, time);
                }
            }
        },

        endVideoCapture: () => {
            if (getChannelTrigger(LAST_CHANNEL) === VIDEO_CAPTURE) {
                writeControl(LAST_CHANNEL, getControl(LAST_CHANNEL) & ~CONTROL.ENABLE);
            }
        },
    };
};
