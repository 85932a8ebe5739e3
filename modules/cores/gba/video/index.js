import {canBackgroundsReadSpriteVram, createBackgrounds} from './backgrounds.js';
import {createChangeDetector} from './changeDetector.js';
import {createCompositor} from './compositor.js';
import {createFrameBuffers} from './frameBuffers.js';
import {createLatches} from './latches.js';
import {createLineBuffers} from './lineBuffers.js';
import {createLineCache} from './lineCache.js';
import {createPaletteCache} from './paletteCache.js';
import {AFFINE_ONE, AFFINE_REGISTER_STRIDE, DISPCNT, LAST_LINE, REGISTER, SCREEN_HEIGHT, SCREEN_WIDTH, SPRITE_VRAM_ADDRESS} from './registers.js';
import {createSpriteLayer} from './spriteLayer.js';
import {createSpritePainter} from './spritePainter.js';
import {createTilePainter} from './tilePainter.js';

export {VIDEO_STATE_PARTS} from './latches.js';
export {SCREEN_HEIGHT, SCREEN_WIDTH};

const WHITE = 0x7fff;
const GREEN_MASK = 0x03e0;
const BLANK_LINE = new Uint16Array(SCREEN_WIDTH).fill(WHITE);
const BACKGROUND_BANKS = 0xffff;
const FIRST_SPRITE_WORD = SPRITE_VRAM_ADDRESS >> 2;

const createView = (ArrayType, {buffer, byteOffset, byteLength}) => new ArrayType(buffer, byteOffset, byteLength / ArrayType.BYTES_PER_ELEMENT);

const swapGreen = (pixels) => {
    for (let x = 0; x < pixels.length; x += 2) {
        const difference = (pixels[x] ^ pixels[x + 1]) & GREEN_MASK;

        pixels[x] ^= difference;
        pixels[x + 1] ^= difference;
    }
};

/**
 * The line renderer. `io`, `palette`, `vram` and `oam` are typed arrays of any kind over those memories, and `io` holds the last value written to each register.
 * The bus reports writes to palette RAM, VRAM, OAM and the affine reference points. Loading a state or a ROM counts as a write to the first three.
 */
export const createVideo = ({views, io: ioMemory, palette, vram, oam}) => {
    const io = createView(Uint16Array, ioMemory);
    const memory = {
        io,
        oam: createView(Uint16Array, oam),
        vramBytes: createView(Uint8Array, vram),
        vramHalfwords: createView(Uint16Array, vram),
        vramWords: createView(Int32Array, vram),
    };
    const latches = createLatches(views.video, io);
    const lineCache = createLineCache(createView(Int32Array, ioMemory), views.video);
    const lineBuffers = createLineBuffers();
    const paletteCache = createPaletteCache(createView(Int32Array, palette));
    const tilePainter = createTilePainter(memory, lineBuffers, paletteCache);
    const backgrounds = createBackgrounds(memory, latches, lineBuffers, paletteCache, tilePainter);
    const spriteLayer = createSpriteLayer(memory, lineBuffers, createSpritePainter(memory, lineBuffers, paletteCache, tilePainter), lineCache);
    const composeLine = createCompositor(io, latches, lineBuffers, paletteCache, backgrounds, spriteLayer);
    const frames = createFrameBuffers();
    const backgroundChanges = createChangeDetector(memory.vramWords.subarray(0, FIRST_SPRITE_WORD));
    const spriteChanges = createChangeDetector(memory.vramWords.subarray(FIRST_SPRITE_WORD));
    let backgroundsUsedSpriteVram = false;
    let isVramStale = true;
    let isPaletteStale = true;
    let isOamStale = true;

    const reset = () => {
        for (const register of [REGISTER.BG2PA, REGISTER.BG2PD]) {
            io[register] = AFFINE_ONE;
            io[register + AFFINE_REGISTER_STRIDE] = AFFINE_ONE;
        }

        frames.fill(WHITE);
        lineCache.invalidateAll();
        paletteCache.refresh();
        spriteLayer.latchOam();
    };

    const applyPaletteWrites = () => {
        const changedBanks = paletteCache.refresh();

        if (changedBanks & BACKGROUND_BANKS) {
            lineCache.invalidateAll();
        } else if (changedBanks !== 0) {
            spriteLayer.invalidateSprites();
        }
    };

    const applyVramWrites = () => {
        const hasSpriteChanges = spriteChanges.hasChanged();

        if (backgroundChanges.hasChanged() || (hasSpriteChanges && backgroundsUsedSpriteVram)) {
            backgroundsUsedSpriteVram = false;
            lineCache.invalidateAll();
        } else if (hasSpriteChanges) {
            spriteLayer.invalidateSprites();
        }
    };

    const renderLine = (line) => {
        const displayControl = latches.getDisplayControl();

        if (displayControl & DISPCNT.FORCED_BLANK) {
            return BLANK_LINE;
        }

        backgroundsUsedSpriteVram ||= canBackgroundsReadSpriteVram(io);
        composeLine(line, displayControl);

        if (io[REGISTER.GREENSWAP] & 1) {
            swapGreen(lineBuffers.outputLine);
        }

        return lineBuffers.outputLine;
    };

    const drawLine = (line) => {
        if (line === 0) {
            backgroundChanges.startFrame();
            spriteChanges.startFrame();
        }

        if (isPaletteStale) {
            isPaletteStale = false;
            applyPaletteWrites();
        }

        if (isVramStale) {
            isVramStale = false;
            applyVramWrites();
        }

        if (lineCache.claimLine(line)) {
            frames.storeLine(line, renderLine(line));
        } else {
            frames.repeatLine(line);
        }
    };

    const runDrawnLine = (line) => {
        if (line < SCREEN_HEIGHT) {
            drawLine(line);
        }

        if (line === SCREEN_HEIGHT - 1) {
            frames.swap();
        } else if (isOamStale && (line < SCREEN_HEIGHT || line === LAST_LINE)) {
            // The hardware prepares sprites one line ahead, so the next line uses OAM as it is now.
            isOamStale = false;
            spriteLayer.latchOam();
        }
    };

    /** Call at the start of the horizontal blank of each of the 228 lines. Machine state does not depend on `shouldDraw`. */
    const runLine = (line, shouldDraw) => {
        latches.startLine(line);

        if (shouldDraw) {
            runDrawnLine(line);
        }

        latches.finishLine(line);
    };

    return {
        reset,
        runLine,
        getPixels: frames.getPixels,
        handleReferencePointWrite: latches.handleReferencePointWrite,
        handlePaletteWrite: () => {
            isPaletteStale = true;
        },
        handleVramWrite: () => {
            isVramStale = true;
        },
        handleOamWrite: () => {
            isOamStale = true;
        },
    };
};
