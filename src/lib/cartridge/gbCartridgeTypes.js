import {formatHex} from '../text/formatNumber.js';

const RAM = {hasRam: true};
const BATTERY = {...RAM, hasBattery: true};
const BATTERY_AND_CLOCK = {...BATTERY, hasClock: true};
const RUMBLE = {hasRumble: true};

const defineType = (name, mapper, features = {}) =>
    Object.freeze({name, mapper, hasRam: false, hasBattery: false, hasClock: false, hasRumble: false, ...features});

/** Keyed by the header byte at 0x147. A null mapper marks hardware that the core does not emulate. */
const CARTRIDGE_TYPES = {
    0x00: defineType('ROM only', 'none'),
    0x01: defineType('MBC1', 'mbc1'),
    0x02: defineType('MBC1', 'mbc1', RAM),
    0x03: defineType('MBC1', 'mbc1', BATTERY),
    0x05: defineType('MBC2', 'mbc2'),
    0x06: defineType('MBC2', 'mbc2', BATTERY),
    0x08: defineType('ROM with RAM', 'none', RAM),
    0x09: defineType('ROM with RAM', 'none', BATTERY),
    0x0b: defineType('MMM01', null),
    0x0c: defineType('MMM01', null),
    0x0d: defineType('MMM01', null, BATTERY),
    0x0f: defineType('MBC3', 'mbc3', {...BATTERY_AND_CLOCK, hasRam: false}),
    0x10: defineType('MBC3', 'mbc3', BATTERY_AND_CLOCK),
    0x11: defineType('MBC3', 'mbc3'),
    0x12: defineType('MBC3', 'mbc3', RAM),
    0x13: defineType('MBC3', 'mbc3', BATTERY),
    0x19: defineType('MBC5', 'mbc5'),
    0x1a: defineType('MBC5', 'mbc5', RAM),
    0x1b: defineType('MBC5', 'mbc5', BATTERY),
    0x1c: defineType('MBC5', 'mbc5', RUMBLE),
    0x1d: defineType('MBC5', 'mbc5', {...RAM, ...RUMBLE}),
    0x1e: defineType('MBC5', 'mbc5', {...BATTERY, ...RUMBLE}),
    0x20: defineType('MBC6', null, BATTERY),
    0x22: defineType('MBC7', null, BATTERY),
    0xfc: defineType('Camera', 'camera', BATTERY),
    0xfd: defineType('TAMA5', null, BATTERY_AND_CLOCK),
    0xfe: defineType('HuC3', 'huc3', BATTERY_AND_CLOCK),
    0xff: defineType('HuC1', 'huc1', BATTERY),
};

/** Returns `{name, mapper, hasRam, hasBattery, hasClock, hasRumble}` for the header's cartridge type `code`. */
export const getGbCartridgeType = (code) => CARTRIDGE_TYPES[code] ?? defineType(`type 0x${formatHex(code, 2)}`, null);
