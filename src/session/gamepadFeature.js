import {ALL_BUTTONS_MASK, COMMAND} from '../lib/controls/buttons.js';
import {getBindings, resolveActions} from '../lib/controls/gamepad/bindings.js';
import {createGamepadPoller} from '../lib/controls/gamepad/poller.js';
import {isPlayingState} from './sessionState.js';
import {getNextSpeed} from './speeds.js';

/**
 * Plays the game from the pads that `host.getGamepads()` lists. The app is notified of `gamepads([{id, isStandard}])`,
 * `gamepadInput(inputId)` for each press, `gamepadResume` when Menu is pressed while paused, and `gamepadLost` when a disconnect pauses the game.
 */
export const createGamepadFeature = (session) => {
    let bindings = null;
    let gamepadCount = 0;
    // Only inputs pressed during play count, so one that is held through a pause stays released.
    const activeInputs = new Set();

    const publishButtons = () => {
        const {mask, turboMask} = resolveActions([...activeInputs], bindings);

        session.input.setButtons('gamepad', mask & ALL_BUTTONS_MASK, turboMask);
    };

    const getInputMask = (inputId) => resolveActions([inputId], bindings).mask;

    const handleInputPress = (inputId) => {
        const mask = getInputMask(inputId);

        session.notifyApp('gamepadInput', inputId);

        if (!isPlayingState(session.getState())) {
            if (mask === COMMAND.MENU) {
                session.notifyApp('gamepadResume');
            }

            return;
        }

        activeInputs.add(inputId);
        publishButtons();

        if (mask === COMMAND.REWIND) {
            session.commands.setRewinding(true);
        } else if (mask === COMMAND.FAST_FORWARD) {
            session.commands.setSpeed(getNextSpeed(session.getStatus().speed));
        } else if (mask === COMMAND.MENU) {
            session.commands.pause();
        }
    };

    const handleInputRelease = (inputId) => {
        if (!activeInputs.delete(inputId)) {
            return;
        }

        publishButtons();

        if (getInputMask(inputId) === COMMAND.REWIND) {
            session.commands.setRewinding(false);
        }
    };

    const handleGamepadsChange = (gamepads) => {
        if (gamepads.length < gamepadCount && isPlayingState(session.getState())) {
            session.commands.pause();
            session.notifyApp('gamepadLost');
        }

        gamepadCount = gamepads.length;
        session.notifyApp('gamepads', gamepads);
    };

    const pollGamepads = createGamepadPoller({
        getGamepads: session.host.getGamepads,
        onGamepadsChange: handleGamepadsChange,
        onInputPress: handleInputPress,
        onInputRelease: handleInputRelease,
    });

    session.on('tickStart', () => {
        if (bindings) {
            pollGamepads();
        }
    });

    session.on('stateChange', (state) => {
        if (!isPlayingState(state)) {
            activeInputs.clear();
        }
    });

    /** Polling starts with the first call. Older WebKit never detects a pad if the Gamepad API is touched before the web view has focus. */
    const configureGamepad = (gamepadMap) => {
        bindings = getBindings(gamepadMap);
    };

    return {configureGamepad};
};
