import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext.js';
import {useSessionFlag} from '../../hooks/useSessionFlag.js';
import {CAMERA_POSITION} from '../../interfaces/camera.js';
import {StatusChip} from '../StatusChip/StatusChip.js';
import {CameraOffNotice} from './CameraOffNotice.js';
import {useCameraAccess} from './useCameraAccess.js';

const POSITION_LABELS = {[CAMERA_POSITION.BACK]: 'Back camera', [CAMERA_POSITION.FRONT]: 'Front camera'};

/** Runs the device's camera, and shows its controls, while the game reads the camera cartridge's sensor. The game draws the viewfinder. */
export const CameraCapture = ({gameId, layout, hasControls}) => {
    const {camera, device} = useServices();
    const isCapturing = useSessionFlag('cameraActivity');
    const {access, allowGame} = useCameraAccess(gameId, isCapturing);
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
        denied: {title: 'Camera access needed', action: {label: 'Settings', onPress: device.openAppSettings}},
        needsConsent: {tone: 'info', icon: 'camera-outline', title: 'Let this game use the camera?', action: {label: 'Allow', onPress: allowGame}},
        failed: {title: `${POSITION_LABELS[position]} unavailable`, action: {label: 'Switch', onPress: switchCamera}},
    }[hasFailed ? 'failed' : access];

    return bannerProps ? (
        hasControls && <CameraOffNotice layout={layout} bannerProps={bannerProps} />
    ) : (
        <>
            <camera.Sensor position={position} onError={() => setHasFailed(true)} />
            {hasControls && (
                <StatusChip
                    statusRect={layout.statusRect}
                    side="end"
                    icon="camera-flip-outline"
                    label={POSITION_LABELS[position]}
                    aria-label={`${POSITION_LABELS[position]} is on. Switch to ${otherPosition}`}
                    onPress={switchCamera}
                />
            )}
        </>
    );
};
