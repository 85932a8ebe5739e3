import {useNavigation} from '@react-navigation/native';
import {useServices} from '../contexts/ServicesContext.js';

/** Returns a function that resumes the loaded game `gameId` and closes the screens above its Player. */
export const useReturnToGame = (gameId) => {
    const navigation = useNavigation();
    const {session} = useServices();

    return () => {
        session.send('resume');
        navigation.popTo('Player', {gameId});
    };
};
