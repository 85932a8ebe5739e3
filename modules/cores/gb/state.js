import {defineArrayPart, defineFieldPart, defineFields} from '../shared/machineState.js';
import * as CPU from './fields/cpu.js';
import * as EVENT from './fields/event.js';
import * as MAPPER from './fields/mapper.js';
import * as OAM_DMA from './fields/oamDma.js';
import * as REGISTER from './fields/register.js';
import * as SERIAL from './fields/serial.js';
import * as SYSTEM from './fields/system.js';
import * as TIME from './fields/time.js';
import * as VIDEO from './fields/video.js';
import * as VRAM_DMA from './fields/vramDma.js';
import * as WALL_TIME from './fields/wallTime.js';
import {SOUND_STATE_PARTS} from './sound/index.js';
import {MAX_LINE_OBJECTS, MAX_LINE_WRITES} from './video/geometry.js';

/** `fieldIndexes` is a module of `fields/`. A module lists its exports by name, so they are sorted back into index order. */
const defineScalarPart = (fieldIndexes, ArrayType) => {
    const names = Object.keys(fieldIndexes).sort((first, second) => fieldIndexes[first] - fieldIndexes[second]);

    if (names.some((name, index) => fieldIndexes[name] !== index)) {
        throw new Error(`Fields ${names.join(', ')} are not numbered consecutively from 0`);
    }

    return defineFieldPart(defineFields(names), ArrayType);
};

export const defineStateParts = (isColor, cartridge) => ({
    registers: defineScalarPart(REGISTER, Uint8Array),
    cpu: defineScalarPart(CPU),
    events: defineScalarPart(EVENT),
    times: defineScalarPart(TIME),
    system: defineScalarPart(SYSTEM),
    serial: defineScalarPart(SERIAL),
    oamDma: defineScalarPart(OAM_DMA),
    vramDma: defineScalarPart(VRAM_DMA),
    video: defineScalarPart(VIDEO),
    mapper: defineScalarPart(MAPPER),
    wallTimes: defineScalarPart(WALL_TIME, Float64Array),
    ...SOUND_STATE_PARTS,
    scannedObjects: defineArrayPart(Int32Array, MAX_LINE_OBJECTS),
    lineWrites: defineArrayPart(Int32Array, MAX_LINE_WRITES),
    io: defineArrayPart(Uint8Array, 0x100),
    oam: defineArrayPart(Uint8Array, 0x100),
    paletteRam: defineArrayPart(Uint8Array, 0x80),
    mapperMemory: defineArrayPart(Uint8Array, 0x100),
    workRam: defineArrayPart(Uint8Array, isColor ? 0x8000 : 0x2000),
    videoRam: defineArrayPart(Uint8Array, isColor ? 0x4000 : 0x2000),
    cartridgeRam: defineArrayPart(Uint8Array, cartridge.ramByteLength),
});
