import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {describeLink, describeReason} from '../../lib/link/describeLink.js';
import {LINK_ROLE, LINK_STATE, SEARCH_FAILURE} from '../../lib/link/linkSession.js';
import {selectGame} from '../../reducers/games.js';
import {cancelLinkSetup, selectIsLinkUnlocked, selectLinkSession} from '../../reducers/link.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {HostList} from '../LinkPlay/HostList.js';
import {LinkActions} from '../LinkPlay/LinkActions.js';
import {LinkDiagram} from '../LinkPlay/LinkDiagram.js';
import {LinkedTips, SetupTips} from '../LinkPlay/LinkTips.js';
import {Screen} from '../Screen/Screen.js';
import {Text} from '../Text/Text.js';

const TITLE = 'Link';
const DIAGRAM_WIDTH_PER_WINDOW_HEIGHT = {portrait: 0.44, landscape: 0.76};

const styles = StyleSheet.create({
    stack: {gap: SPACING.xl},
    row: {flexDirection: 'row', alignItems: 'flex-start'},
    centered: {flexGrow: 1, justifyContent: 'center'},
    centeredRow: {alignItems: 'center'},
    column: {flex: 1},
    summary: {gap: SPACING.lg},
    texts: {gap: SPACING.xs},
});

const UnlockedLinkScreen = ({game, linkSession, navigation}) => {
    const dispatch = useDispatch();
    const {device, link, session} = useServices();
    const {height, isLandscape, isTablet} = useWindowClass();
    const {state, role, hosts, mode, reason} = linkSession;
    const status = describeLink(linkSession, link.deviceName);
    const diagramMaxWidth = height * DIAGRAM_WIDTH_PER_WINDOW_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
    const settingsAction = reason === SEARCH_FAILURE.ACCESS_DENIED && {label: 'Settings', onPress: device.openAppSettings};

    const returnToGame = () => {
        session.send('resume');
        navigation.popTo('Player', {gameId: game.id});
    };

    const actions = <LinkActions linkSession={linkSession} onPlay={returnToGame} />;

    // A device that goes to sleep leaves the network.
    useEffect(() => device.keepScreenAwake(), [device]);
    useEffect(() => () => dispatch(cancelLinkSetup()), [dispatch]);

    return (
        <Screen title={TITLE} subtitle={game.title} isWide={isLandscape} footer={!isLandscape && actions}>
            <View style={[styles.stack, isLandscape && styles.row, isTablet && styles.centered, isTablet && isLandscape && styles.centeredRow]}>
                <View style={[styles.summary, isLandscape && styles.column]}>
                    <LinkDiagram game={game} deviceName={link.deviceName} linkSession={linkSession} status={status} maxWidth={diagramMaxWidth} />
                    <View role="status" aria-live="polite" style={styles.texts}>
                        <Text role="heading" aria-level={2} variant="title" align="center">
                            {status.title}
                        </Text>
                        <Text color="muted" align="center">
                            {status.message}
                        </Text>
                    </View>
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

export const LinkScreen = ({navigation, route}) => {
    const game = useSelector((state) => selectGame(state, route.params.gameId));
    const linkSession = useSelector(selectLinkSession);
    const isUnlocked = useSelector(selectIsLinkUnlocked);

    // A refund does not cut a link short, which could be in the middle of a trade.
    return isUnlocked || linkSession.state === LINK_STATE.LINKED ? (
        <UnlockedLinkScreen game={game} linkSession={linkSession} navigation={navigation} />
    ) : (
        <Screen title={TITLE} subtitle={game.title}>
            <EmptyState icon="lock-outline" iconColor="accent" title="Link is part of Pro" message="Trade and battle with nearby players over Wi-Fi.">
                <Button label="See Cartwheel Pro" onPress={() => navigation.navigate('Pro')} />
            </EmptyState>
        </Screen>
    );
};
