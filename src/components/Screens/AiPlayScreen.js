import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {computeStageLayout} from '../../lib/ai/stageLayout.js';
import {AGENT_STATUS, loadAgent, selectAiPlay, selectIsAiPlayUnlocked} from '../../reducers/aiPlay.js';
import {selectGame} from '../../reducers/games.js';
import {selectIsGameLoaded, selectSession} from '../../reducers/session.js';
import {SESSION_STATE} from '../../session/sessionState.js';
import {SPACING} from '../../theme/tokens.js';
import {FRAME_WIDTH, LivePicture} from '../AiPlay/LivePicture.js';
import {PressedButtons} from '../AiPlay/PressedButtons.js';
import {ResetProgressButton} from '../AiPlay/ResetProgressButton.js';
import {TrainingControls} from '../AiPlay/TrainingControls.js';
import {TrainingFigures} from '../AiPlay/TrainingFigures.js';
import {Banner} from '../Banner/Banner.js';
import {Header} from '../Header/Header.js';
import {LockedScreen} from '../LockedScreen/LockedScreen.js';

const TITLE = 'AI Play';

const styles = StyleSheet.create({
    fill: {flex: 1},
    row: {flexDirection: 'row'},
    stage: {justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.edge, paddingBottom: SPACING.md},
    figures: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.edge},
    sidePanel: {marginLeft: -SPACING.edge, paddingTop: SPACING.md},
});

const selectIsAiPlaying = (state) => selectSession(state).state === SESSION_STATE.AI_PLAYING;

const selectActivityText = (state) => {
    const {isFast, reachedSpeed} = selectAiPlay(state);

    if (!selectIsAiPlaying(state)) {
        return 'Your game is paused';
    }

    return isFast && reachedSpeed !== null ? `Exploring a copy at ${Math.max(1, Math.round(reachedSpeed))}×` : 'Exploring a copy';
};

const AiPlayHeader = ({gameId, onBack}) => (
    <Header title={TITLE} subtitle={useSelector(selectActivityText)} onBack={onBack} actions={<ResetProgressButton gameId={gameId} />} />
);

// It has no background: the picture is the Player's, showing through.
const UnlockedAiPlayScreen = ({game, onBack}) => {
    const dispatch = useDispatch();
    const {session} = useServices();
    const windowClass = useWindowClass();
    const insets = useSafeAreaInsets();
    const isGameLoaded = useSelector((state) => selectIsGameLoaded(state, game.id));
    const isPlaying = useSelector(selectIsAiPlaying);
    const status = useSelector((state) => selectAiPlay(state).status);
    const screenRef = useRef(null);
    const {isLandscape} = windowClass;
    const {stageWidth, pictureSize} = computeStageLayout(game.system, windowClass, insets, SPACING.edge + FRAME_WIDTH);
    const safeAreaPadding = {paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom, paddingLeft: insets.left};

    // This runs again if the page is replaced, since the new one reloads the game.
    useEffect(() => {
        if (isGameLoaded) {
            dispatch(loadAgent(game.id));
        }

        return () => session.send('stopAgent');
    }, [dispatch, game.id, isGameLoaded, session]);

    return (
        <View ref={screenRef} style={[styles.fill, isLandscape && styles.row, safeAreaPadding]}>
            <View style={{width: stageWidth}}>
                <AiPlayHeader gameId={game.id} onBack={onBack} />
                <View style={[styles.stage, isLandscape && styles.fill]}>
                    <LivePicture size={pictureSize} isActive={isPlaying} screenRef={screenRef} />
                    <PressedButtons system={game.system} />
                </View>
            </View>
            <View style={[styles.fill, isLandscape && styles.sidePanel]}>
                <ScrollView contentContainerStyle={styles.figures}>
                    {status === AGENT_STATUS.FAILED && (
                        <Banner tone="error" title="The AI's progress didn't load" action={{label: 'Try again', onPress: () => dispatch(loadAgent(game.id))}} />
                    )}
                    <TrainingFigures />
                </ScrollView>
                <TrainingControls isPlaying={isPlaying} status={status} />
            </View>
        </View>
    );
};

export const AiPlayScreen = ({navigation, route}) => {
    const game = useSelector((state) => selectGame(state, route.params.gameId));
    const isUnlocked = useSelector(selectIsAiPlayUnlocked);

    return isUnlocked ? (
        <UnlockedAiPlayScreen game={game} onBack={() => navigation.goBack()} />
    ) : (
        <LockedScreen title={TITLE} subtitle={game.title} message="Watch a neural network learn to explore your game." />
    );
};
