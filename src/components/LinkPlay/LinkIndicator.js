import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {LINK_STATE} from '../../lib/link/linkSession.js';
import {selectLinkSession} from '../../reducers/link.js';
import {SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const DROPPED_DURATION_MS = 60_000;

const styles = StyleSheet.create({
    indicator: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    label: {flexShrink: 1},
});

const Indicator = ({icon, color, label}) => (
    <View role="status" aria-live="polite" style={styles.indicator}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
        </Text>
    </View>
);

const DroppedIndicator = () => {
    const [isVisible, setIsVisible] = useState(true);

    useEffect(() => {
        const timer = setTimeout(() => setIsVisible(false), DROPPED_DURATION_MS);

        return () => clearTimeout(timer);
    }, []);

    return isVisible ? <Indicator icon="link-variant-off" color="danger" label="Link dropped" /> : null;
};

/** Shows in the Player that the game is linked, is paused by the partner, or has just lost its link. */
export const LinkIndicator = () => {
    const {state, peerName, isPeerPaused} = useSelector(selectLinkSession);

    if (state !== LINK_STATE.LINKED) {
        return state === LINK_STATE.DROPPED ? <DroppedIndicator /> : null;
    }

    return isPeerPaused ? (
        <Indicator icon="pause" color="accent" label={`Paused by ${peerName}`} />
    ) : (
        <Indicator icon="link-variant" color="secondAccent" label={`Linked with ${peerName}`} />
    );
};
