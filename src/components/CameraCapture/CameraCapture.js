import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts/ServicesContext.js';
import {useSessionFlag} from '../../hooks/useSessionFlag.js';
import {CAMERA_POSITION} from '../../interfaces/camera.js';
import {getFrameStyle} from '../../lib/controls/geometry.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Entrance} from '../Entrance/Entrance.js';
import {StatusChip} from '../StatusChip/StatusChip.js';
import {useCameraAccess} from './useCameraAccess.js';

const POSITION_LABELS = {[CAMERA_POSITION.BACK]: 'Back camera', [CAMERA_POSITION.FRONT]: 'Front camera'};

const styles = StyleSheet.create({
    bannerArea: {alignItems: 'center', justifyContent: 'center', padding: SPACING.md, pointerEvents: 'box-none'},
    banner: {width: '100%', maxWidth: 400},
});

/** Says over the picture why the camera is off. The chip hides the banner, for a player who carries on without a camera. */
const CameraOffNotice = ({layout, bannerProps}) => {
    const [isExpanded, setIsExpanded] = useState(true);

    return (
        <>
            {isExpanded && (
                <View style={[getFrameStyle(layout.pictureRect), styles.bannerArea]}>
                    <Entrance style={styles.banner}>
                        <Banner tone="warning" icon="camera-off-outline" {...bannerProps} />
                    </Entrance>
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

/** Runs the device's camera, and shows its controls, while the game reads the camera cartridge's sensor. The game draws the viewfinder. */
export const CameraCapture = ({game, layout}) => {
    const {camera, device} = useServices();
    const isCapturing = useSessionFlag('cameraActivity');
    const {access, allowGame} = useCameraAccess(game, isCapturing);
    const [position, setPosition] = useState(CAMERA_POSITION.BACK);
    const [hasFailed, setHasFailed] = useState(false);
    const otherPosition = position === CAMERA_POSITION.BACK ? CAMERA_POSITION.FRONT : CAMERA_POSITION.BACK;

    const switchCamera = () => {
        setPosition(otherPosition);
        setHasFailed(false);
    };

    // The next capture tries a failed camera again.
    if (hasFailed && !isCapturing) {
        setHasFailed(false);
    }

    if (!isCapturing || access === 'prompting') {
        return null;
    }

    const bannerProps = {
        denied: {
            title: 'Camera access needed',
            message: 'Allow it to take pictures in this game.',
            action: {label: 'Settings', onPress: device.openAppSettings},
        },
        needsConsent: {tone: 'info', icon: 'camera-outline', title: 'Let this game use the camera?', action: {label: 'Allow', onPress: allowGame}},
        failed: {title: `${POSITION_LABELS[position]} unavailable`, message: 'Another app may be using it.', action: {label: 'Switch', onPress: switchCamera}},
    }[hasFailed ? 'failed' : access];

    return bannerProps ? (
        <CameraOffNotice layout={layout} bannerProps={bannerProps} />
    ) : (
        <>
            <camera.Sensor position={position} onError={() => setHasFailed(true)} />
            <StatusChip
                statusRect={layout.statusRect}
                side="end"
                icon="camera-flip-outline"
                label={POSITION_LABELS[position]}
                aria-label={`${POSITION_LABELS[position]} is on. Switch to ${otherPosition}`}
                onPress={switchCamera}
            />
        </>
    );
};
