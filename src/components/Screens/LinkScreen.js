import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useReturnToGame} from '../../hooks/useReturnToGame.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {describeLink, describeReason} from '../../lib/link/describeLink.js';
import {LINK_ROLE, LINK_STATE, SEARCH_FAILURE} from '../../lib/link/linkSession.js';
import {selectGame} from '../../reducers/games.js';
import {cancelLinkSetup, selectIsLinkUnlocked, selectLinkSession} from '../../reducers/link.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {HostList} from '../LinkPlay/HostList.js';
import {LinkActions} from '../LinkPlay/LinkActions.js';
import {LinkDiagram} from '../LinkPlay/LinkDiagram.js';
import {LinkedTips, SetupTips} from '../LinkPlay/LinkTips.js';
import {LockedScreen} from '../LockedScreen/LockedScreen.js';
import {Screen} from '../Screen/Screen.js';
import {StatusText} from '../StatusText/StatusText.js';

const TITLE = 'Link';
const DIAGRAM_WIDTH_PER_WINDOW_HEIGHT = {portrait: 0.44, landscape: 0.76};

const styles = StyleSheet.create({
    stack: {gap: SPACING.xl},
    row: {flexDirection: 'row', alignItems: 'flex-start'},
    centered: {marginVertical: 'auto'},
    column: {flex: 1},
    summary: {gap: SPACING.lg},
});

const UnlockedLinkScreen = ({game, linkSession}) => {
    const dispatch = useDispatch();
    const {device, link} = useServices();
    const returnToGame = useReturnToGame(game.id);
    const {height, isLandscape, isTablet} = useWindowClass();
    const {state, role, hosts, mode, reason} = linkSession;
    const status = describeLink(linkSession, link.deviceName);
    const diagramMaxWidth = height * DIAGRAM_WIDTH_PER_WINDOW_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
    const settingsAction = reason === SEARCH_FAILURE.ACCESS_DENIED && {label: 'Settings', onPress: device.openAppSettings};

    const actions = <LinkActions linkSession={linkSession} onPlay={returnToGame} />;

    // A device that goes to sleep leaves the network.
    useEffect(() => device.keepScreenAwake(), [device]);
    useEffect(() => () => dispatch(cancelLinkSetup()), [dispatch]);

    return (
        <Screen title={TITLE} subtitle={game.title} isWide={isLandscape} footer={!isLandscape && actions}>
            <View style={[styles.stack, isLandscape && styles.row, isTablet && styles.centered]}>
                <View style={[styles.summary, isLandscape && styles.column]}>
                    <LinkDiagram game={game} deviceName={link.deviceName} linkSession={linkSession} status={status} maxWidth={diagramMaxWidth} />
                    <StatusText title={status.title} message={status.message} />
                </View>
                <View style={[styles.stack, isLandscape && styles.column]}>
                    {isLandscape && actions}
                    {reason && <Banner tone="warning" {...describeReason(linkSession)} action={settingsAction} />}
                    {state === LINK_STATE.SEARCHING && role === LINK_ROLE.GUEST && <HostList hosts={hosts} system={game.system} />}
                    {state === LINK_STATE.LINKED ? <LinkedTips mode={mode} /> : <SetupTips />}
                </View>
            </View>
        </Screen>
    );
};

export const LinkScreen = ({route}) => {
    const game = useSelector((state) => selectGame(state, route.params.gameId));
    const linkSession = useSelector(selectLinkSession);
    const isUnlocked = useSelector(selectIsLinkUnlocked);

    // A refund does not cut a link short, which could be in the middle of a trade.
    return isUnlocked || linkSession.state === LINK_STATE.LINKED ? (
        <UnlockedLinkScreen game={game} linkSession={linkSession} />
    ) : (
        <LockedScreen title={TITLE} subtitle={game.title} message="Trade and battle with nearby players over Wi-Fi." />
    );
};
