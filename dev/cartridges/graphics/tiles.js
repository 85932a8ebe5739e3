import {cropBitmap} from './bitmap.js';

export const TILE_SIZE = 8;

const splitBitmap = (bitmap, width, height) => {
    const parts = [];

    for (let top = 0; top < bitmap.height; top += height) {
        for (let left = 0; left < bitmap.width; left += width) {
            parts.push(cropBitmap(bitmap, left, top, width, height));
        }
    }

    return parts;
};

/** Returns the 8×8 tiles of a bitmap, row by row. */
export const splitTiles = (bitmap) => splitBitmap(bitmap, TILE_SIZE, TILE_SIZE);

/** Returns the tiles in the order that 8×16 objects use: each upper tile, then the one below it. */
export const splitTallTiles = (bitmap) => splitBitmap(bitmap, TILE_SIZE, TILE_SIZE * 2).flatMap(splitTiles);

/** Returns `{tiles, maps}`: `initialTiles` followed by the distinct tiles of `bitmaps`, and each bitmap's tile indexes. */
export const buildTileMaps = (bitmaps, maximumTileCount, initialTiles = []) => {
    const tiles = [...initialTiles];
    const tileIndexes = new Map();
    const addTile = (tile) => {
        const key = tile.pixels.join();

        if (!tileIndexes.has(key)) {
            tileIndexes.set(key, tiles.length);
            tiles.push(tile);
        }

        return tileIndexes.get(key);
    };
    const maps = bitmaps.map((bitmap) => splitTiles(bitmap).map(addTile));

    if (tiles.length > maximumTileCount) {
        throw new Error(`Bitmaps need ${tiles.length} tiles, but maximumTileCount is ${maximumTileCount}`);
    }

    return {tiles, maps};
};

const getRows = (tiles) => tiles.flatMap(({pixels}) => Array.from({length: TILE_SIZE}, (_, y) => pixels.subarray(y * TILE_SIZE, (y + 1) * TILE_SIZE)));

const encodeBitPlane = (row, plane) => row.reduce((bits, colorIndex) => (bits << 1) | ((colorIndex >> plane) & 1), 0);

/** Encodes 4-color tiles as two bit planes for each row. */
export const encodeGbTiles = (tiles) => Uint8Array.from(getRows(tiles).flatMap((row) => [encodeBitPlane(row, 0), encodeBitPlane(row, 1)]));

/** Encodes 16-color tiles as one word for each row, with the leftmost pixel in the lowest four bits. */
export const encodeGbaTiles = (tiles) => Uint32Array.from(getRows(tiles), (row) => row.reduceRight((word, colorIndex) => (word << 4) | colorIndex, 0));
