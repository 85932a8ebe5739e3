import {randomUUID} from 'node:crypto';
import {createCloudStandIn} from '../../dev/standIns/cloud.js';
import {createFilesStandIn} from '../../dev/standIns/files.js';
import {encodeBatteryFile} from '../../src/database/batteryFile.js';
import {createSaveStore} from '../../src/database/saveStore.js';
import {getGameDirectory} from '../../src/interfaces/files.js';
import {createSyncEngine} from '../../src/lib/sync/syncEngine.js';

/** A distinct save for each `value`. Sync never looks inside a save, so one kind serves for states too. */
export const createSave = (value) => encodeBatteryFile(new Uint8Array(new Uint32Array(64).fill(value).buffer));

/** A device with real save storage and the real sync engine, on the cloud directory `cloudStore`. */
export const createSimulatedDevice = (deviceName, cloudStore, now) => {
    const files = createFilesStandIn();
    const cloud = createCloudStandIn({store: cloudStore, deviceName});
    const recordsByGameId = {};
    const ledger = {
        getRecords: (gameId) => recordsByGameId[gameId] ?? {},
        setRecord: async (gameId, key, record) => {
            recordsByGameId[gameId] = {...recordsByGameId[gameId], [key]: record};
        },
    };

    /** Discards everything that is held in memory. */
    const restart = () => {
        device.saveStore = createSaveStore({files, createId: randomUUID, now});
        device.runPass = createSyncEngine({
            cloud,
            files,
            ledger,
            now,
            saveStore: device.saveStore,
            getGames: () => device.games,
            isGameOpen: () => device.isGameOpen,
            onConflict: (conflict) => device.conflicts.push(conflict),
        }).runPass;
    };

    const importGame = async (gameNumber = 0, id = randomUUID()) => {
        const game = {
            id,
            title: `Game ${gameNumber}`,
            fileHash: String(gameNumber).padStart(40, '0'),
            filePath: `${getGameDirectory(id)}/game.rom`,
            lastPlayedAt: null,
        };

        await files.writeBytes(game.filePath, new Uint8Array(1));
        device.games.push(game);

        return game;
    };

    /** The second pass sees the uploads of the first confirmed. */
    const syncFully = async () => {
        await device.runPass();

        return device.runPass();
    };

    const getGameId = () => device.games[0].id;

    const device = {
        cloud,
        files,
        ledger,
        games: [],
        conflicts: [],
        isGameOpen: false,
        restart,
        importGame,
        syncFully,
        writeSave: (key, value) => device.saveStore.writeSave(getGameId(), key, createSave(value)),
        deleteSave: (key) => device.saveStore.deleteSave(getGameId(), key),
        listSaves: () => device.saveStore.listSaves(getGameId()),
        listHistory: () => device.saveStore.listHistory(getGameId()),
        getContentIds: async () => Object.fromEntries((await device.listSaves()).map(({key, contentId}) => [key, contentId])),
    };

    restart();

    return device;
};
