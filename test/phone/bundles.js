// Builds each release bundle with the command that Xcode and Gradle run. It is slow, so it has a script of its own.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, readdirSync, rmSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {availableParallelism, tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {promisify} from 'node:util';

const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
const HERMESC_PATHS = {
    'darwin-arm64': 'osx-bin/hermesc',
    'darwin-x64': 'osx-bin/hermesc',
    'linux-x64': 'linux64-bin/hermesc',
    'win32-x64': 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|bench|node_modules\/(react-dom|react-native-web))\//;
const SESSION_PAGE_PATH = 'modules/session-page/build/sessionPage.js';

const BUNDLES = [
    {name: 'iOS', platform: 'ios', entryFile: 'index.js', isPhone: true},
    {name: 'Android', platform: 'android', entryFile: 'index.js', isPhone: true},
    {name: 'Wear OS', platform: 'android', entryFile: 'watch/index.js', isPhone: false},
];

const require = createRequire(import.meta.url);
const hostName = `${process.platform}-${process.arch}`;

const runCommand = (command, commandArguments) =>
    promisify(execFile)(command, commandArguments, {cwd: ROOT_DIRECTORY, env: {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'}});

/** Resolves to the bundle's source paths, relative to the project. */
const buildBundle = async ({platform, entryFile}, bundlePath) => {
    const options = {
        platform,
        dev: false,
        minify: false,
        'entry-file': entryFile,
        'bundle-output': bundlePath,
        'sourcemap-output': `${bundlePath}.map`,
        'assets-dest': dirname(bundlePath),
        'max-workers': availableParallelism(),
    };

    await runCommand(process.execPath, [
        require.resolve('expo/bin/cli'),
        'export:embed',
        ...Object.entries(options).flatMap(([key, value]) => [`--${key}`, String(value)]),
    ]);

    return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map((path) => path.replace(/^\//, ''));
};

const compileBytecode = (bundlePath, bytecodePath) => {
    const packagePath = require.resolve('hermes-compiler/package.json', {paths: [require.resolve('react-native/package.json')]});

    return runCommand(join(dirname(packagePath), 'hermesc', HERMESC_PATHS[hostName]), ['-emit-binary', '-Og', '-w', '-out', bytecodePath, bundlePath]);
};

for (const bundle of BUNDLES) {
    describe(`${bundle.name} release bundle`, () => {
        const outputDirectory = mkdtempSync(join(tmpdir(), 'cartwheel-bundle-'));
        const bundlePath = join(outputDirectory, 'bundle.js');
        let sourcePaths;

        before(async () => {
            sourcePaths = await buildBundle(bundle, bundlePath);
        });

        after(() => rmSync(outputDirectory, {recursive: true}));

        test('holds its entry and no development code', () => {
            assert.deepEqual(
                sourcePaths.filter((path) => path === bundle.entryFile || DEVELOPMENT_SOURCE_PATTERN.test(path)),
                [bundle.entryFile],
            );
        });

        test('compiles with hermesc', {skip: !HERMESC_PATHS[hostName] && `hermes-compiler has no binary for ${hostName}`}, async () => {
            await compileBytecode(bundlePath, `${bundlePath}.hbc`);

            assert.ok(statSync(`${bundlePath}.hbc`).size > 0);
        });

        if (bundle.isPhone) {
            test('holds the cores only inside the session page', () => {
                assert.deepEqual(
                    sourcePaths.filter((path) => path.startsWith('modules/')),
                    [SESSION_PAGE_PATH],
                );
            });

            test('ships the three text fonts and the icon font', () => {
                assert.equal(readdirSync(outputDirectory, {recursive: true}).filter((path) => path.endsWith('.ttf')).length, 4);
            });
        }
    });
}
