/**
 * Files that arrive without the app asking: "Open with" on a phone, dropped files in a browser.
 *
 * @typedef {object} IncomingFiles
 * @property {(listener: (sources: import('./picker.js').Source[]) => void) => () => void} subscribe
 *     Returns the function that unsubscribes. A file that arrived before the first subscription is delivered to it, once.
 */
