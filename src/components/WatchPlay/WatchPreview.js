import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SCREEN_SIZES} from '../../interfaces/core.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {PictureOutlet} from '../StageScreen/PictureOutlet.js';

const CASE_THICKNESS = 6;
const CASE_RADIUS = 40;
const CASE_ASPECT_RATIO = 1.04;
const PICTURE_INSET = SPACING.md;

const createStyles = (colors) => ({
    watch: {alignSelf: 'center', alignItems: 'center'},
    uprightTabletWatch: {marginTop: 3 * SPACING.xxl},
    strap: {width: '56%', height: SPACING.lg, backgroundColor: colors.raised},
    topStrap: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
    bottomStrap: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
    crown: {position: 'absolute', top: '28%', right: -7, width: 12, height: '15%', borderRadius: 4, backgroundColor: colors.line},
    watchCase: {overflow: 'hidden', borderWidth: CASE_THICKNESS, borderColor: colors.line, borderRadius: CASE_RADIUS},

    // The black around the picture is a border, because a background would hide the picture.
    face: {borderLeftWidth: PICTURE_INSET, borderRightWidth: PICTURE_INSET, borderColor: colors.scrim},
    idleFace: {alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim},
});

/** A drawn watch, `width` wide, that shows the game while `isLive`, and otherwise the icon of `description`. */
export const WatchPreview = ({system, width, isLive, description: {icon, color}, screenRef}) => {
    const {styles} = useAppTheme(createStyles);
    const {isTablet, isLandscape} = useWindowClass();
    const pictureWidth = width - 2 * (CASE_THICKNESS + PICTURE_INSET);
    const pictureHeight = Math.round((pictureWidth * SCREEN_SIZES[system].height) / SCREEN_SIZES[system].width);
    const letterboxHeight = Math.round((width / CASE_ASPECT_RATIO - pictureHeight) / 2) - CASE_THICKNESS;

    return (
        <View aria-hidden={!isLive} style={[styles.watch, isTablet && !isLandscape && styles.uprightTabletWatch, {width}]}>
            <View style={[styles.strap, styles.topStrap]} />
            <View style={styles.crown} />
            <View style={styles.watchCase}>
                <View style={[styles.face, {borderTopWidth: letterboxHeight, borderBottomWidth: letterboxHeight}]}>
                    <PictureOutlet size={{width: pictureWidth, height: pictureHeight}} label="The game on your watch" screenRef={screenRef} />
                </View>
                {!isLive && (
                    <View style={[StyleSheet.absoluteFill, styles.idleFace]}>
                        <Icon name={icon} size={width * 0.3} color={color} />
                    </View>
                )}
            </View>
            <View style={[styles.strap, styles.bottomStrap]} />
        </View>
    );
};
