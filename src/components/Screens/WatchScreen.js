import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {clamp} from '../../lib/math/clamp.js';
import {canStream, describeWatch} from '../../lib/watch/describeWatch.js';
import {selectGame} from '../../reducers/games.js';
import {selectSession} from '../../reducers/session.js';
import {selectIsWatchConnected, selectIsWatchUnlocked, selectWatch, startStreaming, stopStreaming} from '../../reducers/watch.js';
import {SESSION_STATE} from '../../session/sessionState.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';
import {LockedScreen} from '../LockedScreen/LockedScreen.js';
import {StatusScreen} from '../StatusScreen/StatusScreen.js';
import {StreamStatistics} from '../WatchPlay/StreamStatistics.js';
import {TouchGuard} from '../WatchPlay/TouchGuard.js';
import {WatchPreview} from '../WatchPlay/WatchPreview.js';
import {WatchTips} from '../WatchPlay/WatchTips.js';
import {useWatchStatusPolling} from '../WatchPlay/useWatchStatusPolling.js';

const TITLE = 'Watch play';
const PAUSED_TITLE = 'The game is paused';
const PREVIEW_WIDTH = {min: 160, max: 308};
const PREVIEW_HEIGHT_FRACTION = {portrait: 0.26, landscape: 0.44};

const styles = StyleSheet.create({
    action: {flexGrow: 1, paddingHorizontal: SPACING.md},
});

const StreamActions = ({watch: {status, isStreaming}, onDim}) => {
    const dispatch = useDispatch();

    return isStreaming ? (
        <ButtonRow>
            <Button variant="secondary" icon="stop" label="Stop streaming" onPress={() => dispatch(stopStreaming())} style={styles.action} />
            <Button icon="brightness-4" label="Dim screen" onPress={onDim} style={styles.action} />
        </ButtonRow>
    ) : (
        <Button icon="play" label="Start streaming" disabled={!canStream(status)} onPress={() => dispatch(startStreaming())} />
    );
};

const UnlockedWatchScreen = ({game}) => {
    const {session} = useServices();
    const {height, isLandscape} = useWindowClass();
    const watch = useSelector(selectWatch);
    const isConnected = useSelector(selectIsWatchConnected);
    const isPaused = useSelector((state) => selectSession(state).state === SESSION_STATE.PAUSED);
    const [isDimmed, setIsDimmed] = useState(false);
    const description = describeWatch(watch);
    const previewWidth = clamp(Math.round(height * PREVIEW_HEIGHT_FRACTION[isLandscape ? 'landscape' : 'portrait']), PREVIEW_WIDTH.min, PREVIEW_WIDTH.max);

    // The Player polls while streaming.
    useWatchStatusPolling(!watch.isStreaming);

    return (
        <StatusScreen
            title={TITLE}
            subtitle={game.title}
            illustration={<WatchPreview system={game.system} width={previewWidth} isLive={isConnected && !isDimmed} description={description} />}
            status={description}
            actions={<StreamActions watch={watch} onDim={() => setIsDimmed(true)} />}>
            {watch.isStreaming && isPaused && (
                <Banner tone="warning" icon="pause" title={PAUSED_TITLE} action={{label: 'Resume', onPress: () => session.send('resume')}} />
            )}
            {isConnected && <StreamStatistics report={watch.report} />}
            <WatchTips system={game.system} />
            <TouchGuard isVisible={isDimmed} title={isPaused ? PAUSED_TITLE : description.title} onWake={() => setIsDimmed(false)} />
        </StatusScreen>
    );
};

export const WatchScreen = ({route}) => {
    const game = useSelector((state) => selectGame(state, route.params.gameId));
    const isUnlocked = useSelector(selectIsWatchUnlocked);

    return isUnlocked ? (
        <UnlockedWatchScreen game={game} />
    ) : (
        <LockedScreen title={TITLE} subtitle={game.title} message="Play on your wrist while your phone runs the game." />
    );
};
