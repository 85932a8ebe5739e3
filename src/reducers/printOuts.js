import {createSelector, createSlice} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import base64Codec from 'base64-js';
import {format} from 'date-fns/format';
import {writeFileAtomically} from '../database/saveDirectory.js';
import {getGameDirectory} from '../interfaces/files.js';
import {describeStorageError} from '../lib/text/describeStorageError.js';
import {gameRemoved, selectGame} from './games.js';

/** What one game may keep. Prints are never removed to make room, so printing stops at either limit. */
export const PRINT_LIMITS = {count: 200, sizeBytes: 32 * 1024 * 1024};

/** PrintOuts by id: `{id, gameId, imagePath, createdAt, savedToPhotos, rowCount, sizeBytes}`. */
const printOutsSlice = createSlice({
    name: 'printOuts',
    initialState: {},
    reducers: {
        printOutAdded: (state, {payload: printOut}) => {
            state[printOut.id] = printOut;
        },
        printOutSavedToPhotos: (state, {payload: id}) => {
            if (state[id]) {
                state[id].savedToPhotos = true;
            }
        },
        printOutRemoved: (state, {payload: id}) => {
            delete state[id];
        },
    },
    extraReducers: (builder) =>
        builder.addCase(gameRemoved, (state, {payload: gameId}) => {
            for (const printOut of Object.values(state)) {
                if (printOut.gameId === gameId) {
                    delete state[printOut.id];
                }
            }
        }),
});

const {printOutSavedToPhotos, printOutRemoved} = printOutsSlice.actions;

export const {printOutAdded} = printOutsSlice.actions;
export const printOutsReducer = printOutsSlice.reducer;

/** Newest first. */
export const selectGamePrintOuts = createSelector([(state) => state.printOuts, (_state, gameId) => gameId], (printOuts, gameId) =>
    Object.values(printOuts)
        .filter((printOut) => printOut.gameId === gameId)
        .sort((first, second) => second.createdAt - first.createdAt),
);

export const selectIsPrintStorageFull = createSelector(
    [selectGamePrintOuts],
    (printOuts) => printOuts.length >= PRINT_LIMITS.count || printOuts.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0) >= PRINT_LIMITS.sizeBytes,
);

export const discardPrintOut =
    ({id, imagePath}) =>
    async (dispatch, _getState, {files}) => {
        await files.remove(imagePath);
        dispatch(printOutRemoved(id));
    };

/** Resolves to the new PrintOut, or to null if the game has reached PRINT_LIMITS. */
const storeStrip =
    ({gameId, base64, rowCount}) =>
    async (dispatch, getState, services) => {
        if (selectIsPrintStorageFull(getState(), gameId)) {
            return null;
        }

        const id = services.createId();
        const imagePath = `${getGameDirectory(gameId)}/prints/${id}.png`;
        const printOut = {id, gameId, imagePath, createdAt: Date.now(), savedToPhotos: false, rowCount, sizeBytes: base64Codec.byteLength(base64)};

        await writeFileAtomically(services, imagePath, base64);
        dispatch(printOutAdded(printOut));

        return printOut;
    };

/** Stores the strips that the session page prints. */
export const connectPrinter =
    () =>
    (dispatch, _getState, {notify, session}) => {
        const mutex = new Mutex();
        let previousPrintOut = null;

        session.setHandler('storeStrip', (strip) =>
            mutex.runExclusive(async () => {
                previousPrintOut = strip.replacesPrevious ? previousPrintOut : null;

                const printOut = await dispatch(storeStrip(strip));

                if (printOut && previousPrintOut) {
                    await dispatch(discardPrintOut(previousPrintOut));
                }

                previousPrintOut = printOut ?? previousPrintOut;
            }),
        );
        session.on('printFailure', (error) => notify({tone: 'error', title: "Your print couldn't be kept", message: describeStorageError(error)}));
    };

/** Resolves to false if access to the photo library is denied. */
export const savePrintOutToPhotos =
    ({id, imagePath}) =>
    async (dispatch, _getState, {photos}) => {
        if (!(await photos.requestPermission())) {
            return false;
        }

        await photos.addImage(imagePath);
        dispatch(printOutSavedToPhotos(id));

        return true;
    };

export const sharePrintOut =
    ({gameId, imagePath, createdAt}) =>
    (_dispatch, getState, {share}) => {
        const fileName = `${selectGame(getState(), gameId).title} ${format(createdAt, 'yyyy-MM-dd HH.mm.ss')}.png`;

        return share.shareFile({path: imagePath, fileName, mimeType: 'image/png'});
    };
