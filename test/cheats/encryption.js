const TEA_DELTA = 0x9e3779b9;

export const formatHex = (value, digitCount = 8) => (value >>> 0).toString(16).toUpperCase().padStart(digitCount, '0');

/** Encrypts a raw 8+8 line as GBATEK describes. The app itself only decrypts. */
export const encryptLine = (line, key) => {
    let [left, right] = line.split(' ').map((digits) => parseInt(digits, 16));

    for (let round = 1; round <= 32; round++) {
        const roundSum = Math.imul(round, TEA_DELTA);

        left = (left + (((right << 4) + key[0]) ^ (right + roundSum) ^ ((right >>> 5) + key[1]))) >>> 0;
        right = (right + (((left << 4) + key[2]) ^ (left + roundSum) ^ ((left >>> 5) + key[3]))) >>> 0;
    }

    return `${formatHex(left)} ${formatHex(right)}`;
};
