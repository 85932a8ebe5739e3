import {useDispatch} from 'react-redux';
import {MISSING_GAME_FILE} from '../../lib/session/loadGame.js';
import {reimportGame} from '../../reducers/imports.js';
import {openGame} from '../../reducers/session.js';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';
import {Screen} from '../Screen/Screen.js';

export const PlayerError = ({game, error}) => {
    const dispatch = useDispatch();

    const reimportAndOpen = async () => {
        if (await dispatch(reimportGame(game.id))) {
            dispatch(openGame(game.id));
        }
    };

    return (
        <Screen title={game.title}>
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
                    <Button icon="restart" label="Try again" onPress={() => dispatch(openGame(game.id))} />
                </EmptyState>
            )}
        </Screen>
    );
};
