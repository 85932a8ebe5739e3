import {createBackgrounds} from './backgrounds.js';
import {createCompositor} from './compositor.js';
import {createLatches} from './latches.js';
import {createLineBuffers} from './lineBuffers.js';
import {createPaletteCache} from './paletteCache.js';
import {AFFINE_ONE, AFFINE_REGISTER_STRIDE, DISPCNT, LAST_LINE, REGISTER, SCREEN_HEIGHT, SCREEN_WIDTH} from './registers.js';
import {createSpriteLayer} from './spriteLayer.js';
import {createSpritePainter} from './spritePainter.js';
import {createTilePainter} from './tilePainter.js';

export {VIDEO_STATE_PARTS} from './latches.js';
export {SCREEN_HEIGHT, SCREEN_WIDTH};

const WHITE = 0x7fff;
const GREEN_MASK = 0x03e0;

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
 * The bus reports writes to palette RAM, OAM and the affine reference points. Loading a state counts as a write to the first two.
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
    const lineBuffers = createLineBuffers();
    const paletteCache = createPaletteCache(createView(Int32Array, palette));
    const tilePainter = createTilePainter(memory, lineBuffers, paletteCache);
    const backgrounds = createBackgrounds(memory, latches, lineBuffers, paletteCache, tilePainter);
    const spriteLayer = createSpriteLayer(memory, lineBuffers, createSpritePainter(memory, lineBuffers, paletteCache, tilePainter));
    const composeLine = createCompositor(io, latches, lineBuffers, paletteCache, backgrounds, spriteLayer);
    let frontFrame = new Uint16Array(SCREEN_WIDTH * SCREEN_HEIGHT);
    let backFrame = new Uint16Array(SCREEN_WIDTH * SCREEN_HEIGHT);
    let isPaletteStale = true;
    let isOamStale = true;

    const reset = () => {
        for (const register of [REGISTER.BG2PA, REGISTER.BG2PD]) {
            io[register] = AFFINE_ONE;
            io[register + AFFINE_REGISTER_STRIDE] = AFFINE_ONE;
        }

        frontFrame.fill(WHITE);
        backFrame.fill(WHITE);
        paletteCache.refresh();
        spriteLayer.latchOam();
    };

    const drawLine = (line) => {
        const displayControl = latches.getDisplayControl();

        if (displayControl & DISPCNT.FORCED_BLANK) {
            backFrame.fill(WHITE, line * SCREEN_WIDTH, (line + 1) * SCREEN_WIDTH);

            return;
        }

        if (isPaletteStale) {
            isPaletteStale = false;
            paletteCache.refresh();
        }

        composeLine(line, displayControl);

        if (io[REGISTER.GREENSWAP] & 1) {
            swapGreen(lineBuffers.outputLine);
        }

        backFrame.set(lineBuffers.outputLine, line * SCREEN_WIDTH);
    };

    const swapFrames = () => {
        const completedFrame = backFrame;

        backFrame = frontFrame;
        frontFrame = completedFrame;
    };

    const runDrawnLine = (line) => {
        if (line < SCREEN_HEIGHT) {
            drawLine(line);
        }

        if (line === SCREEN_HEIGHT - 1) {
            swapFrames();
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
        getPixels: () => frontFrame,
        handleReferencePointWrite: latches.handleReferencePointWrite,
        handlePaletteWrite: () => {
            isPaletteStale = true;
        },
        handleOamWrite: () => {
            isOamStale = true;
        },
    };
};
