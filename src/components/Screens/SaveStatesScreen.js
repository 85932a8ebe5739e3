import {useSelector} from 'react-redux';
import {useGameSaves} from '../../hooks/useGameSaves.js';
import {selectGame} from '../../reducers/games.js';
import {IconButton} from '../IconButton/IconButton.js';
import {LoadingState} from '../LoadingState/LoadingState.js';
import {Screen} from '../Screen/Screen.js';
import {SlotList} from '../SaveSlots/SlotList.js';

export const SaveStatesScreen = ({navigation, route}) => {
    const {gameId} = route.params;
    const game = useSelector((state) => selectGame(state, gameId));
    const saves = useGameSaves(gameId);

    return (
        <Screen
            title="Save states"
            subtitle={game.title}
            isWide
            actions={<IconButton icon="history" label="Save history" onPress={() => navigation.navigate('SaveHistory', {gameId})} />}>
            {saves ? <SlotList game={game} states={saves.states} /> : <LoadingState label="Loading saves" />}
        </Screen>
    );
};
