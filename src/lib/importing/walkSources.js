import {runWithTemporaryPath} from '../../database/temporaryPath.js';
import {isStorageFullError} from '../../interfaces/files.js';
import {hasGameExtension, isIgnoredEntry, splitEntryPath} from './fileNames.js';
import {identifyFile} from './identifyFile.js';
import {ImportError, createFailureOutcome, throwIfAborted} from './importError.js';
import {MAX_FILE_BYTES, MAX_ZIP_BYTES, MAX_ZIP_EXTRACTED_BYTES} from './limits.js';
import {locateEntryData, readZipDirectory} from './zipDirectory.js';

/** The part of a source's progress that copying it into app storage accounts for. */
const COPY_FRACTION = 0.3;

/** Errors of one entry that end the whole archive. */
const FATAL_ENTRY_CODES = ['cancelled', 'zipEntryOverflow'];

const assertSourceSize = async (source) => {
    if (hasGameExtension(source.name) && (await source.exceedsSize(MAX_FILE_BYTES))) {
        throw new ImportError('gameTooLarge');
    }

    if (await source.exceedsSize(MAX_ZIP_BYTES)) {
        throw new ImportError('fileTooLarge');
    }
};

const copySource = async ({signal, reportProgress}, source, path) => {
    try {
        await source.copyTo(path, {signal, onProgress: (fraction) => reportProgress(source.name, fraction * COPY_FRACTION)});
    } catch (error) {
        throwIfAborted(signal);
        throw isStorageFullError(error) ? error : new ImportError('unreadable', {cause: error.message});
    }

    throwIfAborted(signal);
};

const visitZipEntry = (context, archive, entry, onProgress) =>
    runWithTemporaryPath(context, async (outputPath) => {
        const {files, archives, signal, visitor} = context;
        const {name, directory} = splitEntryPath(entry.path);

        if (entry.size > MAX_FILE_BYTES) {
            throw new ImportError('gameTooLarge');
        }

        await archives.extractEntry({archivePath: archive.path, entry: await locateEntryData(files, archive, entry), outputPath, signal, onProgress});
        throwIfAborted(signal);

        const file = await identifyFile(files, outputPath, name);

        if (file.kind === 'archive') {
            throw new ImportError('nestedArchive');
        }

        return visitor.isRelevantEntry(file) ? visitor.visitFile({...file, directory: `${archive.name}/${directory}`}) : null;
    });

const sumEntrySizes = (entries) => entries.reduce((total, {size}) => total + (size > MAX_FILE_BYTES ? 0 : size), 0);

const walkZip = async (context, archive) => {
    const {files, signal, visitor, results, reportProgress} = context;
    const entries = (await readZipDirectory(files, archive)).filter((entry) => !isIgnoredEntry(entry.path));
    const totalSize = sumEntrySizes(entries);
    const initialResultCount = results.length;

    if (totalSize > MAX_ZIP_EXTRACTED_BYTES) {
        throw new ImportError('zipExtractsTooLarge', {totalSize});
    }

    for (const [index, entry] of entries.entries()) {
        const {name} = splitEntryPath(entry.path);
        const onProgress = (fraction) => reportProgress(name, COPY_FRACTION + ((1 - COPY_FRACTION) * (index + fraction)) / entries.length);

        throwIfAborted(signal);
        onProgress(0);

        const outcome = await visitZipEntry(context, archive, entry, onProgress).catch((error) => {
            if (FATAL_ENTRY_CODES.includes(error.code)) {
                throw error;
            }

            return createFailureOutcome(error);
        });

        if (outcome) {
            results.push({fileName: name, archiveName: archive.name, hasLegacyName: entry.hasLegacyName, ...outcome});
        }
    }

    if (results.length === initialResultCount) {
        throw new ImportError('zipWithoutMatch', {kind: visitor.expectedKind});
    }
};

const walkSource = (context, source) =>
    runWithTemporaryPath(context, async (path) => {
        throwIfAborted(context.signal);
        context.reportProgress(source.name, 0);
        await assertSourceSize(source);
        await copySource(context, source, path);

        const file = await identifyFile(context.files, path, source.name);

        if (file.kind !== 'archive') {
            context.results.push({fileName: source.name, ...(await context.visitor.visitFile({...file, directory: ''}))});
        } else if (file.format === 'zip') {
            await walkZip(context, file);
        } else {
            throw new ImportError('unsupportedArchive', {format: file.format});
        }
    });

/**
 * Puts each source, or each entry of a zipped source, in a temporary file and calls `visitor.visitFile(file)`, which resolves to an outcome
 * and may move the file away. Entries that fail `visitor.isRelevantEntry(file)` are skipped silently; `visitor.expectedKind` names what a zip
 * with no other entry lacks. Never rejects: resolves to one `{fileName, archiveName?, hasLegacyName?, ...outcome}` per file,
 * with every source released.
 */
export const walkSources = async (context, sources, visitor) => {
    const results = [];

    for (const [index, source] of sources.entries()) {
        const reportProgress = (fileName, fraction) => context.onProgress({fileName, fraction: (index + fraction) / sources.length});

        try {
            await walkSource({...context, visitor, results, reportProgress}, source);
        } catch (error) {
            results.push({fileName: source.name, ...createFailureOutcome(error)});
        }

        await source.release();
    }

    return results;
};
