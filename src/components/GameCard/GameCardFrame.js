import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {Card} from '../Card/Card.js';
import {IconButton} from '../IconButton/IconButton.js';

const createStyles = (colors) => ({
    card: {flexGrow: 1},
    detailsButton: {position: 'absolute', backgroundColor: colors.transparent},
});

/** A tap plays `game`. A long press opens its details, as does the button that `detailsButtonStyle` positions. */
export const GameCardFrame = ({game, lastPlayedText, style, cardStyle, detailsButtonStyle, detailsIconColor = 'muted', children}) => {
    const {styles} = useAppTheme(createStyles);
    const navigation = useNavigation();
    const openDetails = () => navigation.navigate('GameDetail', {gameId: game.id});

    return (
        <View style={style}>
            <Card
                aria-label={`Play ${game.title}, ${game.system.toUpperCase()}, ${lastPlayedText}`}
                onPress={() => navigation.navigate('Player', {gameId: game.id})}
                onLongPress={openDetails}
                style={[styles.card, cardStyle]}>
                {children}
            </Card>
            <IconButton
                icon="dots-horizontal"
                color={detailsIconColor}
                label={`Details of ${game.title}`}
                onPress={openDetails}
                style={[styles.detailsButton, detailsButtonStyle]}
            />
        </View>
    );
};
