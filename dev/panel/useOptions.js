import {useSyncExternalStore} from 'react';

/** Returns the current values of a stand-in's `options`, and `bindOption(name)`, which gives a row its `value` and `onValueChange`. */
export const useOptions = (options) => {
    const values = useSyncExternalStore(options.subscribe, options.get);

    return {values, bindOption: (name) => ({value: values[name], onValueChange: (value) => options.set({[name]: value})})};
};
