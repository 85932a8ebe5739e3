import {fileURLToPath} from 'node:url';
import {chromium} from '@playwright/test';
import {getLaunchOptions} from '../../test/support/chromium.js';
import {BACKDROP, BLACK_BACKDROP, WHEEL, WHEEL_SILHOUETTE, composeSvg} from './artwork.js';

const ROOT_DIRECTORY = new URL('../../', import.meta.url);
const IOS_ASSETS = 'ios/Cartwheel/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const IOS_SCALES = [2, 3];
const ANDROID_SCALES = {hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const APPLE_ICON = {size: 1024, wheelFraction: 0.78};

// A launcher shows the middle 72 of an adaptive icon's 108 dp.
const ADAPTIVE_ICON = {size: 108, wheelFraction: 0.5};

// Android crops its 288 dp splash image to a circle of 192 dp.
const SPLASH_LOGO = {size: 288, wheelFraction: 0.46, layers: [WHEEL]};

const ANDROID_IMAGES = [
    {type: 'mipmap', name: 'ic_launcher', size: 48, wheelFraction: 0.78, layers: [BACKDROP, WHEEL]},
    {type: 'mipmap', name: 'ic_launcher_background', ...ADAPTIVE_ICON, layers: [BACKDROP]},
    {type: 'mipmap', name: 'ic_launcher_foreground', ...ADAPTIVE_ICON, layers: [WHEEL]},
    {type: 'mipmap', name: 'ic_launcher_monochrome', ...ADAPTIVE_ICON, layers: [WHEEL_SILHOUETTE]},
    {type: 'drawable', name: 'splash_logo', ...SPLASH_LOGO},
];

const IMAGES = [
    {path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, ...APPLE_ICON, layers: [BACKDROP, WHEEL]},
    {path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-dark.png`, ...APPLE_ICON, layers: [WHEEL]},
    {path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon-tinted.png`, ...APPLE_ICON, layers: [BLACK_BACKDROP, WHEEL_SILHOUETTE]},
    {path: 'watch/watchos/Assets.xcassets/AppIcon.appiconset/AppIcon.png', ...APPLE_ICON, layers: [BACKDROP, WHEEL]},
    ...IOS_SCALES.map((scale) => ({...SPLASH_LOGO, path: `${IOS_ASSETS}/SplashLogo.imageset/SplashLogo@${scale}x.png`, size: SPLASH_LOGO.size * scale})),
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) =>
        ANDROID_IMAGES.map((image) => ({...image, path: `${ANDROID_RESOURCES}/${image.type}-${density}/${image.name}.png`, size: image.size * scale})),
    ),
];

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage();

for (const image of IMAGES) {
    await page.setContent(composeSvg(image));
    await page.locator('svg').screenshot({path: fileURLToPath(new URL(image.path, ROOT_DIRECTORY)), omitBackground: true});
}

await browser.close();
