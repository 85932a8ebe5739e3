import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {BUTTON, COMMAND} from '../../src/lib/controls/buttons.js';
import * as protocol from '../../src/lib/watch/protocol.js';
import {createSimulatedWatch} from './watchSimulation.js';

const FRAME = {streamId: randomUUID(), state: protocol.STREAM_STATE.PLAYING, system: 'gba', sequence: 2 ** 31, inputSequence: 2 ** 31, png: ''};
const SWIFT_SOURCE = readFileSync('watch/watchos/Messages.swift', 'utf8');

const listSwiftMembers = (typeName) => [...SWIFT_SOURCE.match(new RegExp(`(?:enum|struct) ${typeName}[^}]+`))[0].matchAll(/(?:let|var) (\w+)(?: = (.+))?/g)];

const readSwiftConstants = (typeName) =>
    Object.fromEntries(listSwiftMembers(typeName).map(([, name, value]) => [name.replace(/[A-Z]/g, '_$&').toUpperCase(), Number(value)]));

const listSwiftFields = (typeName) => listSwiftMembers(typeName).map(([, name]) => name);
const listWireFields = (message) => Object.keys(JSON.parse(protocol.serializeMessage(message)));

test('FRAME_HEADER_LENGTH covers the longest header', () => {
    expect(protocol.serializeMessage(FRAME).length).toBeLessThanOrEqual(protocol.FRAME_HEADER_LENGTH);
});

describe('the watchOS source', () => {
    test('has the same version and timings', () => {
        expect({...protocol}).toMatchObject(readSwiftConstants('StreamProtocol'));
    });

    test('has the same button bits', () => {
        expect(readSwiftConstants('ButtonMask')).toEqual({...BUTTON, REWIND: COMMAND.REWIND});
    });

    test('has the same frame fields', () => {
        expect(listSwiftFields('FrameMessage')).toEqual(listWireFields(FRAME));
    });

    test('has the same input fields', async () => {
        const {clock, watch} = createSimulatedWatch();
        const inputs = [];

        watch.onInput((input) => inputs.push(input));
        watch.sendFrame(FRAME);
        await clock.advanceTo(100);

        expect(listSwiftFields('InputMessage')).toEqual(listWireFields(inputs[0]));
    });
});
