import {SessionView} from './standIns/SessionView.js';
import {createArchives} from './standIns/archives.js';
import {createDeviceStandIn} from './standIns/device.js';
import {createFilesStandIn} from './standIns/files.js';
import {createHapticsStandIn} from './standIns/haptics.js';
import {createIncomingFiles} from './standIns/incomingFiles.js';
import {createIndexedDbStore} from './standIns/keyValueStores.js';
import {createPicker} from './standIns/picker.js';
import {createPurchasesStandIn} from './standIns/purchases.js';
import {createRecordsStandIn} from './standIns/records.js';
import {createShare} from './standIns/share.js';

/** Each `deviceName` has its own storage, so two tabs can be two devices. */
export const createBrowserServices = (deviceName) => {
    const files = createFilesStandIn(createIndexedDbStore(`cartwheel-files-${deviceName}`));

    return {
        SessionView,
        archives: createArchives({files}),
        createId: () => crypto.randomUUID(),
        device: createDeviceStandIn(),
        files,
        haptics: createHapticsStandIn(),
        incomingFiles: createIncomingFiles({files}),
        picker: createPicker({files}),
        purchases: createPurchasesStandIn({accountStore: createIndexedDbStore('cartwheel-store-account'), deviceName}),
        records: createRecordsStandIn(createIndexedDbStore(`cartwheel-records-${deviceName}`)),
        share: createShare({files}),
    };
};
