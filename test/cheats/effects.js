import {createCheatMachine, GB_BANK_BYTE_LENGTH, NO_OUTPUT} from './cheatMachine.js';
import {formatHex} from './encryption.js';

// An effect reads "setup -> changed bytes". Numbers are hex, "2:A100" is bank 2, "keys" is the held mask and "button" the cheat button.
const ASSIGNMENT_PATTERN = /(u8|u16|u32|bytes)\[(?:(\d):)?(\w+)\]=(\w+)/g;

const defineBanks = (start, byteLength, banks) => banks.map((bank) => ({start, byteLength, bank}));

const GB_REGIONS = [
    {start: 0x8000, byteLength: 0x2000},
    ...defineBanks(0xa000, 0x2000, [0, 1, 2, 3]),
    {start: 0xc000, byteLength: 0x1000},
    {start: 0xff80, byteLength: 0x7f},
];

const REGIONS_BY_SYSTEM = {
    gb: [...GB_REGIONS, {start: 0xd000, byteLength: 0x1000}],
    gbc: [...GB_REGIONS, ...defineBanks(0xd000, 0x1000, [1, 2, 3, 4, 5, 6, 7])],
    gba: [
        {start: 0x02000000, byteLength: 0x40000},
        {start: 0x03000000, byteLength: 0x8000},
        {start: 0x04000008, byteLength: 8},
        {start: 0x08000000, byteLength: 0x1000},
    ],
};

const formatLocation = (address, bank) => `${bank === undefined ? '' : `${bank}:`}${formatHex(address, address > 0xffff ? 8 : 4)}`;

const parseAssignments = (text) =>
    [...text.matchAll(ASSIGNMENT_PATTERN)].map(([, type, bank, address, digits]) => {
        const printedBytes = digits.match(/../g);

        return {
            bank,
            address: parseInt(address, 16),
            value: parseInt(digits, 16),
            byteCount: printedBytes.length,
            bytes: type === 'bytes' ? printedBytes : printedBytes.reverse(),
        };
    });

/** The bytes that `text` assigns, as `{location: hex value}`. */
export const parseChangedBytes = (text) =>
    Object.fromEntries(parseAssignments(text).flatMap(({bank, address, bytes}) => bytes.map((byte, index) => [formatLocation(address + index, bank), byte])));

const readRegions = (system, {cheatTarget}) => {
    const readByte = system === 'gba' ? (address) => cheatTarget.read(address, 1) : (address, bank) => cheatTarget.readByte(address, bank ?? -1);
    const regions = REGIONS_BY_SYSTEM[system].map(({start, byteLength, bank}) => ({
        start,
        bank,
        bytes: new Uint8Array(byteLength).map((_, offset) => readByte(start + offset, bank)),
    }));
    const readRomBank = (bank) => cheatTarget.getRom().slice(bank * GB_BANK_BYTE_LENGTH, (bank + 1) * GB_BANK_BYTE_LENGTH);

    if (system === 'gba') {
        return regions;
    }

    return [...regions, {start: 0, bytes: readRomBank(0)}, ...[1, 2, 3].map((bank) => ({start: GB_BANK_BYTE_LENGTH, bank, bytes: readRomBank(bank)}))];
};

/** Runs one frame after `setup` with and without `cheats`, and returns the bytes that differ as `{location: hex value}`. */
export const measureChangedBytes = (system, cheats, setup) => {
    const {core, engine} = createCheatMachine(system, parseAssignments(setup));

    core.setInput(parseInt(setup.match(/keys=(\w+)/)?.[1] ?? '0', 16));
    core.runFrame(NO_OUTPUT);

    const setupState = core.saveState();

    core.runFrame(NO_OUTPUT);

    const baselineRegions = readRegions(system, core);
    const changedBytes = {};

    core.loadState(setupState);
    engine.setCheats(cheats);

    if (setup.includes('button')) {
        engine.pressCheatButton();
    }

    core.runFrame(NO_OUTPUT);
    readRegions(system, core).forEach(({start, bank, bytes}, regionIndex) =>
        bytes.forEach((byte, offset) => {
            if (byte !== baselineRegions[regionIndex].bytes[offset]) {
                changedBytes[formatLocation(start + offset, bank)] = formatHex(byte, 2);
            }
        }),
    );

    return changedBytes;
};
