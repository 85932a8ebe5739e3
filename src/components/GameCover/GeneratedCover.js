import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';

import {COVER_HEIGHT, COVER_WIDTH, createCoverArt} from '../../lib/library/coverArt.js';

export const GeneratedCover = memo(({fileHash}) => (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${COVER_WIDTH} ${COVER_HEIGHT}`} preserveAspectRatio="xMidYMid slice">
        {createCoverArt(fileHash).map(({name, path, color}) => (
            <Path key={name} d={path} fill={color} />
        ))}
    </Svg>
));
