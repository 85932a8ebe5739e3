import {useMemo, useState} from 'react';
import {FORMAT, getSystemFormats} from '../../lib/cheats/formats.js';
import {CODE_ERROR, validateCheatCode, validateCheatName} from '../../lib/cheats/validateCheat.js';

// More typing cannot fix these, so they show at once. A half-typed line may look like any other error.
const IMMEDIATE_ERRORS = [CODE_ERROR.PLACEHOLDER, CODE_ERROR.LETTER_O, CODE_ERROR.INVALID_CHARACTER, CODE_ERROR.TEXT, CODE_ERROR.TOO_LONG];

/** The values and errors of the form that edits `cheat`, one of the game's `cheats`, or adds a new one when it is undefined. */
export const useCheatForm = (system, cheats, cheat) => {
    const [initialValues] = useState({
        name: cheat?.name ?? '',
        // A game's codes usually come from one list, in one format.
        format: (cheat ?? cheats[cheats.length - 1])?.format ?? FORMAT.GAME_SHARK,
        text: cheat?.lines.join('\n') ?? '',
    });
    const [name, setName] = useState(initialValues.name);
    const [format, setFormat] = useState(initialValues.format);
    const [text, setText] = useState(initialValues.text);
    const [isTyping, setIsTyping] = useState(false);
    const [isSubmitted, setIsSubmitted] = useState(false);

    const validation = useMemo(
        () => validateCheatCode({system, format, text, earlierCheats: cheat ? cheats.slice(0, cheats.indexOf(cheat)) : cheats}),
        [system, format, text, cheat, cheats],
    );
    const nameError = validateCheatName(name);
    const errorCause = validation.error?.cause;
    const isImmediateError = IMMEDIATE_ERRORS.includes(errorCause) || !getSystemFormats(system).includes(format);
    const isErrorDeferred = Boolean(errorCause) && !isImmediateError && (isTyping || (errorCause === CODE_ERROR.EMPTY && !isSubmitted));

    const changeText = (newText) => {
        // A larger change is a paste, which is complete.
        setIsTyping(Math.abs(newText.length - text.length) === 1 && (newText.startsWith(text) || text.startsWith(newText)));
        setText(newText);
    };

    /** Shows every error, and returns the fields to store, or null when there is an error. */
    const submitForm = () => {
        setIsSubmitted(true);
        setIsTyping(false);

        return nameError || errorCause ? null : {name: name.trim(), format, lines: validation.lines};
    };

    const changeFormat = (newFormat) => {
        setIsTyping(false);
        setFormat(newFormat);
    };

    return {
        name,
        format,
        text,
        validation,
        nameError: isSubmitted ? nameError : null,
        codeError: isErrorDeferred ? null : validation.error?.message,
        suggestedFormat: isErrorDeferred ? null : validation.suggestedFormat,
        isChanged: name !== initialValues.name || text !== initialValues.text || (Boolean(cheat) && format !== initialValues.format),
        changeName: setName,
        changeFormat,
        changeText,
        finishTyping: () => setIsTyping(false),
        submitForm,
    };
};
