// Every path here is filled, and centered on the origin.
const SMOOTH_ICONS = {
    arrow: 'M0 -7L8 6H-8Z',
    rewind: 'M-10 0L-1 -6V6ZM-1 0L8 -6V6Z',
    fastForward: 'M10 0L1 -6V6ZM1 0L-8 -6V6Z',
    menu: 'M-8 -6.5h16v2h-16ZM-8 -1h16v2h-16ZM-8 4.5h16v2h-16Z',
};

const ICON_PIXEL_SIZE = 3;

const PIXEL_GLYPHS = {
    arrow: ['...#...', '..###..', '.#####.', '#######'],
    rewind: ['..#...#', '.##..##', '###.###', '.##..##', '..#...#'],
    fastForward: ['#...#..', '##..##.', '###.###', '##..##.', '#...#..'],
    menu: ['######', '......', '######', '......', '######'],
    A: ['.##.', '#..#', '####', '#..#', '#..#'],
    B: ['###.', '#..#', '###.', '#..#', '###.'],
    C: ['.##', '#..', '#..', '#..', '.##'],
    E: ['###', '#..', '##.', '#..', '###'],
    L: ['#..', '#..', '#..', '#..', '###'],
    R: ['###.', '#..#', '###.', '#.#.', '#..#'],
    S: ['.###', '#...', '.##.', '...#', '###.'],
    T: ['###', '.#.', '.#.', '.#.', '.#.'],
    0: ['###', '#.#', '#.#', '#.#', '###'],
    1: ['.#.', '##.', '.#.', '.#.', '###'],
    2: ['###', '..#', '###', '#..', '###'],
    3: ['###', '..#', '.##', '..#', '###'],
    4: ['#.#', '#.#', '###', '..#', '..#'],
    5: ['###', '#..', '###', '..#', '###'],
    6: ['###', '#..', '###', '#.#', '###'],
    7: ['###', '..#', '..#', '.#.', '.#.'],
    8: ['###', '#.#', '###', '#.#', '###'],
    9: ['###', '#.#', '###', '..#', '###'],
    '×': ['...', '#.#', '.#.', '#.#', '...'],
};

/** Returns the path of the glyphs `names` side by side, drawn with square pixels of `pixelSize`. */
export const createPixelTextPath = (names, pixelSize) => {
    const rows = PIXEL_GLYPHS[names[0]].map((_, rowIndex) => names.map((name) => PIXEL_GLYPHS[name][rowIndex]).join('.'));

    return rows
        .flatMap((row, rowIndex) =>
            [...row.matchAll(/#+/g)].map(({0: run, index}) => {
                const runWidth = run.length * pixelSize;

                return `M${(index - row.length / 2) * pixelSize} ${(rowIndex - rows.length / 2) * pixelSize}h${runWidth}v${pixelSize}h${-runWidth}Z`;
            }),
        )
        .join('');
};

export const getIconPath = (name, isPixelated) => (isPixelated ? createPixelTextPath([name], ICON_PIXEL_SIZE) : SMOOTH_ICONS[name]);
