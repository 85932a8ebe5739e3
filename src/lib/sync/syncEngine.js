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
    const changeCounts = new Map();
    const settledSignatures = new Map();

    const listSaves = async (gameId) => {
        if (!entriesByGameId.has(gameId)) {
            entriesByGameId.set(gameId, await saveStore.listSaves(gameId));
        }

        return entriesByGameId.get(gameId);
    };

    const context = {...dependencies, listSaves, damagedContentIds: new Set()};

    /** Games that may need work, most recently played first. Skipping the rest keeps a pass short however large the library is. */
    const findUnsettledGames = (cloudFilesByHash) =>
        dependencies
            .getGames()
            .map((game) => {
                const cloudFiles = cloudFilesByHash.get(game.fileHash) ?? [];

                return {game, cloudFiles, signature: [changeCounts.get(game.id), ...cloudFiles.map(({name, isUploaded}) => name + isUploaded)].join()};
            })
            .filter(({game, signature}) => settledSignatures.get(game.id) !== signature)
            .sort((first, second) => second.game.lastPlayedAt - first.game.lastPlayedAt);

    /** Battery saves come first. */
    const openReplicas = async (unsettledGames) => {
        const device = await cloud.getDevice();
        const replicas = [];

        for (const {game, cloudFiles} of unsettledGames) {
            // A game that is deleted and imported again has a new id, and so starts as a new replica.
            const replica = {id: computeContentId(strToU8(device.id + game.id)), deviceName: device.name};
            const storedKeys = [...(await listSaves(game.id)), ...cloudFiles].map(({key}) => key);

            for (const key of new Set([...storedKeys, ...Object.keys(ledger.getRecords(game.id))])) {
                replicas.push(openSaveReplica(context, {game, replica, key, cloudFiles: cloudFiles.filter((file) => file.key === key)}));
            }
        }

        return [...replicas.filter(({key}) => key === BATTERY_KEY), ...replicas.filter(({key}) => key !== BATTERY_KEY)];
    };

    const markSettledGames = (unsettledGames, replicas) => {
        const waitingGameIds = new Set(replicas.filter((replica) => replica.isAwaitingUpload() || replica.isAwaitingDownload()).map(({gameId}) => gameId));

        unsettledGames.filter(({game}) => !waitingGameIds.has(game.id)).forEach(({game, signature}) => settledSignatures.set(game.id, signature));
    };

    /** Resolves to what is still waiting, and the first error. Calls must not overlap. */
    const runPass = async () => {
        const errors = [];
        const listing = await cloud.list().catch((error) => {
            errors.push(error);

            return null;
        });
        const cloudFilesByHash = groupCloudFiles(listing ?? []);
        const unsettledGames = findUnsettledGames(cloudFilesByHash);
        const replicas = await openReplicas(unsettledGames);
        const importedHashes = new Set(dependencies.getGames().map(({fileHash}) => fileHash));

        errors.push(...(await runOnReplicas(replicas, (replica) => replica.recordLocalChange())));

        if (listing) {
            errors.push(...(await runOnReplicas(replicas, (replica) => replica.downloadUnseenFiles())));
            errors.push(...(await runOnReplicas(replicas, (replica) => replica.uploadCurrentVersion())));
        }

        unsettledGames.forEach(({game}) => settledSignatures.delete(game.id));

        if (errors.length === 0) {
            markSettledGames(unsettledGames, replicas);
        }

        return {
            uploadCount: replicas.filter((replica) => replica.isAwaitingUpload()).length,
            downloadCount: replicas.filter((replica) => replica.isAwaitingDownload()).length,
            missingGameCount: [...cloudFilesByHash.keys()].filter((fileHash) => !importedHashes.has(fileHash)).length,
            error: errors.find(({code}) => code !== CLOUD_ERROR.NOT_DOWNLOADED) ?? null,
        };
    };

    saveStore.subscribe((gameId, damagedEntry) => {
        if (damagedEntry) {
            context.damagedContentIds.add(damagedEntry.contentId);
        }

        entriesByGameId.delete(gameId);
        changeCounts.set(gameId, (changeCounts.get(gameId) ?? 0) + 1);
    });

    return {runPass};
};
