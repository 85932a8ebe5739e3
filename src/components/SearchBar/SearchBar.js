import {View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme.js';
import {RADIUS, SPACING} from '../../theme/tokens.js';
import {Icon} from '../Icon/Icon.js';
import {IconButton} from '../IconButton/IconButton.js';
import {TextInput} from '../TextInput/TextInput.js';

const createStyles = (colors) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        marginHorizontal: SPACING.edge,
        marginBottom: SPACING.sm,
        paddingLeft: SPACING.lg,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.surface,
    },
    input: {flex: 1, minWidth: 0, alignSelf: 'stretch'},
});

export const SearchBar = ({label, query, onChangeQuery, onClose}) => {
    const {styles} = useAppTheme(createStyles);

    return (
        <View style={styles.bar}>
            <Icon name="magnify" color="muted" />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={query}
                onChangeText={onChangeQuery}
                autoFocus
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
            />
            <IconButton icon="close" label="Close search" onPress={onClose} />
        </View>
    );
};
