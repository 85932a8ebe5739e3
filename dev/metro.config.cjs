const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.nodeModulesPaths = [path.join(rootDirectory, 'node_modules')];

module.exports = config;
