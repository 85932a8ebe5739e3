import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {refreshSaves, selectGameSaves} from '../reducers/saves.js';
import {useSelectorWhileVisible} from './useSelectorWhileVisible.js';

/** Returns `{battery, states, history}` for `gameId`, or undefined while they load. Changes wait until `isVisible` is true. */
export const useGameSaves = (gameId, isVisible = true) => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(refreshSaves(gameId));
    }, [dispatch, gameId]);

    return useSelectorWhileVisible((state) => selectGameSaves(state, gameId), isVisible);
};
