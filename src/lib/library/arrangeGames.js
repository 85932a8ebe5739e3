const SYSTEM_ORDER = ['gb', 'gbc', 'gba'];
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_KEY_LENGTH = 10;

const normalizeSearchText = (text) => text.normalize('NFKD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();

// Hermes calls into the platform for each Intl.Collator comparison and each `normalize`, so keys are computed once per record.
const keysByGame = new WeakMap();

const getGameKeys = (game) => {
    if (!keysByGame.has(game)) {
        const searchKey = normalizeSearchText(game.title);

        keysByGame.set(game, {searchKey, sortKey: searchKey.replace(/\d+/g, (digits) => digits.padStart(NUMBER_KEY_LENGTH, '0'))});
    }

    return keysByGame.get(game);
};

const compareValues = (first, second) => Number(first > second) - Number(first < second);

const compareByName = (first, second) => compareValues(getGameKeys(first).sortKey, getGameKeys(second).sortKey);

const COMPARATORS = {
    recent: (first, second) => compareValues(second.lastPlayedAt ?? second.addedAt, first.lastPlayedAt ?? first.addedAt) || compareByName(first, second),
    name: compareByName,
    system: (first, second) => SYSTEM_ORDER.indexOf(first.system) - SYSTEM_ORDER.indexOf(second.system) || compareByName(first, second),
};

const findLastPlayedGame = (games) =>
    games.reduce((latest, game) => (game.lastPlayedAt && (!latest || game.lastPlayedAt > latest.lastPlayedAt) ? game : latest), null);

/**
 * Returns `{continueGame, gridGames}`. No game is in both, and a search has no `continueGame`.
 * `sortOrder` is 'recent', 'name' or 'system'. Each word of `query` must be in the title or be the system, ignoring case and accents.
 */
export const arrangeGames = (games, {sortOrder, query}) => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    const continueGame = words.length === 0 ? findLastPlayedGame(games) : null;
    const isMatch = (game) => words.every((word) => word === game.system || getGameKeys(game).searchKey.includes(word));

    return {continueGame, gridGames: games.filter((game) => game !== continueGame && isMatch(game)).sort(COMPARATORS[sortOrder])};
};
