import {useEffect, useRef} from 'react';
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
import {StageScreen} from '../StageScreen/StageScreen.js';

const TITLE = 'AI Play';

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

const UnlockedAiPlayScreen = ({game, onBack}) => {
    const dispatch = useDispatch();
    const {session} = useServices();
    const windowClass = useWindowClass();
    const insets = useSafeAreaInsets();
    const isGameLoaded = useSelector((state) => selectIsGameLoaded(state, game.id));
    const isPlaying = useSelector(selectIsAiPlaying);
    const status = useSelector((state) => selectAiPlay(state).status);
    const screenRef = useRef(null);
    const {stageWidth, pictureSize} = computeStageLayout(game.system, windowClass, insets, SPACING.edge + FRAME_WIDTH);

    // This runs again if the page is replaced, since the new one reloads the game.
    useEffect(() => {
        if (isGameLoaded) {
            dispatch(loadAgent(game.id));
        }

        return () => session.send('stopAgent');
    }, [dispatch, game.id, isGameLoaded, session]);

    return (
        <StageScreen
            ref={screenRef}
            header={<AiPlayHeader gameId={game.id} onBack={onBack} />}
            stageWidth={stageWidth}
            stage={
                <>
                    <LivePicture size={pictureSize} isActive={isPlaying} screenRef={screenRef} />
                    <PressedButtons system={game.system} />
                </>
            }
            footer={<TrainingControls isPlaying={isPlaying} status={status} />}>
            {status === AGENT_STATUS.FAILED && (
                <Banner tone="error" title="The AI's progress didn't load" action={{label: 'Try again', onPress: () => dispatch(loadAgent(game.id))}} />
            )}
            <TrainingFigures />
        </StageScreen>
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
