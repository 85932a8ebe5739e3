import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {refreshSaves, selectGameSaves} from '../reducers/saves.js';

/** Returns `{battery, states, history}` for `gameId`, or undefined while they load. */
export const useGameSaves = (gameId) => {
    const dispatch = useDispatch();

    useEffect(() => {
        dispatch(refreshSaves(gameId));
    }, [dispatch, gameId]);

    return useSelector((state) => selectGameSaves(state, gameId));
};
