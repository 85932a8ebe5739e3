import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useControlLayout} from '../../hooks/useControlLayout.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {createPreviewLayout} from '../../lib/controls/previewLayout.js';
import {PROFILE_RANGES} from '../../lib/controls/profile.js';
import {RADIUS} from '../../theme/tokens.js';
import {SkinBackground} from '../SkinBackground/SkinBackground.js';
import {TouchControls} from '../TouchControls/TouchControls.js';

const LARGEST_BUTTONS = {buttonScale: PROFILE_RANGES.buttonScale.max};

const createStyles = (colors) => ({
    container: {alignItems: 'center', justifyContent: 'center'},
    device: {position: 'absolute', borderRadius: RADIUS.card, overflow: 'hidden', outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.line},
    picture: {backgroundColor: colors.surface},
});

/** The player's controls, scaled to fit the size that `style` gives. They can be pressed. */
export const ControlsPreview = ({system, style}) => {
    const {styles} = useAppTheme(createStyles);
    const [size, setSize] = useState(null);
    const {layout, profile} = useControlLayout(system);
    const {layout: largestLayout} = useControlLayout(system, LARGEST_BUTTONS);
    // Portrait crops the picture away. The crop fits the largest buttons, so the scale holds still while the size slider moves.
    const cropTop = layout.orientation === 'portrait' ? Math.min(layout.controlArea.y, largestLayout.controlArea.y) : 0;
    const previewLayout = useMemo(() => (size?.width > 0 && size.height > 0 ? createPreviewLayout(layout, cropTop, size) : null), [layout, cropTop, size]);

    return (
        <View role="group" aria-label="Preview" style={[styles.container, style]} onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
            {previewLayout && (
                <View style={[styles.device, {width: previewLayout.width, height: previewLayout.height}]}>
                    <SkinBackground layout={previewLayout} skinId={profile.skinId} textureScale={previewLayout.scale} />
                    <View style={[getFrameStyle(previewLayout.pictureRect), styles.picture]} />
                    <TouchControls layout={previewLayout} profile={profile} />
                </View>
            )}
        </View>
    );
};
