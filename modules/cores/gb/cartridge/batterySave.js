import {machine} from '../activeMachine.js';
import {unpackNibbles} from './banks.js';
import {MBC2, MBC2_CELL_COUNT, MBC2_UNUSED_BITS} from './mbc2.js';

/** RAM images, padded or not, are a multiple of this, so the remainder of a file is its clock footer. */
const RAM_GRANULARITY = 256;

/** Returns the cartridge's RAM followed by its clock footer, or null if it keeps nothing. */
export const createBatterySave = () => {
    const {cartridge, cartridgeRam} = machine;

    if (!cartridge.hasSave) {
        return null;
    }

    const footer = cartridge.hasClock ? cartridge.mapper.clock.createFooter() : [];
    const save = new Uint8Array(cartridgeRam.length + footer.length);

    save.set(cartridgeRam);
    save.set(footer, cartridgeRam.length);

    return save;
};

const readMbc2Cells = (save) => (save.length === MBC2_CELL_COUNT / 2 ? unpackNibbles(save) : save).map((cell) => cell | MBC2_UNUSED_BITS);

/** Accepts a save that is shorter or longer than the RAM, with or without a clock footer. */
export const loadBatterySave = (save) => {
    const {cartridge, cartridgeRam} = machine;
    const remainder = save.length % RAM_GRANULARITY;
    const hasFooter = cartridge.hasClock && cartridge.mapper.clock.footerByteLengths.includes(remainder);
    const image = save.subarray(0, save.length - (hasFooter ? remainder : 0));

    cartridgeRam.set((cartridge.mapper === MBC2 ? readMbc2Cells(image) : image).subarray(0, cartridgeRam.length));

    if (hasFooter) {
        cartridge.mapper.clock.loadFooter(save.subarray(image.length));
    }
};
