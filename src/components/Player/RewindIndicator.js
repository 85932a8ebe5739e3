import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {selectSettings} from '../../reducers/settings.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    track: {width: 96, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.line, overflow: 'hidden'},
    fill: {height: '100%', backgroundColor: colors.secondAccent},
    text: {minWidth: 88, fontVariant: ['tabular-nums']},
});

export const RewindIndicator = ({isVisible}) => {
    const {styles} = useAppTheme(createStyles);
    const {rewindSeconds} = useSelector(selectSettings);
    const [remainingSeconds, setRemainingSeconds] = useState(0);

    useSessionEvent('rewindHistory', setRemainingSeconds);

    return (
        isVisible && (
            <View style={styles.indicator}>
                <Icon name="rewind" size={16} color="secondAccent" />
                <View style={styles.track}>
                    <View style={[styles.fill, {width: `${(100 * remainingSeconds) / rewindSeconds}%`}]} />
                </View>
                <Text variant="label" color="secondAccent" style={styles.text}>
                    {remainingSeconds > 0 ? `${Math.ceil(remainingSeconds)} s left` : 'No history left'}
                </Text>
            </View>
        )
    );
};
