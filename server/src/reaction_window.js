/**
 * Returns whether a reaction made at `reactedAt` falls after the reader's local day of delivery.
 *
 * @param {Date} deliveredAt
 * @param {string} reactedAt ISO 8601; its UTC offset is taken as the reader's time zone.
 */
export function isAfterDeliveryDay(deliveredAt, reactedAt) {
    const startOfReactionDay = new Date(reactedAt.replace(/T[\d:.]+/, 'T00:00:00'));
    return deliveredAt < startOfReactionDay;
}
