import {useLayoutEffect, useRef} from 'react';

/** A ref that always holds the `value` of the last render, for long-lived listeners that must not be recreated when a callback changes. */
export const useLatestRef = (value) => {
    const ref = useRef(value);

    useLayoutEffect(() => {
        ref.current = value;
    });

    return ref;
};
