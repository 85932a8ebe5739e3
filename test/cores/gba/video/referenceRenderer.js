// A slow renderer that decides each pixel on its own, against which the fast paths are checked. It has no sprite cycle limit or sprite mosaic.
import {REGISTER} from '../../../../modules/cores/gba/video/registers.js';

const SPRITE_SIZES = ['8x8 16x16 32x32 64x64', '16x8 32x8 32x16 64x32', '8x16 8x32 16x32 32x64'].map((shape) =>
    shape.split(' ').map((size) => size.split('x').map(Number)),
);
const BACKGROUNDS_BY_MODE = [[0, 1, 2, 3], [0, 1, 2], [2, 3], [2], [2], [2]];
const SPRITE_LAYER = 4;
const BACKDROP_LAYER = 5;

const getBits = (value, shift, count = 1) => (value >> shift) & ((1 << count) - 1);

const extendSign = (value, bitCount) => (value << (32 - bitCount)) >> (32 - bitCount);

const isInside = (x, y, width, height) => x >= 0 && x < width && y >= 0 && y < height;

const readTileColor = ({vram, palette}, tileAddress, x, y, has256Colors, bank, firstColor) => {
    const index = has256Colors ? vram[tileAddress + y * 8 + x] : getBits(vram[tileAddress + y * 4 + (x >> 1)], (x & 1) * 4, 4);

    return index === 0 ? null : palette[firstColor + (has256Colors ? 0 : bank * 16) + index];
};

const readTextColor = (scene, background, screenX, screenY) => {
    const {io, vramHalfwords} = scene;
    const control = io[REGISTER.BG0CNT + background];
    const blockColumns = 1 + getBits(control, 14);
    const x = (screenX + io[REGISTER.BG0HOFS + background * 2]) % (256 * blockColumns);
    const y = (screenY + io[REGISTER.BG0VOFS + background * 2]) % (256 << getBits(control, 15));
    const block = getBits(control, 8, 5) + (y >> 8) * blockColumns + (x >> 8);
    const entry = vramHalfwords[block * 1024 + getBits(y, 3, 5) * 32 + getBits(x, 3, 5)];
    const address = getBits(control, 2, 2) * 0x4000 + getBits(entry, 0, 10) * (32 << getBits(control, 7));
    const [tileX, tileY] = [(x & 7) ^ (getBits(entry, 10) * 7), (y & 7) ^ (getBits(entry, 11) * 7)];

    return address >= 0x10000 ? null : readTileColor(scene, address, tileX, tileY, getBits(control, 7), entry >> 12, 0);
};

const readAffineColor = (scene, background, screenX, screenY) => {
    const {io, vram, vramHalfwords, palette} = scene;
    const mode = io[REGISTER.DISPCNT] & 7;
    const control = io[REGISTER.BG0CNT + background];
    const first = REGISTER.BG2PA + (background - 2) * 8;
    const [x, y] = [first, first + 2].map(
        (index) => (extendSign(io[index + 4] | (io[index + 5] << 16), 28) + extendSign(io[index], 16) * screenX + extendSign(io[index + 1], 16) * screenY) >> 8,
    );

    if (mode < 3) {
        const size = 128 << (control >> 14);
        const tile = vram[getBits(control, 8, 5) * 0x800 + ((y & (size - 1)) >> 3) * (size / 8) + ((x & (size - 1)) >> 3)];

        return getBits(control, 13) || isInside(x, y, size, size)
            ? readTileColor(scene, getBits(control, 2, 2) * 0x4000 + tile * 64, x & 7, y & 7, true, 0, 0)
            : null;
    }

    const [width, height] = mode === 5 ? [160, 128] : [240, 160];
    const frameAddress = mode === 3 ? 0 : getBits(io[REGISTER.DISPCNT], 4) * 0xa000;

    if (!isInside(x, y, width, height) || (mode === 4 && vram[frameAddress + y * width + x] === 0)) {
        return null;
    }

    return mode === 4 ? palette[vram[frameAddress + y * width + x]] : vramHalfwords[frameAddress / 2 + y * width + x];
};

const readBackgroundColor = (scene, background, x, y) => {
    const {io} = scene;
    const mosaic = getBits(io[REGISTER.BG0CNT + background], 6) ? io[REGISTER.MOSAIC] : 0;
    const readColor = background < 2 || (io[REGISTER.DISPCNT] & 7) === 0 ? readTextColor : readAffineColor;

    return readColor(scene, background, x - (x % (getBits(mosaic, 0, 4) + 1)), y - (y % (getBits(mosaic, 4, 4) + 1)));
};

/** Returns undefined outside the sprite's box, and null for a transparent pixel inside it. */
const readSpriteColor = (scene, [attribute0, attribute1, attribute2], screenX, screenY) => {
    const [width, height] = SPRITE_SIZES[attribute0 >> 14][attribute1 >> 14];
    const scale = 1 + getBits(attribute0, 9);
    const [boxX, boxY] = [(screenX - attribute1) & 511, (screenY - attribute0) & 255];

    if (getBits(attribute0, 8, 2) === 2 || !isInside(boxX, boxY, width * scale, height * scale)) {
        return undefined;
    }

    let [x, y] = [getBits(attribute1, 12) ? width - 1 - boxX : boxX, getBits(attribute1, 13) ? height - 1 - boxY : boxY];

    if (getBits(attribute0, 8)) {
        const [pa, pb, pc, pd] = [3, 7, 11, 15].map((offset) => extendSign(scene.oam[getBits(attribute1, 9, 5) * 16 + offset], 16));
        const [centeredX, centeredY] = [boxX - (width * scale) / 2, boxY - (height * scale) / 2];

        [x, y] = [((pa * centeredX + pb * centeredY) >> 8) + width / 2, ((pc * centeredX + pd * centeredY) >> 8) + height / 2];
    }

    const step = 1 + getBits(attribute0, 13);
    const firstTile = getBits(attribute2, 0, 10);
    const tile = getBits(scene.io[REGISTER.DISPCNT], 6)
        ? firstTile + ((y >> 3) * (width / 8) + (x >> 3)) * step
        : (firstTile & ~31) + (y >> 3) * 32 + (((firstTile & -step) + (x >> 3) * step) & 31);

    return isInside(x, y, width, height) ? readTileColor(scene, 0x10000 + tile * 32, x & 7, y & 7, step === 2, attribute2 >> 12, 256) : null;
};

const resolveSprites = (scene, sprites, x, y) => {
    const pixel = {layer: SPRITE_LAYER, color: null, priority: 4, isSemiTransparent: false, isInWindow: false};

    for (const attributes of sprites) {
        const color = readSpriteColor(scene, attributes, x, y);
        const [mode, priority] = [getBits(attributes[0], 10, 2), getBits(attributes[2], 10, 2)];

        if (color === undefined) {
            continue;
        }

        if (mode === 2) {
            pixel.isInWindow ||= color !== null;
        } else if (color !== null && (pixel.color === null || priority < pixel.priority)) {
            Object.assign(pixel, {color, priority, isSemiTransparent: mode === 1});
        } else if (priority < pixel.priority) {
            pixel.priority = priority;
        }
    }

    return pixel;
};

const isInRange = (value, edges) => ((value - (edges >> 8)) & 0xff) < ((edges - (edges >> 8)) & 0xff);

const getWindowControl = ({io}, x, y, isInSpriteWindow) => {
    const displayControl = io[REGISTER.DISPCNT];
    const windowIndex = [0, 1].find(
        (index) => getBits(displayControl, 13 + index) && isInRange(x, io[REGISTER.WIN0H + index]) && isInRange(y, io[REGISTER.WIN0V + index]),
    );

    if (windowIndex !== undefined) {
        return io[REGISTER.WININ] >> (windowIndex * 8);
    }

    return displayControl >> 13 ? io[REGISTER.WINOUT] >> (isInSpriteWindow && getBits(displayControl, 15) ? 8 : 0) : 0x3f;
};

const mapChannels = (computeChannel) => [0, 5, 10].reduce((color, shift) => color | (computeChannel(shift) << shift), 0);

const limitTo = (value, limit) => (value > limit ? limit : value);

const applyEffects = ({io}, top, below, areEffectsEnabled) => {
    const blendControl = io[REGISTER.BLDCNT];
    const mode = areEffectsEnabled && getBits(blendControl, top.layer) ? getBits(blendControl, 6, 2) : 0;
    const [topWeight, belowWeight, fade] = [io[REGISTER.BLDALPHA], io[REGISTER.BLDALPHA] >> 8, io[REGISTER.BLDY]].map((field) => limitTo(field & 31, 16));
    const isBlended = (mode === 1 || top.isSemiTransparent) && below && getBits(blendControl, 8 + below.layer);

    return mapChannels((shift) => {
        const channel = getBits(top.color, shift, 5);

        if (isBlended) {
            return limitTo((channel * topWeight + getBits(below.color, shift, 5) * belowWeight) >> 4, 31);
        }

        return [channel, channel, channel + (((31 - channel) * fade) >> 4), channel - ((channel * fade) >> 4)][mode];
    });
};

/** `sprites` lists the three attributes of each OAM entry in use. */
export const computeReferencePixel = (scene, sprites, x, y) => {
    const {io, palette} = scene;
    const displayControl = io[REGISTER.DISPCNT];
    const spritePixel = resolveSprites(scene, getBits(displayControl, 12) ? sprites : [], x, y);
    const windowControl = getWindowControl(scene, x, y, spritePixel.isInWindow);
    const backgroundPixels = BACKGROUNDS_BY_MODE[displayControl & 7]
        .filter((layer) => getBits(displayControl, 8 + layer))
        .map((layer) => ({layer, color: readBackgroundColor(scene, layer, x, y), priority: io[REGISTER.BG0CNT + layer] & 3}));
    const [top, below] = [spritePixel, ...backgroundPixels]
        .filter(({layer, color}) => color !== null && getBits(windowControl, layer))
        .sort((first, second) => first.priority - second.priority)
        .concat({layer: BACKDROP_LAYER, color: palette[0]});

    return applyEffects(scene, top, below, getBits(windowControl, 5));
};
