import {View} from 'react-native';
import {COMMAND} from '../../lib/controls/buttons.js';
import {CONTROL_DEFINITIONS, DPAD_DIRECTIONS, getTargetRect} from '../../lib/controls/controlDefinitions.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';

const PRESS_ACTIONS = [{name: 'activate'}];
const FAST_FORWARD_ACTIONS = [...PRESS_ACTIONS, {name: 'longpress', label: 'Choose speed'}];

const listTargets = (control) => {
    if (control.id !== 'dpad') {
        return [{...CONTROL_DEFINITIONS[control.id], rect: getTargetRect(control)}];
    }

    const cellSize = control.width / 3;

    return DPAD_DIRECTIONS.map((direction) => ({
        ...direction,
        rect: {x: control.x + direction.column * cellSize, y: control.y + direction.row * cellSize, width: cellSize, height: cellSize},
    }));
};

/** One invisible element for each button, for screen readers. Touches are handled by the gesture around them. */
export const AccessibleTargets = ({controls, speed, isDisabled, onActivate, onFastForwardLongPress}) =>
    controls.flatMap(listTargets).map(({label, mask, rect}) => {
        const isFastForward = mask === COMMAND.FAST_FORWARD;
        const handleAction = ({nativeEvent}) => (nativeEvent.actionName === 'longpress' ? onFastForwardLongPress?.() : onActivate(mask));

        return (
            <View
                key={label}
                accessible
                role="button"
                aria-label={label}
                aria-disabled={isDisabled}
                accessibilityHint={isFastForward ? `The speed is ${speed}×` : undefined}
                accessibilityActions={isFastForward ? FAST_FORWARD_ACTIONS : PRESS_ACTIONS}
                onAccessibilityAction={isDisabled ? undefined : handleAction}
                onAccessibilityTap={isDisabled ? undefined : () => onActivate(mask)}
                style={getFrameStyle(rect)}
            />
        );
    });
