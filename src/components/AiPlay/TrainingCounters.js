import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useHasLargeText} from '../../hooks/useHasLargeText.js';
import {selectAiPlay} from '../../reducers/aiPlay.js';
import {SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.md},
    counter: {flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
    count: {fontVariant: ['tabular-nums']},
    caption: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    label: {flexShrink: 1},
});

const Counter = ({icon, label, count}) => {
    const hasLargeText = useHasLargeText();

    return (
        <Card accessible role="group" aria-label={`${label}: ${count}`} style={styles.counter}>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.count}>
                {count.toLocaleString('en')}
            </Text>
            <View style={styles.caption}>
                {!hasLargeText && <Icon name={icon} size={16} color="secondAccent" />}
                <Text variant="caption" color="muted" style={styles.label}>
                    {label}
                </Text>
            </View>
        </Card>
    );
};

export const TrainingCounters = () => {
    const {stepCount, placeCount} = useSelector(selectAiPlay);

    return (
        <View style={styles.row}>
            <Counter icon="brain" label="Training steps" count={stepCount} />
            <Counter icon="map-marker-outline" label="Places found" count={placeCount} />
        </View>
    );
};
