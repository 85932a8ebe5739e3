import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {clamp} from '../../lib/math/clamp.js';
import {describeWatch} from '../../lib/watch/describeWatch.js';
import {selectGame} from '../../reducers/games.js';
import {selectSession} from '../../reducers/session.js';
import {selectIsWatchConnected, selectIsWatchUnlocked, selectWatch} from '../../reducers/watch.js';
import {SESSION_STATE} from '../../session/sessionState.js';
import {CONTENT_MAX_WIDTH, SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Header} from '../Header/Header.js';
import {LockedScreen} from '../LockedScreen/LockedScreen.js';
import {StageScreen} from '../StageScreen/StageScreen.js';
import {StatusText} from '../StatusText/StatusText.js';
import {StreamActions} from '../WatchPlay/StreamActions.js';
import {StreamStatistics} from '../WatchPlay/StreamStatistics.js';
import {TouchGuard} from '../WatchPlay/TouchGuard.js';
import {WatchPreview} from '../WatchPlay/WatchPreview.js';
import {WatchTips} from '../WatchPlay/WatchTips.js';
import {useWatchStatusPolling} from '../WatchPlay/useWatchStatusPolling.js';

const TITLE = 'Watch play';
const PAUSED_TITLE = 'The game is paused';
const PREVIEW_WIDTH = {min: 160, max: 420};
const PREVIEW_HEIGHT_FRACTION = {portrait: 0.3, landscape: 0.56};

const styles = StyleSheet.create({details: {width: '100%', maxWidth: CONTENT_MAX_WIDTH.narrow, gap: SPACING.lg, margin: 'auto'}});

const UnlockedWatchScreen = ({game, onBack}) => {
    const {session} = useServices();
    const {height, isLandscape} = useWindowClass();
    const watch = useSelector(selectWatch);
    const isConnected = useSelector(selectIsWatchConnected);
    const isPaused = useSelector((state) => selectSession(state).state === SESSION_STATE.PAUSED);
    const [isDimmed, setIsDimmed] = useState(false);
    const screenRef = useRef(null);
    const description = describeWatch(watch);
    const previewWidth = clamp(Math.round(height * PREVIEW_HEIGHT_FRACTION[isLandscape ? 'landscape' : 'portrait']), PREVIEW_WIDTH.min, PREVIEW_WIDTH.max);

    // The Player polls while streaming.
    useWatchStatusPolling(!watch.isStreaming);

    return (
        <StageScreen
            ref={screenRef}
            header={<Header title={TITLE} subtitle={game.title} onBack={onBack} />}
            stageWidth="47%"
            stage={<WatchPreview system={game.system} width={previewWidth} isLive={isConnected} description={description} screenRef={screenRef} />}
            footer={<StreamActions watch={watch} onDim={() => setIsDimmed(true)} />}>
            <View style={styles.details}>
                <StatusText title={description.title} message={description.message} />
                {watch.isStreaming && isPaused && (
                    <Banner tone="warning" icon="pause" title={PAUSED_TITLE} action={{label: 'Resume', onPress: () => session.send('resume')}} />
                )}
                {isConnected && <StreamStatistics report={watch.report} />}
                <WatchTips system={game.system} />
            </View>
            <TouchGuard isVisible={isDimmed} title={isPaused ? PAUSED_TITLE : description.title} onWake={() => setIsDimmed(false)} />
        </StageScreen>
    );
};

export const WatchScreen = ({navigation, route}) => {
    const game = useSelector((state) => selectGame(state, route.params.gameId));
    const isUnlocked = useSelector(selectIsWatchUnlocked);

    return isUnlocked ? (
        <UnlockedWatchScreen game={game} onBack={() => navigation.goBack()} />
    ) : (
        <LockedScreen title={TITLE} subtitle={game.title} message="Play on your wrist while your phone runs the game." />
    );
};
