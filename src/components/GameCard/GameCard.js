import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../theme/tokens.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Text} from '../Text/Text.js';
import {GameCardFrame} from './GameCardFrame.js';

const styles = StyleSheet.create({
    texts: {flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: SPACING.md, paddingVertical: 10},
    lastPlayed: {marginRight: SPACING.edge},
    detailsButton: {right: 0, bottom: 0, paddingTop: SPACING.sm, paddingLeft: SPACING.xs},
});

export const GameCard = memo(({game, lastPlayedText, width}) => (
    <GameCardFrame game={game} lastPlayedText={lastPlayedText} style={{width}} detailsButtonStyle={styles.detailsButton}>
        <GameCover game={game} />
        <View style={styles.texts}>
            <Text variant="strong" numberOfLines={2}>
                {game.title}
            </Text>
            <Text variant="caption" color="muted" style={styles.lastPlayed}>
                {lastPlayedText}
            </Text>
        </View>
    </GameCardFrame>
));
