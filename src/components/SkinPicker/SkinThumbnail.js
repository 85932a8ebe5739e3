import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G} from 'react-native-svg';
import {RestingControl} from '../SkinArt/RestingControl.js';
import {TextureLayers} from '../SkinArt/TextureLayers.js';

const CANVAS_SIZE = 270;
const CONTROL_POSITIONS = {dpad: {x: 18, y: 20}, a: {x: 182, y: 118}, b: {x: 124, y: 182}};

const styles = StyleSheet.create({thumbnail: {aspectRatio: 1}});

export const SkinThumbnail = memo(({skin}) => (
    <View style={styles.thumbnail}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
            <TextureLayers skin={skin} width={CANVAS_SIZE} height={CANVAS_SIZE} />
            {Object.entries(CONTROL_POSITIONS).map(([controlId, {x, y}]) => (
                <G key={controlId} transform={`translate(${x} ${y})`}>
                    <RestingControl controlId={controlId} skin={skin} />
                </G>
            ))}
        </Svg>
    </View>
));
