import {ALL_BUTTONS_MASK, BUTTON, COMMAND, removeOppositeDirections} from './buttons.js';
import {CONTROL_DEFINITIONS} from './controlDefinitions.js';
import {findNearestControl, getDistanceToControl, getDpadMask, HIT_SLOP, isBetweenFaceButtons} from './hitTesting.js';

export const LONG_PRESS_MS = 450;

/** How long a screen reader's activation holds a control. */
export const ACTIVATION_MS = {button: 150, rewind: 500};

/** A thumb that drifts off the D-pad keeps steering within this many points. */
const DPAD_RETENTION_DISTANCE = 64;

const isCommand = (control) => (CONTROL_DEFINITIONS[control.id].mask & ALL_BUTTONS_MASK) === 0;

/**
 * Turns touches into a mask of `BUTTON` and `COMMAND` bits, reported through `onMaskChange(mask, previousMask)`.
 * Fingers slide freely between game buttons. A command responds only to a touch that starts on it, so a stray thumb never opens the menu.
 * `onCommandPress(command)` fires when that touch lifts, and `onFastForwardLongPress()` replaces it after `LONG_PRESS_MS`.
 */
export const createTouchTracker = ({controls, isFourWay, onMaskChange, onCommandPress, onFastForwardLongPress}) => {
    const gameControls = controls.filter((control) => !isCommand(control));
    const touches = new Map();
    let heldMask = 0;

    const publishMask = () => {
        const previousMask = heldMask;

        heldMask = removeOppositeDirections([...touches.values()].reduce((mask, touch) => mask | touch.mask, 0));

        if (heldMask !== previousMask) {
            onMaskChange(heldMask, previousMask);
        }
    };

    const findGameControl = ({control}, point) => {
        const isDpadRetained = control?.id === 'dpad' && getDistanceToControl(point, control) <= DPAD_RETENTION_DISTANCE;

        return isDpadRetained ? (findNearestControl(gameControls, point, 0) ?? control) : findNearestControl(gameControls, point);
    };

    const updateGameTouch = (touch, point) => {
        touch.control = findGameControl(touch, point);

        if (touch.control?.id === 'dpad') {
            touch.mask = getDpadMask(touch.control, point, isFourWay);
        } else if (isBetweenFaceButtons(gameControls, point)) {
            touch.mask = BUTTON.A | BUTTON.B;
        } else {
            touch.mask = touch.control ? CONTROL_DEFINITIONS[touch.control.id].mask : 0;
        }
    };

    const cancelTouch = (touchId) => {
        clearTimeout(touches.get(touchId)?.timer);
        touches.delete(touchId);
        publishMask();
    };

    const startTouch = (touchId, point) => {
        const control = findNearestControl(controls, point);
        const touch = {control, mask: 0, isCommand: control !== null && isCommand(control)};

        if (touch.isCommand) {
            touch.mask = CONTROL_DEFINITIONS[control.id].mask;
        } else {
            updateGameTouch(touch, point);
        }

        if (touch.mask === COMMAND.FAST_FORWARD) {
            touch.timer = setTimeout(() => {
                cancelTouch(touchId);
                onFastForwardLongPress();
            }, LONG_PRESS_MS);
        }

        touches.set(touchId, touch);
        publishMask();
    };

    const moveTouch = (touchId, point) => {
        const touch = touches.get(touchId);

        if (!touch) {
            return;
        }

        if (!touch.isCommand) {
            updateGameTouch(touch, point);
            publishMask();
        } else if (getDistanceToControl(point, touch.control) > HIT_SLOP) {
            cancelTouch(touchId);
        }
    };

    const endTouch = (touchId) => {
        const touch = touches.get(touchId);

        cancelTouch(touchId);

        if (touch?.isCommand && touch.mask !== COMMAND.REWIND) {
            onCommandPress(touch.mask);
        }
    };

    /** Presses and releases `mask` for a screen reader, which reports an activation and no touches. */
    const activateControl = (mask) => {
        const touchId = `activation-${mask}`;

        if (mask === COMMAND.MENU || mask === COMMAND.FAST_FORWARD) {
            onCommandPress(mask);

            return;
        }

        cancelTouch(touchId);
        touches.set(touchId, {mask, timer: setTimeout(() => cancelTouch(touchId), mask === COMMAND.REWIND ? ACTIVATION_MS.rewind : ACTIVATION_MS.button)});
        publishMask();
    };

    /** Fingers that are still down are ignored until they lift. */
    const releaseAll = () => {
        touches.forEach(({timer}) => clearTimeout(timer));
        touches.clear();
        publishMask();
    };

    return {startTouch, moveTouch, endTouch, cancelTouch, activateControl, releaseAll};
};
