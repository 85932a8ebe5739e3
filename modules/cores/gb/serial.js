import {io, machine, serial, times} from './activeMachine.js';
import * as INTERRUPT from './constants/interrupt.js';
import * as IO from './constants/io.js';
import {OPEN_BUS} from './constants/memory.js';
import {countTapEdges, getTapEdgeTime, isTapHigh} from './divider.js';
import * as EVENT from './fields/event.js';
import * as SERIAL from './fields/serial.js';
import * as TIME from './fields/time.js';
import {requestInterrupt} from './interrupts.js';
import {interruptExecution, scheduleEvent} from './scheduler.js';
import {NEVER} from './timing.js';

const SC = {INTERNAL_CLOCK: 0x01, FAST_CLOCK: 0x02, UNUSED_BITS: 0x7c, TRANSFER: 0x80};
const NORMAL_TAP = 6;
const FAST_TAP = 1;

/** The serial clock toggles on each falling edge of its tap, so a bit takes two edges. */
const EDGES_PER_BYTE = 16;

const getTap = () => (machine.isColorMode && io[IO.SC] & SC.FAST_CLOCK ? FAST_TAP : NORMAL_TAP);

const getTransferBits = () => io[IO.SC] & (SC.TRANSFER | SC.INTERNAL_CLOCK);

const completeTransfer = () => {
    io[IO.SC] &= ~SC.TRANSFER;
    requestInterrupt(INTERRUPT.SERIAL);
};

const applyClockEdges = (edgeCount) => {
    for (let edge = 0; edge < edgeCount && serial[SERIAL.EDGES_LEFT] > 0; edge++) {
        const edgesLeft = --serial[SERIAL.EDGES_LEFT];

        if (edgesLeft % 2 === 0) {
            io[IO.SB] = (io[IO.SB] << 1) | ((serial[SERIAL.INCOMING] >> (edgesLeft >> 1)) & 1);
        }

        if (edgesLeft === 0) {
            completeTransfer();
        }
    }
};

export const syncSerial = (time) => {
    if (time > times[TIME.SERIAL_SYNC]) {
        if (serial[SERIAL.EDGES_LEFT] > 0) {
            applyClockEdges(countTapEdges(getTap(), times[TIME.SERIAL_SYNC], time));
        }

        times[TIME.SERIAL_SYNC] = time;
    }
};

export const scheduleSerial = () => {
    const edgesLeft = serial[SERIAL.EDGES_LEFT];
    const endTime = getTapEdgeTime(getTap(), times[TIME.SERIAL_SYNC], edgesLeft);

    scheduleEvent(EVENT.SERIAL, edgesLeft > 0 ? endTime : NEVER);
};

export const handleSerialEvent = (time) => {
    syncSerial(time);
    scheduleSerial();
};

/** Offers SB to the link peer. A null reply leaves the machine waiting, to ask again later. */
export const requestPeerReply = () => {
    const reply = machine.host.exchangeWithPeer ? machine.host.exchangeWithPeer(io[IO.SB]) : OPEN_BUS;

    serial[SERIAL.IS_WAITING] = reply === null ? 1 : 0;
    serial[SERIAL.INCOMING] = (reply ?? OPEN_BUS) & 0xff;
    interruptExecution();
};

export const writeSerialControl = (value, time) => {
    syncSerial(time);
    io[IO.SC] = value | SC.UNUSED_BITS | (machine.isColorMode ? 0 : SC.FAST_CLOCK);

    const isClocking = getTransferBits() === (SC.TRANSFER | SC.INTERNAL_CLOCK);

    serial[SERIAL.EDGES_LEFT] = isClocking ? EDGES_PER_BYTE : 0;
    scheduleSerial();

    if (isClocking) {
        requestPeerReply();
    }
};

/** Call just before the divider is cleared, which is a falling edge for a tap that is high. */
export const clockSerialOnDividerReset = (time) => {
    syncSerial(time);
    applyClockEdges(isTapHigh(getTap(), time) ? 1 : 0);
};

export const isAwaitingExternalClock = () => getTransferBits() === SC.TRANSFER;

/** Clocks `value` in from the other side of the cable, and returns the byte that is shifted out. */
export const exchangeWithExternalClock = (value) => {
    if (!isAwaitingExternalClock()) {
        return OPEN_BUS;
    }

    const outgoing = io[IO.SB];

    io[IO.SB] = value;
    completeTransfer();

    return outgoing;
};
