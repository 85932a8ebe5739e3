import {useCallback, useEffect, useRef} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {sessionUpdated} from '../../reducers/session.js';

/** An empty view of `size`. The Player, which lies under the `StageScreen` of `screenRef`, moves its picture into it. */
export const PictureOutlet = ({size, label, screenRef}) => {
    const dispatch = useDispatch();
    const {width, height} = useWindowClass();
    const {fontScale} = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const outletRef = useRef(null);

    const reportPictureRect = useCallback(
        () =>
            outletRef.current?.measureLayout(screenRef.current, (x, y) =>
                dispatch(sessionUpdated({pictureRect: {x, y, width: size.width, height: size.height}})),
            ),
        [dispatch, screenRef, size.width, size.height],
    );

    // onLayout misses a move that is caused by an ancestor.
    useEffect(reportPictureRect, [reportPictureRect, width, height, fontScale, insets]);
    useEffect(() => () => dispatch(sessionUpdated({pictureRect: null})), [dispatch]);

    return <View ref={outletRef} accessible role="img" aria-label={label} style={size} onLayout={reportPictureRect} />;
};
