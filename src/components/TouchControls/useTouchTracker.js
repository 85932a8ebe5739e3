import {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useServices} from '../../contexts/ServicesContext.js';
import {useLatestRef} from '../../hooks/useLatestRef.js';
import {ALL_BUTTONS_MASK, COMMAND} from '../../lib/controls/buttons.js';
import {createTouchTracker} from '../../lib/controls/touchTracker.js';

/** Connects a touch tracker to haptics, to the `listeners` of `TouchControls`, and to the shared value `heldMask` that animates the art. */
export const useTouchTracker = ({controls, profile, isDisabled, listeners}) => {
    const {haptics} = useServices();
    const heldMask = useSharedValue(0);
    const latestPropsRef = useLatestRef({...listeners, hapticStrength: profile.haptics});

    const tracker = useMemo(() => {
        const handleMaskChange = (mask, previousMask) => {
            const {onButtonsChange, onRewindChange, onTouchStart, hapticStrength} = latestPropsRef.current;
            const changedMask = mask ^ previousMask;

            if (changedMask & ALL_BUTTONS_MASK) {
                onButtonsChange?.(mask & ALL_BUTTONS_MASK);
            }

            if (changedMask & COMMAND.REWIND) {
                onRewindChange?.((mask & COMMAND.REWIND) !== 0);
            }

            if (changedMask & mask) {
                haptics.playPress(hapticStrength);
            }

            if (previousMask === 0) {
                onTouchStart?.();
            }

            heldMask.set(mask);
        };

        return createTouchTracker({
            controls,
            isFourWay: profile.fourWayDpad,
            onMaskChange: handleMaskChange,
            onCommandPress: (command) => (command === COMMAND.MENU ? latestPropsRef.current.onMenuPress?.() : latestPropsRef.current.onFastForwardPress?.()),
            onFastForwardLongPress: () => latestPropsRef.current.onFastForwardLongPress?.(),
        });
    }, [controls, profile.fourWayDpad, haptics, heldMask, latestPropsRef]);

    // Runs as cleanup: when the controls are disabled, moved or unmounted.
    useEffect(() => (isDisabled ? undefined : tracker.releaseAll), [tracker, isDisabled]);

    return {tracker, heldMask};
};
