import assert from 'node:assert/strict';
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {DEMO_CARTRIDGES} from '../../dev/cartridges/index.js';
import {isManualSlotEntry} from '../../src/lib/saves/describeHistoryEntry.js';
import {buildDemo} from '../support/demoCartridges.js';

const CHECKPOINT_INTERVAL = 25;
const STUCK_TIMEOUT_MS = 20_000;

/** Runs in the page. Returns the centre of every enabled control that a finger could reach, or null if there is none. */
const findTapTargets = () => {
    const targets = [...document.querySelectorAll(':is([role=button], [role=radio], [role=switch]):not([aria-disabled=true], [aria-hidden=true] *)')]
        .map((element) => {
            const {x, y, width, height} = element.getBoundingClientRect();

            return {element, x: x + width / 2, y: y + height / 2};
        })
        .filter(({element, x, y}) => element.contains(document.elementFromPoint(x, y)))
        .map(({element, x, y}) => ({x, y, label: element.ariaLabel ?? element.textContent}));

    return targets.length > 0 ? targets : null;
};

/** Resolves to `{[gameId]: {saves, history, errors}}`, where `errors` come from reading each save in use. */
const readAllSaves = (page) =>
    page.evaluate(async () => {
        const {store, services} = window.cartwheel;
        const savesByGameId = {};

        for (const {id, filePath} of Object.values(store.getState().games)) {
            const [saves, history] = await Promise.all([services.saveStore.listSaves(id), services.saveStore.listHistory(id)]);
            const reads = await Promise.allSettled(saves.map(({key}) => services.saveStore.readSave(id, key)));

            // A game without its file is being deleted.
            if (await services.files.exists(filePath)) {
                savesByGameId[id] = {saves, history, errors: reads.filter(({reason}) => reason).map(({reason}) => reason.message)};
            }
        }

        return savesByGameId;
    });

const assertNoSaveLost = (previousSaves, currentSaves) => {
    for (const [gameId, {saves, history, errors}] of Object.entries(currentSaves)) {
        assert.deepEqual(errors, []);

        for (const previous of previousSaves[gameId]?.saves ?? []) {
            const isKept = [...saves, ...history].some(
                ({key, contentId}) => key === previous.key && (!isManualSlotEntry(previous) || contentId === previous.contentId),
            );

            assert(isKept, `Save ${previous.path} was lost`);
        }
    }
};

/** Performs `actionCount` seeded actions. Throws if no control can be reached or a save is lost. Resolves to the labels that were tapped. */
export const runRandomActions = async (app, {seed, actionCount}) => {
    const {page} = app;
    const random = xoroshiro128plus(seed);
    const pickItem = (items) => items[uniformInt(random, 0, items.length - 1)];
    const tappedLabels = [];

    const tapControl = async () => {
        const {x, y, label} = pickItem(await (await page.waitForFunction(findTapTargets, null, {timeout: STUCK_TIMEOUT_MS})).jsonValue());

        tappedLabels.push(label);
        await page.mouse.click(x, y, {delay: pickItem([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 550])});
    };

    const importDemo = () => {
        const {fileName, rom} = buildDemo(pickItem(DEMO_CARTRIDGES).id);

        return app.deliverFile(fileName, rom);
    };

    const visitBackground = async () => {
        await app.setBackgrounded(true);
        await app.setBackgrounded(false);
    };

    const weightedActions = [
        [170, tapControl],
        [6, () => page.keyboard.press('Escape')],
        [5, () => page.setViewportSize({width: page.viewportSize().height, height: page.viewportSize().width})],
        [6, visitBackground],
        [5, () => app.setStandInOptions('files', {isDiskFull: pickItem([true, false, false, false])})],
        [3, () => page.evaluate(() => window.cartwheel.terminateSessionPage())],
        [3, importDemo],
        [2, app.launch],
    ].flatMap(([weight, action]) => Array(weight).fill(action));
    let previousSaves = {};

    page.on('filechooser', (chooser) =>
        chooser
            .element()
            .dispatchEvent('cancel')
            .catch(() => {}),
    );

    for (let actionIndex = 1; actionIndex <= actionCount; actionIndex++) {
        await pickItem(weightedActions)();

        if (actionIndex % CHECKPOINT_INTERVAL === 0) {
            const currentSaves = await readAllSaves(page);

            assertNoSaveLost(previousSaves, currentSaves);
            previousSaves = currentSaves;
        }
    }

    return tappedLabels;
};
