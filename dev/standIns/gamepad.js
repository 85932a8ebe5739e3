import {createOptions} from './options.js';

export const STANDARD_BUTTON_COUNT = 16;

/** One reading of a standard pad, as the Gamepad API gives it. */
export const createGamepadReading = ({heldButtons = [], axes = [0, 0, 0, 0], index = 0} = {}) => ({
    id: 'Pocket Pad (STANDARD GAMEPAD)',
    mapping: 'standard',
    connected: true,
    index,
    axes,
    buttons: Array.from({length: STANDARD_BUTTON_COUNT}, (_, buttonIndex) => ({pressed: heldButtons.includes(buttonIndex)})),
});

/** Adds a simulated pad to the real ones that each session page sees. */
export const createGamepadStandIn = () => {
    const options = createOptions({isConnected: false, heldButtons: []});

    const attachToFrame = ({navigator: frameNavigator}) => {
        const getRealGamepads = frameNavigator.getGamepads.bind(frameNavigator);

        frameNavigator.getGamepads = () => [...getRealGamepads(), options.get().isConnected ? createGamepadReading(options.get()) : null];
    };

    document.addEventListener('load', ({target}) => target instanceof HTMLIFrameElement && attachToFrame(target.contentWindow), {capture: true});

    return {options};
};
