import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useReturnToGame} from '../../hooks/useReturnToGame.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {describeLink, describeReason} from '../../lib/link/describeLink.js';
import {LINK_ROLE, LINK_STATE, SEARCH_FAILURE} from '../../lib/link/linkSession.js';
import {selectGame} from '../../reducers/games.js';
import {cancelLinkSetup, selectIsLinkUnlocked, selectLinkSession} from '../../reducers/link.js';
import {Banner} from '../Banner/Banner.js';
import {HostList} from '../LinkPlay/HostList.js';
import {LinkActions} from '../LinkPlay/LinkActions.js';
import {LinkDiagram} from '../LinkPlay/LinkDiagram.js';
import {LinkedTips, SetupTips} from '../LinkPlay/LinkTips.js';
import {LockedScreen} from '../LockedScreen/LockedScreen.js';
import {StatusScreen} from '../StatusScreen/StatusScreen.js';

const TITLE = 'Link';
const DIAGRAM_WIDTH_PER_WINDOW_HEIGHT = {portrait: 0.44, landscape: 0.76};

const UnlockedLinkScreen = ({game, linkSession}) => {
    const dispatch = useDispatch();
    const {device, link} = useServices();
    const returnToGame = useReturnToGame(game.id);
    const {height, isLandscape} = useWindowClass();
    const {state, role, hosts, mode, reason} = linkSession;
    const status = describeLink(linkSession, link.deviceName);
    const diagramMaxWidth = height * DIAGRAM_WIDTH_PER_WINDOW_HEIGHT[isLandscape ? 'landscape' : 'portrait'];
    const settingsAction = reason === SEARCH_FAILURE.ACCESS_DENIED && {label: 'Settings', onPress: device.openAppSettings};

    // A device that goes to sleep leaves the network.
    useEffect(() => device.keepScreenAwake(), [device]);
    useEffect(() => () => dispatch(cancelLinkSetup()), [dispatch]);

    return (
        <StatusScreen
            title={TITLE}
            subtitle={game.title}
            status={status}
            illustration={<LinkDiagram game={game} deviceName={link.deviceName} linkSession={linkSession} status={status} maxWidth={diagramMaxWidth} />}
            actions={<LinkActions linkSession={linkSession} onPlay={returnToGame} />}>
            {reason && <Banner tone="warning" {...describeReason(linkSession)} action={settingsAction} />}
            {state === LINK_STATE.SEARCHING && role === LINK_ROLE.GUEST && <HostList hosts={hosts} system={game.system} />}
            {state === LINK_STATE.LINKED ? <LinkedTips mode={mode} /> : <SetupTips />}
        </StatusScreen>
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
