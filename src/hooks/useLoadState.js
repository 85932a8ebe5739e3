import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../contexts/ServicesContext.js';
import {loadEntry, selectSession} from '../reducers/session.js';

/** Returns a function that plays on from the state file at `path`, opening the game if need be. It rejects if the state cannot be loaded. */
export const useLoadState = (gameId) => {
    const dispatch = useDispatch();
    const navigation = useNavigation();
    const {saveStore, session} = useServices();
    const isGameOpen = useSelector((state) => selectSession(state).gameId === gameId);

    return async (path) => {
        const entry = {path, screenshotPath: null};

        if (isGameOpen) {
            await dispatch(loadEntry(entry));
            await session.call('resume');
            navigation.popTo('Player', {gameId});
        } else {
            await saveStore.readEntry(entry);
            navigation.navigate('Player', {gameId, initialEntry: entry});
        }
    };
};
