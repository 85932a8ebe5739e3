import {createBlobSource} from './blobSource.js';

/** Opens the browser's file dialog. */
export const createPickerStandIn = ({files, document = globalThis.document}) => ({
    pickFiles: ({allowMultiple}) =>
        new Promise((resolve) => {
            const input = document.createElement('input');

            input.type = 'file';
            input.multiple = allowMultiple;
            input.addEventListener('change', () => resolve([...input.files].map((file) => createBlobSource(files, file.name, file))));
            input.addEventListener('cancel', () => resolve([]));
            input.click();
        }),
});
