import {CARTRIDGE_STATE_PARTS, createCartridge} from '../../../../modules/cores/gba/cartridge/index.js';
import {createMachineState} from '../../../../modules/cores/shared/machineState.js';

export const SAVE_ADDRESS = 0x0e000000;

export const loadCartridge = ({markers = [], battery, overrides, nowMs = 0, romLength = 0x400} = {}) => {
    const machineState = createMachineState('gba', CARTRIDGE_STATE_PARTS);
    const cartridge = createCartridge({views: machineState.views});
    const rom = new Uint8Array(romLength);

    markers.forEach((marker, index) => rom.set(new TextEncoder().encode(marker), romLength - (index + 1) * 16));
    cartridge.load(rom, battery, overrides, nowMs);

    return {...cartridge, machineState};
};

/** A save in which no byte looks like padding. */
export const createSaveFile = (length) => Uint8Array.from({length}, (_, index) => 1 + (index % 251));

export const areBytesEqual = (first, second) => Buffer.compare(first, second) === 0;

export const sendFlashCommand = (cartridge, command, offset = 0x5555) => {
    cartridge.writeSave(SAVE_ADDRESS + 0x5555, 0xaa);
    cartridge.writeSave(SAVE_ADDRESS + 0x2aaa, 0x55);
    cartridge.writeSave(SAVE_ADDRESS + offset, command);
};

export const programFlash = (cartridge, offset, value) => {
    sendFlashCommand(cartridge, 0xa0);
    cartridge.writeSave(SAVE_ADDRESS + offset, value);
};

export const selectFlashBank = (cartridge, bank) => {
    sendFlashCommand(cartridge, 0xb0);
    cartridge.writeSave(SAVE_ADDRESS, bank);
};

const formatBits = (value, bitCount) => value.toString(2).padStart(bitCount, '0');

export const sendEepromBits = (cartridge, bits) => [...bits].forEach((bit) => cartridge.writeEeprom(Number(bit)));

export const writeEepromBlock = (cartridge, addressBits, block, bytes) =>
    sendEepromBits(cartridge, `10${formatBits(block, addressBits)}${bytes.map((byte) => formatBits(byte, 8)).join('')}0`);

export const readEepromBlock = (cartridge, addressBits, block) => {
    sendEepromBits(cartridge, `11${formatBits(block, addressBits)}0`);

    const reply = Array.from({length: 68}, () => cartridge.readEeprom()).join('');

    return reply
        .slice(4)
        .match(/.{8}/g)
        .map((bits) => parseInt(bits, 2));
};
