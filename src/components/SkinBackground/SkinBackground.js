import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {BEZEL_COLOR, getSkin} from '../../lib/controls/skins.js';
import {TextureLayers} from '../SkinArt/TextureLayers.js';

const styles = StyleSheet.create({
    background: {pointerEvents: 'none'},
    bezel: {backgroundColor: BEZEL_COLOR},
    portraitBezel: {borderBottomLeftRadius: 24, borderBottomRightRadius: 24},
});

/** The skin's material, and the dark bezel that the picture sits on. */
export const SkinBackground = memo(({layout, skinId, textureScale = 1}) => (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%">
            <G transform={`scale(${textureScale})`}>
                <TextureLayers skin={getSkin(skinId)} width={layout.width / textureScale} height={layout.height / textureScale} />
            </G>
        </Svg>
        <View style={[getFrameStyle(layout.bezelRect), styles.bezel, layout.orientation === 'portrait' && styles.portraitBezel]} />
    </View>
));
