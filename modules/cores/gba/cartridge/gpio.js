import {defineFieldPart, defineFields} from '../../shared/machineState.js';

// In address order.
const FIELD = defineFields(['DATA', 'DIRECTION', 'CONTROL']);

export const GPIO_STATE_PART = defineFieldPart(FIELD);

const FIRST_REGISTER_OFFSET = 0xc4;
const ROM_OFFSET_MASK = 0x01ffffff;
const PIN_MASK = 0x0f;
const RUMBLE_PIN = 0x08;
const CONTROL_READABLE = 0x01;

const getRegisterIndex = (address) => ((address & ROM_OFFSET_MASK) - FIRST_REGISTER_OFFSET) >>> 1;

const isRegisterAddress = (address) => getRegisterIndex(address) <= FIELD.CONTROL;

/** The ROM chip's four-pin port. Pins 0-2 go to the clock and pin 3 to the rumble motor. */
export const createGpio = (state, clockPort) => {
    let isClockConnected = true;
    let hasMotorRun = false;

    const getDrivenPins = () => state[FIELD.DATA] & state[FIELD.DIRECTION];

    const isMotorOn = () => (getDrivenPins() & RUMBLE_PIN) !== 0;

    const reset = (shouldConnectClock) => {
        isClockConnected = shouldConnectClock;
        hasMotorRun = false;
    };

    const isReadable = (address) => (state[FIELD.CONTROL] & CONTROL_READABLE) !== 0 && isRegisterAddress(address);

    const readRegister = (address) => {
        const index = getRegisterIndex(address);

        return index === FIELD.DATA ? getDrivenPins() | (clockPort.readPins() & ~state[FIELD.DIRECTION]) : state[index];
    };

    const writeRegister = (address, value) => {
        if (!isRegisterAddress(address)) {
            return;
        }

        const index = getRegisterIndex(address);

        state[index] = value & (index === FIELD.CONTROL ? CONTROL_READABLE : PIN_MASK);
        hasMotorRun ||= isMotorOn();

        if (isClockConnected) {
            clockPort.writePins(getDrivenPins());
        }
    };

    /** True if the motor was on at any time since the last call. Games pulse it faster than the frame rate. */
    const takeRumble = () => {
        const wasOn = hasMotorRun || isMotorOn();

        hasMotorRun = false;

        return wasOn;
    };

    return {reset, isReadable, readRegister, writeRegister, takeRumble};
};
