import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useSelectorWhileVisible} from '../../hooks/useSelectorWhileVisible.js';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {selectIsPro} from '../../reducers/entitlement.js';
import {selectAllGames} from '../../reducers/games.js';
import {pickAndImportFiles} from '../../reducers/imports.js';
import {FLOATING_SHADOW, SPACING} from '../../theme/tokens.js';
import {Button} from '../Button/Button.js';
import {EmptyLibrary} from '../EmptyLibrary/EmptyLibrary.js';
import {IconButton} from '../IconButton/IconButton.js';
import {LibraryGames} from '../LibraryGames/LibraryGames.js';
import {ProButton} from '../ProButton/ProButton.js';
import {Screen} from '../Screen/Screen.js';
import {SearchBar} from '../SearchBar/SearchBar.js';

const styles = StyleSheet.create({
    importButton: {position: 'absolute', right: SPACING.edge, boxShadow: FLOATING_SHADOW},
});

export const LibraryScreen = ({navigation}) => {
    const dispatch = useDispatch();
    const insets = useSafeAreaInsets();
    const games = useSelectorWhileVisible(selectAllGames, useIsFocused());
    const {isShort} = useWindowClass();
    const isPro = useSelector(selectIsPro);
    // null while the search bar is closed.
    const [query, setQuery] = useState(null);
    const deferredQuery = useDeferredValue(query?.trim() ?? '');
    const handleImport = () => dispatch(pickAndImportFiles());

    const actions = (
        <>
            <ProButton isPro={isPro} onPress={() => navigation.navigate('Pro')} />
            {games.length > 1 && query === null && <IconButton icon="magnify" label="Search" onPress={() => setQuery('')} />}
            <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
            {isShort && games.length > 0 && <Button isCompact icon="plus" label="Import" onPress={handleImport} />}
        </>
    );

    return (
        <Screen title="Cartwheel" actions={actions} isRoot isWide isScrollable={false}>
            {games.length === 0 ? (
                <EmptyLibrary onImport={handleImport} />
            ) : (
                <>
                    {query !== null && <SearchBar label="Search your games" query={query} onChangeQuery={setQuery} onClose={() => setQuery(null)} />}
                    <LibraryGames games={games} query={deferredQuery} />
                    {query === null && !isShort && (
                        <Button icon="plus" label="Import" onPress={handleImport} style={[styles.importButton, {bottom: insets.bottom + SPACING.edge}]} />
                    )}
                </>
            )}
        </Screen>
    );
};
