import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../lib/text/formatNumber.js';
import {describeLinkQuality} from '../../lib/watch/describeWatch.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Text} from '../Text/Text.js';

const PLACEHOLDER = '–';

const styles = StyleSheet.create({
    card: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md},
    statistic: {flexGrow: 1, minWidth: '30%', alignItems: 'center'},
});

const Statistic = ({label, value, detail, color}) => (
    <View accessible role="group" aria-label={`${label}: ${value}, ${detail}`} style={styles.statistic}>
        <Text variant="strong" color={color}>
            {value}
        </Text>
        <Text variant="caption" color="muted">
            {detail}
        </Text>
    </View>
);

export const StreamStatistics = ({report: {frameRate, roundTripMs, picture}}) => {
    const quality = describeLinkQuality(roundTripMs);

    return (
        <Card style={styles.card}>
            <Statistic label="Frame rate" value={`${frameRate ?? PLACEHOLDER} fps`} detail={frameRate === 0 ? 'still picture' : 'on the watch'} />
            <Statistic label="Link quality" value={quality.label} detail={`${roundTripMs} ms delay`} color={quality.color} />
            <Statistic
                label="Picture"
                value={picture ? `${picture.width} × ${picture.height}` : PLACEHOLDER}
                detail={picture ? formatCount(picture.colorCount, 'colour') : `${PLACEHOLDER} colours`}
            />
        </Card>
    );
};
