import {BUTTON, COMMAND, removeOppositeDirections} from '../buttons.js';
import {DPAD_INPUTS, STICK_INPUTS} from './inputs.js';

/** What a pad can do. A and B default to the right and bottom face buttons, where the handhelds have them. */
export const GAMEPAD_ACTIONS = Object.freeze([
    {id: 'a', label: 'A', mask: BUTTON.A, defaultInput: 'button1'},
    {id: 'b', label: 'B', mask: BUTTON.B, defaultInput: 'button0'},
    {id: 'l', label: 'L', mask: BUTTON.L, defaultInput: 'button4'},
    {id: 'r', label: 'R', mask: BUTTON.R, defaultInput: 'button5'},
    {id: 'select', label: 'Select', mask: BUTTON.SELECT, defaultInput: 'button8'},
    {id: 'start', label: 'Start', mask: BUTTON.START, defaultInput: 'button9'},
    {id: 'up', label: 'Up', mask: BUTTON.UP, defaultInput: DPAD_INPUTS.up},
    {id: 'down', label: 'Down', mask: BUTTON.DOWN, defaultInput: DPAD_INPUTS.down},
    {id: 'left', label: 'Left', mask: BUTTON.LEFT, defaultInput: DPAD_INPUTS.left},
    {id: 'right', label: 'Right', mask: BUTTON.RIGHT, defaultInput: DPAD_INPUTS.right},
    {id: 'turboA', label: 'Turbo A', mask: BUTTON.A, isTurbo: true, defaultInput: 'button3'},
    {id: 'turboB', label: 'Turbo B', mask: BUTTON.B, isTurbo: true, defaultInput: 'button2'},
    {id: 'rewind', label: 'Rewind', mask: COMMAND.REWIND, defaultInput: 'button6'},
    {id: 'fastForward', label: 'Fast forward', mask: COMMAND.FAST_FORWARD, defaultInput: 'button7'},
    // Both phone platforms keep the pad's home button for themselves.
    {id: 'menu', label: 'Menu', mask: COMMAND.MENU, defaultInput: 'button11'},
]);

/** Returns the input id of every action. `gamepadMap` holds only the player's changes. */
export const getBindings = (gamepadMap) => Object.fromEntries(GAMEPAD_ACTIONS.map(({id, defaultInput}) => [id, gamepadMap[id] ?? defaultInput]));

/** Returns `gamepadMap` with `inputId` bound to `actionId`. An action that had that input takes the freed one, so none is left unbound. */
export const bindInput = (gamepadMap, actionId, inputId) => {
    const bindings = getBindings(gamepadMap);
    const conflictingActionId = Object.keys(bindings).find((id) => bindings[id] === inputId);

    return {...gamepadMap, ...(conflictingActionId && {[conflictingActionId]: bindings[actionId]}), [actionId]: inputId};
};

/** Converts held input ids to `{mask, turboMask}`. The left stick doubles as the D-pad, except where the player has bound it to something. */
export const resolveActions = (heldInputs, bindings) => {
    const unboundInputs = heldInputs.filter((inputId) => !Object.values(bindings).includes(inputId));
    const heldActions = GAMEPAD_ACTIONS.filter(({id}) => heldInputs.includes(bindings[id]) || unboundInputs.includes(STICK_INPUTS[id]));
    const combineMasks = (actions) => actions.reduce((combinedMask, {mask}) => combinedMask | mask, 0);

    return {
        mask: removeOppositeDirections(combineMasks(heldActions.filter(({isTurbo}) => !isTurbo))),
        turboMask: combineMasks(heldActions.filter(({isTurbo}) => isTurbo)),
    };
};
