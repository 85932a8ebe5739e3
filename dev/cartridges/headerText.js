/** Writes ASCII `text` into a header field, `{offset, length}`. */
export const writeHeaderText = (rom, {offset, length}, text) => {
    if (text.length > length) {
        throw new Error(`Header text "${text}" is longer than ${length} characters`);
    }

    rom.set(
        Array.from(text, (character) => character.charCodeAt(0)),
        offset,
    );
};
