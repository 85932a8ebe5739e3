import {StyleSheet, View} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SPACING} from '../../theme/tokens.js';
import {Screen} from '../Screen/Screen.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    stack: {gap: SPACING.xl},
    row: {flexDirection: 'row', alignItems: 'flex-start'},
    centered: {flexGrow: 1, justifyContent: 'center'},
    centeredRow: {alignItems: 'center'},
    column: {flex: 1},
    summary: {gap: SPACING.lg},
    texts: {gap: SPACING.xs},
});

/**
 * A screen about a connection: an `illustration` above its `status`, `{title, message}`, and then the children.
 * `actions` are the footer in portrait, and head the second column in landscape.
 */
export const StatusScreen = ({title, subtitle, illustration, status, actions, children}) => {
    const {isLandscape, isTablet} = useWindowClass();

    return (
        <Screen title={title} subtitle={subtitle} isWide={isLandscape} footer={!isLandscape && actions}>
            <View style={[styles.stack, isLandscape && styles.row, isTablet && styles.centered, isTablet && isLandscape && styles.centeredRow]}>
                <View style={[styles.summary, isLandscape && styles.column]}>
                    {illustration}
                    <View role="status" aria-live="polite" style={styles.texts}>
                        <Text role="heading" aria-level={2} variant="title" align="center">
                            {status.title}
                        </Text>
                        <Text color="muted" align="center">
                            {status.message}
                        </Text>
                    </View>
                </View>
                <View style={[styles.stack, isLandscape && styles.column]}>
                    {isLandscape && actions}
                    {children}
                </View>
            </View>
        </Screen>
    );
};
