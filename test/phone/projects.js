import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import plist from '@expo/plist';
import {XML} from 'expo/config-plugins';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

/** "Open with" also takes zips, which both platforms know by type. */
export const DOCUMENT_EXTENSIONS = ['gb', 'gbc', 'gba', 'sgb', 'cgb', 'agb', 'sav', 'srm', 'ips', 'ups', 'bps'];

export const resolvePath = (...segments) => resolve(ROOT_DIRECTORY, ...segments);
export const readText = (path) => readFileSync(resolvePath(path), 'utf8');
export const readJson = (path) => JSON.parse(readText(path));
export const readPlist = (path) => plist.parse(readText(path));
export const readXml = (path) => XML.parseXMLAsync(readText(path));

/** The attributes of each child of `element` that is named `tagName`. */
export const listAttributes = (element, tagName) => (element[tagName] ?? []).map((child) => child.$);

/** Runs Node in `directory`, as CocoaPods and Gradle do, and parses its JSON output. */
export const runNode = (directory, nodeArguments) => JSON.parse(execFileSync(process.execPath, nodeArguments, {cwd: resolvePath(directory), encoding: 'utf8'}));
