/**
 * Where the data of a zip entry is, and what it must extract to.
 *
 * @typedef {{dataOffset: number, compressedSize: number, size: number, crc32: number, isDeflated: boolean}} EntryData
 */

/**
 * Extracts zip entries. The app reads the zip's directory itself, so entry names never reach the file system.
 *
 * @typedef {object} Archives
 * @property {(request: {archivePath: string, entry: EntryData, outputPath: string, signal?: AbortSignal, onProgress?: (fraction: number) => void}) => Promise<void>} extractEntry
 *     Paths are in app storage. Rejects with an ImportError whose code is 'zipEntryOverflow' soon after the output passes `entry.size`,
 *     'zipCorrupt' for bad data, a short output or a wrong checksum, or 'cancelled'. The caller removes `outputPath` after a rejection.
 */
