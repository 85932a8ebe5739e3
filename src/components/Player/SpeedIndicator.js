import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {MAX_AUDIBLE_SPEED} from '../../session/speeds.js';
import {SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const SHORTFALL_RATIO = 0.92;

const styles = StyleSheet.create({indicator: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs}});

/** Give it `key={speed}`, so that a measurement never outlives the speed that it was taken at. */
export const SpeedIndicator = ({speed}) => {
    const [shortfallText, setShortfallText] = useState(null);
    const isMuted = speed > MAX_AUDIBLE_SPEED;

    useSessionEvent('reachedSpeed', (reachedSpeed) => setShortfallText(reachedSpeed < speed * SHORTFALL_RATIO ? `reaching ${reachedSpeed.toFixed(1)}×` : null));

    return (
        <View accessible role="img" aria-label={[`Speed ${speed}×`, shortfallText, isMuted && 'sound off'].filter(Boolean).join(', ')} style={styles.indicator}>
            <Icon name="fast-forward" size={16} color="accent" />
            <Text variant="label" color="accent">
                {speed}×
            </Text>
            {isMuted && <Icon name="volume-off" size={16} color="accent" />}
            {shortfallText && (
                <Text variant="caption" color="muted">
                    {shortfallText}
                </Text>
            )}
        </View>
    );
};
