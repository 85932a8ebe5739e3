import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {SERVER_URL} from './dev/serverAddress.js';
import {getLaunchOptions} from './test/support/chromium.js';

export default defineConfig({
    projects: [
        {name: 'browser', testDir: 'test/browser'},
        {name: 'stress', testDir: 'test/stress'},
    ],
    testMatch: '*.spec.js',
    globalSetup: './test/support/warmUpBundle.js',
    fullyParallel: true,
    workers: Math.max(2, availableParallelism() - 1),
    timeout: 90_000,
    expect: {timeout: 15_000},
    reporter: 'list',
    use: {
        viewport: {width: 390, height: 844},
        hasTouch: true,
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: getLaunchOptions(),
    },
    webServer: {command: 'npm run dev', url: SERVER_URL, reuseExistingServer: true, timeout: 180_000},
});
