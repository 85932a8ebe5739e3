import {useDispatch, useSelector} from 'react-redux';
import {MISSING_GAME_FILE} from '../../lib/session/loadGame.js';
import {selectGame} from '../../reducers/games.js';
import {reimportGame} from '../../reducers/imports.js';
import {openGame} from '../../reducers/session.js';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {Screen} from '../Screen/Screen.js';

export const PlayerError = ({gameId, error}) => {
    const dispatch = useDispatch();
    const {title} = useSelector((state) => selectGame(state, gameId));

    const reimportAndOpen = async () => {
        if (await dispatch(reimportGame(gameId))) {
            dispatch(openGame(gameId));
        }
    };

    return (
        <Screen title={title}>
            {error.code === MISSING_GAME_FILE ? (
                <EmptyState
                    icon="file-question-outline"
                    iconColor="accent"
                    title="The game file is missing"
                    message="Choose the same file again to go on playing. Your saves are safe.">
                    <Button icon="tray-arrow-down" label="Re-import" onPress={reimportAndOpen} />
                </EmptyState>
            ) : (
                <EmptyState icon="alert-circle-outline" iconColor="danger" title="The game stopped" message={`Your saves are safe. ${error.message}`}>
                    <Button icon="restart" label="Try again" onPress={() => dispatch(openGame(gameId))} />
                </EmptyState>
            )}
        </Screen>
    );
};
