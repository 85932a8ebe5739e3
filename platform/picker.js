import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';

import {createUriSource} from './uriSource.js';

// IN_PROGRESS is a second tap while the picker is opening.
const DISMISSAL_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

export const createPicker = ({files}) => ({
    pickFiles: async ({allowMultiple}) => {
        try {
            // A narrower filter greys out games on iOS when another installed emulator declares their types.
            const documents = await pick({mode: 'import', type: types.allFiles, allowMultiSelection: allowMultiple});

            return documents.map(({uri, name, size}) => createUriSource(files, {uri, name: name ?? '', size: size ?? null}));
        } catch (error) {
            if (isErrorWithCode(error) && DISMISSAL_CODES.includes(error.code)) {
                return [];
            }

            throw error;
        }
    },
});
