import {createBlobSource} from './blobSource.js';

/** Delivers the files dropped on `dropTarget`, and those that the panel and tests pass to `deliver([{name, bytes}])`. */
export const createIncomingFilesStandIn = ({files, dropTarget = globalThis.document}) => {
    const listeners = new Set();
    const queuedBatches = [];

    const deliverQueuedBatches = () => {
        while (listeners.size > 0 && queuedBatches.length > 0) {
            const sources = queuedBatches.shift();

            listeners.forEach((listener) => listener(sources));
        }
    };

    const deliverSources = (sources) => {
        queuedBatches.push(sources);
        deliverQueuedBatches();
    };

    // Without preventDefault on both events, the browser navigates to the file.
    dropTarget?.addEventListener('dragover', (event) => event.preventDefault());
    dropTarget?.addEventListener('drop', (event) => {
        if (event.dataTransfer.files.length > 0) {
            event.preventDefault();
            deliverSources([...event.dataTransfer.files].map((file) => createBlobSource(files, file.name, file)));
        }
    });

    return {
        subscribe: (listener) => {
            listeners.add(listener);
            deliverQueuedBatches();

            return () => listeners.delete(listener);
        },

        deliver: (namedFiles) => deliverSources(namedFiles.map(({name, bytes}) => createBlobSource(files, name, new Blob([new Uint8Array(bytes)])))),
    };
};
