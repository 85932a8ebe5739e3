import {createHash} from 'node:crypto';

import {arrangeGames} from '../../src/lib/library/arrangeGames.js';
import {createCoverArt} from '../../src/lib/library/coverArt.js';
import {formatLastPlayed} from '../../src/lib/library/formatLastPlayed.js';
import {formatByteCount} from '../../src/lib/text/formatNumber.js';

const getDate = (day, hour = 12, minute = 0) => new Date(2027, 0, day, hour, minute).getTime();

const GAMES = [
    {title: 'Quest 10', system: 'gba', addedAt: getDate(1), lastPlayedAt: getDate(3)},
    {title: 'Dusk Runner', system: 'gba', addedAt: getDate(1), lastPlayedAt: getDate(5)},
    {title: 'quest 2', system: 'gb', addedAt: getDate(6), lastPlayedAt: null},
    {title: 'Été', system: 'gbc', addedAt: getDate(2), lastPlayedAt: null},
];

describe('arrangeGames', () => {
    const getGridTitles = (options) => arrangeGames(GAMES, {sortOrder: 'name', query: '', ...options}).gridGames.map((game) => game.title);

    it('continues with the game played last', () => {
        expect(arrangeGames(GAMES, {sortOrder: 'name', query: ''}).continueGame.title).toBe('Dusk Runner');
    });

    it('has nothing to continue before a game is played', () => {
        expect(arrangeGames(GAMES.slice(2), {sortOrder: 'name', query: ''}).continueGame).toBeNull();
    });

    it.each([
        ['recent', ['quest 2', 'Quest 10', 'Été']],
        ['name', ['Été', 'quest 2', 'Quest 10']],
        ['system', ['quest 2', 'Été', 'Quest 10']],
    ])('sorts the other games by %s', (sortOrder, expectedTitles) => {
        expect(getGridTitles({sortOrder})).toEqual(expectedTitles);
    });

    it.each([
        ['ETE', ['Été']],
        [' run dusk ', ['Dusk Runner']],
        ['quest gba', ['Quest 10']],
        ['(', []],
    ])('searches for "%s"', (query, expectedTitles) => {
        expect(getGridTitles({query})).toEqual(expectedTitles);
    });
});

describe('createCoverArt', () => {
    const hashes = Array.from({length: 100}, (_, index) => createHash('sha1').update(String(index)).digest('hex'));

    it('gives the same cover for the same hash', () => {
        expect(createCoverArt(hashes[0])).toEqual(createCoverArt(hashes[0]));
    });

    it('gives most hashes their own sky color', () => {
        expect(new Set(hashes.map((hash) => createCoverArt(hash)[0].color)).size).toBeGreaterThan(75);
    });
});

describe('formatLastPlayed', () => {
    it.each([
        ['Not played yet', null],
        ['Just now', getDate(8, 12, 5)],
        ['12 minutes ago', getDate(8, 11, 48)],
        ['Yesterday', getDate(7, 23)],
        ['3 days ago', getDate(5)],
    ])('gives "%s"', (expectedText, lastPlayedAt) => {
        expect(formatLastPlayed(lastPlayedAt, getDate(8))).toBe(expectedText);
    });
});

describe('formatByteCount', () => {
    it.each([
        [0, '0 bytes'],
        [32_768, '32 KiB'],
        [1_572_864, '1.5 MiB'],
    ])('formats %i as %s', (byteCount, expectedText) => {
        expect(formatByteCount(byteCount)).toBe(expectedText);
    });
});
