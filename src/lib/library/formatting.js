import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';

import {formatTimeAgo} from '../text/formatTime.js';

const BYTE_UNITS = ['bytes', 'KiB', 'MiB', 'GiB'];

export const formatByteCount = (byteCount) => {
    const unitIndex = Math.min(Math.floor(Math.log2(Math.max(byteCount, 1)) / 10), BYTE_UNITS.length - 1);

    return `${Number((byteCount / 1024 ** unitIndex).toFixed(1))} ${BYTE_UNITS[unitIndex]}`;
};

export const formatCount = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const formatLastPlayed = (lastPlayedAt, now) => {
    if (!lastPlayedAt) {
        return 'Not played yet';
    }

    if (differenceInHours(now, lastPlayedAt) >= 1 && differenceInCalendarDays(now, lastPlayedAt) === 1) {
        return 'Yesterday';
    }

    return formatTimeAgo(lastPlayedAt, now).replace(/^./, (letter) => letter.toUpperCase());
};
