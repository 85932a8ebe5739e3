import {formatCount} from '../text/formatNumber.js';

const LEGACY_NAME_MESSAGE = "The zip stores its name in an old text encoding. If the title looks wrong, rename it in the game's details.";
const IGNORED_CLOCK_MESSAGE = "Its .rtc file is in a form that Cartwheel can't read, so check the time in the game.";

const RESULT_DESCRIPTIONS = {
    imported: ({title, hasLegacyName}) => ({tone: 'success', title: `Added ${title}`, message: hasLegacyName ? LEGACY_NAME_MESSAGE : undefined}),
    duplicate: ({title}) => ({tone: 'info', title: 'Already in library', message: `It's there as “${title}”.`}),
    repaired: ({title}) => ({tone: 'success', title: `Restored ${title}`, message: 'Its saves are as you left them.'}),
    saveImported: ({title, isClockIgnored}) => ({
        tone: isClockIgnored ? 'warning' : 'success',
        title: `Save imported for ${title}`,
        message: isClockIgnored ? IGNORED_CLOCK_MESSAGE : 'Any earlier save is in its save history.',
    }),
    cancelled: ({summary}) => ({tone: 'info', title: summary}),
    failed: ({summary, advice}) => ({tone: 'error', title: summary, message: advice}),
};

/** Returns the `{tone, title, message}` that tells the player about one result. */
export const describeResult = (result) => RESULT_DESCRIPTIONS[result.status](result);

/** Returns the `{title, subtitle}` that sums up a batch. */
export const summarizeResults = (results) => {
    const formatCounts = (formattersByStatus) =>
        Object.entries(formattersByStatus).flatMap(([status, formatStatusCount]) => {
            const count = results.filter((result) => result.status === status).length;

            return count > 0 ? [formatStatusCount(count)] : [];
        });

    const [title = 'Nothing added', ...otherChanges] = formatCounts({
        imported: (count) => `${formatCount(count, 'game')} added`,
        repaired: (count) => `${formatCount(count, 'game')} restored`,
        saveImported: (count) => `${formatCount(count, 'save')} imported`,
    });
    const omissions = formatCounts({
        duplicate: (count) => formatCount(count, 'duplicate'),
        failed: (count) => `${formatCount(count, 'file')} not imported`,
        cancelled: (count) => `${formatCount(count, 'file')} cancelled`,
    });

    return {title, subtitle: [...otherChanges, ...omissions].join(', ')};
};
