import {strToU8} from 'fflate';
import {BATTERY_KEY} from '../../database/saveEntry.js';
import {computeContentId} from '../../database/saveFile.js';
import {CLOUD_ERROR} from '../../interfaces/cloud.js';
import {groupCloudFiles} from './cloudFile.js';
import {openSaveReplica} from './saveReplica.js';

// After one of these, every further transfer in the same direction would fail too.
const BLOCKING_ERROR_CODES = [CLOUD_ERROR.OFFLINE, CLOUD_ERROR.SIGNED_OUT, CLOUD_ERROR.FULL];

/** Runs `operation` on each replica, and resolves to the errors. One damaged file does not hold up the others. */
const runOnReplicas = async (replicas, operation) => {
    const errors = [];

    for (const replica of replicas) {
        await operation(replica).catch((error) => errors.push(error));

        if (BLOCKING_ERROR_CODES.includes(errors.at(-1)?.code)) {
            break;
        }
    }

    return errors;
};

/**
 * `dependencies` is `{cloud, files, saveStore, ledger, getGames, isGameOpen, onConflict, now}`.
 * `ledger` is `{getRecords(gameId), setRecord(gameId, key, record)}`, where `setRecord` resolves once the record is stored.
 */
export const createSyncEngine = (dependencies) => {
    const {cloud, saveStore, ledger} = dependencies;
    const entriesByGameId = new Map();

    const listSaves = async (gameId) => {
        if (!entriesByGameId.has(gameId)) {
            entriesByGameId.set(gameId, await saveStore.listSaves(gameId));
        }

        return entriesByGameId.get(gameId);
    };

    const context = {...dependencies, listSaves};

    /** Battery saves come first, then the states of the games played most recently. */
    const openReplicas = async (cloudFilesByHash) => {
        const device = await cloud.getDevice();
        const replicas = [];

        for (const game of [...dependencies.getGames()].sort((first, second) => second.lastPlayedAt - first.lastPlayedAt)) {
            // A game that is deleted and imported again has a new id, and so starts as a new replica.
            const replica = {id: computeContentId(strToU8(device.id + game.id)), deviceName: device.name};
            const gameFiles = cloudFilesByHash.get(game.fileHash) ?? [];
            const storedKeys = [...(await listSaves(game.id)), ...gameFiles].map(({key}) => key);

            for (const key of new Set([...storedKeys, ...Object.keys(ledger.getRecords(game.id))])) {
                replicas.push(openSaveReplica(context, {game, replica, key, cloudFiles: gameFiles.filter((file) => file.key === key)}));
            }
        }

        return [...replicas.filter(({key}) => key === BATTERY_KEY), ...replicas.filter(({key}) => key !== BATTERY_KEY)];
    };

    /** Resolves to what is still waiting, and the first error. Calls must not overlap. */
    const runPass = async () => {
        const errors = [];
        const listing = await cloud.list().catch((error) => {
            errors.push(error);

            return null;
        });
        const cloudFilesByHash = groupCloudFiles(listing ?? []);
        const replicas = await openReplicas(cloudFilesByHash);
        const importedHashes = new Set(dependencies.getGames().map(({fileHash}) => fileHash));

        errors.push(...(await runOnReplicas(replicas, (replica) => replica.recordLocalChange())));

        if (listing) {
            errors.push(...(await runOnReplicas(replicas, (replica) => replica.downloadUnseenFiles())));
            errors.push(...(await runOnReplicas(replicas, (replica) => replica.uploadCurrentVersion())));
        }

        return {
            uploadCount: replicas.filter((replica) => replica.isAwaitingUpload()).length,
            downloadCount: replicas.filter((replica) => replica.isAwaitingDownload()).length,
            missingGameCount: [...cloudFilesByHash.keys()].filter((fileHash) => !importedHashes.has(fileHash)).length,
            error: errors.find(({code}) => code !== CLOUD_ERROR.NOT_DOWNLOADED) ?? null,
        };
    };

    saveStore.subscribe((gameId) => entriesByGameId.delete(gameId));

    return {runPass};
};
