const GAME_EXTENSIONS = ['gb', 'gbc', 'gba', 'sgb', 'cgb', 'dmg', 'agb'];
const SAVE_EXTENSIONS = ['sav', 'srm', 'ram', 'eeprom', 'flash'];
const DOCUMENT_EXTENSIONS = 'txt md nfo diz rtf doc docx pdf htm html url xml json ini db png jpg jpeg gif bmp webp mp3 ogg wav mp4'.split(' ');

// A leading digit is excluded so that the version in "Game v1.1" is not an extension.
const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{0,3}|eeprom|flash)$/i;

const REGION_NAMES =
    'USA|US|Europe|EU|EUR|Japan|JP|JPN|World|Asia|Australia|Brazil|Canada|China|Denmark|France|Germany|Hong Kong|Italy|Korea|Netherlands|Russia|Spain|Sweden|Taiwan|UK';
const LANGUAGE_CODES = 'En|Ja|Fr|De|Es|It|Nl|Pt|Sv|No|Da|Fi|Zh|Ko|Pl|Ru|Ca';
const DUMP_LABELS = 'Rev ?[0-9A-Z]|Unl|PD|Aftermarket|M\\d{1,2}|[SC]GB Enhanced|GB Compatible|Rumble Version';
const REGION_TAG_PATTERN = new RegExp(`^(${REGION_NAMES}|${LANGUAGE_CODES}|${DUMP_LABELS}|[JUE]{1,3}|[FGKSW])$`, 'i');
const DUMP_CODE_PATTERN = /\[(!|[CSM]|[abfhopt]\d*)\]/g;
const BRACKETED_TEXT_PATTERN = /[([]([^()[\]]+)[)\]]/g;

export const getExtension = (fileName) => EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? '';

export const hasGameExtension = (fileName) => GAME_EXTENSIONS.includes(getExtension(fileName));

export const hasSaveExtension = (fileName) => SAVE_EXTENSIONS.includes(getExtension(fileName));

/** Removes the extension, and a game extension before it: "Game.gba.sav" and "Game.gba" both give "Game". */
const getBaseName = (fileName) => {
    const baseName = fileName.normalize('NFC').replace(EXTENSION_PATTERN, '');

    return hasGameExtension(baseName) ? baseName.replace(EXTENSION_PATTERN, '') : baseName;
};

export const hasSameBaseName = (firstName, secondName) => getBaseName(firstName).toLowerCase() === getBaseName(secondName).toLowerCase();

const isRegionTag = (text) => text.split(/[,+]/).every((part) => REGION_TAG_PATTERN.test(part.trim()));

/** Removes region, language and dump tags. Other bracketed text stays, because it tells a hack or a demo from the original. */
export const getTitleFromFileName = (fileName) => {
    const baseName = getBaseName(fileName);
    const untaggedName = baseName.replace(DUMP_CODE_PATTERN, ' ').replace(BRACKETED_TEXT_PATTERN, (tag, text) => (isRegionTag(text) ? ' ' : tag));

    return untaggedName.replace(/ +/g, ' ').trim() || baseName.trim();
};

/** Splits the path of a zip entry. Some Windows tools write backslashes. */
export const splitEntryPath = (entryPath) => {
    const segments = entryPath.split(/[/\\]/);

    return {name: segments.pop(), directory: segments.join('/')};
};

/** True for directories, documents and macOS metadata, whose `._` files carry the extension of the game. */
export const isIgnoredEntry = (entryPath) => {
    const {name, directory} = splitEntryPath(entryPath);
    const isMacMetadata = name === '.DS_Store' || name.startsWith('._') || directory.split('/').includes('__MACOSX');

    return name === '' || isMacMetadata || DOCUMENT_EXTENSIONS.includes(getExtension(name));
};
