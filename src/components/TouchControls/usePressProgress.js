import {useAnimatedReaction, useSharedValue, withSpring, withTiming} from 'react-native-reanimated';

/** Jumps to 1 while `heldMask` has a bit of `mask`, then eases back to 0 as the skin's `release` describes. */
export const usePressProgress = (heldMask, mask, {durationMs, dampingRatio}) => {
    const progress = useSharedValue(0);

    useAnimatedReaction(
        () => (heldMask.get() & mask) !== 0,
        (isHeld, wasHeld) => {
            if (isHeld) {
                progress.set(1);
            } else if (wasHeld) {
                progress.set(dampingRatio ? withSpring(0, {duration: durationMs, dampingRatio}) : withTiming(0, {duration: durationMs}));
            }
        },
    );

    return progress;
};
