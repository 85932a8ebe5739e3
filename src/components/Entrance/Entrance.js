import {useEffect} from 'react';
import Animated, {ReduceMotion, useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';

const TRAVEL_DISTANCE = 14;
const SPRING_CONFIG = {duration: 260, dampingRatio: 0.85, reduceMotion: ReduceMotion.System};

/** Springs its children into position when it mounts. */
export const Entrance = ({style, children}) => {
    const offset = useSharedValue(TRAVEL_DISTANCE);
    const animatedStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));

    useEffect(() => offset.set(withSpring(0, SPRING_CONFIG)), [offset]);

    return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
};
