import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {selectSettings} from '../../reducers/settings.js';
import {SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {ProgressBar} from '../ProgressBar/ProgressBar.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    bar: {width: 96, height: SPACING.xs},
    text: {minWidth: 88, fontVariant: ['tabular-nums']},
});

export const RewindIndicator = ({isVisible}) => {
    const {rewindSeconds} = useSelector(selectSettings);
    const [remainingSeconds, setRemainingSeconds] = useState(0);

    useSessionEvent('rewindHistory', setRemainingSeconds);

    return (
        isVisible && (
            <View style={styles.indicator}>
                <Icon name="rewind" size={16} color="secondAccent" />
                <ProgressBar fraction={remainingSeconds / rewindSeconds} style={styles.bar} />
                <Text variant="label" color="secondAccent" style={styles.text}>
                    {remainingSeconds > 0 ? `${Math.ceil(remainingSeconds)} s left` : 'No history left'}
                </Text>
            </View>
        )
    );
};
