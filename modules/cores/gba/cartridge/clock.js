import {defineFieldPart, defineFields} from '../../shared/machineState.js';

const FIELD = defineFields(['OFFSET_SECONDS', 'WEEKDAY_OFFSET', 'CONTROL']);

// The offset can be a century, which overflows 32 bits.
export const CLOCK_STATE_PART = defineFieldPart(FIELD, Float64Array);

/** Indexes of the clock's registers, in the order of both the serial protocol and the save file's footer. All but CONTROL are BCD. */
export const CLOCK_REGISTER = defineFields(['YEAR', 'MONTH', 'DAY', 'WEEKDAY', 'HOUR', 'MINUTE', 'SECOND', 'CONTROL']);
export const CLOCK_REGISTER_COUNT = Object.keys(CLOCK_REGISTER).length;

/** The footer is the registers, then the Unix time at which they were read as a little-endian 64-bit integer. mGBA uses the same layout. */
export const CLOCK_FOOTER_LENGTH = 16;

const {YEAR, MONTH, DAY, WEEKDAY, HOUR, MINUTE, SECOND, CONTROL} = CLOCK_REGISTER;
const CONTROL_24_HOUR = 0x40;
const CONTROL_WRITABLE_MASK = 0x6a;
const HOUR_PM = 0x80;
const HOUR_MASK = 0x3f;
const FIRST_YEAR = 2000;
const MAX_FOOTER_SECONDS = Date.UTC(2200, 0) / 1000;

const encodeBcd = (value) => (Math.floor(value / 10) << 4) | (value % 10);

const decodeBcd = (byte) => (byte >> 4) * 10 + (byte & 15);

const toLocalSeconds = (unixSeconds) => unixSeconds - new Date(unixSeconds * 1000).getTimezoneOffset() * 60;

/** The S-3511's timekeeping: the device's local time plus an offset that changes only when the game sets the clock. */
export const createClock = (state, onChange) => {
    // Not machine state, so that loading a state or rewinding does not move the clock.
    let nowSeconds = 0;

    const setNow = (nowMs) => {
        nowSeconds = Math.floor(nowMs / 1000);
    };

    const is24Hour = () => (state[FIELD.CONTROL] & CONTROL_24_HOUR) !== 0;

    const setField = (field, value) => {
        if (state[field] !== value) {
            state[field] = value;
            onChange();
        }
    };

    /** The clock's reading is in the UTC fields of the result. */
    const getDate = () => new Date((toLocalSeconds(nowSeconds) + state[FIELD.OFFSET_SECONDS]) * 1000);

    const readRegisters = (registers) => {
        const date = getDate();
        const hour = date.getUTCHours();

        registers[YEAR] = encodeBcd(date.getUTCFullYear() % 100);
        registers[MONTH] = encodeBcd(date.getUTCMonth() + 1);
        registers[DAY] = encodeBcd(date.getUTCDate());
        registers[WEEKDAY] = (date.getUTCDay() + state[FIELD.WEEKDAY_OFFSET]) % 7;
        registers[HOUR] = encodeBcd(is24Hour() ? hour : hour % 12) | (hour >= 12 ? HOUR_PM : 0);
        registers[MINUTE] = encodeBcd(date.getUTCMinutes());
        registers[SECOND] = encodeBcd(date.getUTCSeconds());
        registers[CONTROL] = state[FIELD.CONTROL];
    };

    /** Sets the offset so that the clock reads `registers` at `unixSeconds`. */
    const writeDateTime = (registers, unixSeconds = nowSeconds) => {
        const [year, month, day, minute, second] = [YEAR, MONTH, DAY, MINUTE, SECOND].map((index) => decodeBcd(registers[index]));
        const writtenHour = decodeBcd(registers[HOUR] & HOUR_MASK);
        const hour = !is24Hour() && registers[HOUR] & HOUR_PM ? (writtenHour % 12) + 12 : writtenHour;
        const date = new Date(Date.UTC(FIRST_YEAR + year, month - 1, day, hour, minute, second));

        setField(FIELD.OFFSET_SECONDS, date.getTime() / 1000 - toLocalSeconds(unixSeconds));
        setField(FIELD.WEEKDAY_OFFSET, ((registers[WEEKDAY] & 7) + 7 - date.getUTCDay()) % 7);
    };

    const writeControl = (value) => setField(FIELD.CONTROL, value & CONTROL_WRITABLE_MASK);

    const resetRegisters = () => {
        const registers = new Uint8Array(CLOCK_REGISTER_COUNT).fill(1, MONTH, DAY + 1);

        writeControl(0);
        writeDateTime(registers);
    };

    /** `footer` may be null. One with no plausible time, as written before a game first reads its clock, is ignored. */
    const load = (footer) => {
        const unixSeconds = footer ? Number(new DataView(footer.buffer, footer.byteOffset).getBigInt64(CLOCK_REGISTER_COUNT, true)) : -1;

        writeControl(CONTROL_24_HOUR);

        if (unixSeconds >= 0 && unixSeconds < MAX_FOOTER_SECONDS && footer[MONTH] !== 0) {
            writeControl(footer[CONTROL]);
            writeDateTime(footer, unixSeconds);
        }
    };

    const createFooter = () => {
        const footer = new Uint8Array(CLOCK_FOOTER_LENGTH);

        readRegisters(footer);
        footer[HOUR] = encodeBcd(getDate().getUTCHours());
        new DataView(footer.buffer).setBigInt64(CLOCK_REGISTER_COUNT, BigInt(nowSeconds), true);

        return footer;
    };

    return {load, setNow, readRegisters, writeDateTime, writeControl, resetRegisters, createFooter};
};
