import fc from 'fast-check';
import {describeReason} from '../../src/lib/link/describeLink.js';
import {createFrameDecoder, encodeFrame} from '../../src/lib/link/framing.js';
import {CLOSE_REASON, SEARCH_FAILURE} from '../../src/lib/link/linkSession.js';
import {parseMessage, truncateLabel} from '../../src/lib/link/protocol.js';

const MACHINE = {type: 'machine', stateBase64: '', cheats: [], overrides: {}, wallTime: 0};
const CHEAT = {format: 'gameshark', lines: ['016300C0'], enabled: true};

test('a valid message parses to itself', () => {
    const message = {...MACHINE, cheats: [CHEAT], overrides: {saveType: 'sram'}};

    expect(parseMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
    ['null', null],
    ['an unknown type', {type: 'writeSave'}],
    ['an inherited property as its type', {type: 'constructor'}],
    ['a missing field', {type: 'input', frameIndex: 0}],
    ['a fraction', {type: 'input', frameIndex: 0.5, mask: 0}],
    ['a value out of range', {type: 'input', frameIndex: 0, mask: 0x400}],
    ['an unknown reason', {type: 'close', reason: 'other'}],
    ['too many cheats', {...MACHINE, cheats: new Array(201).fill(CHEAT)}],
    ['too many cheat lines', {...MACHINE, cheats: [{...CHEAT, lines: new Array(257).fill('016300C0')}]}],
    ['an override of the wrong type', {...MACHINE, overrides: {saveType: {}}}],
])('a message with %s is refused', (_name, message) => {
    expect(() => parseMessage(JSON.stringify(message))).toThrow('unknown type or an invalid field');
});

test('a label is never cut inside a character', () => {
    expect(truncateLabel(`${'a'.repeat(59)}\u{1F3AE}`)).toBe('a'.repeat(59));
});

test.each(Object.values({...CLOSE_REASON, ...SEARCH_FAILURE}))('the reason %s is described to the player', (reason) => {
    expect(describeReason({reason, peerName: 'Tablet'})).toEqual({title: expect.any(String), message: expect.any(String)});
});

test('frames decode to the same texts however the stream is cut', () => {
    const property = fc.property(fc.array(fc.string({unit: 'grapheme', minLength: 1})), fc.infiniteStream(fc.integer({min: 1, max: 40})), (texts, lengths) => {
        const stream = Buffer.concat(texts.map(encodeFrame));
        const decodeChunk = createFrameDecoder();
        const decodedTexts = [];

        for (let offset = 0; offset < stream.length;) {
            const endOffset = offset + lengths.next().value;

            decodedTexts.push(...decodeChunk(stream.subarray(offset, endOffset)));
            offset = endOffset;
        }

        expect(decodedTexts).toEqual(texts);
    });

    fc.assert(property, {seed: 1});
});
