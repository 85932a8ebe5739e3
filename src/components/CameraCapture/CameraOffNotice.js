import {useState} from 'react';
import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {CAMERA_FRAME_SIZE} from '../../interfaces/camera.js';
import {SCREEN_SIZES} from '../../interfaces/core.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Entrance} from '../Entrance/Entrance.js';
import {Icon} from '../Icon/Icon.js';
import {StatusChip} from '../StatusChip/StatusChip.js';

const createStyles = (colors) => ({
    picture: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none'},
    grayFrame: {
        width: `${(100 * CAMERA_FRAME_SIZE.width) / SCREEN_SIZES.gb.width}%`,
        minHeight: `${(100 * CAMERA_FRAME_SIZE.height) / SCREEN_SIZES.gb.height}%`,
        padding: SPACING.sm,
        backgroundColor: colors.cameraOff,
    },
    iconArea: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});

/**
 * Covers the game's viewfinder, whose own gray takes the tint of the screen palette, and says why the camera is off.
 * The chip hides it, for a player who carries on without a camera.
 */
export const CameraOffNotice = ({layout, bannerProps}) => {
    const {styles} = useAppTheme(createStyles);
    const [isExpanded, setIsExpanded] = useState(true);

    return (
        <>
            {isExpanded && (
                <View style={[getFrameStyle(layout.pictureRect), styles.picture]}>
                    <View testID="camera-off-frame" style={styles.grayFrame}>
                        <View style={styles.iconArea}>
                            <Icon name="camera-off-outline" size={56} color="paper" />
                        </View>
                        <Entrance>
                            <Banner tone="warning" {...bannerProps} />
                        </Entrance>
                    </View>
                </View>
            )}
            <StatusChip
                statusRect={layout.statusRect}
                side="end"
                icon={isExpanded ? 'close' : 'camera-off-outline'}
                color="accent"
                label={isExpanded ? 'Hide notice' : 'Camera off'}
                onPress={() => setIsExpanded(!isExpanded)}
            />
        </>
    );
};
