import {createFilesStandIn} from '../../dev/standIns/files.js';
import {createFiles} from '../../platform/files.js';
import {FILE_CHUNK_BYTE_LENGTH} from '../../src/interfaces/files.js';
import {setUpDevice} from './doubles/blobUtil.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));

describe.each([
    ['the stand-in', createFilesStandIn, 'ios'],
    ['the iOS adapter', createFiles, 'ios'],
    ['the Android adapter', createFiles, 'android'],
])('files: %s', (_name, createSubject, platformName) => {
    let files;

    const readText = async (path) => Buffer.from(await files.readBytes(path)).toString();

    setUpDevice(platformName);

    beforeEach(async () => {
        files = createSubject();
        await files.writeBytes('games/1/source', Buffer.from('abc'));
    });

    test('a range stops at the end of the file', async () => {
        expect([...(await files.readRange('games/1/source', 1, 10))]).toEqual([98, 99]);
    });

    test('appending creates and extends a file', async () => {
        await files.appendBytes('tmp/new', Buffer.from('ab'));
        await files.appendBytes('tmp/new', Buffer.from('cd'));

        expect(await readText('tmp/new')).toBe('abcd');
    });

    test('chunks decode separately and cover the file', async () => {
        const chunkLengths = [];

        await files.writeBytes('large', new Uint8Array(FILE_CHUNK_BYTE_LENGTH + 5));
        await files.readBase64Chunks('large', (base64) => chunkLengths.push(Buffer.from(base64, 'base64').length));

        expect(chunkLengths).toEqual([FILE_CHUNK_BYTE_LENGTH, 5]);
    });

    test("a move creates the target's directory and removes the source", async () => {
        await files.move('games/1/source', 'games/2/saves/target');

        expect([await readText('games/2/saves/target'), await files.exists('games/1/source')]).toEqual(['abc', false]);
    });

    test.each(['move', 'copy'])('%s never replaces an existing target', async (methodName) => {
        await files.writeBytes('target', Buffer.from('old'));

        await expect(files[methodName]('games/1/source', 'target')).rejects.toThrow('already exists');
        expect(await readText('target')).toBe('old');
    });

    test('a listing names subdirectories', async () => {
        expect(await files.list('games')).toEqual(['1']);
    });

    test('removal is recursive, and can be repeated', async () => {
        await files.remove('games');
        await files.remove('games');

        expect(await files.list('games')).toEqual([]);
    });

    test('the hash is SHA-1 in lower-case hex', async () => {
        expect(await files.hashSha1('games/1/source')).toBe('a9993e364706816aba3e25717850c26c9cd0d89d');
    });
});
