import {memo} from 'react';
import {useAnimatedStyle, useDerivedValue} from 'react-native-reanimated';
import {G} from 'react-native-svg';
import {BUTTON} from '../../lib/controls/buttons.js';
import {CONTROL_DEFINITIONS, DPAD_DIRECTIONS} from '../../lib/controls/controlDefinitions.js';
import {ControlCanvas} from '../SkinArt/ControlCanvas.js';
import {ControlLabel} from '../SkinArt/ControlLabel.js';
import {ShapeLayers} from '../SkinArt/ShapeLayers.js';
import {usePressProgress} from './usePressProgress.js';

const DPAD = CONTROL_DEFINITIONS.dpad;

/** How far a stick's knob leans, as a fraction of the D-pad's width. */
const KNOB_TRAVEL = 0.13;

const getTiltTransform = (tilt, distance) => {
    'worklet';

    return [{translateX: tilt.x * distance}, {translateY: tilt.y * distance}];
};

const PressedArm = ({control, skin, direction, heldMask, tilt}) => {
    const {travel, release} = skin.press;
    const progress = usePressProgress(heldMask, direction.mask, release);
    const style = useAnimatedStyle(() => ({opacity: Math.max(progress.get(), 0), transform: getTiltTransform(tilt.get(), travel)}));

    return (
        <ControlCanvas control={control} style={style}>
            <G transform={`rotate(${direction.rotation} ${DPAD.width / 2} ${DPAD.height / 2})`}>
                <ShapeLayers layers={skin.dpad.pressed} shape={skin.dpad.shape} size={DPAD} />
            </G>
        </ControlCanvas>
    );
};

/** A D-pad that leans toward the directions in the shared value `heldMask`. */
export const DpadArt = memo(({control, skin, heldMask}) => {
    const {shape, base, cap, knob, labelColor} = skin.dpad;
    const {travel, release} = skin.press;
    const knobTravel = control.width * KNOB_TRAVEL;
    const up = usePressProgress(heldMask, BUTTON.UP, release);
    const down = usePressProgress(heldMask, BUTTON.DOWN, release);
    const left = usePressProgress(heldMask, BUTTON.LEFT, release);
    const right = usePressProgress(heldMask, BUTTON.RIGHT, release);
    const tilt = useDerivedValue(() => ({x: right.get() - left.get(), y: down.get() - up.get()}));
    const capStyle = useAnimatedStyle(() => ({transform: getTiltTransform(tilt.get(), travel)}));
    const knobStyle = useAnimatedStyle(() => ({transform: getTiltTransform(tilt.get(), knobTravel)}));

    return (
        <>
            <ControlCanvas control={control}>
                <ShapeLayers layers={base} shape={shape} size={DPAD} />
            </ControlCanvas>
            <ControlCanvas control={control} style={capStyle}>
                <ShapeLayers layers={cap} shape={shape} size={DPAD} />
            </ControlCanvas>
            {DPAD_DIRECTIONS.map((direction) => (
                <PressedArm key={direction.label} control={control} skin={skin} direction={direction} heldMask={heldMask} tilt={tilt} />
            ))}
            <ControlCanvas control={control} style={capStyle}>
                <ControlLabel definition={DPAD} color={labelColor} isPixelated={skin.isPixelated} />
            </ControlCanvas>
            {knob && (
                <ControlCanvas control={control} style={knobStyle}>
                    <ShapeLayers layers={knob} shape={shape} size={DPAD} />
                </ControlCanvas>
            )}
        </>
    );
});
