import {defineArrayPart, defineFieldPart, defineFields} from '../shared/machineState.js';
import {SOUND_STATE_PARTS} from './sound/index.js';

/** Ordered so that a 16-bit view of the same bytes gives the pairs, and so that an opcode's operand field, with its low bit flipped, is an index. */
export const REGISTER = defineFields(['C', 'B', 'E', 'D', 'L', 'H', 'A', 'F', 'SP_LOW', 'SP_HIGH', 'PC_LOW', 'PC_HIGH']);
export const PAIR = defineFields(['BC', 'DE', 'HL', 'FA', 'SP', 'PC']);

export const CPU = defineFields(['MODE', 'IME', 'IS_ENABLE_PENDING', 'HAS_PREFETCH', 'PREFETCHED_OPCODE']);
export const CPU_MODE = defineFields(['RUNNING', 'ENTERING_HALT', 'ENTERING_STOP', 'HALTED', 'STOPPED', 'LOCKED']);

/** Due times. Of two events at the same time, the one listed first runs first. */
export const EVENT = defineFields(['OAM_DMA', 'STAT', 'VERTICAL_BLANK', 'BLANK_FRAME', 'VRAM_DMA', 'TIMER', 'SERIAL']);

/** Every other timestamp, kept together so that the clock can be rebased. */
export const TIME = defineFields([
    'NOW',
    'FRAME_START',
    'DIVIDER_RESET',
    'TIMER_SYNC',
    'TIMER_RELOAD',
    'SERIAL_SYNC',
    'LINE_START',
    'COINCIDENCE_HOLD_END',
    'OAM_DMA_START',
    'OAM_DMA_SYNC',
    'HALT_END',
    'CAPTURE_END',
]);

export const SYSTEM = defineFields(['KEYS', 'IS_FRAME_OPEN']);
export const SERIAL = defineFields(['EDGES_LEFT', 'INCOMING', 'IS_WAITING']);
export const OAM_DMA = defineFields(['IS_ACTIVE', 'SOURCE', 'INDEX']);
export const VRAM_DMA = defineFields(['SOURCE', 'DESTINATION', 'IS_PER_LINE', 'IS_REQUESTED', 'WAS_BLANK_AT_HALT']);

export const VIDEO = defineFields([
    'LINE',
    'IS_FIRST_LINE',
    'IS_FIRST_FRAME',
    'IS_TRANSFER_DONE',
    'TRANSFER_END',
    'LAST_PIXEL_POSITION',
    'HELD_COINCIDENCE',
    'WINDOW_ARM_POSITION',
    'WINDOW_ROW',
    'IS_WINDOW_CARRIED',
    'WRITE_COUNT',
    'WRITTEN_SIGNALS',
    'SCAN_INDEX',
    'SCAN_COUNT',
    'SCAN_LATCH',
]);

export const MAPPER = defineFields(['RAM_ACCESS', 'ROM_BANK', 'RAM_BANK', 'MODE', 'IS_MOTOR_ON', 'COMMAND', 'RESPONSE', 'ACCESS_INDEX']);

/** Milliseconds since 1970. The cartridge clock's registers were exact at REFERENCE, which makes the pair an offset from wall time. */
export const WALL_TIME = defineFields(['FRAME_START', 'REFERENCE', 'HALT_START']);

export const MAX_LINE_OBJECTS = 10;
export const MAX_LINE_WRITES = 128;

export const defineStateParts = (isColor, cartridge) => ({
    registers: defineFieldPart(REGISTER, Uint8Array),
    cpu: defineFieldPart(CPU),
    events: defineFieldPart(EVENT),
    times: defineFieldPart(TIME),
    system: defineFieldPart(SYSTEM),
    serial: defineFieldPart(SERIAL),
    oamDma: defineFieldPart(OAM_DMA),
    vramDma: defineFieldPart(VRAM_DMA),
    video: defineFieldPart(VIDEO),
    mapper: defineFieldPart(MAPPER),
    wallTimes: defineFieldPart(WALL_TIME, Float64Array),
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
