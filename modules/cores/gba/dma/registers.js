import {defineArrayPart, defineFields} from '../../shared/machineState.js';

export const CHANNEL_COUNT = 4;
export const FIRST_REGISTER = 0xb0;
export const CHANNEL_REGISTER_SIZE = 12;

export const FIFO_A_ADDRESS = 0x040000a0;
export const FIFO_B_ADDRESS = 0x040000a4;

/** Offsets within a channel's registers. */
export const CHANNEL_REGISTER = {SOURCE: 0, DESTINATION: 4, COUNT: 8, CONTROL: 10};

export const CONTROL = {REPEAT: 0x0200, WORD_SIZED: 0x0400, CARTRIDGE_REQUEST: 0x0800, IRQ_ENABLE: 0x4000, ENABLE: 0x8000};
export const CONTROL_SHIFT = {DESTINATION_MODE: 5, SOURCE_MODE: 7, TIMING: 12};
export const SPECIAL_TIMING = 3;
export const ADDRESS_MODE = defineFields(['INCREMENT', 'DECREMENT', 'FIXED', 'RELOAD']);
export const DMA_TRIGGER = defineFields(['IMMEDIATE', 'VERTICAL_BLANK', 'HORIZONTAL_BLANK', 'SOUND_FIFO', 'VIDEO_CAPTURE', 'NONE']);

const {SOUND_FIFO, VIDEO_CAPTURE, NONE} = DMA_TRIGGER;
const SPECIAL_TRIGGERS = [NONE, SOUND_FIFO, SOUND_FIFO, VIDEO_CAPTURE];

/** Channel 0 cannot read the cartridge, and only channel 3 can write to it. */
export const SOURCE_MASKS = [0x07ffffff, 0x0fffffff, 0x0fffffff, 0x0fffffff];
export const DESTINATION_MASKS = [0x07ffffff, 0x07ffffff, 0x07ffffff, 0x0fffffff];

/** Each channel's internal address and count registers, and the last value that it read. */
export const DMA_STATE_PARTS = {
    dmaSources: defineArrayPart(Int32Array, CHANNEL_COUNT),
    dmaDestinations: defineArrayPart(Int32Array, CHANNEL_COUNT),
    dmaCounts: defineArrayPart(Int32Array, CHANNEL_COUNT),
    dmaLatches: defineArrayPart(Int32Array, CHANNEL_COUNT),
};

/** The index in the `io` view. */
export const getRegisterIndex = (channel, register) => (FIRST_REGISTER + channel * CHANNEL_REGISTER_SIZE + register) >> 1;

export const getDestinationMode = (control) => (control >> CONTROL_SHIFT.DESTINATION_MODE) & 3;
export const getSourceMode = (control) => (control >> CONTROL_SHIFT.SOURCE_MODE) & 3;

export const getTrigger = (channel, control) => {
    const timing = (control >> CONTROL_SHIFT.TIMING) & 3;

    if (!(control & CONTROL.ENABLE)) {
        return NONE;
    }

    return timing === SPECIAL_TIMING ? SPECIAL_TRIGGERS[channel] : timing;
};
