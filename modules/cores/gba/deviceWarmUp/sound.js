import {MASTER_ENABLE} from '../../shared/sound/registers.js';
import {CHANNEL_REGISTER_SIZE, CONTROL, CONTROL_SHIFT, FIFO_A_ADDRESS, FIFO_B_ADDRESS, FIRST_REGISTER, SPECIAL_TIMING} from '../dma/registers.js';
import {MIXER_REGISTERS_BY_OFFSET, OFFSET, TONE_REGISTERS_BY_OFFSET} from '../sound/registerMap.js';
import {CONTROL as TIMER_CONTROL, TM0CNT_L} from '../timers.js';

const {ENABLE, IRQ_ENABLE, CASCADE, PRESCALER} = TIMER_CONTROL;
const TIMER_CONTROLS = [0, ENABLE, ENABLE, ENABLE, ENABLE | IRQ_ENABLE, ENABLE | PRESCALER, ENABLE | CASCADE | IRQ_ENABLE];

/** Reload values for sample rates from 16 to 32 kHz. A clock reloads 0 instead, and its cascades take more than 32 bits of cycles. */
const MIN_RELOAD = 0xfc00;
const RELOAD_RANGE = 0x200;

const FIFO_CONTROL = CONTROL.REPEAT | (SPECIAL_TIMING << CONTROL_SHIFT.TIMING);
const WRITES_PER_STEP = 2;

const listOffsets = (registersByOffset) => registersByOffset.flatMap((entry, offset) => (entry ? [offset] : []));

const OFFSETS = [...listOffsets(TONE_REGISTERS_BY_OFFSET), ...listOffsets(MIXER_REGISTERS_BY_OFFSET), OFFSET.WAVE_RAM, OFFSET.FIFO_A];

const startFifoA = ({drawDataAddress, startDma}) => startDma(1, drawDataAddress(), FIFO_A_ADDRESS, 0, FIFO_CONTROL);

const startFifoB = ({drawDataAddress, startDma}) => startDma(2, drawDataAddress(), FIFO_B_ADDRESS, 0, FIFO_CONTROL);

const enableSound = ({writeRegister}) => writeRegister(OFFSET.SOUNDCNT_X, MASTER_ENABLE);

const changeTimer = ({drawInteger, drawItem, writeRegister}) =>
    writeRegister(TM0CNT_L + drawInteger(4) * 4, (drawInteger(3) === 0 ? 0 : MIN_RELOAD + drawInteger(RELOAD_RANGE)) | (drawItem(TIMER_CONTROLS) << 16), 4);

export const changeSound = (driver) => {
    const {drawInteger, drawBits, drawItem, readRegister, writeRegister} = driver;

    drawItem([startFifoA, startFifoB, enableSound, changeTimer])(driver);
    readRegister(drawItem([drawItem(OFFSETS), OFFSET.SOUNDCNT_X, TM0CNT_L + drawInteger(8) * 2, FIRST_REGISTER + drawInteger(CHANNEL_REGISTER_SIZE)]));

    for (let index = 0; index < WRITES_PER_STEP; index++) {
        writeRegister(drawItem(OFFSETS), drawBits(~0), drawItem([1, 2, 4]));
    }
};
