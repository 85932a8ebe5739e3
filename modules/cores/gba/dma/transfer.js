import {BUS} from '../bus/index.js';
import {selectByteLanes} from '../bus/memory.js';
import {EWRAM_START, REGION, ROM_PAGE_SIZE, isRomRegion} from '../bus/memoryMap.js';
import {duplicateHalfword} from '../bus/openBus.js';
import {getAccessOperation, getTransitionCycles, getTransitionState} from '../bus/timing.js';
import {CLOCK, NEVER} from '../scheduler.js';
import {
    CONTROL,
    DESTINATION_MASKS,
    DMA_TRIGGER,
    FIFO_A_ADDRESS,
    FIFO_B_ADDRESS,
    SOURCE_MASKS,
    getDestinationMode,
    getSourceMode,
    getTrigger,
} from './registers.js';

const {NOW, DMA_REQUESTS} = CLOCK;
const {SOUND_FIFO} = DMA_TRIGGER;
const {STATE} = BUS;
const NO_BURST = -1;
const PAGE_OFFSET_MASK = ROM_PAGE_SIZE - 1;
const MIN_BLOCK_UNIT_COUNT = 8;

/** In the order of ADDRESS_MODE. */
const STEP_DIRECTIONS = [1, -1, 0, 1];

/** Returns `transfer(channel, control)`, which moves data until the channel finishes or loses the bus. */
export const createTransfer = (views, {scheduler, bus, memory, workspace, fifoPort}) => {
    const {dmaSources: sources, dmaDestinations: destinations, dmaCounts: counts, dmaLatches: latches, clock} = views;
    let burstAddress = NO_BURST;

    /** Returns the address that is really accessed: during a burst the cartridge counts upwards by itself, whatever the address mode. */
    const spendAccess = (address, unitSize) => {
        const region = address >>> 24;
        const isSequential = isRomRegion(region) && burstAddress !== NO_BURST;
        const accessedAddress = isSequential ? burstAddress : address;

        bus.spendCycles(getAccessOperation(region, unitSize, isSequential));

        if (isRomRegion(region)) {
            burstAddress = ((address + unitSize) & PAGE_OFFSET_MASK) === 0 ? NO_BURST : accessedAddress + unitSize;
        }

        return accessedAddress;
    };

    /** DMA cannot read the BIOS or the gap after it, and writes the last value that it read instead. */
    const transferUnit = (channel, unitSize, feedsFifo) => {
        const source = spendAccess(sources[channel] & -unitSize, unitSize);

        if (source >= EWRAM_START) {
            const value = memory.read(source, unitSize);

            latches[channel] = unitSize === 4 ? value : duplicateHalfword(value);
        }

        const destination = destinations[channel] & -unitSize;

        spendAccess(destination, unitSize);

        if (feedsFifo && (destination === FIFO_A_ADDRESS || destination === FIFO_B_ADDRESS)) {
            fifoPort.writeWord(destination, latches[channel]);
        } else {
            memory.write(destination, selectByteLanes(latches[channel], destination, unitSize), unitSize);
        }
    };

    /** Copies or fills plain memory in one go, with the result and the timing of single units. Returns the number of units, which may be 0. */
    const transferBlock = (channel, unitSize, sourceStep) => {
        const source = sources[channel] & -unitSize;
        const destination = destinations[channel] & -unitSize;
        const readsRom = isRomRegion(source >>> 24);
        const read = bus.getTransition(getAccessOperation(source >>> 24, unitSize, true));
        const write = bus.getTransition(getAccessOperation(destination >>> 24, unitSize, true));
        const hasConstantTiming = getTransitionState(read) === views.bus[STATE] && getTransitionState(write) === views.bus[STATE];

        if (!hasConstantTiming || memory.getPlainLength(source) === 0 || (readsRom && (burstAddress !== source || sourceStep === 0))) {
            return 0;
        }

        const endTime = Math.min(scheduler.getNextEventTime(), destination >>> 24 >= REGION.PALETTE ? workspace.nextDrawTime[0] : NEVER);
        const unitCycles = getTransitionCycles(read) + getTransitionCycles(write);
        const unitsBeforeEvent = ((endTime - clock[NOW]) / unitCycles) | 0;
        const sourceLength = sourceStep === 0 ? ROM_PAGE_SIZE : Math.min(memory.getPlainLength(source), ROM_PAGE_SIZE - unitSize - (source & PAGE_OFFSET_MASK));
        const byteCount = Math.min(Math.min(counts[channel], unitsBeforeEvent) * unitSize, sourceLength, memory.getWritableLength(destination));

        if (byteCount <= 0) {
            return 0;
        }

        const lastValue = memory.read(sourceStep === 0 ? source : source + byteCount - unitSize, unitSize);
        const lastWord = unitSize === 4 ? lastValue : duplicateHalfword(lastValue);

        if (!(sourceStep === 0 ? memory.fillBlock(destination, lastWord, byteCount) : memory.copyBlock(source, destination, byteCount))) {
            return 0;
        }

        latches[channel] = lastWord;
        clock[NOW] += (byteCount / unitSize) * unitCycles;

        if (readsRom) {
            burstAddress += byteCount;
        }

        return byteCount / unitSize;
    };

    return (channel, control) => {
        const feedsFifo = getTrigger(channel, control) === SOUND_FIFO;
        const unitSize = feedsFifo || control & CONTROL.WORD_SIZED ? 4 : 2;
        const sourceStep = STEP_DIRECTIONS[getSourceMode(control)] * unitSize;
        const destinationStep = feedsFifo ? 0 : STEP_DIRECTIONS[getDestinationMode(control)] * unitSize;
        const allowsBlocks = destinationStep > 0 && sourceStep >= 0;
        const channelBit = 1 << channel;

        burstAddress = NO_BURST;

        while (counts[channel] > 0 && (clock[DMA_REQUESTS] & (channelBit * 2 - 1)) === channelBit) {
            let unitCount = allowsBlocks && counts[channel] >= MIN_BLOCK_UNIT_COUNT ? transferBlock(channel, unitSize, sourceStep) : 0;

            if (unitCount === 0) {
                transferUnit(channel, unitSize, feedsFifo);
                unitCount = 1;
            }

            sources[channel] = (sources[channel] + unitCount * sourceStep) & SOURCE_MASKS[channel];
            destinations[channel] = (destinations[channel] + unitCount * destinationStep) & DESTINATION_MASKS[channel];
            counts[channel] -= unitCount;
            scheduler.runDueEvents();
        }

        if (feedsFifo) {
            fifoPort.finishRefill();
        }
    };
};
