import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext.js';
import {useGamepad} from '../../hooks/useGamepad.js';
import {useRumble} from '../../hooks/useRumble.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {getNextSpeed} from '../../session/speeds.js';
import {TouchControls} from '../TouchControls/TouchControls.js';

/** Connects the touch controls, gamepads and cartridge rumble to the session. */
export const PlayerControls = ({layout, profile, speed, isPlaying, isMenuOpen, onChooseSpeed}) => {
    const {session} = useServices();
    const [isRumbling, setIsRumbling] = useState(false);
    const {isGamepadInUse, markTouchInUse} = useGamepad(session, {isPlaying, onResumePress: () => isMenuOpen && session.send('resume')});

    useSessionEvent('rumble', setIsRumbling);
    useRumble(isPlaying && isRumbling);

    return (
        <TouchControls
            layout={layout}
            profile={profile}
            speed={speed}
            isDisabled={!isPlaying}
            isFaded={isGamepadInUse}
            onTouchStart={markTouchInUse}
            onButtonsChange={(mask) => session.send('setButtons', 'touch', mask)}
            onRewindChange={(isHeld) => session.send('setRewinding', isHeld)}
            onFastForwardPress={() => session.send('setSpeed', getNextSpeed(speed))}
            onFastForwardLongPress={onChooseSpeed}
            onMenuPress={() => session.send('pause')}
        />
    );
};
