// An input id is `button<index>`, or `axis<index>` followed by `-` or `+`. Indexes are those of the Gamepad API's standard mapping.
export const DPAD_INPUTS = Object.freeze({up: 'button12', down: 'button13', left: 'button14', right: 'button15'});
export const STICK_INPUTS = Object.freeze({up: 'axis1-', down: 'axis1+', left: 'axis0-', right: 'axis0+'});

/** An axis releases nearer to its center than it presses, so a stick held at the threshold does not chatter. */
const AXIS_THRESHOLD = {press: 0.5, release: 0.4};
const STICK_AXIS_COUNT = 2;

/** A hat switch is one axis with eight positions from -1 to 1, clockwise from Up. It rests outside that range. */
const HAT_POSITIONS = [['up'], ['up', 'right'], ['right'], ['down', 'right'], ['down'], ['down', 'left'], ['left'], ['up', 'left']];
const HAT_REST_THRESHOLD = 1.1;

const readHat = (value) => (HAT_POSITIONS[Math.round(((value + 1) / 2) * (HAT_POSITIONS.length - 1))] ?? []).map((direction) => DPAD_INPUTS[direction]);

/** Returns a function that lists the held input ids of one pad, whose axes read `initialAxes` when it connected. */
export const createInputReader = (initialAxes) => {
    const hatAxes = new Set();
    let heldInputs = [];

    const readAxis = (value, index) => {
        const deflection = Math.abs(value);
        const inputId = `axis${index}${value < 0 ? '-' : '+'}`;

        if (deflection > HAT_REST_THRESHOLD) {
            hatAxes.add(index);
        }

        if (hatAxes.has(index)) {
            return readHat(value);
        }

        // A generic pad's trigger is an axis that rests at -1, which is not a press.
        const isRestingTrigger = index >= STICK_AXIS_COUNT && initialAxes[index] === -1 && value < 0;
        const threshold = heldInputs.includes(inputId) ? AXIS_THRESHOLD.release : AXIS_THRESHOLD.press;

        return !isRestingTrigger && deflection > threshold ? [inputId] : [];
    };

    return ({buttons, axes}) => {
        heldInputs = [...buttons.flatMap(({pressed}, index) => (pressed ? [`button${index}`] : [])), ...axes.flatMap(readAxis)];

        return heldInputs;
    };
};
