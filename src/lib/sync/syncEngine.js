import {BATTERY_KEY} from '../../database/saveEntry.js';
import {CLOUD_ERROR} from '../../interfaces/cloud.js';
import {groupCloudFiles} from './cloudFile.js';
import {downloadUnseenFiles} from './download.js';
import {recordLocalChange} from './recordLocalChange.js';
import {openSaveReplica} from './saveReplica.js';
import {uploadCurrentVersion} from './upload.js';

// After one of these, every further transfer in the same direction would fail too.
const BLOCKING_ERROR_CODES = [CLOUD_ERROR.OFFLINE, CLOUD_ERROR.SIGNED_OUT, CLOUD_ERROR.FULL];

/** Runs `operation(context, replica)` on each replica, and resolves to the errors. One damaged file does not block the others. */
const runOnReplicas = async (context, replicas, operation) => {
    const errors = [];

    for (const replica of replicas) {
        await operation(context, replica).catch((error) => errors.push(error));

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

    const findLocalEntry = async ({game, key}) => (await listSaves(game.id)).find((entry) => entry.key === key);

    const context = {...dependencies, findLocalEntry, damagedContentIds: new Set()};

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
            const storedKeys = [...(await listSaves(game.id)), ...cloudFiles].map(({key}) => key);

            for (const key of new Set([...storedKeys, ...Object.keys(ledger.getRecords(game.id))])) {
                replicas.push(openSaveReplica(ledger, {device, game, key, cloudFiles: cloudFiles.filter((file) => file.key === key)}));
            }
        }

        return [...replicas.filter(({key}) => key === BATTERY_KEY), ...replicas.filter(({key}) => key !== BATTERY_KEY)];
    };

    const markSettledGames = (unsettledGames, replicas) => {
        const waitingGameIds = new Set(replicas.filter((replica) => replica.isAwaitingUpload() || replica.isAwaitingDownload()).map(({game}) => game.id));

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

        errors.push(...(await runOnReplicas(context, replicas, recordLocalChange)));

        if (listing) {
            errors.push(...(await runOnReplicas(context, replicas, downloadUnseenFiles)));
            errors.push(...(await runOnReplicas(context, replicas, uploadCurrentVersion)));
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
