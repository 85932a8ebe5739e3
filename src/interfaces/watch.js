/**
 * The `watch` service is the phone's end of the link to a watch. Delivery is best effort: a message can be lost, and no call waits for one.
 * src/lib/watch/protocol.js defines the frame and input messages.
 *
 * - `pair()` looks for the watch that the system has paired, and resolves to a WATCH_STATUS. Call it before `sendFrame`.
 * - `sendFrame(frame)` sends a frame message, or drops it if there is no watch in reach.
 * - `onInput(listener)` reports each valid input message, and returns an unsubscribe function.
 *
 * The watch app has the other end, the `phone` service: `onFrame(listener)` and `sendInput(input)`.
 */
export const WATCH_STATUS = {NO_WATCH: 'noWatch', NOT_INSTALLED: 'notInstalled', OUT_OF_REACH: 'outOfReach', PAIRED: 'paired'};
