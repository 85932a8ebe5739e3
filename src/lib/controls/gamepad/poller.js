import {createInputReader} from './inputs.js';

const getGamepadKey = ({index, id}) => `${index}:${id}`;

/**
 * Reads every pad that `getGamepads` lists, as one controller. `poll()` returns the held input ids, after reporting:
 * - `onGamepadsChange([{id, isStandard}])` when a pad connects or disconnects;
 * - `onInputPress(inputId)` for each input that was not held at the previous poll.
 */
export const createGamepadPoller = ({getGamepads, onGamepadsChange, onInputPress}) => {
    let readers = new Map();
    let heldInputs = [];

    const poll = () => {
        // The list has null entries for empty slots.
        const gamepads = Array.from(getGamepads()).filter((gamepad) => gamepad?.connected);
        const previousInputs = heldInputs;

        if (gamepads.length !== readers.size || gamepads.some((gamepad) => !readers.has(getGamepadKey(gamepad)))) {
            readers = new Map(gamepads.map((gamepad) => [getGamepadKey(gamepad), readers.get(getGamepadKey(gamepad)) ?? createInputReader([...gamepad.axes])]));
            onGamepadsChange(gamepads.map(({id, mapping}) => ({id, isStandard: mapping === 'standard'})));
        }

        heldInputs = gamepads.flatMap((gamepad) => readers.get(getGamepadKey(gamepad))(gamepad));
        heldInputs.filter((inputId) => !previousInputs.includes(inputId)).forEach((inputId) => onInputPress(inputId));

        return heldInputs;
    };

    return {poll};
};
