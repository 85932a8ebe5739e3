import {randomUUID} from 'expo-crypto';
import {SessionView} from './SessionView.js';
import {createArchives} from './archives.js';
import {createCamera} from './camera.js';
import {createCloud} from './cloud.js';
import {createDevice} from './device.js';
import {createFiles} from './files.js';
import {createHaptics} from './haptics.js';
import {createIncomingFiles} from './incomingFiles.js';
import {createLink} from './link.js';
import {createPhotos} from './photos.js';
import {createPicker} from './picker.js';
import {createPurchases} from './purchases.js';
import {createRecords} from './records.js';
import {createShare} from './share.js';
import {createWatch} from './watch.js';

export const createPhoneServices = () => {
    const files = createFiles();

    return {
        SessionView,
        archives: createArchives({files}),
        camera: createCamera(),
        cloud: createCloud({files, createId: randomUUID}),
        createId: randomUUID,
        device: createDevice(),
        files,
        haptics: createHaptics(),
        incomingFiles: createIncomingFiles({files}),
        link: createLink(),
        photos: createPhotos({files}),
        picker: createPicker({files}),
        purchases: createPurchases(),
        records: createRecords(),
        share: createShare({files}),
        watch: createWatch(),
    };
};
