import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useControlLayout} from '../../hooks/useControlLayout.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {selectGame} from '../../reducers/games.js';
import {selectIsGameLoaded, selectSession} from '../../reducers/session.js';
import {SESSION_STATE, isPlayingState} from '../../session/sessionState.js';
import {CameraCapture} from '../CameraCapture/CameraCapture.js';
import {LoadingState} from '../LoadingState/LoadingState.js';
import {PlayerControls} from '../Player/PlayerControls.js';
import {PlayerError} from '../Player/PlayerError.js';
import {PlayerMenu} from '../Player/PlayerMenu.js';
import {QuitGuard} from '../Player/QuitGuard.js';
import {RestartDialog} from '../Player/RestartDialog.js';
import {SpeedSheet} from '../Player/SpeedSheet.js';
import {StatusStrip} from '../Player/StatusStrip.js';
import {useGameSession} from '../Player/useGameSession.js';
import {PlayerPrinter} from '../Printer/PlayerPrinter.js';
import {SessionPage} from '../SessionPage/SessionPage.js';
import {SkinBackground} from '../SkinBackground/SkinBackground.js';
import {useWatchStream} from '../WatchPlay/useWatchStream.js';

const createStyles = (colors) => ({
    screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.background},
});

export const PlayerScreen = ({route}) => {
    const {gameId, initialEntry} = route.params;
    const {styles} = useAppTheme(createStyles);
    const {session, device} = useServices();
    const isFocused = useIsFocused();
    // Not the whole record, which every autosave changes.
    const system = useSelector((rootState) => selectGame(rootState, gameId).system);
    const isLoaded = useSelector((rootState) => selectIsGameLoaded(rootState, gameId));
    const {state, speed, isLinked, error, pictureRect} = useSelector(selectSession);
    const {layout, profile} = useControlLayout(system);
    // What stands in for the menu while the game is paused: 'speed', 'printer', 'restart', 'quit' or null.
    const [prompt, setPrompt] = useState(null);
    const isActive = isPlayingState(state) || state === SESSION_STATE.AI_PLAYING;
    const isPlaying = isFocused && isPlayingState(state);
    const isMenuOpen = isFocused && state === SESSION_STATE.PAUSED && prompt === null;
    const pictureStyle = getFrameStyle(pictureRect ?? layout.pictureRect);

    useGameSession(gameId, initialEntry);
    useWatchStream(system);
    useEffect(() => (isActive ? device.keepScreenAwake() : undefined), [device, isActive]);

    const pauseForPrompt = (promptName) => {
        setPrompt(promptName);
        session.send('pause');
    };

    const resumeFromPrompt = () => {
        const closePrompt = () => setPrompt(null);

        session.call('resume').then(closePrompt, closePrompt);
    };

    const resumeAtSpeed = (chosenSpeed) => {
        session.send('setSpeed', chosenSpeed);
        resumeFromPrompt();
    };

    return (
        <View aria-hidden={!isFocused} style={styles.screen}>
            <StatusBar hidden={isFocused && layout.orientation === 'landscape'} />
            {!pictureRect && <SkinBackground layout={layout} skinId={profile.skinId} />}
            <SessionPage client={session} style={pictureStyle} />
            {state === SESSION_STATE.LOADING && <LoadingState label="Loading game" style={pictureStyle} />}
            {!pictureRect && !error && (
                <PlayerControls
                    layout={layout}
                    profile={profile}
                    speed={speed}
                    isPlaying={isPlaying}
                    isMenuOpen={isMenuOpen}
                    onChooseSpeed={() => pauseForPrompt('speed')}
                />
            )}
            {!pictureRect && <StatusStrip statusRect={layout.statusRect} state={state} speed={speed} />}
            <CameraCapture gameId={gameId} layout={layout} hasControls={!pictureRect} />
            <PlayerPrinter
                gameId={gameId}
                layout={layout}
                isPlaying={isPlaying}
                isOpen={prompt === 'printer'}
                onOpen={() => pauseForPrompt('printer')}
                onClose={resumeFromPrompt}
            />
            {error && (
                <View style={StyleSheet.absoluteFill}>
                    <PlayerError gameId={gameId} error={error} />
                </View>
            )}
            <PlayerMenu
                gameId={gameId}
                isVisible={isMenuOpen}
                isLinked={isLinked}
                onResume={() => session.send('resume')}
                onRestart={() => setPrompt('restart')}
            />
            <SpeedSheet isVisible={prompt === 'speed'} speed={speed} onSelect={resumeAtSpeed} onClose={() => resumeAtSpeed(speed)} />
            <RestartDialog gameId={gameId} isVisible={prompt === 'restart'} onClose={() => setPrompt(null)} />
            <QuitGuard isEnabled={isLoaded} isQuitting={prompt === 'quit'} onQuittingChange={(isQuitting) => setPrompt(isQuitting ? 'quit' : null)} />
        </View>
    );
};
