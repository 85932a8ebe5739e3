import {G, Path, Text} from 'react-native-svg';
import {createPixelTextPath, getIconPath} from '../../lib/controls/art/glyphs.js';
import {DPAD_DIRECTIONS} from '../../lib/controls/controlDefinitions.js';
import {FONT} from '../../theme/tokens.js';

const ARROW_DISTANCE = 54;

/** Half the height of a capital, as a fraction of the font size. */
const BASELINE_OFFSET = 0.35;

const Caption = ({text, fontSize, color, isPixelated}) =>
    isPixelated ? (
        <Path d={createPixelTextPath([...text], Math.round(fontSize / 5.5))} fill={color} />
    ) : (
        <Text y={fontSize * BASELINE_OFFSET} fill={color} fontFamily={FONT.bold} fontSize={fontSize} textAnchor="middle">
            {text}
        </Text>
    );

const Marking = ({definition, text, color, isPixelated}) => {
    if (definition.part === 'dpad') {
        return DPAD_DIRECTIONS.map(({rotation}) => (
            <Path key={rotation} d={getIconPath('arrow', isPixelated)} fill={color} transform={`rotate(${rotation}) translate(0 ${-ARROW_DISTANCE})`} />
        ));
    }

    if (definition.icon && !text) {
        return <Path d={getIconPath(definition.icon, isPixelated)} fill={color} />;
    }

    return <Caption text={text ?? definition.label.toUpperCase()} fontSize={definition.fontSize} color={color} isPixelated={isPixelated} />;
};

/** The arrows, icon or letters on a control. `text` replaces them. */
export const ControlLabel = ({definition, ...markingProps}) => (
    <G transform={`translate(${definition.width / 2} ${definition.height / 2})`}>
        <Marking definition={definition} {...markingProps} />
    </G>
);
