/**
 * The `link` service carries text messages between two devices on the local network, whole and in order, over one connection at a time.
 * An advertisement is an object of short strings. src/lib/link/protocol.js defines it and the messages.
 *
 * - `deviceName` is what nearby players see.
 * - `requestAccess()` resolves to false if the local network permission is denied.
 * - `host(advertisement, onGuest)` resolves once this device is listed. `onGuest()` reports each connection; a second guest is disconnected at once.
 * - `browse(onHosts, onError)` reports the nearby hosts, `[{id, advertisement}]`, whenever they change.
 * - `stopDiscovery()` ends hosting and browsing, and keeps the connection.
 * - `join(hostId)` resolves once connected, or rejects within CONNECT_TIMEOUT_MS.
 * - `send(text)` does nothing without a connection.
 * - `disconnect()` closes the connection after what was sent, or cancels a `join`.
 * - `onMessage(listener)` and `onDrop(listener)` return an unsubscribe function. A drop is a connection that failed or that the peer closed.
 *   A peer that merely goes silent is not reported.
 */
export const CONNECT_TIMEOUT_MS = 5000;

/** Fits the state of a GBA whose memory does not compress. */
export const MAX_MESSAGE_BYTE_LENGTH = 2 * 1024 * 1024;
