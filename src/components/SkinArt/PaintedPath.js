import {useId} from 'react';
import {Defs, LinearGradient, Path, RadialGradient, Stop} from 'react-native-svg';

const GRADIENT_COMPONENTS = {linear: LinearGradient, radial: RadialGradient};

const isGradient = (paint) => typeof paint === 'object';

const resolvePaint = (paint, gradientId) => (isGradient(paint) ? `url(#${gradientId})` : paint);

const GradientDefinition = ({id, gradient}) => {
    const Gradient = GRADIENT_COMPONENTS[gradient.kind];

    return (
        <Defs>
            <Gradient id={id} {...gradient.geometry}>
                {gradient.stops.map(([offset, color, opacity = 1]) => (
                    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
                ))}
            </Gradient>
        </Defs>
    );
};

/** A path whose `fill` and `stroke` are each a color or a gradient from `art/paints.js`. */
export const PaintedPath = ({fill = 'none', stroke = 'none', opacity = 1, ...pathProps}) => {
    const fillId = useId();
    const strokeId = useId();

    return (
        <>
            {isGradient(fill) && <GradientDefinition id={fillId} gradient={fill} />}
            {isGradient(stroke) && <GradientDefinition id={strokeId} gradient={stroke} />}
            <Path {...pathProps} fill={resolvePaint(fill, fillId)} stroke={resolvePaint(stroke, strokeId)} opacity={opacity} />
        </>
    );
};
