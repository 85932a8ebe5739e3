import {getLowestBitIndex} from '../../shared/bits.js';
import {BUFFER, PIXEL_MASK} from './lineBuffers.js';
import {DISPCNT, MOSAIC_FIELD, SCREEN_WIDTH, getMosaicSize} from './registers.js';
import {createSpriteResolver} from './spriteResolver.js';
import {SPRITE_COUNT, SPRITE_MODE} from './spriteTable.js';

/** Planes 0-7 hold the visible sprites, at priority * 2 + semi-transparency. This one holds the sprite window. */
export const WINDOW_PLANE = 8;

const LINE_CYCLES = 1210;
const LINE_CYCLES_HBLANK_FREE = 954;
const AFFINE_SETUP_CYCLES = 10;

/** One bit for each 8-pixel screen column that the range from `left` up to `right` touches. */
const getCoverage = (left, right) => ((2 << ((right - 1) >> 3)) - 1) & (-1 << (left >> 3));

/**
 * Selects the sprites of a line and groups them into planes, which the compositor stacks like backgrounds.
 * Where stacking would differ from the hardware's single sprite layer, the line is resolved pixel by pixel first.
 */
export const createSpriteLayer = ({io}, lineBuffers, {sprites, listEntries}, paintSprite) => {
    const resolver = createSpriteResolver(lineBuffers);
    const entryIndexes = new Uint8Array(SPRITE_COUNT);
    const selectedIndexes = new Uint8Array(SPRITE_COUNT);
    const selectedPlanes = new Uint8Array(SPRITE_COUNT);
    const selectedRightEdges = new Uint8Array(SPRITE_COUNT);
    const planeCoverages = new Int32Array(WINDOW_PLANE + 1);
    let selectedCount = 0;
    let isResolved = false;

    /** True if a sprite on `plane` overlaps an earlier sprite of lower priority, or one that it would wrongly blend with. */
    const hasPlaneConflict = (plane, coverage, usedPlanes, blendedPlanes) => {
        for (let otherPlanes = usedPlanes & ~(1 << plane) & ~(1 << WINDOW_PLANE); otherPlanes !== 0; otherPlanes &= otherPlanes - 1) {
            const other = getLowestBitIndex(otherPlanes);

            if (planeCoverages[other] & coverage && (other > plane || blendedPlanes & (1 << other))) {
                return true;
            }
        }

        return false;
    };

    const resolveLine = (line) => {
        resolver.clearLine();

        for (let index = 0; index < selectedCount; index++) {
            const sprite = sprites[selectedIndexes[index]];

            if (selectedPlanes[index] !== WINDOW_PLANE) {
                paintSprite(sprite, line, selectedRightEdges[index], BUFFER.SCRATCH, PIXEL_MASK.FLAGGED);
                resolver.addSprite(Math.max(sprite.left, 0), selectedRightEdges[index], selectedPlanes[index], sprite.isMosaic);
            }
        }
    };

    /** Returns the bit set of planes that have a sprite on `line`. `blendedPlanes` is the bit set of planes that alpha blend. */
    const selectSprites = (line, displayControl, blendedPlanes) => {
        const mosaicWidth = getMosaicSize(io, MOSAIC_FIELD.SPRITE_WIDTH);
        const entryCount = listEntries(line, entryIndexes);
        let remainingCycles = displayControl & DISPCNT.HBLANK_FREE ? LINE_CYCLES_HBLANK_FREE : LINE_CYCLES;
        let usedPlanes = 0;
        let hasConflict = false;
        let hasMosaic = false;

        selectedCount = 0;

        for (let index = 0; index < entryCount && remainingCycles > 0; index++) {
            const sprite = sprites[entryIndexes[index]];

            // Columns left of the screen are skipped for free; those right of it still take cycles.
            const left = Math.max(sprite.left, 0);
            const affordableColumns = sprite.isAffine ? (remainingCycles - AFFINE_SETUP_CYCLES) >> 1 : remainingCycles;
            const affordableWidth = (left - sprite.left + affordableColumns) & (sprite.isAffine ? -1 : ~7);
            const right = Math.min(sprite.left + Math.min(sprite.boxWidth, affordableWidth), SCREEN_WIDTH);
            const columnCount = Math.max(sprite.left + sprite.boxWidth - left, 0);

            remainingCycles -= sprite.isAffine ? AFFINE_SETUP_CYCLES + columnCount * 2 : columnCount;

            if (right <= left) {
                continue;
            }

            const plane = sprite.mode === SPRITE_MODE.WINDOW ? WINDOW_PLANE : sprite.priority * 2 + sprite.mode;
            const coverage = getCoverage(left, right);

            if (plane !== WINDOW_PLANE) {
                hasConflict ||= hasPlaneConflict(plane, coverage, usedPlanes, blendedPlanes);
                hasMosaic ||= sprite.isMosaic && mosaicWidth > 1;
            }

            planeCoverages[plane] = usedPlanes & (1 << plane) ? planeCoverages[plane] | coverage : coverage;
            usedPlanes |= 1 << plane;
            selectedIndexes[selectedCount] = entryIndexes[index];
            selectedPlanes[selectedCount] = plane;
            selectedRightEdges[selectedCount] = right;
            selectedCount++;
        }

        isResolved = hasConflict || hasMosaic;

        if (isResolved) {
            resolveLine(line);
            usedPlanes = (usedPlanes & (1 << WINDOW_PLANE)) | resolver.finishLine(hasMosaic ? mosaicWidth : 1, planeCoverages);
        }

        return usedPlanes;
    };

    const getPlaneLeft = (plane) => getLowestBitIndex(planeCoverages[plane]) * 8;

    const getPlaneRight = (plane) => (32 - Math.clz32(planeCoverages[plane])) * 8;

    const paintPlane = (plane, line, target, pixelMask) => {
        if (isResolved && plane !== WINDOW_PLANE) {
            resolver.paintPlane(plane, getPlaneLeft(plane), getPlaneRight(plane), target, pixelMask);

            return;
        }

        for (let index = selectedCount - 1; index >= 0; index--) {
            if (selectedPlanes[index] === plane) {
                paintSprite(sprites[selectedIndexes[index]], line, selectedRightEdges[index], target, pixelMask);
            }
        }
    };

    return {selectSprites, paintPlane, getPlaneLeft, getPlaneRight};
};
