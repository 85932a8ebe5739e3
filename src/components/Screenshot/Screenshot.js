import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme.js';
import {SCREEN_SIZES} from '../../interfaces/core.js';
import {Icon} from '../Icon/Icon.js';
import {StoredImage} from '../StoredImage/StoredImage.js';

const createStyles = (colors) => ({frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.raised}});

/** A state's screenshot in the proportions of `system`. An icon shows where there is none. */
export const Screenshot = ({system, path, label, style}) => {
    const {styles} = useAppTheme(createStyles);
    const {width, height} = SCREEN_SIZES[system];

    return (
        <View style={[styles.frame, {aspectRatio: width / height}, style]}>
            <Icon name="image-outline" size={28} color="muted" />
            {path && <StoredImage path={path} label={label} contentFit="cover" style={StyleSheet.absoluteFill} />}
        </View>
    );
};
