import {SessionView} from './standIns/SessionView.js';
import {createArchivesStandIn} from './standIns/archives.js';
import {createCameraStandIn} from './standIns/camera.js';
import {createCloudStandIn} from './standIns/cloud.js';
import {createDeviceStandIn} from './standIns/device.js';
import {createFilesStandIn} from './standIns/files.js';
import {createGamepadStandIn} from './standIns/gamepad.js';
import {createHapticsStandIn} from './standIns/haptics.js';
import {createIncomingFilesStandIn} from './standIns/incomingFiles.js';
import {createIndexedDbStore} from './standIns/keyValueStores.js';
import {createLinkStandIn} from './standIns/link.js';
import {createPhotosStandIn} from './standIns/photos.js';
import {createPickerStandIn} from './standIns/picker.js';
import {createPurchasesStandIn} from './standIns/purchases.js';
import {createRecordsStandIn} from './standIns/records.js';
import {createShareStandIn} from './standIns/share.js';
import {createWatchStandIn} from './standIns/watch.js';

/** Each `deviceName` has its own storage, so two tabs can be two devices. */
export const createBrowserServices = (deviceName) => {
    const files = createFilesStandIn(createIndexedDbStore(`cartwheel-files-${deviceName}`));

    return {
        SessionView,
        archives: createArchivesStandIn({files}),
        camera: createCameraStandIn(),
        cloud: createCloudStandIn({store: createIndexedDbStore('cartwheel-cloud'), deviceName, channel: new BroadcastChannel('cartwheel-cloud')}),
        createId: () => crypto.randomUUID(),
        device: createDeviceStandIn(),
        files,
        gamepad: createGamepadStandIn(),
        haptics: createHapticsStandIn(),
        incomingFiles: createIncomingFilesStandIn({files}),
        link: createLinkStandIn({deviceName, channel: new BroadcastChannel('cartwheel-link')}),
        photos: createPhotosStandIn({files}),
        picker: createPickerStandIn({files}),
        purchases: createPurchasesStandIn({accountStore: createIndexedDbStore('cartwheel-store-account'), deviceName}),
        records: createRecordsStandIn(createIndexedDbStore(`cartwheel-records-${deviceName}`)),
        share: createShareStandIn({files}),
        watch: createWatchStandIn(),
    };
};
