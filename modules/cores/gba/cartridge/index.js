import {CLOCK_FOOTER_LENGTH, CLOCK_STATE_PART, createClock} from './clock.js';
import {CLOCK_PORT_STATE_PART, CLOCK_TRANSFER_PART, createClockPort} from './clockPort.js';
import {EEPROM_REQUEST_PART, EEPROM_STATE_PART, createEeprom} from './eeprom.js';
import {FLASH_STATE_PART, createFlash, isFlashCommandStart} from './flash.js';
import {GPIO_STATE_PART, createGpio} from './gpio.js';
import {scanMarkers} from './markers.js';
import {SAVE_BYTES_PART, SAVE_STATE_PART, createSaveMemory} from './saveMemory.js';
import {ERASED_BYTE, SAVE_BYTE_LENGTHS, SAVE_TYPE, SAVE_TYPE_BY_OVERRIDE, isEepromType, isFlashType} from './saveTypes.js';

export const CARTRIDGE_STATE_PARTS = {
    save: SAVE_STATE_PART,
    flash: FLASH_STATE_PART,
    eeprom: EEPROM_STATE_PART,
    eepromRequest: EEPROM_REQUEST_PART,
    gpio: GPIO_STATE_PART,
    cartridgeClock: CLOCK_STATE_PART,
    cartridgeClockPort: CLOCK_PORT_STATE_PART,
    cartridgeClockTransfer: CLOCK_TRANSFER_PART,
    saveBytes: SAVE_BYTES_PART,
};

const SAVE_OFFSET_MASK = 0xffff;
const SRAM_OFFSET_MASK = SAVE_BYTE_LENGTHS[SAVE_TYPE.SRAM] - 1;

// A ROM over 16 MiB leaves the EEPROM only the last 256 bytes of its region.
const SMALL_ROM_LIMIT = 0x1000000;
const EEPROM_START_SMALL_ROM = 0x0d000000;
const EEPROM_START_LARGE_ROM = 0x0dffff00;

/** Every chip's size is a multiple of the smallest, so the remainder shows whether there is a clock footer. */
const splitBatterySave = (battery) => {
    const hasFooter = battery.length % SAVE_BYTE_LENGTHS[SAVE_TYPE.EEPROM_512] === CLOCK_FOOTER_LENGTH;

    return hasFooter
        ? {contents: battery.subarray(0, -CLOCK_FOOTER_LENGTH), footer: battery.subarray(-CLOCK_FOOTER_LENGTH)}
        : {contents: battery, footer: null};
};

/** Everything on a cartridge but its ROM: the save chip, the clock and the rumble motor. */
export const createCartridge = ({views}) => {
    let isBatteryChanged = false;
    let isClockExpected = false;
    let eepromStart = EEPROM_START_SMALL_ROM;

    const markBatteryChanged = () => {
        isBatteryChanged = true;
    };

    const saveMemory = createSaveMemory(views.save, views.saveBytes, markBatteryChanged);
    const flash = createFlash(views.flash, saveMemory);
    const eeprom = createEeprom(views.eeprom, views.eepromRequest, saveMemory);
    const clock = createClock(views.cartridgeClock, markBatteryChanged);
    const clockPort = createClockPort(views.cartridgeClockPort, views.cartridgeClockTransfer, clock);
    const gpio = createGpio(views.gpio, clockPort);

    /** Expects zeroed state. `overrides` is `{saveType, clock}`; whatever is absent or 'auto' is detected. */
    const load = (rom, battery, overrides, nowMs) => {
        const markers = scanMarkers(rom);
        const {contents, footer} = splitBatterySave(battery ?? new Uint8Array(0));
        const isClockAllowed = overrides?.clock !== 'off';

        saveMemory.load(contents, markers.saveTypes, SAVE_TYPE_BY_OVERRIDE.get(overrides?.saveType));
        clock.setNow(nowMs);
        clock.load(footer);
        gpio.reset(isClockAllowed);
        isClockExpected = isClockAllowed && (overrides?.clock === 'on' || markers.hasClock || footer !== null);
        eepromStart = rom.length > SMALL_ROM_LIMIT ? EEPROM_START_LARGE_ROM : EEPROM_START_SMALL_ROM;
        isBatteryChanged = false;
    };

    const readSave = (address) => {
        const saveType = saveMemory.getType();

        if (saveType === SAVE_TYPE.SRAM) {
            return saveMemory.readByte(address & SRAM_OFFSET_MASK);
        }

        const isUnconnected = isEepromType(saveType) || (saveType === SAVE_TYPE.NONE && saveMemory.isTypeConfirmed());

        // A chip of unknown type reads like idle Flash, which serves a loaded save of either kind.
        return isUnconnected ? ERASED_BYTE : flash.readByte(address & SAVE_OFFSET_MASK);
    };

    const writeSave = (address, value) => {
        const offset = address & SAVE_OFFSET_MASK;
        const byte = value & 0xff;

        saveMemory.detectParallelChip(isFlashCommandStart(offset, byte));

        if (saveMemory.getType() === SAVE_TYPE.SRAM) {
            saveMemory.writeByte(offset & SRAM_OFFSET_MASK, byte);
        } else if (isFlashType(saveMemory.getType())) {
            flash.writeByte(offset, byte);
        }
    };

    const takeBatteryChanged = () => {
        const wasChanged = isBatteryChanged;

        isBatteryChanged = false;

        return wasChanged;
    };

    const getBatterySave = () => {
        const contents = saveMemory.getContents();
        const footer = isClockExpected || clockPort.hasReceivedCommand() ? clock.createFooter() : [];
        const battery = new Uint8Array(contents.length + footer.length);

        battery.set(contents);
        battery.set(footer, contents.length);

        return battery.length > 0 ? battery : null;
    };

    return {
        load,
        startFrame: clock.setNow,
        readSave,
        writeSave,
        isEepromAddress: (address) => address >= eepromStart && saveMemory.isEepromPossible(),
        readEeprom: eeprom.readBit,
        writeEeprom: eeprom.writeBit,
        isGpioReadable: gpio.isReadable,
        readGpio: gpio.readRegister,
        writeRom: gpio.writeRegister,
        takeRumble: gpio.takeRumble,
        takeBatteryChanged,
        getBatterySave,
    };
};
