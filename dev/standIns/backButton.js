import {BackHandler} from 'react-native';

/** Makes Escape act as Android's Back button. The web build's own BackHandler only logs an error. */
export const installBackButton = () => {
    const handlers = new Set();

    BackHandler.addEventListener = (_eventName, handler) => {
        handlers.add(handler);

        return {remove: () => handlers.delete(handler)};
    };

    window.addEventListener('keydown', (event) => event.code === 'Escape' && [...handlers].reverse().some((handler) => handler()), {capture: true});
};
