import {createInputReader} from './inputs.js';

const getGamepadKey = ({index, id}) => `${index}:${id}`;

const subtractList = (list, removedItems) => list.filter((item) => !removedItems.includes(item));

/**
 * Returns a function that reads every pad in `getGamepads()` as one controller, and reports what changed since its last call
 * through `onGamepadsChange([{id, isStandard}])`, `onInputRelease(inputId)` and `onInputPress(inputId)`.
 */
export const createGamepadPoller = ({getGamepads, onGamepadsChange, onInputPress, onInputRelease}) => {
    let readers = new Map();
    let heldInputs = [];

    const findReader = (gamepad) => readers.get(getGamepadKey(gamepad));

    return () => {
        // The list has null entries for empty slots.
        const gamepads = Array.from(getGamepads()).filter((gamepad) => gamepad?.connected);
        const previousInputs = heldInputs;

        if (gamepads.length === 0 && readers.size === 0) {
            return;
        }

        if (gamepads.length !== readers.size || !gamepads.every(findReader)) {
            readers = new Map(gamepads.map((gamepad) => [getGamepadKey(gamepad), findReader(gamepad) ?? createInputReader([...gamepad.axes])]));
            onGamepadsChange(gamepads.map(({id, mapping}) => ({id, isStandard: mapping === 'standard'})));
        }

        heldInputs = gamepads.flatMap((gamepad) => findReader(gamepad)(gamepad));
        subtractList(previousInputs, heldInputs).forEach((inputId) => onInputRelease(inputId));
        subtractList(heldInputs, previousInputs).forEach((inputId) => onInputPress(inputId));
    };
};
