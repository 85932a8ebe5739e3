import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS} from '../../theme/tokens.js';

const THUMB_TRAVEL = 20;

const createStyles = (colors) => ({
    track: {width: 50, height: 30, padding: 4, borderRadius: RADIUS.pill, backgroundColor: colors.line},
    trackOn: {backgroundColor: colors.accent},
    thumb: {width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.muted},
    thumbOn: {backgroundColor: colors.onAccent},
});

/** The drawing of a switch. The Touchable around it carries `role="switch"`, so that the whole row is the target. */
export const SwitchIndicator = ({isOn}) => {
    const {styles} = useAppTheme(createStyles);
    const thumbPosition = useAnimatedStyle(() => ({transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: 140})}]}));

    return (
        <View style={[styles.track, isOn && styles.trackOn]}>
            <Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]} />
        </View>
    );
};
