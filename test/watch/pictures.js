import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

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
