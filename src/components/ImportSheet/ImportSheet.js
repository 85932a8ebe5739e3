import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {summarizeResults} from '../../lib/importing/describeResults.js';
import {cancelImports, dismissImportResults, selectImportProgress, selectImportResults, watchIncomingFiles} from '../../reducers/imports.js';
import {Button} from '../Button/Button.js';
import {Sheet} from '../Sheet/Sheet.js';
import {ImportProgress} from './ImportProgress.js';
import {ImportResultList} from './ImportResultList.js';

// Most imports end sooner than this, and then no sheet flashes up.
const PROGRESS_DELAY_MS = 300;

/** Shows the progress of a long import, then its results. Mounted once, above every screen, because a file can arrive from another app at any time. */
export const ImportSheet = () => {
    const dispatch = useDispatch();
    const progress = useSelector(selectImportProgress);
    const results = useSelector(selectImportResults);
    const [isProgressShown, setIsProgressShown] = useState(false);
    // The last content stays while the sheet slides out.
    const [content, setContent] = useState({progress, results});
    const isRunning = progress !== null;
    const isVisible = results.length > 0 || (isRunning && isProgressShown);

    if (isVisible && (content.progress !== progress || content.results !== results)) {
        setContent({progress, results});
    }

    useEffect(() => dispatch(watchIncomingFiles()), [dispatch]);

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsProgressShown(isRunning), isRunning ? PROGRESS_DELAY_MS : 0);

        return () => clearTimeout(timeoutId);
    }, [isRunning]);

    // Closing lets a running import continue, so that a stray tap on the backdrop cannot cancel it.
    const handleClose = () => {
        setIsProgressShown(false);
        dispatch(dismissImportResults());
    };

    return content.progress ? (
        <Sheet
            isVisible={isVisible}
            onClose={handleClose}
            title="Importing"
            subtitle="If you cancel, games already added stay."
            footer={<Button variant="secondary" label="Cancel import" onPress={() => dispatch(cancelImports())} />}>
            <ImportProgress {...content.progress} />
        </Sheet>
    ) : (
        <Sheet isVisible={isVisible} onClose={handleClose} {...summarizeResults(content.results)} footer={<Button label="Done" onPress={handleClose} />}>
            <ImportResultList results={content.results} />
        </Sheet>
    );
};
