import {existsSync, readdirSync} from 'node:fs';
import {ANDROID_MANIFEST_PATH, DOCUMENT_EXTENSIONS, listAttributes, readJson, readText, readXml, resolvePath} from './projects.js';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';

describe('Gradle project', () => {
    const buildScript = readText('android/app/build.gradle');

    test('has the identifier of app.json', () => {
        expect(buildScript).toContain(`applicationId '${readJson('app.json').expo.android.package}'`);
    });

    test('has the version of package.json', () => {
        expect(buildScript).toContain(`versionName '${readJson('package.json').version}'`);
    });

    test('holds no signing password', () => {
        expect(buildScript + readText('android/gradle.properties')).not.toMatch(/Password\s*['"=]/);
    });

    test("has one application module, because React Native's plugin fails in a second", () => {
        expect(readText('android/settings.gradle').match(/^include .*/gm)).toEqual(["include ':app'"]);
    });

    test('names only paths that exist', () => {
        const paths = [...buildScript.matchAll(/'(\.\.\/[^']+)'/g)].map(([, path]) => path);

        expect(paths).toContain('../../watch/wearos/src/main');
        expect(paths.filter((path) => !existsSync(resolvePath('android/app', path)))).toEqual([]);
    });

    test.each(['android/app/src/main', 'watch/wearos/src/main'])("the classes of the manifest in %s are in the module's namespace", (directory) => {
        const [, namespace] = buildScript.match(/namespace '(.+)'/);
        const classNames = [...readText(`${directory}/AndroidManifest.xml`).matchAll(/android:name="\.(\w+)"/g)].map(([, name]) => name);
        const firstLines = classNames.map((name) => readText(`${directory}/java/${namespace.replaceAll('.', '/')}/${name}.kt`).split('\n')[0]);

        expect(firstLines).toEqual([`package ${namespace}`, `package ${namespace}`]);
    });

    test('defines every resource that it references', () => {
        const paths = readdirSync(resolvePath(RESOURCE_DIRECTORY), {recursive: true});
        const xmlPaths = paths.filter((path) => path.endsWith('.xml')).map((path) => `${RESOURCE_DIRECTORY}/${path}`);
        const xml = [ANDROID_MANIFEST_PATH, ...xmlPaths].map(readText).join('');
        const fileResources = paths.map((path) => path.replace(/^([a-z]+).*[/\\](\w+)\.\w+$/, '@$1/$2'));
        const valueResources = [...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `@${type}/${name}`);

        expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(xml.match(/@[a-z]+\/\w+/g)));
    });
});

describe('AndroidManifest.xml', () => {
    let manifest;
    let application;
    let activity;

    const listViewFilterData = () =>
        activity['intent-filter']
            .filter((filter) => listAttributes(filter, 'action')[0]['android:name'] === 'android.intent.action.VIEW')
            .flatMap((filter) => listAttributes(filter, 'data'));

    const readXmlResource = (reference) => readXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);

    beforeAll(async () => {
        ({manifest} = await readXml(ANDROID_MANIFEST_PATH));
        [application] = manifest.application;
        [activity] = application.activity;
    });

    test('requires no hardware feature', () => {
        expect(listAttributes(manifest, 'uses-feature').filter((feature) => feature['android:required'] !== 'false')).toEqual([]);
    });

    test.each([...DOCUMENT_EXTENSIONS, 'zip'])('opens .%s files', (extension) => {
        expect(listViewFilterData()).toContainEqual({'android:pathPattern': `.*\\\\.${extension}`, 'android:pathSuffix': `.${extension}`});
    });

    test.each(['application/octet-stream', 'application/zip'])('opens content of type %s', (mimeType) => {
        expect(listViewFilterData()).toContainEqual({'android:mimeType': mimeType});
    });

    test('keeps the activity through rotation, folding and connecting a gamepad', () => {
        expect(activity.$['android:configChanges'].split('|')).toEqual(
            expect.arrayContaining(['orientation', 'screenSize', 'screenLayout', 'smallestScreenSize', 'keyboard', 'keyboardHidden', 'navigation']),
        );
    });

    test('does not mirror the controller in right-to-left locales', () => {
        expect(application.$['android:supportsRtl']).toBe('false');
    });

    test('backs up only the backup directory, on every Android version', async () => {
        const expectedRules = {include: [{$: {domain: 'file', path: 'backup/'}}]};

        expect(application.$['android:allowBackup']).toBe('true');
        expect(await readXmlResource(application.$['android:fullBackupContent'])).toEqual({'full-backup-content': expectedRules});
        expect(await readXmlResource(application.$['android:dataExtractionRules'])).toEqual({
            'data-extraction-rules': {'cloud-backup': [expectedRules], 'device-transfer': [expectedRules]},
        });
    });
});
