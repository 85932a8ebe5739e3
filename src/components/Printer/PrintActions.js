import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {describeStorageError} from '../../lib/text/describeStorageError.js';
import {savePrintOutToPhotos, sharePrintOut} from '../../reducers/printOuts.js';
import {SPACING} from '../../theme/tokens.js';
import {Banner} from '../Banner/Banner.js';
import {Button} from '../Button/Button.js';
import {ButtonRow} from '../ButtonRow/ButtonRow.js';
import {Icon} from '../Icon/Icon.js';
import {Text} from '../Text/Text.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';

const KEPT_MESSAGE = 'Your print is still here.';

const styles = StyleSheet.create({
    button: {flexGrow: 1},
    fullWidthButton: {width: '100%', minHeight: 52},
    savedStatus: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
});

/** Give it the print's id as its `key`, so that a failure is shown only for the print that it happened to. */
export const PrintActions = ({printOut, isCompact, onDiscard}) => {
    const dispatch = useDispatch();
    const {device} = useServices();
    const [isSaving, setIsSaving] = useState(false);
    const [failure, setFailure] = useState(null);
    const saveStyle = isCompact ? styles.button : styles.fullWidthButton;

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
            <ButtonRow>
                {printOut.savedToPhotos ? (
                    <View role="status" style={[styles.savedStatus, saveStyle]}>
                        <Icon name="check" size={18} color="secondAccent" />
                        <Text variant={isCompact ? 'label' : 'strong'} color="secondAccent">
                            Saved to Photos
                        </Text>
                    </View>
                ) : (
                    <Button icon="image-plus-outline" label="Save to Photos" isCompact={isCompact} isBusy={isSaving} onPress={saveToPhotos} style={saveStyle} />
                )}
                <Button
                    variant="secondary"
                    icon="share-variant-outline"
                    label="Share"
                    isCompact
                    onPress={() => runAndReportFailure("The print couldn't be shared", () => dispatch(sharePrintOut(printOut)))}
                    style={styles.button}
                />
                <Button variant="danger" icon="trash-can-outline" label="Discard" isCompact onPress={onDiscard} style={styles.button} />
            </ButtonRow>
        </>
    );
};
