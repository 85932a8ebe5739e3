import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useControlLayout} from '../../hooks/useControlLayout.js';
import {createShapePath} from '../../lib/controls/art/shapes.js';
import {CONTROL_DEFINITIONS} from '../../lib/controls/controlDefinitions.js';
import {SPACING} from '../../theme/tokens.js';

const styles = StyleSheet.create({
    portrait: {height: 108, padding: SPACING.sm},
    landscape: {height: 72, padding: SPACING.sm},
});

const createControlPath = (control) => createShapePath(control.id === 'dpad' ? {kind: 'cross', armWidth: control.width / 3} : {kind: 'pill'}, control);

/** A miniature of the layout `layoutId` as it comes out on this device. */
export const LayoutDiagram = ({layoutId, system}) => {
    const {colors} = useAppTheme();
    const profileOverrides = useMemo(() => ({layout: layoutId}), [layoutId]);
    const {width, height, orientation, pictureRect, controls} = useControlLayout(system, profileOverrides).layout;

    return (
        <View style={styles[orientation]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
                <Rect width={width} height={height} rx={44} fill={colors.background} />
                <Rect {...pictureRect} fill={colors.line} />
                {controls.map((control) => (
                    <Path
                        key={control.id}
                        d={createControlPath(control)}
                        transform={`translate(${control.x} ${control.y})`}
                        fill={CONTROL_DEFINITIONS[control.id].isRound ? colors.accent : colors.muted}
                    />
                ))}
            </Svg>
        </View>
    );
};
