import {KEYBOARD_BUTTONS, KEYBOARD_SHORTCUTS} from '../../src/lib/session/keyboardMap.js';
import {isPlayingState} from '../../src/session/sessionState.js';
import {getNextSpeed} from '../../src/session/speeds.js';

export const createKeyboardFeature = (session) => {
    let heldMask = 0;

    const runShortcut = (shortcut, isDown) => {
        if (shortcut === 'rewind') {
            session.commands.setRewinding(isDown);
        } else if (isDown && shortcut === 'fastForward') {
            session.commands.setSpeed(getNextSpeed(session.getStatus().speed));
        } else if (isDown && shortcut === 'menu') {
            session.commands.pause();
        }
    };

    const setHeldMask = (mask) => {
        heldMask = mask;
        session.input.setButtons('keyboard', mask);
    };

    const handleKey = (event) => {
        const isDown = event.type === 'keydown';
        const button = KEYBOARD_BUTTONS[event.code];
        const shortcut = KEYBOARD_SHORTCUTS[event.code];
        const isSystemShortcut = isDown && (event.ctrlKey || event.metaKey || event.altKey);

        if (!(button || shortcut) || isSystemShortcut || !isPlayingState(session.getState())) {
            return;
        }

        event.preventDefault();

        if (button) {
            setHeldMask(isDown ? heldMask | button : heldMask & ~button);
        } else if (!event.repeat) {
            runShortcut(shortcut, isDown);
        }
    };

    window.addEventListener('keydown', handleKey);
    window.addEventListener('keyup', handleKey);
    window.addEventListener('blur', () => setHeldMask(0));

    session.on('stateChange', (state) => {
        if (!isPlayingState(state)) {
            setHeldMask(0);
        }
    });

    return {};
};
