import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsStreaming, selectIsWatchConnected} from '../../reducers/watch.js';
import {Icon} from '../Icon/Icon.js';

/** Shows in the Player that the game is being streamed. */
export const WatchIndicator = () => {
    const isStreaming = useSelector(selectIsStreaming);
    const isConnected = useSelector(selectIsWatchConnected);

    return isStreaming ? (
        <View accessible role="img" aria-label={isConnected ? 'Streaming to your watch' : 'Waiting for your watch'}>
            <Icon name={isConnected ? 'watch' : 'watch-vibrate-off'} size={18} color={isConnected ? 'secondAccent' : 'muted'} />
        </View>
    ) : null;
};
