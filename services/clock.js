export const clock = {
    getNow: () => new Date(),
    /** Milliseconds from an arbitrary origin. Changing the phone's time does not affect it. */
    getMonotonicMs: () => performance.now(),
};
