import {PERMISSION} from '../../src/interfaces/permission.js';
import {createOptions} from './options.js';
import {requestStandInPermission} from './permission.js';

/** The `images` option is the photo library: each file that was added, as base64. */
export const createPhotosStandIn = ({files}) => {
    const options = createOptions({permission: PERMISSION.UNDETERMINED, isFull: false, images: []});

    const addImage = async (path) => {
        if (options.get().permission !== PERMISSION.GRANTED) {
            throw new Error('Add-only access to the photo library is not granted');
        }

        if (options.get().isFull) {
            throw new Error(`ENOSPC: no space left to add ${path}`);
        }

        const base64 = await files.readBase64(path);

        options.set({images: [...options.get().images, base64]});
    };

    return {options, addImage, requestPermission: () => requestStandInPermission(options)};
};
