import {PERMISSION} from '../../src/interfaces/permission.js';

/** Stands in for the system's prompt, which the player accepts. Resolves to whether the `permission` option is then granted. */
export const requestStandInPermission = async (options) => {
    if (options.get().permission === PERMISSION.UNDETERMINED) {
        options.set({permission: PERMISSION.GRANTED});
    }

    return options.get().permission === PERMISSION.GRANTED;
};
