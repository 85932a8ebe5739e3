import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

// The headless shell starts each page much faster than the full browser.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const SIMULATED_WEBCAM_FLAGS = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

const findChromium = () => {
    const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((directory) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));

    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`);
    }

    return executablePath;
};

// The phone's web view is configured to play sound with no gesture too. Headless, the GPU is emulated, which is slower than none.
export const getLaunchOptions = () => ({
    executablePath: findChromium(),
    args: ['--autoplay-policy=no-user-gesture-required', '--disable-gpu', '--disable-quic', ...SIMULATED_WEBCAM_FLAGS],
});
