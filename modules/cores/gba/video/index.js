import {createBackgrounds, getBackgroundPages} from './backgrounds.js';
import {createChangeDetector} from './changeDetector.js';
import {createCompositor} from './compositor.js';
import {createFrameBuffers} from './frameBuffers.js';
import {createLatches} from './latches.js';
import {createLineBuffers} from './lineBuffers.js';
import {createLineCache} from './lineCache.js';
import {ALL_PAGES, ALL_SMALL_PAGES, VRAM_PAGE_SHIFT, getPages} from './pages.js';
import {createPaletteCache} from './paletteCache.js';
import {AFFINE_ONE, AFFINE_REGISTER_STRIDE, DISPCNT, LAST_LINE, REGISTER, SCREEN_HEIGHT, SCREEN_WIDTH, getLowestSpriteAddress} from './registers.js';
import {createSpriteLayer} from './spriteLayer.js';
import {createSpritePainter} from './spritePainter.js';
import {createSpriteTable} from './spriteTable.js';
import {createTilePainter} from './tilePainter.js';

export {VIDEO_STATE_PARTS} from './latches.js';
export {SCREEN_HEIGHT, SCREEN_WIDTH};

const WHITE = 0x7fff;
const GREEN_MASK = 0x03e0;
const BLANK_LINE = new Uint16Array(SCREEN_WIDTH).fill(WHITE);
const BACKGROUND_PALETTE_PAGES = 0x00ff;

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
 * The bus reports the written pages of palette RAM, VRAM and OAM, and writes to the affine reference points. Loading a state or a ROM writes every page.
 */
export const createVideo = ({views, io: ioMemory, palette, vram, oam}) => {
    const io = createView(Uint16Array, ioMemory);
    const memory = {
        io,
        oam: createView(Uint16Array, oam),
        oamWords: createView(Int32Array, oam),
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
    const spriteTable = createSpriteTable(memory, lineCache.invalidateLine);
    const spriteLayer = createSpriteLayer(memory, lineBuffers, spriteTable, createSpritePainter(memory, lineBuffers, paletteCache, tilePainter));
    const composeLine = createCompositor(io, latches, lineBuffers, paletteCache, backgrounds, spriteLayer);
    const frames = createFrameBuffers();
    const vramChanges = createChangeDetector(memory.vramWords);

    // The pages of VRAM from which the lines in the cache may have been drawn.
    let backgroundPages = 0;
    let spritePages = 0;

    let writtenVramPages = ALL_PAGES;
    let writtenPalettePages = ALL_SMALL_PAGES;
    let writtenOamPages = ALL_SMALL_PAGES;

    const invalidateAllLines = () => {
        backgroundPages = 0;
        spritePages = 0;
        lineCache.invalidateAll();
    };

    const reset = () => {
        for (const register of [REGISTER.BG2PA, REGISTER.BG2PD]) {
            io[register] = AFFINE_ONE;
            io[register + AFFINE_REGISTER_STRIDE] = AFFINE_ONE;
        }

        frames.fill(WHITE);
        invalidateAllLines();
        paletteCache.refresh(ALL_SMALL_PAGES);
        spriteTable.latchOam(ALL_SMALL_PAGES);
    };

    const applyPaletteWrites = () => {
        const changedPages = paletteCache.refresh(writtenPalettePages);

        writtenPalettePages = 0;

        if (changedPages & BACKGROUND_PALETTE_PAGES) {
            invalidateAllLines();
        } else if (changedPages !== 0) {
            lineCache.invalidateSpriteLines();
        }
    };

    const applyVramWrites = () => {
        const changedPages = vramChanges.findChangedPages(writtenVramPages, backgroundPages | spritePages);

        writtenVramPages = 0;

        if (changedPages & backgroundPages) {
            invalidateAllLines();
        } else if (changedPages !== 0) {
            lineCache.invalidateSpriteLines();
        }
    };

    const renderLine = (line) => {
        const displayControl = latches.getDisplayControl();

        if (displayControl & DISPCNT.FORCED_BLANK) {
            return BLANK_LINE;
        }

        backgroundPages |= getBackgroundPages(io);
        spritePages |= ~getPages(0, getLowestSpriteAddress(displayControl), VRAM_PAGE_SHIFT);
        composeLine(line, displayControl);

        if (io[REGISTER.GREENSWAP] & 1) {
            swapGreen(lineBuffers.outputLine);
        }

        return lineBuffers.outputLine;
    };

    const drawLine = (line) => {
        if (line === 0) {
            vramChanges.startFrame();
        }

        if (writtenPalettePages !== 0) {
            applyPaletteWrites();
        }

        if (writtenVramPages !== 0) {
            applyVramWrites();
        }

        if (lineCache.claimLine(line, spriteTable.hasSprites(line))) {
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
        } else if (writtenOamPages !== 0 && (line < SCREEN_HEIGHT || line === LAST_LINE)) {
            // The hardware prepares sprites one line ahead, so the next line uses OAM as it is now.
            spriteTable.latchOam(writtenOamPages);
            writtenOamPages = 0;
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
        handlePaletteWrite: (pages = ALL_PAGES) => {
            writtenPalettePages |= pages & ALL_SMALL_PAGES;
        },
        handleVramWrite: (pages = ALL_PAGES) => {
            writtenVramPages |= pages & ALL_PAGES;
        },
        handleOamWrite: (pages = ALL_PAGES) => {
            writtenOamPages |= pages & ALL_SMALL_PAGES;
        },
    };
};
