import {decodeCheats} from '../../../src/lib/cheats/decodeCheats.js';
import {flattenOperations, OPERATION} from '../../../src/lib/cheats/operations.js';
import {createOperationRunner} from './operationRunner.js';
import {createRomPatcher} from './romPatcher.js';

/** Applies cheats to the core behind `cheatTarget`: ROM patches at once, and RAM codes at each vertical blank. */
export const createCheatEngine = (system, cheatTarget) => {
    const runOperations = createOperationRunner(system, cheatTarget);
    let romPatcher = null;
    let romPatches = [];
    let frameOperations = [];
    let isCheatButtonPressed = false;

    const handleVerticalBlank = () => {
        runOperations(frameOperations, isCheatButtonPressed);
        isCheatButtonPressed = false;
    };

    const installCheats = () => {
        romPatcher.setPatches(romPatches);
        cheatTarget.setVerticalBlankHook(frameOperations.length > 0 ? handleVerticalBlank : null);
    };

    /** Replaces the list with `[{format, lines, enabled = true}]`. An entry that is off does not run, but still keys those after it. */
    const setCheats = (cheats) => {
        const operations = decodeCheats(system, cheats).flatMap((decoded, index) => (cheats[index].enabled === false ? [] : decoded.operations));

        // A patch ignores any condition around it: the ROM is no part of a state, so it must not depend on earlier frames.
        romPatches = flattenOperations(operations).filter(({type}) => type === OPERATION.ROM_PATCH);
        frameOperations = operations.filter(({type}) => type !== OPERATION.ROM_PATCH && type !== OPERATION.DIRECTIVE);

        if (romPatcher) {
            installCheats();
        }
    };

    /** Call after each `load()`, while the core's ROM copy is still unpatched. */
    const handleRomLoaded = () => {
        romPatcher = createRomPatcher(system, cheatTarget);
        installCheats();
    };

    /** Holds the cheat device's own button for the next vertical blank. */
    const pressCheatButton = () => {
        isCheatButtonPressed = frameOperations.length > 0;
    };

    return {setCheats, handleRomLoaded, pressCheatButton};
};
