export const FORMAT = {GAME_SHARK: 'gameshark', ACTION_REPLAY: 'actionreplay', CODE_BREAKER: 'codebreaker', GAME_GENIE: 'gamegenie'};

export const FORMAT_LABELS = {
    [FORMAT.GAME_SHARK]: 'GameShark',
    [FORMAT.ACTION_REPLAY]: 'Action Replay',
    [FORMAT.CODE_BREAKER]: 'CodeBreaker',
    [FORMAT.GAME_GENIE]: 'Game Genie',
};

export const MAX_LINE_COUNT = 256;

/** The layout of one stored line. `partOffsets` are the digit offsets at which its parts start. */
export const LINE_SHAPE = {
    GAME_GENIE: {digitCount: 9, partOffsets: [0, 3, 6], separator: '-', example: '00A-17B-C49'},
    GB_GAME_SHARK: {digitCount: 8, partOffsets: [0], separator: '', example: '010947C1'},
    GBA_SHORT: {digitCount: 12, partOffsets: [0, 8], separator: ' ', example: '82001A40 03E7'},
    GBA_LONG: {digitCount: 16, partOffsets: [0, 8], separator: ' ', example: '1A2B3C4D 5E6F7A8B'},
};

const GB_LINE_SHAPES = {
    [FORMAT.GAME_SHARK]: [LINE_SHAPE.GB_GAME_SHARK],
    [FORMAT.GAME_GENIE]: [LINE_SHAPE.GAME_GENIE],
};

// Published lists mix up the Action Replay and CodeBreaker labels, so each accepts both shapes.
const GBA_LINE_SHAPES = {
    [FORMAT.GAME_SHARK]: [LINE_SHAPE.GBA_LONG],
    [FORMAT.ACTION_REPLAY]: [LINE_SHAPE.GBA_LONG, LINE_SHAPE.GBA_SHORT],
    [FORMAT.CODE_BREAKER]: [LINE_SHAPE.GBA_SHORT, LINE_SHAPE.GBA_LONG],
};

const LINE_SHAPES_BY_SYSTEM = {gb: GB_LINE_SHAPES, gbc: GB_LINE_SHAPES, gba: GBA_LINE_SHAPES};

export const getSystemFormats = (system) => Object.keys(LINE_SHAPES_BY_SYSTEM[system]);

export const getFormatSystems = (format) => Object.keys(LINE_SHAPES_BY_SYSTEM).filter((system) => getSystemFormats(system).includes(format));

/** The shapes that `format` accepts on `system`, the usual one first. Empty when the format belongs to another system. */
export const getLineShapes = (system, format) => (getSystemFormats(system).includes(format) ? LINE_SHAPES_BY_SYSTEM[system][format] : []);

/** For example "GameShark or Game Genie". */
export const describeSystemFormats = (system) => {
    const labels = getSystemFormats(system).map((format) => FORMAT_LABELS[format]);

    return `${labels.slice(0, -1).join(', ')} or ${labels[labels.length - 1]}`;
};
