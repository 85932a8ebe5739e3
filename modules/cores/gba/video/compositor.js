import {getEnabledBackgrounds} from './backgrounds.js';
import {EFFECT, createColorEffects, getAlphaTargets, getBrightnessTargets, getSecondTargets} from './colorEffects.js';
import {BUFFER, PIXEL_MASK} from './lineBuffers.js';
import {BGCNT, DISPCNT, LAYER, REGISTER, SCREEN_WIDTH, WINDOW_EFFECT_BIT} from './registers.js';
import {createWindows} from './windows.js';

// A slot is a position in the stacking order, with slot 0 in front. Each priority has six: opaque sprites,
// semi-transparent sprites, then BG0-BG3. A set of slots is a bit set.
const SLOTS_PER_PRIORITY = 6;
const FIRST_BACKGROUND_SLOT = 2;
const SPRITE_SLOTS = 0b000011_000011_000011_000011;
const SEMI_TRANSPARENT_SLOTS = 0b000010_000010_000010_000010;
const ALL_PLANES = 0b11111111;
const SEMI_TRANSPARENT_PLANES = 0b10101010;

const getRearSlot = (slots) => 31 - Math.clz32(slots);

const getSlotBackground = (slot) => (slot % SLOTS_PER_PRIORITY) - FIRST_BACKGROUND_SLOT;

/** All slots in front of the rearmost of `slots`. */
const getSlotsInFront = (slots) => (slots === 0 ? 0 : (1 << getRearSlot(slots)) - 1);

/**
 * Returns the function that composes a line in the output buffer, from back to front.
 * A layer is painted straight onto the line unless a window, a color effect or a mosaic makes it go through the scratch buffer.
 */
export const createCompositor = (io, latches, lineBuffers, {colors}, backgrounds, spriteLayer) => {
    const {outputLine} = lineBuffers;
    const windows = createWindows(io, latches, lineBuffers, spriteLayer);
    const colorEffects = createColorEffects(io, lineBuffers, windows);
    // Copying a line is several times faster than filling one.
    const backdropLine = new Uint16Array(SCREEN_WIDTH);

    /** Converts a bit set of layers to the slots that they can occupy. */
    const getLayerSlots = (layers) => {
        let slots = layers & (1 << LAYER.SPRITES) ? SPRITE_SLOTS : 0;

        for (let background = 0, remaining = layers & 0b1111; remaining !== 0; background++, remaining >>= 1) {
            const priority = io[REGISTER.BG0CNT + background] & BGCNT.PRIORITY_MASK;

            slots |= (remaining & 1) << (priority * SLOTS_PER_PRIORITY + FIRST_BACKGROUND_SLOT + background);
        }

        return slots;
    };

    const getVisibleSlots = (displayControl, spritePlanes) => {
        const enabledLayers = windows.getEnabledAnywhere();
        const visiblePlanes = enabledLayers & (1 << LAYER.SPRITES) ? spritePlanes & ALL_PLANES : 0;
        let slots = getLayerSlots(getEnabledBackgrounds(displayControl) & enabledLayers);

        for (let firstSlot = 0, remaining = visiblePlanes; remaining !== 0; firstSlot += SLOTS_PER_PRIORITY, remaining >>= 2) {
            slots |= (remaining & 0b11) << firstSlot;
        }

        return slots;
    };

    const paintBackdrop = (pixelMask) => {
        if (backdropLine[0] !== (colors[0] & pixelMask)) {
            backdropLine.fill(colors[0] & pixelMask);
        }

        outputLine.set(backdropLine);
    };

    /** The pixels of `flaggedLayers` are marked as second targets. `isUnderBlend` says that a layer in front will read this one from the unblended buffer. */
    const paintSlot = (slot, line, effects, flaggedLayers, isUnderBlend) => {
        const priority = (slot / SLOTS_PER_PRIORITY) | 0;
        const slotInPriority = slot - priority * SLOTS_PER_PRIORITY;
        const isSpritePlane = slotInPriority < FIRST_BACKGROUND_SLOT;
        const layer = isSpritePlane ? LAYER.SPRITES : getSlotBackground(slot);
        const plane = priority * 2 + slotInPriority;
        const pixelMask = flaggedLayers & (1 << layer) ? PIXEL_MASK.FLAGGED : PIXEL_MASK.COLOR_ONLY;
        const isClipped = (windows.getEnabledEverywhere() & (1 << layer)) === 0;
        const needsMerge = effects !== EFFECT.NONE || isUnderBlend || isClipped || (!isSpritePlane && backgrounds.hasHorizontalMosaic(layer));
        const target = needsMerge ? BUFFER.SCRATCH : BUFFER.OUTPUT;
        const targetMask = needsMerge ? PIXEL_MASK.FLAGGED : pixelMask;

        if (isSpritePlane) {
            spriteLayer.paintPlane(plane, line, target, targetMask);
        } else {
            backgrounds.paintBackground(layer, line, target, targetMask);
        }

        if (needsMerge) {
            const left = isSpritePlane ? spriteLayer.getPlaneLeft(plane) : 0;
            const right = isSpritePlane ? spriteLayer.getPlaneRight(plane) : SCREEN_WIDTH;

            colorEffects.mergeLayer(layer, effects, left, right, pixelMask);
        }
    };

    const paintPlainSlots = (slots, line, flaggedLayers) => {
        for (let remaining = slots; remaining !== 0; remaining ^= 1 << getRearSlot(remaining)) {
            paintSlot(getRearSlot(remaining), line, EFFECT.NONE, flaggedLayers, false);
        }
    };

    /** True if `blendedSlots` is one background, which no window clips or keeps from blending. */
    const isOneWholeBackground = (blendedSlots) => {
        const requiredBits = (1 << getSlotBackground(getRearSlot(blendedSlots))) | (1 << WINDOW_EFFECT_BIT);

        return (blendedSlots & (SPRITE_SLOTS | (blendedSlots - 1))) === 0 && (windows.getEnabledEverywhere() & requiredBits) === requiredBits;
    };

    const paintSlotsWithEffects = (slots, line, alphaTargets, secondTargets, brightnessTargets) => {
        const backdropBit = 1 << LAYER.BACKDROP;
        const blendableSlots = secondTargets & backdropBit ? slots : slots & getSlotsInFront(slots & getLayerSlots(secondTargets));
        const alphaSlots = blendableSlots & getLayerSlots(alphaTargets);
        const forcedAlphaSlots = blendableSlots & SEMI_TRANSPARENT_SLOTS;
        const blendedSlots = alphaSlots | forcedAlphaSlots;
        const flaggedLayers = blendedSlots === 0 ? 0 : secondTargets;
        const brightnessSlots = slots & getLayerSlots(brightnessTargets);
        const hasBackdropBrightness = (brightnessTargets & backdropBit) !== 0;

        // The rear layers that have the same effect as the backdrop are painted plain, and get that effect in one pass.
        const differingSlots = blendedSlots | (hasBackdropBrightness ? slots & ~brightnessSlots : brightnessSlots);
        const frontSlots = slots & (differingSlots | getSlotsInFront(differingSlots));

        paintBackdrop(flaggedLayers & backdropBit ? PIXEL_MASK.FLAGGED : PIXEL_MASK.COLOR_ONLY);
        paintPlainSlots(slots & ~frontSlots, line, flaggedLayers);

        // Water, fog and text boxes make this the usual case.
        if (blendedSlots !== 0 && brightnessTargets === 0 && isOneWholeBackground(blendedSlots)) {
            backgrounds.paintBackground(getSlotBackground(getRearSlot(blendedSlots)), line, BUFFER.SCRATCH, PIXEL_MASK.FLAGGED);
            colorEffects.blendOnlyLayer();
            paintPlainSlots(frontSlots & ~blendedSlots, line, 0);

            return;
        }

        if (blendedSlots !== 0) {
            colorEffects.startBlending();
        }

        if (hasBackdropBrightness) {
            colorEffects.applyBrightness();
        }

        for (let remaining = frontSlots; remaining !== 0; remaining &= getSlotsInFront(remaining)) {
            const slot = getRearSlot(remaining);
            const slotBit = 1 << slot;
            const effects =
                (alphaSlots & slotBit ? EFFECT.ALPHA : 0) |
                (forcedAlphaSlots & slotBit ? EFFECT.FORCED_ALPHA : 0) |
                (brightnessSlots & slotBit ? EFFECT.BRIGHTNESS : 0);

            paintSlot(slot, line, effects, flaggedLayers, (remaining & blendedSlots) !== 0);
        }

        if (blendedSlots !== 0) {
            colorEffects.finishBlending();
        }
    };

    return (line, displayControl) => {
        const secondTargets = getSecondTargets(io);
        const alphaTargets = getAlphaTargets(io);
        const alphaPlanes = alphaTargets & (1 << LAYER.SPRITES) ? ALL_PLANES : SEMI_TRANSPARENT_PLANES;
        const spritePlanes = displayControl & DISPCNT.SPRITES ? spriteLayer.selectSprites(line, displayControl, secondTargets === 0 ? 0 : alphaPlanes) : 0;

        windows.computeLine(line, displayControl, spritePlanes);

        const slots = getVisibleSlots(displayControl, spritePlanes);
        const brightnessTargets = getBrightnessTargets(io);
        const canBlend = secondTargets !== 0 && (alphaTargets !== 0 || (slots & SEMI_TRANSPARENT_SLOTS) !== 0);

        if (canBlend || brightnessTargets !== 0) {
            paintSlotsWithEffects(slots, line, alphaTargets, secondTargets, brightnessTargets);
        } else {
            paintBackdrop(PIXEL_MASK.COLOR_ONLY);
            paintPlainSlots(slots, line, 0);
        }
    };
};
