/**
 * The `SessionView` service is a component that hosts the session page.
 *
 * - `onMessage(text)` gets each string that the page posts.
 * - `onTerminate()` is called if the page's process dies.
 * - `ref` gives `postMessage(text)`, and `requestFocus()`, which the page needs in order to see gamepads and keys.
 */
export const SESSION_VIEW_LABEL = 'Game screen';
