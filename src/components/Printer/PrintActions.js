import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {describeStorageError} from '../../lib/text/describeStorageError.js';
import {savePrintOutToPhotos, sharePrintOut} from '../../reducers/printOuts.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

const KEPT_MESSAGE = 'Your print is still here.';

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    button: {flexGrow: 1},
    fullWidthButton: {width: '100%'},
});

/** Give it the print's id as its `key`, so that a failure is shown only for the print that it happened to. */
export const PrintActions = ({printOut, isCompact, onDiscard}) => {
    const dispatch = useDispatch();
    const {device} = useServices();
    const [isSaving, setIsSaving] = useState(false);
    const [failure, setFailure] = useState(null);
    const isSaved = printOut.savedToPhotos;

    const saveToPhotos = async () => {
        setIsSaving(true);
        setFailure(null);

        try {
            if (!(await dispatch(savePrintOutToPhotos(printOut)))) {
                setFailure({
                    tone: 'warning',
                    title: 'Photos access needed',
                    message: KEPT_MESSAGE,
                    action: {label: 'Settings', onPress: device.openAppSettings},
                });
            }
        } catch (error) {
            setFailure({tone: 'error', title: "Couldn't save to Photos", message: `${KEPT_MESSAGE} ${describeStorageError(error)}`});
        }

        setIsSaving(false);
    };

    return (
        <>
            {failure && <Banner {...failure} />}
            <View style={styles.buttons}>
                <Button
                    variant={isSaved ? 'secondary' : 'primary'}
                    icon={isSaved ? 'check' : 'image-plus-outline'}
                    label={isSaved ? 'Saved to Photos' : 'Save to Photos'}
                    isCompact={isCompact}
                    isBusy={isSaving}
                    disabled={isSaved}
                    onPress={saveToPhotos}
                    style={isCompact ? styles.button : styles.fullWidthButton}
                />
                <Button
                    variant="secondary"
                    icon="share-variant-outline"
                    label="Share"
                    isCompact
                    onPress={() => runAndReportFailure("The print couldn't be shared", () => dispatch(sharePrintOut(printOut)))}
                    style={styles.button}
                />
                <Button variant="danger" icon="trash-can-outline" label="Discard" isCompact onPress={onDiscard} style={styles.button} />
            </View>
        </>
    );
};
