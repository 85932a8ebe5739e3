/**
 * The `records` service is a key-value store of strings, with async-storage's method names.
 *
 * - `getAllKeys()` resolves to an array of keys.
 * - `getMany(keys)` resolves to `{[key]: value}`, with `null` for an absent key.
 * - `setMany({[key]: value})`, `removeMany(keys)`
 */
export const RECORDS_DATABASE_NAME = 'cartwheel';
