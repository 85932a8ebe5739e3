import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {IconButton} from '../IconButton/IconButton.js';
import {Overlay} from '../Overlay/Overlay.js';
import {Text} from '../Text/Text.js';

const SIDE_PANEL_WIDTH = 420;

const createStyles = (colors) => ({
    bottomOverlay: {justifyContent: 'flex-end'},
    sideOverlay: {alignItems: 'flex-end'},
    bottomSheet: {flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface},
    sidePanel: {flex: 1, borderTopLeftRadius: RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet, backgroundColor: colors.surface},
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingLeft: SPACING.edge,
        paddingRight: SPACING.md,
        paddingTop: SPACING.lg,
        paddingBottom: SPACING.md,
    },
    titles: {flex: 1},
    content: {gap: SPACING.md, paddingHorizontal: SPACING.edge, paddingBottom: SPACING.lg},
    contentAboveFooter: {paddingBottom: 0},
    footer: {gap: SPACING.sm, paddingHorizontal: SPACING.edge, paddingTop: SPACING.md, paddingBottom: SPACING.lg},
});

/** A bottom sheet on an upright phone, and a side panel in landscape and on tablets. `headerAction` replaces the Close button. */
export const Sheet = ({isVisible, onClose, title, subtitle, headerAction, footer, children}) => {
    const {styles} = useAppTheme(createStyles);
    const {isTablet, isLandscape} = useWindowClass();
    const insets = useSafeAreaInsets();
    const sidePanel = {
        overlayProps: {animationIn: 'slideInRight', animationOut: 'slideOutRight', style: styles.sideOverlay},
        style: [styles.sidePanel, {width: SIDE_PANEL_WIDTH + insets.right, paddingRight: insets.right, paddingTop: insets.top}],
    };
    const bottomSheet = {
        overlayProps: {animationIn: 'slideInUp', animationOut: 'slideOutDown', style: styles.bottomOverlay},
        style: [styles.bottomSheet, {marginTop: insets.top + SPACING.xl}],
    };
    const {overlayProps, style} = isTablet || isLandscape ? sidePanel : bottomSheet;

    return (
        <Overlay isVisible={isVisible} onClose={onClose} {...overlayProps}>
            <View role="dialog" aria-modal aria-label={title} style={[style, {paddingBottom: insets.bottom}]}>
                <View style={styles.header}>
                    <View style={styles.titles}>
                        <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
                            {title}
                        </Text>
                        {subtitle ? (
                            <Text variant="caption" color="muted">
                                {subtitle}
                            </Text>
                        ) : null}
                    </View>
                    {headerAction ?? <IconButton icon="close" label="Close" color="muted" onPress={onClose} />}
                </View>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, footer && styles.contentAboveFooter]}>
                    {children}
                </ScrollView>
                {footer && <View style={styles.footer}>{footer}</View>}
            </View>
        </Overlay>
    );
};
