import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInHours} from 'date-fns/differenceInHours';

import {formatTimeAgo} from '../text/formatTime.js';

export const formatLastPlayed = (lastPlayedAt, now) => {
    if (!lastPlayedAt) {
        return 'Not played yet';
    }

    if (differenceInHours(now, lastPlayedAt) >= 1 && differenceInCalendarDays(now, lastPlayedAt) === 1) {
        return 'Yesterday';
    }

    return formatTimeAgo(lastPlayedAt, now).replace(/^./, (letter) => letter.toUpperCase());
};
