import CRC32 from 'crc-32';

const HEADER = {MAGIC: 0, LAYOUT_HASH: 1, SYSTEM_INDEX: 2, ROM_CHECKSUM: 3};
const HEADER_BYTE_LENGTH = 16;
const STATE_MAGIC = 0x54535743; // "CWST"
const PART_ALIGNMENT = 8;
const SYSTEMS = ['gb', 'gbc', 'gba'];

/** Declares scalar fields by name and returns their indexes: `defineFields(['A', 'B'])` is `{A: 0, B: 1}`. */
export const defineFields = (fieldNames) => Object.freeze(Object.fromEntries(fieldNames.map((name, index) => [name, index])));

/** A state part whose view holds the scalars of `fields`. Stored states refer to each scalar by name. */
export const defineFieldPart = (fields, ArrayType = Int32Array) => ({ArrayType, length: Object.keys(fields).length, fields});

/** A state part whose view is a memory of `length` elements. */
export const defineArrayPart = (ArrayType, length) => ({ArrayType, length});

const computeLayout = (parts) => {
    let byteLength = HEADER_BYTE_LENGTH;
    const entries = Object.entries(parts).map(([name, part]) => {
        const byteOffset = byteLength;

        byteLength += Math.ceil((part.length * part.ArrayType.BYTES_PER_ELEMENT) / PART_ALIGNMENT) * PART_ALIGNMENT;

        return {...part, name, byteOffset};
    });
    const signature = entries.map(({name, ArrayType, length, fields}) => [name, ArrayType.name, length, fields]);

    return {entries, byteLength, hash: CRC32.str(JSON.stringify(signature))};
};

const createViews = (layout, buffer) =>
    Object.fromEntries(layout.entries.map(({name, ArrayType, byteOffset, length}) => [name, new ArrayType(buffer, byteOffset, length)]));

const getViewBytes = (view) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

/**
 * Allocates the single ArrayBuffer that holds all state of a machine.
 * `parts` maps a name to a `defineFieldPart` or `defineArrayPart`; `views` has one typed array for each.
 * `allocateBuffer` may return a larger buffer, in which case the state occupies its start.
 */
export const createMachineState = (system, parts, allocateBuffer = (byteLength) => new ArrayBuffer(byteLength)) => {
    const layout = computeLayout(parts);
    const buffer = allocateBuffer(layout.byteLength);
    const bytes = new Uint8Array(buffer, 0, layout.byteLength);
    const header = new Int32Array(buffer, 0, HEADER_BYTE_LENGTH / 4);

    /** Zeroes every part and binds the state to `rom`, so that snapshots of other games are rejected. */
    const reset = (rom) => {
        bytes.fill(0);
        header[HEADER.MAGIC] = STATE_MAGIC;
        header[HEADER.LAYOUT_HASH] = layout.hash;
        header[HEADER.SYSTEM_INDEX] = SYSTEMS.indexOf(system);
        header[HEADER.ROM_CHECKSUM] = CRC32.buf(rom);
    };

    const createSnapshot = (target = new Uint8Array(layout.byteLength)) => {
        target.set(bytes);

        return target;
    };

    /** Throws unless `snapshot` is complete and comes from this layout, system and ROM. */
    const validateSnapshot = (snapshot) => {
        if (snapshot.length < HEADER_BYTE_LENGTH) {
            throw new Error(`Snapshot is truncated: ${snapshot.length} of ${layout.byteLength} bytes`);
        }

        const snapshotView = new DataView(snapshot.buffer, snapshot.byteOffset, HEADER_BYTE_LENGTH);
        const assertHeaderField = (index, message) => {
            if (snapshotView.getInt32(index * 4, true) !== header[index]) {
                throw new Error(message);
            }
        };

        assertHeaderField(HEADER.MAGIC, 'Snapshot has no Cartwheel header');
        assertHeaderField(HEADER.SYSTEM_INDEX, `Snapshot is not from system "${system}"`);
        assertHeaderField(HEADER.LAYOUT_HASH, 'Snapshot has an unknown layout version');
        assertHeaderField(HEADER.ROM_CHECKSUM, 'Snapshot is from a different ROM');

        if (snapshot.length !== layout.byteLength) {
            throw new Error(`Snapshot has ${snapshot.length} bytes, expected ${layout.byteLength}`);
        }
    };

    const restoreSnapshot = (snapshot) => {
        validateSnapshot(snapshot);
        bytes.set(snapshot);
    };

    /** Converts a snapshot to a form that is independent of the layout: `{system, romChecksum, fields, arrays}`. */
    const splitSnapshot = (snapshot) => {
        const snapshotViews = createViews(layout, new Uint8Array(snapshot).buffer);
        const namedParts = {system, romChecksum: header[HEADER.ROM_CHECKSUM], fields: {}, arrays: {}};

        for (const {name, fields} of layout.entries) {
            if (fields) {
                namedParts.fields[name] = Object.fromEntries(Object.entries(fields).map(([fieldName, index]) => [fieldName, snapshotViews[name][index]]));
            } else {
                namedParts.arrays[name] = getViewBytes(snapshotViews[name]);
            }
        }

        return namedParts;
    };

    /** Inverse of `splitSnapshot`; throws on another system or ROM. A part or field that `namedParts` lacks is zero, and an unknown one is ignored. */
    const joinSnapshot = (namedParts) => {
        const snapshot = new Uint8Array(layout.byteLength);
        const snapshotViews = createViews(layout, snapshot.buffer);

        new Int32Array(snapshot.buffer).set([STATE_MAGIC, layout.hash, SYSTEMS.indexOf(namedParts.system), namedParts.romChecksum]);
        validateSnapshot(snapshot);

        for (const {name, fields} of layout.entries) {
            const view = snapshotViews[name];

            if (fields) {
                view.set(Object.keys(fields).map((fieldName) => namedParts.fields[name]?.[fieldName] ?? 0));
            } else if (namedParts.arrays[name]) {
                getViewBytes(view).set(namedParts.arrays[name].subarray(0, view.byteLength));
            }
        }

        return snapshot;
    };

    return {buffer, views: createViews(layout, buffer), reset, createSnapshot, validateSnapshot, restoreSnapshot, splitSnapshot, joinSnapshot};
};
