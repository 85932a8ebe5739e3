const BYTE_UNITS = ['bytes', 'KiB', 'MiB', 'GiB'];

/** "512 bytes" or "1.5 MiB". */
export const formatByteCount = (byteCount) => {
    const unitIndex = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), BYTE_UNITS.length - 1);

    return `${Number((byteCount / 1024 ** unitIndex).toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
};

/** "1 game" or "1,200 games". */
export const formatCount = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const formatHex = (value, digitCount) => value.toString(16).toUpperCase().padStart(digitCount, '0');
