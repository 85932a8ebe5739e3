import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../contexts/ServicesContext.js';
import {useCurrentTime} from '../../hooks/useCurrentTime.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {formatLastPlayed} from '../../lib/library/formatLastPlayed.js';
import {formatByteCount} from '../../lib/text/formatNumber.js';
import {reimportGame, selectImportProgress} from '../../reducers/imports.js';
import {SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {Card} from '../Card/Card.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    landscapeCover: {aspectRatio: 2},
    // A long title pushes the button onto a line of its own, which it then fills.
    row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg},
    texts: {flexGrow: 100, flexShrink: 1, gap: 2},
    button: {flexGrow: 1},
});

/** Checks again after each import, which may have put the file back. */
const useIsFileMissing = (path) => {
    const {files} = useServices();
    const isImporting = useSelector((state) => selectImportProgress(state) !== null);
    const [isMissing, setIsMissing] = useState(false);

    useEffect(() => {
        if (!isImporting) {
            files.exists(path).then((isPresent) => setIsMissing(!isPresent));
        }
    }, [files, path, isImporting]);

    return isMissing;
};

/** The cover and facts of a game, with Play, or with Re-import when its file is missing. */
export const GameSummary = ({game, onPlay}) => {
    const dispatch = useDispatch();
    const now = useCurrentTime();
    const {isLandscape, isShort} = useWindowClass();
    const isFileMissing = useIsFileMissing(game.filePath);

    return (
        <Card>
            <GameCover game={game} style={isLandscape && styles.landscapeCover} />
            <View style={styles.row}>
                <View style={styles.texts}>
                    <Text role="heading" aria-level={2} variant="title" numberOfLines={isShort ? 1 : 3}>
                        {game.title}
                    </Text>
                    <Text variant="caption" color={isFileMissing ? 'danger' : 'muted'}>
                        {isFileMissing
                            ? "The game's file is missing. Your saves are kept."
                            : `${formatLastPlayed(game.lastPlayedAt, now)} · ${formatByteCount(game.sizeBytes)}`}
                    </Text>
                </View>
                {isFileMissing ? (
                    <Button label="Re-import" onPress={() => dispatch(reimportGame(game.id))} style={styles.button} />
                ) : (
                    <Button icon="play" label="Play" onPress={onPlay} style={styles.button} />
                )}
            </View>
        </Card>
    );
};
