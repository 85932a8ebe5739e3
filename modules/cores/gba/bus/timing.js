// All bus timing is one table, built from WAITCNT. For a bus operation and a bus state it gives a transition: the cycles
// taken and the next state. The state says which memory the code runs from and, for the cartridge, what the prefetcher is doing.
// The interpreter and DMA consult the table as they run, and the translator as it translates.
import {REGION, REGION_COUNT, getRegion, getRomMirror, isPageStart, isRomRegion} from './memoryMap.js';
import {PREFETCHER_EMPTY, PREFETCHER_STATE_COUNT, createPrefetcher} from './prefetcher.js';

const FIRST_ACCESS_WAITS = [4, 3, 2, 8];
const SLOW_SEQUENTIAL_WAITS = [2, 4, 8];
const PREFETCH_ENABLE = 0x4000;
const SAVE_WAIT_MASK = 0x3;

/** A wait setting is WAITCNT, and this bit if EWRAM has one wait state instead of two. */
export const FAST_EWRAM = 0x10000;

/** The bits of a wait setting on which the timing of everything but the save chip depends. */
export const MEMORY_TIMING_MASK = 0x47fc | FAST_EWRAM;

/** Internal memories come in three speeds. The index is the bus state of code that runs from one. */
const SPEED = {WIDE_BUS: 0, NARROW_BUS: 1, EWRAM: 2};
const SPEED_BY_REGION = {[REGION.PALETTE]: SPEED.NARROW_BUS, [REGION.VRAM]: SPEED.NARROW_BUS, [REGION.EWRAM]: SPEED.EWRAM};
const FIRST_ROM_STATE = Object.keys(SPEED).length;

export const BUS_STATE_COUNT = FIRST_ROM_STATE + SLOW_SEQUENTIAL_WAITS.length * PREFETCHER_STATE_COUNT;

// An operation is the index of a row. Sized operations have a row for bytes and halfwords, then one for words.
const ROW_LENGTH = 256;
export const INTERNAL_OPERATION = 0;
export const END_BURST_OPERATION = ROW_LENGTH;

const FETCH_ROW = 2;
const RESUME_ROW = 4;
const JUMP_ROW = 6;
const ACCESS_ROW = JUMP_ROW + REGION_COUNT * 2;

export const TIMING_TABLE_LENGTH = (ACCESS_ROW + REGION_COUNT * 4) * ROW_LENGTH;

export const getFetchOperation = (byteCount) => (FETCH_ROW + (byteCount >> 2)) << 8;
export const getResumeOperation = (byteCount) => (RESUME_ROW + (byteCount >> 2)) << 8;
export const getJumpOperation = (region, byteCount) => (JUMP_ROW + region * 2 + (byteCount >> 2)) << 8;
export const getAccessOperation = (region, byteCount, isSequential) => (ACCESS_ROW + region * 4 + (isSequential ? 2 : 0) + (byteCount >> 2)) << 8;

/** The first fetch after a jump. `continuesPrefetch` means a branch to the address that would have been fetched next anyway. */
export const getTargetOperation = (address, byteCount, continuesPrefetch) =>
    continuesPrefetch && !isPageStart(address) ? getResumeOperation(byteCount) : getJumpOperation(getRegion(address), byteCount);

export const getTransitionCycles = (transition) => transition & 0xff;
export const getTransitionState = (transition) => transition >> 8;

const getSpeed = (region) => SPEED_BY_REGION[region] ?? SPEED.WIDE_BUS;

const getInternalCycles = (speed, byteCount, waitSetting) => {
    const ewramCycles = waitSetting & FAST_EWRAM ? 2 : 3;

    return speed === SPEED.WIDE_BUS ? 1 : (byteCount / 2) * (speed === SPEED.EWRAM ? ewramCycles : 1);
};

const toBusTransition = (mirror, [cycleCount, prefetcherState]) => [cycleCount, FIRST_ROM_STATE + mirror * PREFETCHER_STATE_COUNT + prefetcherState];

const createInternalTransitions = (state, waitSetting) => {
    const wait = (cycleCount) => [cycleCount, state];
    const fetch = (byteCount) => wait(getInternalCycles(state, byteCount, waitSetting));

    return {wait, useCartridge: wait, fetch, resume: fetch, abortCycles: 0};
};

const createRomTransitions = (state, prefetchers) => {
    const mirror = Math.floor((state - FIRST_ROM_STATE) / PREFETCHER_STATE_COUNT);
    const prefetcherState = (state - FIRST_ROM_STATE) % PREFETCHER_STATE_COUNT;
    const prefetcher = prefetchers[mirror];

    return {
        wait: (cycleCount) => toBusTransition(mirror, prefetcher.wait(prefetcherState, cycleCount)),
        useCartridge: (cycleCount) => toBusTransition(mirror, [cycleCount, PREFETCHER_EMPTY]),
        fetch: (byteCount) => toBusTransition(mirror, prefetcher.fetch(prefetcherState, byteCount / 2)),
        resume: (byteCount) => toBusTransition(mirror, prefetcher.resume(prefetcherState, byteCount / 2)),
        abortCycles: prefetcher.getAbortCycles(prefetcherState),
    };
};

const buildTimingTable = (waitSetting) => {
    const table = new Uint16Array(TIMING_TABLE_LENGTH);
    const romSpeeds = SLOW_SEQUENTIAL_WAITS.map((slowWaits, mirror) => ({
        firstCycles: 1 + FIRST_ACCESS_WAITS[(waitSetting >> (2 + mirror * 3)) & 3],
        nextCycles: 1 + ((waitSetting >> (4 + mirror * 3)) & 1 ? 1 : slowWaits),
    }));
    const prefetchers = romSpeeds.map((speed) => createPrefetcher(speed, (waitSetting & PREFETCH_ENABLE) !== 0));

    const getAccessCycles = (region, byteCount, isSequential) => {
        if (!isRomRegion(region)) {
            return region >= REGION.SAVE ? 1 + FIRST_ACCESS_WAITS[waitSetting & SAVE_WAIT_MASK] : getInternalCycles(getSpeed(region), byteCount, waitSetting);
        }

        const {firstCycles, nextCycles} = romSpeeds[getRomMirror(region)];

        return (isSequential ? nextCycles : firstCycles) + (byteCount === 4 ? nextCycles : 0);
    };

    const describeAccess = (transitions, region, byteCount, isSequential) => {
        const cycleCount = getAccessCycles(region, byteCount, isSequential);

        return region >= REGION.ROM ? transitions.useCartridge(transitions.abortCycles + cycleCount) : transitions.wait(cycleCount);
    };

    const describeJump = (transitions, region, byteCount) => {
        if (!isRomRegion(region)) {
            return [getAccessCycles(region, byteCount, false), getSpeed(region)];
        }

        const [cycleCount, prefetcherState] = prefetchers[getRomMirror(region)].startBurst(byteCount / 2);

        return toBusTransition(getRomMirror(region), [transitions.abortCycles + cycleCount, prefetcherState]);
    };

    for (let state = 0; state < BUS_STATE_COUNT; state++) {
        const transitions = state < FIRST_ROM_STATE ? createInternalTransitions(state, waitSetting) : createRomTransitions(state, prefetchers);
        const setTransition = (operation, transition) => {
            table[operation + state] = transition[0] | (transition[1] << 8);
        };

        setTransition(INTERNAL_OPERATION, transitions.wait(1));
        setTransition(END_BURST_OPERATION, transitions.useCartridge(0));

        for (const byteCount of [2, 4]) {
            setTransition(getFetchOperation(byteCount), transitions.fetch(byteCount));
            setTransition(getResumeOperation(byteCount), transitions.resume(byteCount));

            for (let region = 0; region < REGION_COUNT; region++) {
                setTransition(getJumpOperation(region, byteCount), describeJump(transitions, region, byteCount));
                setTransition(getAccessOperation(region, byteCount, false), describeAccess(transitions, region, byteCount, false));
                setTransition(getAccessOperation(region, byteCount, true), describeAccess(transitions, region, byteCount, true));
            }
        }
    }

    return table;
};

// Games switch between a few settings, for instance around each access to the save chip.
const MAX_CACHED_TABLE_COUNT = 32;
const cachedTables = new Map();

export const getTimingTable = (waitSetting) => {
    const key = waitSetting & (MEMORY_TIMING_MASK | SAVE_WAIT_MASK);

    if (!cachedTables.has(key)) {
        if (cachedTables.size === MAX_CACHED_TABLE_COUNT) {
            cachedTables.clear();
        }

        cachedTables.set(key, buildTimingTable(key));
    }

    return cachedTables.get(key);
};
