import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {LINK_STATE} from '../../lib/link/linkSession.js';
import {selectLinkSession} from '../../reducers/link.js';
import {SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    indicator: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    label: {flexShrink: 1},
});

const describeIndicator = ({state, peerName, isPeerPaused}) => {
    if (state === LINK_STATE.DROPPED) {
        return {icon: 'link-variant-off', color: 'danger', label: 'Link dropped'};
    }

    return isPeerPaused
        ? {icon: 'pause', color: 'accent', label: `Paused by ${peerName}`}
        : {icon: 'link-variant', color: 'secondAccent', label: `Linked with ${peerName}`};
};

/** Shows in the Player that the game is linked, is paused by the partner, or has lost its link. */
export const LinkIndicator = () => {
    const linkSession = useSelector(selectLinkSession);

    if (linkSession.state !== LINK_STATE.LINKED && linkSession.state !== LINK_STATE.DROPPED) {
        return null;
    }

    const {icon, color, label} = describeIndicator(linkSession);

    return (
        <View role="status" aria-live="polite" style={styles.indicator}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </Text>
        </View>
    );
};
