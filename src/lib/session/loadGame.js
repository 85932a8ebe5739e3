import {AUTOSAVE_KEY, BATTERY_KEY, SAVE_REASON} from '../../database/saveEntry.js';
import {DAMAGED_SAVE} from '../../database/saveFile.js';
import {BOOT_RESULT} from '../../session/sessionState.js';

export const MISSING_GAME_FILE = 'MISSING_GAME_FILE';

/** Streams the file at `path` to the page, where the `takeRom` command returns it. The app never decodes it. */
export const sendRom = async ({files, session}, path) => {
    if (!(await files.exists(path))) {
        throw Object.assign(new Error(`Game file ${path} does not exist`), {code: MISSING_GAME_FILE});
    }

    await session.call('beginRom', await files.getSize(path));
    await files.readBase64Chunks(path, (base64) => session.send('appendRom', base64));
};

const readOptionalSave = async (saveStore, gameId, key) => {
    try {
        return {save: await saveStore.readSave(gameId, key), isDamaged: false};
    } catch (error) {
        if (error.code !== DAMAGED_SAVE) {
            throw error;
        }

        return {save: null, isDamaged: true};
    }
};

/** Loads `game` into the page. `supersededEntry` is the history entry of an autosave that a different battery save has outdated. */
export const loadGame = async (services, {game, cheats, isColdBoot, startsPaused}) => {
    const {saveStore, session} = services;
    const battery = await readOptionalSave(saveStore, game.id, BATTERY_KEY);
    const autosave = isColdBoot ? {save: null, isDamaged: false} : await readOptionalSave(saveStore, game.id, AUTOSAVE_KEY);

    await sendRom(services, game.filePath);

    const bootResult = await session.call('loadGame', {
        gameId: game.id,
        system: game.system,
        overrides: game.overrides,
        cheats,
        startsPaused,
        battery: battery.save,
        autosaveBase64: autosave.save?.base64,
    });

    // The file is whole, so another release may load it. Left in slot 0, it would be deleted by the next two autosaves.
    if (bootResult === BOOT_RESULT.AUTOSAVE_DAMAGED) {
        await saveStore.deleteSave(game.id, AUTOSAVE_KEY, SAVE_REASON.OVERWRITTEN);
    }

    return {
        isBatteryDamaged: battery.isDamaged,
        isAutosaveDamaged: autosave.isDamaged || bootResult === BOOT_RESULT.AUTOSAVE_DAMAGED,
        supersededEntry: bootResult === BOOT_RESULT.AUTOSAVE_OUTDATED ? await saveStore.deleteSave(game.id, AUTOSAVE_KEY, SAVE_REASON.SUPERSEDED) : null,
    };
};
