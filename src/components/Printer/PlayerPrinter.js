import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../contexts/ServicesContext.js';
import {useSessionEvent} from '../../hooks/useSessionEvent.js';
import {useSessionFlag} from '../../hooks/useSessionFlag.js';
import {selectGamePrintOuts, selectIsPrintStorageFull} from '../../reducers/printOuts.js';
import {StatusChip} from '../StatusChip/StatusChip.js';
import {PrinterOutput} from './PrinterOutput.js';

const getPrintOutIds = (printOuts) => printOuts.map(({id}) => id);

/** Shows the printer's status in the Player. When a job has ended with new strips, it calls `onOpen` to show them. */
export const PlayerPrinter = ({gameId, layout, isPlaying, isOpen, onOpen, onClose}) => {
    const navigation = useNavigation();
    const {session} = useServices();
    const printOuts = useSelector((state) => selectGamePrintOuts(state, gameId));
    const isStorageFull = useSelector((state) => selectIsPrintStorageFull(state, gameId));
    const isPrinting = useSessionFlag('printerActivity');
    const [seenIds, setSeenIds] = useState(getPrintOutIds(printOuts));
    const [jobIds, setJobIds] = useState([]);
    const [index, setIndex] = useState(0);
    const unseenIds = getPrintOutIds(printOuts).filter((id) => !seenIds.includes(id));
    const isOutputDue = isPlaying && !isPrinting && unseenIds.length > 0;

    const showOutput = useEffectEvent(() => {
        setJobIds(unseenIds);
        setSeenIds(getPrintOutIds(printOuts));
        setIndex(0);
        onOpen();
    });

    const openPrints = () => {
        session.send('pause');
        navigation.navigate('Prints', {gameId});
    };

    useSessionEvent('ready', () => session.send('setPrintStorageFull', isStorageFull));
    useEffect(() => session.send('setPrintStorageFull', isStorageFull), [isStorageFull, session]);

    useEffect(() => {
        if (isOutputDue) {
            showOutput();
        }
    }, [isOutputDue]);

    const chipProps = isStorageFull
        ? {icon: 'printer-alert', color: 'accent', label: 'Out of paper', onPress: openPrints}
        : {icon: 'printer-outline', label: 'Printing…', role: 'status'};

    return (
        <>
            {isPlaying && (isPrinting || isStorageFull) && <StatusChip statusRect={layout.statusRect} side="start" {...chipProps} />}
            <PrinterOutput
                printOuts={printOuts.filter(({id}) => jobIds.includes(id)).reverse()}
                index={index}
                isVisible={isOpen}
                onIndexChange={setIndex}
                onClose={onClose}
            />
        </>
    );
};
