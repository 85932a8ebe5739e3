import {BUFFER} from './lineBuffers.js';
import {SCREEN_WIDTH} from './registers.js';

// A pixel's attributes are its plane (priority * 2 + semi-transparency) and a mosaic flag.
const SEMI_TRANSPARENT = 0x01;
const PRIORITY_MASK = 0x0e;
const PLANE_MASK = 0x0f;
const MOSAIC = 0x10;
const NO_PLANE = 8;

/** The hardware's sprite line buffer, which keeps one sprite pixel for each column. */
export const createSpriteResolver = ({pixels}) => {
    const colors = new Uint16Array(SCREEN_WIDTH);
    const attributes = new Uint8Array(SCREEN_WIDTH);

    const clearLine = () => {
        colors.fill(0);
        attributes.fill(NO_PLANE);
    };

    /** Takes one sprite from the scratch buffer. Sprites must be added in OAM order. */
    const addSprite = (left, right, plane, isMosaic) => {
        const scratch = BUFFER.SCRATCH;
        const spriteAttributes = plane | (isMosaic ? MOSAIC : 0);

        for (let x = left; x < right; x++) {
            const color = pixels[scratch + x];
            const isInFront = (plane & PRIORITY_MASK) < (attributes[x] & PRIORITY_MASK);

            pixels[scratch + x] = 0;

            if (color !== 0 && (isInFront || colors[x] === 0)) {
                colors[x] = color;
                attributes[x] = spriteAttributes;
            } else if (isInFront) {
                // On hardware even a transparent pixel gives its priority and mosaic flag to the pixel already there.
                attributes[x] = (spriteAttributes & ~SEMI_TRANSPARENT) | (attributes[x] & SEMI_TRANSPARENT);
            }
        }
    };

    /** A block repeats its first pixel until it meets a pixel that has no mosaic or a higher priority. */
    const applyMosaic = (blockWidth) => {
        for (let x = 1; x < SCREEN_WIDTH; x++) {
            const previous = attributes[x - 1];

            if (x % blockWidth !== 0 && previous & attributes[x] & MOSAIC && (attributes[x] & PRIORITY_MASK) >= (previous & PRIORITY_MASK)) {
                colors[x] = colors[x - 1];
                attributes[x] = previous;
            }
        }
    };

    /** Stores the 8-pixel columns that each plane ended up with in `planeCoverages`, and returns the bit set of planes in use. */
    const finishLine = (mosaicWidth, planeCoverages) => {
        let usedPlanes = 0;

        if (mosaicWidth > 1) {
            applyMosaic(mosaicWidth);
        }

        planeCoverages.fill(0, 0, NO_PLANE);

        for (let x = 0; x < colors.length; x++) {
            if (colors[x] !== 0) {
                const plane = attributes[x] & PLANE_MASK;

                planeCoverages[plane] |= 1 << (x >> 3);
                usedPlanes |= 1 << plane;
            }
        }

        return usedPlanes;
    };

    const paintPlane = (plane, left, right, target, pixelMask) => {
        for (let x = left; x < right; x++) {
            if ((attributes[x] & PLANE_MASK) === plane && colors[x] !== 0) {
                pixels[target + x] = colors[x] & pixelMask;
            }
        }
    };

    return {clearLine, addSprite, finishLine, paintPlane};
};
