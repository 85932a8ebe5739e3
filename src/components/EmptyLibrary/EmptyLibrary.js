import {ScrollView, View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Text} from '../Text/Text.js';

/** The illustration is three generated covers. Each hash selects one landscape. */
const ILLUSTRATION_COVERS = [
    {position: 'left', fileHash: 'f29bc91b'},
    {position: 'center', fileHash: 'd6d90169'},
    {position: 'right', fileHash: '1ae16bef'},
];

const createStyles = (colors) => ({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.edge, paddingBottom: SPACING.xxl},
    illustration: {flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xl},
    tabletIllustration: {marginBottom: 2 * SPACING.xxl, transform: [{scale: 1.6}]},
    shortIllustration: {marginTop: -SPACING.md, marginBottom: -SPACING.sm, transform: [{scale: 0.75}]},
    cover: {width: 116, borderWidth: 3, borderColor: colors.background, borderRadius: RADIUS.card},
    left: {marginRight: -SPACING.xxl, transform: [{translateY: 14}, {rotate: '-10deg'}]},
    center: {width: 140, zIndex: 1},
    right: {marginLeft: -SPACING.xxl, transform: [{translateY: 14}, {rotate: '10deg'}]},
    message: {maxWidth: 320},
    shortMessage: {maxWidth: 440},
    button: {minWidth: 200, marginTop: SPACING.md},
});

export const EmptyLibrary = ({onImport}) => {
    const {styles} = useAppTheme(createStyles);
    const {isTablet, isShort} = useWindowClass();

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <View aria-hidden style={[styles.illustration, isTablet && styles.tabletIllustration, isShort && styles.shortIllustration]}>
                {ILLUSTRATION_COVERS.map((cover) => (
                    <GameCover key={cover.position} game={cover} hasBadge={false} style={[styles.cover, styles[cover.position]]} />
                ))}
            </View>
            <Text role="heading" aria-level={2} variant="title" align="center">
                No games yet
            </Text>
            <Text color="muted" align="center" style={isShort ? styles.shortMessage : styles.message}>
                Bring your own .gb, .gbc and .gba files, loose or zipped. Pick their saves too, and carry on where you left off.
            </Text>
            <Button icon="plus" label="Import" onPress={onImport} style={styles.button} />
        </ScrollView>
    );
};
