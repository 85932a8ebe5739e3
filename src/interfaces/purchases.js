/**
 * The `purchases` service sells the single Pro unlock. An entitlement is `{pro, purchaseToken}`.
 * Every async call rejects when the store cannot be reached; only a resolved `pro: false` revokes Pro.
 *
 * - `getPrice()` resolves to the localised price.
 * - `getEntitlement()` resolves to the entitlement, with no prompt.
 * - `buyPro()` resolves to `{status, purchaseToken}`, where `status` is a PURCHASE_STATUS.
 * - `restore()` resolves to the entitlement. It may prompt for sign-in, so it is only called on a tap.
 * - `subscribe(listener)` reports the entitlement after an approval or a refund, and returns an unsubscribe function.
 */
export const PURCHASE_STATUS = {PURCHASED: 'purchased', CANCELLED: 'cancelled', PENDING: 'pending'};
