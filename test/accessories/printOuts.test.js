import {BUTTON} from '../../src/lib/controls/buttons.js';
import {COMMAND, STATUS} from '../../src/lib/printer/protocol.js';
import {gameRemoved} from '../../src/reducers/games.js';
import {PRINT_LIMITS, discardPrintOut, printOutAdded, savePrintOutToPhotos} from '../../src/reducers/printOuts.js';
import {GAME_ID} from '../support/playerHarness.js';
import {SCENE_FRAME, startBooth} from './boothHarness.js';
import {buildPacket, buildPart} from './packets.js';
import {compareWithPrintedCard} from './printedCard.js';

let booth;
let photos;

/** Sends `bytes` over the link port in place of the game, and returns the last reply. */
const sendBytes = (bytes) => bytes.map((byte) => booth.page.session.hooks.getAccessoryPeer().exchange(byte)).at(-1);

const printPart = async (printOptions) => {
    sendBytes(buildPart(1, printOptions));
    await booth.page.runTicks(1);
};

const listPrintFiles = () => booth.files.list(`games/${GAME_ID}/prints`);

const getRowCounts = () => booth.getPrintOuts().map(({rowCount}) => rowCount);

beforeEach(async () => {
    photos = {requestPermission: jest.fn(async () => true), addImage: jest.fn(async () => {})};
    booth = await startBooth({photos});
});

describe('printing', () => {
    test("Snap Booth's two parts are stored as one PNG scaled by 4", async () => {
        await booth.page.runTicks(60);
        await booth.pressButton(BUTTON.A);
        await booth.pressButton(BUTTON.A);
        await booth.session.call('setSpeed', 15);
        await booth.page.runTicks(45);

        const [printOut] = booth.getPrintOuts();

        expect(booth.printerActivity).toEqual([true, false]);
        expect(booth.getPrintOuts()).toEqual([expect.objectContaining({gameId: GAME_ID, savedToPhotos: false})]);
        expect(compareWithPrintedCard(await booth.files.readBytes(printOut.imagePath), SCENE_FRAME)).toEqual({width: 640, height: 640, wrongPixelCount: 0});
    });

    test('an unfinished strip is stored when the game pauses, with no further tick', async () => {
        await printPart({margins: 0});
        await booth.session.call('pause');
        await booth.session.call('autosave');

        expect(getRowCounts()).toEqual([16]);
    });

    test('a strip that continues after a pause replaces its stored beginning', async () => {
        await printPart({margins: 0});
        await booth.session.call('pause');
        await booth.session.call('resume');
        await printPart({margins: 0x03});

        expect(getRowCounts()).toEqual([32]);
        expect(await listPrintFiles()).toHaveLength(1);
    });

    test('rewinding through a print does not print it again', async () => {
        await booth.page.runTicks(30);
        await booth.pressButton(BUTTON.A);
        await booth.session.call('setSpeed', 15);
        await booth.pressButton(BUTTON.A);
        await booth.page.runTicks(15);
        await booth.session.call('setRewinding', true);
        await booth.page.runTicks(150);

        expect(getRowCounts()).toEqual([160]);
    });

    test('a full disk is reported', async () => {
        booth.files.options.set({isDiskFull: true});
        await printPart();

        expect(booth.notices).toEqual([{tone: 'error', title: "Your print couldn't be kept", message: expect.stringContaining('out of storage')}]);
    });
});

describe('a game that prints without end', () => {
    test('stops at the count limit, and keeps its earlier prints', async () => {
        for (let index = 0; index < PRINT_LIMITS.count - 2; index++) {
            booth.store.dispatch(printOutAdded({id: `earlier-${index}`, gameId: GAME_ID, sizeBytes: 1}));
        }

        Array.from({length: 10}, () => sendBytes(buildPart(1)));
        await booth.page.runTicks(1);

        expect(await listPrintFiles()).toHaveLength(2);
        expect(booth.getPrintOuts()).toHaveLength(PRINT_LIMITS.count);
    });

    test('stops at the size limit', async () => {
        booth.store.dispatch(printOutAdded({id: 'large', gameId: GAME_ID, sizeBytes: PRINT_LIMITS.sizeBytes}));
        await printPart();

        expect(await listPrintFiles()).toEqual([]);
    });

    test('sees a paper jam once its storage is full', async () => {
        await booth.session.call('setPrintStorageFull', true);
        await printPart();

        expect(sendBytes(buildPacket(COMMAND.STATUS))).toBe(STATUS.PAPER_JAM);
    });

    test('sees a paper jam if it prints faster than strips are stored', () => {
        Array.from({length: 20}, () => sendBytes(buildPart(1)));

        expect(sendBytes(buildPacket(COMMAND.STATUS)) & STATUS.PAPER_JAM).toBe(STATUS.PAPER_JAM);
    });
});

describe('a stored print', () => {
    const saveToPhotos = () => booth.store.dispatch(savePrintOutToPhotos(booth.getPrintOuts()[0]));
    const getSavedFlags = () => booth.getPrintOuts().map(({savedToPhotos}) => savedToPhotos);

    beforeEach(() => printPart());

    test('is marked once it is saved to Photos', async () => {
        expect(await saveToPhotos()).toBe(true);
        expect(getSavedFlags()).toEqual([true]);
    });

    test('stays unmarked if Photos access is denied', async () => {
        photos.requestPermission.mockResolvedValue(false);

        expect(await saveToPhotos()).toBe(false);
        expect(getSavedFlags()).toEqual([false]);
    });

    test('stays unmarked if saving to Photos fails', async () => {
        photos.addImage.mockRejectedValue(new Error('ENOSPC'));

        await expect(saveToPhotos()).rejects.toThrow('ENOSPC');
        expect(getSavedFlags()).toEqual([false]);
    });

    test('loses its record and its file when discarded', async () => {
        await booth.store.dispatch(discardPrintOut(booth.getPrintOuts()[0]));

        expect([booth.getPrintOuts(), await listPrintFiles()]).toEqual([[], []]);
    });

    test("is removed with its game, unlike another game's", () => {
        booth.store.dispatch(printOutAdded({id: 'other', gameId: 'game-2'}));
        booth.store.dispatch(gameRemoved(GAME_ID));

        expect(Object.keys(booth.store.getState().printOuts)).toEqual(['other']);
    });
});
