import {useCallback, useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {sessionUpdated} from '../../reducers/session.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';

export const FRAME_WIDTH = SPACING.xs;

const createStyles = (colors) => ({
    frame: {alignSelf: 'center', borderWidth: FRAME_WIDTH, borderColor: colors.line, borderRadius: RADIUS.small},
    activeFrame: {borderColor: colors.secondAccent},
});

/** An empty frame. The Player, which lies under the transparent `screenRef`, moves its picture into it. */
export const LivePicture = ({size, isActive, screenRef}) => {
    const dispatch = useDispatch();
    const {styles} = useAppTheme(createStyles);
    const windowClass = useWindowClass();
    const insets = useSafeAreaInsets();
    const pictureRef = useRef(null);

    const reportPictureRect = useCallback(
        () => pictureRef.current?.measureLayout(screenRef.current, (x, y, width, height) => dispatch(sessionUpdated({pictureRect: {x, y, width, height}}))),
        [dispatch, screenRef],
    );

    // onLayout misses a move that is caused by an ancestor.
    useEffect(reportPictureRect, [reportPictureRect, windowClass.width, windowClass.height, insets]);
    useEffect(() => () => dispatch(sessionUpdated({pictureRect: null})), [dispatch]);

    return (
        <View style={[styles.frame, isActive && styles.activeFrame]}>
            <View
                ref={pictureRef}
                accessible
                role="img"
                aria-label={isActive ? 'The AI playing a copy of your game' : 'Your game, paused'}
                style={size}
                onLayout={reportPictureRect}
            />
        </View>
    );
};
