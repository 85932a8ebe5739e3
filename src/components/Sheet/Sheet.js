import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {IconButton} from '../IconButton/IconButton.js';
import {Overlay} from '../Overlay/Overlay.js';
import {Text} from '../Text/Text.js';

const SIDE_PANEL_WIDTH = 420;
const SLIDE_UP = {animationIn: 'slideInUp', animationOut: 'slideOutDown'};
const SLIDE_LEFT = {animationIn: 'slideInRight', animationOut: 'slideOutRight'};

const createStyles = (colors) => ({
    bottomOverlay: {justifyContent: 'flex-end'},
    sideOverlay: {alignItems: 'flex-end', justifyContent: 'flex-end'},
    bottomSheet: {flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.surface},
    sidePanel: {flex: 1, borderTopLeftRadius: RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet, backgroundColor: colors.surface},
    floatingPanel: {
        flexShrink: 1,
        width: SIDE_PANEL_WIDTH,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.surface,
    },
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

const getPanelStyle = (styles, {isTablet, isShort}, insets) => {
    if (isTablet) {
        return [
            styles.floatingPanel,
            {marginTop: insets.top + SPACING.edge, marginRight: insets.right + SPACING.edge, marginBottom: insets.bottom + SPACING.edge},
        ];
    }

    return isShort
        ? [styles.sidePanel, {width: SIDE_PANEL_WIDTH + insets.right, paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom}]
        : [styles.bottomSheet, {marginTop: insets.top + SPACING.xl, paddingBottom: insets.bottom}];
};

/** A bottom sheet on an upright phone, a side panel on a turned one, and a panel by the right thumb on a tablet. `headerAction` replaces the Close button. */
export const Sheet = ({isVisible, onClose, title, subtitle, headerAction, footer, children}) => {
    const {styles} = useAppTheme(createStyles);
    const windowClass = useWindowClass();
    const insets = useSafeAreaInsets();
    const {isTablet, isShort} = windowClass;
    const overlayProps = isTablet || isShort ? {...SLIDE_LEFT, style: styles.sideOverlay} : {...SLIDE_UP, style: styles.bottomOverlay};

    return (
        <Overlay isVisible={isVisible} onClose={onClose} {...overlayProps}>
            <View role="dialog" aria-modal aria-label={title} style={getPanelStyle(styles, windowClass, insets)}>
                <View style={styles.header}>
                    <View style={styles.titles}>
                        <Text role="heading" aria-level={2} variant="title" numberOfLines={isShort ? 1 : 2}>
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
