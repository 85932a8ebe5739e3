import {uniformFloat32} from 'pure-rand/distribution/uniformFloat32';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

/** A seeded source of random draws, so that a run can be repeated. */
export const createRandom = (seed) => {
    const generator = xoroshiro128plus(seed);
    const drawFraction = () => uniformFloat32(generator);

    /** Returns an index of `weights`, with a probability proportional to its weight. */
    const drawWeightedIndex = (weights) => {
        let remainder = drawFraction() * weights.reduce((sum, weight) => sum + weight, 0);
        let index = 0;

        while (index < weights.length - 1 && remainder >= weights[index]) {
            remainder -= weights[index++];
        }

        return index;
    };

    // The first outputs of nearby seeds are correlated.
    generator.jump();

    return {drawFraction, drawWeightedIndex, drawItem: (items) => items[Math.floor(drawFraction() * items.length)]};
};
