import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {COVER_HEIGHT, COVER_WIDTH} from '../../lib/library/coverArt.js';
import {SPACING} from '../../theme/tokens.js';
import {StoredImage} from '../StoredImage/StoredImage.js';
import {SystemBadge} from '../SystemBadge/SystemBadge.js';
import {GeneratedCover} from './GeneratedCover.js';

const createStyles = (colors) => ({
    cover: {aspectRatio: COVER_WIDTH / COVER_HEIGHT, overflow: 'hidden', backgroundColor: colors.raised},
    badge: {position: 'absolute', top: SPACING.sm, left: SPACING.sm},
});

/** The cover that the player chose, else the autosave's screenshot, else a generated one. */
export const GameCover = ({game, hasBadge = true, style}) => {
    const {styles} = useAppTheme(createStyles);
    const imagePath = game.coverPath ?? game.previewPath;

    return (
        <View style={[styles.cover, style]}>
            <View style={StyleSheet.absoluteFill}>
                {imagePath ? <StoredImage path={imagePath} contentFit="cover" style={StyleSheet.absoluteFill} /> : <GeneratedCover fileHash={game.fileHash} />}
            </View>
            {hasBadge && <SystemBadge system={game.system} style={styles.badge} />}
        </View>
    );
};
