import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';

const createStyles = (colors) => ({
    track: {height: SPACING.sm, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.line},
    fill: {height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.secondAccent},
});

/** Decorative: the text beside it gives the value. `fraction` is from 0 to 1. */
export const ProgressBar = ({fraction, style}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={[styles.track, style]}>
            <View style={[styles.fill, {width: `${100 * fraction}%`}]} />
        </View>
    );
};
