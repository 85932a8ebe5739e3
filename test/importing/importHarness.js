import {randomUUID} from 'node:crypto';

import {createArchivesStandIn} from '../../dev/standIns/archives.js';
import {createBlobSource} from '../../dev/standIns/blobSource.js';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {importSources} from '../../src/lib/importing/importSources.js';

/** The import pipeline's context over in-memory files, with a library that records what it is given. */
export const createImportHarness = () => {
    const files = createFilesStandIn();
    const games = [];
    const savesByGameId = new Map();
    const controller = new AbortController();
    const context = {
        files,
        archives: createArchivesStandIn({files}),
        createId: randomUUID,
        signal: controller.signal,
        onProgress: () => {},
        library: {
            getGames: () => games,
            addGame: async (game) => games.push(game),
            importBatterySave: async (gameId, bytes) => savesByGameId.set(gameId, bytes),
        },
    };
    const createSource = (name, bytes) => createBlobSource(files, name, new Blob([bytes]));

    return {
        context,
        controller,
        files,
        games,
        savesByGameId,
        createSource,

        importFiles: (bytesByName) =>
            importSources(
                context,
                Object.entries(bytesByName).map(([name, bytes]) => createSource(name, bytes)),
            ),

        /** Temporary files, and game directories that have no record. */
        listOrphanedFiles: async () => [...(await files.list('tmp')), ...(await files.list('games')).filter((id) => !games.some((game) => game.id === id))],
    };
};
