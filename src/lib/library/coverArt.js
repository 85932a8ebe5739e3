import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export const COVER_WIDTH = 60;
export const COVER_HEIGHT = 40;

// Each layer is [hue offset, saturation, lightness]. The hue ranges keep skies away from muddy yellows.
const COLOR_SCHEMES = [
    {hueRange: [150, 230], sky: [0, 80, 76], haze: [-8, 85, 84], light: [-20, 100, 95], far: [-12, 42, 60], middle: [-38, 44, 44], near: [-30, 48, 26]},
    {hueRange: [-15, 42], sky: [0, 100, 73], haze: [12, 100, 79], light: [18, 100, 92], far: [-45, 52, 60], middle: [-85, 38, 40], near: [-120, 44, 21]},
    {
        hueRange: [175, 270],
        sky: [0, 55, 20],
        haze: [10, 50, 28],
        light: [60, 80, 90],
        far: [8, 48, 47],
        middle: [0, 54, 33],
        near: [-8, 60, 14],
        hasStars: true,
    },
    {hueRange: [65, 160], sky: [0, 58, 80], haze: [-6, 66, 86], light: [-12, 90, 96], far: [12, 38, 60], middle: [45, 32, 41], near: [75, 40, 22]},
    {hueRange: [245, 340], sky: [0, 78, 81], haze: [24, 90, 86], light: [60, 100, 96], far: [-8, 50, 66], middle: [-22, 42, 47], near: [-36, 46, 25]},
];

const RIDGE_BASELINES = {far: 23, middle: 30, near: 36};

const createRandomInteger = (fileHash) => {
    const generator = xoroshiro128plus(parseInt(fileHash.slice(0, 8), 16));

    return (min, max) => uniformInt(generator, min, max);
};

const traceRectangle = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;

const traceDisc = (centerX, centerY, radius) =>
    Array.from({length: radius}, (_, row) => {
        const halfWidth = Math.round(Math.sqrt(radius ** 2 - (row + 0.5) ** 2));

        return traceRectangle(centerX - halfWidth, centerY - row - 1, 2 * halfWidth, 2 * (row + 1));
    }).join('');

const traceStars = (randomInteger) =>
    Array.from({length: 14}, () => traceRectangle(randomInteger(1, COVER_WIDTH - 2), randomInteger(1, 19), 0.5, 0.5)).join('');

const traceClouds = (randomInteger) =>
    [randomInteger(0, 16), randomInteger(30, 50)]
        .map((x) => {
            const y = randomInteger(7, 14);
            const width = randomInteger(7, 11);

            return traceRectangle(x, y, width, 1) + traceRectangle(x + 2, y - 1, width - 5, 2);
        })
        .join('');

/** Each terrain returns a function from a column to its height above the baseline. */
const TERRAINS = {
    hills: (randomInteger) => {
        const [phase, period] = [randomInteger(0, 100), randomInteger(5, 9)];

        return (x) => 2 + 3 * Math.sin((x + phase) / period) + Math.sin((x + 2 * phase) / 2.9);
    },
    peaks: (randomInteger) => {
        const summits = [0, 15, 30, 45].map((start) => ({x: start + randomInteger(0, 14), height: randomInteger(3, 10)}));

        return (x) => Math.max(-1, ...summits.map((summit) => summit.height - Math.abs(x - summit.x) * 0.8));
    },
    towers: (randomInteger) => {
        const width = randomInteger(3, 6);
        const heights = Array.from({length: COVER_WIDTH}, () => randomInteger(-2, 7));

        return (x) => heights[Math.floor(x / width)];
    },
    pines: (randomInteger) => {
        const trees = Array.from({length: 11}, (_, index) => ({x: index * 6 + randomInteger(-2, 1), height: randomInteger(3, 8)}));

        return (x) => Math.max(0, ...trees.map((tree) => tree.height - Math.abs(x - tree.x) * 2));
    },
};

const LANDSCAPES = [
    {far: 'hills', middle: 'hills', near: 'hills'},
    {far: 'peaks', middle: 'hills', near: 'pines'},
    {far: 'peaks', middle: 'peaks', near: 'hills'},
    {far: 'towers', middle: 'towers', near: 'hills'},
    {far: 'hills', middle: 'pines', near: 'pines'},
];

const traceRidge = (baseline, getHeight) => {
    const steps = Array.from({length: COVER_WIDTH}, (_, x) => `V${baseline - Math.round(getHeight(x))}h1`);

    return `M0 ${COVER_HEIGHT}${steps.join('')}V${COVER_HEIGHT}z`;
};

/** Returns a pixel-art landscape that depends only on `fileHash`, as `{name, color, path}` layers from back to front. */
export const createCoverArt = (fileHash) => {
    const randomInteger = createRandomInteger(fileHash);
    const colorScheme = COLOR_SCHEMES[randomInteger(0, COLOR_SCHEMES.length - 1)];
    const landscape = LANDSCAPES[randomInteger(0, LANDSCAPES.length - 1)];
    const hue = randomInteger(...colorScheme.hueRange);

    const createLayer = (name, path) => {
        const [hueOffset, saturation, lightness] = colorScheme[name];

        return {name, path, color: `hsl(${(hue + hueOffset + 360) % 360}, ${saturation}%, ${lightness}%)`};
    };

    return [
        createLayer('sky', traceRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT)),
        createLayer('haze', traceRectangle(0, 15, COVER_WIDTH, 1) + traceRectangle(0, 17, COVER_WIDTH, 14)),
        createLayer(
            'light',
            traceDisc(randomInteger(24, 44), randomInteger(9, 14), randomInteger(4, 6)) + (colorScheme.hasStars ? traceStars : traceClouds)(randomInteger),
        ),
        ...Object.entries(RIDGE_BASELINES).map(([name, baseline]) => createLayer(name, traceRidge(baseline, TERRAINS[landscape[name]](randomInteger)))),
    ];
};
