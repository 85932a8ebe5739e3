import {fork} from 'node:child_process';
import {createRequire} from 'node:module';
import {watchSessionPage} from '../modules/session-page/build.js';
import {SERVER_PORT, SERVER_URL} from './serverAddress.js';

// Without these, the Expo command line makes network requests and tries to download DevTools.
const OFFLINE_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none'};

await watchSessionPage();

const server = fork(
    createRequire(import.meta.url).resolve('expo/bin/cli'),
    ['start', import.meta.dirname, '--web', '--localhost', '--port', String(SERVER_PORT), ...process.argv.slice(2)],
    {
        env: {...process.env, ...OFFLINE_ENVIRONMENT},
    },
);

server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());
console.log(`Open Cartwheel at ${SERVER_URL}`);
