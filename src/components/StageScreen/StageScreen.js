import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({
    fill: {flex: 1},
    row: {flexDirection: 'row'},
    stage: {justifyContent: 'center', gap: SPACING.md, paddingHorizontal: SPACING.edge, paddingBottom: SPACING.md},
    sidePanel: {marginLeft: -SPACING.edge, paddingTop: SPACING.md},
    content: {flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.edge},
    footer: {paddingHorizontal: SPACING.edge, paddingVertical: SPACING.md},
});

/**
 * A screen with no background, through which the Player's picture shows. `stage` holds a `PictureOutlet` and never scrolls.
 * The children scroll below it, or beside it in landscape, where the stage is `stageWidth` wide.
 */
export const StageScreen = ({ref, header, stage, stageWidth, footer, children}) => {
    const {isLandscape} = useWindowClass();
    const insets = useSafeAreaInsets();
    const safeAreaPadding = {paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom, paddingLeft: insets.left};

    return (
        <View ref={ref} collapsable={false} style={[styles.fill, isLandscape && styles.row, safeAreaPadding]}>
            <View style={isLandscape && {width: stageWidth}}>
                {header}
                <View style={[styles.stage, isLandscape && styles.fill]}>{stage}</View>
            </View>
            <View style={[styles.fill, isLandscape && styles.sidePanel]}>
                <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
                    {children}
                </ScrollView>
                <View style={styles.footer}>{footer}</View>
            </View>
        </View>
    );
};
