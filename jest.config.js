const UNTRANSPILED_PACKAGES = [
    '@?react-native',
    '@react-navigation',
    '@?expo',
    '@reduxjs',
    'birpc',
    'immer',
    'nanoevents',
    'react-redux',
    'standard-navigation',
];

/** Cores and plain logic run without the React Native preset, which is slow to start. */
const logicProject = {
    displayName: 'logic',
    testEnvironment: 'node',
    // A global lookup crosses Jest's sandbox, which is slow in the cores' inner loops.
    sandboxInjectedGlobals: ['Math'],
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testPathIgnorePatterns: ['<rootDir>/test/native/'],
    transform: {'\\.m?js$': ['babel-jest', {configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs']}]},
    transformIgnorePatterns: ['/node_modules/(?!birpc|nanoevents)'],
};

const nativeProject = {
    displayName: 'native',
    preset: 'jest-expo',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};

/** The native project resolves modules as iOS does. The tests of the whole app run again as Android. */
const androidProject = {...nativeProject, displayName: 'android', preset: 'jest-expo/android', testMatch: ['<rootDir>/test/native/app/*.test.js']};

export default {projects: [logicProject, nativeProject, androidProject], maxWorkers: '100%', testTimeout: 240_000};
