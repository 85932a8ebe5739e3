import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {GameCardFrame} from '../GameCard/GameCardFrame.js';
import {GameCover} from '../GameCover/GameCover.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    wideCard: {flexDirection: 'row', alignItems: 'center'},
    bannerCover: {aspectRatio: 1.85},
    landscapeCover: {width: 168},
    tabletCover: {width: 384},
    overlaidCaption: {position: 'absolute', right: 0, bottom: 0, left: 0, paddingTop: SPACING.xxl},
    sideCaption: {flex: 1, paddingLeft: SPACING.md, paddingRight: 44},
    captionRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    captionStack: {flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.edge, paddingLeft: SPACING.edge},
    texts: {flex: 1},
    playMark: {
        minWidth: 48,
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: colors.accent,
    },
    playPill: {gap: SPACING.xs, paddingLeft: SPACING.lg, paddingRight: SPACING.xl},
    detailsButton: {top: SPACING.xs, right: SPACING.xs},
    overlaidDetailsButton: {top: SPACING.sm, right: SPACING.sm, backgroundColor: `${colors.background}A6`},
});

/** Keeps the caption readable over any screenshot. */
const CaptionShade = ({color}) => (
    <View style={StyleSheet.absoluteFill}>
        <Svg aria-hidden width="100%" height="100%">
            <Defs>
                <LinearGradient id="captionShade" x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={color} stopOpacity="0" />
                    <Stop offset="0.45" stopColor={color} stopOpacity="0.72" />
                    <Stop offset="1" stopColor={color} stopOpacity="0.96" />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#captionShade)" />
        </Svg>
    </View>
);

/** The enlarged card of the game played last: a banner in a narrow window, and a cover beside its caption in a wide one. */
export const ContinueCard = ({game, lastPlayedText}) => {
    const {colors, styles} = useAppTheme(createStyles);
    const {isWide, isTablet} = useWindowClass();
    const isStacked = isWide && isTablet;
    const sideCoverStyle = isTablet ? styles.tabletCover : styles.landscapeCover;

    return (
        <GameCardFrame
            game={game}
            lastPlayedText={lastPlayedText}
            cardStyle={isWide && styles.wideCard}
            detailsButtonStyle={isWide ? styles.detailsButton : styles.overlaidDetailsButton}
            detailsIconColor={isWide ? 'muted' : 'text'}>
            <GameCover game={game} style={isWide ? sideCoverStyle : styles.bannerCover} />
            <View style={isWide ? styles.sideCaption : styles.overlaidCaption}>
                {!isWide && <CaptionShade color={colors.background} />}
                <View style={[styles.captionRow, isStacked && styles.captionStack]}>
                    <View style={!isStacked && styles.texts}>
                        <Text variant={isStacked ? 'display' : 'title'} numberOfLines={isWide ? 2 : 1}>
                            {game.title}
                        </Text>
                        <Text variant={isWide ? 'body' : 'caption'} color={isWide ? 'muted' : 'text'}>
                            {lastPlayedText}
                        </Text>
                    </View>
                    <View style={[styles.playMark, isWide && styles.playPill]}>
                        <Icon name="play" size={28} color="onAccent" />
                        {isWide && (
                            <Text variant="strong" color="onAccent">
                                Play
                            </Text>
                        )}
                    </View>
                </View>
            </View>
        </GameCardFrame>
    );
};
