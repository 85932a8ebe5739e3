import {limitStableTicks} from '../cpu/pollingLoop.js';
import * as MAPPER from '../fields/mapper.js';
import * as TIME from '../fields/time.js';
import {defineMapper, getRamIndex, loadRamByte, writeBankedRam} from './banks.js';
import {CAMERA_REGISTER, captureImage, getCaptureCycles} from './cameraSensor.js';

// `machine.mapperMemory` holds the camera's registers.

const REGISTER_BANK = 0x10;
const REGISTER_MASK = 0x7f;
const CONTROL = {CAPTURE: 0x01, FILTER: 0x06};

export const CAMERA_RAM_BYTE_LENGTH = 0x20000;

const areRegistersSelected = ({mapper}) => (mapper[MAPPER.RAM_BANK] & REGISTER_BANK) !== 0;

const isCapturing = (machine, time) => {
    const ticksLeft = machine.times[TIME.CAPTURE_END] - time;

    if (ticksLeft > 0) {
        limitStableTicks(machine, ticksLeft);
    }

    return ticksLeft > 0;
};

/** RAM is unreadable until the capture ends, so the image can be stored as it starts. */
const writeControl = (machine, value, time) => {
    if ((value & CONTROL.CAPTURE) === 0) {
        machine.times[TIME.CAPTURE_END] = time;
    } else if (!isCapturing(machine, time)) {
        machine.times[TIME.CAPTURE_END] = time + getCaptureCycles(machine.mapperMemory) * machine.timing.cycle;
        captureImage(machine.mapperMemory, machine.host.cameraFrame?.(), machine.cartridgeRam);
    }
};

export const CAMERA = defineMapper({
    getHighRomBank: ({mapper}) => mapper[MAPPER.ROM_BANK] & 0x3f,
    readRam: (machine, address, time) => {
        if (!areRegistersSelected(machine)) {
            return isCapturing(machine, time) ? 0 : loadRamByte(machine, getRamIndex(machine, address));
        }

        const control = (machine.mapperMemory[CAMERA_REGISTER.CONTROL] & CONTROL.FILTER) | (isCapturing(machine, time) ? CONTROL.CAPTURE : 0);

        return (address & REGISTER_MASK) === CAMERA_REGISTER.CONTROL ? control : 0;
    },
    writeRam: (machine, address, value, time) => {
        if (areRegistersSelected(machine)) {
            machine.mapperMemory[address & REGISTER_MASK] = value;

            if ((address & REGISTER_MASK) === CAMERA_REGISTER.CONTROL) {
                writeControl(machine, value, time);
            }
        } else if (!isCapturing(machine, time)) {
            writeBankedRam(machine, address, value);
        }
    },
});
