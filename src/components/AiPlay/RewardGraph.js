import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useSelector} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {formatCompactCount} from '../../lib/ai/formatCompactCount.js';
import {selectAiPlay} from '../../reducers/aiPlay.js';
import {FONT, SPACING} from '../../theme/tokens.js';
import {Card} from '../Card/Card.js';
import {Heading} from '../Heading/Heading.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';

// The chart gives each of these four labels, which fit the shortest plot. The last is the most that 100 steps can earn.
const AXIS_MAXIMUMS = [15, 30, 60, 150];

const styles = StyleSheet.create({
    card: {flexGrow: 1, paddingTop: SPACING.md},
    titles: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.md},
    plot: {flexGrow: 1, minHeight: 104},
    empty: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, padding: SPACING.md},
});

const createChartTheme = (colors) => ({
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.line,
    axis: colors.line,
    text: colors.text,
    mutedText: colors.muted,
    series: [colors.accent],
    typography: {fontFamily: FONT.regular},
});

// Points are only ever added or merged, so equal ends mean an equal graph.
const hasSamePoints = (first, second) => first.length === second.length && first.at(-1)?.stepCount === second.at(-1)?.stepCount;

const RewardChart = ({points, size}) => {
    const {colors} = useAppTheme();
    const axisMaximum = AXIS_MAXIMUMS.find((maximum) => points.every(({reward}) => reward <= maximum));

    return (
        <View style={StyleSheet.absoluteFill}>
            <LineChart
                data={points}
                xKey="stepCount"
                yKey="reward"
                width={size.width}
                height={size.height}
                theme={createChartTheme(colors)}
                curve="monotone"
                area
                showDots={false}
                showHorizontalGridLines
                legend={false}
                yDomain={{min: 0, max: axisMaximum}}
                formatXLabel={formatCompactCount}
                accessibilityLabel={`Reward graph, from ${Math.round(points[0].reward)} at first to ${Math.round(points.at(-1).reward)} now`}
            />
        </View>
    );
};

// Memoized, so that Stop does not wait for the chart to render.
export const RewardGraph = memo(() => {
    const points = useSelector((state) => selectAiPlay(state).rewardPoints, hasSamePoints);
    const [plotSize, setPlotSize] = useState(null);

    return (
        <Card style={styles.card}>
            <View style={styles.titles}>
                <Heading>Reward</Heading>
                <Text variant="caption" color="muted">
                    per 100 steps
                </Text>
            </View>
            <View style={styles.plot} onLayout={({nativeEvent}) => setPlotSize(nativeEvent.layout)}>
                {points.length >= 2 ? (
                    plotSize && <RewardChart points={points} size={plotSize} />
                ) : (
                    <View style={styles.empty}>
                        <Icon name="chart-line" color="muted" />
                        <Text variant="caption" color="muted" align="center">
                            The AI earns reward for exploring. Its graph appears a few seconds after you press Start.
                        </Text>
                    </View>
                )}
            </View>
        </Card>
    );
});
