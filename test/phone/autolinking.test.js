import {existsSync, readdirSync} from 'node:fs';
import {ANDROID_MANIFEST_PATH, listAttributes, readJson, readXml, resolvePath, runNode} from './projects.js';

const libraryNames = Object.keys(readJson('package.json').dependencies).filter((name) => name !== 'react-native');

const packageDirectories = {
    ...Object.fromEntries(libraryNames.map((name) => [name, resolvePath('node_modules', name)])),
    ...Object.fromEntries(readdirSync(resolvePath('modules')).map((name) => [name, resolvePath('modules', name)])),
};

const hasPodspec = (directory) => existsSync(directory) && readdirSync(directory).some((name) => name.endsWith('.podspec'));

const NATIVE_CODE_CHECKS = {
    ios: (directory) => hasPodspec(directory) || hasPodspec(`${directory}/ios`),
    android: (directory) => ['build.gradle', 'build.gradle.kts'].some((name) => existsSync(`${directory}/android/${name}`)),
};

/** Runs the commands that the Podfile and settings.gradle run. */
const listLinkedPackages = (platform) => {
    const runCommand = (command, commandPlatform) =>
        runNode(platform, [
            '--no-warnings',
            '--eval',
            "require('expo/bin/autolinking')",
            'expo-modules-autolinking',
            command,
            '--json',
            '--platform',
            commandPlatform,
        ]);

    const {dependencies} = runCommand('react-native-config', platform);
    const {modules} = runCommand('resolve', platform === 'ios' ? 'apple' : platform);

    return [...Object.keys(dependencies), ...modules.map(({packageName}) => packageName)];
};

const linkedPackages = {ios: listLinkedPackages('ios'), android: listLinkedPackages('android')};

/** The permissions that remain when the manifests of the linked libraries are merged into those at `manifestPaths`. */
const listMergedPermissions = async (...manifestPaths) => {
    const libraryPaths = linkedPackages.android
        .map((name) => `${packageDirectories[name] ?? resolvePath('node_modules', name)}/android/src/main/AndroidManifest.xml`)
        .filter((path) => existsSync(path));
    const documents = await Promise.all([...manifestPaths, ...libraryPaths].map(readXml));
    const entries = documents.flatMap(({manifest}) => listAttributes(manifest, 'uses-permission'));
    const removedNames = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
    const names = entries.map((entry) => entry['android:name']).filter((name) => !removedNames.includes(name));

    return [...new Set(names)].map((name) => name.replace('android.permission.', '')).sort();
};

test.each(['ios', 'android'])('%s links every dependency and local module that has native code for it', (platform) => {
    const expectedNames = Object.keys(packageDirectories).filter((name) => NATIVE_CODE_CHECKS[platform](packageDirectories[name]));

    expect(linkedPackages[platform]).toEqual(expect.arrayContaining(expectedNames));
});

test('the Android app gains no unused permission from its libraries', async () => {
    expect(await listMergedPermissions(ANDROID_MANIFEST_PATH)).toEqual([
        'ACCESS_LOCAL_NETWORK',
        'ACCESS_NETWORK_STATE',
        'ACCESS_WIFI_STATE',
        'CAMERA',
        'CHANGE_WIFI_MULTICAST_STATE',
        'INTERNET',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
});

test('the Wear app gains no unused permission from its libraries', async () => {
    expect(await listMergedPermissions('watch/wearos/src/main/AndroidManifest.xml', 'watch/wearos/src/release/AndroidManifest.xml')).toEqual(['VIBRATE']);
});
