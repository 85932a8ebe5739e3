import {BUFFER} from './lineBuffers.js';
import {REGISTER, SCREEN_WIDTH, WINDOW_EFFECT_BIT} from './registers.js';

const ALPHA = 1;
const FORCED_ALPHA = 2;
const BRIGHTNESS = 4;

/** Flags for `mergeLayer`. FORCED_ALPHA is for semi-transparent sprites, which blend whatever BLDCNT's mode and the windows say. */
export const EFFECT = Object.freeze({NONE: 0, ALPHA, FORCED_ALPHA, BRIGHTNESS});

const BLEND_MODE = Object.freeze({NONE: 0, ALPHA: 1, BRIGHTEN: 2, DARKEN: 3});
const TARGET_MASK = 0x3f;
const FULL_WEIGHT = 16;
const PAIR_COLOR_MASK = 0x7fff7fff;

// The six channels of a pixel pair are computed in two groups of three, with 5 spare bits above each channel.
// The even group is the pair itself and the odd group is the pair shifted right by 5. These have bit 0 of each channel set.
const EVEN_UNITS = 0x00200401;
const ODD_UNITS = 0x00200801;
const EVEN_CHANNELS = 0x03e07c1f;
const ODD_CHANNELS = 0x03e0f81f;

const getBlendMode = (io) => (io[REGISTER.BLDCNT] >> 6) & 3;

const getWeight = (field) => Math.min(field & 31, FULL_WEIGHT);

export const getAlphaTargets = (io) => (getBlendMode(io) === BLEND_MODE.ALPHA ? io[REGISTER.BLDCNT] & TARGET_MASK : 0);

export const getBrightnessTargets = (io) =>
    getBlendMode(io) >= BLEND_MODE.BRIGHTEN && getWeight(io[REGISTER.BLDY]) !== 0 ? io[REGISTER.BLDCNT] & TARGET_MASK : 0;

/** The bit set of layers that can show through an alpha-blended layer. It is empty if blending would change no pixel. */
export const getSecondTargets = (io) => {
    const isOpaque = getWeight(io[REGISTER.BLDALPHA]) === FULL_WEIGHT && getWeight(io[REGISTER.BLDALPHA] >> 8) === 0;

    return isOpaque && getBrightnessTargets(io) === 0 ? 0 : (io[REGISTER.BLDCNT] >> 8) & TARGET_MASK;
};

/** Expands bits 0 and 16 into a mask of the corresponding pixels of a pair. */
const expandToMask = (bits) => Math.imul(bits & 0x00010001, 0xffff);

const selectPixels = (mask, selected, other) => other ^ ((selected ^ other) & mask);

const saturateChannels = (weightedSum, units) => (weightedSum >> 4) | Math.imul((weightedSum >> 9) & units, 31);

const joinChannels = (even, odd) => (even & EVEN_CHANNELS) | ((odd & ODD_CHANNELS) << 5);

const blendPair = (top, bottom, topWeight, bottomWeight) => {
    const even = (Math.imul(top & EVEN_CHANNELS, topWeight) + Math.imul(bottom & EVEN_CHANNELS, bottomWeight)) | 0;
    const odd = (Math.imul((top >> 5) & ODD_CHANNELS, topWeight) + Math.imul((bottom >> 5) & ODD_CHANNELS, bottomWeight)) | 0;

    if (topWeight + bottomWeight <= FULL_WEIGHT) {
        return joinChannels(even >> 4, odd >> 4);
    }

    return joinChannels(saturateChannels(even, EVEN_UNITS), saturateChannels(odd, ODD_UNITS));
};

/** Computes (channel * weight + bias) / 16 for each channel. */
const scalePair = (pair, weight, bias) => {
    const even = Math.imul(pair & EVEN_CHANNELS, weight) + Math.imul(EVEN_UNITS, bias);
    const odd = Math.imul((pair >> 5) & ODD_CHANNELS, weight) + Math.imul(ODD_UNITS, bias);

    return joinChannels(even >> 4, odd >> 4);
};

/** Applies windows, alpha blending and brightness to the line buffers, two pixels at a time. */
export const createColorEffects = (io, {pairs}, {controlPairs}) => {
    const output = BUFFER.OUTPUT >> 1;
    const scratch = BUFFER.SCRATCH >> 1;
    const unblended = BUFFER.UNBLENDED >> 1;
    const pairCount = SCREEN_WIDTH >> 1;

    const getBrightnessWeight = () => FULL_WEIGHT - getWeight(io[REGISTER.BLDY]);

    // Darkening truncates the amount subtracted, which rounds the result up.
    const getBrightnessBias = () => (getBlendMode(io) === BLEND_MODE.BRIGHTEN ? 31 * getWeight(io[REGISTER.BLDY]) : FULL_WEIGHT - 1);

    /** Takes the line composed so far as what the next layers blend with. */
    const startBlending = () => {
        pairs.copyWithin(unblended, output, output + pairCount);
    };

    /** Clears the second-target flags from the output. */
    const finishBlending = () => {
        for (let index = output; index < output + pairCount; index += 2) {
            pairs[index] &= PAIR_COLOR_MASK;
            pairs[index + 1] &= PAIR_COLOR_MASK;
        }
    };

    /** Changes the brightness of the line composed so far. */
    const applyBrightness = () => {
        const weight = getBrightnessWeight();
        const bias = getBrightnessBias();

        for (let index = 0; index < pairCount; index++) {
            const pair = pairs[output + index];

            pairs[output + index] = selectPixels(expandToMask(controlPairs[index] >> WINDOW_EFFECT_BIT), scalePair(pair, weight, bias), pair);
        }
    };

    /** Moves `layer` from the scratch buffer onto the line, between the even columns `left` and `right`. */
    const mergeLayer = (layer, effects, left, right, pixelMask) => {
        const pairMask = pixelMask | (pixelMask << 16);
        const topWeight = getWeight(io[REGISTER.BLDALPHA]);
        const bottomWeight = getWeight(io[REGISTER.BLDALPHA] >> 8);
        const brightnessWeight = getBrightnessWeight();
        const brightnessBias = getBrightnessBias();
        const forcedAlphaBits = effects & FORCED_ALPHA ? -1 : 0;

        for (let index = left >> 1; index < right >> 1; index++) {
            const flaggedPair = pairs[scratch + index];

            if (flaggedPair === 0) {
                continue;
            }

            const pair = flaggedPair & pairMask;
            const visibleMask = expandToMask((flaggedPair >> 15) & (controlPairs[index] >> layer));
            const effectBits = controlPairs[index] >> WINDOW_EFFECT_BIT;
            const below = pairs[unblended + index];
            let result = pair;

            if (effects & BRIGHTNESS) {
                result = selectPixels(expandToMask(effectBits), scalePair(pair, brightnessWeight, brightnessBias), result);
            }

            if (effects & (ALPHA | FORCED_ALPHA)) {
                result = selectPixels(expandToMask((below >> 15) & (effectBits | forcedAlphaBits)), blendPair(pair, below, topWeight, bottomWeight), result);
            }

            pairs[scratch + index] = 0;
            pairs[unblended + index] = selectPixels(visibleMask, pair, below);
            pairs[output + index] = selectPixels(visibleMask, result, pairs[output + index]);
        }
    };

    /** Does what `startBlending`, `mergeLayer` and `finishBlending` do, in one pass, for a layer whose blending is the line's only effect and has no window. */
    const blendOnlyLayer = () => {
        const topWeight = getWeight(io[REGISTER.BLDALPHA]);
        const bottomWeight = getWeight(io[REGISTER.BLDALPHA] >> 8);

        for (let index = 0; index < pairCount; index++) {
            const top = pairs[scratch + index];
            const below = pairs[output + index];
            let result = below;

            if (top !== 0) {
                pairs[scratch + index] = 0;
                result = blendPair(top, below, topWeight, bottomWeight);

                if (((top & below) | PAIR_COLOR_MASK) !== -1) {
                    result = selectPixels(expandToMask(top >> 15), selectPixels(expandToMask(below >> 15), result, top), below);
                }
            }

            pairs[output + index] = result & PAIR_COLOR_MASK;
        }
    };

    return {blendOnlyLayer, startBlending, finishBlending, applyBrightness, mergeLayer};
};
