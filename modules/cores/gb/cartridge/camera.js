import {machine, mapper, times} from '../activeMachine.js';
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

const areRegistersSelected = () => (mapper[MAPPER.RAM_BANK] & REGISTER_BANK) !== 0;

const isCapturing = (time) => {
    const ticksLeft = times[TIME.CAPTURE_END] - time;

    if (ticksLeft > 0) {
        limitStableTicks(ticksLeft);
    }

    return ticksLeft > 0;
};

/** RAM is unreadable until the capture ends, so the image can be stored as it starts. */
const writeControl = (value, time) => {
    if ((value & CONTROL.CAPTURE) === 0) {
        times[TIME.CAPTURE_END] = time;
    } else if (!isCapturing(time)) {
        times[TIME.CAPTURE_END] = time + getCaptureCycles(machine.mapperMemory) * machine.timing.cycle;
        captureImage(machine.mapperMemory, machine.host.cameraFrame?.(), machine.cartridgeRam);
    }
};

export const CAMERA = defineMapper({
    getHighRomBank: () => mapper[MAPPER.ROM_BANK] & 0x3f,
    readRam: (address, time) => {
        if (!areRegistersSelected()) {
            return isCapturing(time) ? 0 : loadRamByte(getRamIndex(address));
        }

        const control = (machine.mapperMemory[CAMERA_REGISTER.CONTROL] & CONTROL.FILTER) | (isCapturing(time) ? CONTROL.CAPTURE : 0);

        return (address & REGISTER_MASK) === CAMERA_REGISTER.CONTROL ? control : 0;
    },
    writeRam: (address, value, time) => {
        if (areRegistersSelected()) {
            machine.mapperMemory[address & REGISTER_MASK] = value;

            if ((address & REGISTER_MASK) === CAMERA_REGISTER.CONTROL) {
                writeControl(value, time);
            }
        } else if (!isCapturing(time)) {
            writeBankedRam(address, value);
        }
    },
});
