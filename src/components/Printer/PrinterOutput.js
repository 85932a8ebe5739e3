import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useWindowClass} from '../../hooks/useWindowClass.js';
import {formatDateTime} from '../../lib/text/formatTime.js';
import {discardPrintOut} from '../../reducers/printOuts.js';
import {ConfirmationDialog} from '../ConfirmationDialog/ConfirmationDialog.js';
import {IconButton} from '../IconButton/IconButton.js';
import {Sheet} from '../Sheet/Sheet.js';
import {runAndReportFailure} from '../Toast/reportFailure.js';
import {PaperFeed} from './PaperFeed.js';
import {PrintActions} from './PrintActions.js';

const PAPER_WIDTH = {compact: 180, max: 330};
const PAPER_WIDTH_FRACTION = 0.75;

const styles = StyleSheet.create({headerButtons: {flexDirection: 'row'}});

/** Shows one of `printOuts` at a time, and closes when the last is discarded. */
export const PrinterOutput = ({printOuts, index, isVisible, onIndexChange, onClose}) => {
    const dispatch = useDispatch();
    const {width, isShort} = useWindowClass();
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    const lastIndex = printOuts.length - 1;
    const shownIndex = Math.min(index, lastIndex);
    const printOut = printOuts[shownIndex];
    const paperWidth = isShort ? PAPER_WIDTH.compact : Math.min(Math.round(width * PAPER_WIDTH_FRACTION), PAPER_WIDTH.max);

    if (!printOut) {
        return null;
    }

    const discardShownPrint = () =>
        runAndReportFailure("The print couldn't be discarded", async () => {
            setIsConfirmingDiscard(false);
            await dispatch(discardPrintOut(printOut));

            if (lastIndex === 0) {
                onClose();
            }
        });

    return (
        <>
            <Sheet
                isVisible={isVisible}
                title="Printer output"
                subtitle={`${lastIndex > 0 ? `${shownIndex + 1} of ${printOuts.length} · ` : ''}${formatDateTime(printOut.createdAt)}`}
                onClose={onClose}
                headerAction={
                    <View style={styles.headerButtons}>
                        {lastIndex > 0 && (
                            <>
                                <IconButton
                                    icon="chevron-left"
                                    label="Previous print"
                                    disabled={shownIndex === 0}
                                    onPress={() => onIndexChange(shownIndex - 1)}
                                />
                                <IconButton
                                    icon="chevron-right"
                                    label="Next print"
                                    disabled={shownIndex === lastIndex}
                                    onPress={() => onIndexChange(shownIndex + 1)}
                                />
                            </>
                        )}
                        <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
                    </View>
                }
                footer={<PrintActions key={printOut.id} printOut={printOut} isCompact={isShort} onDiscard={() => setIsConfirmingDiscard(true)} />}>
                <PaperFeed key={printOut.id} printOut={printOut} paperWidth={paperWidth} />
            </Sheet>
            <ConfirmationDialog
                isVisible={isConfirmingDiscard}
                title="Discard this print?"
                message={printOut.savedToPhotos ? 'The copy in Photos stays.' : "It isn't in Photos, so it will be gone for good."}
                confirmLabel="Discard print"
                cancelLabel="Keep"
                isDestructive
                onConfirm={discardShownPrint}
                onCancel={() => setIsConfirmingDiscard(false)}
            />
        </>
    );
};
