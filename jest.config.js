/** These use Flow, or the constants that Expo's preset inlines. */
const BABEL_PACKAGES = ['@?react-native', '@?expo'];

/** These need only their JSX, types and ES modules compiled, which esbuild does in a fraction of Babel's time. */
const ESBUILD_PATHS = [
    '@react-native-vector-icons',
    '@react-navigation',
    '@reduxjs',
    'birpc',
    'expo/virtual',
    'immer',
    'nanoevents',
    'react-native/Libraries/Renderer/implementations',
    'react-native-(animatable|chart-kit|gesture-handler|modal|paper|reanimated|screens|svg|toast-message|worklets)',
    'react-redux',
    'standard-navigation',
];

const ESBUILD_TRANSFORMER = '<rootDir>/test/native/esbuildTransformer.cjs';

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
    // Metro also resolves to the source. The compiled copy logs a deprecation warning when it is imported.
    moduleNameMapper: {'^react-native-webview$': 'react-native-webview/src'},
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    transform: {
        [`/node_modules/(${ESBUILD_PATHS.join('|')})/.+\\.(m?js|tsx?)$`]: ESBUILD_TRANSFORMER,
        '/(modules/cores|modules/session-page|src/session)/.+\\.js$': ESBUILD_TRANSFORMER,
    },
    transformIgnorePatterns: [`/node_modules/(?!${[...BABEL_PACKAGES, ...ESBUILD_PATHS].join('|')})`],
};

/** The native project resolves modules as iOS does. The tests of the whole app run again as Android. */
const androidProject = {...nativeProject, displayName: 'android', preset: 'jest-expo/android', testMatch: ['<rootDir>/test/native/app/*.test.js']};

export default {projects: [logicProject, nativeProject, androidProject], maxWorkers: '100%', testTimeout: 240_000};
