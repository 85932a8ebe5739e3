import Animated from 'react-native-reanimated';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import {CONTROL_DEFINITIONS} from '../../lib/controls/controlDefinitions.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';

/** Room around a control for its shadow, well or glow. */
const ART_MARGIN = 12;

const styles = StyleSheet.create({
    canvas: {pointerEvents: 'none'},
});

/** A drawing surface over `control`. Children draw in the control's 100% size, and `style` may be animated. */
export const ControlCanvas = ({control, style, children}) => {
    const {width, height} = CONTROL_DEFINITIONS[control.id];
    const margin = (ART_MARGIN * control.width) / width;
    const frame = {x: control.x - margin, y: control.y - margin, width: control.width + 2 * margin, height: control.height + 2 * margin};

    return (
        <Animated.View aria-hidden style={[getFrameStyle(frame), styles.canvas, style]}>
            <Svg width="100%" height="100%" viewBox={`${-ART_MARGIN} ${-ART_MARGIN} ${width + 2 * ART_MARGIN} ${height + 2 * ART_MARGIN}`}>
                {children}
            </Svg>
        </Animated.View>
    );
};
