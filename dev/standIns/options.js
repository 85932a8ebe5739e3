import {createNanoEvents} from 'nanoevents';

/** The observable settings of a stand-in, which the panel and the tests change. */
export const createOptions = (initialValues) => {
    const emitter = createNanoEvents();
    let values = initialValues;

    const set = (changes) => {
        values = {...values, ...changes};
        emitter.emit('change', values);
    };

    return {get: () => values, set, subscribe: (listener) => emitter.on('change', listener)};
};
