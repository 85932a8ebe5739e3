import {formatPoint, createPillPath} from './shapes.js';

const joinRepeated = (count, createPath) => Array.from({length: Math.ceil(count)}, (_, index) => createPath(index)).join('');

/** A repeatable value in [0, 1), so that a texture looks the same on every render. */
const getNoise = (seed) => (Math.imul(seed + 1, Math.imul(seed + 97, 0x9e3779b1) ^ 0x85ebca6b) >>> 0) / 2 ** 32;

const createDotPath = (x, y, radius) => createPillPath({x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius});

const createRibsPath = ({width, height}, {spacing, offset = 0}) => joinRepeated(height / spacing, (row) => `M0 ${row * spacing + offset}H${width}`);

const createWavesPath = ({width, height}, {spacing}) =>
    joinRepeated(height / spacing + 1, (row) => `M${-((row * 14) % 120)} ${row * spacing}q30 -12 60 0${'t60 0'.repeat(Math.ceil(width / 60) + 2)}`);

/** Stroked with dashes as long as `spacing`, these rows make a checkerboard. */
const createCheckerPath = ({width, height}, {spacing}) => joinRepeated(height / spacing + 1, (row) => `M${(row % 2) * spacing} ${row * spacing}H${width}`);

const createGrainPath = ({width, height}, {spacing, seed}) =>
    joinRepeated(width / spacing + 4, (column) => {
        const baseX = (column - 2 + getNoise(column + seed)) * spacing;

        return joinRepeated(height / 30 + 1, (row) => {
            const y = row * 30;
            const x = baseX + 9 * Math.sin(y / 130 + baseX / 70) + 3 * Math.sin(y / 47 + baseX / 31);

            return `${row === 0 ? 'M' : 'L'}${formatPoint({x, y})}`;
        });
    });

const createCircuitPath = ({width, height}, {spacing}) =>
    joinRepeated(width / spacing + 1, (column) =>
        joinRepeated(height / 170 + 1, (row) => {
            const direction = row % 2 === 0 ? 1 : -1;
            const x = column * spacing;
            const bendY = row * 170 + 40;
            const above = 16 + Math.round(getNoise(column * 31 + row) * 48);
            const below = 16 + Math.round(getNoise(column * 17 + row + 500) * 48);
            const trace = `M${x} ${bendY - above}V${bendY}l${direction * spacing} ${spacing}v${below}`;

            return trace + createDotPath(x, bendY - above - 3, 3) + createDotPath(x + direction * spacing, bendY + spacing + below + 3, 3);
        }),
    );

/** A line that rises to the right from `offset` points below the bottom left corner. */
const createStripePath = ({width, height}, {offset}) => `M-20 ${height - 24 + offset}L${width + 20} ${height - 150 + offset}`;

/** A floor in perspective along the bottom edge. */
const createFloorGridPath = ({width, height}, {spacing}) => {
    const depth = Math.min(height * 0.42, 190);
    const horizon = height - depth;
    const halfCount = Math.ceil(width / spacing / 2);
    const rows = joinRepeated(7, (row) => `M0 ${(horizon + depth * (row / 6.4) ** 1.8).toFixed(1)}H${width}`);
    const columns = joinRepeated(2 * halfCount + 1, (column) => {
        const offsetX = (column - halfCount) * spacing;

        return `M${width / 2 + offsetX} ${horizon}L${width / 2 + offsetX * 3.5} ${height}`;
    });

    return rows + columns;
};

const TEXTURE_BUILDERS = {
    solid: ({width, height}) => `M0 0H${width}V${height}H0Z`,
    ribs: createRibsPath,
    waves: createWavesPath,
    checker: createCheckerPath,
    grain: createGrainPath,
    circuit: createCircuitPath,
    stripe: createStripePath,
    floorGrid: createFloorGridPath,
};

/** Returns the SVG path of `texture` over an area of `size`. */
export const createTexturePath = ({kind, ...options}, size) => TEXTURE_BUILDERS[kind](size, options);
