import upngModule from '@pdf-lib/upng';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

// Node gives an ES module the CommonJS exports object, where Babel unwraps its default.
const UPNG = upngModule.default ?? upngModule;

const OPAQUE = 0xff000000;

export const createPicture = (getColor, {width = 240, height = 160} = {}) => ({
    width,
    height,
    rgbaPixels: new Uint32Array(width * height).map((_, index) => OPAQUE | getColor(index % width, (index / width) | 0)),
});

/** Random colors in squares of `blockSize` pixels. `colorMask` limits the bits that vary. */
export const createNoisePicture = (seed, {blockSize = 1, colorMask = 0xf8f8f8, ...size} = {}) => {
    const generator = xoroshiro128plus(seed);
    const {width, rgbaPixels} = createPicture(() => generator.next() & colorMask, size);

    return createPicture((x, y) => rgbaPixels[(y - (y % blockSize)) * width + x - (x % blockSize)], size);
};

/** Decodes a base64 PNG with an independent decoder. */
export const decodePng = (base64) => {
    const image = UPNG.decode(Buffer.from(base64, 'base64'));

    return {width: image.width, height: image.height, colorType: image.ctype, rgbaPixels: new Uint32Array(UPNG.toRGBA8(image)[0])};
};
