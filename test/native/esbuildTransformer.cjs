const {transformSync} = require('esbuild');

const LOADERS_BY_EXTENSION = {js: 'jsx', mjs: 'js', ts: 'ts', tsx: 'tsx'};

module.exports = {
    process: (sourceText, sourcePath) =>
        transformSync(sourceText, {
            sourcefile: sourcePath,
            loader: LOADERS_BY_EXTENSION[sourcePath.split('.').pop()],
            jsx: 'automatic',
            format: 'cjs',
            sourcemap: true,
            sourcesContent: false,
        }),
};
