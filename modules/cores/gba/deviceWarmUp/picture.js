import {EWRAM_START, IO_START, OAM_SIZE, PALETTE_SIZE, REGION, VRAM_SIZE} from '../bus/memoryMap.js';
import {DISPSTAT, VCOUNT} from '../display/index.js';
import {ADDRESS_MODE, CONTROL, CONTROL_SHIFT, DMA_TRIGGER} from '../dma/registers.js';
import {AFFINE_ONE, AFFINE_REGISTER_STRIDE, DISPCNT, MODE, REGISTER, SCREEN_WIDTH, SPRITE_VRAM_ADDRESS} from '../video/registers.js';
import {ATTRIBUTE_0} from '../video/spriteTable.js';
import {DATA_SIZE} from './driver.js';

const PALETTE_START = REGION.PALETTE << 24;
const VRAM_START = REGION.VRAM << 24;
const OAM_START = REGION.OAM << 24;
const ANY_VALUE = 0xffff;
const FULL_WEIGHT = 16;

/** With this many sprites, some lines have overlapping ones and some have not. */
const USED_SPRITE_COUNT = 24;
const OAM_ENTRY_SIZE = 8;
const USED_OAM_SIZE = USED_SPRITE_COUNT * OAM_ENTRY_SIZE;
const USED_OAM_START = OAM_START + OAM_SIZE - USED_OAM_SIZE;

const MODES = [MODE.TEXT, MODE.TEXT, ...Object.values(MODE)];
const DISPLAY_OPTIONS = ANY_VALUE & ~(DISPCNT.MODE_MASK | DISPCNT.FORCED_BLANK);
const COPY_DESTINATIONS = [EWRAM_START, PALETTE_START, PALETTE_START + PALETTE_SIZE / 2, VRAM_START, VRAM_START + SPRITE_VRAM_ADDRESS, USED_OAM_START];
const COPY_OPTIONS = CONTROL.IRQ_ENABLE | (ADDRESS_MODE.FIXED << CONTROL_SHIFT.SOURCE_MODE);
const LINE_DESTINATIONS = [IO_START + REGISTER.BG0HOFS * 2, PALETTE_START, USED_OAM_START];
const LINE_CONTROL = CONTROL.REPEAT | (DMA_TRIGGER.HORIZONTAL_BLANK << CONTROL_SHIFT.TIMING) | (ADDRESS_MODE.RELOAD << CONTROL_SHIFT.DESTINATION_MODE);

export const fillVideoMemory = ({write, copyData}) => {
    for (let offset = 0; offset < VRAM_SIZE; offset += DATA_SIZE) {
        copyData(VRAM_START + offset, DATA_SIZE);
    }

    for (let address = OAM_START; address < USED_OAM_START; address += OAM_ENTRY_SIZE) {
        write(address, ATTRIBUTE_0.DISABLED, 2);
    }

    copyData(USED_OAM_START, USED_OAM_SIZE);
    copyData(PALETTE_START, PALETTE_SIZE);
};

/** Values that have a path of their own, such as an unscaled background or a full-width window, are drawn more often than chance would. */
const changeRegisters = ({drawInteger, drawBits, drawItem, writeRegister}) => {
    const setRegister = (register, value, byteCount) => writeRegister(register * 2, value, byteCount);
    const drawRareBits = (mask) => (drawInteger(6) === 0 ? drawBits(mask) : 0);
    const affineOffset = drawInteger(2) * AFFINE_REGISTER_STRIDE;
    const affineMask = drawItem([0, AFFINE_ONE - 1]);

    setRegister(REGISTER.DISPCNT, drawItem(MODES) | drawBits(DISPLAY_OPTIONS) | drawBits(DISPCNT.LAYERS) | drawRareBits(DISPCNT.FORCED_BLANK));
    setRegister(REGISTER.GREENSWAP, drawRareBits(1));
    setRegister(REGISTER.BG0CNT + drawInteger(4), drawBits(ANY_VALUE));
    setRegister(REGISTER.BG0HOFS + drawInteger(8), drawBits(ANY_VALUE));
    setRegister(REGISTER.BG2PA + affineOffset, AFFINE_ONE - 2 * drawBits(affineMask));
    setRegister(REGISTER.BG2PC + affineOffset, drawItem([0, drawBits(affineMask) - drawBits(affineMask)]));
    setRegister(REGISTER.BG2X + affineOffset, (drawBits(affineMask) - drawBits(affineMask)) << 6, 4);
    setRegister(REGISTER.WIN0H + drawInteger(6), drawItem([SCREEN_WIDTH, drawBits(ANY_VALUE), drawBits(ANY_VALUE) | drawBits(ANY_VALUE)]));
    setRegister(REGISTER.MOSAIC, drawRareBits(ANY_VALUE));
    setRegister(REGISTER.BLDCNT, drawBits(ANY_VALUE));
    setRegister(drawItem([REGISTER.BLDALPHA, REGISTER.BLDY]), drawItem([FULL_WEIGHT, drawBits(ANY_VALUE), drawBits(ANY_VALUE)]));
};

const changeSprite = ({drawInteger, drawBits, write}) => {
    const address = USED_OAM_START + drawInteger(USED_SPRITE_COUNT) * OAM_ENTRY_SIZE;

    write(address, drawBits(~0), 4);
    write(address + 4, drawBits(ANY_VALUE) | ((drawInteger(2 * AFFINE_ONE) - AFFINE_ONE) << 16), 4);
};

const startCopy = ({drawInteger, drawBits, drawItem, drawDataAddress, startDma}) => {
    const unitSize = drawItem([2, 4]);
    const control = drawBits(COPY_OPTIONS) | (unitSize === 4 ? CONTROL.WORD_SIZED : 0);

    startDma(3, drawDataAddress(), drawItem(COPY_DESTINATIONS), 1 + drawInteger(USED_OAM_SIZE / unitSize), control);
};

const startLineCopies = ({drawBits, drawItem, drawDataAddress, startDma}) =>
    startDma(0, drawDataAddress(), drawItem(LINE_DESTINATIONS), 1, LINE_CONTROL | drawBits(CONTROL.WORD_SIZED));

const stopLineCopies = ({stopDma}) => stopDma(0);

const changeInterrupts = ({drawBits, writeRegister}) => writeRegister(DISPSTAT, drawBits(ANY_VALUE));

export const changePicture = (driver) => {
    changeRegisters(driver);
    changeSprite(driver);
    driver.drawItem([startCopy, startCopy, startLineCopies, stopLineCopies, changeInterrupts])(driver);
    driver.readRegister(driver.drawItem([DISPSTAT, VCOUNT, driver.drawInteger(REGISTER.BLDY) * 2]));
};
