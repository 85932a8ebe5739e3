import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {IOSConfig} from 'expo/config-plugins';
import {DOCUMENT_EXTENSIONS, ROOT_DIRECTORY, readJson, readPlist, readText, resolvePath} from './projects.js';

const ASSETS_DIRECTORY = 'ios/Cartwheel/Images.xcassets';
const PNG_HEADER = {WIDTH_OFFSET: 16, COLOR_TYPE_OFFSET: 25, RGB_COLOR_TYPE: 2};

const {bundleIdentifier} = readJson('app.json').expo.ios;
const info = readPlist('ios/Cartwheel/Info.plist');

describe('Xcode project', () => {
    const {objects} = IOSConfig.XcodeUtils.getPbxproj(ROOT_DIRECTORY).hash.project;

    // Each section also holds a comment string for every object.
    const listObjects = (isa) => Object.values(objects[isa]).filter((object) => object.isa);
    const findTarget = (name) => listObjects('PBXNativeTarget').find((target) => target.name === name);

    const listBuildSettings = (targetName) =>
        objects.XCConfigurationList[findTarget(targetName).buildConfigurationList].buildConfigurations.map(
            ({value}) => objects.XCBuildConfiguration[value].buildSettings,
        );

    const listPhasePaths = (targetName, isa) =>
        findTarget(targetName)
            .buildPhases.flatMap(({value}) => objects[isa][value]?.files ?? [])
            .map(({value}) => objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path);

    test.each([
        ['Cartwheel', {PRODUCT_BUNDLE_IDENTIFIER: bundleIdentifier}],
        ['CartwheelWatch', {PRODUCT_BUNDLE_IDENTIFIER: `${bundleIdentifier}.watchkitapp`, INFOPLIST_KEY_WKCompanionAppBundleIdentifier: bundleIdentifier}],
    ])('%s has the identifier of app.json', (targetName, expectedSettings) => {
        expect(listBuildSettings(targetName)).toMatchObject([expectedSettings, expectedSettings]);
    });

    test('both targets have the version of package.json and the same build number', () => {
        const allSettings = ['Cartwheel', 'CartwheelWatch'].flatMap(listBuildSettings);
        const expectedSettings = {MARKETING_VERSION: readJson('package.json').version, CURRENT_PROJECT_VERSION: allSettings[0].CURRENT_PROJECT_VERSION};

        expect(allSettings).toMatchObject(allSettings.map(() => expectedSettings));
    });

    test('targets phones and tablets', () => {
        expect(listBuildSettings('Cartwheel').map((settings) => settings.TARGETED_DEVICE_FAMILY)).toEqual(['"1,2"', '"1,2"']);
    });

    test('defines every object that it references', () => {
        const definedIds = Object.values(objects).flatMap(Object.keys);
        const referencedIds = readText('ios/Cartwheel.xcodeproj/project.pbxproj').match(/\b[0-9A-F]{24}\b/g);

        expect(referencedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
    });

    test.each(['Cartwheel', 'CartwheelWatch'])('every file of the %s group exists', (groupName) => {
        const {path = '', children} = listObjects('PBXGroup').find(({name}) => name === groupName);
        const filePaths = children.map(({value}) => resolvePath('ios', path, objects.PBXFileReference[value].path));

        expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
    });

    test('compiles every Swift file of the watch app', () => {
        const expectedNames = readdirSync(resolvePath('watch/watchos')).filter((name) => name.endsWith('.swift'));

        expect(listPhasePaths('CartwheelWatch', 'PBXSourcesBuildPhase').sort()).toEqual(expectedNames.sort());
    });

    test('embeds the watch app', () => {
        expect(listPhasePaths('Cartwheel', 'PBXCopyFilesBuildPhase')).toEqual(['CartwheelWatch.app']);
    });

    test('bundles the privacy manifest', () => {
        expect(listPhasePaths('Cartwheel', 'PBXResourcesBuildPhase')).toContain('Cartwheel/PrivacyInfo.xcprivacy');
    });
});

describe('Info.plist', () => {
    const openedTypes = info.CFBundleDocumentTypes.flatMap((documentType) => documentType.LSItemContentTypes);

    test('asks only for the camera, the local network and adding photos', () => {
        expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
            'NSCameraUsageDescription',
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryAddUsageDescription',
        ]);
    });

    test.each(DOCUMENT_EXTENSIONS)('opens .%s files', (extension) => {
        const declaration = info.UTImportedTypeDeclarations.find((type) => type.UTTypeTagSpecification['public.filename-extension'].includes(extension));

        expect(openedTypes).toContain(declaration.UTTypeIdentifier);
    });

    test.each(['public.zip-archive', 'com.rileytestut.delta.game.gbc', 'com.rileytestut.delta.game.gba'])('opens the foreign type %s', (type) => {
        expect(openedTypes).toContain(type);
    });

    test('receives a copy of each opened document', () => {
        expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
    });

    test("lists link play's Bonjour service", () => {
        expect(info.NSBonjourServices).toEqual(['_cartwheel._tcp']);
    });

    test('supports all four orientations', () => {
        expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    });

    test('declares support for game controllers', () => {
        expect(info).toMatchObject({GCSupportsControllerUserInteraction: true, GCSupportedGameControllers: [{ProfileName: 'ExtendedGamepad'}]});
    });

    test('forces the dark interface', () => {
        expect(info.UIUserInterfaceStyle).toBe('Dark');
    });
});

test("the entitlements name the app's iCloud container", () => {
    expect(readPlist('ios/Cartwheel/Cartwheel.entitlements')).toMatchObject({
        'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleIdentifier}`],
        'com.apple.developer.icloud-services': ['CloudDocuments'],
        'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${bundleIdentifier}`],
    });
});

test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('ios/Cartwheel/PrivacyInfo.xcprivacy')).toMatchObject({NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: []});
});

test.each(['AppIcon.appiconset', 'SplashLogo.imageset'])('%s holds exactly the images that it lists', (name) => {
    const {images} = readJson(`${ASSETS_DIRECTORY}/${name}/Contents.json`);

    expect(readdirSync(resolvePath(ASSETS_DIRECTORY, name)).sort()).toEqual(['Contents.json', ...images.map(({filename}) => filename)].sort());
});

test('the App Store icon is 1024 pixels wide with no alpha channel', () => {
    const png = readFileSync(resolvePath(ASSETS_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));

    expect([png.readUInt32BE(PNG_HEADER.WIDTH_OFFSET), png[PNG_HEADER.COLOR_TYPE_OFFSET]]).toEqual([1024, PNG_HEADER.RGB_COLOR_TYPE]);
});
