import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SPACING} from '../../theme/tokens.js';
import {CaptionedTitle} from '../CaptionedTitle/CaptionedTitle.js';

const MIN_TEXT_WIDTH = 108;

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs},
    texts: {flexGrow: 1, flexShrink: 1, gap: 2},
});

/** Fills a row with a `CaptionedTitle`, and its children as the action. The action wraps below the text before it would break a word. */
export const TitleWithAction = ({children, ...titleProps}) => {
    const {fontScale} = useWindowDimensions();

    return (
        <View style={styles.row}>
            <CaptionedTitle {...titleProps} style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]} />
            {children}
        </View>
    );
};
