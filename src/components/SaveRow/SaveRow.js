import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Screenshot} from '../Screenshot/Screenshot.js';
import {TitleWithAction} from '../TitleWithAction/TitleWithAction.js';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md},
    screenshot: {width: 84, borderRadius: RADIUS.small},
});

/** A state in a list: its screenshot, two lines of text, and its children as the action. */
export const SaveRow = ({system, screenshotPath, title, description, children}) => (
    <View style={styles.row}>
        <Screenshot system={system} path={screenshotPath} style={styles.screenshot} />
        <TitleWithAction title={title} caption={description}>
            {children}
        </TitleWithAction>
    </View>
);
