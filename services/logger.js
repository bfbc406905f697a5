/** Writes to the device log only. Callers never pass note text or a secret. */
export const logger = {
    logError: (message, error) => console.warn(message, error),
};
