import {defineArrayPart, defineFieldPart, defineFields} from '../../shared/machineState.js';
import {CLOCK_REGISTER, CLOCK_REGISTER_COUNT} from './clock.js';

const FIELD = defineFields(['PREVIOUS_PINS', 'BIT_COUNT', 'COMMAND_BYTE', 'OUTPUT_BIT', 'HAS_RECEIVED_COMMAND']);

export const CLOCK_PORT_STATE_PART = defineFieldPart(FIELD);
export const CLOCK_TRANSFER_PART = defineArrayPart(Uint8Array, CLOCK_REGISTER_COUNT);

const PIN = Object.freeze({CLOCK: 1, DATA: 2, SELECT: 4});

// The command byte is sent high bit first: 0110, three command bits, then 1 to read. Parameters are sent low bit first.
const COMMAND_PREFIX = 0b0110;
const COMMAND = Object.freeze({RESET: 0, CONTROL: 1, DATE_TIME: 2, TIME: 3, INVALID: -1});
const REGISTER_RANGES = new Map([
    [COMMAND.CONTROL, {first: CLOCK_REGISTER.CONTROL, last: CLOCK_REGISTER.CONTROL}],
    [COMMAND.DATE_TIME, {first: CLOCK_REGISTER.YEAR, last: CLOCK_REGISTER.SECOND}],
    [COMMAND.TIME, {first: CLOCK_REGISTER.HOUR, last: CLOCK_REGISTER.SECOND}],
]);
const NO_REGISTER = -1;

/** The clock chip's three-wire serial protocol. `registers` holds the clock's registers for the duration of one transfer. */
export const createClockPort = (state, registers, clock) => {
    const getCommand = () => (state[FIELD.COMMAND_BYTE] >> 4 === COMMAND_PREFIX ? (state[FIELD.COMMAND_BYTE] >> 1) & 7 : COMMAND.INVALID);

    const isReading = () => (state[FIELD.COMMAND_BYTE] & 1) !== 0;

    const getCurrentRegister = () => {
        const range = REGISTER_RANGES.get(getCommand());
        const parameterIndex = (state[FIELD.BIT_COUNT] >> 3) - 1;

        return range && parameterIndex >= 0 && range.first + parameterIndex <= range.last ? range.first + parameterIndex : NO_REGISTER;
    };

    const receiveCommandBit = (bit) => {
        state[FIELD.COMMAND_BYTE] = ((state[FIELD.COMMAND_BYTE] << 1) | bit) & 0xff;

        if (state[FIELD.BIT_COUNT] < 7 || getCommand() === COMMAND.INVALID) {
            return;
        }

        if (getCommand() === COMMAND.RESET) {
            clock.resetRegisters();
        }

        state[FIELD.HAS_RECEIVED_COMMAND] = 1;
        clock.readRegisters(registers);
    };

    const receiveParameterBit = (register, bit) => {
        const isLastBit = (state[FIELD.BIT_COUNT] & 7) === 7;

        registers[register] = (registers[register] >> 1) | (bit << 7);

        if (isLastBit && register === CLOCK_REGISTER.CONTROL) {
            clock.writeControl(registers[register]);
        } else if (isLastBit && register === CLOCK_REGISTER.SECOND) {
            clock.writeDateTime(registers);
        }
    };

    const handleRisingEdge = (bit) => {
        if (state[FIELD.BIT_COUNT] < 8) {
            receiveCommandBit(bit);
        } else if (!isReading() && getCurrentRegister() !== NO_REGISTER) {
            receiveParameterBit(getCurrentRegister(), bit);
        }

        state[FIELD.BIT_COUNT]++;
    };

    const handleFallingEdge = () => {
        const register = getCurrentRegister();

        state[FIELD.OUTPUT_BIT] = register === NO_REGISTER ? 1 : (registers[register] >> (state[FIELD.BIT_COUNT] & 7)) & 1;
    };

    const writePins = (pins) => {
        const previousPins = state[FIELD.PREVIOUS_PINS];

        state[FIELD.PREVIOUS_PINS] = pins;

        if ((pins & previousPins & PIN.SELECT) === 0) {
            state[FIELD.BIT_COUNT] = 0;
            state[FIELD.OUTPUT_BIT] = 0;
        } else if (pins & ~previousPins & PIN.CLOCK) {
            handleRisingEdge(pins & PIN.DATA ? 1 : 0);
        } else if (~pins & previousPins & PIN.CLOCK) {
            handleFallingEdge();
        }
    };

    return {writePins, readPins: () => (state[FIELD.OUTPUT_BIT] ? PIN.DATA : 0), hasReceivedCommand: () => state[FIELD.HAS_RECEIVED_COMMAND] !== 0};
};
