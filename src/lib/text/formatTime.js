import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

const formatDay = (timestamp) => {
    if (isToday(timestamp)) {
        return 'Today';
    }

    if (isYesterday(timestamp)) {
        return 'Yesterday';
    }

    return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'd MMM yyyy');
};

/** "Today, 18:42" or "5 Jan, 21:07". */
export const formatDateTime = (timestamp) => `${formatDay(timestamp)}, ${format(timestamp, 'HH:mm')}`;

/** "just now" or "12 minutes ago". */
export const formatTimeAgo = (timestamp, now = Date.now()) =>
    differenceInSeconds(now, timestamp) < 60 ? 'just now' : formatDistanceStrict(timestamp, now, {addSuffix: true, roundingMethod: 'floor'});

/** "45 s", "2 min" or "1 min 30 s". */
export const formatSeconds = (totalSeconds) => {
    const minutes = Math.floor(totalSeconds / 60);
    const seconds = totalSeconds % 60;

    return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`].filter(Boolean).join(' ');
};
