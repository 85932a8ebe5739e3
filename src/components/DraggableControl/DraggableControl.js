import {useEffect} from 'react';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {CONTROL_DEFINITIONS, DPAD_DIRECTIONS, getTargetRect} from '../../lib/controls/controlDefinitions.js';
import {RADIUS} from '../../theme/tokens.js';
import {ControlCanvas} from '../SkinArt/ControlCanvas.js';
import {RestingControl} from '../SkinArt/RestingControl.js';

const DRAGGED_SCALE = 1.08;
const SETTLE_ANIMATION = {duration: 140};

/** A screen reader moves a control in steps of this many points. */
const MOVE_STEP = 16;
const MOVE_ACTIONS = DPAD_DIRECTIONS.map(({label}) => ({name: label, label: `Move ${label.toLowerCase()}`}));

const createStyles = (colors) => ({
    frame: {
        position: 'absolute',
        left: 0,
        top: 0,
        borderRadius: RADIUS.small,
        outlineWidth: 1,
        outlineStyle: 'dashed',
        outlineColor: colors.accent,
    },
});

/** Follows the finger, reports `onDrop(offset)`, and then settles wherever the next `control` is. */
export const DraggableControl = ({control, skin, onDrop}) => {
    const {styles} = useAppTheme(createStyles);
    const {x, y, width, height} = getTargetRect(control);
    const translateX = useSharedValue(x);
    const translateY = useSharedValue(y);
    const isDragging = useSharedValue(false);

    // It depends on `control` itself, because a refused drop leaves x and y unchanged and must still move back.
    useEffect(() => {
        const target = getTargetRect(control);

        translateX.set(withTiming(target.x, SETTLE_ANIMATION));
        translateY.set(withTiming(target.y, SETTLE_ANIMATION));
    }, [control, translateX, translateY]);

    const gesture = usePanGesture({
        minDistance: 0,
        onUpdate: ({translationX, translationY}) => {
            'worklet';
            isDragging.set(true);
            translateX.set(x + translationX);
            translateY.set(y + translationY);
        },
        onDeactivate: ({translationX, translationY}) => {
            'worklet';
            isDragging.set(false);
            scheduleOnRN(onDrop, {x: translationX, y: translationY});
        },
    });

    const dragStyle = useAnimatedStyle(() => ({
        zIndex: isDragging.get() ? 1 : 0,
        transform: [{translateX: translateX.get()}, {translateY: translateY.get()}, {scale: isDragging.get() ? DRAGGED_SCALE : 1}],
    }));

    const moveByStep = ({nativeEvent}) => {
        const {column, row} = DPAD_DIRECTIONS.find(({label}) => label === nativeEvent.actionName);

        onDrop({x: (column - 1) * MOVE_STEP, y: (row - 1) * MOVE_STEP});
    };

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View
                accessible
                role="button"
                aria-label={`Move ${CONTROL_DEFINITIONS[control.id].label}`}
                accessibilityActions={MOVE_ACTIONS}
                onAccessibilityAction={moveByStep}
                style={[styles.frame, {width, height}, dragStyle]}>
                <ControlCanvas control={{...control, x: control.x - x, y: control.y - y}}>
                    <RestingControl controlId={control.id} skin={skin} />
                </ControlCanvas>
            </Animated.View>
        </GestureDetector>
    );
};
