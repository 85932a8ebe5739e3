import {createOptions} from './options.js';

export const createDeviceStandIn = () => {
    const options = createOptions({keepAwakeCount: 0, settingsOpenCount: 0});

    const addToCounter = (name, amount) => options.set({[name]: options.get()[name] + amount});

    const keepScreenAwake = () => {
        addToCounter('keepAwakeCount', 1);

        return () => addToCounter('keepAwakeCount', -1);
    };

    return {keepScreenAwake, openAppSettings: async () => addToCounter('settingsOpenCount', 1), options};
};
