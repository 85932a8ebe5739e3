import {useEffect, useMemo} from 'react';
import {useServices} from '../../src/contexts/ServicesContext.js';
import {getFrameStyle} from '../../src/lib/controls/geometry.js';
import {FACE_STATE} from '../../src/lib/watch/watchClient.js';
import {FaceControls} from './FaceControls.js';
import {FaceMessage} from './FaceMessage.js';
import {StreamedPicture} from './StreamedPicture.js';
import {computeFaceLayout} from './faceLayout.js';
import {useWatchClient} from './useWatchClient.js';

export const WatchFace = ({width, height, scale, isRound}) => {
    const {device} = useServices();
    const getPictureWidth = (streamedSystem) => Math.round(computeFaceLayout({width, height, isRound}, streamedSystem).pictureRect.width * scale);
    const {state, system, png, setButtons} = useWatchClient(getPictureWidth);
    const isPlaying = state === FACE_STATE.PLAYING;
    const layout = useMemo(() => system && computeFaceLayout({width, height, isRound}, system), [width, height, isRound, system]);

    useEffect(() => (isPlaying ? device.keepScreenAwake() : undefined), [device, isPlaying]);

    return isPlaying ? (
        <>
            {png && <StreamedPicture png={png} label="Game picture" style={getFrameStyle(layout.pictureRect)} />}
            <FaceControls layout={layout} onMaskChange={setButtons} />
        </>
    ) : (
        <FaceMessage state={state} />
    );
};
