import { pino } from 'pino';

/** An allowlist, because other properties hold user data: PostgreSQL's `detail` quotes rows. */
export function serializeError(error) {
    return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

/** Creates a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(destination) {
    return pino({ serializers: { err: serializeError } }, destination);
}
