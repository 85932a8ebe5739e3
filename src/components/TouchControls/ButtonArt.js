import {memo} from 'react';
import {interpolate, useAnimatedStyle} from 'react-native-reanimated';
import {CONTROL_DEFINITIONS} from '../../lib/controls/controlDefinitions.js';
import {ControlCanvas} from '../SkinArt/ControlCanvas.js';
import {ControlLabel} from '../SkinArt/ControlLabel.js';
import {ShapeLayers} from '../SkinArt/ShapeLayers.js';
import {usePressProgress} from './usePressProgress.js';

const getPressTransform = ({travel, scaleX, scaleY, rotation}, progress) => {
    'worklet';

    return [
        {translateY: travel * progress},
        {scaleX: interpolate(progress, [0, 1], [1, scaleX])},
        {scaleY: interpolate(progress, [0, 1], [1, scaleY])},
        {rotate: `${rotation * progress}deg`},
    ];
};

/** A button that animates from the shared value `heldMask`, so a press renders nothing. `activeText` highlights it and replaces its label. */
export const ButtonArt = memo(({control, skin, heldMask, activeText}) => {
    const definition = CONTROL_DEFINITIONS[control.id];
    const {shape, base, cap, pressed, labelColor} = activeText ? {...skin.key, ...skin.activeKey} : skin[definition.part];
    const {press} = skin;
    const progress = usePressProgress(heldMask, definition.mask, press.release);
    const capStyle = useAnimatedStyle(() => ({transform: getPressTransform(press, progress.get())}));
    const pressedStyle = useAnimatedStyle(() => ({opacity: Math.max(progress.get(), 0), transform: getPressTransform(press, progress.get())}));

    return (
        <>
            <ControlCanvas control={control}>
                <ShapeLayers layers={base} shape={shape} size={definition} />
            </ControlCanvas>
            <ControlCanvas control={control} style={capStyle}>
                <ShapeLayers layers={cap} shape={shape} size={definition} />
                <ControlLabel definition={definition} text={activeText} color={labelColor} isPixelated={skin.isPixelated} />
            </ControlCanvas>
            <ControlCanvas control={control} style={pressedStyle}>
                <ShapeLayers layers={pressed} shape={shape} size={definition} />
                <ControlLabel definition={definition} text={activeText} color={press.labelColor ?? labelColor} isPixelated={skin.isPixelated} />
            </ControlCanvas>
        </>
    );
});
