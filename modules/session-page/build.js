import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import * as esbuild from 'esbuild';

const OUTPUT_DIRECTORY = new URL('build/', import.meta.url);

// esbuild escapes "</script" in its output, so the bundle can be inlined as it is.
const writePage = (script) => {
    const html = readFileSync(new URL('page.html', import.meta.url), 'utf8').replace('<script></script>', () => `<script>${script}</script>`);

    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    writeFileSync(new URL('sessionPage.js', OUTPUT_DIRECTORY), `export const SESSION_PAGE_HTML = ${JSON.stringify(html)};\n`);
};

const writePagePlugin = {
    name: 'write-page',
    setup: (build) => build.onEnd(({outputFiles = []}) => outputFiles.forEach(({text}) => writePage(text))),
};

const BUILD_OPTIONS = {
    entryPoints: [fileURLToPath(new URL('index.js', import.meta.url))],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    write: false,
    plugins: [writePagePlugin],
};

/** Builds the page now, and again whenever its source changes. */
export const watchSessionPage = async () => {
    const context = await esbuild.context(BUILD_OPTIONS);

    await context.rebuild();
    await context.watch();
};

if (process.argv[1] === fileURLToPath(import.meta.url)) {
    await esbuild.build(BUILD_OPTIONS);
}
