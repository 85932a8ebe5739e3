import {useDispatch} from 'react-redux';

import {runAndReportFailure} from '../components/Toast/reportFailure.js';
import {exportBatterySave} from '../reducers/gameDetails.js';

/** Returns the function that offers the game's battery save on the share sheet. */
export const useSaveExport = (gameId) => {
    const dispatch = useDispatch();

    return () => runAndReportFailure("Couldn't export the save", () => dispatch(exportBatterySave(gameId)));
};
