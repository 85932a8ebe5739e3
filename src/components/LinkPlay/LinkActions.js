import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {LINK_ROLE, LINK_STATE} from '../../lib/link/linkSession.js';
import {startLinkSearch} from '../../reducers/link.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';

const styles = StyleSheet.create({
    action: {flexGrow: 1, minWidth: '40%', paddingHorizontal: SPACING.md},
});

/** The buttons that lead on from the link's present state. */
export const LinkActions = ({linkSession: {state, role, isAccepted}, onPlay}) => {
    const dispatch = useDispatch();
    const {linkController} = useServices();

    const listActions = () => {
        if (state === LINK_STATE.LINKED) {
            return [
                {label: 'Unlink', icon: 'link-variant-off', variant: 'secondary', onPress: linkController.endLink},
                {label: 'Play', icon: 'play', onPress: onPlay},
            ];
        }

        if (state === LINK_STATE.CONNECTING && role === LINK_ROLE.HOST && !isAccepted) {
            return [
                {label: 'Decline', icon: 'close', variant: 'secondary', onPress: () => linkController.answerGuest(false)},
                {label: 'Accept', icon: 'check', onPress: () => linkController.answerGuest(true)},
            ];
        }

        if (state === LINK_STATE.SEARCHING || state === LINK_STATE.CONNECTING) {
            return [{label: 'Cancel', variant: 'secondary', onPress: linkController.endLink}];
        }

        return [
            {label: 'Join', icon: 'magnify', variant: 'secondary', onPress: () => dispatch(startLinkSearch(LINK_ROLE.GUEST))},
            {label: 'Host', icon: 'access-point', onPress: () => dispatch(startLinkSearch(LINK_ROLE.HOST))},
        ];
    };

    return (
        <ButtonRow>
            {listActions().map((action) => (
                <Button key={action.label} {...action} style={styles.action} />
            ))}
        </ButtonRow>
    );
};
