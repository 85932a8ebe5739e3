import {createArchivesStandIn} from '../../dev/standIns/archives.js';
import {createArchives} from '../../platform/archives.js';
import {createFiles} from '../../platform/files.js';
import {isStorageFullError} from '../../src/interfaces/files.js';
import {MIB} from '../../src/lib/importing/limits.js';
import {locateEntryData, readZipDirectory} from '../../src/lib/importing/zipDirectory.js';
import {areBytesEqual, concatBytes, createFilledBytes, createNoise} from '../importing/builders/bytes.js';
import {ZIP_METHOD, buildZip, createDeflateBomb} from '../importing/builders/zips.js';
import {disk, setUpDevice} from './doubles/blobUtil.js';
import {statistics} from './doubles/zipArchive.js';

jest.mock('expo-file-system', () => require('./doubles/expoFileSystem.js'));
jest.mock('react-native-blob-util', () => require('./doubles/blobUtil.js'));
jest.mock('react-native-zip-archive', () => require('./doubles/zipArchive.js'));

const CONTENT = concatBytes(createNoise(100_000), createFilledBytes(3 * MIB, 0xff), createNoise(10));

describe.each([
    ['stand-in', 'ios', createArchivesStandIn],
    ['adapter on iOS', 'ios', createArchives],
    ['adapter on Android', 'android', createArchives],
])('archives %s', (_name, platformName, createSubject) => {
    const files = createFiles();

    setUpDevice(platformName);

    /** Extracts `fields`, the second of two entries that have the same name, to tmp/output. */
    const extractEntry = async (fields, options) => {
        const zip = buildZip([
            {path: 'game', bytes: createNoise(10)},
            {path: 'game', bytes: CONTENT, ...fields},
        ]);
        const archive = {path: 'tmp/archive', size: zip.length};

        await files.appendBytes(archive.path, zip);

        const entry = await locateEntryData(files, archive, (await readZipDirectory(files, archive))[1]);

        await createSubject({files}).extractEntry({archivePath: archive.path, entry, outputPath: 'tmp/output', ...options});
    };

    test.each(['DEFLATED', 'STORED'])('extracts a %s entry', async (methodName) => {
        await extractEntry({method: ZIP_METHOD[methodName]});

        expect(areBytesEqual(await files.readBytes('tmp/output'), CONTENT)).toBe(true);
    });

    test('leaves only the output, whatever path the entry has', async () => {
        await extractEntry({path: '../escape'});

        expect((await files.list('tmp')).sort()).toEqual(['archive', 'output']);
    });

    test.each([
        ['a wrong checksum', {crc32: 1}],
        ['invalid deflate data', {data: createFilledBytes(100, 0xff)}],
        ['less data than it declares', {size: CONTENT.length + 1}],
    ])('rejects an entry with %s', async (_case, fields) => {
        await expect(extractEntry(fields)).rejects.toMatchObject({code: 'zipCorrupt'});
    });

    test('stops early in an entry that inflates to 2 GiB', async () => {
        await expect(extractEntry({data: createDeflateBomb(2048)})).rejects.toMatchObject({code: 'zipEntryOverflow'});

        const writtenByteCount = createSubject === createArchives ? statistics.writtenByteCount : await files.getSize('tmp/output');

        expect(writtenByteCount).toBeLessThan(512 * MIB);
    });

    if (createSubject === createArchives) {
        test.each([
            ['copying the entry', 1000],
            ['inflating', MIB],
        ])('reports a disk that fills while %s', async (_step, freeByteCount) => {
            disk.freeByteCount = freeByteCount;

            expect(await extractEntry().catch(isStorageFullError)).toBe(true);
        });
    }

    test('rejects when its signal is aborted', async () => {
        const controller = new AbortController();

        controller.abort();

        await expect(extractEntry({}, {signal: controller.signal})).rejects.toMatchObject({code: 'cancelled'});
    });
});
