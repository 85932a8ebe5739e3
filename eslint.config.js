import reactNativeConfig from '@react-native/eslint-config/flat';
import globals from 'globals';

const NATIVE_ONLY_LIBRARIES = [
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'expo-media-library',
    'react-native-blob-util',
    'react-native-cloud-storage',
    'react-native-haptic-feedback',
    'react-native-share',
    'react-native-tcp-socket',
    'react-native-vision-camera*',
    'react-native-watch-connectivity',
    'react-native-webview',
    'react-native-zeroconf',
    'react-native-zip-archive',
];

const NATIVE_LIBRARY_PATTERN = {group: NATIVE_ONLY_LIBRARIES, message: 'Only adapters in platform/ may import a native-only library.'};
const NODE_PATTERN = {regex: '^node:', message: 'Shipped code does not run on Node.'};
const REACT_PATTERN = {regex: '^(@?react|expo)', message: 'This directory holds plain logic with no React.'};

const createDirectoryPattern = (directories) => ({
    regex: `^(\\.\\.?/)+(${directories.join('|')})/`,
    message: `This file must not import from ${directories.join('/, ')}/. Entry points inject services.`,
});

const restrictImports = (files, patterns, ignores = []) => ({files, ignores, rules: {'no-restricted-imports': ['error', {patterns}]}});

const SHIPPED_PATTERNS = [createDirectoryPattern(['dev', 'test', 'bench']), NODE_PATTERN];
const SOURCE_PATTERNS = [...SHIPPED_PATTERNS, createDirectoryPattern(['platform', 'modules']), NATIVE_LIBRARY_PATTERN];

export default [
    {ignores: ['**/build/', '**/dist/', '**/.expo/', 'test-results/']},
    ...reactNativeConfig,
    {
        languageOptions: {globals: {...globals.es2021, TextDecoder: 'readonly', TextEncoder: 'readonly', performance: 'readonly'}},
        rules: {
            // Emulation is bit manipulation.
            'no-bitwise': 'off',
            'no-unused-vars': ['error', {ignoreRestSiblings: true}],
            'prefer-const': 'error',
        },
    },
    restrictImports(['index.js', 'platform/**', 'watch/**'], SHIPPED_PATTERNS),
    restrictImports(['App.js', 'src/**'], SOURCE_PATTERNS),
    restrictImports(['src/{database,interfaces,lib,session}/**'], [...SOURCE_PATTERNS, REACT_PATTERN]),
    restrictImports(['modules/**'], SHIPPED_PATTERNS, ['modules/session-page/build.js']),
    restrictImports(['modules/cores/**'], [...SHIPPED_PATTERNS, createDirectoryPattern(['platform']), REACT_PATTERN]),
    {files: ['modules/cores/**'], rules: {'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'performance']}},
    {files: ['modules/session-page/**', 'dev/**', 'test/**', 'bench/**'], languageOptions: {globals: globals.browser}},
    {files: ['**/*.cjs', '*.config.js', 'modules/session-page/build.js', 'dev/**', 'test/**', 'bench/**'], languageOptions: {globals: globals.node}},
    {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
