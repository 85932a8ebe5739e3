export const MAGIC_BYTES = [0x88, 0x33];

export const ACKNOWLEDGEMENT = 0x81;

export const COMMAND = {INITIALIZE: 0x01, PRINT: 0x02, DATA: 0x04, CANCEL: 0x08, STATUS: 0x0f};

export const STATUS = {CHECKSUM_ERROR: 0x01, PRINTING: 0x02, IMAGE_DATA_FULL: 0x04, UNPROCESSED_DATA: 0x08, PACKET_ERROR: 0x10, PAPER_JAM: 0x20};

export const IDENTITY_PALETTE = 0xe4;

const RUN_FLAG = 0x80;

/**
 * Expands run-length encoded `data`, or returns null if it is truncated.
 * A control byte with RUN_FLAG repeats the next byte (low bits + 2) times. Any other precedes (value + 1) literal bytes.
 */
export const decompressData = (data) => {
    const bytes = [];
    let offset = 0;

    while (offset < data.length) {
        const control = data[offset++];

        if (control & RUN_FLAG) {
            bytes.push(...new Array(control - RUN_FLAG + 2).fill(data[offset]));
            offset += 1;
        } else {
            bytes.push(...data.slice(offset, offset + control + 1));
            offset += control + 1;
        }
    }

    return offset === data.length ? bytes : null;
};
