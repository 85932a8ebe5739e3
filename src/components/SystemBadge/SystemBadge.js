import {View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {Text} from '../Text/Text.js';

const createStyles = (colors) => ({
    badge: {alignSelf: 'flex-start', paddingHorizontal: 7, paddingVertical: 3, borderRadius: 6, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)'},
    gb: {backgroundColor: colors.gbBadge},
    gbc: {backgroundColor: colors.gbcBadge},
    gba: {backgroundColor: colors.gbaBadge},
});

export const SystemBadge = ({system, style}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={[styles.badge, styles[system], style]}>
            <Text variant="badge" color="onAccent">
                {system.toUpperCase()}
            </Text>
        </View>
    );
};
