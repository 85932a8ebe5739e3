const {execFileSync} = require('node:child_process');
const {getDefaultConfig} = require('expo/metro-config');

// The session page is generated and never committed. Xcode, Gradle and `npm start` all load this file before they bundle.
execFileSync(process.execPath, [require.resolve('./modules/session-page/build.js')], {stdio: 'inherit'});

module.exports = getDefaultConfig(__dirname);
