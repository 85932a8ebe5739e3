import {StyleSheet, View} from 'react-native';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {SPACING} from '../../theme/tokens.js';
import {Text} from '../Text/Text.js';
import {HowItLearns} from './HowItLearns.js';
import {RewardGraph} from './RewardGraph.js';
import {TrainingCounters} from './TrainingCounters.js';

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.md, marginVertical: 'auto'},
    column: {flex: 1, gap: SPACING.md},
});

export const TrainingFigures = () => {
    const {isTablet, isLandscape} = useWindowClass();

    if (isTablet && !isLandscape) {
        return (
            <View style={styles.row}>
                <View style={styles.column}>
                    <TrainingCounters />
                    <HowItLearns />
                </View>
                <View style={styles.column}>
                    <RewardGraph />
                </View>
            </View>
        );
    }

    return (
        <>
            <TrainingCounters />
            <RewardGraph />
            {isTablet ? (
                <HowItLearns />
            ) : (
                <Text variant="caption" color="muted">
                    A small neural network learns to explore, not to win. It plays a copy of your game, so your saves stay untouched.
                </Text>
            )}
        </>
    );
};
