import fc from 'fast-check';
import {MAX_STRIP_ROW_COUNT, STRIP_WIDTH} from '../../src/lib/printer/paper.js';
import {JOB_TIMEOUT_FRAME_COUNT, OPEN_STRIP_TIMEOUT_FRAME_COUNT, createPrinter} from '../../src/lib/printer/printer.js';
import {COMMAND, STATUS, decompressData} from '../../src/lib/printer/protocol.js';
import {buildBand, buildPacket, buildPart, buildPrintCommand} from './packets.js';

const BAND_PIXEL_COUNT = 16 * STRIP_WIDTH;

let printer;
let strips;
let hasPaper;

const resetPrinter = () => {
    strips = [];
    hasPaper = true;
    printer = createPrinter({onStrip: (strip) => strips.push(strip), hasPaper: () => hasPaper});
};

const sendBytes = (bytes) => bytes.map((byte) => printer.exchange(byte));

/** Returns the status byte of the reply. */
const sendPacket = (...parameters) => sendBytes(buildPacket(...parameters)).at(-1);

const advanceFrames = (frameCount) => Array.from({length: frameCount}).forEach(printer.advanceFrame);

/** The shade of each band of each strip. */
const getBandShades = () => strips.map(({shades}) => Array.from({length: shades.length / BAND_PIXEL_COUNT}, (_, index) => shades[index * BAND_PIXEL_COUNT]));

beforeEach(resetPrinter);

describe('packets', () => {
    test('a status packet is acknowledged', () => {
        expect(sendBytes([0x88, 0x33, 0x0f, 0, 0, 0, 0x0f, 0, 0, 0])).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0x81, 0]);
    });

    test('bytes outside a packet get the reply of an empty link port', () => {
        expect(sendBytes([0x00, 0x01, 0x29, 0x33])).toEqual([0xff, 0xff, 0xff, 0xff]);
    });

    test('a stray magic byte does not hide the packet after it', () => {
        expect(sendBytes([0x88, ...buildPacket(COMMAND.STATUS)]).at(-2)).toBe(0x81);
    });

    test('an unfinished packet is abandoned after 100 ms', () => {
        sendBytes(buildPacket(COMMAND.DATA, buildBand(1)).slice(0, 100));
        advanceFrames(7);
        sendBytes(buildPart(2));

        expect(getBandShades()).toEqual([[2]]);
    });

    test('a wrong checksum is reported for that packet only, and its data is dropped', () => {
        expect([sendPacket(COMMAND.DATA, buildBand(1), {checksumError: 1}), sendPacket(COMMAND.STATUS)]).toEqual([STATUS.CHECKSUM_ERROR, 0]);
    });

    test.each([
        ['an unknown command', 0x55, [], {}],
        ['a print command with too few parameters', COMMAND.PRINT, [1], {}],
        ['a run with no value', COMMAND.DATA, [0x85], {isCompressed: true}],
        ['literal bytes that end early', COMMAND.DATA, [0x02, 7], {isCompressed: true}],
    ])('%s is a packet error', (_name, command, data, options) => {
        expect(sendPacket(command, data, options)).toBe(STATUS.PACKET_ERROR);
    });

    test('data past the 8 KiB buffer is a packet error', () => {
        const statuses = Array.from({length: 13}, () => sendPacket(COMMAND.DATA, buildBand(1)));

        expect(statuses.findIndex((status) => status & STATUS.PACKET_ERROR)).toBe(12);
    });

    test('runs and literal bytes are expanded', () => {
        expect(decompressData([0x81, 9, 0x01, 4, 5, 0x80, 0])).toEqual([9, 9, 9, 4, 5, 0, 0]);
    });
});

describe('status', () => {
    test('a print goes through ready, printing, done and idle', () => {
        const statuses = [sendPacket(COMMAND.INITIALIZE), sendPacket(COMMAND.DATA, buildBand(1)), sendPacket(COMMAND.STATUS)];

        statuses.push(sendBytes(buildPrintCommand()).at(-1), sendPacket(COMMAND.STATUS));
        advanceFrames(60);
        statuses.push(sendPacket(COMMAND.STATUS), sendPacket(COMMAND.STATUS));

        expect(statuses).toEqual([0x00, 0x00, 0x08, 0x08, 0x06, 0x04, 0x00]);
    });

    test('with no paper, nothing prints and a jam is reported until the next initialization', () => {
        hasPaper = false;
        sendBytes(buildPart(1));

        expect([strips.length, sendPacket(COMMAND.STATUS), sendPacket(COMMAND.INITIALIZE)]).toEqual([0, STATUS.PAPER_JAM, 0]);
    });
});

describe('strips', () => {
    test('tiles are laid out 20 to a row, with the leftmost pixel in the highest bit', () => {
        const band = buildBand(0);

        // Row 2 of the second tile in the second tile row.
        band.splice(21 * 16 + 4, 2, 0b10100000, 0b01100000);
        sendBytes([...buildPacket(COMMAND.DATA, band), ...buildPrintCommand()]);

        expect([...strips[0].shades.subarray(10 * STRIP_WIDTH + 7, 10 * STRIP_WIDTH + 12)]).toEqual([0, 1, 2, 3, 0]);
    });

    test('compressed data prints', () => {
        sendBytes([...buildPacket(COMMAND.DATA, new Array(5).fill([0xfe, 0xff]).flat(), {isCompressed: true}), ...buildPrintCommand()]);

        expect(strips[0].shades).toEqual(new Uint8Array(BAND_PIXEL_COUNT).fill(3));
    });

    test.each([
        [0xe4, [0, 1, 2, 3]],
        [0x1b, [3, 2, 1, 0]],
        [0x00, [0, 1, 2, 3]],
    ])('palette %i maps the color indexes to %j', (palette, expectedShades) => {
        [0, 1, 2, 3].forEach((colorIndex) => sendBytes(buildPart(colorIndex, {palette})));

        expect(getBandShades().flat()).toEqual(expectedShades);
    });

    test.each([
        ['no margin between them', 0x10, 0x03, [[1, 2]]],
        ['a margin after the first', 0x11, 0x03, [[1], [2]]],
        ['a margin before the second', 0x10, 0x13, [[1], [2]]],
    ])('two parts with %s', (_name, firstMargins, secondMargins, expectedStrips) => {
        sendBytes([...buildPart(1, {margins: firstMargins}), ...buildPart(2, {margins: secondMargins})]);

        expect(getBandShades()).toEqual(expectedStrips);
    });

    test('a sheet count of 0 only feeds the paper', () => {
        sendBytes([...buildPart(1, {margins: 0}), ...buildPart(2, {sheetCount: 0})]);

        expect(getBandShades()).toEqual([[1]]);
    });

    test('each sheet is printed', () => {
        sendBytes(buildPart(1, {sheetCount: 3}));
        advanceFrames(200);

        expect(getBandShades()).toEqual([[1], [1], [1]]);
    });

    test('cancelling drops the remaining sheets', () => {
        sendBytes([...buildPart(1, {sheetCount: 3}), ...buildPacket(COMMAND.CANCEL)]);
        advanceFrames(200);

        expect(getBandShades()).toEqual([[1]]);
    });

    test('the print command is ignored before the empty data packet', () => {
        sendPacket(COMMAND.DATA, buildBand(1));
        sendPacket(COMMAND.PRINT, [1, 0x13, 0xe4, 0x40]);

        expect(strips).toEqual([]);
    });

    test.each([
        ['short', JOB_TIMEOUT_FRAME_COUNT, [[1], [1, 2]]],
        ['long', OPEN_STRIP_TIMEOUT_FRAME_COUNT, [[1], [2]]],
    ])('a strip with no closing margin is delivered during a %s wait, and only a short one lets it continue', (_name, waitFrameCount, expectedStrips) => {
        sendBytes(buildPart(1, {margins: 0}));
        advanceFrames(waitFrameCount + 30);
        sendBytes(buildPart(2, {margins: 0x03}));

        expect(getBandShades()).toEqual(expectedStrips);
    });

    test('a strip is cut at its maximum length', () => {
        const part = buildPart(1, {margins: 0});

        Array.from({length: MAX_STRIP_ROW_COUNT / 16 + 1}, () => sendBytes(part));

        expect(strips.map(({shades}) => shades.length / STRIP_WIDTH)).toEqual([MAX_STRIP_ROW_COUNT]);
    });
});

describe('malformed traffic', () => {
    const byte = fc.integer({min: 0, max: 255});
    const data = fc.oneof(fc.constant([]), fc.array(byte, {minLength: 4, maxLength: 4}), fc.array(byte, {maxLength: 700, size: 'max'}));
    const packet = fc
        .tuple(fc.oneof(fc.constantFrom(...Object.values(COMMAND)), byte), data, fc.record({isCompressed: fc.boolean()}))
        .map((parts) => buildPacket(...parts));
    const corruptedPacket = fc.tuple(packet, fc.nat(), byte).map(([bytes, index, value]) => bytes.with(index % bytes.length, value));
    const truncatedPacket = fc.tuple(packet, fc.nat()).map(([bytes, length]) => bytes.slice(0, length % bytes.length));
    const printCommand = fc.record({sheetCount: byte, margins: byte, palette: byte}).map(buildPrintCommand);
    const traffic = fc.array(fc.tuple(fc.oneof(packet, corruptedPacket, truncatedPacket, printCommand, data), fc.nat(12)), {maxLength: 30, size: 'max'});

    const assertAfterTraffic = (assertOutcome) =>
        fc.assert(
            fc.property(traffic, (bursts) => {
                resetPrinter();
                assertOutcome(
                    bursts.flatMap(([bytes, frameCount]) => {
                        advanceFrames(frameCount);

                        return sendBytes(bytes);
                    }),
                );
            }),
            {seed: 1998, numRuns: 300},
        );

    test('every reply is a byte and every strip has whole rows', () => {
        assertAfterTraffic((replies) => {
            printer.reset();

            expect(replies.filter((reply) => reply !== (reply & 0xff))).toEqual([]);
            expect(strips.filter(({shades}) => shades.length === 0 || shades.length % (8 * STRIP_WIDTH) !== 0)).toEqual([]);
        });
    });

    test('the next valid job prints', () => {
        assertAfterTraffic(() => {
            advanceFrames(7);
            sendBytes(buildPart(2));

            expect(getBandShades().at(-1)).toEqual([2]);
        });
    });
});
