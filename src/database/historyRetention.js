import {SLOT_COUNT} from '../lib/pro/limits.js';
import {BATTERY_KEY, SAVE_REASON} from './saveEntry.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Each tier keeps the first and last entry of each of the latest `bucketCount` periods in which the game was played. */
const AGE_TIERS = [
    {periodMs: 10 * MINUTE_MS, bucketCount: 2},
    {periodMs: 60 * MINUTE_MS, bucketCount: 2},
    {periodMs: DAY_MS, bucketCount: 3},
    {periodMs: 7 * DAY_MS, bucketCount: 3},
];

// Enough for one action on every slot in turn. Routine in-game saves need fewer.
const RECENT_ENTRY_COUNT = SLOT_COUNT + 4;
const RECENT_ROUTINE_ENTRY_COUNT = 4;

const groupEntries = (entries, getGroupKey) => {
    const groups = new Map();

    entries.forEach((entry) => groups.set(getGroupKey(entry), [...(groups.get(getGroupKey(entry)) ?? []), entry]));

    return [...groups.values()];
};

const findRetainedEntries = (group) => {
    const recentCount = group[0].reason === SAVE_REASON.EARLIER ? RECENT_ROUTINE_ENTRY_COUNT : RECENT_ENTRY_COUNT;
    const tierEntries = AGE_TIERS.flatMap(({periodMs, bucketCount}) =>
        groupEntries(group, (entry) => Math.floor(entry.updatedAt / periodMs))
            .slice(0, bucketCount)
            .flatMap((bucket) => [bucket[0], bucket.at(-1)]),
    );
    // A game can save the same data many times over, and those copies count as one.
    const distinctEntries = groupEntries(group, ({key, contentId}) => `${key}/${contentId}`).map(([newestCopy]) => newestCopy);

    return [...distinctEntries.slice(0, recentCount), ...tierEntries];
};

/** Returns the history entries to delete. `entries` is newest first. Each kind and reason is thinned alone, so that none evicts another. */
export const findExpiredEntries = (entries) => {
    const retainedEntries = new Set(groupEntries(entries, (entry) => `${entry.key === BATTERY_KEY}/${entry.reason}`).flatMap(findRetainedEntries));

    return entries.filter((entry) => !retainedEntries.has(entry));
};
