import {memo, useRef, useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Icon} from '../../src/components/Icon/Icon.js';
import {TouchControls} from '../../src/components/TouchControls/TouchControls.js';
import {ALL_BUTTONS_MASK, COMMAND} from '../../src/lib/controls/buttons.js';
import {getCenter, getFrameStyle, getRight} from '../../src/lib/controls/geometry.js';
import {DEFAULT_CONTROL_PROFILE} from '../../src/lib/controls/profile.js';

const PROFILE = {...DEFAULT_CONTROL_PROFILE, haptics: 1};
const HINT_SIZE = 20;

const styles = StyleSheet.create({hint: {position: 'absolute', marginLeft: -4, marginTop: -HINT_SIZE / 2}});

/** The D-pad, A and B, which a tap on the picture swaps for the other buttons. Memoized, because each picture renders its parent. */
export const FaceControls = memo(({layout, onMaskChange}) => {
    const {pictureRect, toggleRect, mainControls, extraControls} = layout;
    const [isExtraShown, setIsExtraShown] = useState(false);
    const maskRef = useRef(0);

    const replaceBits = (fieldMask, bits) => {
        maskRef.current = (maskRef.current & ~fieldMask) | bits;
        onMaskChange(maskRef.current);
    };

    return (
        <>
            <TouchControls
                layout={{controls: isExtraShown ? extraControls : mainControls}}
                profile={PROFILE}
                onButtonsChange={(mask) => replaceBits(ALL_BUTTONS_MASK, mask)}
                onRewindChange={(isHeld) => replaceBits(COMMAND.REWIND, isHeld ? COMMAND.REWIND : 0)}
            />
            <Pressable
                role="button"
                aria-label="More buttons"
                aria-expanded={isExtraShown}
                onPress={() => setIsExtraShown(!isExtraShown)}
                style={getFrameStyle(toggleRect)}>
                <Icon
                    name="dots-vertical"
                    size={HINT_SIZE}
                    color={isExtraShown ? 'accent' : 'muted'}
                    style={[styles.hint, {left: getRight(pictureRect), top: getCenter(pictureRect).y}]}
                />
            </Pressable>
        </>
    );
});
