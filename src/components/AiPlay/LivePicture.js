import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {PictureOutlet} from '../StageScreen/PictureOutlet.js';

export const FRAME_WIDTH = SPACING.xs;

const createStyles = (colors) => ({
    frame: {alignSelf: 'center', borderWidth: FRAME_WIDTH, borderColor: colors.line, borderRadius: RADIUS.small},
    activeFrame: {borderColor: colors.secondAccent},
});

export const LivePicture = ({size, isActive, screenRef}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={[styles.frame, isActive && styles.activeFrame]}>
            <PictureOutlet size={size} label={isActive ? 'The AI playing a copy of your game' : 'Your game, paused'} screenRef={screenRef} />
        </View>
    );
};
