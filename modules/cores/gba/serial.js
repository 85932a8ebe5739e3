import {defineFieldPart, defineFields} from '../shared/machineState.js';
import {INTERRUPT} from './interrupts.js';
import {CLOCK, EVENT, IMMEDIATELY, NEVER} from './scheduler.js';

// Indexes in the `io` view. SIOMULTI0 and SIOMULTI1 double as SIODATA32, and SIOMLT_SEND as SIODATA8.
const SIOMULTI0 = 0x120 >> 1;
const SIOMULTI1 = 0x122 >> 1;
const SIOCNT = 0x128 >> 1;
const SIOMLT_SEND = 0x12a >> 1;
const RCNT = 0x134 >> 1;
const JOYCNT = 0x140 >> 1;
const JOY_RECV = 0x150 >> 1;
const JOYSTAT = 0x158 >> 1;

const WRITABLE_BITS = {[RCNT]: 0xc1ff, [JOYCNT]: 0x0040, [JOYSTAT]: 0x0030};
const RCNT_DISABLES_SERIAL = 0x8000;
const PIN = {CLOCK: 0x1, DATA: 0x2, INPUT: 0x4, OUTPUT: 0x8};
const ALL_PINS = 0xf;

const MODE = defineFields(['NORMAL_8_BIT', 'NORMAL_32_BIT', 'MULTIPLAYER', 'UART', 'GENERAL_PURPOSE']);
const CONTROL = {BUSY: 0x0080, IRQ_ENABLE: 0x4000};
const NORMAL = {INTERNAL_CLOCK: 0x01, FAST_CLOCK: 0x02, INPUT_HIGH: 0x04, IDLE_OUTPUT_HIGH: 0x08, WRITABLE_BITS: 0x7f8b};
const MULTIPLAYER = {BAUD_RATE: 0x03, IS_CHILD: 0x04, ALL_READY: 0x08, FIRST_CHILD_ID: 0x10, WRITABLE_BITS: 0x7f03};
const UART = {RECEIVE_EMPTY: 0x20, WRITABLE_BITS: 0x7f8f};

const CYCLES_PER_SECOND = 2 ** 24;
const BAUD_RATES = [9600, 38400, 57600, 115200];
const SLOW_BIT_CYCLES = 64;
const FAST_BIT_CYCLES = 8;
const NORMAL_START_DELAY = 7;

/** Each player sends a start bit, 16 data bits and a stop bit. The transfer ends once no further player has answered in time. */
const MULTIPLAYER_FRAME_BITS = 18;
const MULTIPLAYER_TIMEOUT_CYCLES = 512;

/** An unplugged input is pulled high. */
const NO_REPLY = -1;

/** RECEIVED is what the transfer in progress will deliver. In multiplayer mode it has the parent's halfword, then the child's. */
const FIELD = defineFields(['IS_WAITING', 'IS_OUTPUT_HIGH', 'SENT', 'RECEIVED']);
const {IS_WAITING, IS_OUTPUT_HIGH, SENT, RECEIVED} = FIELD;

export const SERIAL_STATE_PARTS = {serial: defineFieldPart(FIELD)};

/** The link port in normal and multiplayer mode. docs/gba-core.md describes `peer` and `port`. In the other modes nothing is ever connected. */
export const createSerial = ({serial: fields, io, clock}, {scheduler, interrupts}) => {
    let peer = null;

    const getMode = () => (io[RCNT] & RCNT_DISABLES_SERIAL ? MODE.GENERAL_PURPOSE : (io[SIOCNT] >> 12) & 3);
    const isNormalMode = () => getMode() <= MODE.NORMAL_32_BIT;
    const isMultiplayerMode = () => getMode() === MODE.MULTIPLAYER;
    const isBusy = () => (io[SIOCNT] & CONTROL.BUSY) !== 0;
    const isChild = () => Boolean(peer?.isChild);
    const getBitCount = () => (getMode() === MODE.NORMAL_32_BIT ? 32 : 8);
    const getNormalData = () => (getBitCount() === 32 ? io[SIOMULTI0] | (io[SIOMULTI1] << 16) : io[SIOMLT_SEND] & 0xff);
    const awaitsExternalClock = () => isNormalMode() && isBusy() && !(io[SIOCNT] & NORMAL.INTERNAL_CLOCK);

    const finishTransfer = (time) => {
        if (getMode() === MODE.NORMAL_8_BIT) {
            io[SIOMLT_SEND] = (io[SIOMLT_SEND] & 0xff00) | (fields[RECEIVED] & 0xff);
        } else {
            io[SIOMULTI0] = fields[RECEIVED];
            io[SIOMULTI1] = fields[RECEIVED] >>> 16;
        }

        io[SIOCNT] = (io[SIOCNT] & ~CONTROL.BUSY & ~MULTIPLAYER.FIRST_CHILD_ID) | (isMultiplayerMode() && isChild() ? MULTIPLAYER.FIRST_CHILD_ID : 0);

        if (io[SIOCNT] & CONTROL.IRQ_ENABLE) {
            interrupts.raise(INTERRUPT.SERIAL, time);
        }
    };

    const receiveAfter = (cycleCount, value) => {
        fields[RECEIVED] = value;
        scheduler.schedule(EVENT.SERIAL_END, clock[CLOCK.NOW] + cycleCount);
    };

    const startMultiplayerTransfer = (parentValue, childValue) => {
        const bitCycles = CYCLES_PER_SECOND / BAUD_RATES[io[SIOCNT] & MULTIPLAYER.BAUD_RATE];
        const playerCount = peer === null ? 1 : 2;

        io[SIOCNT] |= CONTROL.BUSY;
        io.fill(NO_REPLY, SIOMULTI0, SIOCNT);
        receiveAfter(Math.round(playerCount * MULTIPLAYER_FRAME_BITS * bitCycles) + MULTIPLAYER_TIMEOUT_CYCLES, (parentValue & 0xffff) | (childValue << 16));
    };

    const askPeer = () => {
        if (isMultiplayerMode()) {
            return peer?.exchangeMultiplayer ? peer.exchangeMultiplayer(fields[SENT]) : NO_REPLY;
        }

        return peer === null ? NO_REPLY : peer.exchange(fields[SENT] >>> 0, getBitCount());
    };

    /** The machine stops until the peer has a reply. */
    const requestReply = () => {
        const reply = askPeer();

        fields[IS_WAITING] = reply === null ? 1 : 0;

        if (reply === null) {
            scheduler.setStopTime(IMMEDIATELY);
        } else if (isMultiplayerMode()) {
            startMultiplayerTransfer(fields[SENT], reply);
        } else {
            receiveAfter(NORMAL_START_DELAY + getBitCount() * (io[SIOCNT] & NORMAL.FAST_CLOCK ? FAST_BIT_CYCLES : SLOW_BIT_CYCLES), reply);
        }
    };

    const send = (value) => {
        io[SIOCNT] |= CONTROL.BUSY;
        fields[SENT] = value;
        requestReply();
    };

    const abortTransfer = () => {
        fields[IS_WAITING] = 0;
        scheduler.schedule(EVENT.SERIAL_END, NEVER);
    };

    const writeControl = (value) => {
        const multiplayerStatus = isMultiplayerMode() ? io[SIOCNT] & (CONTROL.BUSY | MULTIPLAYER.FIRST_CHILD_ID) : 0;

        fields[IS_OUTPUT_HIGH] = isSerialOutHigh() && value & NORMAL.IDLE_OUTPUT_HIGH ? 1 : 0;
        io[SIOCNT] = value;

        if (isMultiplayerMode()) {
            io[SIOCNT] = (value & MULTIPLAYER.WRITABLE_BITS) | multiplayerStatus;

            if (value & CONTROL.BUSY && !isBusy() && !isChild()) {
                send(io[SIOMLT_SEND]);
            }

            return;
        }

        io[SIOCNT] = value & (getMode() === MODE.UART ? UART.WRITABLE_BITS : NORMAL.WRITABLE_BITS);

        if (!isNormalMode() || !isBusy() || awaitsExternalClock()) {
            abortTransfer();
        } else if (!scheduler.isScheduled(EVENT.SERIAL_END) && !fields[IS_WAITING]) {
            send(getNormalData());
        }
    };

    /** The cable grounds the parent's SI pin, so a machine without a cable reads as a child. */
    const getMultiplayerInputs = () =>
        (peer === null || isChild() ? MULTIPLAYER.IS_CHILD : 0) | ((peer?.isMultiplayerReady?.() ?? true) ? MULTIPLAYER.ALL_READY : 0);

    const getControlInputs = () => {
        if (isMultiplayerMode()) {
            return getMultiplayerInputs();
        }

        if (getMode() === MODE.UART) {
            return UART.RECEIVE_EMPTY;
        }

        return peer === null || peer.isSerialOutHigh?.() ? NORMAL.INPUT_HIGH : 0;
    };

    /** A high idle level that is written together with the start bit applies only after the transfer. */
    const isSerialOutHigh = () => !isNormalMode() || (isBusy() ? fields[IS_OUTPUT_HIGH] : io[SIOCNT] & NORMAL.IDLE_OUTPUT_HIGH) !== 0;

    const getPinLevels = () => {
        if (getMode() === MODE.GENERAL_PURPOSE) {
            const outputPins = io[RCNT] >> 4;

            return (io[RCNT] | ~outputPins) & ALL_PINS;
        }

        const inputs = getControlInputs();

        return (
            (isBusy() ? 0 : PIN.CLOCK) |
            (isMultiplayerMode() && inputs & MULTIPLAYER.ALL_READY ? PIN.DATA : 0) |
            (inputs & PIN.INPUT) |
            (isSerialOutHigh() ? PIN.OUTPUT : 0)
        );
    };

    const port = {
        isSerialOutHigh,
        isMultiplayerReady: isMultiplayerMode,
        isReady: () => awaitsExternalClock() || (isMultiplayerMode() && isChild() && !isBusy()),

        exchange: (value, bitCount = getBitCount()) => {
            if (!awaitsExternalClock()) {
                return NO_REPLY >>> (32 - bitCount);
            }

            const reply = getNormalData() >>> 0;

            fields[RECEIVED] = value;
            finishTransfer(clock[CLOCK.NOW]);

            return reply;
        },

        exchangeMultiplayer: (parentValue) => {
            if (!isMultiplayerMode()) {
                return NO_REPLY & 0xffff;
            }

            startMultiplayerTransfer(parentValue, io[SIOMLT_SEND]);

            return io[SIOMLT_SEND];
        },
    };

    scheduler.setHandler(EVENT.SERIAL_END, finishTransfer);

    return {
        registerRanges: [
            [SIOMULTI0, SIOMLT_SEND],
            [RCNT, RCNT + 1],
            [JOYCNT, JOYCNT + 1],
            [JOY_RECV, JOYSTAT + 1],
        ].map((indexes) => indexes.map((index) => index * 2)),

        readRegister: (offset) => {
            const index = offset >> 1;

            if (index === RCNT) {
                return (io[RCNT] & ~ALL_PINS) | getPinLevels();
            }

            return index === SIOCNT ? io[SIOCNT] | getControlInputs() : io[index];
        },

        writeRegister: (offset, value) => {
            const index = offset >> 1;

            if (index === SIOCNT) {
                writeControl(value);
            } else {
                io[index] = index <= SIOMLT_SEND ? value : value & (WRITABLE_BITS[index] ?? 0);
            }
        },

        setPeer: (newPeer) => {
            peer = newPeer;

            return port;
        },

        isWaiting: () => fields[IS_WAITING] !== 0,
        requestReply,
    };
};
