import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((directory) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((path) => existsSync(path));

    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`);
    }

    return executablePath;
};

// The phone's web view is configured to play sound with no gesture too.
export const getLaunchOptions = () => ({executablePath: findChromium(), args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic']});
