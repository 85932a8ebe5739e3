import {CONTROL_DEFINITIONS} from '../../lib/controls/controlDefinitions.js';
import {ControlLabel} from './ControlLabel.js';
import {ShapeLayers} from './ShapeLayers.js';

/** The art of a control that is not pressed, at its 100% size. */
export const RestingControl = ({controlId, skin}) => {
    const definition = CONTROL_DEFINITIONS[controlId];
    const {shape, base, cap, knob = [], labelColor} = skin[definition.part];

    return (
        <>
            <ShapeLayers layers={[...base, ...cap, ...knob]} shape={shape} size={definition} />
            <ControlLabel definition={definition} color={labelColor} isPixelated={skin.isPixelated} />
        </>
    );
};
