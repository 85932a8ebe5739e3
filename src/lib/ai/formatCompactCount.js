const SUFFIXES = ['', 'k', 'M', 'B'];

/** Shortens `count` to three digits for an axis label: 950, 12.8k, 3.28M. */
export const formatCompactCount = (count) => {
    const suffixIndex = Math.floor(Math.log10(Math.max(count, 1)) / 3);

    return `${Number((count / 1000 ** suffixIndex).toPrecision(3))}${SUFFIXES[suffixIndex]}`;
};
