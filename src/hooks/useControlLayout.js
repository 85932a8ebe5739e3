import {useMemo} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {computeLayout} from '../lib/controls/layout.js';
import {selectEffectiveProfile} from '../reducers/controlProfile.js';

/** The effective control profile, and its layout for a view that fills the window. Previews pass `profileOverrides`, which must be a stable object. */
export const useControlLayout = (system, profileOverrides) => {
    const {width, height} = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const profile = useSelector(selectEffectiveProfile);
    const layout = useMemo(
        () => computeLayout({width, height, insets, system, profile: {...profile, ...profileOverrides}}),
        [width, height, insets, system, profile, profileOverrides],
    );

    return {layout, profile};
};
