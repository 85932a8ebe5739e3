import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {PaperStrip, getPaperHeight} from './PaperStrip.js';

const HOUSING_HEIGHT = 32;
const SLOT_HEIGHT = 10;

// The motor advances the paper a few rows at a time.
const ROWS_PER_STEP = 4;
const STEP_DURATION_MS = 50;
const MAX_FEED_DURATION_MS = 3000;

const createStyles = (colors) => ({
    printer: {alignItems: 'center'},
    housing: {
        height: HOUSING_HEIGHT,
        justifyContent: 'center',
        paddingHorizontal: SPACING.md,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.card,
        backgroundColor: colors.raised,
    },
    slot: {height: SLOT_HEIGHT, borderRadius: RADIUS.pill, backgroundColor: colors.scrim},
    outlet: {marginTop: -HOUSING_HEIGHT / 2, overflow: 'hidden'},
    slotShadow: {position: 'absolute', top: -SLOT_HEIGHT, width: '100%', height: SLOT_HEIGHT, boxShadow: `0 1px 8px 2px ${colors.scrim}`},
});

/** Feeds a print out of the printer's slot when it mounts. */
export const PaperFeed = ({printOut, paperWidth}) => {
    const {styles} = useAppTheme(createStyles);
    const progress = useSharedValue(0);
    const paperHeight = getPaperHeight(printOut.rowCount, paperWidth);
    const stepCount = printOut.rowCount / ROWS_PER_STEP;
    const feedStyle = useAnimatedStyle(() => ({transform: [{translateY: (progress.get() - 1) * paperHeight}]}));

    useEffect(() => {
        const duration = Math.min(stepCount * STEP_DURATION_MS, MAX_FEED_DURATION_MS);

        progress.set(withTiming(1, {duration, easing: Easing.steps(stepCount), reduceMotion: ReduceMotion.System}));
    }, [progress, stepCount]);

    return (
        <View style={styles.printer}>
            <View style={styles.housing}>
                <View style={[styles.slot, {width: paperWidth + SPACING.lg}]} />
            </View>
            <View style={styles.outlet}>
                <Animated.View style={feedStyle}>
                    <PaperStrip printOut={printOut} width={paperWidth} label="Printed strip" />
                </Animated.View>
                <View style={styles.slotShadow} />
            </View>
        </View>
    );
};
