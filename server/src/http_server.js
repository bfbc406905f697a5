import { once } from 'node:events';
import { createServer } from 'node:http';

// Longer than the usual 60 seconds of a proxy, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export async function startHttpServer(app, { host, port }) {
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
    await once(server.listen(port, host), 'listening');
    return server;
}

/** Refuses new connections, and waits up to SHUTDOWN_TIMEOUT_MS for requests in progress. */
export async function stopHttpServer(server) {
    // close() ends only the keep-alive connections that are idle at the time of the call.
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(shutdownTimer);
}
