import {useNavigation} from '@react-navigation/native';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {CONTENT_MAX_WIDTH, SPACING} from '../../theme/tokens.js';
import {Entrance} from '../Entrance/Entrance.js';
import {Header} from '../Header/Header.js';

const createStyles = (colors) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    narrow: {width: '100%', maxWidth: CONTENT_MAX_WIDTH.narrow, alignSelf: 'center'},
    wide: {width: '100%', maxWidth: CONTENT_MAX_WIDTH.wide, alignSelf: 'center'},
    scrollContent: {flexGrow: 1},
    content: {flexGrow: 1, gap: SPACING.xl, paddingHorizontal: SPACING.edge, paddingTop: SPACING.sm, paddingBottom: SPACING.xl},
    footer: {gap: SPACING.sm, paddingHorizontal: SPACING.edge, paddingVertical: SPACING.md},
});

/**
 * The frame of every screen: safe area, header, keyboard avoidance, scrolling content and an optional fixed `footer`.
 * With `isScrollable` false the children fill the frame, and supply their own padding and bottom inset.
 */
export const Screen = ({title, subtitle, actions, footer, isRoot = false, isWide = false, isScrollable = true, scrollViewRef, children}) => {
    const {styles} = useAppTheme(createStyles);
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const widthStyle = isWide ? styles.wide : styles.narrow;

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}]}>
            <Header title={title} subtitle={subtitle} actions={actions} onBack={isRoot ? undefined : () => navigation.goBack()} style={widthStyle} />
            {isScrollable ? (
                <ScrollView
                    tabIndex={0}
                    ref={scrollViewRef}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.scrollContent, !footer && {paddingBottom: insets.bottom}]}>
                    <Entrance style={[widthStyle, styles.content]}>{children}</Entrance>
                </ScrollView>
            ) : (
                <View style={[styles.fill, widthStyle]}>{children}</View>
            )}
            {footer && <View style={[widthStyle, styles.footer, {marginBottom: insets.bottom}]}>{footer}</View>}
        </KeyboardAvoidingView>
    );
};
