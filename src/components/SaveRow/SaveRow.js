import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {CaptionedTitle} from '../CaptionedTitle/CaptionedTitle.js';
import {Screenshot} from '../Screenshot/Screenshot.js';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
    screenshot: {width: 84, borderRadius: RADIUS.small},
    texts: {flex: 1, gap: 2},
});

/** A state in a list: its screenshot, two lines of text, and its children as the action. */
export const SaveRow = ({system, screenshotPath, title, description, children}) => (
    <View style={styles.row}>
        <Screenshot system={system} path={screenshotPath} style={styles.screenshot} />
        <CaptionedTitle title={title} caption={description} style={styles.texts} />
        {children}
    </View>
);
