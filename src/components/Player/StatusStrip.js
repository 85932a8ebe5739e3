import {StyleSheet, View} from 'react-native';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {SESSION_STATE} from '../../session/sessionState.js';
import {SPACING} from '../../theme/tokens.js';
import {LinkIndicator} from '../LinkPlay/LinkIndicator.js';
import {WatchIndicator} from '../WatchPlay/WatchIndicator.js';
import {RewindIndicator} from './RewindIndicator.js';
import {SpeedIndicator} from './SpeedIndicator.js';

const styles = StyleSheet.create({
    strip: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, paddingHorizontal: SPACING.lg, pointerEvents: 'none'},
});

/** The indicators in `statusRect`, under the picture. */
export const StatusStrip = ({statusRect, state, speed}) => (
    <View style={[getFrameStyle(statusRect), styles.strip]}>
        {state === SESSION_STATE.FAST_FORWARD && <SpeedIndicator key={speed} speed={speed} />}
        <RewindIndicator isVisible={state === SESSION_STATE.REWINDING} />
        <LinkIndicator />
        <WatchIndicator />
    </View>
);
