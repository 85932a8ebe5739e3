import {StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {getSkin} from '../../lib/controls/skins.js';
import {AccessibleTargets} from './AccessibleTargets.js';
import {ButtonArt} from './ButtonArt.js';
import {DpadArt} from './DpadArt.js';
import {useTouchGesture} from './useTouchGesture.js';
import {useTouchTracker} from './useTouchTracker.js';

const FADED_OPACITY = 0.12;

/**
 * The on-screen controller. It fills its parent, which must have the size that `layout` was computed for.
 * Its listeners, all optional, are `onButtonsChange(mask)`, `onRewindChange(isHeld)`, `onFastForwardPress()`,
 * `onFastForwardLongPress()`, `onMenuPress()` and `onTouchStart()`.
 */
export const TouchControls = ({layout, profile, speed = 1, isDisabled = false, isFaded = false, ...listeners}) => {
    const {controls} = layout;
    const skin = getSkin(profile.skinId);
    const {tracker, heldMask} = useTouchTracker({controls, profile, isDisabled, listeners});
    const gesture = useTouchGesture(tracker, !isDisabled);
    const opacity = isFaded ? FADED_OPACITY : profile.opacity / 100;
    const opacityStyle = useAnimatedStyle(() => ({opacity: withTiming(opacity)}));
    const getActiveText = ({id}) => (id === 'fastForward' && speed > 1 ? `${speed}×` : undefined);

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View testID="touch-controls" collapsable={false} style={[StyleSheet.absoluteFill, opacityStyle]}>
                {controls.map((control) =>
                    control.id === 'dpad' ? (
                        <DpadArt key={control.id} control={control} skin={skin} heldMask={heldMask} />
                    ) : (
                        <ButtonArt key={control.id} control={control} skin={skin} heldMask={heldMask} activeText={getActiveText(control)} />
                    ),
                )}
                <AccessibleTargets
                    controls={controls}
                    speed={speed}
                    isDisabled={isDisabled}
                    onActivate={tracker.activateControl}
                    onFastForwardLongPress={listeners.onFastForwardLongPress}
                />
            </Animated.View>
        </GestureDetector>
    );
};
