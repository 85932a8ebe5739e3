import {defineFieldPart, defineFields} from '../../shared/machineState.js';

/** VOLUMES and ROUTING are the low and high bytes of SOUNDCNT_H. */
export const MIXER_REGISTER = defineFields(['VOLUMES', 'ROUTING', 'BIAS_LOW', 'BIAS_HIGH']);
export const MIXER_CONTROL_STATE = defineFieldPart(MIXER_REGISTER, Uint8Array);

const FIFO_A_FULL_VOLUME = 0x04;

/** ROUTING has one nibble for each FIFO. */
export const ROUTE_RIGHT = 0x1;
export const ROUTE_LEFT = 0x2;
const ROUTE_TIMER_1 = 0x4;
const ROUTE_RESET = 0x8;

const DEFAULT_BIAS = 0x200;
const DAC_MAXIMUM = 0x3ff;

/** Output units per step of the 10-bit DAC. */
const DAC_GAIN = 48;

/** Clipping follows the output filters, so its limits are a third wider than the DAC's to leave their overshoot intact. */
const CLIPPING_GAIN = 64;

/** At full volume, a step of a tone channel is 16 DAC steps, and a step of a sample channel is 4. Tone volume 3 is prohibited. */
const TONE_BASE_GAINS = [3, 6, 12, 12];
const FIFO_FULL_GAIN = 4 * DAC_GAIN;

/** The mask of the FIFOs that a write of `routing` resets. */
export const getFifoResetMask = (routing) => (routing & ROUTE_RESET ? 1 : 0) | ((routing >> 4) & ROUTE_RESET ? 2 : 0);

/** Decodes SOUNDCNT_H and SOUNDBIAS. */
export const createMixerControl = (registers) => {
    const powerOn = () => {
        registers[MIXER_REGISTER.BIAS_HIGH] = DEFAULT_BIAS >> 8;
    };

    const hasRoute = (fifoIndex, route) => ((registers[MIXER_REGISTER.ROUTING] >> (fifoIndex * 4)) & route) !== 0;

    const getRoutedGain = (fifoIndex) => (registers[MIXER_REGISTER.VOLUMES] & (FIFO_A_FULL_VOLUME << fifoIndex) ? FIFO_FULL_GAIN : FIFO_FULL_GAIN >> 1);

    const getBias = () => ((registers[MIXER_REGISTER.BIAS_HIGH] << 8) | registers[MIXER_REGISTER.BIAS_LOW]) & DAC_MAXIMUM;

    return {
        powerOn,
        getToneBaseGain: () => TONE_BASE_GAINS[registers[MIXER_REGISTER.VOLUMES] & 3],
        getFifoTimerIndex: (fifoIndex) => (hasRoute(fifoIndex, ROUTE_TIMER_1) ? 1 : 0),
        getFifoGain: (fifoIndex, route) => (hasRoute(fifoIndex, route) ? getRoutedGain(fifoIndex) : 0),
        // The DAC clips the sum of the bias and all channels.
        getMinimumOutput: () => Math.imul(getBias(), -CLIPPING_GAIN),
        getMaximumOutput: () => (DAC_MAXIMUM - getBias()) * CLIPPING_GAIN,
    };
};
