import {useCallback} from 'react';
import {GestureStateManager, useManualGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

/** One gesture that reports every finger to `tracker`, so that fingers can slide from button to button. */
export const useTouchGesture = (tracker, isEnabled) => {
    const forwardTouches = useCallback((methodName, touches) => touches.forEach(({id, x, y}) => tracker[methodName](id, {x, y})), [tracker]);

    // The gesture's state changes on the UI thread. A late change from JavaScript would cancel the next touch.
    return useManualGesture({
        enabled: isEnabled,
        onTouchesDown: ({handlerTag, changedTouches}) => {
            'worklet';
            GestureStateManager.activate(handlerTag);
            scheduleOnRN(forwardTouches, 'startTouch', changedTouches);
        },
        onTouchesMove: ({changedTouches}) => {
            'worklet';
            scheduleOnRN(forwardTouches, 'moveTouch', changedTouches);
        },
        onTouchesUp: ({handlerTag, changedTouches, numberOfTouches}) => {
            'worklet';
            scheduleOnRN(forwardTouches, 'endTouch', changedTouches);

            if (numberOfTouches === 0) {
                GestureStateManager.deactivate(handlerTag);
            }
        },
        onTouchesCancel: ({changedTouches}) => {
            'worklet';
            scheduleOnRN(forwardTouches, 'cancelTouch', changedTouches);
        },
    });
};
