import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {FREE_THEME_ID} from '../../lib/pro/limits.js';
import {describeStorageError} from '../../lib/text/describeStorageError.js';
import {createPaperTheme} from '../../theme/paperTheme.js';
import {Button} from '../Button/Button.js';
import {EmptyState} from '../EmptyState/EmptyState.js';

const theme = createPaperTheme(FREE_THEME_ID);

const styles = StyleSheet.create({screen: {flex: 1, backgroundColor: theme.palette.background}});

/** Shown in place of an empty library, which could overwrite records that merely failed to load. */
export const StartupFailure = ({error, onRetry}) => (
    <ThemeProvider theme={theme}>
        <View style={styles.screen}>
            <EmptyState
                icon="alert-circle-outline"
                iconColor="danger"
                title="Your library couldn't be opened"
                message={`Your games and saves are untouched. ${describeStorageError(error)}`}>
                <Button label="Try again" onPress={onRetry} />
            </EmptyState>
        </View>
    </ThemeProvider>
);
